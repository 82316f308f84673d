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
  await assert.rejects(uploadFile(admin, bytes), { status: 422, code: 'photo_too_large' });
});

for (const [format, header] of [
  ['HEIC', '\0\0\0\x18ftypheic\0\0\0\0mif1heic'],
  ['AVIF', '\0\0\0\x18ftypavif\0\0\0\0mif1avif'],
  ['JPEG XL', '\0\0\0\x0cJXL \r\n\x87\n'],
  ['DNG', 'II*\0\x08\0\0\0\x01\0\x12\xc6\x01\0\x04\0\0\0\x01\x04\0\0\0\0\0\0'],
  ['Canon raw', 'II*\0\x10\0\0\0CR\x02\0\0\0\0\0'],
]) {
  test(`a photo in ${format} is refused, because its location cannot be removed`, async () => {
    const bytes = Buffer.from(header, 'latin1');
    await assert.rejects(uploadFile(admin, bytes), { status: 422, code: 'photo_unsupported' });
  });
}

test('a GIF loses a location in its comment', async () => {
  const gif = await drawImage(8, 8).gif().toBuffer();
  const commentAndTrailer = Buffer.from('\x21\xfe\x0751.5007\0;', 'latin1');
  const { url } = await uploadFile(admin, Buffer.concat([gif.subarray(0, -1), commentAndTrailer]));
  assert.equal((await admin.get(url)).includes('51.5007'), false);
});

test('a TIFF scan with a portrait and a landscape page is stored unchanged', async () => {
  const scan = await readFixture('scan-2-pages.tif');
  assert.deepEqual(await admin.get((await uploadFile(admin, scan)).url), scan);
});

for (const byteOrder of ['little-endian', 'big-endian']) {
  test(`a ${byteOrder} TIFF with a location in Exif is refused`, async () => {
    const bytes = await readFixture(`scan-gps-${byteOrder}.tif`);
    await assert.rejects(uploadFile(admin, bytes), { status: 422, code: 'photo_unsupported' });
  });
}

test('a TIFF with a location in XMP is refused', async () => {
  const xmp = '<rdf:Description exif:GPSLatitude="51,30.042N"/>';
  const bytes = await drawImage(8, 8).withXmp(xmp).tiff().toBuffer();
  await assert.rejects(uploadFile(admin, bytes), { status: 422, code: 'photo_unsupported' });
});
