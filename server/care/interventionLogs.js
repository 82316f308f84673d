import pick from 'lodash/pick.js';

import { listLogFlags } from '../../domain/care/index.js';
import { getRecord, insertRecord, queryTable } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { filterByDates, isRepeatedCreate, listCarePage } from './queries.js';

/** Stores the log whatever has since happened to its plan. A resend returns the stored log. */
export const createInterventionLog = async (context, body) => {
  const { user, now } = context;
  if (await isRepeatedCreate(context, 'interventionLogs', pick(body, 'id', 'interventionId'))) {
    return getRecord(context, 'interventionLogs', body.id);
  }
  const intervention = await getRecord(context, 'interventions', body.interventionId);
  const plan = await getRecord(context, 'carePlans', intervention.carePlanId);
  const log = { interventionText: intervention.text, ...body, note: body.note || null };
  const record = await insertRecord(context, 'interventionLogs', {
    ...log,
    carePlanId: plan.id,
    userId: user.id,
    receivedAt: now,
    flags: listLogFlags({ log, intervention, plan, now }),
  });
  await publishChange(context, 'intervention-logs', [record.id]);
  return record;
};

export const listInterventionLogs = (context, query) => {
  const logs = queryTable(context, query.latest ? 'latestInterventionLogs' : 'interventionLogs')
    .where(pick(query, 'carePlanId', 'interventionId'))
    .modify(filterByDates, 'effectiveAt', query, context.facility.timezone);
  const orderBy = query.latest ? ['interventionId'] : ['effectiveAt', 'id'];
  return listCarePage(logs, query, orderBy);
};
