import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '../../../src/App.js';
import { SCREENS } from '../../../src/routes.js';
import { selectAccountId } from '../../../src/selectors/index.js';
import { createMemoryServer, startApp } from '../support/app.js';
import { SCREEN_METRICS } from '../support/render.js';

const RESET_LINK = 'wardlark://links/reset?code=AB23&serverUrl=https%3A%2F%2Fcare.example.org';
const SETTINGS_TARGET = { screen: SCREENS.SETTINGS };

const finishTransitions = () => act(() => jest.advanceTimersByTimeAsync(1000));

const renderApp = async ({ isSignedIn, initialUrl = null }) => {
  Linking.getInitialURL.mockResolvedValue(initialUrl);
  const server = createMemoryServer();
  const app = await startApp(server);
  const nurse = server.addUser('nurse');
  if (isSignedIn) await app.signInAs(nurse);
  render(<App device={app.device} store={app.store} initialMetrics={SCREEN_METRICS} />);
  await finishTransitions();
  return { ...app, nurse };
};

const openLink = async url => {
  await act(async () => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url });
  });
  await finishTransitions();
};

const pressNotification = async ({ device }, target) => {
  const [listener] = device.notifications.subscribeToPresses.mock.lastCall;
  await act(async () => listener({ ...target }));
  await finishTransitions();
};

const pressButton = async name => {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  await finishTransitions();
};

const queryHeading = name => screen.queryByRole('heading', { name });

beforeEach(() => {
  Linking.addEventListener.mockClear();
  jest.useFakeTimers({ advanceTimers: true });
});

describe('a reset link', () => {
  test('fills in the form when it starts the app', async () => {
    await renderApp({ isSignedIn: false, initialUrl: RESET_LINK });
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('AB23');
    expect(screen.getByLabelText('Server address')).toHaveDisplayValue('https://care.example.org');
  });

  test('opens its page in the running app', async () => {
    await renderApp({ isSignedIn: false });
    await openLink(RESET_LINK);
    expect(queryHeading('Choose a password')).toBeOnTheScreen();
  });

  test('opens its page once the signed-in person agrees to sign out', async () => {
    await renderApp({ isSignedIn: true });
    await openLink(RESET_LINK);
    await pressButton('Sign out');
    expect(queryHeading('Choose a password')).toBeOnTheScreen();
  });

  test('keeps the session when the signed-in person cancels', async () => {
    const app = await renderApp({ isSignedIn: true });
    await openLink(RESET_LINK);
    await pressButton('Cancel');
    expect(selectAccountId(app.getState())).not.toBeNull();
  });
});

describe('a pressed notification', () => {
  test('opens a stack page', async () => {
    const app = await renderApp({ isSignedIn: true });
    await pressNotification(app, SETTINGS_TARGET);
    expect(queryHeading('Settings')).toBeOnTheScreen();
  });

  test('opens a tab from under a stack page', async () => {
    const app = await renderApp({ isSignedIn: true });
    await pressNotification(app, SETTINGS_TARGET);
    await pressNotification(app, { screen: SCREENS.MORE });
    expect(queryHeading('More')).toBeOnTheScreen();
  });

  test('does not open the current page a second time', async () => {
    const app = await renderApp({ isSignedIn: true });
    await pressNotification(app, SETTINGS_TARGET);
    await pressNotification(app, SETTINGS_TARGET);
    await pressButton('Back');
    expect(queryHeading('Today')).toBeOnTheScreen();
  });

  test('is not kept for the next person who signs in', async () => {
    const app = await renderApp({ isSignedIn: false });
    await pressNotification(app, SETTINGS_TARGET);
    await act(() => app.signInAs(app.nurse));
    await finishTransitions();
    expect(queryHeading('Today')).toBeOnTheScreen();
  });
});
