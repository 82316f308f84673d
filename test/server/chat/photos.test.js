import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import sharp from 'sharp';

import { startTestServer } from '../../support/server.js';
import { readFixture, uploadFile } from './support.js';

const server = await startTestServer();
after(server.close);
const { admin } = await server.createFacility();
const sidewaysPhoto = await readFixture('photo-gps-sideways.jpg');

const drawImage = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: 'teal' } });

const getMetadata = async url => sharp(await admin.get(url)).metadata();

test('a sideways photo and its thumbnail are turned upright', async () => {
  const original = await sharp(sidewaysPhoto).metadata();
  const upload = await uploadFile(admin, sidewaysPhoto);
  const [photo, thumbnail] = await Promise.all([upload.url, upload.thumbnailUrl].map(getMetadata));
  assert.deepEqual([photo.width, photo.height], [original.height, original.width]);
  assert.deepEqual([upload.width, upload.height], [photo.width, photo.height]);
  assert.equal(thumbnail.width < thumbnail.height, photo.width < photo.height);
});

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} photo and its thumbnail lose their location`, async () => {
    const bytes = await sharp(sidewaysPhoto).keepMetadata().toFormat(format).toBuffer();
    assert.ok((await sharp(bytes).metadata()).exif);
    const { url, thumbnailUrl } = await uploadFile(admin, bytes, {
      name: 'notes.txt',
      type: 'text/plain',
    });
    for (const { exif, xmp } of await Promise.all([url, thumbnailUrl].map(getMetadata))) {
      assert.deepEqual([exif, xmp], [undefined, undefined]);
    }
  });
}

test('a large photo and its thumbnail are scaled down', async () => {
  const upload = await uploadFile(admin, await drawImage(8192, 256).jpeg().toBuffer());
  assert.deepEqual([upload.width, upload.height], [4096, 128]);
  assert.equal((await getMetadata(upload.thumbnailUrl)).width, 640);
});

test('an animated GIF keeps its frames', async () => {
  const frames = [
    await drawImage(40, 30).png().toBuffer(),
    await drawImage(40, 30).negate().png().toBuffer(),
  ];
  const upload = await uploadFile(
    admin,
    await sharp(frames, { join: { animated: true } })
      .gif()
      .toBuffer()
  );
  assert.deepEqual([upload.width, upload.height], [40, 30]);
  assert.equal((await getMetadata(upload.url)).pages, 2);
});

test('a cut-off photo is refused', async () => {
  const firstHalf = sidewaysPhoto.subarray(0, sidewaysPhoto.length / 2);
  await assert.rejects(uploadFile(admin, firstHalf), { status: 422, code: 'photo_damaged' });
});

test('a photo whose header states too many pixels is refused before decoding', async () => {
  const bytes = await drawImage(8, 8).jpeg().toBuffer();
  const frameHeaderOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(9000, frameHeaderOffset + 5);
  bytes.writeUInt16BE(9000, frameHeaderOffset + 7);
  await assert.rejects(uploadFile(admin, bytes), { status: 422, code: 'photo_unsupported' });
});

test('a HEIC photo is refused, because its location cannot be removed', async () => {
  const header = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await assert.rejects(uploadFile(admin, header), { status: 422, code: 'photo_unsupported' });
});
