export {
  getSpan,
  listOnShiftUserIds,
  listSickShiftIds,
  loadWorkloads,
  lockRota,
  queryOverlappingShifts,
  queryShiftsStarting,
} from './rota.js';
export { saveShifts } from './shiftWrites.js';

export const createSchedulingArea = () => ({ routes: [] });
