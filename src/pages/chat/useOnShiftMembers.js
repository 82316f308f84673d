import intersection from 'lodash/intersection.js';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useRemoteData } from '../../hooks/index.js';
import { selectUserId } from '../../selectors/chat/index.js';
import { selectNow, selectUsersById } from '../../selectors/index.js';
import { selectOnShiftUserIds } from '../../selectors/scheduling/index.js';

/**
 * The ids of a room's members who are on shift. The phone holds only its own departments' rota,
 * so `isComplete` is false until the server has answered.
 */
export const useOnShiftMembers = room => {
  const knownIds = useSelector(selectOnShiftUserIds);
  const now = useSelector(selectNow);
  const request = room && { path: `/chat-rooms/${room.id}/on-shift` };
  const { data, error } = useRemoteData(request, `${now} ${knownIds}`);
  const isComplete = Boolean(data) && !error;
  return {
    onShiftIds: intersection(room?.memberIds, isComplete ? data.userIds : knownIds),
    isComplete,
  };
};

/** Who is on shift, in one line under the room's name. */
export const useRoomSubtitle = room => {
  const { t } = useTranslation();
  const ownId = useSelector(selectUserId);
  const usersById = useSelector(selectUsersById);
  const { onShiftIds, isComplete } = useOnShiftMembers(room);
  if (!room) return null;

  if (room.kind === 'direct') {
    if (room.memberIds.some(id => usersById[id]?.active === false)) return t('chat.deactivated');
    if (onShiftIds.some(id => id !== ownId)) return t('chat.onShiftNow');
    return isComplete ? t('chat.offShift') : t('chat.directMessage');
  }
  return isComplete || onShiftIds.length > 0
    ? t('chat.onShiftCount', { count: onShiftIds.length })
    : t('chat.memberCount', { count: room.memberIds.length });
};
