import { getLocalDate, toInstant } from '../../domain/index.js';
import { selectRecord, selectRecords } from './records.js';

/** Identifies the signed-in person and their server. Null when nobody is signed in. */
export const selectAccountId = state => state.session.accountId;

export const selectServerUrl = state => state.session.serverUrl;

export const selectSignedInUser = state => selectRecord(state, 'users', state.session.userId);

export const selectFacility = state => selectRecords(state, 'facilities')[0];

export const selectTimezone = state => selectFacility(state)?.timezone ?? 'UTC';

/** The server-corrected instant for rendering. It advances each minute and with each write. */
export const selectNow = state => state.runtime.now;

export const selectToday = state => getLocalDate(selectNow(state), selectTimezone(state));

/** The exact server-corrected instant, for the time on a new record. Not for rendering. */
export const readClock = state => toInstant(Date.now() + state.session.clockOffsetMs);
