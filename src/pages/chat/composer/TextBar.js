import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../../../domain/chat/index.js';
import { COLORS, INPUT_STYLE, SPACING, TOUCH_TARGET } from '../../../globalStyles/index.js';
import { IconAction, Row } from '../../../widgets/index.js';
import { AttachMenu } from './AttachMenu.js';
import { RoundAction } from './RoundAction.js';
import { useCapture } from './useCapture.js';
import { useDraftText } from './useDraftText.js';

export const TextBar = ({ roomId, draft, onSend }) => {
  const { t } = useTranslation();
  const { text, setText, saveText } = useDraftText(roomId);
  const { recordVoice, pickFiles } = useCapture(roomId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const inputRef = useRef(null);
  const quotedId = draft.replyTo?.id;
  const hasFiles = draft.files.length > 0;
  const label = hasFiles ? t('chat.caption') : t('chat.message');

  useEffect(() => {
    if (quotedId) inputRef.current.focus();
  }, [quotedId]);

  const handlePick = pickerName => {
    saveText();
    setIsMenuOpen(false);
    return pickFiles(pickerName);
  };
  const handleSend = () => {
    saveText();
    return onSend();
  };

  return (
    <>
      {isMenuOpen && (
        <AttachMenu roomId={roomId} onPick={handlePick} onClose={() => setIsMenuOpen(false)} />
      )}
      <Row gap="none" align="flex-end">
        <IconAction
          icon="paperclip"
          color={isMenuOpen ? 'accent' : 'softText'}
          label={t('chat.attach')}
          aria-expanded={isMenuOpen}
          onPress={() => setIsMenuOpen(!isMenuOpen)}
        />
        <IconAction
          icon="camera"
          label={t('chat.takePhoto')}
          onPress={() => handlePick('takePhoto')}
        />
        <TextInput
          ref={inputRef}
          multiline
          aria-label={label}
          placeholder={label}
          placeholderTextColor={COLORS.softText}
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={setText}
          style={styles.input}
        />
        {hasFiles || text.trim() !== '' ? (
          <RoundAction
            key="send"
            icon="send-horizontal"
            label={t('chat.send')}
            onPress={handleSend}
          />
        ) : (
          <RoundAction key="record" icon="mic" label={t('chat.record')} onPress={recordVoice} />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  input: {
    ...INPUT_STYLE,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    marginLeft: SPACING.xs,
    marginRight: SPACING.md,
    paddingTop: 11,
    paddingBottom: 11,
    fontSize: 16,
    color: COLORS.text,
    outlineColor: COLORS.accent,
  },
});
