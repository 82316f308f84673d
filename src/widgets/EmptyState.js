import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { COLORS, SPACING } from '../globalStyles/index.js';
import { useFormats } from '../hooks/index.js';
import { syncRequested } from '../reducers/index.js';
import { selectIsLoaded, selectIsOffline } from '../selectors/index.js';
import { Avatar } from './Avatar.js';
import { Button } from './Button.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';

/** Says why there is nothing to show and what to do next. `action` is a Button's props. */
export const EmptyState = ({ icon = 'inbox', title, message, action }) => (
  <Column align="center" gap="sm" style={styles.container}>
    <Avatar icon={icon} size={52} />
    <Text variant="heading" align="center">
      {title}
    </Text>
    {Boolean(message) && (
      <Text color="softText" align="center">
        {message}
      </Text>
    )}
    {action && <Button {...action} style={styles.action} />}
  </Column>
);

export const NoMatches = () => {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
  );
};

/** Shows `children` once loaded. Takes the result of useRecordQuery or useRemoteData. */
export const LoadState = ({ isLoading, error, retry, children }) => {
  const { t } = useTranslation();
  const { formatError } = useFormats();

  if (error) {
    return (
      <EmptyState
        icon={error.code === 'offline' ? 'cloud-off' : 'circle-alert'}
        title={t('common.loadFailed')}
        message={formatError(error)}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    );
  }
  if (isLoading) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('common.loading')}
        color={COLORS.accent}
        style={styles.container}
      />
    );
  }
  return children;
};

/** Shows `children` once `resource` has been pulled, so that "not here yet" never reads as "none". */
export const ResourceLoadState = ({ resource, children }) => {
  const dispatch = useDispatch();
  const isLoaded = useSelector(state => selectIsLoaded(state, resource));
  const hasFailed = useSelector(
    state => selectIsOffline(state) || state.runtime.pullStatus === 'failed'
  );

  if (isLoaded) return children;
  return (
    <LoadState
      isLoading
      error={hasFailed && { code: 'offline' }}
      retry={() => dispatch(syncRequested())}
    />
  );
};

const styles = StyleSheet.create({
  container: { padding: SPACING.xl },
  action: { marginTop: SPACING.xs },
});
