import difference from 'lodash/difference.js';
import max from 'lodash/max.js';
import pickBy from 'lodash/pickBy.js';

import { DAY_MS, getElapsedMinutes, isFutureTime } from '../../time.js';
import { isGivenEntry } from './entries.js';
import { canRecordDoses } from './orders.js';
import { DOSE_WINDOW_MINUTES, getTermsAt, isWithinCourse, prescribesDose } from './schedule.js';

// What a note is taken to explain when a client does not send `explainedWarnings`.
const DEFAULT_EXPLAINED_WARNINGS = ['early', 'prn_interval', 'prn_maximum'];

const listTrueKeys = conditions => Object.keys(pickBy(conditions));

// Entries can arrive out of order, so later doses count as well as earlier ones.
const checkPrnLimits = (entry, orderEntries, { minIntervalMinutes, maxDosesPerDay }) => {
  const others = orderEntries.filter(
    other => isGivenEntry(other) && other.id !== entry.id && other.id !== entry.correctsId
  );
  const isTooClose = other =>
    Math.abs(getElapsedMinutes(other.recordedAt, entry.recordedAt)) < minIntervalMinutes;

  const timesMs = [entry, ...others].map(({ recordedAt }) => Date.parse(recordedAt));
  const isInWindow = (startMs, timeMs) => timeMs >= startMs && timeMs < startMs + DAY_MS;
  const windowCounts = timesMs
    .filter(startMs => isInWindow(startMs, timesMs[0]))
    .map(startMs => timesMs.filter(timeMs => isInWindow(startMs, timeMs)).length);

  return {
    prn_interval: minIntervalMinutes && others.some(isTooClose),
    prn_maximum: maxDosesPerDay && Math.max(...windowCounts) > maxDosesPerDay,
  };
};

const differsFromOrder = (entry, order) => {
  const { date, time, scheduledAt, recordedAt } = entry;
  const terms = getTermsAt(order, max([recordedAt, scheduledAt]));
  const isPrescribed = order.prn || prescribesDose(getTermsAt(order, scheduledAt), date, time);
  return !isPrescribed || entry.dose !== terms.dose || entry.route !== terms.route;
};

// A dose may be held in advance. Any other early record is more likely on the wrong dose.
const isEarlyEntry = ({ result, recordedAt, scheduledAt }) =>
  ['given', 'refused', 'missed'].includes(result) &&
  getElapsedMinutes(recordedAt, scheduledAt) > DOSE_WINDOW_MINUTES;

/** What the author of `entry` must give a reason for. `orderEntries` are the order's entries. */
export const listDoseWarnings = ({ entry, order, orderEntries }) => {
  const terms = getTermsAt(order, entry.recordedAt);
  return listTrueKeys({
    order_inactive: order.status === 'stopped' || (order.prn && !isWithinCourse(terms, entry.date)),
    early: isEarlyEntry(entry),
    ...(entry.result === 'given' && {
      order_changed: differsFromOrder(entry, order),
      ...(order.prn && checkPrnLimits(entry, orderEntries, terms)),
    }),
  });
};

const listExplainedWarnings = body => {
  const { note, result, correctsId, explainedWarnings = DEFAULT_EXPLAINED_WARNINGS } = body;
  if (!note) return [];
  // A drug that was given under a stopped order is reviewed whatever the reason.
  const isNewlyGiven = result === 'given' && !correctsId;
  return isNewlyGiven ? difference(explainedWarnings, ['order_inactive']) : explainedWarnings;
};

/** Why a nurse must review an entry that has arrived. `body` is its request. */
export const listEntryFlags = ({
  entry,
  body,
  order,
  orderEntries,
  hasAllergyMatch,
  user,
  now,
}) => [
  ...listTrueKeys({
    possible_double_dose: entry.status === 'duplicate',
    allergy: entry.result === 'given' && hasAllergyMatch && !entry.allergyConfirmedBy,
    not_delegated: !canRecordDoses(user, order),
    implausible_time:
      isFutureTime(entry.recordedAt, now) || isFutureTime(order.createdAt, entry.recordedAt),
  }),
  ...difference(listDoseWarnings({ entry, order, orderEntries }), listExplainedWarnings(body)),
];
