import notifee, { AlarmType, EventType, TriggerType } from '@notifee/react-native';
import difference from 'lodash/difference.js';
import sortBy from 'lodash/sortBy.js';
import { Platform } from 'react-native';

import { permissions } from './permissions.js';

// Android keeps 50 pending triggers, and iOS 64.
const MAX_SCHEDULED_COUNT = 45;
// Notifee throws for a timestamp that is not in the future.
const MIN_DELAY_MS = 1000;

let pressListener = null;
let pendingTarget = null;

// A press that starts the app arrives before the navigation has subscribed.
const handlePress = notification => {
  const target = JSON.parse(notification.data?.target ?? 'null');
  if (!target) return;
  if (pressListener) pressListener(target);
  else pendingTarget = target;
};

const handleEvent = async ({ type, detail }) => {
  if (type === EventType.PRESS) handlePress(detail.notification);
};

// Registered on import: Android delivers background events without mounting any component.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

const deliverLaunchPress = async () => {
  const target = pendingTarget;
  pendingTarget = null;
  if (target) {
    pressListener(target);
  } else if (Platform.OS === 'android') {
    const launch = await notifee.getInitialNotification();
    if (launch) handlePress(launch.notification);
  }
};

// MainApplication.kt creates the channels. Without `sound`, a notification is silent.
const toNotifeeNotification = ({ id, channel, title, body, target = null }) => ({
  id,
  title,
  body,
  data: { target: JSON.stringify(target) },
  android: {
    channelId: channel,
    smallIcon: 'ic_notification',
    sound: 'default',
    pressAction: { id: 'default' },
  },
  ios: { sound: 'default', threadId: channel },
});

// Without the permission, Android drops an exact alarm and reports no error.
const getAlarmType = async () =>
  (await permissions.check('exactAlarms')) === 'granted'
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;

const isUpcoming = ({ timestamp }) => timestamp > Date.now() + MIN_DELAY_MS;

// By id: Android's cancel-all resolves before it has finished, and could remove the new alarms.
const cancelScheduledExcept = async keptIds => {
  const staleIds = difference(await notifee.getTriggerNotificationIds(), keptIds);
  if (staleIds.length > 0) await notifee.cancelTriggerNotifications(staleIds);
};

const replaceScheduled = async reminders => {
  const nearest = sortBy(reminders.filter(isUpcoming), 'timestamp').slice(0, MAX_SCHEDULED_COUNT);
  const alarmManager = { type: await getAlarmType() };
  await cancelScheduledExcept(nearest.map(({ id }) => id));
  await Promise.all(
    nearest.filter(isUpcoming).map(reminder =>
      notifee.createTriggerNotification(toNotifeeNotification(reminder), {
        type: TriggerType.TIMESTAMP,
        timestamp: reminder.timestamp,
        alarmManager,
      })
    )
  );
};

export const notifications = {
  show: async notification => notifee.displayNotification(toNotifeeNotification(notification)),
  dismiss: id => notifee.cancelDisplayedNotification(id),
  replaceScheduled,
  cancelAll: () => notifee.cancelAllNotifications(),
  subscribeToPresses: listener => {
    pressListener = listener;
    deliverLaunchPress();
    return () => {
      pressListener = null;
    };
  },
};
