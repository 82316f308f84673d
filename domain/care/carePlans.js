import { addDays, addMinutes, getLocalDate, isFutureTime, resolveWallTime } from '../index.js';

const DEFAULT_SHIFT_MINUTES = 8 * 60;

export const isReviewDue = (plan, today) => plan.status === 'active' && plan.reviewDate < today;

/**
 * The start of each frequency's current period. `shifts` are the reader's own; when none of them
 * is in progress, the shift period is the last DEFAULT_SHIFT_MINUTES.
 */
export const getPeriodStarts = (now, timezone, shifts) => {
  const today = getLocalDate(now, timezone);
  const currentShift = shifts.find(({ start, end }) => start <= now && now < end);
  return {
    shift: currentShift?.start ?? addMinutes(now, -DEFAULT_SHIFT_MINUTES),
    daily: resolveWallTime(today, '00:00', timezone),
    weekly: resolveWallTime(addDays(today, -6), '00:00', timezone),
  };
};

export const getLogStatus = ({ outcome }) => (outcome === 'not_done' ? 'not_done' : 'done');

/** Returns due, done or not_done, or null for a PRN intervention, which is never due. */
export const getInterventionStatus = ({ frequency, text }, latestLog, periodStarts) => {
  if (frequency === 'prn') return null;
  // A log of an earlier text is not evidence that the current instruction was carried out.
  const isLogCurrent =
    latestLog?.interventionText === text && latestLog.effectiveAt >= periodStarts[frequency];
  return isLogCurrent ? getLogStatus(latestLog) : 'due';
};

/** The anomalies of a log received at `now`. None of them prevents it from being stored. */
export const listLogFlags = ({ log, intervention, plan, now }) => {
  const isTimeImplausible =
    isFutureTime(log.at, now) || isFutureTime(intervention.createdAt, log.at);
  const isPlanChanged =
    plan.status === 'closed' || intervention.removed || log.interventionText !== intervention.text;
  return [isTimeImplausible && 'implausible_time', isPlanChanged && 'plan_changed'].filter(Boolean);
};
