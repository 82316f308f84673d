import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';

import { ApiError, assertVersion } from '../../domain/index.js';
import { recordAudit } from '../accounts/index.js';
import { getRecord, insertRecord, queryTable, updateRecord } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { hasChanges, INITIAL_VERSION, isRepeatedCreate } from './queries.js';
import { assertResidentActive, lockResident } from './residents.js';

const listInterventions = (context, carePlanId) =>
  queryTable(context, 'interventions').where({ carePlanId }).orderBy(['position', 'id']);

/** The plan is read first, so its `version` is never newer than the interventions returned. */
export const getCarePlan = async (context, id) => {
  const plan = await getRecord(context, 'carePlans', id);
  return { ...plan, interventions: await listInterventions(context, id).where({ removed: false }) };
};

/** Locks the plan through its resident, and reads it with all its interventions. */
export const lockCarePlan = async (context, id) => {
  const { residentId } = await getRecord(context, 'carePlans', id);
  const resident = await lockResident(context, residentId);
  const plan = await getRecord(context, 'carePlans', id);
  return { resident, plan, interventions: await listInterventions(context, id) };
};

/** Makes `items` the plan's interventions. A `stored` one that no item's id names is removed. */
const replaceInterventions = async (context, carePlanId, stored, items) => {
  const itemIds = map(items, 'id').filter(Boolean);
  if (new Set(itemIds).size < itemIds.length) {
    throw new ApiError(422, 'invalid_input', 'interventions has two items with the same id');
  }
  await queryTable(context, 'interventions')
    .where({ carePlanId, removed: false })
    .whereNotIn('id', itemIds)
    .update({ removed: true });
  for (const [position, { id, text, frequency }] of items.entries()) {
    const values = { carePlanId, text, frequency, position, removed: false };
    const before = stored.find(intervention => intervention.id === id);
    if (!before) {
      await insertRecord(context, 'interventions', { id, ...values, createdAt: context.now });
    } else if (hasChanges(before, values)) {
      await updateRecord(context, 'interventions', id, values);
    }
  }
  return listInterventions(context, carePlanId);
};

const completePlanChange = async (context, before, plan, interventions) => {
  const after = { ...plan, interventions };
  await recordAudit(context, 'care-plans', before ? 'update' : 'create', { before, after });
  await publishChange(context, 'care-plans', [plan.id]);
  await publishChange(context, 'interventions', map(interventions, 'id'));
  // Phones dropped the closed plan's latest logs, without which its interventions show as due.
  if (before?.status === 'closed') await publishChange(context, 'intervention-logs');
  return { ...plan, related: { interventions } };
};

export const updateCarePlan = async (context, id, { version, interventions: items, ...fields }) => {
  const { resident, plan, interventions: stored } = await lockCarePlan(context, id);
  assertVersion(plan, version);
  if (fields.status === 'active') assertResidentActive(resident);
  else if (plan.status === 'closed') {
    throw new ApiError(409, 'care_plan_closed', `Care plan ${id} has status closed`);
  }

  const interventions = items ? await replaceInterventions(context, id, stored, items) : stored;
  if (!hasChanges(plan, fields) && isEqual(interventions, stored)) {
    return { ...plan, related: { interventions } };
  }
  const updated = await updateRecord(context, 'carePlans', id, { ...fields, version: version + 1 });
  return completePlanChange(context, { ...plan, interventions: stored }, updated, interventions);
};

export const createCarePlan = async (context, { id, residentId, ...content }) => {
  if (await isRepeatedCreate(context, 'carePlans', { id, residentId })) {
    return updateCarePlan(context, id, { ...content, version: INITIAL_VERSION });
  }
  assertResidentActive(await lockResident(context, residentId));
  const { interventions: items = [], ...fields } = content;
  const plan = await insertRecord(context, 'carePlans', { id, residentId, ...fields });
  const interventions = await replaceInterventions(context, plan.id, [], items);
  return completePlanChange(context, null, plan, interventions);
};

export const closeResidentPlans = async (context, residentId) => {
  const plans = await queryTable(context, 'carePlans').where({ residentId, status: 'active' });
  for (const { id, version } of plans) {
    await updateCarePlan(context, id, { version, status: 'closed' });
  }
};
