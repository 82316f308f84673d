import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../actions/index.js';
import { selectIsOffline, selectOwnUnsentCount } from '../../selectors/index.js';
import { Button, useDialog } from '../../widgets/index.js';

/** Asks first if there is unsent work, or if signing back in would not be possible now. */
export const SignOutButton = ({ variant }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const unsentCount = useSelector(selectOwnUnsentCount);
  const isOffline = useSelector(selectIsOffline);

  const handlePress = async () => {
    const message = [
      unsentCount > 0 && t('accounts.signOutUnsent', { count: unsentCount }),
      isOffline && t('accounts.signOutOffline'),
    ]
      .filter(Boolean)
      .join('\n\n');
    const question = {
      title: t('accounts.signOutTitle'),
      message,
      confirmLabel: t('accounts.signOut'),
    };
    if (!message || (await confirm(question))) await dispatch(signOut());
  };

  return (
    <Button variant={variant} icon="log-out" label={t('accounts.signOut')} onPress={handlePress} />
  );
};
