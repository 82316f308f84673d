import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';

import map from 'lodash/map.js';

import { listDates } from '../../../domain/index.js';
import { startTestServer } from '../../support/server.js';
import { createWard, MONDAY, toLondonInstant, TUESDAY } from './support.js';

const server = await startTestServer();
after(server.close);

let ward;
beforeEach(async () => {
  ward = await createWard(server, { allergies: ['Penicillin'] });
});

test('a dose with no record is due at 09:59 and missed at 10:01', async () => {
  await ward.addOrder({ times: ['21:00', '09:00'] });
  ward.setClock('09:59');
  assert.deepEqual(await ward.listResults(), ['09:00 due', '21:00 due']);
  ward.setClock('10:01');
  assert.deepEqual(await ward.listResults(), ['09:00 missed', '21:00 due']);
});

test('an order with a past startDate has no dose before it was entered', async () => {
  await ward.addOrder({ times: ['05:00', '09:00'], startDate: '2027-09-01' });
  assert.deepEqual(await ward.listResults('2027-10-03'), []);
  assert.deepEqual(await ward.listResults(), ['09:00 due']);
});

test('only a nurse adds an order', async () => {
  for (const user of [
    ward.admin,
    await ward.addUser('manager'),
    await ward.addUser('care_staff'),
  ]) {
    await assert.rejects(ward.addOrder({}, user), { status: 403 });
  }
});

test('contradictory terms get 422', async () => {
  for (const fields of [
    { times: [] },
    { times: ['09:00', '09:00'] },
    { times: ['24:00'] },
    { drug: '  ' },
    { endDate: '2027-10-03' },
    { weekdays: [1], intervalDays: 2 },
    { maxDosesPerDay: 4 },
    { prn: true, times: ['09:00'] },
    { delegateIds: [ward.admin.id] },
  ]) {
    await assert.rejects(ward.addOrder(fields), { status: 422 }, JSON.stringify(fields));
  }
});

test('a resent order is stored once', async () => {
  const id = randomUUID();
  await Promise.all([ward.addOrder({ id }), ward.addOrder({ id })]);
  assert.deepEqual(await ward.listResults(), ['09:00 due']);
});

test('a resent order with another dose is not reported as saved', async () => {
  const { id } = await ward.addOrder();
  await assert.rejects(ward.addOrder({ id, dose: '10 mg' }), { code: 'order_already_saved' });
});

test('an unconfirmed allergy match gets 409 and stores no order', async () => {
  await assert.rejects(ward.addOrder({ drug: 'Amoxicillin' }), {
    status: 409,
    code: 'allergy_warning',
    details: { matches: [{ allergy: 'Penicillin', kind: 'class' }] },
  });
  assert.deepEqual(await ward.listDoses(), []);
});

test('a confirmed allergy match stores who confirmed it', async () => {
  const order = await ward.addOrder({ drug: 'Amoxicillin', allergyConfirmed: true });
  assert.equal(order.allergyConfirmedBy, ward.nurse.id);
  assert.deepEqual(order.confirmedAllergies, ['Penicillin']);
});

test('a new allergy marks a matching order until a nurse confirms it', async () => {
  const { id } = await ward.addOrder({ drug: 'Naproxen' });
  await ward.changeResident({ allergies: ['Penicillin', 'Aspirin'] });
  const marked = await ward.nurse.get(`/med-orders/${id}`);
  assert.deepEqual(marked.unconfirmedAllergies, ['Aspirin']);
  const confirmed = await ward.changeOrder(marked, { allergyConfirmed: true });
  assert.deepEqual(confirmed.unconfirmedAllergies, []);
});

test('changing 08:00 to 10:00 after seven given days adds no missed dose', async () => {
  const order = await ward.addOrder({ times: ['08:00'] });
  const dates = listDates(MONDAY, '2027-10-10');
  for (const date of dates) {
    ward.setClock('08:00', date);
    await ward.recordDose(order, { date });
  }
  await ward.changeOrder(order, { times: ['10:00'] });
  ward.setClock('07:00', '2027-10-11');
  for (const date of dates) assert.deepEqual(await ward.listResults(date), ['08:00 given']);
  assert.deepEqual(await ward.listResults('2027-10-11'), ['10:00 due']);
});

test('changed times start today when startsToday is true', async () => {
  await ward.changeOrder(await ward.addOrder(), { times: ['10:00'], startsToday: true });
  assert.deepEqual(await ward.listResults(), ['10:00 due']);
});

