import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);

// The referenced tables from which the server deletes rows.
const DELETABLE_TABLES = ['shifts', 'timesheets', 'uploads'];

const SELECT_UNINDEXED_FOREIGN_KEYS = `
  select conname from pg_constraint
  where confrelid = any(cast(? as regclass[])) and not exists (
    select from pg_index join pg_attribute on attrelid = indrelid and attnum = indkey[0]
    where indrelid = conrelid and attnum = any(conkey) and attname <> 'facility_id'
  )`;

// Without one, PostgreSQL reads the whole referencing table for each deleted row.
test('every foreign key to a deletable row has an index', async () => {
  assert.deepEqual(await server.db.raw(SELECT_UNINDEXED_FOREIGN_KEYS, [DELETABLE_TABLES]), []);
});
