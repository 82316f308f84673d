import { ApiError } from '../../../domain/index.js';
import { enqueueWork } from '../../../src/actions/index.js';
import { generateId } from '../../../src/utilities/index.js';
import { createMemoryServer } from './app.js';

export const OFFLINE_ERROR = new ApiError(0, 'offline', 'No response from the API');

/**
 * An in-memory server with one supply item. Each entry pushed onto `faults` affects one write:
 * `{ error }` drops the request, and `{ error, isStored: true }` loses only its response.
 */
export const createFaultyServer = () => {
  const server = createMemoryServer();
  const item = server.database.saveRecord('supply-items', {
    name: 'Gloves',
    onHand: 0,
    reorderLevel: 0,
  });
  const faults = [];

  const request = async (accountId, options) => {
    const fault = options.method === 'POST' && faults.shift();
    if (!fault) return server.api.request(accountId, options);
    if (fault.isStored) await server.api.request(accountId, options);
    throw fault.error;
  };

  /** A thunk that queues a receipt, or a use for a negative `delta`. */
  const enqueueTxn = (delta, dependencyKey = 'gloves') =>
    enqueueWork({
      resource: 'supply-txns',
      path: '/supply-txns',
      body: {
        id: generateId(),
        itemId: item.id,
        delta,
        reason: delta < 0 ? 'use' : 'receive',
        at: '2027-10-04T08:00:00Z',
      },
      dependencyKey,
      label: { key: 'supplies.queued.use', values: { name: item.name, quantity: Math.abs(delta) } },
    });

  const listTxns = () => server.database.listRecords('supply-txns');
  return { ...server, api: { ...server.api, request }, faults, enqueueTxn, listTxns };
};
