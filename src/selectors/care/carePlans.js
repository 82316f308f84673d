import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';

import { getInterventionStatus, getPeriodStarts } from '../../../domain/care/index.js';
import { selectQueuedWork } from '../queue.js';
import { selectIsLoaded, selectRecords } from '../records.js';
import { selectOwnShifts } from '../scheduling/index.js';
import { selectNow, selectTimezone } from '../session.js';

/** Sorted by review date, so that overdue reviews come first. */
export const selectCarePlansByStatus = createSelector(
  [state => selectRecords(state, 'care-plans'), (state, status) => status],
  (plans, status) =>
    sortBy(
      plans.filter(plan => plan.status === status),
      ['reviewDate', 'diagnosisTitle', 'id']
    )
);

const toQueuedLog = ({ body, carePlanId, userId, status }) => ({
  ...body,
  carePlanId,
  userId,
  effectiveAt: body.at,
  flags: [],
  queueStatus: status,
});

/** Stored and queued logs, oldest first. A queued one has `queueStatus`. */
export const selectInterventionLogs = createSelector(
  [
    state => selectRecords(state, 'intervention-logs'),
    state => selectQueuedWork(state, 'intervention-logs'),
  ],
  (logs, queueItems) => sortBy(unionBy(logs, queueItems.map(toQueuedLog), 'id'), 'effectiveAt')
);

const selectLatestLogs = createSelector([selectInterventionLogs], logs =>
  keyBy(logs, 'interventionId')
);

const selectInterventionGroups = createSelector(
  [state => selectRecords(state, 'interventions')],
  interventions => {
    const current = interventions.filter(({ removed }) => !removed);
    return groupBy(sortBy(current, 'position'), 'carePlanId');
  }
);

const selectPeriodStarts = createSelector(
  [selectNow, selectTimezone, selectOwnShifts],
  getPeriodStarts
);

/** A plan's interventions in order, with their `latestLog` and `status`. */
export const selectPlanInterventions = createSelector(
  [
    (state, carePlanId) => selectInterventionGroups(state)[carePlanId],
    selectLatestLogs,
    state => selectPeriodStarts(state),
  ],
  (interventions, latestLogs, periodStarts) =>
    map(interventions, intervention => {
      const latestLog = latestLogs[intervention.id];
      const status = getInterventionStatus(intervention, latestLog, periodStarts);
      return { ...intervention, latestLog, status };
    })
);

/** A table that care plans still lack. Without the logs, care that was done would show as due. */
export const selectUnloadedPlanResource = state =>
  ['residents', 'care-plans', 'interventions', 'intervention-logs'].find(
    resource => !selectIsLoaded(state, resource)
  );
