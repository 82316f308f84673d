import { fileURLToPath } from 'node:url';

import { Logger, runMigrations } from 'graphile-worker';
import noop from 'lodash/noop.js';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('migrations', import.meta.url));

/** Brings the schema and the job queue up to date. Concurrent callers wait for one another. */
export const migrateDatabase = async (connectionString, directory = MIGRATIONS_DIRECTORY) => {
  const client = new pg.Client(connectionString);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await runMigrations({ connectionString, logger: new Logger(() => noop) });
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
    await client.end();
  }
};
