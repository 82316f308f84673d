import { StackActions, useNavigation } from '@react-navigation/native';

import { useIsWideLayout } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { generateId } from '../../utilities/index.js';

/**
 * Returns `openRoom(roomId, seq)`, which leaves the current stacked page for a room, at the message
 * `seq` if given. A new `visitId` restarts a conversation that is already mounted.
 */
export const useOpenRoom = () => {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();

  return (roomId, seq = null) => {
    const params = { roomId, seq, visitId: generateId() };
    navigation.dispatch(
      isWide
        ? StackActions.popTo(SCREENS.TABS, { screen: SCREENS.CHATS, params })
        : StackActions.popTo(SCREENS.ROOM, params)
    );
  };
};
