import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectRooms } from '../../../selectors/chat/index.js';
import { filterBySearch } from '../../../utilities/index.js';
import { EmptyState, SearchField } from '../../../widgets/index.js';
import { CardList } from '../CardList.js';
import { useChatFormats } from '../useChatFormats.js';
import { RoomRow } from './RoomRow.js';
import { RoomsLoadState } from './RoomsLoadState.js';

const MAX_ROOMS_WITHOUT_FILTER = 8;

export const RoomList = ({ selectedId, onSelect, onCreate }) => {
  const { t } = useTranslation();
  const { formatRoomName } = useChatFormats();
  const [searchText, setSearchText] = useState('');
  const rooms = useSelector(selectRooms);

  return (
    <RoomsLoadState>
      {(rooms.length > MAX_ROOMS_WITHOUT_FILTER || searchText !== '') && (
        <SearchField label={t('chat.findRoom')} value={searchText} onChange={setSearchText} />
      )}
      <CardList
        items={filterBySearch(rooms, searchText, formatRoomName)}
        isSearch={searchText !== ''}
        empty={
          <EmptyState
            icon="message-square"
            title={t('chat.noRooms')}
            message={t('chat.noRoomsHint')}
            action={{ label: t('chat.messageColleague'), onPress: onCreate }}
          />
        }
        renderRow={(room, index) => (
          <RoomRow
            room={room}
            isStriped={index % 2 === 1}
            isSelected={room.id === selectedId}
            onSelect={onSelect}
          />
        )}
      />
    </RoomsLoadState>
  );
};
