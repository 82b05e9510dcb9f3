import { createHash, randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { MAX_FILE_BYTES } from '@resident/contract/limits';
import { DAY } from '@resident/contract/time';
import sharp from 'sharp';
import { beforeAll, expect, test } from 'vitest';
import { outcome } from '../support/client';
import { makePdf, makePhoto } from '../support/samples';
import { useServer } from '../support/use-server';

const server = useServer();
let house, resident;
beforeAll(async () => {
  house = await server.building();
  resident = await house.add('resident', '1A');
});

test('a PDF comes back byte for byte, under a name that keeps its letters', async () => {
  const pdf = await makePdf();
  const stored = await resident.ok.upload(pdf, 'Vedtægter – Søgården.PDF');
  expect(stored.sha256).toBe(createHash('sha256').update(pdf).digest('hex'));
  const { bytes, headers } = await resident.get(`/files/${stored.file_path}`);
  expect(bytes.equals(pdf)).toBe(true);
  expect(decodeURIComponent(headers.get('content-disposition'))).toContain("UTF-8''Vedtægter – Søgården.pdf");
});

test('a name that a phone has percent-encoded is read back', async () => {
  const nameOf = async (sent) => (await resident.ok.upload(await makePdf(), sent)).name;
  expect(await nameOf(encodeURIComponent('Vedtægter – Søgården.pdf'))).toBe('Vedtægter – Søgården.pdf');
  expect(await nameOf('100% færdig.pdf')).toBe('100% færdig.pdf');
});

test('the type comes from the bytes', async () => {
  expect(outcome(await resident.upload('<script></script>', 'page.pdf'))).toBe('415 unsupported_type');
  expect(outcome(await resident.upload('', 'empty.pdf'))).toBe('415 unsupported_type');
  const png = await makePhoto().png().toBuffer();
  expect(await resident.ok.upload(png, 'photo.pdf')).toMatchObject({ type: 'image/png', name: 'photo.png' });
  expect(outcome(await resident.upload(png.subarray(0, 70), 'cut.png'))).toBe('415 unsupported_type');
});

test('20 MB is the most, and a refused upload leaves nothing', async () => {
  const pdf = await makePdf();
  const sized = (size) => Buffer.concat([pdf, Buffer.alloc(size - pdf.length, ' ')]);
  expect((await resident.ok.upload(sized(MAX_FILE_BYTES))).size).toBe(MAX_FILE_BYTES);
  expect(outcome(await resident.upload(sized(MAX_FILE_BYTES + 1)))).toBe('413 too_large');
  expect(outcome(await resident.upload(sized(MAX_FILE_BYTES * 1.5)))).toBe('413 too_large');
  expect(fs.readdirSync(server.runtime.files.locate('incoming'))).toEqual([]);
});

test('a photo is turned upright and loses its location', async () => {
  const photo = makePhoto(80, 60)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N' } });
  const stored = await resident.ok.upload(await photo.toBuffer(), 'IMG.jpg');
  const { width, height, exif } = await sharp(await resident.ok.get(`/files/${stored.file_path}`)).metadata();
  expect({ width, height, exif }).toEqual({ width: 60, height: 80, exif: undefined });
});

test.each([2, 3, 4, 5, 6, 7, 8])(
  'a picture of orientation %i is turned with every pixel in place',
  async (orientation) => {
    const raw = { width: 300, height: 170, channels: 4 };
    const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
    const given = await noise.withMetadata({ orientation }).png().toBuffer();
    const { file_path } = await resident.ok.upload(given);
    const stored = await resident.ok.get(`/files/${file_path}`);
    const [got, wanted] = await Promise.all(
      [sharp(stored), sharp(given).autoOrient()].map((image) => image.raw().toBuffer()),
    );
    expect(got.equals(wanted)).toBe(true);
    expect(
      Object.keys(await sharp(stored).metadata()).filter((key) => /^(exif|icc|xmp|orientation)$/.test(key)),
    ).toEqual([]);
    expect(fs.readdirSync(server.runtime.files.locate('incoming'))).toEqual([]);
  },
);

test('an unattached upload is its uploader’s alone, and is swept after a day', async () => {
  const { file_path } = await resident.ok.upload(await makePdf());
  expect(outcome(await house.administrator.get(`/files/${file_path}`))).toBe('404 not_found');
  server.clock.advance(DAY);
  await server.runJobs();
  expect(outcome(await resident.get(`/files/${file_path}`))).toBe('404 not_found');
  expect(fs.existsSync(server.runtime.files.locate(file_path))).toBe(false);
});

test('someone who belongs to no property cannot upload', async () => {
  expect(outcome(await (await server.signIn()).upload(await makePdf()))).toBe('403 forbidden');
});

test('an image with too many pixels is refused from its header, and only one that must be turned is shrunk', async () => {
  const refusalOf = async (photo) => (await resident.upload(await photo.toBuffer(), 'stor.jpg')).body.message;
  expect(await refusalOf(makePhoto(8_001, 8_000).jpeg({ optimiseCoding: false }))).toContain('64 megapixels');
  for (const [encode, limit] of [
    [(photo) => photo.jpeg({ progressive: true }), '13 megapixels'],
    [(photo) => photo.jpeg({ progressive: true, chromaSubsampling: '4:4:4' }), '9 megapixels'],
    [(photo) => photo.png({ progressive: true, compressionLevel: 1 }), '13 megapixels'],
  ])
    expect(await refusalOf(encode(makePhoto(4_001, 3_250)))).toContain(limit);
  expect(await refusalOf(makePhoto(20_001, 8))).toContain('20000 pixels');
  for (const [orientation, size] of [
    [1, { width: 8_192, height: 16 }],
    [6, { width: 8, height: 4_096 }],
  ]) {
    const { file_path } = await resident.ok.upload(
      await makePhoto(8_192, 16).withMetadata({ orientation }).toBuffer(),
    );
    expect(await sharp(await resident.ok.get(`/files/${file_path}`)).metadata()).toMatchObject(size);
  }
});
