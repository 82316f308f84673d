import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../../routes.js';
import { IconAction } from '../../../widgets/index.js';

export const RoomDetailsAction = ({ roomId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconAction
      icon="info"
      size={20}
      label={t('chat.details')}
      onPress={() => navigation.navigate(SCREENS.ROOM_DETAILS, { roomId })}
    />
  );
};
