import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { findAwayPeriod } from '../../../domain/care/index.js';
import { RADIUS, SPACING, TONES } from '../../globalStyles/index.js';
import { useFormats } from '../../hooks/index.js';
import { selectNow } from '../../selectors/index.js';
import { Avatar, Card, Column, Icon, Row, Tag, Text } from '../../widgets/index.js';

const describeAllergies = ({ allergies, noKnownAllergies }, t) => {
  if (allergies.length > 0) {
    const text = t('residents.allergyList', { allergies: allergies.join('; ') });
    return { text, tone: 'danger', icon: 'triangle-alert' };
  }
  return noKnownAllergies
    ? { text: t('residents.noKnownAllergies'), tone: 'good', icon: 'circle-check' }
    : { text: t('residents.allergiesNotRecorded'), tone: 'caution', icon: 'circle-alert' };
};

export const AllergyNotice = ({ resident }) => {
  const { t } = useTranslation();
  const { text, tone, icon } = describeAllergies(resident, t);
  return (
    <Row style={[styles.notice, { backgroundColor: TONES[tone].backgroundColor }]}>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="strong" color={tone}>
        {text}
      </Text>
    </Row>
  );
};

/** Identifies a resident wherever care is recorded: name, room, birth date and allergies. */
export const ResidentSummary = ({ resident }) => {
  const { t } = useTranslation();
  const { formatDate, formatDateTime } = useFormats();
  const awayPeriod = useSelector(state => findAwayPeriod(resident, selectNow(state)));
  const { name, room, dob, status } = resident;

  return (
    <Card>
      <Row gap="md">
        <Avatar name={name} />
        <Column grow gap="none" align="flex-start">
          <Text variant="heading">{name}</Text>
          <Text variant="caption">
            {t('residents.identity', { room, dob: formatDate(dob, 'birth') })}
          </Text>
          {awayPeriod && (
            <Tag
              tone="caution"
              label={t('residents.awayUntil', { time: formatDateTime(awayPeriod.until) })}
            />
          )}
        </Column>
        {status === 'discharged' && <Tag label={t('residents.status.discharged')} />}
      </Row>
      <AllergyNotice resident={resident} />
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS },
});
