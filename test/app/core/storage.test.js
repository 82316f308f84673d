import { signOut } from '../../../src/actions/index.js';
import { createChunkedStorage, fetchSucceeded } from '../../../src/reducers/index.js';
import { createMemoryDevice, createMemoryServer, startApp, waitUntil } from '../support/app.js';

const LARGE_VALUE = `a${'😀'.repeat(400_000)}${'투'.repeat(400_000)}`;

const setUpStorage = async () => {
  const device = createMemoryDevice();
  const storage = createChunkedStorage(device.storage, { isReadOnly: () => false });
  await storage.setItem('key', LARGE_VALUE);
  return { storage, listValues: () => [...device.storedValues.values()] };
};

const startSignedInApp = async () => {
  const server = createMemoryServer();
  const app = await startApp(server);
  await app.signInAs(server.addUser('nurse'));
  return { ...app, readStorage: () => [...app.device.storedValues.values()].join() };
};

test('a large value is read back whole', async () => {
  const { storage } = await setUpStorage();
  expect(await storage.getItem('key')).toBe(LARGE_VALUE);
});

test('every stored value is under 1 MB of well-formed text', async () => {
  const { listValues } = await setUpStorage();
  for (const value of listValues()) {
    expect(Buffer.byteLength(value)).toBeLessThan(1_000_000);
    expect(value.isWellFormed()).toBe(true);
  }
});

test('a shorter value leaves nothing of the longer one', async () => {
  const { storage, listValues } = await setUpStorage();
  await storage.setItem('key', 'short');
  expect(listValues().filter(Boolean).sort()).toEqual(['1', 'short']);
});

test('records beyond the working set are not saved', async () => {
  const { dispatch, readStorage } = await startSignedInApp();
  dispatch(
    fetchSucceeded({
      resource: 'departments',
      records: [{ id: 'a', name: 'Saved wing' }],
      transientRecords: [{ id: 'b', name: 'Transient wing' }],
    })
  );
  await waitUntil(() => readStorage().includes('Saved wing'));
  expect(readStorage()).not.toContain('Transient wing');
});

test('sign-out erases the saved records and the downloads', async () => {
  const { dispatch, device, readStorage } = await startSignedInApp();
  await waitUntil(() => readStorage().includes('Maple wing'));
  device.files.remove.mockClear();
  await dispatch(signOut());
  await waitUntil(() => !readStorage().includes('Maple wing'));
  expect(device.files.remove).toHaveBeenCalledWith('downloads');
});

test('sign-out is on storage by the time it resolves', async () => {
  const { dispatch, device } = await startSignedInApp();
  await waitUntil(() => device.storedValues.get('session:0')?.includes('wardlark.example.org'));
  await dispatch(signOut());
  expect(JSON.parse(device.storedValues.get('session:0')).accountId).toBe('null');
});
