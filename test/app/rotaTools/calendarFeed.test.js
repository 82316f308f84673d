import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';

import { App } from '../../../src/App.js';
import { createMemoryServer, startApp } from '../support/app.js';
import { SCREEN_METRICS } from '../support/render.js';

const FEED = {
  createdAt: '2027-10-04T07:00:00.000Z',
  url: 'https://wardlark.example.org/calendar.ics?token=abc',
};

const pressText = async text => {
  fireEvent.press(screen.getByText(text));
  await act(() => jest.advanceTimersByTimeAsync(1000));
};

beforeEach(async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const server = createMemoryServer();
  const request = async (accountId, call) => {
    if (call.path !== '/calendar-feed') return server.api.request(accountId, call);
    return call.method === 'POST' ? FEED : { createdAt: null };
  };
  const app = await startApp({ api: { ...server.api, request } });
  await app.signInAs(server.addUser('nurse'));
  render(<App device={app.device} store={app.store} initialMetrics={SCREEN_METRICS} />);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  for (const text of ['More', 'Shifts in my calendar', 'Create my address']) await pressText(text);
});

test('adding the feed opens its webcal address', async () => {
  Linking.openURL.mockResolvedValue(true);
  await pressText('Add to my calendar');
  expect(Linking.openURL).toHaveBeenCalledWith(
    'webcal://wardlark.example.org/calendar.ics?token=abc'
  );
});

test('a phone with no handler for webcal addresses says so', async () => {
  Linking.openURL.mockRejectedValue(new Error('No Activity found to handle Intent'));
  await pressText('Add to my calendar');
  expect(screen.getByText('No calendar app took the address')).toBeOnTheScreen();
});

test('sharing passes the address to the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await pressText('Copy or share the address');
  expect(Share.share).toHaveBeenCalledWith({ message: FEED.url });
});
