import map from 'lodash/map.js';

import { enqueueWork } from '../../../src/actions/index.js';
import { clockOffsetMeasured, recordsWritten } from '../../../src/reducers/index.js';
import {
  selectDoseRound,
  selectLastGivenEntries,
  selectResidentEntries,
} from '../../../src/selectors/medication/index.js';
import { MONDAY, toLondonInstant, TUESDAY } from '../../server/medication/support.js';
import { createMemoryServer, startApp } from '../support/app.js';
import { addResidentWithOrder } from './support.js';

const NOW = toLondonInstant('00:10', TUESDAY);
const NIGHT_DOSE = { date: MONDAY, time: '23:30' };

const startOffline = async times => {
  const server = createMemoryServer();
  const { order, resident } = addResidentWithOrder(server, times);
  const { dispatch, getState, device, signInAs } = await startApp({ api: server.api });
  dispatch(clockOffsetMeasured(Date.parse(NOW) - Date.now()));
  await signInAs(server.addUser('nurse'));
  device.setNetwork(false);

  const queueEntry = fields => {
    const body = { medOrderId: order.id, result: 'given', recordedAt: NOW, ...fields };
    return dispatch(enqueueWork({ resource: 'mar-entries', path: '/mar-entries', body }));
  };
  return {
    dispatch,
    queueEntry,
    order,
    resident,
    addOrder: fields => {
      const record = server.database.saveRecord('med-orders', fields);
      dispatch(recordsWritten({ resource: 'med-orders', records: [record] }));
      return record;
    },
    getLastGiven: () => selectLastGivenEntries(getState(), order),
    listEntries: () => selectResidentEntries(getState(), resident.id),
    listRoundTimes: name => map(selectDoseRound(getState())[name], 'time'),
  };
};

test("the round after midnight still has the previous day's due and missed doses", async () => {
  const app = await startOffline(['01:00', '02:00', '23:00', '23:30']);
  expect(app.listRoundTimes('due')).toEqual(['23:30', '01:00']);
  expect(app.listRoundTimes('missed')).toEqual(['23:00']);
});

test('a queued dose leaves the round, and returns when its record is withdrawn', async () => {
  const app = await startOffline(['23:30']);
  await app.queueEntry({ ...NIGHT_DOSE, id: 'first' });
  expect(app.listRoundTimes('due')).toEqual([]);
  await app.queueEntry({ ...NIGHT_DOSE, id: 'second', correctsId: 'first', result: 'due' });
  expect(app.listRoundTimes('due')).toEqual(['23:30']);
});

test('a queued correction of a queued PRN dose is the same dose', async () => {
  const app = await startOffline([]);
  await app.queueEntry({ id: 'first' });
  await app.queueEntry({ id: 'second', correctsId: 'first', result: 'refused' });
  expect(app.listEntries()).toMatchObject([
    { doseId: 'first', status: 'corrected' },
    { doseId: 'first', status: 'current' },
  ]);
});

test('an entry that is both stored and still queued is listed once', async () => {
  const app = await startOffline([]);
  await app.queueEntry({ id: 'first' });
  const stored = { ...app.listEntries()[0], seq: 1, isUnsent: undefined };
  app.dispatch(recordsWritten({ resource: 'mar-entries', records: [stored] }));
  expect(app.listEntries()).toEqual([stored]);
});

test('a dose during an away period is in no part of the round', async () => {
  const app = await startOffline(['23:00', '23:30']);
  const awayPeriods = [{ from: toLondonInstant('22:00'), until: toLondonInstant('23:30') }];
  const records = [{ ...app.resident, awayPeriods }];
  app.dispatch(recordsWritten({ resource: 'residents', records }));
  expect([app.listRoundTimes('missed'), app.listRoundTimes('due')]).toEqual([[], ['23:30']]);
});

test.each([
  ['amlodipine', 'first'],
  ['Norvasc 5 mg', 'first'],
  ['Diltiazem', undefined],
])('a dose of %s on another order counts only if it is the same drug', async (drug, expectedId) => {
  const app = await startOffline([]);
  const { id: medOrderId } = app.addOrder({ ...app.order, id: 'stopped', drug, status: 'stopped' });
  await app.queueEntry({ id: 'first', medOrderId });
  expect(app.getLastGiven().otherOrderEntry?.id).toBe(expectedId);
});
