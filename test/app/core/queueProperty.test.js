import fc from 'fast-check';

import { signIn, signOut } from '../../../src/actions/index.js';
import { selectSignedInUser, selectQueueItems } from '../../../src/selectors/index.js';
import { startApp } from '../support/app.js';
import { createFaultyServer, OFFLINE_ERROR } from '../support/queue.js';

const STEP_NAMES = [
  'record',
  'record',
  'record',
  'dropRequest',
  'loseResponse',
  'goOffline',
  'goOnline',
  'restart',
  'switchUser',
  'wait',
];
const MAX_STEP_COUNT = 30;
const MAX_BACKOFF_MS = 30_000;

/** Runs the steps on one phone. Each record has a delta of its own, in ascending order. */
const runScenario = async stepNames => {
  const server = createFaultyServer();
  const users = [server.addUser('nurse'), server.addUser('care_staff')];
  const recorded = [];
  let app = await startApp(server);
  const { device } = app;

  const steps = {
    record: async () => {
      const delta = recorded.length + 1;
      await app.dispatch(server.enqueueTxn(delta));
      recorded.push({ delta, userId: selectSignedInUser(app.getState()).id });
    },
    dropRequest: () => server.faults.push({ error: OFFLINE_ERROR }),
    loseResponse: () => server.faults.push({ error: OFFLINE_ERROR, isStored: true }),
    goOffline: () => device.setNetwork(false),
    goOnline: () => device.setNetwork(true),
    wait: () => jest.advanceTimersByTimeAsync(1500),
    restart: async () => {
      app.stop();
      app = await startApp({ api: server.api, device });
    },
    switchUser: async () => {
      users.reverse();
      await app.dispatch(signOut());
      device.setNetwork(true);
      await app.dispatch(
        signIn({ serverUrl: 'https://wardlark.example.org', email: users[0].email })
      );
      await steps.wait();
    },
  };
  for (const name of ['switchUser', ...stepNames]) await steps[name]();

  const listStored = () => server.listTxns().map(({ delta, userId }) => ({ delta, userId }));
  return { app, recorded, listStored };
};

const checkScenarios = (seed, assertOutcome) => {
  const scenarios = fc.array(fc.constantFrom(...STEP_NAMES), {
    maxLength: MAX_STEP_COUNT,
    size: 'max',
  });
  const property = fc.asyncProperty(scenarios, async stepNames => {
    const outcome = await runScenario(stepNames);
    await assertOutcome(outcome);
    outcome.app.stop();
  });
  return fc.assert(property, { seed, numRuns: 40 });
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('at any point, the oldest items are stored once as their authors and the rest are queued', () =>
  checkScenarios(1, ({ app, recorded, listStored }) => {
    const stored = listStored();
    const queued = selectQueueItems(app.getState()).map(({ body, userId }) => ({
      delta: body.delta,
      userId,
    }));
    expect(stored).toEqual(recorded.slice(0, stored.length));
    expect(queued).toEqual(expect.arrayContaining(recorded.slice(stored.length)));
  }));

test('once the network recovers, every item is stored once and in order', () =>
  checkScenarios(2, async ({ app, recorded, listStored }) => {
    app.device.setNetwork(true);
    await jest.advanceTimersByTimeAsync(MAX_STEP_COUNT * MAX_BACKOFF_MS);
    expect(listStored()).toEqual(recorded);
    expect(selectQueueItems(app.getState())).toEqual([]);
  }));
