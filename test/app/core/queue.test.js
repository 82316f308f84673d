import { ApiError } from '../../../domain/index.js';
import { signOut } from '../../../src/actions/index.js';
import { queueItemSaved } from '../../../src/reducers/index.js';
import { selectQueueItems, selectRecords, selectSyncStatus } from '../../../src/selectors/index.js';
import { startApp, waitUntil } from '../support/app.js';
import { createFaultyServer } from '../support/queue.js';

const OUTAGE = { error: new ApiError(503, 'server_error', 'Unavailable') };

const startOffline = async () => {
  const server = createFaultyServer();
  const author = server.addUser('nurse');
  const app = await startApp(server);
  await app.signInAs(author);
  app.device.setNetwork(false);
  const restartApp = () => {
    app.stop();
    return startApp({ api: server.api, device: app.device });
  };
  const listDeltas = () => server.listTxns().map(({ delta }) => delta);
  return { server, author, app, restartApp, listDeltas };
};

const listStatuses = app => selectQueueItems(app.getState()).map(({ status }) => status);

test('an item is on storage by the time it is reported as saved', async () => {
  const { server, app } = await startOffline();
  await app.dispatch(server.enqueueTxn(1));
  expect(app.device.storedValues.get('queue:0')).toContain('/supply-txns');
});

test('a failed write is reported, and the item is not queued', async () => {
  const { server, app } = await startOffline();
  jest.spyOn(console, 'error').mockImplementation();
  const writeMock = jest
    .spyOn(app.device.storage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
  await expect(app.dispatch(server.enqueueTxn(1))).rejects.toMatchObject({
    code: 'storage_failed',
  });
  writeMock.mockRestore();
  expect(listStatuses(app)).toEqual([]);
});

test('a failed read does not erase the queue', async () => {
  const { server, app, restartApp } = await startOffline();
  await app.dispatch(server.enqueueTxn(1));
  const readMock = jest.spyOn(app.device.storage, 'getMany');
  readMock.mockImplementation(async keys => {
    if (keys.includes('queue:0')) throw new Error('I/O error');
    return Object.fromEntries(app.device.storedValues);
  });
  const brokenApp = await restartApp();
  await expect(brokenApp.dispatch(server.enqueueTxn(2))).rejects.toMatchObject({
    code: 'storage_unreadable',
  });

  brokenApp.stop();
  readMock.mockRestore();
  const items = selectQueueItems((await restartApp()).getState());
  expect(items.map(({ body }) => body.delta)).toEqual([1]);
});

test('the queue drains by itself after two 503s and a restart', async () => {
  const { server, app, restartApp, listDeltas } = await startOffline();
  await app.dispatch(server.enqueueTxn(1));
  await app.dispatch(server.enqueueTxn(2));
  server.faults.push(OUTAGE, OUTAGE);
  app.device.setNetwork(true);
  await waitUntil(() => server.faults.length === 0);

  const restartedApp = await restartApp();
  await waitUntil(() => listStatuses(restartedApp).length === 0);
  expect(listDeltas()).toEqual([1, 2]);
});

test.each([422, 500])(
  'an item that always gets %d holds back only its dependents',
  async status => {
    const { server, app, listDeltas } = await startOffline();
    const sendRequest = server.api.request;
    server.api.request = (accountId, request) =>
      request.body?.delta === 1
        ? Promise.reject(new ApiError(status, 'unknown', 'Refused'))
        : sendRequest(accountId, request);
    await app.dispatch(server.enqueueTxn(1, 'gloves'));
    await app.dispatch(server.enqueueTxn(2, 'gloves'));
    for (const delta of [3, 4, 5]) await app.dispatch(server.enqueueTxn(delta, 'aprons'));

    app.device.setNetwork(true);
    await waitUntil(() => listStatuses(app).length === 2);
    expect(listDeltas()).toEqual([3, 4, 5]);
    expect(listStatuses(app)).toEqual(['refused', 'waiting']);
  }
);

test('a conflict notice outlives a restart', async () => {
  const { server, app, restartApp } = await startOffline();
  await app.dispatch(server.enqueueTxn(-5));
  app.device.setNetwork(true);
  await waitUntil(() => app.device.storedValues.get('queue:0').includes('insufficient_stock'));
  expect(selectSyncStatus((await restartApp()).getState())).toBe('attention');
});

test('an item is sent as its author after someone else has signed in', async () => {
  const { server, author, app } = await startOffline();
  await app.dispatch(server.enqueueTxn(1));
  await app.dispatch(signOut());
  server.faults.push(OUTAGE);
  app.device.setNetwork(true);
  await app.signInAs(server.addUser('nurse'));
  await waitUntil(() => server.listTxns().length === 1);
  expect(server.listTxns()[0].userId).toBe(author.id);
});

test("a signed-out author's token is revoked once their work is sent", async () => {
  const { server, author, app, listDeltas } = await startOffline();
  await app.dispatch(server.enqueueTxn(1));
  await app.dispatch(signOut());
  app.device.setNetwork(true);
  await waitUntil(() => !server.signedInUserIds.has(author.id));
  expect(listDeltas()).toEqual([1]);
});

test("a colleague's item stays in view until its stored record is on the phone", async () => {
  const { server, app } = await startOffline();
  await app.dispatch(server.enqueueTxn(1));
  await app.dispatch(signOut());
  server.faults.push(OUTAGE, OUTAGE, OUTAGE);
  app.device.setNetwork(true);
  await app.signInAs(server.addUser('nurse'));

  const shownCounts = [];
  app.store.subscribe(() =>
    shownCounts.push(listStatuses(app).length + selectRecords(app.getState(), 'supply-txns').length)
  );
  server.faults.length = 0;
  app.dispatch(queueItemSaved());
  await waitUntil(() => listStatuses(app).length === 0);
  expect(Math.min(...shownCounts)).toBe(1);
});
