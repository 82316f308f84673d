import noop from 'lodash/noop.js';
import pick from 'lodash/pick.js';

import { MAX_LEVEL_COUNT, MAX_VOICE_SECONDS } from '../../../domain/chat/index.js';
import { ApiError } from '../../../domain/index.js';
import {
  recordingEnded,
  recordingPauseToggled,
  recordingProgressed,
  recordingStarted,
} from '../../reducers/index.js';
import { getDraftKey, selectRecording, selectUserId } from '../../selectors/chat/index.js';
import { selectAccountId } from '../../selectors/index.js';
import { generateId } from '../../utilities/index.js';
import { runAudioTask } from './audioMutex.js';
import { OUTBOX_DIRECTORY, saveDraft } from './drafts.js';
import { convertToLevel, resampleLevels } from './levels.js';
import { pausePlayback } from './playback.js';

const MIN_RECORDING_MS = 500;
// Leaves time for the recorder to stop within the server's limit.
const MAX_RECORDING_MS = MAX_VOICE_SECONDS * 1000 - 400;

const createVoiceDraft = (recording, file) => ({
  ...pick(recording, ['roomId', 'senderId', 'clientId']),
  kind: 'voice',
  file,
  durationSec: Math.round(recording.elapsedMs / 1000),
  levels: resampleLevels(recording.levels, MAX_LEVEL_COUNT),
});

/**
 * Stops any recording and keeps it as its author's draft. Rejects with `recording_too_short` when
 * there is nothing to keep.
 */
export const finishRecording =
  () =>
  (dispatch, getState, { device }) =>
    runAudioTask(async () => {
      const recording = selectRecording(getState());
      if (!recording) return;
      try {
        const file = await device.recorder.stop();
        if (!file || recording.elapsedMs < MIN_RECORDING_MS) {
          if (file) await device.files.remove(file.path);
          throw new ApiError(0, 'recording_too_short', `elapsedMs is ${recording.elapsedMs}`);
        }
        const voice = createVoiceDraft(recording, file);
        await dispatch(saveDraft(getDraftKey(recording), { voice }));
      } finally {
        dispatch(recordingEnded());
      }
    });

/** Like finishRecording, for a stop that the person did not ask for. It never rejects. */
export const interruptRecording = () => dispatch => dispatch(finishRecording()).catch(noop);

/** Rejects with `microphone_denied` or `microphone_unavailable`. */
export const startRecording =
  roomId =>
  async (dispatch, getState, { device }) => {
    const author = { accountId: selectAccountId(getState()), senderId: selectUserId(getState()) };
    const permission = await device.permissions.request('microphone');
    if (permission !== 'granted') {
      throw new ApiError(0, 'microphone_denied', `The microphone permission is ${permission}`);
    }
    await dispatch(pausePlayback());
    await runAudioTask(async () => {
      if (selectRecording(getState())) return;
      const clientId = generateId();
      await device.recorder.start({
        basePath: `${OUTBOX_DIRECTORY}/${clientId}`,
        onProgress: ({ elapsedMs, decibels }) => {
          dispatch(recordingProgressed({ elapsedMs, level: convertToLevel(decibels) }));
          if (elapsedMs >= MAX_RECORDING_MS) dispatch(interruptRecording());
        },
        onInterrupt: () => dispatch(interruptRecording()),
      });
      dispatch(recordingStarted({ ...author, roomId, clientId }));
    });
  };

export const toggleRecordingPause =
  () =>
  (dispatch, getState, { device }) =>
    runAudioTask(async () => {
      const recording = selectRecording(getState());
      if (!recording) return;
      await (recording.isPaused ? device.recorder.resume() : device.recorder.pause());
      dispatch(recordingPauseToggled());
      // Either call fails once the system has taken the microphone away.
    }).catch(() => dispatch(interruptRecording()));
