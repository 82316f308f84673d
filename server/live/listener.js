import pg from 'pg';

import { EVENT_CHANNEL } from './events.js';

const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;

/** Holds a LISTEN connection open, and reconnects when it ends or stops answering. */
export const startListener = async ({ connectionString, log, onEvent, onDisconnect }) => {
  let activeClient = null;
  let reconnectTimer;
  let isClosed = false;

  const logFailure = error => log.warn({ err: error }, 'Event listener connection failed');

  const scheduleReconnect = () => {
    if (isClosed) return;
    reconnectTimer = setTimeout(() => connect().catch(scheduleReconnect), RECONNECT_DELAY_MS);
  };

  const connect = async () => {
    const client = new pg.Client({
      connectionString,
      application_name: 'wardlark-listener',
      connectionTimeoutMillis: PROBE_INTERVAL_MS,
      query_timeout: PROBE_INTERVAL_MS,
    });
    client.on('error', logFailure);
    client.on('notification', ({ payload }) => onEvent(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
    } catch (error) {
      client.end();
      throw error;
    }
    client.once('end', () => {
      activeClient = null;
      onDisconnect();
      scheduleReconnect();
    });
    activeClient = client;
    if (isClosed) await client.end();
  };

  await connect();
  const probeTimer = setInterval(() => {
    const client = activeClient;
    client?.query('select 1').catch(() => client.end());
  }, PROBE_INTERVAL_MS);

  return {
    isConnected: () => activeClient !== null,
    close: async () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      clearInterval(probeTimer);
      await activeClient?.end();
    },
  };
};
