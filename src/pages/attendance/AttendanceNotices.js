import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import {
  selectFlaggedEntries,
  selectOwnTimesheets,
  selectPunchesToReview,
  selectTimesheetsToApprove,
} from '../../selectors/attendance/index.js';
import { Banner } from '../../widgets/index.js';

/** Home's notices: one's returned timesheets, and for managers what awaits their review. */
export const AttendanceNotices = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canReview = usePermission('timesheets.review');
  const ownTimesheets = useSelector(selectOwnTimesheets);
  const submittedCount = useSelector(state => selectTimesheetsToApprove(state).length);
  const flaggedCount = useSelector(
    state => selectFlaggedEntries(state).length + selectPunchesToReview(state).length
  );

  return (
    <>
      {ownTimesheets
        .filter(({ status }) => status === 'returned')
        .map(({ id, comment }) => (
          <Banner
            key={id}
            tone="caution"
            icon="undo-2"
            title={t('timesheets.returnedNotice')}
            message={comment}
            onPress={() => navigation.navigate(SCREENS.TIMESHEET, { timesheetId: id })}
          />
        ))}
      {canReview && submittedCount > 0 && (
        <Banner
          icon="file-clock"
          title={t('timesheets.submittedNotice', { count: submittedCount })}
          onPress={() => navigation.navigate(SCREENS.TIMESHEETS, { tab: 'submitted' })}
        />
      )}
      {canReview && flaggedCount > 0 && (
        <Banner
          icon="flag"
          title={t('flagged.notice', { count: flaggedCount })}
          onPress={() => navigation.navigate(SCREENS.FLAGGED_ENTRIES)}
        />
      )}
    </>
  );
};
