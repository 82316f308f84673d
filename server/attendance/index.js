import { entryRoutes } from './entryRoutes.js';
import { timesheetRoutes } from './timesheetRoutes.js';
import { deleteOutdatedDrafts } from './timesheetDrafts.js';

export const createAttendanceArea = () => ({
  routes: [...entryRoutes, ...timesheetRoutes],
  hooks: { onFacilityChange: deleteOutdatedDrafts },
  constraintErrors: {
    time_entries_overlap: {
      status: 409,
      code: 'entry_overlap',
      message: 'clockIn to clockOut overlaps another time entry of this user',
    },
  },
});
