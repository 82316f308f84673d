import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import sortBy from 'lodash/sortBy.js';
import { randomUUID } from 'node:crypto';

import { findAwayPeriod } from '../../domain/care/index.js';
import { findAllergyMatches, listScheduledDoses } from '../../domain/care/medication/index.js';
import {
  addDays,
  addMinutes,
  getLocalTime,
  listDates,
  resolveWallTime,
} from '../../domain/index.js';

const HISTORY_DAY_COUNT = 2;

// Fictional prescriptions, not clinical guidance.
const REGULAR_ORDERS = [
  { drug: 'Amlodipine', dose: '5 mg', times: ['08:00'] },
  { drug: 'Atorvastatin', dose: '20 mg', times: ['21:00'] },
  { drug: 'Metformin', dose: '500 mg', times: ['08:00', '17:00'], instructions: 'With a meal' },
  { drug: 'Colecalciferol', dose: '20,000 units', times: ['12:00'], weekdays: [1] },
  { drug: 'Donepezil', dose: '10 mg', times: ['21:00'] },
  { drug: 'Apixaban', dose: '2.5 mg', times: ['08:00', '20:00'] },
  { drug: 'Ferrous sulfate', dose: '200 mg', times: ['12:00'], intervalDays: 2 },
];

const PRN_ORDER = {
  drug: 'Paracetamol',
  dose: '1 g',
  prn: true,
  minIntervalMinutes: 240,
  maxDosesPerDay: 4,
  instructions: 'For pain or fever',
};

/** Orders with a dose in the current hour, so that a round is due whenever the sample loads. */
const listRoundOrders = ({ now, facility, staff }) => {
  const listTimes = (...hourOffsets) =>
    hourOffsets.map(offset => {
      const hour = (Number(getLocalTime(now, facility.timezone).slice(0, 2)) + offset) % 24;
      return `${String(hour).padStart(2, '0')}:00`;
    });
  const delegateIds = [staff.tomas.id, staff.priya.id];
  return [
    {
      drug: 'Nitrofurantoin',
      dose: '50 mg',
      times: listTimes(0, 6, 12, 18),
      instructions: 'With food',
    },
    {
      drug: 'Carmellose 0.5%',
      dose: '1 drop',
      route: 'Both eyes',
      times: listTimes(0, 12),
      delegateIds,
    },
    { drug: 'Gabapentin', dose: '100 mg', times: listTimes(0, 8, 16) },
    { drug: 'Lactulose', dose: '15 ml', times: listTimes(0, 12), delegateIds },
  ];
};

export const loadSampleMedication = async sample => {
  const { server, facility, staff, now, today } = sample;
  const { items } = await staff.amara.get('/residents?status=active');
  const residents = sortBy(items, 'name');
  const residentsById = keyBy(residents, 'id');
  const startDate = addDays(today, -HISTORY_DAY_COUNT);
  const roundOrders = listRoundOrders(sample);

  server.clock.set(resolveWallTime(startDate, '00:00', facility.timezone));
  const bodies = residents.flatMap((resident, index) =>
    [
      REGULAR_ORDERS[index % REGULAR_ORDERS.length],
      REGULAR_ORDERS[(index + 2) % REGULAR_ORDERS.length],
      roundOrders[index % (roundOrders.length + 2)],
      PRN_ORDER,
    ]
      .filter(fields => fields && findAllergyMatches(resident.allergies, fields.drug).length === 0)
      .map(fields => ({
        residentId: resident.id,
        route: 'By mouth',
        prn: false,
        times: [],
        startDate,
        ...fields,
      }))
  );
  const orders = await Promise.all(bodies.map(body => staff.amara.post('/med-orders', body)));

  const recordDose = (nurse, { order, date, time }, fields) =>
    nurse.post('/mar-entries', {
      id: randomUUID(),
      medOrderId: order.id,
      date,
      time,
      result: 'given',
      recordedAt: server.clock.now(),
      ...fields,
    });

  const pastDoses = listDates(startDate, today)
    .flatMap(date => orders.flatMap(order => listScheduledDoses(order, date, facility.timezone)))
    .filter(
      ({ order, scheduledAt, missedAt }) =>
        missedAt <= now && !findAwayPeriod(residentsById[order.residentId], scheduledAt)
    );
  // The latest dose gets no record, so it shows as missed.
  const recordedDoses = sortBy(pastDoses, 'scheduledAt').slice(0, -1);
  const [refusedDose, doubledDose] = recordedDoses.slice(-2);
  const refusal = { result: 'refused', note: 'Felt sick. Offered again later and declined.' };

  for (const [scheduledAt, doses] of Object.entries(groupBy(recordedDoses, 'scheduledAt'))) {
    server.clock.set(addMinutes(scheduledAt, 7));
    const nurse = doses[0].time < '15:00' ? staff.amara : staff.ines;
    await Promise.all(doses.map(dose => recordDose(nurse, dose, dose === refusedDose && refusal)));
  }

  server.clock.set(addMinutes(doubledDose.scheduledAt, 20));
  await recordDose(staff.grace, doubledDose).catch(error => {
    if (error.code !== 'dose_already_recorded') throw error;
  });
  server.clock.set(addMinutes(now, -95));
  await recordDose(staff.ines, { order: orders.find(order => order.prn) }, { note: 'Knee pain' });
};
