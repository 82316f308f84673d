import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startMailCatcher } from '../../../dev/mailCatcher.js';
import { startRelay } from '../../support/relay.js';
import { generateEmail, startTestServer, waitUntil } from '../../support/server.js';

const mailCatcher = await startMailCatcher();
const smtpRelay = await startRelay(new URL(mailCatcher.url).port);
const server = await startTestServer({
  SMTP_URL: `smtp://127.0.0.1:${smtpRelay.port}`,
  LOG_LEVEL: 'silent',
});
after(async () => {
  await server.close();
  smtpRelay.close();
  await mailCatcher.close();
});

const listMailJobs = () =>
  server.db('graphileWorker.jobs').where({ taskIdentifier: 'sendAccountCode' });

test('a mail queued during an SMTP outage is delivered once afterwards', async () => {
  const email = generateEmail('admin');
  await server.inviteAdmin(email);
  mailCatcher.mails.length = 0;

  smtpRelay.disconnect();
  await server.anonymous.post('/auth/forgot-password', { email });
  await waitUntil(async () => (await listMailJobs())[0].lastError);
  smtpRelay.reconnect();

  await waitUntil(async () => (await listMailJobs()).length === 0);
  assert.deepEqual(
    mailCatcher.mails.map(({ to }) => to),
    [email]
  );
});

test('a mail that a killed process had locked is delivered', async () => {
  const mail = { to: generateEmail('nurse'), subject: 'Rota', text: 'Your rota has changed.' };
  await server.db.transaction(async db => {
    const [{ id }] = await db.raw("select id from graphile_worker.add_job('sendMail', ?)", [
      JSON.stringify(mail),
    ]);
    await db.raw(
      "update graphile_worker._private_jobs set locked_by = 'killed', locked_at = now() where id = ?",
      [id]
    );
  });

  server.clock.advanceMinutes(16);
  await server.runTask('unlockAbandonedJobs');
  const delivered = await waitUntil(() => mailCatcher.mails.find(({ to }) => to === mail.to));
  assert.equal(delivered.subject, 'Rota');
});
