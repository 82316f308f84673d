import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { COLORS, SPACING } from '../../globalStyles/index.js';
import { useIsWideLayout } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { Column, IconAction, Page, Row } from '../../widgets/index.js';
import { RoomList } from './rooms/RoomList.js';
import { RoomPane } from './rooms/RoomPane.js';
import { UndeliverableMessages } from './rooms/UndeliverableMessages.js';

/** The rooms. On a wide screen, the route's `roomId` is open beside them. */
export const ChatsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const selection = isWide ? route.params : null;
  const openNewChat = () => navigation.navigate(SCREENS.NEW_CHAT);

  const openRoom = useCallback(
    roomId =>
      isWide
        ? navigation.setParams({ roomId, seq: null })
        : navigation.navigate(SCREENS.ROOM, { roomId }),
    [navigation, isWide]
  );

  const actions = (
    <>
      <IconAction
        icon="search"
        label={t('chat.searchMessages')}
        onPress={() => navigation.navigate(SCREENS.MESSAGE_SEARCH)}
      />
      <IconAction
        icon="square-pen"
        color="accent"
        label={t('chat.newChat')}
        onPress={openNewChat}
      />
    </>
  );
  return (
    <Page wide title={t('tabs.chats')} actions={actions} scroll={false} padded={false}>
      <Row grow gap="none" align="stretch">
        <Column grow={!isWide} style={[styles.list, isWide && styles.sidebar]}>
          <UndeliverableMessages />
          <RoomList selectedId={selection?.roomId} onSelect={openRoom} onCreate={openNewChat} />
        </Column>
        {isWide && <RoomPane {...selection} />}
      </Row>
    </Page>
  );
};

const styles = StyleSheet.create({
  list: { padding: SPACING.md },
  sidebar: { width: 360, borderRightWidth: 1, borderColor: COLORS.line },
});
