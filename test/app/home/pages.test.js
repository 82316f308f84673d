// The whole app on React Native's own components, against the in-memory API.
import { act, render, screen, userEvent } from '@testing-library/react-native';

import { signIn } from '../../../src/actions/index.js';
import { App } from '../../../src/App.js';
import { createMemoryServer, startApp } from '../support/app.js';
import { SCREEN_METRICS } from '../support/render.js';

const SETTLE_MS = 1000;

jest.useFakeTimers();

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(SETTLE_MS));

const renderApp = async (role, server = createMemoryServer()) => {
  const { store, device } = await startApp(server);
  await store.dispatch(
    signIn({ serverUrl: 'https://wardlark.example.org', ...server.addUser(role) })
  );
  await runTimers();
  render(<App store={store} device={device} initialMetrics={SCREEN_METRICS} />);
  await runTimers();
};

const pressText = async text => {
  await userEvent.press(screen.getByText(text));
  await runTimers();
};

const listPrompts = () =>
  screen.queryAllByText(/^(Add|Invite) /).map(element => element.props.children);

test.each([
  ['admin', ['Invite staff', 'Add residents', 'Add supplies']],
  ['nurse', ['Add residents']],
  ['care_staff', []],
])('a new facility with a department prompts its %s for %j', async (role, expected) => {
  await renderApp(role);
  expect(listPrompts()).toEqual(expected);
});

test("a use logged from Home's tile reaches the API", async () => {
  const server = createMemoryServer();
  const fields = {
    name: 'Gloves',
    unit: 'boxes',
    onHand: 9,
    reorderLevel: 10,
    low: true,
    lastTxnId: null,
  };
  const { id } = server.database.saveRecord('supply-items', fields);
  await renderApp('care_staff', server);

  for (const text of ['Supplies low', 'Gloves', 'Log use']) await pressText(text);
  await userEvent.paste(screen.getByLabelText('Quantity used'), '3');
  await pressText('Save');
  expect(server.database.getRecord('supply-items', id).onHand).toBe(6);
});
