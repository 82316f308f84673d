import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormats } from '../../hooks/index.js';
import { selectToday } from '../../selectors/index.js';
import { Page, Row } from '../../widgets/index.js';
import { AttendanceNotices, ClockButton } from '../attendance/index.js';
import { CarePlansTile, UpcomingAppointments } from '../care/index.js';
import { DosesDueTile } from '../care/medication/index.js';
import { UnreadTile } from '../chat/index.js';
import { SchedulingNotices, TodayShiftCard } from '../scheduling/index.js';
import { LowStockTile } from '../supplies/index.js';
import { SetupPrompts } from './SetupPrompts.js';
import { usePreloadedTabs } from './usePreloadedTabs.js';

/** Each area supplies its own part, and fits it to the person's role. */
export const HomePage = () => {
  const { t } = useTranslation();
  const { formatDate } = useFormats();
  const today = useSelector(selectToday);
  usePreloadedTabs();

  return (
    <Page title={t('common.today')} subtitle={formatDate(today, 'long')}>
      <SetupPrompts />
      <TodayShiftCard>
        <ClockButton />
      </TodayShiftCard>
      <SchedulingNotices />
      <AttendanceNotices />
      <Row wrap gap="md" align="stretch">
        <DosesDueTile />
        <UnreadTile />
        <CarePlansTile />
        <LowStockTile />
      </Row>
      <UpcomingAppointments />
    </Page>
  );
};
