import { once } from 'node:events';

import keyBy from 'lodash/keyBy.js';
import memoize from 'lodash/memoize.js';
import WebSocket from 'ws';

import { addDays, addMinutes } from '../../domain/index.js';
import { createChatClient, uploadFile } from '../chatClient.js';
import { drawBirthdayPhoto, synthesizeTune, writeNoticePdf } from './chatFiles.js';

const FIRE_DRILL_STEPS = [
  'On the alarm, the nurse in charge goes to the fire panel by the front door.',
  'Close every door, and move residents behind the next set of fire doors.',
  'Do not use the lift. Evacuation sheets are under each mattress.',
  'Bring the resident list and the visitors book to the front car park.',
];

/** Sends as sample staff. Each message is dated `minutesAgo` before the sample's `now`. */
const createMessenger = ({ server, now }) => {
  const sockets = [];
  const connectPerson = memoize(async ({ accessToken }) => {
    const socket = new WebSocket(`${server.url.replace('http', 'ws')}/ws?token=${accessToken}`);
    sockets.push(socket);
    await once(socket, 'open');
    return createChatClient(socket);
  });

  const markRead = async ({ roomId, seq }, people) => {
    for (const person of people) await (await connectPerson(person)).markRead(roomId, seq);
  };

  const createRoomSender =
    room =>
    async (minutesAgo, person, body, fields = {}) => {
      server.clock.set(addMinutes(now, -minutesAgo));
      const chat = await connectPerson(person);
      const ack = await chat.sendMessage({ roomId: room.id, body, ...fields });
      await markRead(ack, [person]);
      return ack;
    };

  return { createRoomSender, markRead, close: () => sockets.forEach(socket => socket.close()) };
};

const attachFile = async (person, bytes, name, kind = 'file') => {
  const { url } = await uploadFile(person, bytes, { name, kind });
  return { kind, mediaUrl: url };
};

const fillMapleRoom = async ({ staff, today }, messenger, room) => {
  const { helen, daniel, amara, ines, owen, tomas, priya, noor } = staff;
  const sendMessage = messenger.createRoomSender(room);
  const notice = await attachFile(
    helen,
    await writeNoticePdf('Fire drill', FIRE_DRILL_STEPS),
    'Fire drill.pdf'
  );
  const photo = await attachFile(priya, await drawBirthdayPhoto(), 'Birthday tea.jpg');
  const { bytes, levels } = await synthesizeTune();
  const tune = { ...(await attachFile(tomas, bytes, 'voice.wav', 'voice')), levels };
  const dates = `from=${addDays(today, 1)}&to=${addDays(today, 6)}`;
  const { items: shifts } = await daniel.get(`/shifts?departmentId=${room.departmentId}&${dates}`);
  const openShift = shifts.find(shift => shift.status === 'open' && !shift.draft);

  await sendMessage(
    1620,
    helen,
    'The fire drill has changed. Please read it before your next shift.',
    notice
  );
  await sendMessage(1500, priya, 'The lounge is ready for the birthday tea', photo);
  await sendMessage(
    1490,
    ines,
    'That looks lovely. The kitchen has a soft version for rooms 3 and 7.'
  );
  await sendMessage(
    420,
    owen,
    'Handover: room 5 was unsettled but is comfortable now. Fluids are low for room 2, so please keep offering drinks.'
  );
  const question = await sendMessage(190, tomas, 'Has anyone seen the large hoist sling?');
  await sendMessage(184, noor, 'It went to the laundry. There is a spare in the linen cupboard.', {
    replyToId: question.id,
  });
  await sendMessage(180, amara, 'Found it, thanks Noor.');
  await sendMessage(95, daniel, 'We still need a nurse for this one. Can anyone help?', {
    shiftId: openShift.id,
  });
  await sendMessage(
    40,
    tomas,
    'Room 4 keeps humming this. Does anyone know it, for the singalong?',
    tune
  );
  const warning = await sendMessage(
    12,
    daniel,
    'Do not use the bathroom hoist: the strap is frayed. Use the mobile hoist until the engineer has been.',
    { urgent: true }
  );
  await messenger.markRead(warning, [ines, tomas, priya]);
  for (const person of [ines, tomas]) await person.post(`/chat-messages/${warning.id}/acknowledge`);
};

const fillCedarRoom = async ({ staff }, messenger, room) => {
  const { daniel, lucja, farid, joel, rosa } = staff;
  const sendMessage = messenger.createRoomSender(room);
  await sendMessage(1450, farid, 'The pharmacy delivery is checked and put away.');
  await sendMessage(150, joel, 'Could I have a second pair of hands in the end bathroom?');
  await sendMessage(149, rosa, 'On my way');
  const last = await sendMessage(
    65,
    lucja,
    'The optician is coming next week. Tell me who needs to be seen.'
  );
  await messenger.markRead(last, [daniel, joel]);
};

const fillNursesRoom = async ({ staff }, messenger) => {
  const { helen, amara, ines, grace, lucja } = staff;
  const nurses = Object.values(staff).filter(person => person.role === 'nurse');
  const room = await helen.post('/chat-rooms', {
    name: 'Nurses',
    memberIds: nurses.map(nurse => nurse.id),
  });
  const sendMessage = messenger.createRoomSender(room);
  await sendMessage(
    2900,
    grace,
    'The medicines fridge has a new thermometer. Please log it each shift.'
  );
  await sendMessage(310, lucja, 'The GP wants our review list the day before the round.');
  await messenger.markRead(await sendMessage(300, amara, "I'll do the Maple list today."), [
    ines,
    lucja,
  ]);
};

const fillDirectRoom = async ({ staff }, messenger) => {
  const { amara, ines } = staff;
  const room = await ines.post('/chat-rooms/direct', { userId: amara.id });
  const sendMessage = messenger.createRoomSender(room);
  await sendMessage(
    260,
    ines,
    "I've sent you a swap. It's the school concert and I promised to be there."
  );
  await sendMessage(245, amara, "Let me check at home and I'll answer on my break.");
  await sendMessage(240, ines, 'Thank you, I owe you one');
};

/** Two days of conversation in both wings, a group and a direct room. */
export const loadSampleChat = async sample => {
  const roomsByName = keyBy((await sample.staff.helen.get('/chat-rooms')).items, 'name');
  const messenger = createMessenger(sample);
  try {
    await fillMapleRoom(sample, messenger, roomsByName['Maple wing']);
    await fillCedarRoom(sample, messenger, roomsByName['Cedar wing']);
    await fillNursesRoom(sample, messenger);
    await fillDirectRoom(sample, messenger);
  } finally {
    messenger.close();
  }
};
