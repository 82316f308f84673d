import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { MAX_FILE_BYTES } from '../../../domain/chat/index.js';
import { startTestServer } from '../../support/server.js';
import { openGroup, PDF_BYTES, readFixture, uploadFile } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin, addUser } = await server.createFacility();
const [nurse, carer] = await Promise.all([addUser('nurse'), addUser('care_staff')]);

const shareFile = async (bytes, options = {}) => {
  const [, sender, receiver] = await openGroup(admin, [nurse, carer]);
  const { url } = await uploadFile(nurse, bytes, options);
  await sender.sendMessage({ kind: 'file', mediaUrl: url });
  return (await receiver.waitForMessages(1))[0];
};

test('a member downloads the uploaded bytes', async () => {
  const { mediaUrl, mediaMime, attachment } = await shareFile(PDF_BYTES);
  assert.deepEqual([mediaMime, attachment.size], ['application/pdf', PDF_BYTES.length]);
  assert.deepEqual(await carer.get(mediaUrl), PDF_BYTES);
});

test('a photo and its thumbnail are served only to current members', async () => {
  const { roomId, mediaUrl, attachment } = await shareFile(
    await readFixture('photo-gps-sideways.jpg')
  );
  await admin.patch(`/chat-rooms/${roomId}`, { memberIds: [nurse.id] });
  for (const url of [mediaUrl, attachment.thumbnailUrl]) {
    const responses = await Promise.all(
      [nurse, carer, admin, server.anonymous].map(client => client.request('GET', url))
    );
    assert.deepEqual(
      responses.map(({ status }) => status),
      [200, 404, 404, 401]
    );
  }
});

test('an unattached upload is served to nobody else', async () => {
  const { url } = await uploadFile(nurse, PDF_BYTES);
  await assert.rejects(carer.get(url), { status: 404 });
});

test("a message cannot attach someone else's upload or an outside address", async () => {
  const [, sender] = await openGroup(admin, [carer]);
  const { url } = await uploadFile(nurse, PDF_BYTES);
  for (const mediaUrl of [url, `https://example.org${url}`]) {
    await assert.rejects(sender.sendMessage({ kind: 'file', mediaUrl }), {
      code: 'upload_not_found',
    });
  }
});

for (const [statedName, expectedName = statedName] of [
  ['투약표 Müller.pdf'],
  ['100% done.pdf'],
  ["O'Brien (v2); final.pdf"],
  [encodeURIComponent('투약표 Müller.pdf'), '투약표 Müller.pdf'],
  [encodeURIComponent('100% done.pdf'), '100% done.pdf'],
  [encodeURIComponent('../line\r\nbreak\0.pdf'), 'linebreak.pdf'],
  [`${'a'.repeat(200)}.pdf`, `${'a'.repeat(146)}.pdf`],
]) {
  test(`the name ${statedName.slice(0, 40)} is the same in the room and on download`, async () => {
    const { mediaUrl, attachment } = await shareFile(PDF_BYTES, { name: statedName });
    const { headers } = await carer.request('GET', mediaUrl);
    const encodedName = headers.get('content-disposition').split("filename*=UTF-8''")[1];
    assert.deepEqual(
      [attachment.name, decodeURIComponent(encodedName)],
      [expectedName, expectedName]
    );
  });
}

for (const [range, expectedStatus, expectedText, expectedHeader] of [
  ['bytes=0-1', 206, '01', 'bytes 0-1/10'],
  ['bytes=7-', 206, '789', 'bytes 7-9/10'],
  ['bytes=-2', 206, '89', 'bytes 8-9/10'],
  ['bytes=8-99', 206, '89', 'bytes 8-9/10'],
  ['bytes=5-2', 200, '0123456789', null],
  ['lines=1-2', 200, '0123456789', null],
]) {
  test(`Range: ${range} gets ${expectedStatus} and "${expectedText}"`, async () => {
    const { url } = await uploadFile(nurse, '0123456789');
    const { status, body, headers } = await nurse.request('GET', url, undefined, { range });
    assert.deepEqual(
      [status, body.toString(), headers.get('content-range')],
      [expectedStatus, expectedText, expectedHeader]
    );
  });
}

test('a range past the end gets 416', async () => {
  const { url } = await uploadFile(nurse, '0123456789');
  const { status, headers } = await nurse.request('GET', url, undefined, { range: 'bytes=10-' });
  assert.deepEqual([status, headers.get('content-range')], [416, 'bytes */10']);
});

test('markup labelled as a photo is served as a download', async () => {
  const { url } = await uploadFile(nurse, '<svg xmlns="http://www.w3.org/2000/svg"/>', {
    name: 'photo.png',
    type: 'image/png',
  });
  const { headers } = await nurse.request('GET', url);
  assert.equal(headers.get('content-type'), 'application/octet-stream');
  assert.match(headers.get('content-disposition'), /^attachment/);
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});

for (const text of ['GIFT list for the party', 'Nut free menu for Monday']) {
  test(`the text "${text}" is not taken for a photo or a video`, async () => {
    const { url } = await uploadFile(nurse, text, { name: 'notes.txt' });
    assert.equal((await nurse.get(url)).toString(), text);
  });
}

test('a file of exactly 10 MB is accepted', async () => {
  assert.equal((await uploadFile(nurse, Buffer.alloc(MAX_FILE_BYTES))).size, 10_485_760);
});

for (const size of [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES]) {
  test(`a file of ${size} bytes gets 413`, async () => {
    await assert.rejects(uploadFile(nurse, Buffer.alloc(size)), {
      status: 413,
      code: 'file_too_large',
    });
  });
}

test('an empty file is refused', async () => {
  await assert.rejects(uploadFile(nurse, ''), { status: 422, code: 'file_empty' });
});

test('a body without the part "file" is refused', async () => {
  const form = new FormData();
  form.append('photo', new Blob([Buffer.alloc(500_000)]));
  for (const body of [form, new FormData(), { file: 'text' }, undefined]) {
    await assert.rejects(nurse.post('/media', body), { status: 422, code: 'invalid_input' });
  }
});
