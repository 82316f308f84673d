import { createSlice } from '@reduxjs/toolkit';

/** The list queries that open pages need beyond the working set, by key. */
export const queriesSlice = createSlice({
  name: 'queries',
  initialState: {},
  reducers: {
    querySubscribed: (state, { payload: { key, resource, query } }) => {
      state[key] ??= { key, resource, query, status: 'pending', error: null, subscriberCount: 0 };
      state[key].subscriberCount += 1;
    },
    queryUnsubscribed: (state, { payload: key }) => {
      state[key].subscriberCount -= 1;
      if (state[key].subscriberCount === 0) delete state[key];
    },
    queriesSettled: (state, { payload: { keys, error = null } }) => {
      for (const key of keys.filter(each => state[each])) {
        Object.assign(state[key], { status: error ? 'failed' : 'succeeded', error });
      }
    },
  },
});

export const { querySubscribed, queryUnsubscribed, queriesSettled } = queriesSlice.actions;
