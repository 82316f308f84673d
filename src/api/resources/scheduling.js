import { addDays, hasPermission, toInstant } from '../../../domain/index.js';
import { getOfflineRange } from '../../../domain/scheduling/index.js';

const isManager = user => hasPermission(user, 'shifts.manage');

// The server limits staff to their departments. A manager may read every one, so asks for less.
const listShiftQueries = ({ user, facility, today }) => {
  const range = getOfflineRange(today, facility);
  if (!isManager(user) || user.departmentIds.length === 0) return [range];
  return [
    ...user.departmentIds.map(departmentId => ({ ...range, departmentId })),
    { ...range, assigneeId: user.id },
    { ...range, status: 'open' },
    { from: today, to: addDays(today, 1) },
  ];
};

export const schedulingResources = [
  { name: 'shifts', getWorkingSet: listShiftQueries },
  {
    name: 'shift-requests',
    getWorkingSet: ({ facility, today }) => [
      { status: 'pending' },
      { status: 'approved', timeOffFrom: today },
      { decidedFrom: toInstant(getOfflineRange(today, facility).from) },
    ],
  },
  {
    name: 'time-off',
    getWorkingSet: ({ facility, today }) => [{ from: getOfflineRange(today, facility).from }],
  },
  { name: 'shift-types' },
  { name: 'staffing-minimums', getWorkingSet: ({ user }) => (isManager(user) ? [{}] : []) },
  { name: 'schedule-notices' },
];
