import { recordSupplyTxn } from '../../../src/actions/supplies/index.js';
import { fetchSucceeded, queueItemRejected } from '../../../src/reducers/index.js';
import { selectLowStockCount, selectSupplyItems } from '../../../src/selectors/supplies/index.js';
import { generateId } from '../../../src/utilities/index.js';
import { createMemoryServer, startApp } from '../support/app.js';

const GLOVES = { name: 'Gloves', onHand: 12, reorderLevel: 10, low: false, lastTxnId: null };

/** An offline app that has queued a use of 3 of its 12 gloves. */
const startAppWithQueuedUse = async () => {
  const server = createMemoryServer();
  server.database.saveRecord('supply-items', GLOVES);
  const app = await startApp(server);
  await app.signInAs(server.addUser('care_staff'));
  app.device.setNetwork(false);

  const getItem = () => selectSupplyItems(app.getState())[0];
  const logUse = quantity =>
    app.dispatch(recordSupplyTxn(getItem(), { id: generateId(), reason: 'use', delta: -quantity }));
  await logUse(3);
  return { ...app, getItem, logUse };
};

test('the low count includes a queued use', async () => {
  const { getState } = await startAppWithQueuedUse();
  expect(selectLowStockCount(getState())).toBe(1);
});

test('a use is checked against the stock that queued uses leave', async () => {
  const { logUse } = await startAppWithQueuedUse();
  await expect(logUse(10)).rejects.toMatchObject({ code: 'insufficient_stock' });
});

test('a queued use is not subtracted from a pulled item that already includes it', async () => {
  const { dispatch, getItem } = await startAppWithQueuedUse();
  dispatch(fetchSucceeded({ resource: 'supply-items', records: [getItem()] }));
  expect(getItem().onHand).toBe(9);
});

test('a refused use is not subtracted', async () => {
  const { dispatch, getItem } = await startAppWithQueuedUse();
  dispatch(queueItemRejected({ id: getItem().lastTxnId, status: 'refused' }));
  expect(getItem().onHand).toBe(12);
});
