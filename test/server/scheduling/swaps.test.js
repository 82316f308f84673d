import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { createRota, getShiftTimes, listNotices, postRequest, runAction } from './support.js';

const server = await startTestServer();
after(server.close);

const createPendingSwap = async () => {
  const rota = await createRota(server);
  const shift = await rota.addShift(rota.ana, '2027-10-06');
  const swap = await postRequest(rota.ana, 'swap', shift, { targetUserId: rota.ben.id });
  return { ...rota, shift, swap };
};

test('an approved swap moves that shift and no other', async () => {
  const { manager, ana, ben, swap, addShift, listShifts } = await createPendingSwap();
  await Promise.all(['04', '05', '07', '08'].map(day => addShift(ana, `2027-10-${day}`)));
  const { status, decidedBy, note } = await runAction(manager, 'approve', swap, { note: 'Fine' });
  assert.deepEqual([status, decidedBy, note], ['approved', manager.id, 'Fine']);
  assert.deepEqual(
    (await listShifts('2027-10-04', '2027-10-08')).map(shift => shift.assigneeId),
    [ana.id, ana.id, ben.id, ana.id, ana.id]
  );
});

test('a trade of two overlapping shifts moves both', async () => {
  const { manager, ana, ben, addShift, getShift } = await createRota(server);
  const early = await addShift(ana, '2027-10-04');
  const late = await addShift(ben, '2027-10-04', '14:00-22:00');
  const fields = { targetUserId: ben.id, targetShiftId: late.id };
  await runAction(manager, 'approve', await postRequest(ana, 'swap', early, fields));
  assert.equal((await getShift(early)).assigneeId, ben.id);
  assert.equal((await getShift(late)).assigneeId, ana.id);
});

test('a trade that is blocked for one person at approval moves neither shift', async () => {
  const { manager, ana, ben, addShift, getShift, getRequest } = await createRota(server);
  const monday = await addShift(ana, '2027-10-04');
  const tuesday = await addShift(ben, '2027-10-05');
  const fields = { targetUserId: ben.id, targetShiftId: tuesday.id };
  const trade = await postRequest(ana, 'swap', monday, fields);
  await addShift(ana, '2027-10-05');
  await assert.rejects(runAction(manager, 'approve', trade), { code: 'shift_overlap' });
  assert.deepEqual([await getShift(monday), await getShift(tuesday)], [monday, tuesday]);
  assert.equal((await getRequest(trade)).status, 'pending');
});

test('an acceptance leaves the shift with the requester', async () => {
  const { ben, shift, swap, getShift } = await createPendingSwap();
  assert.ok((await runAction(ben, 'accept', swap)).acceptedAt);
  assert.deepEqual(await getShift(shift), shift);
});

test('an acceptance can be retracted', async () => {
  const { ben, swap } = await createPendingSwap();
  await runAction(ben, 'accept', swap);
  const { status, acceptedAt } = await runAction(ben, 'retract-acceptance', swap);
  assert.deepEqual([status, acceptedAt], ['pending', null]);
});

test('a decline closes the request', async () => {
  const { manager, ben, swap } = await createPendingSwap();
  assert.equal((await runAction(ben, 'decline', swap)).closedReason, 'declined');
  await assert.rejects(runAction(manager, 'approve', swap), { code: 'request_closed' });
});

test('the requester cannot accept for the colleague', async () => {
  const { ana, swap } = await createPendingSwap();
  await assert.rejects(runAction(ana, 'accept', swap), { status: 403 });
});

test('only the requester withdraws', async () => {
  const { ana, ben, swap } = await createPendingSwap();
  await assert.rejects(runAction(ben, 'withdraw', swap), { status: 403 });
  assert.equal((await runAction(ana, 'withdraw', swap)).status, 'withdrawn');
});

test('both parties are notified of a denial', async () => {
  const { manager, ana, ben, swap } = await createPendingSwap();
  await runAction(manager, 'deny', swap);
  for (const party of [ana, ben]) {
    assert.deepEqual((await listNotices(party)).at(-1).content, { requestId: swap.id });
  }
});

test('a drop of a shift with a pending swap names the swap', async () => {
  const { ana, shift, swap } = await createPendingSwap();
  await assert.rejects(postRequest(ana, 'drop', shift), {
    status: 409,
    message: new RegExp(swap.id),
  });
});

test('editing the shift closes its request with the reason', async () => {
  const { shift, swap, editShift, getRequest } = await createPendingSwap();
  await editShift(shift, getShiftTimes('2027-10-06', '08:00-16:00'));
  assert.equal((await getRequest(swap)).closedReason, 'shift_changed');
});

test("approval after the shift's start closes the request with the reason", async () => {
  const { manager, shift, swap, getRequest } = await createPendingSwap();
  server.clock.set(shift.start);
  await assert.rejects(runAction(manager, 'approve', swap), { status: 409 });
  assert.equal((await getRequest(swap)).closedReason, 'expired');
});

test('the scheduled task closes a request whose time has passed', async () => {
  const { shift, swap, getRequest } = await createPendingSwap();
  server.clock.set(shift.start);
  await server.runTask('closeExpiredRequests');
  assert.equal((await getRequest(swap)).closedReason, 'expired');
});

test("a request on someone else's shift is refused", async () => {
  const { ana, ben, addShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  await assert.rejects(postRequest(ben, 'drop', shift), { code: 'shift_unavailable' });
});

test('a colleague with an overlapping shift is offered only for a trade of it', async () => {
  const { ana, ben, addShift } = await createRota(server);
  const shift = await addShift(ana, '2027-10-04');
  const overlapping = await addShift(ben, '2027-10-04', '14:00-22:00');
  await addShift(ben, '2027-10-06');
  const { items } = await ana.get(`/shifts/${shift.id}/swap-options`);
  assert.deepEqual(
    items.map(({ userId, canTake, trades }) => [userId, canTake, trades.map(({ id }) => id)]),
    [[ben.id, false, [overlapping.id]]]
  );
});

test("the review shows both people's hours and the colleague's warnings", async () => {
  const { manager, ben, swap, addShift } = await createPendingSwap();
  await addShift(ben, '2027-10-05', '15:00-23:00');
  const [giver, taker] = (await manager.get(`/shift-requests/${swap.id}/review`)).people;
  assert.deepEqual(giver.weeks, [{ weekStart: '2027-10-04', beforeMinutes: 480, afterMinutes: 0 }]);
  assert.equal(taker.weeks[0].afterMinutes, 960);
  assert.deepEqual(taker.warnings, [{ code: 'short_rest', minutes: 480 }]);
});
