import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../routes.js';
import { selectUnacknowledgedCount, selectUnreadCount } from '../../selectors/chat/index.js';
import { Tile } from '../../widgets/index.js';

export const UnreadTile = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectUnreadCount);
  const urgentCount = useSelector(selectUnacknowledgedCount);
  const urgentTag = { tone: 'danger', label: t('chat.urgentCount', { count: urgentCount }) };

  return (
    <Tile
      icon="message-square"
      count={unreadCount}
      label={t('chat.unreadMessages')}
      tag={urgentCount > 0 ? urgentTag : null}
      onPress={() => navigation.navigate(SCREENS.CHATS)}
    />
  );
};
