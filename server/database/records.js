import isEmpty from 'lodash/isEmpty.js';

import { createNotFoundError } from '../../domain/index.js';

/** Starts a query on `table`, limited to the caller's facility. */
export const queryTable = ({ db, facility }, table) =>
  db(table).where(`${table}.facilityId`, facility.id);

/** Throws a 404 for a missing id or another facility's. `lock` holds the row until commit. */
export const getRecord = async (context, table, id, { lock = false } = {}) => {
  const query = queryTable(context, table).where({ id }).first();
  const record = await (lock ? query.forNoKeyUpdate() : query);
  if (!record) throw createNotFoundError(table, id);
  return record;
};

export const insertRecord = async ({ db, facility }, table, values) => {
  const [record] = await db(table).insert({ ...values, facilityId: facility.id }, '*');
  return record;
};

export const updateRecord = async (context, table, id, changes) => {
  if (isEmpty(changes)) return getRecord(context, table, id);
  const [record] = await queryTable(context, table).where({ id }).update(changes, '*');
  if (!record) throw createNotFoundError(table, id);
  return record;
};

/** Serializes the facility's transactions that lock the same `name`, across all processes. */
export const acquireLock = ({ db, facility }, name) =>
  db.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [`${facility.id}:${name}`]);
