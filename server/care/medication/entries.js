import map from 'lodash/map.js';

import {
  assertValidEntry,
  buildEntry,
  findAllergyMatches,
  getEntryStatus,
  listEntryFlags,
  needsReview,
} from '../../../domain/care/medication/index.js';
import { addMinutes, ApiError, hasPermission } from '../../../domain/index.js';
import { getUser, recordAudit } from '../../accounts/index.js';
import { getRecord, insertRecord, queryTable, updateRecord } from '../../database/index.js';
import { publishChange } from '../../live/index.js';
import { lockOrder } from './orders.js';

const DAY_MINUTES = 24 * 60;

const queryEntries = context => queryTable(context, 'marEntries');

const assertMayRecord = (user, order, corrected) => {
  if (hasPermission(user, 'doses.review')) return;
  if (!order.pastDelegateIds.includes(user.id)) {
    throw new ApiError(403, 'not_delegated', `User ${user.id} is not named on order ${order.id}`);
  }
  if (corrected && corrected.userId !== user.id) {
    throw new ApiError(403, 'forbidden', 'Role care_staff may correct only its own entries');
  }
};

/** The given entries that can count towards a PRN order's limits at `recordedAt`. */
const listNearbyEntries = (context, order, recordedAt) => {
  if (!order.prn) return [];
  const minutes = Math.max(DAY_MINUTES, ...order.versions.map(terms => terms.minIntervalMinutes));
  return queryEntries(context)
    .where({ medOrderId: order.id, result: 'given' })
    .whereBetween('recordedAt', [
      addMinutes(recordedAt, -minutes),
      addMinutes(recordedAt, minutes),
    ]);
};

// A confirmation made offline does not cover an allergy that its author had not seen.
const confirmsAllergies = (user, { allergyConfirmed, confirmedAllergies }, allergies) =>
  allergyConfirmed &&
  hasPermission(user, 'doses.review') &&
  (!confirmedAllergies || allergies.every(allergy => confirmedAllergies.includes(allergy)));

const insertEntry = async (context, body, { order, resident }) => {
  const { user, facility, now } = context;
  const corrected = body.correctsId && (await getRecord(context, 'marEntries', body.correctsId));
  assertMayRecord(user, order, corrected);
  assertValidEntry(body, order);
  const fields = buildEntry({
    body,
    order,
    corrected,
    userId: user.id,
    timezone: facility.timezone,
  });
  if (corrected && (corrected.doseId !== fields.doseId || corrected.medOrderId !== order.id)) {
    throw new ApiError(422, 'invalid_input', `correctsId ${corrected.id} belongs to another dose`);
  }

  const { doseId, recordedAt } = fields;
  const current = await queryEntries(context).where({ doseId, status: 'current' }).first();
  const matchedAllergies = map(findAllergyMatches(resident.allergies, order.drug), 'allergy');
  const hasAllergyMatch = matchedAllergies.length > 0;
  const isConfirmed = hasAllergyMatch && confirmsAllergies(user, body, matchedAllergies);
  const entry = {
    ...fields,
    status: getEntryStatus(fields, current),
    allergyConfirmedBy: isConfirmed ? user.id : null,
    receivedAt: now,
  };
  const orderEntries = await listNearbyEntries(context, order, recordedAt);
  const flags = listEntryFlags({ entry, body, order, orderEntries, hasAllergyMatch, user, now });

  const before = current && entry.status !== 'duplicate' ? current : null;
  if (before) await updateRecord(context, 'marEntries', before.id, { status: 'corrected' });
  const after = await insertRecord(context, 'marEntries', { ...entry, flags });
  await recordAudit(context, 'mar-entries', before ? 'correct' : 'create', { before, after });
  await publishChange(context, 'mar-entries', [after.id, current?.id].filter(Boolean));
  // A phone may no longer hold the order that it needs to show a flagged entry.
  if (flags.length > 0) await publishChange(context, 'med-orders', [order.id]);
  return after;
};

/** Stores the entry, or returns the one that an earlier request with this id stored. */
export const recordEntry = async (context, body) => {
  const locked = await lockOrder(context, body.medOrderId);
  const existing = await queryEntries(context).where({ id: body.id }).first();
  if (
    existing &&
    (existing.userId !== context.user.id || existing.medOrderId !== body.medOrderId)
  ) {
    throw new ApiError(
      409,
      'duplicate',
      `id ${body.id} belongs to another user's or order's entry`
    );
  }
  const entry = existing ?? (await insertEntry(context, body, locked));
  if (!entry.correctsId) return entry;
  const corrected = await getRecord(context, 'marEntries', entry.correctsId);
  return { ...entry, related: { 'mar-entries': [corrected] } };
};

/** The 409 for a stored duplicate. It names the entry that stood when the duplicate arrived. */
export const createDuplicateError = async (context, { doseId, seq }) => {
  const { id, userId, recordedAt } = await queryEntries(context)
    .where({ doseId })
    .whereNot({ status: 'duplicate' })
    .where('seq', '<', seq)
    .orderBy('seq', 'desc')
    .first();
  const { name } = await getUser(context, userId);
  const message = `${name} recorded this dose at ${recordedAt}; this entry is kept as a duplicate`;
  return new ApiError(409, 'dose_already_recorded', message, { name, at: recordedAt, entryId: id });
};

export const resolveEntry = async (context, id, { note }) => {
  const before = await getRecord(context, 'marEntries', id, { lock: true });
  if (!needsReview(before)) {
    throw new ApiError(409, 'dose_already_reviewed', `Entry ${id} has no unresolved flag`);
  }
  const after = await updateRecord(context, 'marEntries', id, {
    resolvedBy: context.user.id,
    resolvedAt: context.now,
    resolutionNote: note,
  });
  await recordAudit(context, 'mar-entries', 'resolve', { before, after });
  await publishChange(context, 'mar-entries', [id]);
  return after;
};
