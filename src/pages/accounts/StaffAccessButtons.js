import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { runRecordAction, updateRecord } from '../../actions/index.js';
import { useToast } from '../../hooks/index.js';
import { Button, useDialog } from '../../widgets/index.js';

/** Resends an invitation, deactivates or reactivates. */
export const StaffAccessButtons = ({ user }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showToast = useToast();
  const { confirm } = useDialog();

  const setActive = active => dispatch(updateRecord('users', user.id, { active }));

  const resendInvite = async () => {
    await dispatch(runRecordAction('users', user.id, 'resend-invite'));
    showToast(t('staff.inviteSent', { email: user.email }));
  };

  const deactivateUser = async () => {
    const isConfirmed = await confirm({
      title: t('staff.deactivateTitle', { name: user.name }),
      message: t('staff.deactivateMessage'),
      confirmLabel: t('staff.deactivate'),
      isDestructive: true,
    });
    if (isConfirmed) await setActive(false);
  };

  if (!user.active)
    return (
      <Button icon="user-check" label={t('staff.reactivate')} onPress={() => setActive(true)} />
    );
  return (
    <>
      {user.invitePending && (
        <Button icon="mail" label={t('staff.resendInvite')} onPress={resendInvite} />
      )}
      <Button icon="user-x" color="danger" label={t('staff.deactivate')} onPress={deactivateUser} />
    </>
  );
};
