import { createSlice } from '@reduxjs/toolkit';

import { isAccountChange } from './events.js';

/**
 * What chat is doing in this run of the app. It is never saved.
 * - `focusedRoomIds`: a list, because a page can gain focus before the previous one loses it.
 * - `recording`: `{ accountId, roomId, senderId, clientId, isPaused, elapsedMs, levels }`.
 * - `playback`: `{ accountId, roomId, noteKey, requestId, isLoading, positionMs }`.
 * - `uploadProgress`: a fraction by `clientId`, for each upload in flight.
 */
export const activitySlice = createSlice({
  name: 'chatActivity',
  initialState: {
    focusedRoomIds: [],
    hasCatchUpFailed: false,
    recording: null,
    playback: null,
    uploadProgress: {},
  },
  reducers: {
    roomFocused: (state, { payload: roomId }) => {
      state.focusedRoomIds.push(roomId);
    },
    roomBlurred: (state, { payload: roomId }) => {
      const index = state.focusedRoomIds.indexOf(roomId);
      if (index >= 0) state.focusedRoomIds.splice(index, 1);
    },
    catchUpSettled: (state, { payload: { hasFailed } }) => {
      state.hasCatchUpFailed = hasFailed;
    },
    recordingStarted: (state, { payload }) => {
      state.recording = { ...payload, isPaused: false, elapsedMs: 0, levels: [] };
    },
    recordingProgressed: (state, { payload: { elapsedMs, level } }) => {
      if (!state.recording) return;
      state.recording.elapsedMs = elapsedMs;
      state.recording.levels.push(level);
    },
    recordingPauseToggled: state => {
      state.recording.isPaused = !state.recording.isPaused;
    },
    recordingEnded: state => {
      state.recording = null;
    },
    playbackRequested: (state, { payload }) => {
      state.playback = { ...payload, isLoading: true };
    },
    playbackStarted: state => {
      if (state.playback) state.playback.isLoading = false;
    },
    playbackProgressed: (state, { payload: positionMs }) => {
      if (state.playback) state.playback.positionMs = positionMs;
    },
    playbackEnded: state => {
      state.playback = null;
    },
    uploadProgressed: (state, { payload: { clientId, fraction } }) => {
      state.uploadProgress[clientId] = fraction;
    },
    uploadEnded: (state, { payload: clientId }) => {
      delete state.uploadProgress[clientId];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAccountChange, state => {
      Object.assign(state, { focusedRoomIds: [], hasCatchUpFailed: false });
    }),
});

export const {
  roomFocused,
  roomBlurred,
  catchUpSettled,
  recordingStarted,
  recordingProgressed,
  recordingPauseToggled,
  recordingEnded,
  playbackRequested,
  playbackStarted,
  playbackProgressed,
  playbackEnded,
  uploadProgressed,
  uploadEnded,
} = activitySlice.actions;
