import { queryTable } from '../database/index.js';
import { formatCsv } from '../scheduling/tools/index.js';

const HEADER = [
  'Name',
  'Email',
  'Period start',
  'Period end',
  'Minutes',
  'Hours',
  'Minutes exported before',
  'Timesheet',
];

const listApprovedTimesheets = (context, { from, to }, period) => {
  const { db } = context;
  const exportedMinutes = db('timesheetExports')
    .where({ timesheetId: db.ref('timesheetRecords.id') })
    .whereNot({ period })
    .select(db.raw('coalesce(sum(minutes), 0)'))
    .as('exportedMinutes');
  return queryTable(context, 'timesheetRecords')
    .join('users', 'users.id', 'userId')
    .where({ status: 'approved' })
    .where('periodEnd', '>=', from)
    .whereBetween('periodStart', [from, to])
    .orderBy(['name', 'email', 'start'])
    .select('timesheetRecords.id', 'periodStart', 'periodEnd', 'totalMinutes')
    .select('name', 'email', exportedMinutes);
};

const getPayableMinutes = ({ totalMinutes, exportedMinutes }) => totalMinutes - exportedMinutes;

const recordExport = ({ db, facility }, period, timesheets) =>
  db.raw(
    `insert into timesheet_exports (facility_id, period, timesheet_id, minutes)
     select ?, ?, * from unnest(cast(? as uuid[]), cast(? as integer[]))
     on conflict (timesheet_id, period) do update set minutes = excluded.minutes
     where timesheet_exports.minutes <> excluded.minutes`,
    [facility.id, period, timesheets.map(({ id }) => id), timesheets.map(getPayableMinutes)]
  );

const toCsvRow = timesheet => {
  const { id, name, email, periodStart, periodEnd, exportedMinutes } = timesheet;
  const minutes = getPayableMinutes(timesheet);
  const hours = (minutes / 60).toFixed(2);
  return [name, email, periodStart, periodEnd, minutes, hours, exportedMinutes, id].map(String);
};

/**
 * The approved timesheets that start in the pay period. After the periods change, a timesheet can
 * start in an old and a new one, so the minutes that another period exported are subtracted.
 */
export const buildTimesheetCsv = async (context, dates) => {
  const period = `[${dates.from},${dates.to}]`;
  const timesheets = await listApprovedTimesheets(context, dates, period);
  await recordExport(context, period, timesheets);
  return formatCsv([HEADER, ...timesheets.map(toCsvRow)]);
};
