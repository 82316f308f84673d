import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { startTestServer } from '../../support/server.js';
import { createWard, MONDAY, toLondonInstant, TUESDAY } from './support.js';

const server = await startTestServer();
after(server.close);

let ward;
let carer;
let order;
beforeEach(async () => {
  ward = await createWard(server);
  carer = await ward.addUser('care_staff');
  order = await ward.addOrder({ drug: 'Amoxicillin', delegateIds: [carer.id] });
  ward.setClock('08:30');
});

const recordForFlags = async (...args) => (await ward.recordDose(...args)).flags;

test('care staff who are named on an order record its doses', async () => {
  assert.deepEqual(await recordForFlags(order, {}, carer), []);
});

test('other care staff, managers and administrators cannot record a dose', async () => {
  for (const user of [
    await ward.addUser('care_staff'),
    await ward.addUser('manager'),
    ward.admin,
  ]) {
    await assert.rejects(ward.recordDose(order, {}, user), { status: 403 });
  }
});

test("care staff cannot correct another person's entry", async () => {
  const { id } = await ward.recordDose(order);
  await assert.rejects(ward.recordDose(order, { correctsId: id, note: 'No' }, carer), {
    status: 403,
  });
});

test('a dose whose delegation has since been withdrawn is flagged', async () => {
  await ward.changeOrder(order, { delegateIds: [] });
  assert.deepEqual(await recordForFlags(order, {}, carer), ['not_delegated']);
});

test('a dose given without confirming a new allergy is flagged', async () => {
  await ward.changeResident({ allergies: ['PCN'] });
  assert.deepEqual(await recordForFlags(order), ['allergy']);
});

test("a nurse's allergy confirmation is stored with the dose", async () => {
  await ward.changeResident({ allergies: ['PCN'] });
  const entry = await ward.recordDose(order, { allergyConfirmed: true });
  assert.deepEqual([entry.allergyConfirmedBy, entry.flags], [ward.nurse.id, []]);
});

test('a confirmation does not cover an allergy that its author had not seen', async () => {
  await ward.changeResident({ allergies: ['Keflex', 'Amoxicillin'] });
  const confirmation = { allergyConfirmed: true, confirmedAllergies: ['Keflex'] };
  assert.deepEqual(await recordForFlags(order, confirmation), ['allergy']);
});

test("tomorrow's dose recorded as missed with no reason is flagged", async () => {
  assert.deepEqual(await recordForFlags(order, { date: TUESDAY, result: 'missed' }), ['early']);
});

test("tomorrow's dose can be held with no flag", async () => {
  const fields = { date: TUESDAY, result: 'held', note: 'Fasting', explainedWarnings: [] };
  assert.deepEqual(await recordForFlags(order, fields), []);
});

test('care staff cannot confirm an allergy warning', async () => {
  await ward.changeResident({ allergies: ['PCN'] });
  assert.deepEqual(await recordForFlags(order, { allergyConfirmed: true }, carer), ['allergy']);
});

test('a dose given over 60 minutes early is flagged unless it has a reason', async () => {
  ward.setClock('07:58');
  assert.deepEqual(await recordForFlags(order), ['early']);
  assert.deepEqual(await recordForFlags(order, { date: TUESDAY, note: 'GP advice' }), []);
});

test('a note does not explain a warning that its author never saw', async () => {
  ward.setClock('07:30');
  assert.deepEqual(await recordForFlags(order, { note: 'With tea', explainedWarnings: [] }), [
    'early',
  ]);
});

test('a queued dose for an order since stopped is flagged, even with a reason', async () => {
  await ward.changeOrder(order, { status: 'stopped' });
  const fields = {
    recordedAt: toLondonInstant('08:20'),
    note: 'With tea',
    explainedWarnings: ['order_inactive'],
  };
  assert.deepEqual(await recordForFlags(order, fields), ['order_inactive']);
});

test('a dose recorded from an outdated version keeps that amount and is flagged', async () => {
  await ward.changeOrder(order, { dose: '2 mg' });
  const { dose, flags } = await ward.recordDose(order, { orderVersion: order.version });
  assert.deepEqual([dose, flags], ['5 mg', ['order_changed']]);
});

test('a dose at a time that the order no longer has is listed and flagged', async () => {
  await ward.changeOrder(order, { times: ['11:00'], startsToday: true });
  assert.deepEqual(await recordForFlags(order), ['order_changed']);
  assert.deepEqual(await ward.listResults(), ['09:00 given', '11:00 due']);
});

test('a time in the future is stored as stated and flagged', async () => {
  const recordedAt = toLondonInstant('09:00');
  const entry = await ward.recordDose(order, { recordedAt });
  assert.deepEqual([entry.recordedAt, entry.flags], [recordedAt, ['implausible_time']]);
});

/** Records a PRN dose at each `[time, date]`, and resolves to the last one's flags. */
const recordPrnDoses = async (orderFields, wallTimes) => {
  const prnOrder = await ward.addOrder({ prn: true, ...orderFields });
  ward.setClock('23:00', TUESDAY);
  let flags;
  for (const wallTime of wallTimes) {
    flags = await recordForFlags(prnOrder, { recordedAt: toLondonInstant(...wallTime) });
  }
  return flags;
};

const INTERVAL = { minIntervalMinutes: 240 };
const MAXIMUM = { maxDosesPerDay: 2 };

for (const [name, orderFields, wallTimes, expectedFlags] of [
  ['inside the interval', INTERVAL, [['10:00'], ['13:59']], ['prn_interval']],
  ['exactly at the interval', INTERVAL, [['10:00'], ['14:00']], []],
  ['inside the interval of a later dose', INTERVAL, [['13:00'], ['10:00']], ['prn_interval']],
  [
    'over the maximum after midnight',
    MAXIMUM,
    [['10:00'], ['20:00'], ['09:59', TUESDAY]],
    ['prn_maximum'],
  ],
  ['24 hours after the first', MAXIMUM, [['10:00'], ['20:00'], ['10:00', TUESDAY]], []],
  [
    'over the maximum with later doses',
    MAXIMUM,
    [['15:00'], ['20:00'], ['10:00']],
    ['prn_maximum'],
  ],
  ['after the end date', { endDate: MONDAY }, [['10:00', TUESDAY]], ['order_inactive']],
]) {
  test(`a PRN dose ${name} has flags [${expectedFlags}]`, async () => {
    assert.deepEqual(await recordPrnDoses(orderFields, wallTimes), expectedFlags);
  });
}
