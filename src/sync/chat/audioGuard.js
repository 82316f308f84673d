import {
  interruptRecording,
  pauseNote,
  pausePlayback,
  savePlaybackPosition,
} from '../../actions/chat/index.js';
import { appBackgrounded, messagesChanged } from '../../reducers/index.js';
import {
  selectFocusedRoomId,
  selectIsRoomOnScreen,
  selectPlayback,
  selectRecording,
} from '../../selectors/chat/index.js';

const isRecordingOffScreen = state => {
  const recording = selectRecording(state);
  return recording !== null && !selectIsRoomOnScreen(state, recording.roomId);
};

// Playback may continue in the background, where the screen's timeout puts the app.
const isPlayingOutsideRoom = state => {
  const playback = selectPlayback(state);
  return playback !== null && playback.roomId !== selectFocusedRoomId(state);
};

/** Stops the microphone and the player when their controls are no longer on screen. */
export const startAudioGuard = ({ dispatch, listen }) => {
  listen({
    predicate: (action, state, previousState) =>
      isRecordingOffScreen(state) && !isRecordingOffScreen(previousState),
    effect: () => dispatch(interruptRecording()),
  });
  listen({
    predicate: (action, state, previousState) =>
      isPlayingOutsideRoom(state) && !isPlayingOutsideRoom(previousState),
    effect: () => dispatch(pausePlayback()),
  });
  listen({ actionCreator: appBackgrounded, effect: () => dispatch(savePlaybackPosition()) });
  listen({
    actionCreator: messagesChanged,
    effect: ({ payload: { messages } }) =>
      Promise.all(
        messages.filter(({ retractedAt }) => retractedAt).map(note => dispatch(pauseNote(note)))
      ),
  });
};
