import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';

import fc from 'fast-check';
import sumBy from 'lodash/sumBy.js';
import times from 'lodash/times.js';

import { addMinutes } from '../../../domain/index.js';
import { startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const server = await startTestServer();
after(server.close);
const { addUser } = await server.createFacility();
const [manager, carer] = await Promise.all([addUser('manager'), addUser('care_staff')]);

const GLOVES = { name: 'Gloves', unit: 'boxes', reorderLevel: 10 };

const createItem = openingStock => manager.post('/supply-items', { ...GLOVES, openingStock });
const getItem = ({ id }) => carer.get(`/supply-items/${id}`);
const listTxns = async ({ id }) => (await carer.get(`/supply-txns?itemId=${id}`)).items;
const postTxn = (client, item, delta, fields = {}) =>
  client.post('/supply-txns', {
    id: randomUUID(),
    itemId: item.id,
    delta,
    reason: delta < 0 ? 'use' : 'receive',
    at: server.clock.now(),
    ...fields,
  });
const postCount = (item, counted, fields = {}) =>
  postTxn(manager, item, counted - item.onHand, {
    reason: 'adjust',
    counted,
    shown: item.onHand,
    ...fields,
  });

test('a new item has no stock and is low', async () => {
  const { onHand, low } = await manager.post('/supply-items', GLOVES);
  assert.deepEqual({ onHand, low }, { onHand: 0, low: true });
});

test('opening stock is one receipt, even when the item is sent twice', async () => {
  const body = { ...GLOVES, id: randomUUID(), openingStock: 12 };
  await manager.post('/supply-items', body);
  const txns = await listTxns(await manager.post('/supply-items', body));
  assert.deepEqual(
    txns.map(({ reason, delta }) => [reason, delta]),
    [['receive', 12]]
  );
});

for (const change of [{ name: 'Aprons' }, { openingStock: 20 }]) {
  test(`a resent item with ${JSON.stringify(change)} is not reported as saved`, async () => {
    const body = { ...GLOVES, id: randomUUID(), openingStock: 12 };
    await manager.post('/supply-items', body);
    const resend = manager.post('/supply-items', { ...body, ...change });
    await assert.rejects(resend, { status: 409, code: 'item_already_saved' });
  });
}

test('an item becomes low at its reorder level', async () => {
  const item = await createItem(11);
  await postTxn(carer, item, -1);
  assert.deepEqual([item.low, (await getItem(item)).low], [false, true]);
});

test('raising the reorder level makes an item low', async () => {
  const { id } = await createItem(12);
  assert.equal((await manager.patch(`/supply-items/${id}`, { reorderLevel: 12 })).low, true);
});

test('an edit cannot set onHand', async () => {
  const { id } = await createItem(12);
  assert.equal((await manager.patch(`/supply-items/${id}`, { onHand: 99 })).onHand, 12);
});

test('a use below zero gets 409 with the quantity on hand', async () => {
  const expected = { status: 409, code: 'insufficient_stock', details: { onHand: 9 } };
  await assert.rejects(postTxn(carer, await createItem(9), -20), expected);
});

test('concurrent uses stop at zero', async () => {
  const item = await createItem(5);
  const results = await Promise.allSettled(times(12, () => postTxn(carer, item, -1)));
  assert.equal(results.filter(result => result.reason?.status === 409).length, 7);
  assert.equal((await getItem(item)).onHand, 0);
});

test('concurrent resends of the last use all succeed and move stock once', async () => {
  const item = await createItem(3);
  const id = randomUUID();
  await Promise.all(times(4, () => postTxn(carer, item, -3, { id })));
  assert.equal((await listTxns(item)).length, 2);
});

for (const [reason, delta] of [
  ['use', 2],
  ['use', 0],
  ['use', -1.5],
  ['receive', -2],
]) {
  test(`reason ${reason} with delta ${delta} gets 422`, async () => {
    await assert.rejects(postTxn(carer, await createItem(5), delta, { reason }), { status: 422 });
  });
}

test('a count whose delta contradicts its quantities gets 422', async () => {
  await assert.rejects(postCount(await createItem(20), 15, { delta: -1 }), { status: 422 });
});

test('a count made while stock moved gets 409, and the recount is not subtracted twice', async () => {
  const item = await createItem(20);
  await postTxn(carer, item, -5);
  await assert.rejects(postCount(item, 15), { status: 409, code: 'stock_moved' });
  await postCount(await getItem(item), 15);
  assert.equal((await getItem(item)).onHand, 15);
});

test('a count gets 409 when stock moved and returned to the same quantity', async () => {
  const item = await createItem(20);
  await postTxn(carer, item, -5);
  await postTxn(carer, item, 5);
  const count = postCount(item, 15, { shownTxnId: item.lastTxnId });
  await assert.rejects(count, { code: 'stock_moved' });
});

test('staff cannot adjust a count or edit the catalogue', async () => {
  const item = await createItem(5);
  await assert.rejects(postTxn(carer, item, 1, { reason: 'adjust' }), { status: 403 });
  await assert.rejects(carer.post('/supply-items', GLOVES), { status: 403 });
  await assert.rejects(carer.patch(`/supply-items/${item.id}`, GLOVES), { status: 403 });
});

test("another facility's item gets 404", async () => {
  const { admin: outsider } = await server.createFacility();
  const item = await createItem(5);
  await assert.rejects(postTxn(outsider, item, -1), { status: 404 });
  await assert.rejects(outsider.get(`/supply-txns?itemId=${item.id}`), { status: 404 });
});

test('a stated time in the future is kept and flagged', async () => {
  const at = addMinutes(server.clock.now(), 120);
  const txn = await postTxn(carer, await createItem(5), -1, { at });
  assert.deepEqual([txn.at, txn.flags], [at, ['future_time']]);
});

test('a use is announced to other phones', async () => {
  const item = await createItem(5);
  const socket = await openTestSocket(manager);
  await postTxn(carer, item, -1);
  assert.deepEqual((await socket.waitForFrame({ resource: 'supply-items' })).ids, [item.id]);
  socket.close();
});

test('onHand equals the sum of the stored deltas after any concurrent transactions', async () => {
  const deltaLists = fc.array(fc.integer({ min: -9, max: 9 }), { minLength: 4, maxLength: 12 });
  const property = fc.asyncProperty(deltaLists, async deltas => {
    const item = await createItem(5);
    await Promise.allSettled(deltas.map(delta => postTxn(carer, item, delta)));
    assert.equal((await getItem(item)).onHand, sumBy(await listTxns(item), 'delta'));
  });
  await fc.assert(property, { seed: 5, numRuns: 12 });
});
