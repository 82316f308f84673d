import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { acquireLock } from '../../../server/database/index.js';
import { generateEmail, SAMPLE_PASSWORD, startTestServer } from '../../support/server.js';

const server = await startTestServer();
after(server.close);
const { admin, department, addUser } = await server.createFacility();

const postInvite = fields =>
  admin.post('/invites', {
    email: generateEmail('nurse'),
    name: 'Ines Duarte',
    role: 'nurse',
    departmentIds: [department.id],
    ...fields,
  });

const inviteNurse = async () => {
  const user = await postInvite();
  return { user, code: await server.mailCatcher.waitForCode(user.email) };
};

const acceptInvite = (code, password = SAMPLE_PASSWORD) =>
  server.anonymous.post('/auth/accept-invite', { code, name: 'Ines', password });

test('a code is accepted in lower case with spaces for hyphens', async () => {
  const { user, code } = await inviteNurse();
  const session = await acceptInvite(code.toLowerCase().replaceAll('-', ' '));
  assert.equal(session.user.id, user.id);
});

test('a code works once, even for parallel requests', async () => {
  const { code } = await inviteNurse();
  const results = await Promise.allSettled([acceptInvite(code), acceptInvite(code)]);
  assert.deepEqual(results.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('a code expires after seven days', async () => {
  const { code } = await inviteNurse();
  server.clock.advanceMinutes(7 * 24 * 60);
  await assert.rejects(acceptInvite(code), { status: 422, code: 'invalid_code' });
});

test('a short password does not consume the code', async () => {
  const { code } = await inviteNurse();
  await assert.rejects(acceptInvite(code, 'short'), { status: 422, message: /password/ });
  assert.ok((await acceptInvite(code)).accessToken);
});

test('neither the response nor the database holds the code', async () => {
  const { user, code } = await inviteNurse();
  const stored = [user, await server.db('accountCodes'), await server.db('auditEvents')];
  assert.doesNotMatch(JSON.stringify(stored), new RegExp(code.replaceAll('-', '-?')));
});

test('resending replaces the earlier code', async () => {
  const { user, code } = await inviteNurse();
  await admin.post(`/users/${user.id}/resend-invite`);
  await assert.rejects(acceptInvite(code), { code: 'invalid_code' });
  assert.ok(await acceptInvite(await server.mailCatcher.waitForCode(user.email)));
});

test('correcting the email invalidates the code sent to the wrong address', async () => {
  const { user, code } = await inviteNurse();
  const email = generateEmail('corrected');
  await admin.patch(`/users/${user.id}`, { email });
  await assert.rejects(acceptInvite(code), { code: 'invalid_code' });
  assert.ok(await acceptInvite(await server.mailCatcher.waitForCode(email)));
});

test('an email that has an account gets 409', async () => {
  const { email } = await addUser('nurse');
  await assert.rejects(postInvite({ email: email.toUpperCase() }), {
    status: 409,
    code: 'email_taken',
  });
});

test("another facility's department gets 404 and creates no user", async () => {
  const other = await server.createFacility();
  const email = generateEmail('nurse');
  await assert.rejects(postInvite({ email, departmentIds: [other.department.id] }), {
    status: 404,
  });
  assert.deepEqual(await server.db('users').where({ email }), []);
});

test('accepting during a deactivation is refused, with no deadlock', async () => {
  const email = generateEmail('nurse');
  const { id } = await admin.post('/invites', {
    email,
    name: 'Wen',
    role: 'nurse',
    departmentIds: [],
  });
  const body = {
    code: await server.mailCatcher.waitForCode(email),
    name: 'Wen',
    password: SAMPLE_PASSWORD,
  };

  // Holding the staff lock queues the two requests in this order.
  const requests = await server.db.transaction(async db => {
    await acquireLock({ db, facility: { id: admin.facilityId } }, 'users');
    const deactivation = admin.request('PATCH', `/users/${id}`, { active: false });
    await server.waitForBlockedQueries(1);
    const acceptance = server.anonymous.request('POST', '/auth/accept-invite', body);
    await server.waitForBlockedQueries(2);
    return [deactivation, acceptance];
  });
  assert.deepEqual(
    (await Promise.all(requests)).map(({ status }) => status),
    [200, 422]
  );
});
