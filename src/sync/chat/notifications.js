import { i18n } from '../../localization/index.js';
import { SCREENS } from '../../routes.js';
import {
  selectAreRoomsLoaded,
  selectIsRoomOnScreen,
  selectRoomsById,
} from '../../selectors/chat/index.js';
import { selectSignedInUser, selectUsersById } from '../../selectors/index.js';
import { selectOnShiftUserIds } from '../../selectors/scheduling/index.js';

const EMPTY_ROOM = { lastSeq: 0, unread: 0, unacknowledged: 0 };
const COUNT_FIELDS_BY_CHANNEL = { messages: 'unread', urgent: 'unacknowledged' };

const getNotificationId = (channel, roomId) => `chat-${channel}-${roomId}`;

const selectIsMuted = state => {
  const user = selectSignedInUser(state);
  if (!user?.notifyMessages) return true;
  return user.quietOffShift && !selectOnShiftUserIds(state).includes(user.id);
};

/** The channel on which to announce a room's change, or null. */
const chooseChannel = (state, room, previousRoom) => {
  if (room.lastSeq <= previousRoom.lastSeq) return null;
  // Also for the open room, which can be on a ward's tablet that nobody is watching.
  if (room.unacknowledged > previousRoom.unacknowledged) return 'urgent';
  if (selectIsRoomOnScreen(state, room.id) || selectIsMuted(state)) return null;
  return room.unread > previousRoom.unread ? 'messages' : null;
};

// A lock screen is public. The room is not named, because a group can be named after a resident.
const createNotification = (state, room, channel) => {
  const count = room[COUNT_FIELDS_BY_CHANNEL[channel]];
  const sender = selectUsersById(state)[room.lastMessage.senderId];
  return {
    id: getNotificationId(channel, room.id),
    channel,
    title: i18n.t(`chat.notification.${channel}.title`, { count }),
    body: i18n.t(`chat.notification.${channel}.body`, {
      name: sender?.name ?? i18n.t('chat.unknownPerson'),
    }),
    target: { screen: SCREENS.ROOM, params: { roomId: room.id } },
  };
};

/** Announces new messages, live or caught up, and dismisses a notification when its count is 0. */
export const startMessageNotifications = ({ getState, listen, device }) => {
  const updateRoomNotifications = async (roomId, state, previousState) => {
    const room = selectRoomsById(state)[roomId] ?? EMPTY_ROOM;
    const previousRoom = selectRoomsById(previousState)[roomId] ?? EMPTY_ROOM;
    const channel = selectAreRoomsLoaded(previousState) && chooseChannel(state, room, previousRoom);
    if (channel) await device.notifications.show(createNotification(state, room, channel));

    for (const [clearedChannel, field] of Object.entries(COUNT_FIELDS_BY_CHANNEL)) {
      if (room[field] === 0 && previousRoom[field] > 0) {
        await device.notifications.dismiss(getNotificationId(clearedChannel, roomId));
      }
    }
  };

  listen({
    predicate: (action, state, previousState) =>
      selectRoomsById(state) !== selectRoomsById(previousState),
    effect: (action, { getOriginalState }) => {
      const [state, previousState] = [getState(), getOriginalState()];
      const roomIds = Object.keys({ ...selectRoomsById(previousState), ...selectRoomsById(state) });
      return Promise.all(roomIds.map(id => updateRoomNotifications(id, state, previousState)));
    },
  });
};
