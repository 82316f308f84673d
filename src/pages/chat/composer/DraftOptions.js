import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { changeDraft } from '../../../actions/chat/index.js';
import { SPACING } from '../../../globalStyles/index.js';
import { IconAction, Row, Tag, Text } from '../../../widgets/index.js';
import { Quote } from '../messages/Quote.js';
import { DraftFiles } from './DraftFiles.js';

/** A draft's reply, urgency and files. They scroll when the keyboard leaves too little height. */
export const DraftOptions = ({ roomId, draft }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (!draft.replyTo && !draft.urgent && draft.files.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={styles.options}
    >
      {draft.replyTo && (
        <Row gap="none" style={styles.option}>
          <Quote quote={draft.replyTo} style={styles.grow} />
          <IconAction
            icon="x"
            size={20}
            label={t('chat.cancelReply')}
            onPress={() => dispatch(changeDraft(roomId, { replyTo: null }))}
          />
        </Row>
      )}
      {draft.urgent && (
        <Row style={styles.option}>
          <Tag tone="danger" label={t('chat.urgent')} />
          <Text variant="caption" style={styles.grow}>
            {t('chat.urgentHint')}
          </Text>
          <IconAction
            icon="x"
            size={20}
            label={t('chat.cancelUrgent')}
            onPress={() => dispatch(changeDraft(roomId, { urgent: false }))}
          />
        </Row>
      )}
      {draft.files.length > 0 && <DraftFiles roomId={roomId} files={draft.files} />}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  options: { gap: SPACING.sm },
  option: { paddingLeft: SPACING.sm },
  grow: { flex: 1 },
});
