import isMatch from 'lodash/isMatch.js';

import { ApiError, assertVersion, createNotFoundError } from '../../domain/index.js';
import { getRecord, queryTable } from '../database/index.js';
import { publishChange } from '../live/index.js';
import { lockRota } from './rota.js';
import { saveShifts } from './shiftWrites.js';

export const getLockedShift = async (context, id) => {
  await lockRota(context);
  return getRecord(context, 'shifts', id);
};

/** A resend with the same `id` and fields returns the stored shift. */
export const createShift = async (context, fields) => {
  await lockRota(context);
  const stored = fields.id && (await queryTable(context, 'shifts').where('id', fields.id).first());
  if (stored && isMatch(stored, fields)) return stored;
  const [shift] = await saveShifts(context, 'create', [{ after: fields }]);
  return shift;
};

const assertValidEdit = (before, fields) => {
  const { draft, status, assigneeId } = { ...before, ...fields };
  if (draft && !before.draft) {
    throw new ApiError(409, 'shift_published', 'draft cannot be set on a published shift');
  }
  if (before.draft && status === 'cancelled') {
    throw new ApiError(409, 'shift_is_draft', 'A draft cannot be cancelled; use DELETE');
  }
  if (fields.status === (assigneeId ? 'open' : 'assigned')) {
    const message = `status ${status} contradicts assigneeId ${assigneeId}`;
    throw new ApiError(422, 'invalid_input', message, { field: 'assigneeId' });
  }
};

const getEditAction = (before, { status, draft }) => {
  if (status === 'cancelled') return 'cancel';
  if (status && before.status === 'cancelled') return 'restore';
  return before.draft && draft === false ? 'publish' : 'update';
};

export const updateShift = async (context, id, { version, ...changes }) => {
  const before = await getLockedShift(context, id);
  const fields = changes.status === 'open' ? { assigneeId: null, ...changes } : changes;
  assertVersion(before, version);
  assertValidEdit(before, fields);
  const action = getEditAction(before, fields);
  const [shift] = await saveShifts(context, action, [{ before, after: fields }]);
  return shift;
};

/** Deletes the drafts that match `filter`, and returns their ids. */
const deleteDrafts = async (context, filter) => {
  await lockRota(context);
  const rows = await queryTable(context, 'shifts')
    .where({ ...filter, draft: true })
    .delete(['id']);
  const ids = rows.map(({ id }) => id);
  await publishChange(context, 'shifts', ids, { permission: 'shifts.manage' });
  return ids;
};

export const deleteShift = async (context, id) => {
  const shift = await getLockedShift(context, id);
  if (!shift.draft) {
    throw new ApiError(409, 'shift_published', 'A published shift cannot be deleted; cancel it');
  }
  await deleteDrafts(context, { id });
  return shift;
};

/** A batch exists for as long as any of its shifts is a draft. */
export const deleteBatch = async (context, batchId) => {
  const ids = await deleteDrafts(context, { batchId });
  if (ids.length === 0) throw createNotFoundError('shiftBatches', batchId);
  return { ids };
};
