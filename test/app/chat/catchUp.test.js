import fc from 'fast-check';
import range from 'lodash/range.js';

import { ApiError } from '../../../domain/index.js';
import {
  changeDraft,
  fetchOlderMessages,
  markRoomRead,
  toQuote,
} from '../../../src/actions/chat/index.js';
import { signOut } from '../../../src/actions/index.js';
import { clockOffsetMeasured, historySlice, pageReceived } from '../../../src/reducers/index.js';
import {
  selectDraft,
  selectMessage,
  selectMessageReceipts,
  selectRooms,
  selectUnreadCount,
} from '../../../src/selectors/chat/index.js';
import { createChatFixture, waitUntil } from './fixtures.js';

let chat;
let phone;
let messagesPath;

beforeEach(async () => {
  chat = createChatFixture();
  messagesPath = `/chat-rooms/${chat.room.id}/messages`;
  chat.postMany(3);
  phone = await chat.startPhone(chat.ben);
});

const runWhileOffline = callback => {
  phone.device.setNetwork(false);
  callback();
  phone.device.setNetwork(true);
};

describe('history', () => {
  test('230 missed messages and one that arrives during the catch-up are each held once', async () => {
    phone.interceptResponse({ path: messagesPath }, chat.post);
    runWhileOffline(() => chat.postMany(230));
    await phone.waitForSeq(234);
    expect(phone.listMessageField('seq')).toEqual(range(1, 235));
  });

  test('after a long absence, the newest page is held and the rest pages in with no gap', async () => {
    runWhileOffline(() => chat.postMany(497));
    await phone.waitForSeq(500);
    expect(phone.listMessageField('seq')).toEqual(range(451, 501));
    await phone.dispatch(fetchOlderMessages(chat.room.id, 1));
    expect(phone.listMessageField('seq')).toEqual(range(1, 501));
  });

  test('a missed frame is fetched when the next one shows the gap', async () => {
    phone.droppedFrameTypes.add('message.new');
    chat.post();
    phone.droppedFrameTypes.clear();
    chat.post();
    await phone.waitForSeq(5);
    expect(phone.listMessageField('seq')).toEqual([1, 2, 3, 4, 5]);
  });

  test('a failed catch-up is retried', async () => {
    phone.interceptResponse({ path: messagesPath }, () => {
      throw new ApiError(503, 'server_error', 'Unavailable');
    });
    runWhileOffline(chat.post);
    await phone.waitForSeq(4);
    expect(phone.listMessageField('seq')).toEqual([1, 2, 3, 4]);
  });

  test('any sequence of pages leaves consecutive messages up to the newest', () => {
    const pageArbitrary = fc
      .tuple(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 8 }))
      .map(([first, count]) => range(first, first + count).map(seq => ({ seq, revision: 0 })));
    const property = fc.property(fc.array(pageArbitrary, { minLength: 1 }), pages => {
      const actions = pages.map(page => pageReceived({ roomId: 'room', page }));
      const { byRoomId } = actions.reduce(historySlice.reducer, undefined);
      const seqs = byRoomId.room.messages.map(({ seq }) => seq);
      expect(seqs).toEqual(range(seqs[0], Math.max(...pages.flat().map(({ seq }) => seq)) + 1));
    });
    fc.assert(property, { seed: 1 });
  });

  test('an answer from a phone whose clock is 3 minutes slow follows the question', async () => {
    chat.post({ body: 'Question' });
    phone.dispatch(clockOffsetMeasured(-180_000));
    await phone.sendText('Answer');
    await phone.waitForSeq(5);
    expect(phone.listMessageField('body').slice(3)).toEqual(['Question', 'Answer']);
  });

  test("only a room's last 50 messages are saved", async () => {
    chat.postMany(67);
    await phone.waitForSavedText('Message 70');
    phone.device.setNetwork(false);
    phone = await phone.restart();
    expect(phone.listMessageField('seq')).toEqual(range(21, 71));
  });

  test('sign-out removes rooms and messages from storage', async () => {
    const readStorage = () => [...phone.device.storedValues.values()].join();
    await phone.waitForSavedText('Message 3');
    await phone.dispatch(signOut());
    await waitUntil(() => !readStorage().includes('Message 3'));
    expect(readStorage()).not.toContain(chat.room.id);
  });
});

