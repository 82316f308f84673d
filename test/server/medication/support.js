import { randomUUID } from 'node:crypto';

import { resolveWallTime } from '../../../domain/index.js';

export const MONDAY = '2027-10-04';
export const TUESDAY = '2027-10-05';

export const toLondonInstant = (time, date = MONDAY) =>
  resolveWallTime(date, time, 'Europe/London');

/** A facility with a nurse and a resident, at 07:00 on Monday. Doses default to Monday's 09:00. */
export const createWard = async (server, residentFields = {}) => {
  const setClock = (time, date) => server.clock.set(toLondonInstant(time, date));
  setClock('07:00');
  const site = await server.createFacility();
  const nurse = await site.addUser('nurse', { name: 'Amara Okoye' });
  const resident = await nurse.post('/residents', {
    name: 'Margaret Ellis',
    room: '12',
    dob: '1938-03-01',
    allergies: [],
    ...residentFields,
  });
  const residentPath = `/residents/${resident.id}`;
  const entriesPath = `/mar-entries?residentId=${resident.id}`;
  const listDoses = async (date = MONDAY) => (await nurse.get(`${entriesPath}&date=${date}`)).items;

  return {
    ...site,
    nurse,
    resident,
    setClock,
    listDoses,
    listResults: async date => (await listDoses(date)).map(dose => `${dose.time} ${dose.result}`),
    listEntries: async () => (await nurse.get(entriesPath)).items,
    addOrder: (fields, author = nurse) =>
      author.post('/med-orders', {
        residentId: resident.id,
        drug: 'Amlodipine',
        dose: '5 mg',
        route: 'By mouth',
        times: fields?.prn ? [] : ['09:00'],
        startDate: MONDAY,
        prn: false,
        ...fields,
      }),
    changeOrder: ({ id, version }, fields) =>
      nurse.patch(`/med-orders/${id}`, { version, ...fields }),
    changeResident: async fields => {
      const { version } = await nurse.get(residentPath);
      return nurse.patch(residentPath, { version, ...fields });
    },
    recordDose: (order, fields, author = nurse) =>
      author.post('/mar-entries', {
        id: randomUUID(),
        medOrderId: order.id,
        ...(!order.prn && { date: MONDAY, time: order.times[0] }),
        result: 'given',
        recordedAt: server.clock.now(),
        ...fields,
      }),
  };
};
