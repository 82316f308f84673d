import { fileURLToPath } from 'node:url';

import { Logger, runMigrations } from 'graphile-worker';
import noop from 'lodash/noop.js';
import { runner } from 'node-pg-migrate';

import { createWorkerPool } from './workerPool.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Brings the schema and the job queue up to date. Concurrent callers wait for one another. */
export const migrateDatabase = async (connectionString, directory = MIGRATIONS_DIRECTORY) => {
  const pgPool = createWorkerPool({ connectionString, maxConnections: 2 });
  const client = await pgPool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ pgPool, logger: new Logger(() => noop) });
    await runner({
      dbClient: client,
      dir: directory,
      direction: 'up',
      migrationsTable: 'schema_migrations',
      singleTransaction: true,
      noLock: true,
      log: noop,
    });
  } finally {
    client.release();
    // Closing the connection releases the advisory lock.
    await pgPool.end();
  }
};
