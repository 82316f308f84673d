import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { fetchOlderMessages } from '../../../actions/chat/index.js';
import { COLORS } from '../../../globalStyles/index.js';
import { Button, useAsyncPress } from '../../../widgets/index.js';

/** Returns `loadOlder` for the start of the list, and the `header` that shows its state. */
export const useOlderMessages = (roomId, firstSeq) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [hasFailed, setHasFailed] = useState(false);
  const hasOlder = firstSeq > 1;

  const fetchPage = async () => {
    await dispatch(fetchOlderMessages(roomId));
    setHasFailed(false);
  };
  // A failure while scrolling only offers the button. A failure of the button says why.
  const { handlePress: loadOlder } = useAsyncPress(
    () => hasOlder && fetchPage().catch(() => setHasFailed(true))
  );

  // The height is constant, so that the last page does not move the list.
  const header = (
    <View style={styles.header}>
      {hasOlder && hasFailed && (
        <Button variant="plain" label={t('chat.loadEarlier')} onPress={fetchPage} />
      )}
      {hasOlder && !hasFailed && (
        <ActivityIndicator accessibilityLabel={t('common.loading')} color={COLORS.accent} />
      )}
    </View>
  );
  return { loadOlder, header };
};

const styles = StyleSheet.create({
  header: { height: 44, justifyContent: 'center' },
});
