import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import countBy from 'lodash/countBy.js';
import difference from 'lodash/difference.js';
import range from 'lodash/range.js';

import { addMinutes } from '../../../domain/index.js';
import { RESIDENT_FIELDS } from '../../support/care.js';
import { startRelay } from '../../support/relay.js';
import { waitUntil } from '../../support/server.js';

const WRITES_PER_QUEUE = 20;
const OPENING_STOCK = 100;
const TABLES = ['punches', 'marEntries', 'interventionLogs', 'supplyTxns'];
const TERMINATE_MESSAGE = Buffer.from('X\0\0\0\x04');

/** A relay to the test database. Connections to `databaseUrl` have application_name "relayed". */
export const startDatabaseRelay = async ({ settings }) => {
  const url = new URL(settings.DATABASE_URL);
  const relay = await startRelay(url.port || 5432, url.hostname);
  url.host = `127.0.0.1:${relay.port}`;
  url.searchParams.set('application_name', 'relayed');
  return { ...relay, databaseUrl: url.href };
};

/**
 * A relay that forwards neither a client's Terminate message nor its FIN, so that the backend
 * outlives the client's `end()`, as it does on a busy database server.
 */
export const startHalfOpenRelay = async ({ settings }) => {
  const url = new URL(settings.DATABASE_URL);
  const target = { port: url.port || 5432, host: url.hostname };
  const relay = createServer({ allowHalfOpen: true }, client => {
    const upstream = connect(target);
    upstream.on('error', () => client.destroy()).pipe(client);
    client.on('error', () => upstream.destroy());
    client.on('data', chunk => {
      if (!chunk.equals(TERMINATE_MESSAGE)) upstream.write(chunk);
    });
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${relay.address().port}`;
  url.searchParams.set('application_name', 'half-open');
  return {
    databaseUrl: url.href,
    /** Resolves once every backend has closed its connection. */
    close: () => once(relay.close(), 'close'),
  };
};

/** One queue of `{ path, body }` for each kind of write that a phone can hold while offline. */
const createQueues = async (admin, nurse, now) => {
  const today = now.slice(0, 10);
  const { id: residentId } = await nurse.post('/residents', RESIDENT_FIELDS);
  const terms = { drug: 'Paracetamol', dose: '500 mg', route: 'Oral', times: [], prn: true };
  const order = await nurse.post('/med-orders', { residentId, startDate: today, ...terms });
  const interventionId = randomUUID();
  await nurse.post('/care-plans', {
    residentId,
    diagnosisTitle: 'Dehydration',
    reviewDate: today,
    interventions: [{ id: interventionId, text: 'Offer fluids', frequency: 'prn' }],
  });
  const gloves = { name: 'Gloves', unit: 'box', reorderLevel: 5, openingStock: OPENING_STOCK };
  const item = await admin.post('/supply-items', gloves);

  const createQueue = describeWrite =>
    range(WRITES_PER_QUEUE).map(index => {
      const [path, fields] = describeWrite(addMinutes(now, index - WRITES_PER_QUEUE), index);
      return { path, body: { id: randomUUID(), ...fields } };
    });
  return [
    createQueue((at, index) => [`/time-entries/clock-${index % 2 ? 'out' : 'in'}`, { at }]),
    createQueue(at => ['/mar-entries', { medOrderId: order.id, result: 'given', recordedAt: at }]),
    createQueue(at => ['/intervention-logs', { interventionId, outcome: 'done', at }]),
    createQueue(at => ['/supply-txns', { itemId: item.id, delta: -1, reason: 'use', at }]),
  ];
};

/** A new facility whose `nurse` has queued punches, doses, intervention logs and supply use. */
export const createQueuedWork = async ({ db, clock, createFacility }) => {
  const { admin, addUser } = await createFacility();
  const nurse = await addUser('nurse');
  const queues = await createQueues(admin, nurse, clock.now());
  const acknowledgedIds = [];

  const drainQueues = client =>
    queues.map(async queue => {
      for (const { path, body } of queue) {
        await client.post(path, body);
        acknowledgedIds.push(body.id);
      }
    });

  const listStoredIds = async () => {
    const ids = queues.flat().map(({ body }) => body.id);
    return (
      await Promise.all(TABLES.map(table => db(table).whereIn('id', ids).pluck('id')))
    ).flat();
  };

  return {
    nurse,

    /** Drains the queues through `client`, and calls `causeFault` while writes are in flight. */
    drainWithFault: async (client, causeFault) => {
      const drained = Promise.allSettled(drainQueues(client));
      await waitUntil(() => acknowledgedIds.length >= queues.length);
      await causeFault();
      await drained;
      assert.deepEqual(difference(acknowledgedIds, await listStoredIds()), []);
    },

    drain: client => Promise.all(drainQueues(client)),

    /** Checks the records and their effects: the stock, the time entries and the audit record. */
    assertStoredOnce: async () => {
      const { onHand } = await db('supplyItems').where({ facilityId: nurse.facilityId }).first();
      const events = await db('auditEvents').where({ userId: nurse.id });
      const eventCounts = countBy(events, 'resource');
      assert.equal((await listStoredIds()).length, queues.flat().length);
      assert.equal(onHand, OPENING_STOCK - WRITES_PER_QUEUE);
      assert.equal(eventCounts['time-entries'], WRITES_PER_QUEUE);
      assert.equal(eventCounts['mar-entries'], WRITES_PER_QUEUE);
    },
  };
};
