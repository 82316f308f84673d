import {
  entrySchema,
  newOrderSchema,
  orderChangeSchema,
  resolutionSchema,
} from '../../../domain/care/medication/index.js';
import {
  BOOLEAN,
  DATE,
  defineEnum,
  defineListQuery,
  defineText,
  ID,
} from '../../../domain/index.js';
import { getRecord } from '../../database/index.js';
import { createDuplicateError, recordEntry, resolveEntry } from './entries.js';
import { listDoses, listEntries, listOrders } from './lists.js';
import { createOrder, onResidentChange, updateOrder } from './orders.js';

const COMMON_FILTERS = { residentId: ID, from: DATE, needsReview: BOOLEAN };

const routes = [
  {
    method: 'GET',
    url: '/med-orders',
    summary: 'List medication orders',
    permission: 'care.read',
    query: defineListQuery({ ...COMMON_FILTERS, status: defineEnum(['active', 'stopped']) }),
    handler: (context, { query }) => listOrders(context, query),
  },
  {
    method: 'GET',
    url: '/med-orders/:id',
    summary: 'Get a medication order',
    permission: 'care.read',
    handler: (context, { params }) => getRecord(context, 'medOrders', params.id),
  },
  {
    method: 'POST',
    url: '/med-orders',
    summary: 'Add a medication order',
    permission: 'orders.manage',
    body: newOrderSchema,
    status: 201,
    handler: (context, { body }) => createOrder(context, body),
  },
  {
    method: 'PATCH',
    url: '/med-orders/:id',
    summary: 'Change or stop a medication order',
    permission: 'orders.manage',
    body: orderChangeSchema,
    handler: (context, { params, body }) => updateOrder(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/mar-entries',
    summary: "List a resident's doses on a date, or without a date the stored entries",
    permission: 'care.read',
    query: defineListQuery({
      ...COMMON_FILTERS,
      date: DATE,
      to: DATE,
      doseId: defineText(60),
      lastGiven: BOOLEAN,
    }),
    handler: (context, { query }) => (query.date ? listDoses : listEntries)(context, query),
  },
  {
    method: 'GET',
    url: '/mar-entries/:id',
    summary: 'Get a stored MAR entry',
    permission: 'care.read',
    handler: (context, { params }) => getRecord(context, 'marEntries', params.id),
  },
  {
    method: 'POST',
    url: '/mar-entries',
    summary: 'Record a dose, or correct its record',
    permission: 'doses.record',
    body: entrySchema,
    status: 201,
    handler: async (context, { body }, reply) => {
      const entry = await recordEntry(context, body);
      if (entry.status !== 'duplicate') return entry;
      // Throwing would roll back the transaction that stored the duplicate.
      const error = await createDuplicateError(context, entry);
      reply.code(error.status);
      return error.toJSON();
    },
  },
  {
    method: 'POST',
    url: '/mar-entries/:id/resolve',
    summary: 'Mark a flagged entry or a possible double dose as reviewed',
    permission: 'doses.review',
    body: resolutionSchema,
    handler: (context, { params, body }) => resolveEntry(context, params.id, body),
  },
];

export const createMedicationArea = () => ({ routes, hooks: { onResidentChange } });
