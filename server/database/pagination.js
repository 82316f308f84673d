import { ApiError } from '../../domain/index.js';

const PAGE_SIZE = 1000;

const encodeCursor = values => Buffer.from(JSON.stringify(values)).toString('base64url');

const decodeCursor = (cursor, columns) => {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    return columns.map((_, index) => values[index].toString());
  } catch {
    throw new ApiError(422, 'invalid_input', 'cursor is not a value that this list returned');
  }
};

/**
 * Runs `builder` as one page of a list route, applying the request's `ids` and `cursor`.
 * `orderBy` names selected, non-null columns that together are unique.
 */
export const listPage = async (
  builder,
  { ids, cursor },
  { orderBy = ['id'], order = 'asc', pageSize = PAGE_SIZE } = {}
) => {
  if (ids) builder.whereIn('id', ids.split(','));
  if (cursor) {
    const columns = orderBy.map(() => '??').join();
    const values = orderBy.map(() => '?').join();
    const bindings = [...orderBy, ...decodeCursor(cursor, orderBy)];
    builder.whereRaw(`(${columns}) ${order === 'asc' ? '>' : '<'} (${values})`, bindings);
  }
  const rows = await builder
    .orderBy(orderBy.map(column => ({ column, order })))
    .limit(pageSize + 1);
  if (rows.length <= pageSize) return { items: rows };

  const items = rows.slice(0, pageSize);
  return { items, next: encodeCursor(orderBy.map(column => items.at(-1)[column])) };
};
