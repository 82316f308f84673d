import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { selectSignedInUser } from '../../../selectors/index.js';
import { selectLastGivenEntries } from '../../../selectors/medication/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Card, Column, Row, Tag, Text } from '../../../widgets/index.js';
import { useMarText } from './useMarText.js';

const Fact = ({ label, value, tag }) => (
  <Row>
    <Text variant="caption" style={styles.label}>
      {label}
    </Text>
    <Column grow>
      <Text variant="strong">{value}</Text>
    </Column>
    {tag && <Tag {...tag} />}
  </Row>
);

/** What to check before giving `dose`, a result of useLiveDose. */
export const DoseFacts = ({ dose, isSigning }) => {
  const { t } = useTranslation();
  const { describeInstant, describeSchedule, getDoseTag, getUserName } = useMarText();
  const user = useSelector(selectSignedInUser);
  const { order, terms, scheduledAt } = dose;
  const { lastGiven, otherOrderEntry } = useSelector(state => selectLastGivenEntries(state, order));
  const describeEntry = ({ recordedAt, userId }) =>
    joinDetails(describeInstant(recordedAt), getUserName(userId));

  return (
    <Card>
      {!order.prn && (
        <Fact
          label={t('mar.scheduledFor')}
          value={describeInstant(scheduledAt)}
          tag={getDoseTag(dose)}
        />
      )}
      {order.prn && <Fact label={t('orders.frequency')} value={describeSchedule(terms)} />}
      {Boolean(terms.instructions) && (
        <Fact label={t('orders.instructions')} value={terms.instructions} />
      )}
      <Fact
        label={t('mar.lastGiven')}
        value={lastGiven ? describeEntry(lastGiven) : t('mar.neverGiven')}
      />
      {otherOrderEntry && (
        <Fact
          label={t('mar.givenOnOtherOrder')}
          value={joinDetails(
            otherOrderEntry.drug,
            otherOrderEntry.dose,
            describeEntry(otherOrderEntry)
          )}
        />
      )}
      {isSigning && <Fact label={t('mar.signingAs')} value={user.name} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  label: { width: '28%' },
});
