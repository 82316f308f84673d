import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { COLORS, RADIUS, SPACING } from '../../../globalStyles/index.js';
import { useRemoteData } from '../../../hooks/index.js';
import { selectRotaRevision } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner, Column, LoadState, Text } from '../../../widgets/index.js';
import { Findings } from '../Findings.js';
import { useShiftFormats } from '../useShiftFormats.js';

const PersonEffect = ({ person }) => {
  const { t } = useTranslation();
  const { getUserName, formatShift, formatWeek, formatHours, formatWorkload } = useShiftFormats();
  const lines = [
    ...person.lostShifts.map(shift => t('scheduling.loses', { shift: formatShift(shift) })),
    ...person.gainedShifts.map(shift => t('scheduling.gains', { shift: formatShift(shift) })),
    ...person.weeks.map(
      ({ weekStart, beforeMinutes, afterMinutes }) =>
        `${formatWeek(weekStart)}: ${formatHours(beforeMinutes)} → ${formatWorkload(afterMinutes, person.limitMinutes)}`
    ),
  ];

  return (
    <Column gap="none">
      <Text variant="label">{getUserName(person.userId)}</Text>
      {lines.map(line => (
        <Text key={line} variant="caption">
          {line}
        </Text>
      ))}
      <Findings check={person} />
    </Column>
  );
};

const CoverEffects = ({ effects }) => {
  const { t } = useTranslation();
  const { formatDate, formatMinimum } = useShiftFormats();
  const formatDeficit = count =>
    count > 0 ? t('scheduling.short', { count }) : t('scheduling.covered');

  return (
    <Column gap="none">
      <Text variant="label">{t('scheduling.cover')}</Text>
      {effects.length === 0 && <Text variant="caption">{t('scheduling.coverUnchanged')}</Text>}
      {effects.map(({ date, missingBefore, missingAfter, ...minimum }) => (
        <Text
          key={[date, ...Object.values(minimum)].join()}
          variant="caption"
          color={missingAfter > missingBefore ? 'danger' : 'good'}
        >
          {`${joinDetails(formatDate(date), formatMinimum(minimum))}: ${formatDeficit(missingBefore)} → ${formatDeficit(missingAfter)}`}
        </Text>
      ))}
    </Column>
  );
};

/** What approval would do to each person and to cover. `children` appear once that has loaded. */
export const RequestReview = ({ request, children }) => {
  const { t } = useTranslation();
  const { formatError } = useShiftFormats();
  const review = useRemoteData(
    { path: `/shift-requests/${request.id}/review` },
    useSelector(selectRotaRevision)
  );
  const failure = review.error && (
    <Banner tone="caution" message={formatError(review.error)} onPress={review.retry} />
  );
  if (!review.data) return failure ?? <LoadState isLoading />;

  const { people, coverEffects } = review.data;
  return (
    <>
      <Column gap="sm" style={styles.panel}>
        {people.map(person => (
          <PersonEffect key={person.userId} person={person} />
        ))}
        {people.length > 0 ? (
          !request.sick && <CoverEffects effects={coverEffects} />
        ) : (
          <Text variant="caption">{t('scheduling.noShiftsAffected')}</Text>
        )}
      </Column>
      {failure}
      {children}
    </>
  );
};

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADIUS, backgroundColor: COLORS.ground },
});
