import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { getElapsedMinutes } from '../../../domain/index.js';
import { useFormats } from '../../hooks/index.js';
import { selectIsOffline, selectLastSyncedAt, selectNow } from '../../selectors/index.js';
import { Banner } from '../../widgets/index.js';

// A connected phone confirms its records each minute.
const STALE_AFTER_MINUTES = 2;

/** Warns that a dose or intervention shown as due may already be recorded on another phone. */
export const StaleRecordsBanner = () => {
  const { t } = useTranslation();
  const { formatDateTime } = useFormats();
  const isOffline = useSelector(selectIsOffline);
  const lastSyncedAt = useSelector(selectLastSyncedAt);
  const now = useSelector(selectNow);

  const isStale = lastSyncedAt && getElapsedMinutes(lastSyncedAt, now) > STALE_AFTER_MINUTES;
  if (!isOffline && !isStale) return null;
  const title = lastSyncedAt
    ? t(isOffline ? 'care.offlineSince' : 'care.staleSince', { time: formatDateTime(lastSyncedAt) })
    : t('sync.status.offline');
  return <Banner tone="caution" icon="cloud-off" title={title} message={t('care.offlineHint')} />;
};
