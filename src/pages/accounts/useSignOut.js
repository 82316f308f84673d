import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';

import { signOut } from '../../actions/index.js';
import { selectIsOffline, selectOwnUnsentCount } from '../../selectors/index.js';
import { useDialog } from '../../widgets/index.js';

/**
 * Returns `requestSignOut(reason)`, which resolves to whether it signed out. It asks first if there
 * is a `reason` to give, unsent work, or no connection for signing back in.
 */
export const useSignOut = () => {
  const { t } = useTranslation();
  const { dispatch, getState } = useStore();
  const { confirm } = useDialog();

  return async reason => {
    const unsentCount = selectOwnUnsentCount(getState());
    const paragraphs = [
      reason,
      unsentCount > 0 && t('accounts.signOutUnsent', { count: unsentCount }),
      selectIsOffline(getState()) && t('accounts.signOutOffline'),
    ];
    const message = paragraphs.filter(Boolean).join('\n\n');
    const question = {
      title: t('accounts.signOutTitle'),
      message,
      confirmLabel: t('accounts.signOut'),
    };
    if (message && !(await confirm(question))) return false;
    await dispatch(signOut());
    return true;
  };
};
