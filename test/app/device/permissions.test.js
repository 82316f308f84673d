jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    ANDROID: {
      ACCESS_FINE_LOCATION: 'android.fine',
      ACCESS_COARSE_LOCATION: 'android.coarse',
      RECORD_AUDIO: 'android.microphone',
    },
    IOS: { LOCATION_WHEN_IN_USE: 'ios.location', MICROPHONE: 'ios.microphone' },
  },
  RESULTS: { DENIED: 'denied', GRANTED: 'granted', LIMITED: 'limited' },
  canScheduleExactAlarms: jest.fn(),
  checkMultiple: jest.fn(),
  checkNotifications: jest.fn(),
  openSettings: jest.fn(),
  requestMultiple: jest.fn(),
  requestNotifications: jest.fn(),
}));

// The adapter remembers blocked permissions, so each test loads a new instance.
const loadAdapter = platform => {
  jest.resetModules();
  jest.requireActual('react-native').Platform.OS = platform;
  const { permissions } = jest.requireActual('../../../src/device/permissions.js');
  return { permissions, library: jest.requireMock('react-native-permissions') };
};

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('the library result %s is the status %s', async (result, expected) => {
  const { permissions, library } = loadAdapter('ios');
  library.checkNotifications.mockResolvedValue({ status: result });
  expect(await permissions.check('notifications')).toBe(expected);
});

test.each([
  ['android', 'location', ['android.fine', 'android.coarse']],
  ['android', 'microphone', ['android.microphone']],
  ['ios', 'location', ['ios.location']],
  ['ios', 'microphone', ['ios.microphone']],
])('%s requests its own permissions for %s', async (platform, name, expected) => {
  const { permissions, library } = loadAdapter(platform);
  library.checkMultiple.mockResolvedValue({ [expected[0]]: 'denied' });
  library.requestMultiple.mockResolvedValue({ [expected[0]]: 'granted' });
  expect(await permissions.request(name)).toBe('granted');
  expect(library.requestMultiple).toHaveBeenCalledWith(expected);
});

test('approximate location counts as granted, with no further prompt', async () => {
  const { permissions, library } = loadAdapter('android');
  library.checkMultiple.mockResolvedValue({
    'android.fine': 'denied',
    'android.coarse': 'granted',
  });
  expect(await permissions.request('location')).toBe('granted');
  expect(library.requestMultiple).not.toHaveBeenCalled();
});

describe('after Android blocks a request', () => {
  const blockNotifications = async () => {
    const { permissions, library } = loadAdapter('android');
    library.checkNotifications.mockResolvedValue({ status: 'denied' });
    library.requestNotifications.mockResolvedValue({ status: 'blocked' });
    await permissions.request('notifications');
    return { permissions, library };
  };

  test('check stays denied', async () => {
    const { permissions } = await blockNotifications();
    expect(await permissions.check('notifications')).toBe('denied');
  });

  test('check reports a grant made in the system settings', async () => {
    const { permissions, library } = await blockNotifications();
    library.checkNotifications.mockResolvedValue({ status: 'granted' });
    expect(await permissions.check('notifications')).toBe('granted');
  });
});

test.each([
  ['android', true, 'granted'],
  ['android', false, 'denied'],
  ['ios', false, 'granted'],
])(
  'exact alarms on %s with canScheduleExactAlarms %s are %s',
  async (platform, isAllowed, expected) => {
    const { permissions, library } = loadAdapter(platform);
    library.canScheduleExactAlarms.mockResolvedValue(isAllowed);
    expect(await permissions.request('exactAlarms')).toBe(expected);
  }
);

test.each([
  ['exactAlarms', 'alarms'],
  ['notifications', 'notifications'],
  ['microphone', 'application'],
])('openSettings for %s opens the %s page', async (name, expected) => {
  const { permissions, library } = loadAdapter('android');
  await permissions.openSettings(name);
  expect(library.openSettings).toHaveBeenCalledWith(expected);
});
