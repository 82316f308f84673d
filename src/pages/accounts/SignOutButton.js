import { useTranslation } from 'react-i18next';

import { Button } from '../../widgets/index.js';
import { useSignOut } from './useSignOut.js';

export const SignOutButton = ({ variant }) => {
  const { t } = useTranslation();
  const requestSignOut = useSignOut();
  return (
    <Button
      variant={variant}
      icon="log-out"
      label={t('accounts.signOut')}
      onPress={requestSignOut}
    />
  );
};
