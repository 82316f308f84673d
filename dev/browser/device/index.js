import noop from 'lodash/noop.js';

import { DateTimePicker } from './DateTimePicker.js';
import { files } from './files.js';
import { location } from './location.js';
import { network } from './network.js';
import { notifications } from './notifications.js';
import { permissions } from './permissions.js';
import { pickers } from './pickers.js';
import { player } from './player.js';
import { recorder } from './recorder.js';
import { keychain, storage } from './storage.js';

/** The device of docs/device.md, on the browser's own APIs. */
export const device = {
  DateTimePicker,
  files,
  haptics: { signalSuccess: noop },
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
