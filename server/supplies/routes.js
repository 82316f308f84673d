import { defineListQuery, ID } from '../../domain/index.js';
import {
  supplyItemChangesSchema,
  supplyItemSchema,
  supplyTxnSchema,
} from '../../domain/supplies/index.js';
import { getRecord, listPage, queryTable } from '../database/index.js';
import { createSupplyItem, createSupplyTxn, listSupplyTxns, updateSupplyItem } from './stock.js';

export const supplyRoutes = [
  {
    method: 'GET',
    url: '/supply-items',
    summary: 'List the supply catalogue',
    permission: 'supplies.log',
    query: defineListQuery(),
    handler: (context, { query }) => listPage(queryTable(context, 'supplyItems'), query),
  },
  {
    method: 'GET',
    url: '/supply-items/:id',
    summary: 'Get a supply item',
    permission: 'supplies.log',
    handler: (context, { params }) => getRecord(context, 'supplyItems', params.id),
  },
  {
    method: 'POST',
    url: '/supply-items',
    summary: 'Add a supply item',
    permission: 'supplies.manage',
    body: supplyItemSchema,
    status: 201,
    handler: (context, { body }) => createSupplyItem(context, body),
  },
  {
    method: 'PATCH',
    url: '/supply-items/:id',
    summary: "Change a supply item's name, unit or reorder level",
    permission: 'supplies.manage',
    body: supplyItemChangesSchema,
    handler: (context, { params, body }) => updateSupplyItem(context, params.id, body),
  },
  {
    method: 'GET',
    url: '/supply-txns',
    summary: 'List supply transactions, newest first',
    permission: 'supplies.log',
    query: defineListQuery({ itemId: ID }),
    handler: (context, { query }) => listSupplyTxns(context, query),
  },
  {
    method: 'GET',
    url: '/supply-txns/:id',
    summary: 'Get a supply transaction',
    permission: 'supplies.log',
    handler: (context, { params }) => getRecord(context, 'supplyTxns', params.id),
  },
  {
    method: 'POST',
    url: '/supply-txns',
    summary: 'Log a use or a receipt, or as a manager adjust the count',
    permission: 'supplies.log',
    body: supplyTxnSchema,
    status: 201,
    handler: (context, { body }) => createSupplyTxn(context, body),
  },
];
