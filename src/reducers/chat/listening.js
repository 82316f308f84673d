import { createSlice } from '@reduxjs/toolkit';

import { isAccountChange } from './events.js';

const NORMAL_SPEED = 1;
const MAX_POSITIONS_PER_ACCOUNT = 500;

/**
 * The playback speed, and where each person stopped in the voice notes they most recently played.
 * A note with no position is unplayed. Positions hold no content, and outlive sign-out.
 */
export const listeningSlice = createSlice({
  name: 'chatListening',
  initialState: { speed: NORMAL_SPEED, positionsByAccountId: {} },
  reducers: {
    speedChosen: (state, { payload: speed }) => {
      state.speed = speed;
    },
    positionSaved: (state, { payload: { accountId, noteKey, positionMs } }) => {
      state.positionsByAccountId[accountId] ??= {};
      const positions = state.positionsByAccountId[accountId];
      // Keys keep their insertion order, so the first is the least recently saved.
      delete positions[noteKey];
      positions[noteKey] = Math.round(positionMs);
      const noteKeys = Object.keys(positions);
      if (noteKeys.length > MAX_POSITIONS_PER_ACCOUNT) delete positions[noteKeys[0]];
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAccountChange, state => {
      state.speed = NORMAL_SPEED;
    }),
});

export const { speedChosen, positionSaved } = listeningSlice.actions;
