import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createRotaFacility, startRotaServer } from './support.js';

const server = await startRotaServer();
after(server.close);

const createFeed = async client => new URL((await client.post('/calendar-feed')).url);

/** Fetches the feed without signing in, and resolves to each event's properties by name. */
const readEvents = async ({ pathname, search }) => {
  const text = String(await server.anonymous.get(pathname + search));
  const parseEvent = event =>
    Object.fromEntries(
      event
        .trim()
        .split('\r\n')
        .map(line => line.split(':'))
    );
  return text.split('BEGIN:VEVENT').slice(1).map(parseEvent);
};

const readUids = async url => (await readEvents(url)).map(event => event.UID);

test("the feed has only its owner's published shifts", async () => {
  const { admin, nurse, addShift } = await createRotaFacility(server);
  const published = await addShift('2027-10-04', { assigneeId: nurse.id });
  const cancelled = await addShift('2027-10-05', { assigneeId: nurse.id });
  await admin.patch(`/shifts/${cancelled.id}`, { status: 'cancelled', version: cancelled.version });
  await addShift('2027-10-06', { assigneeId: nurse.id, draft: true });
  await addShift('2027-10-07', { assigneeId: admin.id });
  assert.deepEqual(await readUids(await createFeed(nurse)), [published.id]);
});

test('an event has the type, the department and UTC times across a clock change', async () => {
  const { nurse, addShift } = await createRotaFacility(server);
  await addShift('2027-10-30', { assigneeId: nurse.id, startTime: '23:00', endTime: '07:00' });
  const [{ SUMMARY, DTSTART, DTEND }] = await readEvents(await createFeed(nurse));
  assert.deepEqual(
    [SUMMARY, DTSTART, DTEND],
    ['Night · Maple wing', '20271030T220000Z', '20271031T070000Z']
  );
});

test("an approved swap moves the event from one person's feed to the other's", async () => {
  const { admin, nurse, addUser, addShift } = await createRotaFacility(server);
  const colleague = await addUser('nurse');
  const urls = [await createFeed(nurse), await createFeed(colleague)];
  const shift = await addShift('2027-10-04', { assigneeId: nurse.id });
  const request = await nurse.post('/shift-requests', {
    type: 'swap',
    shiftId: shift.id,
    targetUserId: colleague.id,
  });
  await admin.post(`/shift-requests/${request.id}/approve`);
  assert.deepEqual(await Promise.all(urls.map(readUids)), [[], [shift.id]]);
});

test('an edited shift keeps its UID and gets a higher sequence number', async () => {
  const { admin, nurse, addShift } = await createRotaFacility(server);
  const url = await createFeed(nurse);
  const { id, version } = await addShift('2027-10-04', { assigneeId: nurse.id });
  const [original] = await readEvents(url);
  await admin.patch(`/shifts/${id}`, { end: '2027-10-04T15:00:00Z', version });
  const [edited] = await readEvents(url);
  assert.equal(edited.UID, original.UID);
  assert.ok(Number(edited.SEQUENCE) > Number(original.SEQUENCE));
});

const REVOCATIONS = {
  'turning the feed off': ({ nurse }) => nurse.delete('/calendar-feed'),
  'creating a new address': ({ nurse }) => createFeed(nurse),
  'deactivation, even once reversed,': async ({ admin, nurse }) => {
    await admin.patch(`/users/${nurse.id}`, { active: false });
    await admin.patch(`/users/${nurse.id}`, { active: true });
  },
};

for (const [name, revokeFeed] of Object.entries(REVOCATIONS)) {
  test(`${name} revokes the address`, async () => {
    const site = await createRotaFacility(server);
    const url = await createFeed(site.nurse);
    await revokeFeed(site);
    await assert.rejects(readEvents(url), { status: 404 });
  });
}

test('the token is neither stored nor returned again', async () => {
  const { nurse } = await createRotaFacility(server);
  const token = (await createFeed(nurse)).searchParams.get('token');
  const row = await server.db('calendarFeeds').where({ userId: nurse.id }).first();
  assert.ok(!JSON.stringify(row).includes(token));
  assert.deepEqual(await nurse.get('/calendar-feed'), { createdAt: row.createdAt });
});
