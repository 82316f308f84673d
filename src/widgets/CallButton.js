import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { IconAction } from './Button.js';

/** Opens the dialler with a colleague's number. Renders nothing if they have none. */
export const CallButton = ({ user }) => {
  const { t } = useTranslation();
  if (!user.phone) return null;
  return (
    <IconAction
      icon="phone"
      size={20}
      color="accent"
      label={t('common.call', { name: user.name })}
      onPress={() => Linking.openURL(`tel:${user.phone.replace(/\(0\)|[^\d+]/g, '')}`)}
    />
  );
};
