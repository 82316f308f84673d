import { fileURLToPath } from 'node:url';

import uniqBy from 'lodash/uniqBy.js';
import { createServer, mergeConfig } from 'vite';

import { createInboxPlugin } from './inbox.js';
import { SAMPLE_PASSWORD, startLocalServer } from './localServer.js';
import { createDatabaseIfMissing, DATABASE_URL } from './postgres.js';
import { loadSampleFacility } from './sample/index.js';
import { SAMPLE_STAFF } from './sample/staff.js';
import { API_PREFIX, createApiProxy, createViteConfig } from './viteConfig.js';

const { PORT = 8080, PREVIEW_PORT = 5173 } = process.env;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

await createDatabaseIfMissing().catch(error => {
  const cause = `${new URL(DATABASE_URL).host}: ${error.message || error.code}`;
  console.error(
    `Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST/wardlark_dev (${cause})`
  );
  process.exit(1);
});

const server = await startLocalServer({
  DATABASE_URL,
  PORT,
  PUBLIC_URL: previewUrl + API_PREFIX,
  MEDIA_DIR: fileURLToPath(new URL('../.dev-data/media', import.meta.url)),
});

if (!(await server.db('facilities').first())) {
  console.log('Loading the sample facility...');
  await loadSampleFacility(server);
}

const preview = await createServer(
  mergeConfig(createViteConfig({ isDevelopment: true }), {
    plugins: [createInboxPlugin(server.mailCatcher.mails)],
    server: { port: Number(PREVIEW_PORT), strictPort: true, proxy: createApiProxy(server.url) },
  })
);
await preview.listen();

const logins = uniqBy(SAMPLE_STAFF, 'role').map(
  ({ role, email }) => `    ${role.padEnd(12)}${email}`
);
console.log(`
  App    ${previewUrl}
  Mail   ${previewUrl}/mail
  API    ${server.url}

  Test logins, with the password ${SAMPLE_PASSWORD}
${logins.join('\n')}
`);
