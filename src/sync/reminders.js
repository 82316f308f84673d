import { isAnyOf } from '@reduxjs/toolkit';
import countBy from 'lodash/countBy.js';
import isEqual from 'lodash/isEqual.js';

import { addMinutes, getElapsedMinutes, hasPermission } from '../../domain/index.js';
import { getFormats, i18n } from '../localization/index.js';
import {
  appForegrounded,
  appStarted,
  clockOffsetMeasured,
  fetchSucceeded,
  queueItemRemoved,
  queueItemSaved,
  recordsWritten,
  signedIn,
  signedOut,
} from '../reducers/index.js';
import { SCREENS } from '../routes.js';
import { selectSignedInUser, selectNow, selectTimezone, selectToday } from '../selectors/index.js';
import { selectUnloadedMarResource, selectUnrecordedDoses } from '../selectors/medication/index.js';
import { selectOwnShifts } from '../selectors/scheduling/index.js';
import { coalesceCalls, createMutex } from '../utilities/index.js';

const SHIFT_LEAD_MINUTES = 60;
const SHIFT_HORIZON_MINUTES = 14 * 24 * 60;

// Reminders appear on a locked, shared phone, so they name no resident and no drug.
const listDoseReminders = (state, user, t) => {
  const isEnabled = user.notifyDoses && hasPermission(user, 'doses.record');
  if (!isEnabled || selectUnloadedMarResource(state)) return [];
  const isOnShift = at => selectOwnShifts(state).some(({ start, end }) => start <= at && at < end);
  return Object.entries(countBy(selectUnrecordedDoses(state), 'scheduledAt'))
    .filter(([at]) => !user.quietOffShift || isOnShift(at))
    .map(([at, count]) => ({
      id: `doses-${at}`,
      at,
      title: t('reminders.dosesTitle', { count }),
      body: t('reminders.dosesBody'),
      target: { screen: SCREENS.DUE_DOSES },
    }));
};

const listShiftReminders = (state, user, t) => {
  if (!user.notifyShifts) return [];
  const { formatTimeRange } = getFormats(user.language, selectTimezone(state));
  return selectOwnShifts(state)
    .filter(({ start }) => getElapsedMinutes(selectNow(state), start) < SHIFT_HORIZON_MINUTES)
    .map(({ id, start, end }) => ({
      id: `shift-${id}`,
      at: addMinutes(start, -SHIFT_LEAD_MINUTES),
      title: t('reminders.shiftTitle'),
      body: formatTimeRange(start, end),
      target: { screen: SCREENS.SHIFT, params: { shiftId: id } },
    }));
};

const listReminders = (state, user) => {
  const t = i18n.getFixedT(user.language);
  return [...listDoseReminders(state, user, t), ...listShiftReminders(state, user, t)]
    .filter(({ at }) => at > selectNow(state))
    .map(({ at, ...reminder }) => ({
      ...reminder,
      channel: 'reminders',
      timestamp: Date.parse(at) - state.session.clockOffsetMs,
    }));
};

const isRecordOrClockChange = isAnyOf(
  fetchSucceeded,
  recordsWritten,
  queueItemSaved,
  queueItemRemoved,
  clockOffsetMeasured
);

/** Keeps the phone's scheduled notifications equal to the signed-in person's doses and shifts. */
export const startReminders = ({ getState, listen, device: { notifications, permissions } }) => {
  const runExclusive = createMutex();
  let scheduledReminders = null;

  const updateReminders = coalesceCalls(() =>
    runExclusive(async () => {
      const user = selectSignedInUser(getState());
      const reminders = user ? listReminders(getState(), user) : [];
      if (isEqual(reminders, scheduledReminders)) return;
      await notifications.replaceScheduled(reminders);
      scheduledReminders = reminders;
    })
  );

  // The phone's zone or permissions may have changed while the list stayed the same.
  const rescheduleAll = () => {
    scheduledReminders = null;
    return updateReminders();
  };

  listen({ matcher: isAnyOf(appStarted, appForegrounded), effect: rescheduleAll });
  listen({ matcher: isRecordOrClockChange, effect: updateReminders });
  // A phone that stays offline in the foreground still needs the next day's reminders.
  listen({
    predicate: (action, state, previousState) =>
      selectNow(state) !== selectNow(previousState) &&
      selectToday(state) !== selectToday(previousState),
    effect: updateReminders,
  });
  listen({
    actionCreator: signedIn,
    effect: async () => {
      const isUndetermined = (await permissions.check('notifications')) === 'undetermined';
      if (isUndetermined) await permissions.request('notifications');
      await rescheduleAll();
    },
  });
  listen({ actionCreator: signedOut, effect: () => runExclusive(() => notifications.cancelAll()) });
};
