import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startLocalServer } from '../../dev/localServer.js';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/postgres.js';
import { waitUntil } from '../../dev/waitUntil.js';
import { createSignedInUser } from './users.js';

export { createHttpClient } from '../../dev/httpClient.js';
export { SAMPLE_PASSWORD } from '../../dev/localServer.js';
export { waitUntil };

export const generateEmail = prefix => `${prefix}-${randomBytes(4).toString('hex')}@example.org`;

/** Starts the server on a new database and media directory, which `close` removes. */
export const startTestServer = async (environment = {}) => {
  const databaseName = `wardlark_test_${randomBytes(6).toString('hex')}`;
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'wardlark-media-'));
  await createDatabase(databaseName);
  const server = await startLocalServer({
    DATABASE_URL: getDatabaseUrl(databaseName),
    MEDIA_DIR: mediaDirectory,
    PUBLIC_URL: 'https://wardlark.example.org',
    PORT: 0,
    REQUESTS_PER_MINUTE: 1_000_000,
    ...environment,
  });

  /** A set-up facility with one department. `addUser(role, fields)` resolves to their client. */
  const createFacility = async (facilityFields = {}) => {
    const [emptyFacility] = await server.db('facilities').insert({}, '*');
    const admin = await createSignedInUser(server, emptyFacility, {
      email: generateEmail('admin'),
      name: 'Ada Admin',
      role: 'admin',
      departmentIds: [],
    });
    const defaults = { name: 'Test House', timezone: 'Europe/London' };
    const facility = await admin.patch('/facility', { ...defaults, ...facilityFields });
    const department = await admin.post('/departments', { name: 'Maple wing' });

    const addUser = (role, fields = {}) => {
      const email = generateEmail(role);
      return createSignedInUser(server, facility, {
        email,
        name: email.split('@')[0],
        role,
        departmentIds: [department.id],
        ...fields,
      });
    };
    return { facility, admin, department, addUser };
  };

  return {
    ...server,
    createFacility,
    /** Resolves once `count` queries are waiting for a lock. */
    waitForBlockedQueries: count =>
      waitUntil(async () => {
        const filter = { datname: databaseName, waitEventType: 'Lock' };
        const queries = server.db('pgStatActivity').where(filter);
        return (await queries.whereNot('query', 'like', '%graphile_worker%')).length === count;
      }),
    close: async () => {
      await server.close();
      await dropDatabase(databaseName);
      await rm(mediaDirectory, { recursive: true });
    },
  };
};
