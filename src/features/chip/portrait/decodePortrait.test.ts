import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { crc32, inflateSync } from 'node:zlib';

import { writeDg2 } from '@dev/chip/files/dg2';
import { JPEG_PORTRAIT } from '@dev/chip/portrait/portraits';
import expected from '@test/cases/chip/jpeg2000/expected.json';

import { decodePortrait } from './decodePortrait';

const imageFile = (name) => readFileSync(`test/cases/chip/jpeg2000/${name}`);
const decode = (image, wrapper) => decodePortrait(writeDg2(image, wrapper));

function readPng(bytes) {
  const png = Buffer.from(bytes);
  const [width, height] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  const channels = png[25] === 0 ? 1 : 3;
  const rows = inflateSync(png.subarray(41, 41 + png.readUInt32BE(33)));
  const samples = rows.filter((_, index) => index % (width * channels + 1) !== 0);
  return { width, height, channels, samples };
}

it.each(['19794', '39794'])('takes a JPEG out of the ISO %s wrapper as it is', async (wrapper) => {
  expect(await decode(JPEG_PORTRAIT, wrapper)).toEqual({
    ok: true,
    mimeType: 'image/jpeg',
    bytes: JPEG_PORTRAIT,
  });
});

it.each(expected.images)('turns $file into a PNG of the same pixels', async (image) => {
  const { samples, ...size } = readPng((await decode(imageFile(image.file))).bytes);

  expect(size).toEqual({ width: 240, height: 320, channels: image.channels });
  expect(createHash('sha256').update(samples).digest('hex')).toBe(image.sha256);
});

it("writes the PNG header's checksum as zlib does", async () => {
  const png = Buffer.from((await decode(imageFile('grey.jp2'))).bytes);

  expect(png.readUInt32BE(29)).toBe(crc32(png.subarray(12, 29)));
});

it('converts luma 76 with chroma 85 and 255 to red', async () => {
  const { samples } = readPng((await decode(imageFile('sycc-red.jp2'))).bytes);

  expect([...samples.subarray(0, 3)]).toEqual(
    [254, 0, 0].map((level) => expect.closeTo(level, -1)),
  );
});

it('refuses an image that claims to be huge', async () => {
  const image = imageFile('raw.j2k');
  image.writeUInt32BE(60_000, 8);

  expect((await decode(image)).detail).toBe('A portrait of 60000 by 320 pixels is not supported.');
});

it.each([
  ['a missing DG2', undefined, 'no portrait'],
  ['a DG2 that is cut short', writeDg2(JPEG_PORTRAIT).subarray(0, 60), 'ends too early'],
  ['an unknown image format', writeDg2(Buffer.from('GIF89a')), 'neither JPEG nor JPEG 2000'],
  ['half a JPEG 2000 header', writeDg2(imageFile('raw.j2k').subarray(0, 60)), 'damaged'],
])('answers with the reason for %s', async (_, dg2, reason) => {
  expect(await decodePortrait(dg2)).toEqual({ ok: false, detail: expect.stringContaining(reason) });
});
