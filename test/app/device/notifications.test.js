import times from 'lodash/times.js';

jest.mock('../../../src/device/permissions.js', () => ({
  permissions: { check: jest.fn(async () => 'granted') },
}));

const NOW_MS = Date.parse('2027-01-04T09:00:00.000Z');
const TARGET = { screen: 'room', params: { roomId: 'room-1', isUrgent: true } };
const MESSAGE = { id: 'message-1', channel: 'messages', title: 'Maple wing', target: TARGET };
const PRESSED_NOTIFICATION = { data: { target: JSON.stringify(TARGET) } };

const createReminder = minutesFromNow => ({
  id: `dose-${minutesFromNow}`,
  channel: 'reminders',
  title: 'Doses due',
  timestamp: NOW_MS + minutesFromNow * 60_000,
});

// Only the native module is replaced, so Notifee's own validators check each call.
const loadAdapter = platform => {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotifications: jest.fn(),
    cancelDisplayedNotification: jest.fn(),
    cancelTriggerNotificationsWithIds: jest.fn(),
    createTriggerNotification: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getTriggerNotificationIds: jest.fn(async () => []),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;

  const library = jest.requireActual('@notifee/react-native');
  const onBackgroundEvent = jest.spyOn(library.default, 'onBackgroundEvent');
  const onForegroundEvent = jest.spyOn(library.default, 'onForegroundEvent');
  const { notifications } = jest.requireActual('../../../src/device/notifications.js');
  const createEmitter = spy => typeName =>
    spy.mock.lastCall[0]({
      type: library.EventType[typeName],
      detail: { notification: PRESSED_NOTIFICATION },
    });

  return {
    notifications,
    nativeModule,
    library,
    permissions: jest.requireMock('../../../src/device/permissions.js').permissions,
    emitBackgroundEvent: createEmitter(onBackgroundEvent),
    emitForegroundEvent: createEmitter(onForegroundEvent),
  };
};

const listScheduledIds = nativeModule =>
  nativeModule.createTriggerNotification.mock.calls.map(([{ id }]) => id);

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
});

describe('shown notifications', () => {
  test('Android gets a channel, the monochrome icon and a press action', async () => {
    const { notifications, nativeModule } = loadAdapter('android');
    await notifications.show(MESSAGE);
    expect(nativeModule.displayNotification.mock.lastCall[0].android).toMatchObject({
      channelId: 'messages',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default', launchActivity: 'default' },
    });
  });

  test('iOS gets a sound', async () => {
    const { notifications, nativeModule } = loadAdapter('ios');
    await notifications.show(MESSAGE);
    expect(nativeModule.displayNotification.mock.lastCall[0].ios.sound).toBe('default');
  });

  test('dismiss removes one by its id', async () => {
    const { notifications, nativeModule } = loadAdapter('ios');
    await notifications.dismiss(MESSAGE.id);
    expect(nativeModule.cancelDisplayedNotification).toHaveBeenCalledWith(MESSAGE.id);
  });

  test('cancelAll removes shown and scheduled ones', async () => {
    const { notifications, nativeModule } = loadAdapter('ios');
    await notifications.cancelAll();
    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('replaceScheduled', () => {
  test('skips a timestamp that is not in the future', async () => {
    const { notifications, nativeModule } = loadAdapter('ios');
    await notifications.replaceScheduled([-5, 0, 5].map(createReminder));
    expect(listScheduledIds(nativeModule)).toEqual(['dose-5']);
  });

  test('schedules only the nearest 45', async () => {
    const { notifications, nativeModule } = loadAdapter('android');
    await notifications.replaceScheduled(times(60, index => createReminder(60 - index)));
    expect(listScheduledIds(nativeModule)).toEqual(times(45, index => `dose-${index + 1}`));
  });

  test('cancels only the reminders that are no longer listed', async () => {
    const { notifications, nativeModule } = loadAdapter('ios');
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['dose-5', 'dose-10']);
    await notifications.replaceScheduled([createReminder(10)]);
    expect(nativeModule.cancelTriggerNotificationsWithIds).toHaveBeenCalledWith(['dose-5']);
  });

  test.each([
    ['granted', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['denied', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, the alarm type is %s', async (status, alarmType) => {
    const { notifications, nativeModule, library, permissions } = loadAdapter('android');
    permissions.check.mockResolvedValue(status);
    await notifications.replaceScheduled([createReminder(5)]);
    expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject({
      timestamp: NOW_MS + 300_000,
      alarmManager: { type: library.AlarmType[alarmType] },
    });
  });
});

describe('subscribeToPresses', () => {
  const listener = jest.fn();

  beforeEach(() => {
    listener.mockClear();
  });

  test.each(['emitForegroundEvent', 'emitBackgroundEvent'])('delivers a press by %s', emit => {
    const adapter = loadAdapter('ios');
    adapter.notifications.subscribeToPresses(listener);
    adapter[emit]('PRESS');
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('ignores other events', () => {
    const { notifications, emitForegroundEvent } = loadAdapter('ios');
    notifications.subscribeToPresses(listener);
    emitForegroundEvent('DELIVERED');
    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers a press from before the subscription, once', () => {
    const { notifications, emitForegroundEvent } = loadAdapter('ios');
    emitForegroundEvent('PRESS');
    const unsubscribe = notifications.subscribeToPresses(listener);
    unsubscribe();
    notifications.subscribeToPresses(listener);
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('delivers the press that launched the app on Android', async () => {
    const { notifications, nativeModule } = loadAdapter('android');
    nativeModule.getInitialNotification.mockResolvedValue({ notification: PRESSED_NOTIFICATION });
    notifications.subscribeToPresses(listener);
    await jest.runAllTimersAsync();
    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('delivers nothing after unsubscribing', () => {
    const { notifications, emitForegroundEvent } = loadAdapter('ios');
    const unsubscribe = notifications.subscribeToPresses(listener);
    unsubscribe();
    emitForegroundEvent('PRESS');
    expect(listener).not.toHaveBeenCalled();
  });
});
