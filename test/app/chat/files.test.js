import { MAX_FILE_BYTES } from '../../../domain/chat/index.js';
import {
  fetchMedia,
  MEDIA_CACHE_DIRECTORY,
  openAttachment,
  OUTBOX_DIRECTORY,
} from '../../../src/actions/chat/index.js';
import { signOut } from '../../../src/actions/index.js';
import { selectDraft } from '../../../src/selectors/chat/index.js';
import { MAX_CACHE_BYTES } from '../../../src/sync/chat/mediaCache.js';
import { createChatFixture, PDF, waitUntil } from './fixtures.js';

let chat;
let phone;

beforeEach(async () => {
  chat = createChatFixture();
  await chat.postVoiceNote();
  // A read note is not prefetched, so the cache starts empty.
  chat.room.readSeqs[chat.ben.id] = 1;
  phone = await chat.startPhone(chat.ben);
});

const listStoredNames = () => [...phone.device.storedFiles.values()].map(({ name }) => name);

describe('attaching', () => {
  test.each([
    [0, 'file_empty'],
    [MAX_FILE_BYTES + 1, 'file_too_large'],
  ])('a file of %i bytes is rejected with %s, and the others are kept', async (size, code) => {
    const rejections = await phone.attachDocuments([{ ...PDF, name: 'bad.pdf', size }, PDF]);
    expect(rejections).toEqual([{ name: 'bad.pdf', code }]);
    expect(listStoredNames()).toEqual([PDF.name]);
  });

  test('a file of exactly 10 MB is accepted', async () => {
    await phone.attachDocuments([{ ...PDF, size: MAX_FILE_BYTES }]);
    expect(phone.select(selectDraft, chat.room.id).files).toHaveLength(1);
  });

  test('several files become one message each, with the caption on the first', async () => {
    await phone.attachDocuments([PDF, { ...PDF, name: 'second.pdf' }]);
    await phone.sendText('Both charts');
    await phone.waitForEmptyOutbox();
    expect(chat.room.messages.slice(1)).toMatchObject([
      { body: 'Both charts', attachment: { name: PDF.name } },
      { attachment: { name: 'second.pdf' } },
    ]);
  });

  test('a restart removes the outbox files that nothing refers to', async () => {
    phone.device.setNetwork(false);
    await phone.sendFile();
    phone.device.writeFile(`${OUTBOX_DIRECTORY}/unfinished.m4a`, { name: 'orphan', size: 10 });
    await phone.restart();
    await waitUntil(() => listStoredNames().length < 2);
    expect(listStoredNames()).toEqual([PDF.name]);
  });
});

describe('opening', () => {
  const sendAndOpen = async file => {
    await phone.sendFile(file);
    await waitUntil(async () => (await phone.device.files.list(OUTBOX_DIRECTORY)).length === 0);
    await phone.dispatch(openAttachment(chat.room.messages.at(-1)));
  };

  test.each(['투약표 Müller.pdf', '100% done.pdf', '../up.pdf'])(
    '%s opens under its own name from an ASCII path',
    async name => {
      await sendAndOpen({ ...PDF, name });
      const path = expect.stringMatching(/^[\w/-]+\.pdf$/);
      expect(phone.device.files.open).toHaveBeenCalledWith({ path, name, mime: PDF.mime });
    }
  );

  test('the sender opens a sent file without downloading it', async () => {
    await sendAndOpen(PDF);
    expect(phone.api.download).not.toHaveBeenCalled();
  });
});

describe('the cache', () => {
  const ACCESS_LOSSES = [
    ['a retraction', () => chat.server.retractMessage(chat.room.messages[0])],
    ['removal from the room', () => chat.server.removeMember(chat.room.id, chat.ben.id)],
    ['sign-out', () => phone.dispatch(signOut())],
  ];

  test.each(ACCESS_LOSSES)('a fetched file is removed on %s', async (name, loseAccess) => {
    await phone.dispatch(fetchMedia(chat.room.messages[0]));
    expect(listStoredNames()).toEqual(['voice.m4a']);
    await loseAccess();
    expect(listStoredNames()).toEqual([]);
  });

  test.each(ACCESS_LOSSES)(
    'a download that ends after %s is not kept',
    async (name, loseAccess) => {
      phone.api.download.mockImplementation(async (userId, { filePath }) => {
        await loseAccess();
        phone.device.writeFile(filePath, PDF);
      });
      await Promise.allSettled([phone.dispatch(fetchMedia(chat.room.messages[0]))]);
      expect(listStoredNames()).toEqual([]);
    }
  );

  test('the oldest files over the cap are removed', async () => {
    ['oldest', 'older', 'recent'].forEach((name, modifiedAt) => {
      const file = { name, modifiedAt, size: MAX_CACHE_BYTES * 0.4 };
      phone.device.writeFile(`${MEDIA_CACHE_DIRECTORY}/${name}`, file);
    });
    await phone.restart();
    await waitUntil(() => listStoredNames().length < 3);
    expect(listStoredNames()).toEqual(['older', 'recent']);
  });
});
