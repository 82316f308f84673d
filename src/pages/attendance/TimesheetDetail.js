import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getPayPeriod, isInTimesheet, sumEntryMinutes } from '../../../domain/attendance/index.js';
import { getLocalDate } from '../../../domain/index.js';
import { useFormats, useRecord, useRecordQuery } from '../../hooks/index.js';
import { selectTimeEntries } from '../../selectors/attendance/index.js';
import {
  selectSignedInUser,
  selectFacility,
  selectIsLoaded,
  selectToday,
} from '../../selectors/index.js';
import {
  Banner,
  Card,
  Column,
  EmptyState,
  LoadState,
  ResourceLoadState,
  Row,
  Text,
} from '../../widgets/index.js';
import { EntryTable } from './EntryTable.js';
import { TimesheetActions } from './TimesheetActions.js';
import { TimesheetStatusTag } from './TimesheetTable.js';

const useTimesheetEntries = timesheet => {
  const facility = useSelector(selectFacility);
  const user = useSelector(selectSignedInUser);
  const today = useSelector(selectToday);
  const { userId, start, end } = timesheet;
  const [from, to] = [start, end].map(instant => getLocalDate(instant, facility.timezone));
  const isInWorkingSet = userId === user?.id && from >= getPayPeriod(facility, today).from;
  return {
    ...useRecordQuery('time-entries', isInWorkingSet ? null : { userId, from, to }),
    entries: useSelector(selectTimeEntries).filter(entry => isInTimesheet(timesheet, entry)),
  };
};

/** A timesheet's total, actions and entries. The total includes punches that are not sent yet. */
export const TimesheetDetail = ({ timesheet }) => {
  const { t } = useTranslation();
  const { formatDateRange, formatDuration, formatNumber } = useFormats();
  const { entries, ...loadState } = useTimesheetEntries(timesheet);
  const { periodStart, periodEnd, status, comment, decidedBy } = timesheet;
  const decider = useRecord('users', decidedBy);
  const isLoaded = useSelector(state => selectIsLoaded(state, 'time-entries'));
  const totalMinutes = sumEntryMinutes(entries);

  if (!isLoaded) return <ResourceLoadState resource="time-entries" />;

  return (
    <LoadState {...loadState}>
      <Card>
        <Row align="flex-start">
          <Column grow gap="none">
            <Text variant="caption">
              {t('timesheets.totalFor', { dates: formatDateRange(periodStart, periodEnd) })}
            </Text>
            <Text variant="display">{formatDuration(totalMinutes)}</Text>
            <Text variant="caption">
              {t('timesheets.minutes', {
                count: totalMinutes,
                minutes: formatNumber(totalMinutes),
              })}
            </Text>
          </Column>
          <TimesheetStatusTag status={status} />
        </Row>
        {Boolean(decider ?? comment) && (
          <Banner
            tone={status === 'returned' ? 'caution' : 'neutral'}
            title={decider && t(`timesheets.decision.${status}`, { name: decider.name })}
            message={comment}
          />
        )}
        <TimesheetActions timesheet={timesheet} entries={entries} />
      </Card>
      <EntryTable
        title={t('timesheets.entries')}
        entries={entries}
        empty={
          <EmptyState
            icon="clock"
            title={t('timesheets.noEntries')}
            message={t('timesheets.noEntriesHint')}
          />
        }
      />
    </LoadState>
  );
};
