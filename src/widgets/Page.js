import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, CONTENT_MAX_WIDTH, SPACING } from '../globalStyles/index.js';
import { UnsavedInputContext } from './contexts.js';
import { PageHeader } from './PageHeader.js';
import { useDiscardGuard } from './useDiscardGuard.js';

/**
 * The frame of every screen: header, safe areas, keyboard avoidance and an optional fixed `footer`.
 * Turn `scroll` off when the content has a list of its own. `wide` uses a tablet's full width.
 * `actions` are IconActions for the header.
 */
export const Page = ({
  title,
  subtitle,
  actions,
  footer,
  scroll = true,
  padded = true,
  wide = false,
  children,
}) => {
  const navigation = useNavigation();
  const route = useRoute();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFirstRoute = useNavigationState(state => state.routes[0].key === route.key);
  const { unsavedRefs, hasUnsavedInput, confirmDiscard } = useDiscardGuard();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async event => {
        if (!hasUnsavedInput()) return;
        event.preventDefault();
        if (await confirmDiscard()) navigation.dispatch(event.data.action);
      }),
    [navigation, hasUnsavedInput, confirmDiscard]
  );

  const bottomInset = isTab ? 0 : insets.bottom;
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };
  const contentStyle = [padded && styles.padded, !wide && styles.narrow];
  return (
    <View style={[styles.page, insetStyle]}>
      <KeyboardAvoidingView behavior="padding" style={styles.ground}>
        <PageHeader
          title={title}
          subtitle={subtitle}
          actions={actions}
          onBack={isTab || isFirstRoute ? null : navigation.goBack}
        />
        <UnsavedInputContext value={unsavedRefs}>
          {scroll ? (
            <ScrollView
              contentContainerStyle={contentStyle}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
          {footer && (
            <View style={styles.footer}>
              <View style={contentStyle}>{footer}</View>
            </View>
          )}
        </UnsavedInputContext>
      </KeyboardAvoidingView>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: COLORS.card },
  ground: { flex: 1, backgroundColor: COLORS.ground },
  fill: { flex: 1 },
  padded: { gap: SPACING.md, padding: SPACING.md },
  narrow: { alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
  footer: { borderTopWidth: 1, borderColor: COLORS.line, backgroundColor: COLORS.card },
});
