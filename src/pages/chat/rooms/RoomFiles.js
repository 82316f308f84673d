import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { openAttachment } from '../../../actions/chat/index.js';
import { selectMessages, selectRoom } from '../../../selectors/chat/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Banner, EmptyState, ListRow, LoadState } from '../../../widgets/index.js';
import { CardList } from '../CardList.js';
import { FilePreview, isPhoto } from '../messages/FilePreview.js';
import { PhotoViewer } from '../messages/PhotoViewer.js';
import { useChatFormats } from '../useChatFormats.js';
import { usePagedList } from '../usePagedList.js';

/** A room's shared files, newest first. Offline, it lists those in the phone's history. */
export const RoomFiles = ({ roomId }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatFileDetail, formatSender, formatInstantDate } = useChatFormats();
  const [viewedId, setViewedId] = useState(null);
  const recentFiles = useSelector(state => selectMessages(state, roomId))
    .filter(({ kind, retractedAt }) => kind === 'file' && !retractedAt)
    .reverse();
  const revision = useSelector(state => selectRoom(state, roomId)?.revision);
  const request = { path: `/chat-rooms/${roomId}/files` };
  const { items, loadMore, loadState } = usePagedList(request, `${recentFiles.length} ${revision}`);
  const isPartial = Boolean(loadState.error) && recentFiles.length > 0;
  const messages = isPartial ? recentFiles : items;
  const viewedMessage = messages.find(({ id }) => id === viewedId);

  const renderRow = (message, index) => (
    <ListRow
      index={index}
      leading={<FilePreview message={message} />}
      title={message.attachment.name}
      subtitle={joinDetails(
        formatFileDetail(message),
        formatSender(message.senderId),
        formatInstantDate(message.sentAt, 'dayMonth')
      )}
      chevron={false}
      onPress={() =>
        isPhoto(message) ? setViewedId(message.id) : dispatch(openAttachment(message))
      }
    />
  );
  return (
    <LoadState {...loadState} error={!isPartial && loadState.error}>
      {isPartial && <Banner tone="caution" icon="cloud-off" message={t('chat.recentFilesOnly')} />}
      <CardList
        items={messages}
        renderRow={renderRow}
        loadMore={isPartial ? null : loadMore}
        empty={
          <EmptyState icon="paperclip" title={t('chat.noFiles')} message={t('chat.noFilesHint')} />
        }
      />
      {viewedMessage && <PhotoViewer message={viewedMessage} onClose={() => setViewedId(null)} />}
    </LoadState>
  );
};
