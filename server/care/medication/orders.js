import difference from 'lodash/difference.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import pick from 'lodash/pick.js';
import union from 'lodash/union.js';

import {
  appendVersion,
  assertValidTerms,
  findAllergyMatches,
  isOrderOpen,
  toTerms,
} from '../../../domain/care/medication/index.js';
import {
  ApiError,
  assertVersion,
  createNotFoundError,
  getLocalDate,
} from '../../../domain/index.js';
import { recordAudit } from '../../accounts/index.js';
import { getRecord, insertRecord, queryTable, updateRecord } from '../../database/index.js';
import { publishChange } from '../../live/index.js';
import { assertResidentActive, lockResident } from '../residents.js';

/** The resident's row lock serializes their orders and doses with allergy changes and discharge. */
export const lockOrder = async (context, id) => {
  const { residentId } = await getRecord(context, 'medOrders', id);
  const resident = await lockResident(context, residentId);
  return { resident, order: await getRecord(context, 'medOrders', id) };
};

const getToday = ({ now, facility }) => getLocalDate(now, facility.timezone);

const completeOrderChange = async (context, action, change) => {
  await recordAudit(context, 'med-orders', action, change);
  await publishChange(context, 'med-orders', [change.after.id]);
  return change.after;
};

const saveOrder = async (context, action, before, changes) => {
  const values = { ...changes, updatedAt: context.now, version: before.version + 1 };
  const after = await updateRecord(context, 'medOrders', before.id, values);
  return completeOrderChange(context, action, { before, after });
};

const stopOrder = (context, order) =>
  saveOrder(context, 'stop', order, { status: 'stopped', stoppedAt: context.now });

/** Returns the columns that store the confirmation, or throws if a match is unconfirmed. */
const confirmAllergies = ({ user, now }, resident, drug, isConfirmed) => {
  const matches = findAllergyMatches(resident.allergies, drug);
  if (matches.length === 0) return { unconfirmedAllergies: [] };
  if (!isConfirmed) {
    const message =
      "drug matches one of the resident's allergies, and allergyConfirmed is not true";
    throw new ApiError(409, 'allergy_warning', message, { matches });
  }
  return {
    confirmedAllergies: map(matches, 'allergy'),
    unconfirmedAllergies: [],
    allergyConfirmedBy: user.id,
    allergyConfirmedAt: now,
  };
};

const assertDelegates = async (context, delegateIds) => {
  const users = await queryTable(context, 'users').whereIn('id', delegateIds);
  const [missingId] = difference(delegateIds, map(users, 'id'));
  if (missingId) throw createNotFoundError('users', missingId);
  if (!users.every(({ role, active }) => role === 'care_staff' && active)) {
    const message = 'delegateIds must name active users with role care_staff';
    throw new ApiError(422, 'delegate_not_care_staff', message, { field: 'delegateIds' });
  }
};

export const createOrder = async (context, body) => {
  const { id, residentId, drug, prn, delegateIds = [], allergyConfirmed } = body;
  const resident = await lockResident(context, residentId);
  const terms = toTerms(body);
  const fields = { residentId, drug, prn, delegateIds, ...terms };

  const existing = id && (await queryTable(context, 'medOrders').where({ id }).first());
  if (existing) {
    if (isEqual(pick(existing, Object.keys(fields)), fields)) return existing;
    throw new ApiError(409, 'order_already_saved', `Order ${id} exists with different values`);
  }
  assertResidentActive(resident);
  assertValidTerms(terms, prn);
  await assertDelegates(context, delegateIds);

  const after = await insertRecord(context, 'medOrders', {
    id,
    ...fields,
    ...confirmAllergies(context, resident, drug, allergyConfirmed),
    versions: JSON.stringify([{ ...terms, version: 1, effectiveAt: context.now }]),
    pastDelegateIds: delegateIds,
    createdBy: context.user.id,
    createdAt: context.now,
    updatedAt: context.now,
  });
  return completeOrderChange(context, 'create', { before: null, after });
};

const assertValidChange = (order, changed, today) => {
  if (changed.drug !== order.drug || changed.prn !== order.prn) {
    throw new ApiError(422, 'invalid_input', 'drug and prn are fixed: stop the order instead');
  }
  // Lists select orders by their latest endDate, so a past one would hide doses that were due.
  if (changed.endDate && changed.endDate !== order.endDate && changed.endDate < today) {
    const message = `A changed endDate must be ${today} or later`;
    throw new ApiError(422, 'order_ends_in_past', message, { field: 'endDate' });
  }
  assertValidTerms(changed, order.prn);
};

export const updateOrder = async (context, id, body) => {
  const { order, resident } = await lockOrder(context, id);
  assertVersion(order, body.version);
  if (order.status === 'stopped')
    throw new ApiError(409, 'order_stopped', `Order ${id} is stopped`);
  if (body.status === 'stopped') return stopOrder(context, order);

  const changed = { ...order, ...body };
  assertValidChange(order, changed, getToday(context));
  await assertDelegates(context, difference(changed.delegateIds, order.delegateIds));
  const versions = appendVersion(order, toTerms(changed), {
    now: context.now,
    timezone: context.facility.timezone,
    startsToday: body.startsToday,
  });
  return saveOrder(context, 'update', order, {
    ...toTerms(changed),
    ...confirmAllergies(context, resident, order.drug, body.allergyConfirmed),
    versions: JSON.stringify(versions),
    delegateIds: changed.delegateIds,
    pastDelegateIds: union(order.pastDelegateIds, changed.delegateIds),
  });
};

const recheckAllergies = async (context, order, resident) => {
  const allergies = map(findAllergyMatches(resident.allergies, order.drug), 'allergy');
  const unconfirmedAllergies = difference(allergies, order.confirmedAllergies);
  if (isEqual(unconfirmedAllergies, order.unconfirmedAllergies)) return;
  await saveOrder(context, 'allergy_check', order, { unconfirmedAllergies });
};

/** Discharge stops a resident's orders. Changed allergies are checked against the open ones. */
export const onResidentChange = async (context, { before, after }) => {
  const isDischarged = after.status === 'discharged';
  if (!before || (!isDischarged && isEqual(before.allergies, after.allergies))) return;
  const filter = { residentId: after.id, status: 'active' };
  for (const order of await queryTable(context, 'medOrders').where(filter)) {
    if (isDischarged) await stopOrder(context, order);
    else if (isOrderOpen(order, getToday(context))) await recheckAllergies(context, order, after);
  }
};
