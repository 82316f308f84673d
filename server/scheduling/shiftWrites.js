import { randomUUID } from 'node:crypto';

import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';

import { createNotFoundError } from '../../domain/index.js';
import { assertNoBlocks, assertShiftLength, checkChanges } from '../../domain/scheduling/index.js';
import { publishChange } from '../live/index.js';
import { notifyRotaChanges } from './notices.js';
import { closeRequestsForChanges } from './requestOutcomes.js';
import { getSpan, lockRota } from './rota.js';
import { loadWorkloads } from './workloads.js';

const PLAN_FIELDS = ['departmentId', 'assigneeId', 'start', 'end', 'role', 'status'];
const HISTORY_FIELDS = [...PLAN_FIELDS, 'draft', 'offered'];

const JSON_ROWS = `jsonb_to_recordset(?) as input (
  id uuid, "departmentId" uuid, "assigneeId" uuid, start timestamptz, "end" timestamptz, role text,
  status text, draft boolean, "seriesId" uuid, "batchId" uuid, "openReason" text, offered boolean)`;

const INSERT_SHIFTS = `
  insert into shifts (facility_id, id, department_id, assignee_id, start, "end", role, status,
    draft, series_id, batch_id, open_reason, offered)
  select ?, input.* from ${JSON_ROWS} returning *`;

const UPDATE_SHIFTS = `
  update shifts set department_id = input."departmentId", assignee_id = input."assigneeId",
    start = input.start, "end" = input."end", role = input.role, status = input.status,
    draft = input.draft, open_reason = input."openReason", offered = input.offered,
    version = version + 1
  from ${JSON_ROWS} where shifts.id = input.id and facility_id = ? returning shifts.*`;

const INSERT_EVENTS = `
  insert into shift_events (facility_id, user_id, at, action, shift_id, before, after, warnings)
  select ?, ?, ?, ?, input.*
  from jsonb_to_recordset(?) as input ("shiftId" uuid, before jsonb, after jsonb, warnings jsonb)`;

const hasChanged = ({ before, after }, fields) =>
  !before || fields.some(field => before[field] !== after[field]);

const completeChange = ({ before = null, after: fields }) => {
  const shift = { assigneeId: null, draft: false, offered: false, ...before, ...fields };
  shift.id ??= randomUUID();
  if (shift.status !== 'cancelled') shift.status = shift.assigneeId ? 'assigned' : 'open';
  const after = shift.status === 'open' ? shift : { ...shift, openReason: null, offered: false };
  return { before, after };
};

/** Each change's check on the rota as it would be after all of them; null where unassigned. */
export const loadChecks = async (context, changes) => {
  const assigned = changes.map(({ after }) => after).filter(({ status }) => status === 'assigned');
  if (assigned.length === 0) return changes.map(() => null);
  const userIds = uniq(assigned.map(shift => shift.assigneeId));
  const workloads = await loadWorkloads(context, getSpan(assigned), userIds);
  const missingId = userIds.find(id => !workloads.has(id));
  if (missingId) throw createNotFoundError('users', missingId);
  return checkChanges(workloads, changes, context.facility);
};

/** Throws the first block. Returns a Map from shift id to the warnings that remain. */
export const validateChanges = async (context, changes) => {
  for (const { after } of changes) assertShiftLength(after);
  const checks = await loadChecks(context, changes);
  const warningsById = new Map();
  changes.forEach(({ after }, index) => {
    if (!checks[index]) return;
    assertNoBlocks(checks[index], after);
    warningsById.set(after.id, checks[index].warnings);
  });
  return warningsById;
};

const writeRows = async ({ db, facility }, changes) => {
  const [updates, inserts] = partition(changes, 'before');
  const toJson = list => JSON.stringify(list.map(({ after }) => after));
  return [
    ...(updates.length > 0 ? await db.raw(UPDATE_SHIFTS, [toJson(updates), facility.id]) : []),
    ...(inserts.length > 0 ? await db.raw(INSERT_SHIFTS, [facility.id, toJson(inserts)]) : []),
  ];
};

const writeHistory = ({ db, facility, user, now }, action, changes, warningsById) => {
  const events = changes.map(({ before, after }) => ({
    shiftId: after.id,
    before: before && pick(before, HISTORY_FIELDS),
    after: pick(after, HISTORY_FIELDS),
    warnings: warningsById.get(after.id) ?? [],
  }));
  return db.raw(INSERT_EVENTS, [facility.id, user.id, now, action, JSON.stringify(events)]);
};

/**
 * The one write path for shifts. Each of `edits` is `{ after }` with a new shift's fields, or
 * `{ before, after }` with a shift read under lockRota and its changed fields. It checks the
 * resulting rota, writes all or nothing, records `action` in each history, closes the requests
 * that no longer apply and notifies the assignees. Returns the shifts in the order of `edits`.
 */
export const saveShifts = async (context, action, edits) => {
  await lockRota(context);
  const completed = edits.map(completeChange);
  const changes = completed.filter(change => hasChanged(change, HISTORY_FIELDS));
  if (changes.length === 0) return completed.map(({ before }) => before);

  const planChanges = changes.filter(change => hasChanged(change, PLAN_FIELDS));
  const warningsById = await validateChanges(context, planChanges);
  const savedById = keyBy(await writeRows(context, changes), 'id');
  await writeHistory(context, action, changes, warningsById);
  await closeRequestsForChanges(context, planChanges);
  await notifyRotaChanges(context, changes);

  const isDraftOnly = changes.every(({ after }) => after.draft);
  const audience = isDraftOnly ? { permission: 'shifts.manage' } : undefined;
  await publishChange(context, 'shifts', Object.keys(savedById), audience);
  return completed.map(({ before, after }) => savedById[after.id] ?? before);
};
