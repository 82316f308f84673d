import { useTranslation } from 'react-i18next';

import { useRecord, useRecordQuery } from '../../hooks/index.js';
import { EmptyState, LoadState, Page } from '../../widgets/index.js';
import { TimesheetDetail } from './TimesheetDetail.js';

/** The route's `timesheetId`. */
export const TimesheetPage = ({ route }) => {
  const { t } = useTranslation();
  const { timesheetId } = route.params;
  const timesheet = useRecord('timesheets', timesheetId);
  const owner = useRecord('users', timesheet?.userId);
  const loadState = useRecordQuery('timesheets', { ids: timesheetId });

  return (
    <Page title={t('timesheets.single')} subtitle={owner?.name}>
      {timesheet ? (
        <TimesheetDetail timesheet={timesheet} />
      ) : (
        <LoadState {...loadState}>
          <EmptyState icon="file-clock" title={t('errors.not_found')} />
        </LoadState>
      )}
    </Page>
  );
};
