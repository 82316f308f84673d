import pick from 'lodash/pick.js';

import { ApiError } from '../../../domain/index.js';
import {
  EMPTY_DRAFT,
  outboxItemRemoved,
  outboxItemsAdded,
  outboxSlice,
} from '../../reducers/index.js';
import { selectDraft, selectUnsentMessages, selectUserId } from '../../selectors/chat/index.js';
import { readClock, selectAccountId } from '../../selectors/index.js';
import { generateId } from '../../utilities/index.js';
import { changeDraft } from './drafts.js';
import { pauseNote } from './playback.js';

/** The fields by which a message describes its file, for a local one. */
export const describeLocalFile = file => ({
  file,
  mediaMime: file.mime,
  attachment: pick(file, ['name', 'size']),
});

const queueMessages =
  (roomId, contents) =>
  async (dispatch, getState, { flushStorage }) => {
    const state = getState();
    const items = contents.map(content => ({
      clientId: generateId(),
      accountId: selectAccountId(state),
      senderId: selectUserId(state),
      roomId,
      sentAt: readClock(state),
      ...content,
      ...(content.file && describeLocalFile(content.file)),
    }));
    dispatch(outboxItemsAdded(items));
    // Items that could not be saved stay in memory, and are still sent while the app runs.
    await flushStorage(outboxSlice.name).catch(error => {
      throw new ApiError(0, 'message_not_saved', error.message);
    });
  };

/** Queues a room's draft: one message per file, of which the first has the text. */
export const sendDraft = roomId => async (dispatch, getState) => {
  const { text, replyTo, urgent, files, voice } = selectDraft(getState(), roomId);
  const body = text.trim() || null;
  const media = files.map(file => ({ kind: 'file', file }));
  if (voice) media.unshift(voice);
  if (!body && media.length === 0) return;
  const [first = { kind: 'text' }, ...others] = media;
  dispatch(changeDraft(roomId, EMPTY_DRAFT));
  await dispatch(queueMessages(roomId, [{ ...first, body, replyTo, urgent }, ...others]));
};

export const sendShiftCard = (roomId, shift) =>
  queueMessages(roomId, [
    {
      kind: 'text',
      shiftId: shift.id,
      shift: pick(shift, ['departmentId', 'start', 'end', 'role']),
    },
  ]);

/** Cancels an unsent message, and its upload if that is in flight. */
export const discardOutboxItem =
  item =>
  async (dispatch, getState, { device }) => {
    const { clientId } = item;
    if (!selectUnsentMessages(getState()).some(unsent => unsent.clientId === clientId)) {
      throw new ApiError(0, 'message_already_sent', `clientId ${clientId} has been stored`);
    }
    dispatch(outboxItemRemoved(clientId));
    await dispatch(pauseNote(item));
    if (item.file) await device.files.remove(item.file.path);
  };
