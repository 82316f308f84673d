import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { describeLocalFile, openAttachment, removeDraftFile } from '../../../actions/chat/index.js';
import { COLORS, RADIUS, SPACING } from '../../../globalStyles/index.js';
import { Column, IconAction, Row, Text, Touchable, useAsyncPress } from '../../../widgets/index.js';
import { FilePreview, isPhoto } from '../messages/FilePreview.js';
import { PhotoViewer } from '../messages/PhotoViewer.js';
import { useChatFormats } from '../useChatFormats.js';

const DraftFile = ({ file, onRemove }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatFileDetail } = useChatFormats();
  const [isViewing, setIsViewing] = useState(false);
  const message = describeLocalFile(file);
  const { handlePress } = useAsyncPress(() =>
    isPhoto(message) ? setIsViewing(true) : dispatch(openAttachment(message))
  );

  return (
    <Row gap="none" style={styles.file}>
      <Touchable
        label={t('chat.previewFile', { name: file.name })}
        onPress={handlePress}
        style={styles.preview}
      >
        <FilePreview message={message} />
        <Column gap="none" style={styles.description}>
          <Text variant="label" numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {formatFileDetail(message)}
          </Text>
        </Column>
      </Touchable>
      <IconAction
        icon="x"
        size={18}
        label={t('form.removeItem', { label: file.name })}
        onPress={onRemove}
      />
      {isViewing && <PhotoViewer message={message} onClose={() => setIsViewing(false)} />}
    </Row>
  );
};

/** The files that are attached to a draft. A tap previews one. */
export const DraftFiles = ({ roomId, files }) => {
  const dispatch = useDispatch();
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled" contentContainerStyle={styles.files}>
      {files.map(file => (
        <DraftFile
          key={file.path}
          file={file}
          onRemove={() => dispatch(removeDraftFile(roomId, file))}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  files: { gap: SPACING.sm, paddingLeft: SPACING.sm },
  file: { borderWidth: 1, borderColor: COLORS.line, borderRadius: RADIUS },
  preview: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  description: { maxWidth: 130 },
});
