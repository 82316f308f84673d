import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { changeDraft, retractMessage, toQuote } from '../../../actions/chat/index.js';
import {
  needsAcknowledgement,
  selectMessageReceipts,
  selectRoom,
  selectUserId,
} from '../../../selectors/chat/index.js';
import { Button, Card, Row, Sheet, Text, useDialog } from '../../../widgets/index.js';
import { MemberCard } from '../MemberCard.js';
import { useChatFormats } from '../useChatFormats.js';
import { useOnShiftMembers } from '../useOnShiftMembers.js';
import { AcknowledgeButton } from './AcknowledgeButton.js';
import { useDiscardItem } from './OutboxStatus.js';

const Receipts = ({ message, receipts }) => {
  const { t } = useTranslation();
  const { formatDateTime } = useChatFormats();
  const room = useSelector(state => selectRoom(state, message.roomId));
  const { onShiftIds } = useOnShiftMembers(room);

  const formatAcknowledgement = user =>
    formatDateTime(message.acknowledgements.find(({ userId }) => userId === user.id).at);
  return (
    <>
      <MemberCard
        title={message.urgent ? t('chat.notReached') : t('chat.notRead')}
        userIds={receipts.unreachedIds}
        onShiftIds={onShiftIds}
      />
      <MemberCard
        title={message.urgent ? t('chat.acknowledgedBy') : t('chat.readBy')}
        userIds={receipts.reachedIds}
        onShiftIds={onShiftIds}
        getDetail={message.urgent ? formatAcknowledgement : null}
      />
    </>
  );
};

const StoredMessageActions = ({ message, onDone }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { confirm } = useDialog();
  const isOwn = useSelector(selectUserId) === message.senderId;

  const startReply = () => {
    dispatch(changeDraft(message.roomId, { replyTo: toQuote(message) }));
    onDone();
  };
  const confirmRetraction = async () => {
    const isConfirmed = await confirm({
      title: t('chat.retractTitle'),
      message: t('chat.retractHint'),
      confirmLabel: t('chat.retract'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(retractMessage(message));
    onDone();
  };
  return (
    <Row>
      <Button grow icon="reply" label={t('chat.reply')} onPress={startReply} />
      {isOwn && (
        <Button
          grow
          icon="undo-2"
          color="danger"
          label={t('chat.retract')}
          onPress={confirmRetraction}
        />
      )}
    </Row>
  );
};

/** A message's options, and whom it has reached. `onDone` follows a reply or a retraction. */
export const MessageSheet = ({ message, onClose, onDone }) => {
  const { t } = useTranslation();
  const { formatSender, formatDateTime, formatQuote } = useChatFormats();
  const confirmDiscard = useDiscardItem(message);
  const ownId = useSelector(selectUserId);
  const receipts = useSelector(state => selectMessageReceipts(state, message));

  return (
    <Sheet
      title={message.urgent ? t('chat.urgentMessage') : t('chat.message')}
      subtitle={`${formatSender(message.senderId)} · ${formatDateTime(message.sentAt)}`}
      onClose={onClose}
    >
      <Card>
        <Text selectable>{message.body || formatQuote(toQuote(message))}</Text>
      </Card>
      {needsAcknowledgement(message, ownId) && (
        <AcknowledgeButton variant="filled" message={message} />
      )}
      {message.seq ? (
        <StoredMessageActions message={message} onDone={onDone} />
      ) : (
        <Button color="danger" label={t('chat.cancelSending')} onPress={confirmDiscard} />
      )}
      {receipts && <Receipts message={message} receipts={receipts} />}
    </Sheet>
  );
};
