import { ApiError } from '../../../domain/index.js';
import { changeDraft, discardOutboxItem } from '../../../src/actions/chat/index.js';
import { signOut } from '../../../src/actions/index.js';
import { outboxItemRetried } from '../../../src/reducers/index.js';
import {
  selectDraft,
  selectHasRefusedMessage,
  selectOutboxItems,
  selectPendingMessages,
  selectUndeliverableItems,
  selectUnsentMessages,
  selectUploadProgress,
} from '../../../src/selectors/chat/index.js';
import { createChatFixture, createDeferred, PDF, waitUntil } from './fixtures.js';

let chat;
let phone;

beforeEach(async () => {
  chat = createChatFixture();
  phone = await chat.startPhone(chat.ana);
});

const listStoredContents = (room = chat.room) =>
  room.messages.map(({ body, attachment }) => body ?? attachment.name);

/** The next upload stops halfway, until the returned function is called or it is aborted. */
const stallNextUpload = () => {
  const { promise, resolve, reject } = createDeferred();
  phone.api.upload.mockImplementationOnce(async (userId, request) => {
    request.signal.addEventListener('abort', () => reject(new ApiError(0, 'offline', 'Aborted')));
    request.onProgress(0.5);
    await promise;
    return chat.server.api.upload(userId, request);
  });
  return resolve;
};

const refuseNextUpload = () =>
  phone.api.upload.mockRejectedValueOnce(new ApiError(422, 'photo_damaged', 'Truncated'));

describe('order and resends', () => {
  test('five messages queued offline keep their order when the first is slow', async () => {
    const resumeUpload = stallNextUpload();
    phone.device.setNetwork(false);
    await phone.sendFile({ ...PDF, name: '1' });
    for (const text of ['2', '3', '4', '5']) await phone.sendText(text);
    phone.device.setNetwork(true);
    await waitUntil(() => phone.getState().runtime.socketStatus === 'open');
    resumeUpload();
    await phone.waitForEmptyOutbox();
    expect(listStoredContents()).toEqual(['1', '2', '3', '4', '5']);
  });

  test('a message whose ack is lost shows once', async () => {
    phone.droppedFrameTypes.add('message.ack');
    await phone.sendText('Hello');
    await phone.waitForSeq(1);
    expect(phone.select(selectPendingMessages, chat.room.id)).toEqual([]);
  });

  test('a message sent again after a lost ack keeps its id', async () => {
    phone.droppedFrameTypes.add('message.ack').add('message.new');
    await phone.sendText('Hello');
    const { id } = await waitUntil(() => chat.room.messages[0]);
    phone = await phone.restart();
    await phone.waitForEmptyOutbox();
    expect(phone.listMessageField('id')).toEqual([id]);
  });

  test('a message whose ack comes first stays in view, and no longer counts as unsent', async () => {
    phone.droppedFrameTypes.add('message.new');
    await phone.sendText('Hello');
    await waitUntil(() => phone.select(selectUnsentMessages).length === 0);
    expect(phone.select(selectPendingMessages, chat.room.id)).toMatchObject([{ body: 'Hello' }]);
  });
});

