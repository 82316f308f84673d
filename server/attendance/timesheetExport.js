import { queryTable } from '../database/index.js';
import { formatCsv } from '../scheduling/tools/index.js';

const HEADER = ['Name', 'Email', 'Period start', 'Period end', 'Minutes', 'Hours', 'Timesheet'];

/** The approved timesheets that start in the period, so that each is in exactly one export. */
export const buildTimesheetCsv = async (context, { from, to }) => {
  const timesheets = await queryTable(context, 'timesheetRecords')
    .join('users', 'users.id', 'userId')
    .where({ status: 'approved' })
    .where('periodEnd', '>=', from)
    .whereBetween('periodStart', [from, to])
    .orderBy(['name', 'email', 'start'])
    .select('timesheetRecords.*', 'name', 'email');

  const rows = timesheets.map(({ id, name, email, periodStart, periodEnd, totalMinutes }) => {
    const hours = (totalMinutes / 60).toFixed(2);
    return [name, email, periodStart, periodEnd, String(totalMinutes), hours, id];
  });
  return formatCsv([HEADER, ...rows]);
};
