import findLast from 'lodash/findLast.js';

import { ApiError } from '../../errors.js';
import { getLocalDate, resolveWallTime } from '../../time.js';
import { findScheduledDose, getDoseId, getTermsAt, prescribesDose } from './schedule.js';

export const isNoteRequired = ({ result, correctsId }) =>
  result === 'refused' || result === 'held' || Boolean(correctsId);

export const assertValidEntry = (body, order) => {
  const { result, date, time, note, correctsId } = body;
  const reject = (field, message) => {
    throw new ApiError(422, 'invalid_input', message, { field });
  };
  if (isNoteRequired(body) && !note) {
    const message = 'note is required when result is refused or held, or correctsId is set';
    throw new ApiError(422, 'dose_note_required', message, { field: 'note' });
  }
  if (result === 'due' && !correctsId) reject('result', 'result due requires correctsId');
  if (order.prn && (date || time)) reject('time', 'A PRN order takes no date or time');
  if (order.prn && result === 'missed') reject('result', 'A PRN order takes no result missed');
  if (!order.prn && !(date && order.versions.some(terms => prescribesDose(terms, date, time)))) {
    reject('time', `No version of the order has a dose at date ${date} and time ${time}`);
  }
};

const getScheduledTerms = (order, { date, time }, timezone) =>
  findScheduledDose(order, date, time, timezone)?.terms ??
  findLast(order.versions, terms => prescribesDose(terms, date, time)) ??
  order.versions.at(-1);

/**
 * The MAR entry that a request's `body` describes, with the dose and route that its author saw.
 * `corrected` is the entry that `body.correctsId` names. A PRN dose has its first entry's id.
 */
export const buildEntry = ({ body, order, corrected, userId, timezone }) => {
  const { id, date, time, result, recordedAt, orderVersion = order.version } = body;
  const seenVersions = order.versions.filter(({ version }) => version <= orderVersion);
  const seenOrder = { ...order, versions: seenVersions, stoppedAt: null };
  const { dose, route } = order.prn
    ? getTermsAt(seenOrder, recordedAt)
    : getScheduledTerms(seenOrder, body, timezone);
  // Only a given dose states its own time. Any other correction has the time at which it was made.
  const prnDoseAt = corrected && result !== 'given' ? corrected.scheduledAt : recordedAt;

  return {
    id,
    medOrderId: order.id,
    residentId: order.residentId,
    doseId: order.prn ? (corrected?.doseId ?? id) : getDoseId(order.id, date, time),
    date: order.prn ? getLocalDate(prnDoseAt, timezone) : date,
    time: order.prn ? null : time,
    scheduledAt: order.prn ? prnDoseAt : resolveWallTime(date, time, timezone),
    // Correcting a given dose's time or note does not change what was given.
    dose: corrected?.result === 'given' ? corrected.dose : dose,
    route: corrected?.result === 'given' ? corrected.route : route,
    result,
    recordedAt,
    userId,
    note: body.note || null,
    correctsId: corrected?.id ?? null,
  };
};

/**
 * The status of a new entry, given the dose's `current` entry, if any.
 * - current: the dose's record. It becomes "corrected" when a correction replaces it.
 * - withdrawal: a correction that leaves the dose with no record.
 * - duplicate: its author did not know of the dose's record. It is kept beside that record.
 */
export const getEntryStatus = (entry, current) => {
  if (entry.result === 'due') return current?.id === entry.correctsId ? 'withdrawal' : 'duplicate';
  return !current || current.id === entry.correctsId ? 'current' : 'duplicate';
};

/** A duplicate counts: its author also states that the drug was given. */
export const isGivenEntry = ({ result, status }) => result === 'given' && status !== 'corrected';

export const needsReview = entry => entry.flags.length > 0 && !entry.resolvedAt;
