import { randomUUID } from 'node:crypto';

import { carePlanChangeSchema } from '../../domain/care/index.js';
import { createNotFoundError, parseBody } from '../../domain/index.js';
import { getRecord } from '../database/index.js';
import { lockCarePlan, updateCarePlan } from './carePlans.js';

// The write is an edit of the plan, so that an editor opened before it gets a version conflict.
const saveIntervention = async (context, carePlanId, id, fields) => {
  const { plan, interventions } = await lockCarePlan(context, carePlanId);
  const current = interventions.filter(({ removed }) => !removed);
  const items = current.some(item => item.id === id)
    ? current.map(item => (item.id === id ? { ...item, ...fields } : item))
    : [...current, { id, ...fields }];
  const change = parseBody(carePlanChangeSchema, { version: plan.version, interventions: items });
  await updateCarePlan(context, carePlanId, change);
  return getRecord(context, 'interventions', id);
};

export const createIntervention = (context, { id = randomUUID(), carePlanId, ...fields }) =>
  saveIntervention(context, carePlanId, id, fields);

export const updateIntervention = async (context, id, fields) => {
  const { carePlanId, removed } = await getRecord(context, 'interventions', id);
  if (removed) throw createNotFoundError('interventions', id);
  return saveIntervention(context, carePlanId, id, fields);
};
