import {
  languageChosen,
  serverChosen,
  sessionSlice,
  signedIn,
  signedOut,
  signInSettled,
  signInStarted,
} from '../reducers/index.js';
import { selectAccountId } from '../selectors/index.js';
import { DOWNLOADS_DIRECTORY, writeRecord } from './requests.js';

const startSession =
  (path, { serverUrl, ...body }) =>
  async (dispatch, getState, { api, device }) => {
    // A download can finish after the previous person has signed out.
    await device.files.remove(DOWNLOADS_DIRECTORY);
    dispatch(signInStarted());
    try {
      const { accountId, user } = await api.signIn(serverUrl, path, body);
      dispatch(signedIn({ serverUrl, accountId, user }));
    } finally {
      dispatch(signInSettled());
    }
  };

export const signIn = values => startSession('/auth/login', values);

export const acceptInvite = values => startSession('/auth/accept-invite', values);

export const resetPassword = values => startSession('/auth/reset-password', values);

export const requestPasswordReset =
  ({ serverUrl, email }) =>
  async (dispatch, getState, { api }) => {
    await api.postPublic(serverUrl, '/auth/forgot-password', { email });
    dispatch(serverChosen(serverUrl));
  };

/** Clears cached records and fetched files. Unsent work stays, and is still sent as its author. */
export const signOut =
  ({ isExpired = false } = {}) =>
  async (dispatch, getState, { device, flushStorage }) => {
    dispatch(signedOut({ isExpired }));
    await Promise.all([flushStorage(sessionSlice.name), device.files.remove(DOWNLOADS_DIRECTORY)]);
  };

export const updateProfile = body =>
  writeRecord('users', { method: 'PATCH', path: '/profile', body });

/** The server keeps the choice too: it writes mail in it, and phones are shared. */
export const chooseLanguage = language => async (dispatch, getState) => {
  if (selectAccountId(getState())) await dispatch(updateProfile({ language }));
  dispatch(languageChosen(language));
};
