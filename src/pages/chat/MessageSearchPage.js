import uniq from 'lodash/uniq.js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { searchQuerySchema } from '../../../domain/chat/index.js';
import { toQuote } from '../../actions/chat/index.js';
import { SCREENS } from '../../routes.js';
import {
  selectMatchingMessages,
  selectRevisionTotal,
  selectRoomsById,
} from '../../selectors/chat/index.js';
import { joinDetails } from '../../utilities/index.js';
import { Banner, EmptyState, ListRow, LoadState, Page, SearchField } from '../../widgets/index.js';
import { CardList } from './CardList.js';
import { getExcerpt } from './excerpt.js';
import { useChatFormats } from './useChatFormats.js';
import { useOpenRoom } from './useOpenRoom.js';
import { usePagedList } from './usePagedList.js';

const SEARCH_DELAY_MS = 250;

/** Searches the route's `roomId`, or every room when there is none. Offline, only on the phone. */
export const MessageSearchPage = ({ navigation, route }) => {
  const { t } = useTranslation();
  const openRoom = useOpenRoom();
  const { formatRoomName, formatSender, formatQuote, formatDateTime } = useChatFormats();
  const roomId = route.params?.roomId;
  const roomsById = useSelector(selectRoomsById);
  const revision = useSelector(selectRevisionTotal);
  const [searchText, setSearchText] = useState('');
  const [query, setQuery] = useState('');
  const request = query === '' ? null : { path: '/chat-messages', query: { q: query, roomId } };
  const { items, loadMore, loadState } = usePagedList(request, revision);
  const recentMatches = useSelector(state =>
    loadState.error?.code === 'offline' ? selectMatchingMessages(state, query, roomId) : null
  );

  useEffect(() => {
    const timer = setTimeout(() => setQuery(searchText.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText]);

  // A search of one room returns to it. Any other keeps its results behind the room it opens.
  const openResult = message =>
    roomId
      ? openRoom(roomId, message.seq)
      : navigation.push(SCREENS.ROOM, { roomId: message.roomId, seq: message.seq });

  const renderRow = (message, index) => (
    <ListRow
      index={index}
      title={getExcerpt(formatQuote(toQuote(message)), query)}
      subtitle={joinDetails(
        ...uniq([
          formatSender(message.senderId),
          !roomId && formatRoomName(roomsById[message.roomId]),
          formatDateTime(message.sentAt),
        ])
      )}
      onPress={() => openResult(message)}
    />
  );
  return (
    <Page
      title={t('common.search')}
      subtitle={roomsById[roomId] ? formatRoomName(roomsById[roomId]) : t('chat.allRooms')}
      scroll={false}
    >
      <SearchField
        autoFocus
        label={t('chat.searchMessages')}
        maxLength={searchQuerySchema.properties.q.maxLength}
        value={searchText}
        onChange={setSearchText}
      />
      <LoadState {...loadState} error={!recentMatches && loadState.error}>
        {recentMatches && (
          <Banner tone="caution" icon="cloud-off" message={t('chat.recentMessagesOnly')} />
        )}
        <CardList
          items={(recentMatches ?? items).filter(message => roomsById[message.roomId])}
          renderRow={renderRow}
          loadMore={recentMatches ? null : loadMore}
          isSearch={query !== ''}
          empty={
            <EmptyState
              icon="search"
              title={t('chat.searchMessages')}
              message={t('chat.searchHint')}
            />
          }
        />
      </LoadState>
    </Page>
  );
};
