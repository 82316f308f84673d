import { getElapsedMinutes, getLocalDate } from '../../../../domain/index.js';
import { getMessageKey } from '../../../selectors/chat/index.js';

// A sender's name is repeated after a pause this long.
const MAX_GROUP_GAP_MINUTES = 10;

const continuesGroup = (message, previous) =>
  message.senderId === previous?.senderId &&
  !message.urgent &&
  !previous.shiftId &&
  getElapsedMinutes(previous.sentAt, message.sentAt) < MAX_GROUP_GAP_MINUTES;

/**
 * One row per message. A divider belongs to the row below it, so that the list keeps its position
 * by a message's key when older ones are added.
 */
export const buildRows = (messages, { userId, timezone, isDirect, unreadSeq = null }) => {
  const dates = messages.map(({ sentAt }) => getLocalDate(sentAt, timezone));
  let latestDate = '';

  return messages.map((message, index) => {
    // An outbox item can be older than the stored messages above it.
    const startsDay = dates[index] > latestDate;
    if (startsDay) latestDate = dates[index];
    const isFirstUnread = message.seq === unreadSeq;
    const startsGroup = startsDay || isFirstUnread || !continuesGroup(message, messages[index - 1]);
    return {
      key: getMessageKey(message),
      message,
      dividerDate: startsDay ? dates[index] : null,
      isFirstUnread,
      showsSender: startsGroup && !isDirect && !message.shiftId && message.senderId !== userId,
    };
  });
};
