import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

import { addDays, ApiError, resolveWallTime } from '../../domain/index.js';
import { acquireLock, listPage, queryTable } from '../database/index.js';

// Every phone pulls these lists, and converting a page's rows blocks all other requests.
const PAGE_SIZE = 500;

/**
 * A create that is repeated after a lost response is applied as an edit of this version, so that
 * values corrected between the two attempts are stored.
 */
export const INITIAL_VERSION = 1;

/**
 * True if an earlier request created the record with `keys`: the client-generated `id` and any
 * immutable columns. Concurrent requests with one `id` serialize.
 */
export const isRepeatedCreate = async (context, table, keys) => {
  if (!keys.id) return false;
  await acquireLock(context, `${table}:${keys.id}`);
  return Boolean(await queryTable(context, table).where(keys).first('id'));
};

export const listCarePage = (builder, query, orderBy = ['id']) =>
  listPage(builder, query, { orderBy, pageSize: PAGE_SIZE });

export const hasChanges = (record, fields) => !isEqual(pick(record, Object.keys(fields)), fields);

/** A Knex modifier that limits the instant `column` to the facility dates `from` to `to`. */
export const filterByDates = (builder, column, { from, to }, timezone) => {
  if (from > to) throw new ApiError(422, 'invalid_input', `from (${from}) is after to (${to})`);
  if (from) builder.where(column, '>=', resolveWallTime(from, '00:00', timezone));
  if (to) builder.where(column, '<', resolveWallTime(addDays(to, 1), '00:00', timezone));
};
