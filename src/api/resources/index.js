import { accountResources } from './accounts.js';
import { attendanceResources } from './attendance.js';
import { careResources } from './care.js';
import { medicationResources } from './medication.js';
import { schedulingResources } from './scheduling.js';
import { supplyResources } from './supplies.js';

/**
 * The resources that have an entity table on the phone.
 * - `name` is the list route's path and the name in `records.changed`.
 * - `getWorkingSet({ user, facility, today })` lists the queries whose results are kept for
 *   offline use. Without it, the whole list is kept.
 */
export const RESOURCES = [
  ...accountResources,
  ...schedulingResources,
  ...attendanceResources,
  ...careResources,
  ...medicationResources,
  ...supplyResources,
];
