import { weakMapMemoize } from '@reduxjs/toolkit';

import { getElapsedMinutes, getLocalDate } from '../../../../domain/index.js';
import { getMessageKey } from '../../../selectors/chat/index.js';

// A sender's name is repeated after a pause this long.
const MAX_GROUP_GAP_MINUTES = 10;

const continuesGroup = (message, previous) =>
  message.senderId === previous?.senderId &&
  !message.urgent &&
  !previous.shiftId &&
  getElapsedMinutes(previous.sentAt, message.sentAt) < MAX_GROUP_GAP_MINUTES;

// Memoized by message, so that a new message in a long room computes and renders only its own row.
const createRow = weakMapMemoize((message, previous, latestDate, options) => {
  const { userId, timezone, isDirect, unreadSeq = null } = options;
  const date = getLocalDate(message.sentAt, timezone);
  // An outbox item can be older than the stored messages above it.
  const startsDay = date > latestDate;
  const isFirstUnread = message.seq === unreadSeq;
  const startsGroup = startsDay || isFirstUnread || !continuesGroup(message, previous);
  return {
    key: getMessageKey(message),
    message,
    dividerDate: startsDay ? date : null,
    isFirstUnread,
    showsSender: startsGroup && !isDirect && !message.shiftId && message.senderId !== userId,
  };
});

/**
 * One row per message, for a stable `options` of `{ userId, timezone, isDirect, unreadSeq }`. A
 * divider belongs to the row below it, so that the list keeps its position by a message's key when
 * older ones are added.
 */
export const buildRows = (messages, options) => {
  let latestDate = '';
  return messages.map((message, index) => {
    const row = createRow(message, messages[index - 1], latestDate, options);
    latestDate = row.dividerDate ?? latestDate;
    return row;
  });
};
