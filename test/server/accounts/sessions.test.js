import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import times from 'lodash/times.js';

import { storePassword } from '../../../server/accounts/passwords.js';
import { createHttpClient, SAMPLE_PASSWORD, startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const server = await startTestServer();
after(server.close);
const { anonymous, clock } = server;
const { addUser } = await server.createFacility();

const logIn = (email, password = SAMPLE_PASSWORD) =>
  anonymous.post('/auth/login', { email, password });
const refreshTokens = ({ refreshToken }) => anonymous.post('/auth/refresh', { refreshToken });

/** Commits `write(db)` after a sign-in has verified the password, and resolves to its status. */
const logInDuringWrite = async (email, write) => {
  const { response } = await server.db.transaction(async db => {
    await write(db);
    const body = { email, password: SAMPLE_PASSWORD };
    const pending = { response: anonymous.request('POST', '/auth/login', body) };
    await server.waitForBlockedQueries(1);
    return pending;
  });
  return (await response).status;
};

test('sign-in ignores the case of the email and spaces around it', async () => {
  const nurse = await addUser('nurse');
  const { user } = await logIn(` ${nurse.email.toUpperCase()} `);
  assert.equal(user.id, nurse.id);
});

test('a wrong password and an unknown email get the same error', async () => {
  const nurse = await addUser('nurse');
  const expected = { status: 401, message: 'email or password is incorrect' };
  await assert.rejects(logIn(nurse.email, 'wrong'), expected);
  await assert.rejects(logIn('nobody@example.org'), expected);
});

test('parallel guesses cannot exceed ten failures', async () => {
  const { email } = await addUser('nurse');
  const results = await Promise.allSettled(times(15, () => logIn(email, 'wrong')));
  assert.equal(results.filter(({ reason }) => reason.status === 401).length, 10);
});

test('a locked email can sign in after 15 minutes', async () => {
  const { email } = await addUser('nurse');
  await Promise.allSettled(times(10, () => logIn(email, 'wrong')));
  await assert.rejects(logIn(email), { status: 429 });
  clock.advanceMinutes(15);
  assert.ok((await logIn(email)).accessToken);
});

test('successful sign-ins do not count towards the limit', async () => {
  const { email } = await addUser('nurse');
  for (let count = 0; count < 12; count += 1) assert.ok((await logIn(email)).accessToken);
});

test('an access token expires after an hour', async () => {
  const client = createHttpClient(server.url, (await addUser('nurse')).accessToken);
  clock.advanceMinutes(60);
  await assert.rejects(client.get('/facility'), { status: 401 });
});

test('a refresh repeated after a lost response returns the same successor', async () => {
  const nurse = await addUser('nurse');
  const lost = await refreshTokens(nurse);
  const repeated = await refreshTokens(nurse);
  assert.notEqual(lost.refreshToken, nurse.refreshToken);
  assert.equal(repeated.refreshToken, lost.refreshToken);
});

test('a refresh token is invalid once its successor has been used', async () => {
  const nurse = await addUser('nurse');
  await refreshTokens(await refreshTokens(nurse));
  await assert.rejects(refreshTokens(nurse), { status: 401 });
});

test('sign-out revokes the tokens and closes the socket', async () => {
  const nurse = await addUser('nurse');
  const socket = await openTestSocket(nurse);
  await anonymous.post('/auth/logout', { refreshToken: nurse.refreshToken });
  assert.equal(await socket.waitForCloseCode(), 4401);
  await assert.rejects(nurse.get('/facility'), { status: 401 });
  await assert.rejects(refreshTokens(nurse), { status: 401 });
});

test('a password reset replaces the password and signs out every phone', async () => {
  const nurse = await addUser('nurse');
  await anonymous.post('/auth/forgot-password', { email: nurse.email });
  const code = await server.mailCatcher.waitForCode(nurse.email);
  await anonymous.post('/auth/reset-password', { code, password: 'a new password' });
  await assert.rejects(nurse.get('/facility'), { status: 401 });
  await assert.rejects(logIn(nurse.email), { status: 401 });
  assert.equal((await logIn(nurse.email, 'a new password')).user.id, nurse.id);
});

test('a sign-in that overlaps a password reset is refused', async () => {
  const nurse = await addUser('nurse');
  const resetPassword = db => storePassword({ db }, nurse, 'a new password');
  assert.equal(await logInDuringWrite(nurse.email, resetPassword), 401);
});

test('a sign-in that overlaps a deactivation is refused', async () => {
  const { id, email } = await addUser('nurse');
  const deactivateUser = db => db('users').where({ id }).update({ active: false });
  assert.equal(await logInDuringWrite(email, deactivateUser), 401);
});

test('a reset request does not reveal an unknown email', async () => {
  const body = await anonymous.post('/auth/forgot-password', { email: 'nobody@example.org' });
  assert.deepEqual(body, {});
});

test('a password change signs out only the other phones', async () => {
  const nurse = await addUser('nurse');
  const otherPhone = createHttpClient(server.url, (await logIn(nurse.email)).accessToken);
  await nurse.post('/profile/password', {
    currentPassword: SAMPLE_PASSWORD,
    password: 'a new password',
  });
  await assert.rejects(otherPhone.get('/facility'), { status: 401 });
  assert.equal((await nurse.get('/facility')).name, 'Test House');
});

test('a password change needs the current password', async () => {
  const nurse = await addUser('nurse');
  const body = { currentPassword: 'wrong', password: 'a new password' };
  await assert.rejects(nurse.post('/profile/password', body), { code: 'wrong_password' });
});
