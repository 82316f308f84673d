import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { addDays, getInstantRange } from '../../../../domain/index.js';
import { useFormats, useRecordQuery } from '../../../hooks/index.js';
import { selectInterventionLogs } from '../../../selectors/care/index.js';
import { selectTimezone, selectToday } from '../../../selectors/index.js';
import { EmptyState, PeriodPager, Sheet } from '../../../widgets/index.js';
import { QueryTable } from '../QueryTable.js';
import { LogRow } from './LogRow.js';

const renderLog = log => <LogRow log={log} />;

/** A plan's intervention logs, newest first, seven days at a time. */
export const HistorySheet = ({ plan, onClose }) => {
  const { t } = useTranslation();
  const { formatDateRange } = useFormats();
  const today = useSelector(selectToday);
  const [to, setTo] = useState(today);
  const from = addDays(to, -6);
  const { start, end } = getInstantRange(from, to, useSelector(selectTimezone));
  const loadState = useRecordQuery('intervention-logs', { carePlanId: plan.id, from, to });
  const logs = useSelector(selectInterventionLogs)
    .filter(log => log.carePlanId === plan.id && log.effectiveAt >= start && log.effectiveAt < end)
    .reverse();

  return (
    <Sheet
      title={t('carePlans.history')}
      subtitle={plan.diagnosisTitle}
      scroll={false}
      onClose={onClose}
    >
      <PeriodPager
        label={formatDateRange(from, to)}
        previousLabel={t('carePlans.previousWeek')}
        nextLabel={t('carePlans.nextWeek')}
        hasNext={to < today}
        onStep={step => setTo(addDays(to, step * 7))}
      />
      <QueryTable
        scroll
        loadState={loadState}
        columns={[{ key: 'log', title: t('interventions.title'), render: renderLog }]}
        rows={logs}
        empty={
          <EmptyState
            icon="history"
            title={t('carePlans.historyEmpty')}
            message={t('carePlans.historyEmptyHint')}
          />
        }
      />
    </Sheet>
  );
};