describe('retractions', () => {
  test('a retraction made while offline is applied on reconnect', async () => {
    runWhileOffline(() => chat.server.retractMessage(chat.room.messages[1]));
    await waitUntil(() => phone.select(selectMessage, chat.room.id, 2).retractedAt);
    expect(phone.listMessageField('body')).toEqual(['Message 1', null, 'Message 3']);
  });

  test('a retraction is applied to a page that was already in flight', async () => {
    phone.interceptResponse({ path: messagesPath }, () =>
      chat.server.retractMessage(chat.room.messages[3])
    );
    runWhileOffline(chat.post);
    await phone.waitForSeq(4);
    expect(phone.select(selectMessage, chat.room.id, 4).body).toBeNull();
  });

  test('a retraction clears the quote in a draft reply', () => {
    const [message] = chat.room.messages;
    phone.dispatch(changeDraft(chat.room.id, { replyTo: toQuote(message) }));
    chat.server.retractMessage(message);
    expect(phone.select(selectDraft, chat.room.id).replyTo.body).toBeNull();
  });

  test("a retraction clears the room's preview", () => {
    chat.server.retractMessage(chat.room.messages[2]);
    expect(phone.select(selectRooms)[0].lastMessage.body).toBeNull();
  });
});

describe('unread counts', () => {
  test('reading three messages on one phone clears them on the other', async () => {
    const phones = [phone, await chat.startPhone(chat.ben)];
    const listCounts = () => phones.map(each => each.select(selectUnreadCount));
    expect(listCounts()).toEqual([3, 3]);
    phone.dispatch(markRoomRead(chat.room.id, 3));
    await waitUntil(() => chat.room.readSeqs[chat.ben.id]);
    expect(listCounts()).toEqual([0, 0]);
  });

  test('a read made offline reaches the server on reconnect', async () => {
    runWhileOffline(() => phone.dispatch(markRoomRead(chat.room.id, 2)));
    expect(await waitUntil(() => chat.room.readSeqs[chat.ben.id])).toBe(2);
  });

  test('a message that arrives while the rooms are fetched is counted once', async () => {
    phone.interceptResponse({ path: '/chat-rooms' }, chat.post);
    runWhileOffline(chat.post);
    await phone.waitForSeq(5);
    expect(phone.select(selectUnreadCount)).toBe(5);
  });

  test('an own message is not unread', async () => {
    await phone.sendText('Mine');
    await phone.waitForSeq(4);
    expect(phone.select(selectUnreadCount)).toBe(3);
  });

  test('the sender sees which messages have been read', async () => {
    const senderPhone = await chat.startPhone(chat.ana);
    phone.dispatch(markRoomRead(chat.room.id, 2));
    await waitUntil(() => chat.room.readSeqs[chat.ben.id]);
    const readerIds = chat.room.messages.map(
      message => senderPhone.select(selectMessageReceipts, message).reachedIds
    );
    expect(readerIds).toEqual([[chat.ben.id], [chat.ben.id], []]);
  });
});

describe('membership', () => {
  const removeBen = () => chat.server.removeMember(chat.room.id, chat.ben.id);

  test('removal while connected drops the room and its messages', () => {
    removeBen();
    expect([phone.select(selectRooms), phone.listMessageField('seq')]).toEqual([[], []]);
  });

  test('a list of rooms from before the removal does not bring the room back', async () => {
    phone.interceptResponse({ path: '/chat-rooms' }, removeBen);
    runWhileOffline(() => chat.server.addRoom([chat.ben]));
    await waitUntil(() => phone.select(selectRooms).some(({ id }) => id !== chat.room.id));
    expect(phone.select(selectRooms)).toHaveLength(1);
  });

  test('a room created while the rooms are fetched is kept', async () => {
    phone.interceptResponse({ path: '/chat-rooms' }, () => chat.server.addRoom([chat.ben]));
    runWhileOffline(chat.post);
    await phone.waitForSeq(4);
    expect(phone.select(selectRooms)).toHaveLength(2);
  });
});
