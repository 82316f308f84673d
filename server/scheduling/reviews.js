import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';

import { addDays, listDates } from '../../domain/index.js';
import { getShiftDates, listCoverEffects, reviewPeople } from '../../domain/scheduling/index.js';
import { loadApprovalChanges } from './decisions.js';
import { loadCoverPlan } from './planning.js';
import { getVisibleRequest } from './requestReads.js';
import { getSpan, listSickShiftIds } from './rota.js';
import { loadWorkloads } from './workloads.js';

/** What approving a pending request would do to its shifts, its people and cover. */
export const reviewRequest = async (context, id) => {
  const { facility } = context;
  const request = await getVisibleRequest(context, id);
  const changes = request.status === 'pending' ? await loadApprovalChanges(context, request) : [];
  if (changes.length === 0) return { people: [], coverEffects: [] };

  const shifts = changes.map(({ before }) => before);
  const partyIds = compact([request.requesterId, request.targetUserId]);
  const workloads = await loadWorkloads(context, getSpan(shifts), partyIds);

  // A morning shift can cover the end of the previous date's night.
  const dates = shifts
    .map(shift => getShiftDates(shift, facility.timezone))
    .flatMap(({ from, to }) => listDates(addDays(from, -1), to));
  const departmentIds = uniq(shifts.map(shift => shift.departmentId));
  const plan = await loadCoverPlan(context, uniq(dates).sort(), filter =>
    filter.whereIn('departmentId', departmentIds)
  );
  const sickShiftIds = await listSickShiftIds(context);
  return {
    people: reviewPeople(partyIds, workloads, changes, facility),
    coverEffects: listCoverEffects({ ...plan, sickShiftIds }, changes),
  };
};
