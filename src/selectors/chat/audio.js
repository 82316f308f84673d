import { selectAccountId } from '../session.js';
import { getMessageKey, selectMessages } from './messages.js';
import { selectUserId } from './rooms.js';

export const selectRecording = state => state.chatActivity.recording;

export const selectPlayback = state => state.chatActivity.playback;

export const selectPlaybackSpeed = state => state.chatListening.speed;

/** The current playback if it is of `note`, else null. */
export const selectNotePlayback = (state, note) => {
  const playback = selectPlayback(state);
  return playback && playback.noteKey === getMessageKey(note) ? playback : null;
};

const selectSavedPositionMs = (state, note) =>
  state.chatListening.positionsByAccountId[selectAccountId(state)]?.[getMessageKey(note)];

export const selectPositionMs = (state, note) =>
  selectNotePlayback(state, note)?.positionMs ?? selectSavedPositionMs(state, note) ?? 0;

export const selectIsUnplayed = (state, message) =>
  message.kind === 'voice' &&
  !message.retractedAt &&
  message.senderId !== selectUserId(state) &&
  selectSavedPositionMs(state, message) === undefined;

export const selectNextUnplayedNote = (state, note) =>
  selectMessages(state, note.roomId).find(
    message => message.seq > note.seq && selectIsUnplayed(state, message)
  );
