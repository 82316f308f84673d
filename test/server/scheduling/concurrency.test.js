import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';
import groupBy from 'lodash/groupBy.js';
import pick from 'lodash/pick.js';

import { addDays, getInstantRange, listDates } from '../../../domain/index.js';
import { startTestServer } from '../../support/server.js';
import {
  createRota,
  getShiftTimes,
  postRequest,
  postTimeOff,
  runAction,
  TIMEZONE,
} from './support.js';

const server = await startTestServer();
after(server.close);

const HOURS = ['07:00-15:00', '14:00-22:00', '20:00-08:00', '01:30-09:00', '23:30-00:30'];

const getItem = (items, index) => items[index % items.length];

// Each reads the rota as it was before its round, so the round's calls race on stale state.
const OPERATIONS = {
  create: async ({ rota, createdIds }, { person, date, hours }) =>
    createdIds.add((await rota.addShift(person, date, hours)).id),
  move: ({ rota }, { shift, date, hours }) => rota.editShift(shift, getShiftTimes(date, hours)),
  reassign: ({ rota }, { shift, person }) => rota.editShift(shift, { assigneeId: person.id }),
  cancel: ({ rota }, { shift }) => rota.editShift(shift, { status: 'cancelled' }),
  copy: async ({ rota, createdIds, dates }, { index }) => {
    const [sourceWeekStart, targetWeekStart] = [index, index + 1].map(
      week => dates[(week % 2) * 7]
    );
    const copy = await rota.manager.post('/shifts/copy-week', { sourceWeekStart, targetWeekStart });
    copy.shifts.forEach(({ id }) => createdIds.add(id));
    await rota.admin.post('/shifts/publish', { from: dates[0], to: dates.at(-1) });
  },
  trade: async ({ rota, staff }, { shift, otherShift, person }) => {
    const requester = staff.find(({ id }) => id === shift.assigneeId) ?? person;
    const target = { targetUserId: otherShift.assigneeId, targetShiftId: otherShift.id };
    await runAction(rota.manager, 'approve', await postRequest(requester, 'swap', shift, target));
  },
  takeTimeOff: async ({ rota }, { person, date }) =>
    runAction(rota.admin, 'approve', await postTimeOff(person, date)),
};

const OPERATION = fc.record({
  name: fc.constantFrom(...Object.keys(OPERATIONS), 'trade', 'trade', 'create'),
  indexes: fc.array(fc.nat(999), { minLength: 5, maxLength: 5 }),
});
const ROUND = fc.array(OPERATION, { minLength: 8, maxLength: 8 });
const ROUNDS = fc.noBias(fc.array(ROUND, { minLength: 8, maxLength: 8 }));

const runOperation = async (run, shifts, { name, indexes }) => {
  try {
    await OPERATIONS[name](run, {
      index: indexes[0],
      person: getItem(run.staff, indexes[0]),
      date: getItem(run.dates, indexes[1]),
      hours: getItem(HOURS, indexes[2]),
      shift: getItem(shifts, indexes[3]),
      otherShift: getItem(shifts, indexes[4]),
    });
    run.succeededNames.add(name);
  } catch (error) {
    if (error.status !== 409 && error.status !== 422) throw error;
  }
};

const assertNoOverlap = (shifts, approvedRequests) => {
  const timeOff = approvedRequests
    .filter(({ type }) => type === 'time_off')
    .map(({ requesterId, from, to }) => ({
      assigneeId: requesterId,
      ...getInstantRange(from, to, TIMEZONE),
    }));
  const ranges = [...shifts.filter(({ status }) => status === 'assigned'), ...timeOff];
  for (const personRanges of Object.values(groupBy(ranges, 'assigneeId'))) {
    const sorted = personRanges.toSorted((first, second) =>
      first.start.localeCompare(second.start)
    );
    sorted.slice(1).forEach((range, index) => assert.ok(sorted[index].end <= range.start));
  }
};

const assertWholeTrades = (events, approvedRequests) => {
  const expectedMoves = approvedRequests
    .filter(({ type }) => type === 'swap')
    .flatMap(({ shiftId, targetShiftId, requesterId, targetUserId }) => [
      `${shiftId} ${requesterId} ${targetUserId}`,
      `${targetShiftId} ${targetUserId} ${requesterId}`,
    ]);
  const moves = events
    .filter(({ action }) => action === 'swap')
    .map(event => `${event.shiftId} ${event.before.assigneeId} ${event.after.assigneeId}`);
  assert.deepEqual(moves.sort(), expectedMoves.sort());
};

// An unbroken chain from creation to the stored row means that no write overwrote another.
const assertNoLostUpdate = (shifts, events) => {
  const eventsByShift = groupBy(events, 'shiftId');
  for (const shift of shifts) {
    const history = eventsByShift[shift.id];
    history.forEach((event, index) =>
      assert.deepEqual(event.before, history[index - 1]?.after ?? null)
    );
    const latest = history.at(-1).after;
    assert.deepEqual(pick(shift, Object.keys(latest)), latest);
  }
};

const runRounds = async (firstDate, rounds, succeededNames) => {
  const rota = await createRota(server, '2027-03-01T09:00:00.000Z');
  const staff = [rota.ana, rota.ben, await rota.addUser('nurse')];
  const dates = listDates(firstDate, addDays(firstDate, 13));
  const run = { rota, staff, dates, succeededNames, createdIds: new Set() };
  const readTable = table => server.db(table).where({ facilityId: rota.facility.id });
  for (const [index, date] of dates.slice(2, 8).entries()) {
    await OPERATIONS.create(run, { person: getItem(staff, index), date, hours: '20:00-08:00' });
  }

  for (const round of rounds) {
    const staleShifts = await readTable('shifts').orderBy(['start', 'end']);
    await Promise.all(round.map(operation => runOperation(run, staleShifts, operation)));
    const shifts = await readTable('shifts');
    const events = await readTable('shiftEvents').orderBy('seq');
    const approvedRequests = await readTable('shiftRequests').where({ status: 'approved' });
    assert.deepEqual(new Set(shifts.map(({ id }) => id)), run.createdIds);
    assertNoOverlap(shifts, approvedRequests);
    assertWholeTrades(events, approvedRequests);
    assertNoLostUpdate(shifts, events);
  }
};

for (const [season, firstDate, seed] of [
  ['spring', '2027-03-22', 328],
  ['autumn', '2027-10-25', 1031],
]) {
  test(`concurrent writes across the ${season} clock change keep the rota consistent`, async () => {
    const succeededNames = new Set();
    const property = fc.asyncProperty(ROUNDS, rounds =>
      runRounds(firstDate, rounds, succeededNames)
    );
    await fc.assert(property, { seed, numRuns: 3, endOnFailure: true });
    assert.deepEqual(succeededNames, new Set(Object.keys(OPERATIONS)));
  });
}