describe('uploads', () => {
  test('an upload that is cut off is retried without a tap', async () => {
    phone.api.upload.mockRejectedValueOnce(new ApiError(0, 'offline', 'Connection reset'));
    await phone.sendFile();
    await phone.waitForEmptyOutbox();
    expect(listStoredContents()).toEqual([PDF.name]);
  });

  test('an upload that the server cannot store stays pending with the reason', async () => {
    phone.api.upload.mockRejectedValue(new ApiError(507, 'storage_unavailable', 'Disk full'));
    await phone.sendFile();
    const retryReason = await waitUntil(() => phone.select(selectOutboxItems)[0].retryReason);
    expect(retryReason.code).toBe('storage_unavailable');
    expect(phone.select(selectHasRefusedMessage)).toBe(false);
  });

  test('a stalled upload is sent after a restart', async () => {
    stallNextUpload();
    await phone.sendFile();
    phone = await phone.restart();
    await phone.waitForEmptyOutbox();
    expect(listStoredContents()).toEqual([PDF.name]);
  });

  test('an upload reports its progress', async () => {
    stallNextUpload();
    await phone.sendFile();
    const [{ clientId }] = phone.select(selectOutboxItems);
    expect(await waitUntil(() => phone.select(selectUploadProgress, clientId))).toBe(0.5);
  });

  test('a stalled upload does not delay another room', async () => {
    const otherRoom = chat.server.addRoom([chat.ana]);
    stallNextUpload();
    await phone.sendFile();
    await phone.sendText('Elsewhere', otherRoom.id);
    await waitUntil(() => otherRoom.messages.length > 0);
    expect([listStoredContents(), listStoredContents(otherRoom)]).toEqual([[], ['Elsewhere']]);
  });

  test('cancelling an upload lets the next message go', async () => {
    stallNextUpload();
    await phone.sendFile();
    await phone.sendText('Next');
    await phone.dispatch(discardOutboxItem(phone.select(selectOutboxItems)[0]));
    await phone.waitForEmptyOutbox();
    expect(listStoredContents()).toEqual(['Next']);
  });

  test('a refused file keeps its reason and does not block later messages', async () => {
    refuseNextUpload();
    await phone.sendFile();
    await phone.sendText('Next');
    await phone.waitForSeq(1);
    expect(phone.select(selectOutboxItems)).toMatchObject([{ error: { code: 'photo_damaged' } }]);
    expect(phone.select(selectHasRefusedMessage)).toBe(true);
  });

  test('a refused file can be retried', async () => {
    refuseNextUpload();
    await phone.sendFile();
    const { clientId } = await waitUntil(() =>
      phone.select(selectOutboxItems).find(item => item.error)
    );
    phone.dispatch(outboxItemRetried(clientId));
    await phone.waitForEmptyOutbox();
    expect(listStoredContents()).toEqual([PDF.name]);
  });

  test('a file that the server cleared while the phone was offline is uploaded again', async () => {
    const resumeUpload = stallNextUpload();
    await phone.sendFile();
    phone.device.setNetwork(false);
    resumeUpload();
    await waitUntil(() => phone.select(selectOutboxItems)[0].mediaUrl);
    chat.server.uploads.clear();
    phone.device.setNetwork(true);
    await phone.waitForEmptyOutbox();
    expect(listStoredContents()).toEqual([PDF.name]);
  });

  test('a file that is gone from the phone is reported', async () => {
    phone.device.setNetwork(false);
    await phone.sendFile();
    phone.device.storedFiles.clear();
    phone.device.setNetwork(true);
    const error = await waitUntil(() => phone.select(selectOutboxItems)[0].error);
    expect(error.code).toBe('file_unreadable');
  });
});

describe('a shared phone', () => {
  const queueOfflineAndSignOut = async () => {
    phone.device.setNetwork(false);
    await phone.sendFile();
    await phone.sendText('From Ana');
    await phone.dispatch(signOut());
    phone.device.setNetwork(true);
    await waitUntil(() => phone.api.upload.mock.calls.length > 0);
  };

  test('messages are sent as their author after someone else signs in', async () => {
    const resumeUpload = stallNextUpload();
    await queueOfflineAndSignOut();
    await phone.signInAs(chat.ben);
    resumeUpload();
    await phone.waitForEmptyOutbox();
    expect(chat.room.messages.map(({ senderId }) => senderId)).toEqual([chat.ana.id, chat.ana.id]);
  });

  test("the next person does not see the author's unsent messages", async () => {
    stallNextUpload();
    await queueOfflineAndSignOut();
    await phone.signInAs(chat.ben);
    expect(phone.select(selectUnsentMessages)).toHaveLength(2);
    expect(phone.select(selectPendingMessages, chat.room.id)).toEqual([]);
  });

  test("the author's token is revoked only after their last message", async () => {
    await queueOfflineAndSignOut();
    await waitUntil(() => chat.server.signedInUserIds.size === 0);
    expect(listStoredContents()).toEqual([PDF.name, 'From Ana']);
  });

  test('a draft is shown only to its author', async () => {
    phone.dispatch(changeDraft(chat.room.id, { text: 'Half written' }));
    const draftTexts = [];
    for (const user of [chat.ben, chat.ana]) {
      await phone.dispatch(signOut());
      await phone.signInAs(user);
      draftTexts.push(phone.select(selectDraft, chat.room.id).text);
    }
    expect(draftTexts).toEqual(['', 'Half written']);
  });
});

test('a message for a room that its author has lost is listed as undeliverable', async () => {
  phone.device.setNetwork(false);
  await phone.sendText('Too late');
  chat.server.removeMember(chat.room.id, chat.ana.id);
  phone.device.setNetwork(true);
  const item = await waitUntil(() => phone.select(selectUndeliverableItems)[0]);
  expect(item.body).toBe('Too late');
});

test('a message that cannot be saved is reported, and still sent', async () => {
  jest.spyOn(console, 'error').mockReturnValue();
  jest.spyOn(phone.device.storage, 'setMany').mockRejectedValue(new Error('Disk full'));
  await expect(phone.sendText('Hello')).rejects.toMatchObject({ code: 'message_not_saved' });
  await phone.waitForEmptyOutbox();
  expect(listStoredContents()).toEqual(['Hello']);
});
