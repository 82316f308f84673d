import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSelector } from 'react-redux';

import { useSignOut } from '../pages/accounts/index.js';
import { selectAccountId } from '../selectors/index.js';
import { parseAccountLink } from './links.js';

/** Calls `onTarget({ screen, params })` for an invitation or reset link, once signed out. */
export const useAccountLinks = onTarget => {
  const { t } = useTranslation();
  const accountId = useSelector(selectAccountId);
  const requestSignOut = useSignOut();

  const handleUrl = useEffectEvent(async url => {
    const target = parseAccountLink(url);
    if (!target) return;
    if (!accountId || (await requestSignOut(t('accounts.linkNeedsSignOut')))) onTarget(target);
  });

  useEffect(() => {
    Linking.getInitialURL().then(url => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
};
