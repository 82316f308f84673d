import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Share } from 'react-native';
import { useDispatch } from 'react-redux';

import { sendRequest } from '../../../actions/index.js';
import { useFormats, useRemoteData } from '../../../hooks/index.js';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  LoadState,
  Page,
  Text,
  useDialog,
} from '../../../widgets/index.js';

const FEED_PATH = '/calendar-feed';

const FeedAddress = ({ url }) => {
  const { t } = useTranslation();
  const { inform } = useDialog();

  // Android has no handler for webcal links unless a calendar app installs one.
  const subscribeToFeed = () =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() =>
      inform({ title: t('calendar.noAppTitle'), message: t('calendar.manualSteps') })
    );

  return (
    <Card title={t('calendar.address')}>
      <Text selectable>{url}</Text>
      <Text variant="caption">{t('calendar.addressHint')}</Text>
      <Button
        variant="filled"
        icon="calendar-plus"
        label={t('calendar.subscribe')}
        onPress={subscribeToFeed}
      />
      <Button
        icon="share-2"
        label={t('calendar.share')}
        onPress={() => Share.share({ message: url })}
      />
      <Text variant="caption">{t('calendar.manualSteps')}</Text>
    </Card>
  );
};

export const CalendarFeedPage = () => {
  const { t } = useTranslation();
  const { formatInstantDate } = useFormats();
  const { confirm } = useDialog();
  const dispatch = useDispatch();
  const { data: storedFeed, error, retry } = useRemoteData({ path: FEED_PATH });
  const [changedFeed, setChangedFeed] = useState(null);
  const feed = changedFeed ?? storedFeed;

  const changeFeed = async method =>
    setChangedFeed(await dispatch(sendRequest({ method, path: FEED_PATH })));

  const confirmChange = async (method, confirmLabel) => {
    const question = { title: t('calendar.revokeTitle'), message: t('calendar.revokeMessage') };
    if (await confirm({ ...question, confirmLabel, isDestructive: true })) await changeFeed(method);
  };

  return (
    <Page title={t('calendar.title')}>
      <LoadState isLoading={!feed} error={feed ? null : error} retry={retry}>
        {feed?.createdAt ? (
          <>
            <Banner
              tone="good"
              title={t('calendar.activeSince', {
                date: formatInstantDate(feed.createdAt, 'birth'),
              })}
              message={t(feed.url ? 'calendar.refreshHint' : 'calendar.addressHidden')}
            />
            {Boolean(feed.url) && <FeedAddress url={feed.url} />}
            <Button
              icon="refresh-cw"
              label={t('calendar.replace')}
              onPress={() => confirmChange('POST', t('calendar.replace'))}
            />
            <Button
              icon="calendar-x"
              color="danger"
              label={t('calendar.revoke')}
              onPress={() => confirmChange('DELETE', t('calendar.revoke'))}
            />
          </>
        ) : (
          <Card>
            <EmptyState
              icon="calendar-sync"
              title={t('calendar.introTitle')}
              message={t('calendar.intro')}
              action={{
                variant: 'filled',
                label: t('calendar.create'),
                onPress: () => changeFeed('POST'),
              }}
            />
          </Card>
        )}
      </LoadState>
    </Page>
  );
};
