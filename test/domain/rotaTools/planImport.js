import { createWorkloads, getWallTimes } from '../../../domain/scheduling/index.js';
import { planRotaImport, readRota } from '../../../domain/scheduling/tools/index.js';
import { FACILITY } from './generateRota.js';

const RECORDS = {
  today: '2027-09-20',
  users: Object.entries({
    ines: 'Inés Duarte',
    wen: 'Wen Zhao',
    sam1: 'Sam Reyes',
    sam2: 'Sam Reyes',
  }).map(([id, name]) => ({
    id,
    name,
    email: `${id}@example.org`,
    role: 'nurse',
    active: true,
    departmentIds: ['maple'],
  })),
  departments: [{ id: 'maple', name: 'Maple wing' }],
  shiftTypes: [
    { id: 'early', name: 'Early', code: 'E', startTime: '07:00', endTime: '15:00' },
    { id: 'late', name: 'Late', code: 'L', startTime: '15:00', endTime: '23:00' },
    { id: 'night', name: 'Night', code: 'N', startTime: '23:00', endTime: '07:00' },
  ],
};
export const LIST_HEADER = 'Date|Start|End|Name';

/** Each line is a row with "|" between its cells. `answersByKey` answers the questions. */
export const planImport = (lines, answersByKey = {}) => {
  const rows = lines.map(line => (line ? line.split('|') : []));
  const answers = Object.entries(answersByKey).map(([key, value]) => ({ key, value }));
  const workloads = createWorkloads({ ...RECORDS, facility: FACILITY, shifts: [], timeOff: [] });
  const rota = readRota({ rows, answers, departmentId: 'maple' }, RECORDS);
  const plan = planRotaImport(rota, {
    facility: FACILITY,
    storedShifts: [],
    importedShifts: [],
    workloads,
  });
  return {
    ...plan,
    shifts: plan.items.map(({ shift }) =>
      [shift.assigneeId ?? 'open', ...Object.values(getWallTimes(shift, FACILITY.timezone))].join(
        ' '
      )
    ),
    problems: plan.problems.map(({ code, row, column }) => [code, row, column]),
  };
};
