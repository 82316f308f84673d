import { Platform } from 'react-native';
import {
  canScheduleExactAlarms,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

// Any one of a name's permissions is enough: Android lets a person grant approximate location only.
const NATIVE_PERMISSIONS = {
  location: {
    android: [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION],
    ios: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
  },
  microphone: { android: [PERMISSIONS.ANDROID.RECORD_AUDIO], ios: [PERMISSIONS.IOS.MICROPHONE] },
};
const SETTINGS_PAGES = { notifications: 'notifications', exactAlarms: 'alarms' };

// Android reports "blocked" only from a request, never from a check.
const blockedNames = new Set();

const checkNativePermissions = async name =>
  name === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(NATIVE_PERMISSIONS[name][Platform.OS]));

const requestNativePermissions = async name =>
  name === 'notifications'
    ? [(await requestNotifications(['alert', 'sound'])).status]
    : Object.values(await requestMultiple(NATIVE_PERMISSIONS[name][Platform.OS]));

// The library's "denied" means that the system can still prompt.
const toStatus = results => {
  if (results.includes(RESULTS.GRANTED) || results.includes(RESULTS.LIMITED)) return 'granted';
  return results.includes(RESULTS.DENIED) ? 'undetermined' : 'denied';
};

const checkPermission = async name => {
  if (name === 'exactAlarms') {
    return Platform.OS === 'ios' || (await canScheduleExactAlarms()) ? 'granted' : 'denied';
  }
  const status = toStatus(await checkNativePermissions(name));
  return status === 'undetermined' && blockedNames.has(name) ? 'denied' : status;
};

const requestPermission = async name => {
  const currentStatus = await checkPermission(name);
  // Exact alarms have no prompt, only a page in the phone's settings.
  if (currentStatus === 'granted' || name === 'exactAlarms') return currentStatus;
  const status = toStatus(await requestNativePermissions(name));
  if (status === 'denied') blockedNames.add(name);
  else blockedNames.delete(name);
  return status;
};

export const permissions = {
  check: checkPermission,
  request: requestPermission,
  openSettings: name => openSettings(SETTINGS_PAGES[name] ?? 'application'),
};
