import { isAnyOf } from '@reduxjs/toolkit';

import { appStarted, clockTicked, networkChanged, signedOut } from '../reducers/index.js';
import { selectAccountId, selectHasUnreadableState, selectUnsentWork } from '../selectors/index.js';
import { coalesceCalls } from '../utilities/index.js';

const isCleanupTrigger = isAnyOf(appStarted, clockTicked, networkChanged, signedOut);

/** Revokes a signed-out person's token once the last of their work has been sent. */
export const startTokenCleanup = ({ getState, listen, api }) => {
  const isUnused = accountId => {
    const state = getState();
    return (
      accountId !== selectAccountId(state) &&
      // A new token reaches the keychain before its account reaches the store.
      !state.runtime.isSigningIn &&
      !selectHasUnreadableState(state) &&
      !selectUnsentWork(state).some(work => work.accountId === accountId)
    );
  };

  listen({
    predicate: (action, state, previousState) =>
      isCleanupTrigger(action) ||
      selectUnsentWork(state).length < selectUnsentWork(previousState).length,
    effect: coalesceCalls(() => api.revokeAccounts(isUnused)),
  });
};
