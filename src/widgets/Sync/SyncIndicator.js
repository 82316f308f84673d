import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACING } from '../../globalStyles/index.js';
import {
  selectAccountId,
  selectAttentionCount,
  selectOwnUnsentCount,
  selectSyncStatus,
} from '../../selectors/index.js';
import { Banner } from '../Banner.js';
import { Icon } from '../Icon.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { SyncSheet } from './SyncSheet.js';

const STATUS_STYLES = {
  synced: { icon: 'cloud-check', color: 'softText' },
  syncing: { icon: 'refresh-cw', color: 'softText' },
  unsent: { icon: 'cloud-upload', color: 'softText' },
  offline: { icon: 'cloud-off', color: 'caution' },
  failed: { icon: 'cloud-alert', color: 'caution' },
  attention: { icon: 'cloud-alert', color: 'danger' },
};

/** The sync state in every header. It opens the sync sheet. */
export const SyncIndicator = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const accountId = useSelector(selectAccountId);
  const status = useSelector(selectSyncStatus);
  const count = useSelector(selectOwnUnsentCount);
  if (!accountId) return null;

  const { icon, color } = STATUS_STYLES[status];
  const statusText = t(`sync.status.${status}`, { count });
  return (
    <>
      <Touchable
        label={t('sync.indicator', { status: statusText })}
        onPress={() => setIsOpen(true)}
        style={styles.indicator}
      >
        <Icon name={icon} size={16} color={color} />
        <Text variant="caption" color={color}>
          {statusText}
        </Text>
      </Touchable>
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

/** Tells the author, on every page, that the server did not accept something they recorded. */
export const SyncNotice = () => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const count = useSelector(selectAttentionCount);

  return (
    <>
      {count > 0 && (
        <View style={styles.notice}>
          <Banner
            tone="danger"
            title={t('sync.notice', { count })}
            onPress={() => setIsOpen(true)}
          />
        </View>
      )}
      {isOpen && <SyncSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  notice: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
});
