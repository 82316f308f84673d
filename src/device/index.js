import { DateTimePicker } from './DateTimePicker.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { keychain } from './keychain.js';
import { location } from './location.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { permissions } from './permissions.js';
import { pickers } from './pickers.js';
import { player } from './player.js';
import { recorder } from './recorder.js';
import { storage } from './storage.js';

/** The device of docs/device.md, on the phone's native libraries. */
export const device = {
  DateTimePicker,
  files,
  haptics,
  keychain,
  location,
  network,
  notifications,
  permissions,
  pickers,
  player,
  recorder,
  storage,
};
