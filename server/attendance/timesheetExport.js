import Papa from 'papaparse';

import { queryTable } from '../database/index.js';

const HEADER = ['Name', 'Email', 'Period start', 'Period end', 'Minutes', 'Hours', 'Timesheet'];
// Excel reads a file as UTF-8 only if it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;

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
    return [name, email, periodStart, periodEnd, totalMinutes, hours, id];
  });
  const csv = Papa.unparse([HEADER, ...rows], { quotes: true, escapeFormulae: FORMULA_PATTERN });
  return BYTE_ORDER_MARK + csv;
};
