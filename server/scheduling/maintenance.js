// What scheduling does when time passes or another area changes something.
import { isRequestExpired, reassignShift } from '../../domain/scheduling/index.js';
import { queryTable } from '../database/index.js';
import { closeRequests, queryPendingRequests, whereParty } from './requestOutcomes.js';
import { lockRota } from './rota.js';
import { saveShifts } from './shiftWrites.js';

export const closeExpiredRequests = async context => {
  const { db: database, now } = context;
  const facilityIds = database('shiftRequests').where({ status: 'pending' }).select('facilityId');
  for (const facility of await database('facilities').whereIn('id', facilityIds)) {
    await database.transaction(async db => {
      const facilityContext = { ...context, db, facility };
      await lockRota(facilityContext);
      const requests = await queryPendingRequests(facilityContext);
      const expired = requests.filter(request => isRequestExpired(request, now, facility.timezone));
      await closeRequests(facilityContext, expired, 'expired');
    });
  }
};

/** Closes a deactivated person's requests and opens their future shifts. */
export const releaseDeactivatedUser = async (context, { before, after }) => {
  if (!before?.active || after.active) return;
  await lockRota(context);
  const requests = await queryPendingRequests(context).modify(whereParty, after.id);
  await closeRequests(context, requests, 'deactivated');
  const shifts = await queryTable(context, 'shifts')
    .where({ assigneeId: after.id, status: 'assigned' })
    .where('start', '>', context.now);
  const changes = shifts.map(shift => reassignShift(shift, null));
  await saveShifts(context, 'deactivate', changes);
};
