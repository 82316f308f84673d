import { interruptRecording, pauseNote, pausePlayback } from '../../actions/chat/index.js';
import { messagesChanged } from '../../reducers/index.js';
import {
  selectIsRoomOnScreen,
  selectPlayback,
  selectRecording,
} from '../../selectors/chat/index.js';

/** A listener predicate: the room of what `selectAudio` returns has just left the screen. */
const createOffScreenPredicate = selectAudio => {
  const isOffScreen = state => {
    const audio = selectAudio(state);
    return audio !== null && !selectIsRoomOnScreen(state, audio.roomId);
  };
  return (action, state, previousState) => isOffScreen(state) && !isOffScreen(previousState);
};

/** Stops the microphone and the player when their controls are no longer on screen. */
export const startAudioGuard = ({ dispatch, listen }) => {
  listen({
    predicate: createOffScreenPredicate(selectRecording),
    effect: () => dispatch(interruptRecording()),
  });
  listen({
    predicate: createOffScreenPredicate(selectPlayback),
    effect: () => dispatch(pausePlayback()),
  });
  listen({
    actionCreator: messagesChanged,
    effect: ({ payload: { messages } }) =>
      Promise.all(
        messages.filter(({ retractedAt }) => retractedAt).map(note => dispatch(pauseNote(note)))
      ),
  });
};
