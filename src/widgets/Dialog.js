import { useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { CARD_STYLE, COLORS, SPACING } from '../globalStyles/index.js';
import { useFormats } from '../hooks/index.js';
import { selectAccountId } from '../selectors/index.js';
import { Button } from './Button.js';
import { DialogContext } from './contexts.js';
import { Column, Row } from './Layout.js';
import { OverlayRoot, useOverlayFocus } from './Overlay.js';
import { Text } from './Text.js';
import { Toast } from './Toast.js';

const Dialog = ({ title, message, confirmLabel, cancelLabel, isDestructive, onAnswer }) => {
  useOverlayFocus(() => onAnswer(false));

  return (
    <View style={styles.scrim}>
      <Column role="dialog" aria-modal aria-label={title} style={styles.dialog}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {Boolean(message) && (
          <ScrollView>
            <Text>{message}</Text>
          </ScrollView>
        )}
        <Row align="stretch">
          {cancelLabel && <Button grow label={cancelLabel} onPress={() => onAnswer(false)} />}
          <Button
            grow
            variant="filled"
            color={isDestructive ? 'danger' : 'accent'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
        </Row>
      </Column>
    </View>
  );
};

/** Provides useDialog, and shows its dialogs one at a time. */
export const DialogProvider = ({ children }) => {
  const { t } = useTranslation();
  const { formatError } = useFormats();
  const accountId = useSelector(selectAccountId);
  const [requests, setRequests] = useState([]);

  // A question can name a resident, and its answer acts as the person who was asked.
  useLayoutEffect(() => () => setRequests([]), [accountId]);

  const dialog = useMemo(() => {
    const openDialog = options =>
      new Promise(resolve => {
        setRequests(previous => [...previous, { options, resolve }]);
      });
    const inform = options => openDialog({ confirmLabel: t('common.ok'), ...options });
    return {
      inform,
      confirm: options => openDialog({ cancelLabel: t('common.cancel'), ...options }),
      showError: error => inform({ title: t('common.actionFailed'), message: formatError(error) }),
    };
  }, [t, formatError]);

  const [request] = requests;
  const handleAnswer = isConfirmed => {
    setRequests(previous => previous.filter(each => each !== request));
    request.resolve(isConfirmed);
  };

  return (
    <DialogContext value={dialog}>
      <OverlayRoot
        dialog={request && <Dialog {...request.options} onAnswer={handleAnswer} />}
        toast={<Toast />}
      >
        {children}
      </OverlayRoot>
    </DialogContext>
  );
};

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    backgroundColor: COLORS.scrim,
  },
  dialog: { ...CARD_STYLE, width: '100%', maxWidth: 420, maxHeight: '80%', padding: SPACING.lg },
});
