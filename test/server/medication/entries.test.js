import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';

import map from 'lodash/map.js';

import { startTestServer } from '../../support/server.js';
import { createWard, MONDAY, toLondonInstant, TUESDAY } from './support.js';

const server = await startTestServer();
after(server.close);

let ward;
let order;
beforeEach(async () => {
  ward = await createWard(server);
  order = await ward.addOrder();
  ward.setClock('09:05');
});

const correctEntry = (entry, fields) =>
  ward.recordDose(order, { correctsId: entry.id, note: 'Recorded in error', ...fields });

test('a dose given at 09:05 and received at 10:30 is given on time', async () => {
  ward.setClock('10:30');
  await ward.recordDose(order, { recordedAt: toLondonInstant('09:05') });
  const [{ result, recordedAt, userId, late, flags }] = await ward.listDoses();
  assert.deepEqual(
    [result, recordedAt, userId, late, flags],
    ['given', toLondonInstant('09:05'), ward.nurse.id, false, []]
  );
});

test("Monday's 23:00 dose given at 00:10 is late and leaves Tuesday's due", async () => {
  const nightOrder = await ward.addOrder({ times: ['23:00'] });
  ward.setClock('00:10', TUESDAY);
  await ward.recordDose(nightOrder);
  assert.equal((await ward.listDoses()).at(-1).late, true);
  assert.deepEqual(await ward.listResults(TUESDAY), ['09:00 due', '23:00 due']);
});

test('refused and held need a note that is not blank', async () => {
  for (const fields of [{ result: 'refused' }, { result: 'held', note: ' \n ' }]) {
    await assert.rejects(ward.recordDose(order, fields), {
      status: 422,
      code: 'dose_note_required',
    });
  }
});

test('a dose that the order never had gets 422', async () => {
  for (const fields of [
    { time: '09:30' },
    { date: '2027-10-03' },
    { date: null },
    { time: null },
  ]) {
    await assert.rejects(ward.recordDose(order, fields), { status: 422 });
  }
});

test('a double tap on a PRN dose stores one entry', async () => {
  const prnOrder = await ward.addOrder({ prn: true });
  const fields = { id: randomUUID() };
  const responses = await Promise.all([1, 2].map(() => ward.recordDose(prnOrder, fields)));
  assert.deepEqual(responses[1], responses[0]);
  assert.deepEqual(await ward.listEntries(), [responses[0]]);
});

test('a resend after a correction succeeds and does not undo it', async () => {
  const entry = await ward.recordDose(order);
  await correctEntry(entry, { result: 'refused' });
  await ward.recordDose(order, { id: entry.id });
  assert.deepEqual(await ward.listResults(), ['09:00 refused']);
});

test('a second record gets 409 that names who recorded the first, and when', async () => {
  const first = await ward.recordDose(order);
  await assert.rejects(ward.recordDose(order, {}, await ward.addUser('nurse')), {
    status: 409,
    code: 'dose_already_recorded',
    details: { name: 'Amara Okoye', at: first.recordedAt, entryId: first.id },
  });
});

test('of simultaneous records, one stands and the others are possible double doses', async () => {
  await Promise.allSettled([1, 2, 3].map(() => ward.recordDose(order)));
  const entries = await ward.listEntries();
  assert.deepEqual(map(entries, 'status'), ['current', 'duplicate', 'duplicate']);
  assert.deepEqual(entries[1].flags, ['possible_double_dose']);
});

test('a resent duplicate gets 409 again and is stored once', async () => {
  await ward.recordDose(order);
  const fields = { id: randomUUID() };
  await assert.rejects(ward.recordDose(order, fields), { code: 'dose_already_recorded' });
  await assert.rejects(ward.recordDose(order, fields), { code: 'dose_already_recorded' });
  assert.equal((await ward.listEntries()).length, 2);
});

test('a possible double dose needs review until a nurse resolves it', async () => {
  const listUnresolved = async () => (await ward.nurse.get('/mar-entries?needsReview=true')).items;
  await Promise.allSettled([ward.recordDose(order), ward.recordDose(order)]);
  const [duplicate] = await listUnresolved();
  const resolved = await ward.nurse.post(`/mar-entries/${duplicate.id}/resolve`, {
    note: 'GP told',
  });
  assert.equal(resolved.resolvedBy, ward.nurse.id);
  assert.deepEqual(await listUnresolved(), []);
});

