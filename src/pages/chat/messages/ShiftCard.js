import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { addRecord } from '../../../actions/index.js';
import { SPACING } from '../../../globalStyles/index.js';
import { useRecord, useRecordQuery } from '../../../hooks/index.js';
import { SCREENS } from '../../../routes.js';
import { selectUserId } from '../../../selectors/chat/index.js';
import { selectNow } from '../../../selectors/index.js';
import { selectPendingRequests } from '../../../selectors/scheduling/index.js';
import { joinDetails } from '../../../utilities/index.js';
import { Button, Column, Row, Tag, Text } from '../../../widgets/index.js';
import { useChatFormats } from '../useChatFormats.js';

/** The tag that replaces the button, or null while the person can ask for the shift. */
const useStatusTag = (message, shift, isOver) => {
  const { t } = useTranslation();
  const { formatUserName } = useChatFormats();
  const { isLoading, error } = useRecordQuery('shifts', isOver ? null : { ids: message.shiftId });
  const ownId = useSelector(selectUserId);
  const pickups = useSelector(selectPendingRequests).filter(
    ({ type, shiftId }) => type === 'pickup' && shiftId === message.shiftId
  );

  if (shift?.status === 'assigned') {
    const name = formatUserName(shift.assigneeId);
    const isOwn = shift.assigneeId === ownId;
    return { tone: 'good', label: isOwn ? t('chat.shiftYours') : t('chat.shiftTaken', { name }) };
  }
  if (isOver) return { label: t('chat.shiftOver') };
  if (!shift && isLoading) return { label: t('common.loading') };
  if (!shift) return { label: error ? t('common.loadFailed') : t('chat.shiftUnavailable') };
  if (shift.status === 'cancelled') return { label: t('chat.shiftCancelled') };
  if (pickups.some(({ requesterId }) => requesterId === ownId)) {
    return { tone: 'caution', label: t('chat.shiftRequested') };
  }
  if (message.senderId === ownId) {
    return { tone: 'caution', label: t('chat.shiftOffers', { count: pickups.length }) };
  }
  return null;
};

/** An open shift that follows the rota. `message.shift` is the shift as it was posted. */
export const ShiftCard = ({ message }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { formatInstantDate, formatTimeRange } = useChatFormats();
  const shift = useRecord('shifts', message.shiftId);
  const { start, end, role, departmentId } = shift ?? message.shift;
  const department = useRecord('departments', departmentId);
  const isOver = useSelector(state => end <= selectNow(state));
  const statusTag = useStatusTag(message, shift, isOver);

  const requestPickup = () =>
    dispatch(addRecord('shift-requests', { type: 'pickup', shiftId: message.shiftId }));
  return (
    <Column gap="sm" style={styles.card}>
      <Column gap="none">
        <Text variant="strong" color="accent">
          {t('chat.coverNeeded')}
        </Text>
        <Text variant="heading">{`${formatInstantDate(start)} · ${formatTimeRange(start, end)}`}</Text>
        <Text variant="caption">{joinDetails(t(`roles.${role}`), department?.name)}</Text>
      </Column>
      {Boolean(message.body) && <Text>{message.body}</Text>}
      {statusTag ? (
        <Row wrap gap="none" justify="space-between">
          <Tag {...statusTag} />
          {shift && !isOver && (
            <Button
              variant="plain"
              label={t('chat.viewShift')}
              onPress={() => navigation.navigate(SCREENS.SHIFT, { shiftId: shift.id })}
            />
          )}
        </Row>
      ) : (
        <Button label={t('chat.offerToTake')} onPress={requestPickup} />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.xs },
});
