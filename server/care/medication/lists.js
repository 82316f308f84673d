import map from 'lodash/map.js';
import pick from 'lodash/pick.js';

import { listResidentDoses } from '../../../domain/care/medication/index.js';
import { ApiError, getLocalDate, resolveWallTime } from '../../../domain/index.js';
import { getRecord, queryTable } from '../../database/index.js';
import { listCarePage } from '../queries.js';

// Written as in the partial index that serves it.
const NEEDS_REVIEW_SQL = "flags <> '{}' and resolved_at is null";

/** Selects the orders that had not stopped or ended before the local date `from`. */
const queryOrders = (context, { from, ...filters }) => {
  const orders = queryTable(context, 'medOrders').where(pick(filters, 'residentId', 'status'));
  if (!from) return orders;
  const start = resolveWallTime(from, '00:00', context.facility.timezone);
  return orders
    .whereRaw("coalesce(stopped_at, 'infinity') >= ?", [start])
    .whereRaw("coalesce(end_date, 'infinity') >= ?", [from]);
};

export const listOrders = (context, query) => {
  const orders = queryOrders(context, query);
  if (query.needsReview) {
    const entries = queryTable(context, 'marEntries').whereRaw(NEEDS_REVIEW_SQL);
    orders.whereIn('id', entries.select('medOrderId'));
  }
  return listCarePage(orders, query);
};

/** A page of the current orders, each with the `entryId` of its last given dose. */
const listLastGivenIds = (context, cursor) => {
  const { db, now, facility } = context;
  const lastGivenId = db('marEntries as given')
    .select('given.id')
    .where({ 'given.medOrderId': db.ref('medOrders.id'), 'given.result': 'given' })
    .whereNot('given.status', 'corrected')
    .orderBy('given.recordedAt', 'desc')
    .limit(1)
    .as('entryId');
  const orders = queryOrders(context, { from: getLocalDate(now, facility.timezone) });
  return listCarePage(orders.select('id', lastGivenId), { cursor });
};

/** Lists stored entries, corrected and duplicate ones included, by date and then arrival. */
export const listEntries = async (context, query) => {
  const entries = queryTable(context, 'marEntries').where(pick(query, 'residentId', 'doseId'));
  if (query.from) entries.where('date', '>=', query.from);
  if (query.to) entries.where('date', '<=', query.to);
  if (query.needsReview) entries.whereRaw(NEEDS_REVIEW_SQL);
  if (!query.lastGiven) return listCarePage(entries, query, ['date', 'seq']);

  const { items, next } = await listLastGivenIds(context, query.cursor);
  return { items: await entries.whereRaw('id = any(?)', [map(items, 'entryId')]), next };
};

const toDoseItem = ({ id, order, terms, entry, isLate, ...dose }) => ({
  id,
  doseId: id,
  medOrderId: order.id,
  ...pick(order, 'residentId', 'drug'),
  ...pick(terms, 'dose', 'route'),
  ...pick(dose, 'date', 'time', 'scheduledAt', 'result'),
  recordedAt: null,
  userId: null,
  note: null,
  flags: [],
  ...entry,
  late: isLate,
});

/** Lists one item for each of a resident's doses on a date, whether or not it has an entry. */
export const listDoses = async (context, { residentId, date }) => {
  if (!residentId) {
    throw new ApiError(422, 'invalid_input', 'date requires residentId', { field: 'residentId' });
  }
  const resident = await getRecord(context, 'residents', residentId);
  const entries = await queryTable(context, 'marEntries').where({ residentId, date });
  const orders = await queryOrders(context, { residentId });
  const { now, facility } = context;
  const { timezone } = facility;
  const doses = listResidentDoses({ resident, orders, entries, date, timezone, now });
  return { items: doses.filter(({ result }) => result !== 'withdrawn').map(toDoseItem) };
};