test('a correction keeps the old entry and marks it corrected', async () => {
  const entry = await ward.recordDose(order);
  const { related, ...correction } = await correctEntry(entry, { result: 'refused' });
  assert.deepEqual(related['mar-entries'], [{ ...entry, status: 'corrected' }]);
  assert.deepEqual(await ward.listEntries(), [...related['mar-entries'], correction]);
});

test('a correction needs a note', async () => {
  const entry = await ward.recordDose(order);
  await assert.rejects(correctEntry(entry, { note: null }), { code: 'dose_note_required' });
});

test('a second correction of one entry gets 409, and the first stands', async () => {
  const entry = await ward.recordDose(order);
  await correctEntry(entry, { result: 'refused' });
  await assert.rejects(correctEntry(entry, { result: 'held' }), { code: 'dose_already_recorded' });
  assert.deepEqual(await ward.listResults(), ['09:00 refused']);
});

test("a correction cannot name another dose's entry", async () => {
  await assert.rejects(correctEntry(await ward.recordDose(order), { date: TUESDAY }), {
    status: 422,
  });
});

test('a withdrawn record leaves the dose due, to be recorded again', async () => {
  await correctEntry(await ward.recordDose(order), { result: 'due' });
  assert.deepEqual(await ward.listResults(), ['09:00 due']);
  assert.equal((await ward.recordDose(order)).status, 'current');
});

test('a corrected PRN dose stays one dose', async () => {
  const prnOrder = await ward.addOrder({ prn: true });
  const { id } = await ward.recordDose(prnOrder);
  await ward.recordDose(prnOrder, { correctsId: id, result: 'refused', note: 'Spat out' });
  assert.deepEqual(map(await ward.listDoses(), 'result'), ['due', 'refused']);
});

test('the database refuses to delete or rewrite an entry', async () => {
  const { id } = await ward.recordDose(order);
  await assert.rejects(server.db('marEntries').where({ id }).delete(), /append-only/);
  await assert.rejects(server.db('marEntries').where({ id }).update({ note: 'x' }), /append-only/);
});

test('lastGiven lists the latest given entry that was not corrected', async () => {
  const monday = await ward.recordDose(order);
  ward.setClock('09:00', TUESDAY);
  await correctEntry(await ward.recordDose(order, { date: TUESDAY }), {
    date: TUESDAY,
    result: 'held',
  });
  assert.deepEqual((await ward.nurse.get('/mar-entries?lastGiven=true')).items, [monday]);
});

test('a record and its correction are audited', async () => {
  await correctEntry(await ward.recordDose(order), { result: 'held' });
  const { items } = await ward.admin.get('/audit-events?resource=mar-entries');
  assert.deepEqual(
    items.map(event => `${event.action} ${event.after.result}`),
    ['correct held', 'create given']
  );
});

test('a PRN dose corrected to refused on the next day keeps its date and time', async () => {
  order = await ward.addOrder({ prn: true });
  const entry = await ward.recordDose(order);
  ward.setClock('08:00', TUESDAY);
  const { date, scheduledAt } = await correctEntry(entry, { result: 'refused' });
  assert.deepEqual([date, scheduledAt], [entry.date, entry.scheduledAt]);
});

test('a given dose stays given when the time zone changes', async () => {
  await ward.recordDose(order);
  await ward.admin.patch('/facility', { timezone: 'America/New_York' });
  assert.deepEqual(await ward.listResults(), ['09:00 given']);
});

test('readmission restarts no order and adds no missed dose', async () => {
  await ward.recordDose(order);
  await ward.changeResident({ status: 'discharged' });
  ward.setClock('12:00', TUESDAY);
  await ward.changeResident({ status: 'active' });
  const results = await Promise.all([MONDAY, TUESDAY, '2027-10-06'].map(ward.listResults));
  assert.deepEqual(results, [['09:00 given'], [], []]);
});
