import { createSelector } from '@reduxjs/toolkit';
import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';

import { getInterventionStatus, getPeriodStarts } from '../../../domain/care/index.js';
import { selectQueuedWork } from '../queue.js';
import { selectRecords } from '../records.js';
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

/** Each plan's interventions in order, with their `latestLog` and `status`. */
export const selectInterventionsByPlanId = createSelector(
  [selectInterventionGroups, selectLatestLogs, selectNow, selectTimezone, selectOwnShifts],
  (groups, latestLogs, now, timezone, ownShifts) => {
    const periodStarts = getPeriodStarts(now, timezone, ownShifts);
    const addStatus = intervention => {
      const latestLog = latestLogs[intervention.id];
      const status = getInterventionStatus(intervention, latestLog, periodStarts);
      return { ...intervention, latestLog, status };
    };
    return mapValues(groups, interventions => interventions.map(addStatus));
  }
);
