// Every socket event against each kind of person, another facility's ids, and odd values.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { inspect } from 'node:util';

import { ROLES } from '../../../domain/index.js';
import { createPopulatedFacility } from '../../support/populatedFacility.js';
import { startTestServer } from '../../support/server.js';
import { openTestSocket } from '../../support/socket.js';
import { listOddRequests } from './oddValues.js';
import { isIdSchema, listFields } from './routeTable.js';

const server = await startTestServer({ LOG_LEVEL: 'silent' });
after(server.close);
const site = await createPopulatedFacility(server);
const otherSite = await createPopulatedFacility(server);

/** For each event, the frame type that confirms it and the fields that any member may send. */
const EVENT_CASES = {
  'message.send': {
    responseType: 'message.ack',
    getFields: ({ room, upload, message }) => ({
      roomId: room.id,
      clientId: randomUUID(),
      kind: 'file',
      mediaUrl: upload.url,
      replyToId: message.id,
    }),
  },
  read: { responseType: 'room.updated', getFields: ({ room }) => ({ roomId: room.id }) },
};

// A read is confirmed only when it moves the read position.
const resetReadPositions = () => server.db('chatMembers').update({ readSeq: -1 });

const getStoredState = () =>
  Promise.all([
    server.db('chatMessages').orderBy('id').pluck('id'),
    server.db('chatRooms').orderBy('id'),
    server.db('chatMembers').orderBy(['roomId', 'userId']),
  ]);

/** Resolves to the error's status, or to 200. Asserts that a refused frame changed nothing. */
const sendFrame = async ({ socket, frames, send }, frame) => {
  await resetReadPositions();
  const stateBefore = await getStoredState();
  const responseTypes = ['error', EVENT_CASES[frame.type].responseType];
  // A new user also gets `room.updated` for their department's room.
  const findResponse = () =>
    frames.find(
      ({ type, room = site.room }) => responseTypes.includes(type) && room.id === site.room.id
    );
  frames.splice(0);
  send(frame);
  while (!findResponse()) await once(socket, 'message', { signal: AbortSignal.timeout(20_000) });

  const { status = 200 } = findResponse();
  if (status !== 200) assert.deepEqual(await getStoredState(), stateBefore);
  return status;
};

const sendAs = async (client, frame) => sendFrame(await openTestSocket(client), frame);

for (const { type, schema } of server.app.wardlark.socketEvents) {
  const buildFrame = (facility = site) => ({ type, ...EVENT_CASES[type].getFields(facility) });

  for (const role of ROLES) {
    test(`${type} succeeds for a member with role ${role}`, async () => {
      await site.setCallerRole(role);
      assert.equal(await sendAs(site.caller, buildFrame()), 200);
    });

    test(`${type} gets 404 for a non-member with role ${role}`, async () => {
      const text = { kind: 'text', body: 'Hello', mediaUrl: null, replyToId: null };
      assert.equal(await sendAs(await site.addUser(role), { ...buildFrame(), ...text }), 404);
    });
  }

  const idNames = Object.keys(schema.properties).filter(
    name => name === 'mediaUrl' || isIdSchema(schema.properties[name])
  );
  for (const name of idNames) {
    test(`${type} gets 404 for another facility's ${name}`, async () => {
      await site.setCallerRole('admin');
      const shiftCard = { kind: 'text', mediaUrl: null, shiftId: otherSite.openShift.id };
      const fields = name === 'shiftId' ? shiftCard : { [name]: buildFrame(otherSite)[name] };
      assert.equal(await sendAs(site.caller, { ...buildFrame(), ...fields }), 404);
    });
  }

  test(`${type} answers odd values with no 500 and no partial write`, async () => {
    const connection = await openTestSocket(site.caller);
    const validFrame = buildFrame();
    const fields = listFields(schema, 'frame').slice(1);
    for (const { frame } of listOddRequests({ frame: validFrame }, fields)) {
      // A repeated clientId would get the first message's ack.
      if (frame.clientId === validFrame.clientId) frame.clientId = randomUUID();
      assert.ok((await sendFrame(connection, frame)) < 500, inspect(frame));
    }
  });
}

const getDeactivatedToken = async () => {
  await site.admin.patch(`/users/${site.colleague.id}`, { active: false });
  return site.colleague.accessToken;
};

for (const [description, getToken] of [
  ['no token', () => ''],
  ['a refresh token', () => site.caller.refreshToken],
  ["a deactivated member's token", getDeactivatedToken],
]) {
  test(`a socket with ${description} closes with 4401, and none of its frames is read`, async () => {
    const connection = await openTestSocket({ baseUrl: server.url, accessToken: await getToken() });
    connection.send({ type: 'ping' });
    assert.deepEqual([await connection.waitForCloseCode(), connection.frames], [4401, []]);
  });
}

for (const data of [
  '',
  'null',
  '1',
  '"read"',
  '[]',
  '{"type":{}}',
  '{"type":"__proto__"}',
  Buffer.of(255),
]) {
  test(`the frame ${inspect(data)} gets 422`, async () => {
    const connection = await openTestSocket(site.caller);
    connection.socket.send(data);
    assert.equal((await connection.waitForFrame({ type: 'error' })).status, 422);
  });
}

test('a text frame that is not UTF-8 closes only its own socket', async () => {
  const [sender, bystander] = await Promise.all([site.caller, site.nurse].map(openTestSocket));
  sender.socket.send(Buffer.of(255), { binary: false });
  await sender.waitForCloseCode();
  assert.ok(await bystander.isAccepted());
});
