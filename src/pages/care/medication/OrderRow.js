import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import {
  canRecordDoses,
  getCurrentTerms,
  getTermsAt,
  isWithinCourse,
  toUnscheduledDose,
} from '../../../../domain/care/medication/index.js';
import { resolveWallTime } from '../../../../domain/index.js';
import { COLORS, SPACING } from '../../../globalStyles/index.js';
import {
  selectSignedInUser,
  selectNow,
  selectTimezone,
  selectToday,
} from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Button, Column, Icon, Row, Text, Touchable } from '../../../widgets/index.js';
import { DoseCell } from './DoseCell.js';
import { useMarText } from './useMarText.js';

/** One order on the MAR, as it stood on `date`, with that date's `doses`. */
export const OrderRow = ({ order, date, doses, onDosePress, onEdit }) => {
  const { t } = useTranslation();
  const { describeInstant, describeSchedule } = useMarText();
  const user = useSelector(selectSignedInUser);
  const now = useSelector(selectNow);
  const timezone = useSelector(selectTimezone);
  const isToday = date === useSelector(selectToday);

  const { drug, prn, stoppedAt } = order;
  const terms = isToday
    ? getCurrentTerms(order, now)
    : getTermsAt(order, resolveWallTime(date, '23:59', timezone));
  const hasPendingChange = isToday && !stoppedAt && terms !== order.versions.at(-1);
  const canRecordPrn =
    prn && isToday && !stoppedAt && isWithinCourse(terms, date) && canRecordDoses(user, order);
  const openPrnDose = () =>
    onDosePress(toUnscheduledDose(order, { doseId: null, date, time: null, scheduledAt: now }));

  const description = (
    <Column gap="none">
      <Row gap="xs">
        <Text variant="strong">{drug}</Text>
        {onEdit && <Icon name="pencil" size={14} color="accent" />}
      </Row>
      <Text variant="label">{joinDetails(terms.dose, terms.route)}</Text>
      <Text variant="caption">{describeSchedule(terms)}</Text>
      {Boolean(terms.instructions) && <Text variant="caption">{terms.instructions}</Text>}
      {hasPendingChange && (
        <Text variant="label" color="caution">
          {t('orders.fromTomorrow', {
            terms: joinDetails(order.dose, order.route, describeSchedule(order)),
          })}
        </Text>
      )}
      {stoppedAt && (
        <Text variant="label">{joinDetails(t('orders.stopped'), describeInstant(stoppedAt))}</Text>
      )}
      {!stoppedAt && order.unconfirmedAllergies.length > 0 && (
        <Text variant="label" color="danger">
          {t('orders.newAllergy')}
        </Text>
      )}
    </Column>
  );

  return (
    <Row style={styles.row}>
      <Column grow>
        {onEdit ? (
          <Touchable accessibilityHint={t('orders.changeHint')} onPress={onEdit}>
            {description}
          </Touchable>
        ) : (
          description
        )}
      </Column>
      <Row wrap gap="xs" align="stretch" style={styles.cells}>
        {doses.map(dose => (
          <DoseCell
            key={dose.id}
            dose={dose}
            rowAmount={terms.dose}
            onPress={() => onDosePress(dose)}
          />
        ))}
        {canRecordPrn && (
          <Button
            icon="plus"
            label={t('mar.recordDose')}
            aria-label={`${t('mar.recordDose')}: ${drug}`}
            onPress={openPrnDose}
          />
        )}
        {doses.length === 0 && !canRecordPrn && (
          <Text variant="caption">{t('mar.noDoseThisDay')}</Text>
        )}
      </Row>
    </Row>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.line,
  },
  cells: { width: '49%' },
});
