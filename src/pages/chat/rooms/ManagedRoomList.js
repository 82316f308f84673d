import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SCREENS } from '../../../routes.js';
import { sortByName } from '../../../utilities/index.js';
import { Avatar, Button, EmptyState, ListRow, LoadState } from '../../../widgets/index.js';
import { CardList } from '../CardList.js';
import { usePagedList } from '../usePagedList.js';
import { ROOM_ICONS } from './RoomRow.js';

/** Every department and group room, including those that the administrator cannot read. */
export const ManagedRoomList = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A change of focus fetches the list again, to show what the form has saved.
  const isFocused = useIsFocused();
  const { items, loadMore, loadState } = usePagedList({ path: '/managed-chat-rooms' }, isFocused);

  const renderRow = (room, index) => (
    <ListRow
      index={index}
      leading={<Avatar icon={ROOM_ICONS[room.kind]} />}
      title={room.name}
      subtitle={t('chat.memberCount', { count: room.memberIds.length })}
      onPress={() => navigation.navigate(SCREENS.ROOM_FORM, { roomId: room.id })}
    />
  );
  return (
    <>
      <Button
        variant="filled"
        icon="plus"
        label={t('chat.newGroup')}
        onPress={() => navigation.navigate(SCREENS.ROOM_FORM)}
      />
      <LoadState {...loadState}>
        <CardList
          items={sortByName(items)}
          renderRow={renderRow}
          loadMore={loadMore}
          empty={
            <EmptyState icon="users" title={t('chat.noGroups')} message={t('chat.noGroupsHint')} />
          }
        />
      </LoadState>
    </>
  );
};
