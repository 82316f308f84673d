import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CARD_STYLE, SPACING, TOUCH_TARGET } from '../../../globalStyles/index.js';
import { Button } from '../../../widgets/index.js';

// A new message is briefly out of view while the list scrolls to it.
const MIN_HIDDEN_ROW_COUNT = 3;
const AUTOSCROLL_TIMEOUT_MS = 1000;

/** Leads to the end of a list that has `hiddenRowCount` rows below its viewport. */
export const LatestButton = ({ hiddenRowCount, unreadCount, onPress }) => {
  const { t } = useTranslation();
  const [hasAutoscrollTimedOut, setHasAutoscrollTimedOut] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasAutoscrollTimedOut(true), AUTOSCROLL_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  const hasHiddenUnread = unreadCount > 0 && hasAutoscrollTimedOut;
  if (hiddenRowCount < MIN_HIDDEN_ROW_COUNT && !hasHiddenUnread) return null;
  return (
    <Button
      icon="arrow-down"
      label={unreadCount > 0 ? t('chat.unreadCount', { count: unreadCount }) : t('chat.latest')}
      onPress={onPress}
      style={styles.button}
    />
  );
};

const styles = StyleSheet.create({
  button: {
    ...CARD_STYLE,
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACING.md,
    borderRadius: TOUCH_TARGET / 2,
  },
});
