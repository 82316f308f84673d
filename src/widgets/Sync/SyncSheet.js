import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useFormats } from '../../hooks/index.js';
import { syncRequested } from '../../reducers/index.js';
import { selectHasRefusedMessage, selectWaitingMessageCount } from '../../selectors/chat/index.js';
import {
  selectHasUnreadableState,
  selectIsOffline,
  selectLastSyncedAt,
  selectOwnQueueItems,
  selectOwnUnsentCount,
  selectSyncStatus,
  selectUnsentWork,
} from '../../selectors/index.js';
import { Banner } from '../Banner.js';
import { Button } from '../Button.js';
import { Sheet } from '../Sheet.js';
import { QueueItemCard } from './QueueItemCard.js';

/** What is waiting, what conflicted and what needs attention. */
export const SyncSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDateTime } = useFormats();
  const status = useSelector(selectSyncStatus);
  const isOffline = useSelector(selectIsOffline);
  const hasUnreadableState = useSelector(selectHasUnreadableState);
  const hasRefusedMessage = useSelector(selectHasRefusedMessage);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const items = useSelector(selectOwnQueueItems);
  const ownCount = useSelector(selectOwnUnsentCount);
  const othersCount = useSelector(selectUnsentWork).length - ownCount;
  const messageCount = useSelector(selectWaitingMessageCount);

  return (
    <Sheet
      title={t('sync.title')}
      subtitle={lastSyncedAt && t('sync.lastSynced', { time: formatDateTime(lastSyncedAt) })}
      onClose={onClose}
      footer={
        <Button
          icon="refresh-cw"
          label={t('sync.syncNow')}
          onPress={() => dispatch(syncRequested())}
        />
      }
    >
      {hasUnreadableState && <Banner tone="danger" message={t('errors.storage_unreadable')} />}
      {hasRefusedMessage && <Banner tone="danger" message={t('chat.refusedNotice')} />}
      {isOffline && (
        <Banner
          tone="caution"
          icon="cloud-off"
          title={t('sync.status.offline')}
          message={t('sync.offline')}
        />
      )}
      {status === 'failed' && <Banner tone="caution" message={t('sync.failed')} />}
      {status === 'syncing' && (
        <Banner tone="neutral" icon="refresh-cw" message={t('sync.syncing')} />
      )}
      {status === 'synced' && <Banner tone="good" message={t('sync.synced')} />}
      {items.map(item => (
        <QueueItemCard key={item.id} item={item} />
      ))}
      {messageCount > 0 && (
        <Banner
          tone="neutral"
          icon="message-square"
          message={t('sync.unsentMessages', { count: messageCount })}
        />
      )}
      {othersCount > 0 && (
        <Banner
          tone="neutral"
          icon="users"
          message={t('sync.unsentByOthers', { count: othersCount })}
        />
      )}
    </Sheet>
  );
};
