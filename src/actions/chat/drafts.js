import noop from 'lodash/noop.js';
import partition from 'lodash/partition.js';

import { MAX_FILE_BYTES } from '../../../domain/chat/index.js';
import { draftChanged, outboxSlice } from '../../reducers/index.js';
import { selectDraft, selectDraftByKey, selectDraftKey } from '../../selectors/chat/index.js';
import { pauseNote } from './playback.js';

/** Holds the files of drafts and unsent messages. Sign-out leaves it. */
export const OUTBOX_DIRECTORY = 'chat-outbox';

export const changeDraft = (roomId, changes) => (dispatch, getState) => {
  dispatch(draftChanged({ draftKey: selectDraftKey(getState(), roomId), ...changes }));
};

/**
 * Changes a draft and writes it at once, because the timer that saves state stops in the
 * background. A storage failure is reported when the draft is sent.
 */
export const saveDraft =
  (draftKey, changes) =>
  (dispatch, getState, { flushStorage }) => {
    dispatch(draftChanged({ draftKey, ...changes }));
    return flushStorage(outboxSlice.name).catch(noop);
  };

/** A message in the shape of another's `replyTo`. */
export const toQuote = ({ id, seq, senderId, kind, body, attachment, retractedAt }) => ({
  id,
  seq,
  senderId,
  kind,
  body,
  attachmentName: attachment?.name ?? null,
  retracted: Boolean(retractedAt),
});

const getFileErrorCode = ({ size }) => {
  if (size === 0) return 'file_empty';
  return size > MAX_FILE_BYTES ? 'file_too_large' : null;
};

/**
 * Adds the files from `device.pickers[pickerName]` to a room's draft. Resolves to `{ name, code }`
 * for each file that cannot be sent.
 */
export const attachFiles =
  (roomId, pickerName) =>
  async (dispatch, getState, { device }) => {
    const draftKey = selectDraftKey(getState(), roomId);
    const options = { directory: OUTBOX_DIRECTORY, multiple: true };
    const pickedFiles = await device.pickers[pickerName](options);
    const [rejectedFiles, acceptedFiles] = partition(pickedFiles, getFileErrorCode);
    const { files } = selectDraftByKey(getState(), draftKey);
    await dispatch(saveDraft(draftKey, { files: [...files, ...acceptedFiles] }));
    await Promise.all(rejectedFiles.map(({ path }) => device.files.remove(path)));
    return rejectedFiles.map(file => ({ name: file.name, code: getFileErrorCode(file) }));
  };

export const removeDraftFile =
  (roomId, { path }) =>
  async (dispatch, getState, { device }) => {
    const { files } = selectDraft(getState(), roomId);
    dispatch(changeDraft(roomId, { files: files.filter(file => file.path !== path) }));
    await device.files.remove(path);
  };

export const discardVoiceDraft =
  roomId =>
  async (dispatch, getState, { device }) => {
    const { voice } = selectDraft(getState(), roomId);
    if (!voice) return;
    dispatch(changeDraft(roomId, { voice: null }));
    await dispatch(pauseNote(voice));
    await device.files.remove(voice.file.path);
  };
