import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '../../../src/device/haptics.js';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test('signalSuccess plays the success pattern without overriding the system setting', () => {
  haptics.signalSuccess();
  expect(trigger.mock.calls).toEqual([['notificationSuccess']]);
});
