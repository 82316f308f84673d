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
  selectCurrentUser,
  selectNow,
  selectTimezone,
  selectToday,
} from '../../../selectors/index.js';
import { Button, Column, IconAction, Row, Tag, Text } from '../../../widgets/index.js';
import { DoseCell } from './DoseCell.js';
import { joinDetails, useMarText } from './useMarText.js';

/** One order on the MAR, as it stood on `date`, with that date's `doses`. */
export const OrderRow = ({ order, date, doses, onDosePress, onEdit }) => {
  const { t } = useTranslation();
  const { describeInstant, describeSchedule } = useMarText();
  const user = useSelector(selectCurrentUser);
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

  return (
    <Column gap="sm" style={styles.row}>
      <Row align="flex-start">
        <Column grow gap="none" align="flex-start">
          <Text variant="strong">{joinDetails(drug, terms.dose)}</Text>
          <Text variant="caption">{joinDetails(terms.route, describeSchedule(terms))}</Text>
          {Boolean(terms.instructions) && <Text variant="caption">{terms.instructions}</Text>}
          {hasPendingChange && (
            <Text variant="label" color="caution">
              {t('orders.fromTomorrow', {
                terms: joinDetails(order.dose, order.route, describeSchedule(order)),
              })}
            </Text>
          )}
          {stoppedAt && (
            <Tag label={joinDetails(t('orders.stopped'), describeInstant(stoppedAt))} />
          )}
          {!stoppedAt && order.unconfirmedAllergies.length > 0 && (
            <Tag tone="danger" label={t('orders.newAllergy')} />
          )}
        </Column>
        {onEdit && (
          <IconAction
            icon="pencil"
            size={18}
            label={t('orders.changeDrug', { drug })}
            onPress={onEdit}
          />
        )}
      </Row>
      {doses.length > 0 && (
        <Row wrap align="stretch">
          {doses.map(dose => (
            <DoseCell
              key={dose.id}
              dose={dose}
              rowAmount={terms.dose}
              onPress={() => onDosePress(dose)}
            />
          ))}
        </Row>
      )}
      {doses.length === 0 && !prn && <Text variant="caption">{t('mar.noDoseThisDay')}</Text>}
      {canRecordPrn && (
        <Button
          icon="plus"
          label={t('mar.recordDose')}
          aria-label={`${t('mar.recordDose')}: ${drug}`}
          onPress={openPrnDose}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: COLORS.line,
  },
});
