import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from '../../../src/device/DateTimePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const onChange = jest.fn();
const onClose = jest.fn();
const DATE_PROPS = { mode: 'date', value: '2027-03-28', language: 'en', onChange, onClose };

/** Returns the options that the library received. */
const renderPicker = (platform, props = {}) => {
  Platform.OS = platform;
  render(<DateTimePicker {...DATE_PROPS} {...props} />);
  return (platform === 'android' ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];
};

beforeEach(() => {
  jest.clearAllMocks();
});

describe.each(['android', 'ios'])('on %s', platform => {
  test('the picker shows the date in UTC, whatever the zone of the phone', () => {
    expect(renderPicker(platform)).toMatchObject({
      value: new Date('2027-03-28T00:00:00Z'),
      timeZoneName: 'UTC',
    });
  });

  test.each([
    ['date', '2027-03-28', '2027-10-31'],
    ['time', '08:00', '23:30'],
  ])('a chosen %s is reported as wall-clock text', (mode, value, expected) => {
    const { onValueChange } = renderPicker(platform, { mode, value });
    onValueChange({ nativeEvent: {} }, new Date('2027-10-31T23:30:00Z'));
    expect(onChange.mock.calls).toEqual([[expected]]);
  });
});

describe('the Android dialog', () => {
  test('closes after a choice', () => {
    renderPicker('android').onValueChange({ nativeEvent: {} }, new Date(0));
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each(['onDismiss', 'onError'])('closes without a change after %s', callbackName => {
    renderPicker('android')[callbackName]();
    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not reopen when a handler changes', () => {
    renderPicker('android');
    screen.rerender(<DateTimePicker {...DATE_PROPS} onChange={jest.fn()} />);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('is dismissed on unmount', () => {
    renderPicker('android');
    screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('closing the iOS popover', () => {
  test('accepts the initial value when nothing changed', () => {
    renderPicker('ios').onDismiss();
    expect(onChange.mock.calls).toEqual([['2027-03-28']]);
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('keeps a change that has not been rendered yet', () => {
    const { onValueChange, onDismiss } = renderPicker('ios');
    onValueChange({ nativeEvent: {} }, new Date('2027-04-01T00:00:00Z'));
    onDismiss();
    expect(onChange.mock.calls).toEqual([['2027-04-01']]);
  });
});
