import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { findAwayPeriod, getLogStatus, isReviewDue } from '../../../../domain/care/index.js';
import { SPACING } from '../../../globalStyles/index.js';
import { useFormats, usePermission, useRecordQuery } from '../../../hooks/index.js';
import { selectPlanInterventions } from '../../../selectors/care/index.js';
import { selectNow, selectToday } from '../../../selectors/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Card, Column, ListRow, LoadState, Row, Tag, Text } from '../../../widgets/index.js';
import { CarePlanActions } from './CarePlanActions.js';
import { InterventionTags } from './InterventionTags.js';

const PlanOverview = ({ plan }) => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useSelector(selectToday);
  const review = t('carePlans.reviewOn', { date: formatDate(plan.reviewDate, 'birth') });

  return (
    <Column gap="xs" style={styles.overview}>
      <Text role="heading" aria-level={2} variant="heading">
        {plan.diagnosisTitle}
      </Text>
      <Row wrap justify="space-between">
        <Text variant="caption">{joinDetails(plan.diagnosisCode, review)}</Text>
        {isReviewDue(plan, today) && <Tag tone="caution" label={t('carePlans.reviewDue')} />}
        {plan.status === 'closed' && <Tag label={t('carePlans.closed')} />}
      </Row>
      {plan.goals.length > 0 && (
        <>
          <Text variant="label" style={styles.goalsLabel}>
            {t('carePlans.goals')}
          </Text>
          <Text>{plan.goals.map(goal => `• ${goal}`).join('\n')}</Text>
        </>
      )}
    </Column>
  );
};

/** `onLog(intervention)` is called when a caregiver presses an intervention. */
export const CarePlanCard = ({ resident, plan, onLog }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const isActive = plan.status === 'active';
  const canLog = usePermission('interventions.log') && isActive;
  const awayPeriod = useSelector(state => findAwayPeriod(resident, selectNow(state)));
  const loadState = useRecordQuery('interventions', isActive ? null : { carePlanId: plan.id });
  const interventions = useSelector(state => selectPlanInterventions(state, plan.id));

  const renderIntervention = (intervention, index) => {
    const { id, text, frequency, latestLog } = intervention;
    const status = awayPeriod && intervention.status === 'due' ? 'away' : intervention.status;
    const details = [t(`interventions.frequency.${frequency}`)];
    if (latestLog) {
      const time = formatDateTime(latestLog.effectiveAt);
      details.push(t(`interventions.latest.${getLogStatus(latestLog)}`, { time }));
    }
    return (
      <ListRow
        key={id}
        index={index + 1}
        title={text}
        subtitle={details.join('\n')}
        trailing={isActive && <InterventionTags status={status} log={latestLog} />}
        onPress={canLog ? () => onLog(intervention) : undefined}
      />
    );
  };

  return (
    <Card padded={false}>
      <PlanOverview plan={plan} />
      <LoadState {...loadState}>{interventions.map(renderIntervention)}</LoadState>
      <CarePlanActions resident={resident} plan={plan} />
    </Card>
  );
};

const styles = StyleSheet.create({
  overview: { padding: 14 },
  goalsLabel: { marginTop: SPACING.xs },
});
