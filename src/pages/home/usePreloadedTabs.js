import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { SCREENS } from '../../routes.js';
import { selectSyncStatus } from '../../selectors/index.js';

const PRELOADED_TABS = [SCREENS.SCHEDULE, SCREENS.RESIDENTS, SCREENS.CHATS];
const PRELOAD_INTERVAL_MS = 500;

/** Mounts the other tabs one by one while Home is idle, so that their first opening is quick. */
export const usePreloadedTabs = () => {
  const navigation = useNavigation();
  const isSyncing = useSelector(state => selectSyncStatus(state) === 'syncing');
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    if (isSyncing || preloadedCount === PRELOADED_TABS.length) return undefined;
    const timer = setTimeout(() => {
      if (navigation.isFocused()) navigation.preload(PRELOADED_TABS[preloadedCount]);
      setPreloadedCount(preloadedCount + 1);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [navigation, isSyncing, preloadedCount]);
};
