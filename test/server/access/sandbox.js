import { AsyncLocalStorage } from 'node:async_hooks';

import isUndefined from 'lodash/isUndefined.js';
import omitBy from 'lodash/omitBy.js';
import mapValues from 'lodash/mapValues.js';
import noop from 'lodash/noop.js';

import { createApp } from '../../../server/app.js';
import { closeServices, openServices } from '../../../server/services.js';

const TRANSACTION_ABORTED = '25P02';

const INSTALL_WRITE_LOG = `
  create schema test;
  create unlogged table test.writes (transaction_id xid8, table_name text, content jsonb);
  create index on test.writes (transaction_id);
  create function test.log_write() returns trigger language plpgsql as $$ begin
    insert into test.writes values (pg_current_xact_id(), tg_table_name, jsonb_build_array(old, new));
    return null;
  end $$;
  do $$ declare name text; begin
    for name in
      select format('%I.%I', schemaname, tablename) from pg_tables
      where schemaname = 'public' or tablename = '_private_jobs'
    loop
      execute format(
        'create trigger log_write after insert or update or delete on %s
         for each row execute function test.log_write()', name);
    end loop;
  end $$`;

const listWrites = transaction =>
  transaction('test.writes')
    .whereRaw('transaction_id = pg_current_xact_id_if_assigned()')
    .select('tableName', 'content');

// URLSearchParams, unlike encodeURIComponent, accepts an unpaired surrogate.
const encodeSegment = value => new URLSearchParams({ '': value }).toString().slice(1);

const toText = value => (typeof value === 'string' ? value : JSON.stringify(value));

const toInjectOptions = ({ method, url }, { params, query, body }, accessToken) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const path = url.replace(/:(\w+)/g, (match, name) => encodeSegment(toText(params[name])));
  return {
    method,
    url: `${path}?${new URLSearchParams(mapValues(omitBy(query, isUndefined), toText))}`,
    body: isJson ? JSON.stringify(body) : body,
    headers: {
      ...(accessToken && { authorization: `Bearer ${accessToken}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
  };
};

/**
 * A second app on the test server's database. `send` runs one request in a transaction that is
 * then rolled back, so that every request meets the same records. It resolves to
 * `{ status, text, writes }`, where `writes` lists the rows that the request would have committed.
 */
export const startSandbox = async server => {
  const services = await openServices(server.settings);
  await services.database.raw(INSTALL_WRITE_LOG);

  // Timed jobs run outside `send`, and so keep using the pool.
  const transactionStorage = new AsyncLocalStorage();
  const getDatabase = () => transactionStorage.getStore() ?? services.database;
  const database = new Proxy(noop, {
    apply: (target, self, args) => getDatabase()(...args),
    get: (target, name) => getDatabase()[name].bind(getDatabase()),
  });
  const app = await createApp({ ...services, database, clock: server.clock });
  await app.ready();

  const send = async (route, request, { accessToken }) => {
    const transaction = await services.database.transaction();
    try {
      const options = toInjectOptions(route, request, accessToken);
      const response = await transactionStorage.run(transaction, async () => app.inject(options));
      const writes = await listWrites(transaction).catch(error => {
        // A GET has no savepoint of its own, so a value that PostgreSQL refuses aborts this one.
        if (route.method === 'GET' && error.code === TRANSACTION_ABORTED) return [];
        throw error;
      });
      return { status: response.statusCode, text: response.body, writes };
    } finally {
      await transaction.rollback();
    }
  };

  const close = async () => {
    await app.close();
    await closeServices(services);
  };
  return { send, close };
};
