import noop from 'lodash/noop.js';

import {
  playbackEnded,
  playbackProgressed,
  playbackRequested,
  playbackStarted,
  positionSaved,
  speedChosen,
} from '../../reducers/index.js';
import {
  getMessageKey,
  selectNextUnplayedNote,
  selectNotePlayback,
  selectPlayback,
  selectPlaybackSpeed,
  selectPositionMs,
} from '../../selectors/chat/index.js';
import { selectAccountId } from '../../selectors/index.js';
import { generateId } from '../../utilities/index.js';
import { runAudioTask } from './audioMutex.js';
import { fetchMedia } from './media.js';

const PLAYBACK_SPEEDS = [1, 1.5, 2];

const isPlaying = playback => playback?.isLoading === false;

/** Saves the position of the note that is playing, if any. */
const savePlaybackPosition = () => (dispatch, getState) => {
  const playback = selectPlayback(getState());
  if (isPlaying(playback)) dispatch(positionSaved(playback));
};

/** Stops whichever note is loading or playing. It continues from there when played again. */
export const pausePlayback =
  () =>
  async (dispatch, getState, { device }) => {
    if (!selectPlayback(getState())) return;
    dispatch(savePlaybackPosition());
    dispatch(playbackEnded());
    await runAudioTask(() => device.player.stop());
  };

export const pauseNote = note => async (dispatch, getState) => {
  if (selectNotePlayback(getState(), note)) await dispatch(pausePlayback());
};

const playNextNote = endedNote => async (dispatch, getState) => {
  dispatch(playbackProgressed(0));
  const nextNote = selectNextUnplayedNote(getState(), endedNote);
  // A next note that fails keeps its unplayed mark, and reports the error when it is tapped.
  await dispatch(nextNote ? playNote(nextNote) : pausePlayback()).catch(noop);
};

/** Plays a voice message, outbox item or draft from its saved position, in place of any other. */
export const playNote =
  note =>
  async (dispatch, getState, { device }) => {
    const requestId = generateId();
    const isCurrent = () => selectPlayback(getState())?.requestId === requestId;
    const dispatchIfCurrent = action => isCurrent() && dispatch(action);

    const startPlayer = async path => {
      if (!isCurrent()) return;
      await device.player.play({
        path,
        positionMs: selectPositionMs(getState(), note),
        speed: selectPlaybackSpeed(getState()),
        onProgress: positionMs => dispatchIfCurrent(playbackProgressed(positionMs)),
        onEnd: () => dispatchIfCurrent(playNextNote(note)),
        onInterrupt: () => dispatchIfCurrent(pausePlayback()),
      });
      dispatchIfCurrent(playbackStarted());
      dispatchIfCurrent(savePlaybackPosition());
    };

    const previousStopped = dispatch(pausePlayback());
    dispatch(
      playbackRequested({
        requestId,
        accountId: selectAccountId(getState()),
        roomId: note.roomId,
        noteKey: getMessageKey(note),
        positionMs: selectPositionMs(getState(), note),
      })
    );
    try {
      const [path] = await Promise.all([dispatch(fetchMedia(note)), previousStopped]);
      await runAudioTask(() => startPlayer(path));
    } catch (error) {
      if (!isCurrent()) return;
      dispatch(playbackEnded());
      throw error;
    }
  };

/** Moves the position of `note`, whether or not it is playing. */
export const seekNote =
  (note, positionMs) =>
  async (dispatch, getState, { device }) => {
    if (!selectNotePlayback(getState(), note)) {
      const accountId = selectAccountId(getState());
      dispatch(positionSaved({ accountId, noteKey: getMessageKey(note), positionMs }));
      return;
    }
    dispatch(playbackProgressed(positionMs));
    await runAudioTask(async () => {
      if (isPlaying(selectNotePlayback(getState(), note))) await device.player.seek(positionMs);
    });
  };

export const cyclePlaybackSpeed =
  () =>
  async (dispatch, getState, { device }) => {
    const index = PLAYBACK_SPEEDS.indexOf(selectPlaybackSpeed(getState()));
    const speed = PLAYBACK_SPEEDS[(index + 1) % PLAYBACK_SPEEDS.length];
    dispatch(speedChosen(speed));
    await runAudioTask(async () => {
      if (isPlaying(selectPlayback(getState()))) await device.player.setSpeed(speed);
    });
  };
