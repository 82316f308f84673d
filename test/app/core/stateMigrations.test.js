import { selectHasUnreadableState, selectQueueItems } from '../../../src/selectors/index.js';
import VERSION_1 from '../../fixtures/saved-state-1.json';
import { waitUntil } from '../support/app.js';
import { startOnSavedState } from '../support/savedState.js';

// A next release, with one migration that works and one that throws.
jest.mock('../../../src/reducers/migrations.js', () => ({
  STATE_VERSION: 2,
  STATE_MIGRATIONS: {
    queue: {
      2: queue => ({ ...queue, items: queue.items.map(item => ({ ...item, priority: 1 })) }),
    },
    chatOutbox: {
      2: () => {
        throw new Error('Faulty migration');
      },
    },
  },
}));

const startUpgradedApp = async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await startOnSavedState(VERSION_1);
  await waitUntil(() => app.device.storedValues.get('queue:0').includes('priority'));
  return app;
};

test('a migration applies to every saved item', async () => {
  const { getState } = await startUpgradedApp();
  expect(selectQueueItems(getState())).toEqual(
    VERSION_1.queue.items.map(item => ({ ...item, priority: 1 }))
  );
});

test('a migration that throws is reported and leaves the saved value untouched', async () => {
  const { getState, dispatch, device } = await startUpgradedApp();
  await dispatch((_dispatch, _getState, { flushStorage }) => flushStorage('queue'));
  expect(selectHasUnreadableState(getState())).toBe(true);
  expect(device.storedValues.get('chatOutbox:0')).toContain('Written offline');
});
