import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { COLORS, RADIUS, SPACING } from '../globalStyles/index.js';
import { toastHidden } from '../reducers/index.js';
import { Text } from './Text.js';

const DISPLAY_MS = 3000;
// Clears the tab bar and a page's footer.
const BOTTOM_OFFSET = 136;

/** Shows the text from useToast. */
export const Toast = () => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const toast = useSelector(state => state.runtime.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => dispatch(toastHidden()), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <Text color="inverseText">{toast.text}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS,
    backgroundColor: COLORS.text,
    pointerEvents: 'none',
  },
});
