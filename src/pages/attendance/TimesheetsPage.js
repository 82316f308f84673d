import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { getPayPeriod } from '../../../domain/attendance/index.js';
import { addDays } from '../../../domain/index.js';
import { openDocument } from '../../actions/index.js';
import { useFormats, usePermission, useRecordQuery } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import {
  selectOwnTimesheets,
  selectTimesheetsToApprove,
  selectTimesheets,
} from '../../selectors/attendance/index.js';
import { selectFacility, selectToday } from '../../selectors/index.js';
import {
  Button,
  LoadState,
  Page,
  PeriodPager,
  ResourceLoadState,
  Row,
  SegmentedControl,
} from '../../widgets/index.js';
import { TimesheetDetail } from './TimesheetDetail.js';
import { TimesheetTable } from './TimesheetTable.js';

const TABS = ['own', 'team', 'submitted'];

const filterByPeriod = (timesheets, { from, to }) =>
  timesheets.filter(({ periodStart, periodEnd }) => periodEnd >= from && periodStart <= to);

// A period has several timesheets only after the pay period or the time zone has changed.
const OwnTimesheets = ({ period }) => {
  const loadState = useRecordQuery('timesheets', { date: period.from });
  const timesheets = filterByPeriod(useSelector(selectOwnTimesheets), period);
  if (timesheets.length === 0) return <LoadState {...loadState} isLoading />;
  return timesheets.map(timesheet => <TimesheetDetail key={timesheet.id} timesheet={timesheet} />);
};

const TeamTimesheets = ({ period }) => {
  const { t } = useTranslation();
  const loadState = useRecordQuery('timesheets', { date: period.from, all: true });
  const timesheets = filterByPeriod(useSelector(selectTimesheets), period);
  return (
    <LoadState {...loadState}>
      <TimesheetTable
        timesheets={timesheets.filter(
          ({ status, entryCount }) => status !== 'draft' || entryCount > 0
        )}
        emptyMessage={t('timesheets.teamEmptyHint')}
      />
    </LoadState>
  );
};

const SubmittedTimesheets = () => {
  const { t } = useTranslation();
  const timesheets = useSelector(selectTimesheetsToApprove);
  return (
    <ResourceLoadState resource="timesheets">
      <TimesheetTable timesheets={timesheets} emptyMessage={t('timesheets.submittedEmptyHint')} />
    </ResourceLoadState>
  );
};

/** One's own timesheets by pay period. Managers have further tabs, which the route's `tab` selects. */
export const TimesheetsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateRange } = useFormats();
  const canReview = usePermission('timesheets.review');
  const today = useSelector(selectToday);
  const [selectedTab, setSelectedTab] = useState(route.params?.tab ?? 'own');
  const [date, setDate] = useState(today);
  const period = getPayPeriod(useSelector(selectFacility), date);
  const tab = canReview ? selectedTab : 'own';

  const exportHours = () => {
    const file = { name: `hours-${period.from}.csv`, mime: 'text/csv' };
    return dispatch(openDocument({ ...file, path: '/timesheets/export', query: { date } }));
  };

  return (
    <Page
      title={t('timesheets.title')}
      scroll={tab === 'own'}
      footer={
        tab === 'team' && (
          <Row align="stretch">
            <Button
              grow
              icon="plus"
              label={t('entry.add')}
              onPress={() => navigation.navigate(SCREENS.TIME_ENTRY_FORM)}
            />
            <Button grow variant="filled" label={t('timesheets.export')} onPress={exportHours} />
          </Row>
        )
      }
    >
      {canReview && (
        <SegmentedControl
          label={t('timesheets.title')}
          options={TABS.map(value => ({ value, label: t(`timesheets.tab.${value}`) }))}
          value={tab}
          onChange={setSelectedTab}
        />
      )}
      {tab !== 'submitted' && (
        <PeriodPager
          label={formatDateRange(period.from, period.to)}
          previousLabel={t('timesheets.previous')}
          nextLabel={t('timesheets.next')}
          hasNext={period.to < today}
          onStep={step => setDate(addDays(step < 0 ? period.from : period.to, step))}
        />
      )}
      {tab === 'own' && <OwnTimesheets period={period} />}
      {tab === 'team' && <TeamTimesheets period={period} />}
      {tab === 'submitted' && <SubmittedTimesheets />}
    </Page>
  );
};
