import assert from 'node:assert/strict';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';

import { migrateDatabase } from '../../../server/database/index.js';
import { startTestServer } from '../../support/server.js';

/** A database with a facility, and a next release whose one new migration is `sql`. */
const setUpUpgrade = async (testContext, sql) => {
  const server = await startTestServer();
  const directory = await mkdtemp(join(tmpdir(), 'wardlark-migrations-'));
  testContext.after(() => Promise.all([server.close(), rm(directory, { recursive: true })]));
  await cp('server/database/migrations', directory, { recursive: true });
  await writeFile(join(directory, '999_next.sql'), sql);
  const { department } = await server.createFacility();
  return {
    db: server.db,
    department,
    upgrade: () => migrateDatabase(server.settings.DATABASE_URL, directory),
  };
};

test('processes that start together apply a new migration once and keep the data', async testContext => {
  const { db, department, upgrade } = await setUpUpgrade(
    testContext,
    'alter table departments add floor integer default 1;'
  );
  await Promise.all([upgrade(), upgrade()]);
  assert.deepEqual(await db('departments'), [{ ...department, floor: 1 }]);
});

test('a migration that fails changes nothing', async testContext => {
  const { db, department, upgrade } = await setUpUpgrade(
    testContext,
    "update departments set name = 'x'; select 1 / 0;"
  );
  await assert.rejects(upgrade(), /division by zero/);
  assert.deepEqual(await db('departments'), [department]);
});
