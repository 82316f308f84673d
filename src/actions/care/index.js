import { readClock } from '../../selectors/index.js';
import { enqueueWork } from '../queue.js';

/** Queues `log`, which has `id`, `outcome` and `note`, with the current time. */
export const logIntervention = (resident, intervention, log) => (dispatch, getState) => {
  const { id, text, carePlanId } = intervention;
  return dispatch(
    enqueueWork({
      resource: 'intervention-logs',
      path: '/intervention-logs',
      body: { ...log, interventionId: id, interventionText: text, at: readClock(getState()) },
      carePlanId,
      // No log depends on another, so a refused one holds none back.
      dependencyKey: log.id,
      label: { key: 'interventions.queueLabel', values: { name: resident.name, text } },
    })
  );
};
