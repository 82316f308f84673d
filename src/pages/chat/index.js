import { SCREENS } from '../../routes.js';
import { MessageSearchPage } from './MessageSearchPage.js';
import { NewChatPage } from './NewChatPage.js';
import { RoomDetailsPage } from './RoomDetailsPage.js';
import { RoomFormPage } from './RoomFormPage.js';
import { RoomPage } from './RoomPage.js';

export { ChatsPage } from './ChatsPage.js';
export { UnreadTile } from './UnreadTile.js';

export const chatPages = {
  [SCREENS.ROOM]: RoomPage,
  [SCREENS.ROOM_DETAILS]: RoomDetailsPage,
  [SCREENS.ROOM_FORM]: RoomFormPage,
  [SCREENS.NEW_CHAT]: NewChatPage,
  [SCREENS.MESSAGE_SEARCH]: MessageSearchPage,
};
