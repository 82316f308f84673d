import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { pausePlayback } from '../../../actions/chat/index.js';
import { SPACING } from '../../../globalStyles/index.js';
import { useRemoteData } from '../../../hooks/index.js';
import { LoadState, Sheet } from '../../../widgets/index.js';
import { MessageRow, useMessageRows } from './MessageRow.js';
import { useMessageOverlays } from './useMessageOverlays.js';

const PRECEDING_COUNT = 2;
const MESSAGE_COUNT = 20;
const NO_MESSAGES = [];

/** Shows the message `seq` among its neighbours, when it is too far back to scroll to. */
export const ContextSheet = ({ room, seq, onShowQuoted, onClose }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data, ...loadState } = useRemoteData(
    {
      path: `/chat-rooms/${room.id}/messages`,
      query: { after: Math.max(0, seq - PRECEDING_COUNT - 1), limit: MESSAGE_COUNT },
    },
    room.revision
  );
  const messages = data?.items ?? NO_MESSAGES;
  const rows = useMessageRows(room, messages);
  const { handlers, overlay } = useMessageOverlays(messages, {
    onShowQuoted,
    onActionDone: onClose,
  });

  // A note that plays from here has no controls once the sheet is closed.
  useEffect(() => () => dispatch(pausePlayback()), [dispatch]);

  return (
    <Sheet title={t('chat.earlierMessages')} onClose={onClose}>
      <LoadState {...loadState}>
        <View style={styles.rows}>
          {rows.map(({ key, ...row }) => (
            <MessageRow
              key={key}
              {...row}
              isHighlighted={row.message.seq === seq}
              handlers={handlers}
            />
          ))}
        </View>
      </LoadState>
      {overlay}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACING.md },
});
