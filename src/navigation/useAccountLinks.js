import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useStore } from 'react-redux';

import { signOut } from '../actions/index.js';
import { selectAccountId, selectIsOffline, selectOwnUnsentCount } from '../selectors/index.js';
import { useDialog } from '../widgets/index.js';
import { parseAccountLink } from './links.js';

/** Calls `onTarget({ screen, params })` for an invitation or reset link, once signed out. */
export const useAccountLinks = onTarget => {
  const { t } = useTranslation();
  const store = useStore();
  const { confirm } = useDialog();

  const confirmSignOut = () => {
    const unsentCount = selectOwnUnsentCount(store.getState());
    const paragraphs = [
      t('accounts.linkNeedsSignOut'),
      unsentCount > 0 && t('accounts.signOutUnsent', { count: unsentCount }),
      selectIsOffline(store.getState()) && t('accounts.signOutOffline'),
    ];
    return confirm({
      title: t('accounts.signOutTitle'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('accounts.signOut'),
    });
  };

  const handleUrl = useEffectEvent(async url => {
    const target = parseAccountLink(url);
    if (!target) return;
    if (selectAccountId(store.getState())) {
      if (!(await confirmSignOut())) return;
      await store.dispatch(signOut());
    }
    onTarget(target);
  });

  useEffect(() => {
    Linking.getInitialURL().then(url => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
};
