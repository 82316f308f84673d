import keyBy from 'lodash/keyBy.js';

import { addDays, countDaysBetween, getWeekStart, listDates } from '../../domain/index.js';
import { resolveShiftTimes } from '../../domain/scheduling/index.js';

// Each person's seven-day cycle of shift type codes, starting today.
const PATTERNS = {
  'Maple wing': {
    amara: 'EE--EEE',
    ines: 'LLLL--L',
    wen: '--NNNNN',
    grace: '--EELL-',
    owen: 'NN-----',
    tomas: 'EEE--EE',
    priya: 'L--LLLL',
    noor: 'NNNN--N',
    sam: '-LL-NN-',
    beth: '---EE--',
  },
  'Cedar wing': {
    lucja: 'EEE--EE',
    farid: 'LLLLL--',
    maeve: '---EELL',
    joel: 'E--EEEE',
    rosa: 'LLL--LL',
    kofi: '-EELL--',
  },
};

const planFirstWeek = async ({ staff, departments, facility, today }, weekStart) => {
  const typesByCode = keyBy((await staff.daniel.get('/shift-types')).items, 'code');
  for (const [departmentName, patterns] of Object.entries(PATTERNS)) {
    const departmentId = departments[departmentName].id;
    const minimumsByKey = {};
    for (const [key, pattern] of Object.entries(patterns)) {
      const { id: assigneeId, role } = staff[key];
      for (const date of listDates(weekStart, addDays(weekStart, 6))) {
        const type = typesByCode[pattern.at(countDaysBetween(today, date) % 7)];
        if (type) {
          const times = resolveShiftTimes({ ...type, date }, facility.timezone);
          await staff.daniel.post('/shifts', { departmentId, assigneeId, role, ...times });
          minimumsByKey[`${role} ${type.id}`] = { departmentId, role, shiftTypeId: type.id };
        }
      }
    }
    for (const minimum of Object.values(minimumsByKey)) {
      await staff.daniel.post('/staffing-minimums', { ...minimum, counts: Array(7).fill(1) });
    }
  }
};

const addRequests = async ({ staff, today }) => {
  const { daniel, amara, ines, grace, owen, tomas, priya, sam } = staff;
  const findShift = async (person, dayOffset) => {
    const date = addDays(today, dayOffset);
    return (await daniel.get(`/shifts?from=${date}&to=${date}&assigneeId=${person.id}`)).items.at(
      -1
    );
  };
  const postRequest = (person, body) => person.post('/shift-requests', body);
  const postTimeOff = (person, dayOffsets, note) => {
    const [from, to] = dayOffsets.map(offset => addDays(today, offset));
    return postRequest(person, { type: 'time_off', from, to, note });
  };
  const approveRequest = ({ id }) => daniel.post(`/shift-requests/${id}/approve`);

  await approveRequest(await postTimeOff(sam, [7, 8], 'Moving house'));
  await postTimeOff(priya, [10, 11], "My sister's wedding");
  const { id: droppedShiftId } = await findShift(grace, 4);
  await approveRequest(await postRequest(grace, { type: 'drop', shiftId: droppedShiftId }));
  await postRequest(owen, { type: 'pickup', shiftId: droppedShiftId });
  await postRequest(ines, {
    type: 'swap',
    shiftId: (await findShift(ines, 2)).id,
    targetUserId: amara.id,
    targetShiftId: (await findShift(amara, 5)).id,
    note: 'My son is in the school concert that evening',
  });
  await postRequest(tomas, { type: 'drop', sick: true, shiftId: (await findShift(tomas, 1)).id });
};

/** Four published weeks from two weeks ago, a draft week after them, and one of each request. */
export const loadSampleScheduling = async sample => {
  const { daniel } = sample.staff;
  const from = addDays(getWeekStart(sample.today, sample.facility.firstWeekday), -14);
  await planFirstWeek(sample, from);
  for (const dayOffset of [7, 14, 21, 28]) {
    const weeks = { sourceWeekStart: from, targetWeekStart: addDays(from, dayOffset) };
    await daniel.post('/shifts/copy-week', weeks);
  }
  await daniel.post('/shifts/publish', { from, to: addDays(from, 27) });
  await addRequests(sample);
};
