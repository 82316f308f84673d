import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { findUnacknowledgedMessage } from '../../../actions/chat/index.js';
import { CARD_STYLE, SPACING } from '../../../globalStyles/index.js';
import { selectNewestUnacknowledged } from '../../../selectors/chat/index.js';
import { Banner, useAsyncPress } from '../../../widgets/index.js';

/** Leads to an urgent message that awaits this person's acknowledgement and is out of view. */
export const UrgentNotice = ({ room, visibleSeqs, onShowMessage }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const message = useSelector(state => selectNewestUnacknowledged(state, room.id));
  const { handlePress } = useAsyncPress(async () => {
    const found = await dispatch(findUnacknowledgedMessage(room.id));
    if (found) await onShowMessage(found.seq);
  });

  if (room.unacknowledged === 0 || visibleSeqs.includes(message?.seq)) return null;
  return (
    <View style={styles.notice}>
      <Banner
        tone="danger"
        title={t('chat.awaitingAcknowledgement', { count: room.unacknowledged })}
        onPress={handlePress}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    ...CARD_STYLE,
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.md,
    right: SPACING.md,
  },
});
