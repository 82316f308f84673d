import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePermission } from '../../hooks/index.js';
import { SCREENS } from '../../routes.js';
import { selectRoom } from '../../selectors/chat/index.js';
import { Button, IconAction, Page, SegmentedControl } from '../../widgets/index.js';
import { MemberCard } from './MemberCard.js';
import { RoomFiles } from './rooms/RoomFiles.js';
import { RoomUnavailable } from './rooms/RoomsLoadState.js';
import { useChatFormats } from './useChatFormats.js';
import { useOnShiftMembers } from './useOnShiftMembers.js';

/** The members and shared files of the route's `roomId`. */
export const RoomDetailsPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { formatRoomName } = useChatFormats();
  const { roomId } = route.params;
  const room = useSelector(state => selectRoom(state, roomId));
  const { onShiftIds } = useOnShiftMembers(room);
  const canManageRooms = usePermission('rooms.manage');
  const [tab, setTab] = useState('members');

  if (!room) {
    return (
      <Page title={t('chat.details')}>
        <RoomUnavailable />
      </Page>
    );
  }
  const tabs = [
    { value: 'members', label: t('chat.members') },
    { value: 'files', label: t('chat.files') },
  ];
  return (
    <Page
      title={formatRoomName(room)}
      subtitle={t('chat.memberCount', { count: room.memberIds.length })}
      scroll={tab === 'members'}
      actions={
        <IconAction
          icon="search"
          label={t('chat.searchMessages')}
          onPress={() => navigation.push(SCREENS.MESSAGE_SEARCH, { roomId })}
        />
      }
    >
      <SegmentedControl label={t('chat.details')} options={tabs} value={tab} onChange={setTab} />
      {tab === 'members' && canManageRooms && room.kind !== 'direct' && (
        <Button
          icon="pencil"
          label={t('chat.editGroup')}
          onPress={() => navigation.navigate(SCREENS.ROOM_FORM, { roomId })}
        />
      )}
      {tab === 'members' ? (
        <MemberCard userIds={room.memberIds} onShiftIds={onShiftIds} />
      ) : (
        <RoomFiles roomId={roomId} />
      )}
    </Page>
  );
};
