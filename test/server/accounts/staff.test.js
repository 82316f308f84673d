import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { generateEmail, startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';

const server = await startTestServer();
after(server.close);
const { admin, addUser } = await server.createFacility();

test('deactivation closes the socket and revokes the token at once', async () => {
  const nurse = await addUser('nurse');
  const socket = await openTestSocket(nurse);
  await admin.patch(`/users/${nurse.id}`, { active: false });
  assert.equal(await socket.waitForCloseCode(), 4401);
  await assert.rejects(nurse.get('/facility'), { status: 401 });
});

test('a role change applies to a token that was already issued', async () => {
  const secondAdmin = await addUser('admin');
  await admin.patch(`/users/${secondAdmin.id}`, { role: 'nurse' });
  await assert.rejects(secondAdmin.post('/departments', { name: 'Oak' }), { status: 403 });
});

test('the last administrator cannot be demoted or deactivated', async () => {
  const expected = { status: 409, code: 'last_admin' };
  await assert.rejects(admin.patch(`/users/${admin.id}`, { role: 'nurse' }), expected);
  await assert.rejects(admin.patch(`/users/${admin.id}`, { active: false }), expected);
});

test('two administrators who deactivate each other leave one active', async () => {
  const site = await server.createFacility();
  const [first, second] = [site.admin, await site.addUser('admin')];
  await Promise.allSettled([
    first.patch(`/users/${second.id}`, { active: false }),
    second.patch(`/users/${first.id}`, { active: false }),
  ]);
  const activeUsers = await server
    .db('users')
    .where({ facilityId: site.facility.id, active: true });
  assert.equal(activeUsers.length, 1);
});

test('an administrator cannot redirect the email of someone who has joined', async () => {
  const nurse = await addUser('nurse');
  const body = { email: generateEmail('other') };
  await assert.rejects(admin.patch(`/users/${nurse.id}`, body), { code: 'invite_accepted' });
});

test("staff do not receive a colleague's email or notification choices", async () => {
  const nurse = await addUser('nurse');
  const colleague = await nurse.get(`/users/${admin.id}`);
  assert.deepEqual(
    [colleague.name, colleague.email, colleague.quietOffShift],
    ['Ada Admin', undefined, undefined]
  );
});

test('a change reaches the sockets of its own facility only', async () => {
  const other = await server.createFacility();
  const ownSocket = await openTestSocket(admin);
  const otherSocket = await openTestSocket(other.admin);
  const own = await admin.post('/departments', { name: 'Cedar wing' });
  const marker = await other.admin.post('/departments', { name: 'Cedar wing' });
  await ownSocket.waitForFrame({ type: 'records.changed', resource: 'departments', ids: [own.id] });
  await otherSocket.waitForFrame({ ids: [marker.id] });
  assert.doesNotMatch(JSON.stringify(otherSocket.frames), new RegExp(own.id));
});

test('the audit record shows who changed a role', async () => {
  const nurse = await addUser('nurse');
  await admin.patch(`/users/${nurse.id}`, { role: 'manager' });
  const [event] = (await admin.get(`/audit-events?recordId=${nurse.id}`)).items;
  assert.deepEqual(
    [event.userId, event.before.role, event.after.role],
    [admin.id, 'nurse', 'manager']
  );
});

test('the database refuses to change the audit record', async () => {
  await assert.rejects(server.db('auditEvents').delete(), /append-only/);
});

test('enabling location needs a position', async () => {
  await assert.rejects(admin.patch('/facility', { locationEnabled: true }), {
    status: 422,
    code: 'position_required',
  });
});

test('a repeated setup adds each department once', async () => {
  const site = await server.createFacility();
  const body = { name: 'Elm House', timezone: 'Europe/Madrid', departmentNames: ['North'] };
  await site.admin.post('/facility/setup', body);
  await site.admin.post('/facility/setup', body);
  const { items } = await site.admin.get('/departments');
  assert.deepEqual(items.map(({ name }) => name).sort(), ['Maple wing', 'North']);
});
