import { BLOCK_ERRORS } from '../../domain/scheduling/index.js';
import { closeExpiredRequests, releaseDeactivatedUser } from './maintenance.js';
import { deleteOldNotices } from './notices.js';
import { requestRoutes } from './requestRoutes.js';
import { settingRoutes } from './settingRoutes.js';
import { shiftRoutes } from './shiftRoutes.js';
import { addDefaultShiftTypes } from './shiftTypes.js';

export { saveDraftBatch } from './planning.js';
export {
  getSpan,
  listOnShiftUserIds,
  lockRota,
  queryOverlappingShifts,
  queryShiftsStarting,
} from './rota.js';
export { loadChecks, saveShifts } from './shiftWrites.js';
export { loadWorkloads } from './workloads.js';

const defineTypeConflict = (field, description = field) => ({
  status: 409,
  code: 'shift_type_exists',
  message: `Another shift type has the same ${description}`,
  details: { field },
});

export const createSchedulingArea = () => ({
  routes: [...shiftRoutes, ...requestRoutes, ...settingRoutes],
  hooks: { onFacilityChange: addDefaultShiftTypes, onUserChange: releaseDeactivatedUser },
  tasks: { closeExpiredRequests, deleteOldNotices },
  schedules: [
    { task: 'closeExpiredRequests', match: '* * * * *' },
    { task: 'deleteOldNotices', match: '41 3 * * *' },
  ],
  constraintErrors: {
    shifts_overlap: BLOCK_ERRORS.overlap,
    shift_requests_time_off: {
      status: 409,
      code: 'time_off_overlap',
      message: "from and to overlap the requester's pending or approved time off",
    },
    shift_types_name: defineTypeConflict('name'),
    shift_types_code: defineTypeConflict('code'),
    shift_types_times: defineTypeConflict('startTime', 'startTime and endTime'),
  },
});
