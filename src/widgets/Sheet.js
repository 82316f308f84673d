import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SPACING } from '../globalStyles/index.js';
import { useToastDismissal } from '../hooks/index.js';
import { IconAction } from './Button.js';
import { UnsavedInputContext } from './contexts.js';
import { Column, Row } from './Layout.js';
import { Overlay, useOverlayFocus } from './Overlay.js';
import { Text } from './Text.js';
import { useDiscardGuard } from './useDiscardGuard.js';

const SheetPanel = ({ title, subtitle, scroll = true, footer, onClose, children }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { unsavedRefs, hasUnsavedInput, confirmDiscard } = useDiscardGuard();

  const requestClose = async () => {
    if (!hasUnsavedInput() || (await confirmDiscard())) onClose();
  };
  useOverlayFocus(requestClose);
  useToastDismissal();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={requestClose}
        style={[styles.backdrop, { minHeight: insets.top + SPACING.xl }]}
      />
      <View style={[styles.panel, !scroll && styles.tall, { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Column grow gap="none">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {Boolean(subtitle) && <Text variant="caption">{subtitle}</Text>}
          </Column>
          <IconAction icon="x" label={t('common.close')} onPress={requestClose} />
        </Row>
        <UnsavedInputContext value={unsavedRefs}>
          {scroll ? (
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
            >
              {children}
            </ScrollView>
          ) : (
            <Column grow style={styles.content}>
              {children}
            </Column>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </UnsavedInputContext>
      </View>
    </KeyboardAvoidingView>
  );
};

/**
 * A bottom sheet, open while it is rendered. Without `scroll` it is tall, to hold a list.
 * iOS cannot swap two modals in one render: nest a second Sheet, or change this one's content.
 */
export const Sheet = ({ title, ...props }) => (
  <Overlay label={title}>
    <SheetPanel title={title} {...props} />
  </Overlay>
);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  backdrop: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    overflow: 'hidden',
    borderTopLeftRadius: 14,
    borderTopRightRadius: 14,
    backgroundColor: COLORS.ground,
  },
  tall: { height: '85%' },
  header: {
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: COLORS.line,
    backgroundColor: COLORS.card,
  },
  content: { gap: SPACING.md, padding: SPACING.md },
  footer: { gap: SPACING.sm, padding: SPACING.md, paddingTop: 0 },
});
