import { addRecord, signOut } from '../../../src/actions/index.js';
import {
  createTableReducer,
  fetchStarted,
  fetchSucceeded,
  recordsWritten,
} from '../../../src/reducers/index.js';
import { selectDepartments } from '../../../src/selectors/index.js';
import { createMemoryServer, startApp, waitUntil } from '../support/app.js';

const resource = 'shifts';
const reduceTable = actions =>
  [{ type: 'init' }, ...actions].reduce(createTableReducer(resource), undefined);
const listNames = app => selectDepartments(app.getState()).map(({ name }) => name);

const startAsAdmin = async () => {
  const server = createMemoryServer();
  const app = await startApp(server);
  await app.signInAs(server.addUser('admin'));
  return { server, app };
};

test('a requested record that does not return is removed', () => {
  const table = reduceTable([
    fetchSucceeded({ resource, records: [{ id: 'a' }, { id: 'b' }] }),
    fetchSucceeded({ resource, requestedIds: ['a'] }),
  ]);
  expect(Object.keys(table.entities.byId)).toEqual(['b']);
});

test('a pull that started before a write does not undo it', () => {
  const table = reduceTable([
    fetchStarted({ resource }),
    recordsWritten({ resource, records: [{ id: 'a', version: 2 }, { id: 'b' }] }),
    fetchSucceeded({ resource, records: [{ id: 'a', version: 1 }], isComplete: true }),
  ]);
  expect(table.entities.byId).toEqual({ a: { id: 'a', version: 2 }, b: { id: 'b' } });
});

test('a pull with equal records keeps the same objects', () => {
  const createPull = () => fetchSucceeded({ resource, records: [{ id: 'a' }], isComplete: true });
  const before = reduceTable([createPull()]);
  expect(createTableReducer(resource)(before, createPull()).entities).toBe(before.entities);
});

test("another phone's change arrives without a pull", async () => {
  const { server, app } = await startAsAdmin();
  server.database.saveRecord('departments', { name: 'Cedar wing' });
  await waitUntil(() => listNames(app).length === 2);
  expect(listNames(app)).toEqual(['Cedar wing', 'Maple wing']);
});

test('a response that arrives after sign-out is not stored', async () => {
  const { app } = await startAsAdmin();
  const request = app.dispatch(addRecord('departments', { name: 'Cedar wing' }));
  app.dispatch(signOut());
  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(listNames(app)).toEqual([]);
});
