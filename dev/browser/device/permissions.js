import noop from 'lodash/noop.js';

import { location } from './location.js';

const BROWSER_NAMES = {
  location: 'geolocation',
  microphone: 'microphone',
  notifications: 'notifications',
};
const STATUSES = { granted: 'granted', prompt: 'undetermined', denied: 'denied' };

const PROMPTS = {
  location: location.getPosition,
  notifications: () => Notification.requestPermission(),
  microphone: async () => {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach(track => track.stop());
  },
};

const check = async name => {
  if (!BROWSER_NAMES[name]) return 'granted';
  return STATUSES[(await navigator.permissions.query({ name: BROWSER_NAMES[name] })).state];
};

export const permissions = {
  check,
  request: async name => {
    if ((await check(name)) === 'undetermined') await PROMPTS[name]().catch(noop);
    return check(name);
  },
  // A page cannot open the browser's site settings.
  openSettings: async () => {},
};
