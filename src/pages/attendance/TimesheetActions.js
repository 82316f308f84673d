import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  allowsTimesheetAction,
  assertTimesheetAction,
  timesheetActionSchema,
} from '../../../domain/attendance/index.js';
import { ApiError } from '../../../domain/index.js';
import { runRecordAction } from '../../actions/index.js';
import { useFormats, usePermission, useRecord } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectTimesheetsToApprove } from '../../selectors/attendance/index.js';
import { selectSignedInUser, selectNow } from '../../selectors/index.js';
import { Button, Form, Row, Sheet, useDialog } from '../../widgets/index.js';

/** What the signed-in person may do with `timesheet`. */
export const TimesheetActions = ({ timesheet, entries }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { confirm } = useDialog();
  const { formatDate } = useFormats();
  const canReview = usePermission('timesheets.review');
  const canApprove = useSelector(selectTimesheetsToApprove).includes(timesheet);
  const now = useSelector(selectNow);
  const { id, userId, end, periodEnd } = timesheet;
  const isOwn = useSelector(selectSignedInUser)?.id === userId;
  const isOwnerDeactivated = useRecord('users', userId)?.active === false;
  const [isReturnSheetOpen, setIsReturnSheetOpen] = useState(false);

  const runAction = (action, body) => dispatch(runRecordAction('timesheets', id, action, body));

  const submitTimesheet = async () => {
    if (entries.some(entry => entry.queueStatus)) {
      throw new ApiError(0, 'punches_unsent', 'The queue holds punches for this timesheet');
    }
    assertTimesheetAction(timesheet, entries, 'submit');
    const confirmation = {
      title: t('timesheets.earlyTitle'),
      message: t('timesheets.earlyMessage', { date: formatDate(periodEnd, 'long') }),
      confirmLabel: t('timesheets.submit'),
    };
    if (end <= now || (await confirm(confirmation))) await runAction('submit');
  };

  const isUnlocked = allowsTimesheetAction(timesheet, 'submit');
  const buttons = [
    {
      isVisible: canReview && isUnlocked,
      label: t('entry.add'),
      onPress: () =>
        navigation.navigate(SCREENS.TIME_ENTRY_FORM, { initialValues: { userId, date: null } }),
    },
    {
      isVisible: (isOwn || isOwnerDeactivated) && isUnlocked,
      variant: 'filled',
      label: t('timesheets.submit'),
      onPress: submitTimesheet,
    },
    {
      isVisible: canReview && allowsTimesheetAction(timesheet, 'return'),
      label: t('timesheets.return'),
      onPress: () => setIsReturnSheetOpen(true),
    },
    {
      isVisible: canApprove,
      variant: 'filled',
      label: t('timesheets.approve'),
      onPress: () => runAction('approve'),
    },
  ].filter(({ isVisible }) => isVisible);
  if (buttons.length === 0) return null;

  return (
    <>
      <Row align="stretch">
        {buttons.map(({ label, variant, onPress }) => (
          <Button key={label} grow label={label} variant={variant} onPress={onPress} />
        ))}
      </Row>
      {isReturnSheetOpen && (
        <Sheet title={t('timesheets.returnTitle')} onClose={() => setIsReturnSheetOpen(false)}>
          <Form
            fields={[
              {
                name: 'comment',
                type: 'multiline',
                label: t('timesheets.comment'),
                hint: t('timesheets.returnHint'),
              },
            ]}
            schema={timesheetActionSchema}
            submitLabel={t('timesheets.returnTitle')}
            onSubmit={body => runAction('return', body)}
            onSuccess={() => setIsReturnSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
};
