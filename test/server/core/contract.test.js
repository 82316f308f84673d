// The same cases on the real server and on the in-memory API that the app's tests use.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';

import { createMemoryServer } from '../../../dev/memoryApi/index.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
server.clock.set('2027-10-01T09:00:00Z');

const createMemoryFacility = () => {
  const { api, department, addUser } = createMemoryServer();
  const addClient = async role => {
    const user = addUser(role);
    const { accountId } = await api.signIn(null, '/auth/login', user);
    return {
      ...user,
      get: path => api.request(accountId, { path }),
      post: (path, body) => api.request(accountId, { method: 'POST', path, body }),
    };
  };
  return { department, addUser: addClient };
};

const describeContract = (name, { department, manager, carer }) =>
  describe(name, () => {
    const postShift = (client, start, end) =>
      client.post('/shifts', {
        departmentId: department.id,
        role: 'care_staff',
        assigneeId: carer.id,
        start: `2027-10-${start}:00:00Z`,
        end: `2027-10-${end}:00:00Z`,
      });

    const createUse = async delta => {
      const item = await manager.post('/supply-items', {
        name: randomUUID(),
        unit: 'box',
        reorderLevel: 10,
        openingStock: 12,
      });
      return { id: randomUUID(), itemId: item.id, delta, reason: 'use', at: server.clock.now() };
    };

    const getItem = async id =>
      (await carer.get('/supply-items')).items.find(item => item.id === id);

    test('an overlapping shift gets 409', async () => {
      await postShift(manager, '04T07', '04T15');
      await assert.rejects(postShift(manager, '04T14', '04T22'), {
        status: 409,
        code: 'shift_overlap',
        message: 'Overlaps existing shift',
      });
    });

    test('a touching shift is assigned', async () => {
      await postShift(manager, '06T07', '06T15');
      assert.equal((await postShift(manager, '06T15', '06T20')).status, 'assigned');
    });

    test('a shift over 16 hours gets 422', () =>
      assert.rejects(postShift(manager, '08T00', '08T17'), {
        status: 422,
        code: 'shift_too_long',
      }));

    test('a shift that ends before it starts gets 422', () =>
      assert.rejects(postShift(manager, '08T15', '08T07'), {
        status: 422,
        code: 'shift_ends_before_start',
      }));

    test('a shift created by care staff gets 403', () =>
      assert.rejects(postShift(carer, '10T07', '10T15'), { status: 403, code: 'forbidden' }));

    test('a missing field gets 422', () =>
      assert.rejects(manager.post('/supply-items', {}), {
        status: 422,
        message: 'name is required',
      }));

    test('a use that takes stock below zero gets 409', async () => {
      await assert.rejects(carer.post('/supply-txns', await createUse(-20)), {
        status: 409,
        code: 'insufficient_stock',
      });
    });

    test('a use with a positive delta gets 422', async () => {
      await assert.rejects(carer.post('/supply-txns', await createUse(3)), {
        status: 422,
        code: 'invalid_delta',
      });
    });

    test('a use sent twice counts once', async () => {
      const use = await createUse(-3);
      await carer.post('/supply-txns', use);
      await carer.post('/supply-txns', use);
      const { onHand, low } = await getItem(use.itemId);
      assert.deepEqual({ onHand, low }, { onHand: 9, low: true });
    });
  });

const addStaff = async ({ department, addUser }) => ({
  department,
  manager: await addUser('manager'),
  carer: await addUser('care_staff'),
});

const serverSite = await addStaff(await server.createFacility());
const memorySite = await addStaff(createMemoryFacility());
describeContract('the server', serverSite);
describeContract('the in-memory API', memorySite);
