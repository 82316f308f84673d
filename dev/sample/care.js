import { randomUUID } from 'node:crypto';

import { addDays, addMinutes, resolveWallTime } from '../../domain/index.js';
import { SAMPLE_APPOINTMENTS, SAMPLE_PLANS, SAMPLE_RESIDENTS } from './careRecords.js';

const ADMISSION_DAY_OFFSET = -40;
const LOG_DAY_OFFSETS = [-2, -1, 0];
const LOG_TIMES = { daily: ['10:15'], shift: ['06:10', '11:40', '19:20'], weekly: [], prn: [] };
const LOG_OUTCOMES = [
  ...Array(7).fill({ outcome: 'done' }),
  { outcome: 'done_note', note: 'Needed more prompting than usual.' },
  { outcome: 'done' },
  { outcome: 'not_done', note: 'Asleep. Handed over to try again later.' },
];

const getInstant = ({ today, facility }, dayOffset, time) =>
  resolveWallTime(addDays(today, dayOffset), time, facility.timezone);

const addResidents = async ({ staff, departments }) => {
  const residentIds = {};
  for (const [name, departmentName, room, dob, allergies] of SAMPLE_RESIDENTS) {
    const resident = await staff.amara.post('/residents', {
      name,
      room,
      dob,
      departmentId: departments[departmentName].id,
      allergies: allergies ?? [],
      noKnownAllergies: allergies?.length === 0,
    });
    residentIds[name] = resident.id;
  }
  return residentIds;
};

const addPlan = async (
  { staff, today },
  residentId,
  { diagnosis, goals, reviewDayOffset, interventions }
) => {
  const [diagnosisCode, diagnosisTitle] = diagnosis;
  const { related } = await staff.amara.post('/care-plans', {
    residentId,
    diagnosisCode,
    diagnosisTitle,
    goals,
    reviewDate: addDays(today, reviewDayOffset),
    interventions: interventions.map(([frequency, text]) => ({ frequency, text })),
  });
  return related.interventions;
};

const addLogs = (sample, interventions) => {
  const authors = [sample.staff.tomas, sample.staff.priya, sample.staff.beth];
  const logs = interventions.flatMap(({ id, frequency }) =>
    LOG_DAY_OFFSETS.flatMap(offset =>
      LOG_TIMES[frequency].map(time => getInstant(sample, offset, time))
    )
      // The last three hours stay unrecorded, so that some care is due.
      .filter(at => at < addMinutes(sample.now, -180))
      .map(at => ({ id: randomUUID(), interventionId: id, at }))
  );
  return Promise.all(
    logs.map((log, index) =>
      authors[index % authors.length].post('/intervention-logs', {
        ...log,
        ...LOG_OUTCOMES[index % LOG_OUTCOMES.length],
      })
    )
  );
};

const addAppointments = async (sample, residentIds) => {
  const { staff, today } = sample;
  for (const [name, dayOffset, time, type, place, followUpDayOffset] of SAMPLE_APPOINTMENTS) {
    const { id } = await staff.ines.post('/appointments', {
      residentId: residentIds[name],
      type,
      place,
      start: getInstant(sample, dayOffset, time),
      followUpDate: followUpDayOffset && addDays(today, followUpDayOffset),
    });
    if (dayOffset < 0) await staff.ines.patch(`/appointments/${id}`, { status: 'done' });
  }
};

export const loadSampleCare = async sample => {
  const { server, staff, now } = sample;
  server.clock.set(getInstant(sample, ADMISSION_DAY_OFFSET, '10:00'));
  const residentIds = await addResidents(sample);
  const interventions = await Promise.all(
    SAMPLE_PLANS.map(plan => addPlan(sample, residentIds[plan.residentName], plan))
  );

  server.clock.set(getInstant(sample, -9, '14:00'));
  await staff.amara.patch(`/residents/${residentIds['Leonard Frost']}`, {
    version: 1,
    status: 'discharged',
  });

  server.clock.set(addMinutes(now, -5 * 60));
  await staff.amara.post(`/residents/${residentIds['Stanley Kowalski']}/away`, {
    until: getInstant(sample, 1, '17:00'),
  });

  server.clock.set(now);
  await addLogs(sample, interventions.flat());
  await addAppointments(sample, residentIds);
};