test('a recorded dose keeps its amount when the order changes', async () => {
  const order = await ward.addOrder({ times: ['09:00', '21:00'] });
  ward.setClock('09:00');
  await ward.recordDose(order);
  await ward.changeOrder(order, { dose: '10 mg' });
  assert.deepEqual(map(await ward.listDoses(), 'dose'), ['5 mg', '10 mg']);
});

test('a change from a stale version gets 409', async () => {
  const order = await ward.addOrder();
  await ward.changeOrder(order, { dose: '10 mg' });
  await assert.rejects(ward.changeOrder(order, { dose: '2 mg' }), { code: 'stale_version' });
});

test('the drug of an order cannot change', async () => {
  await assert.rejects(ward.changeOrder(await ward.addOrder(), { drug: 'Senna' }), { status: 422 });
});

test('an order cannot be given an end date that hides earlier doses', async () => {
  const order = await ward.addOrder();
  ward.setClock('12:00', '2027-10-07');
  await assert.rejects(ward.changeOrder(order, { endDate: TUESDAY }), {
    code: 'order_ends_in_past',
  });
});

test('an order stopped at noon keeps 08:00 and has no 20:00 dose', async () => {
  const order = await ward.addOrder({ times: ['08:00', '20:00'] });
  ward.setClock('12:00');
  await ward.changeOrder(order, { status: 'stopped' });
  assert.deepEqual(await ward.listResults(), ['08:00 missed']);
});

test('a stopped order cannot restart', async () => {
  const stopped = await ward.changeOrder(await ward.addOrder(), { status: 'stopped' });
  await assert.rejects(ward.changeOrder(stopped, { status: 'active' }), { code: 'order_stopped' });
});

test('a 13:00 dose that arrives after a 14:00 discharge is kept, with no 18:00 dose', async () => {
  const order = await ward.addOrder({ times: ['13:00', '18:00'] });
  ward.setClock('14:00');
  await ward.changeResident({ status: 'discharged' });
  await ward.recordDose(order, { recordedAt: toLondonInstant('13:00') });
  assert.deepEqual(await ward.listResults(), ['13:00 given']);
});

test('doses during an away period are away, and later ones are due', async () => {
  await ward.addOrder({ times: ['09:00', '15:00'] });
  await ward.nurse.post(`/residents/${ward.resident.id}/away`, { until: toLondonInstant('15:00') });
  ward.setClock('15:10');
  assert.deepEqual(await ward.listResults(), ['09:00 away', '15:00 due']);
});

test('the from filter leaves out orders that stopped or ended earlier', async () => {
  const open = await ward.addOrder();
  await ward.addOrder({ endDate: MONDAY });
  await ward.changeOrder(await ward.addOrder(), { status: 'stopped' });
  const { items } = await ward.nurse.get(`/med-orders?from=${TUESDAY}`);
  assert.deepEqual(map(items, 'id'), [open.id]);
});

test('adding, changing and stopping an order are audited', async () => {
  const order = await ward.changeOrder(await ward.addOrder(), { dose: '10 mg' });
  await ward.changeOrder(order, { status: 'stopped' });
  const { items } = await ward.admin.get(`/audit-events?recordId=${order.id}`);
  assert.deepEqual(
    items.map(event => [event.action, event.before?.dose, event.userId]),
    [
      ['stop', '10 mg', ward.nurse.id],
      ['update', '5 mg', ward.nurse.id],
      ['create', undefined, ward.nurse.id],
    ]
  );
});

test("another facility's resident, order, entry and staff get 404", async () => {
  const order = await ward.addOrder();
  const entry = await ward.recordDose(order);
  const other = await createWard(server);
  const otherOrder = await other.addOrder();
  for (const sendRequest of [
    () => other.addOrder({ residentId: ward.resident.id }),
    () => other.addOrder({ delegateIds: [ward.nurse.id] }),
    () => other.changeOrder(order, { status: 'stopped' }),
    () => other.recordDose(order),
    () => other.recordDose(otherOrder, { correctsId: entry.id, note: 'Wrong time' }),
    () => other.nurse.get(`/mar-entries?residentId=${ward.resident.id}&date=${MONDAY}`),
    () => other.nurse.post(`/mar-entries/${entry.id}/resolve`, { note: 'Checked' }),
  ]) {
    await assert.rejects(sendRequest, { status: 404 });
  }
});
