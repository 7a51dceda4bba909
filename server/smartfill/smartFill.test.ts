import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import { specimenImages, SPECIMENS } from '@test/cases/smartfill/specimens';
import { postSmartFill, startTestServer } from '@test/server';

let server;
let serverTemp;
beforeAll(async () => {
  serverTemp = mkdtempSync(path.join(tmpdir(), 'stampfold-'));
  server = await startTestServer({ TMPDIR: serverTemp, TSX_DISABLE_CACHE: '1' });
});
afterAll(async () => {
  await server.stop();
  rmSync(serverTemp, { recursive: true });
});

const { front, back } = specimenImages('residence-permit');

async function smartFill(parts) {
  const response = await postSmartFill(server, parts);
  return { status: response.status, ...(await response.json()) };
}

function blankImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'white' } })
    .png()
    .toBuffer();
}

it.each(Object.entries(SPECIMENS))('reads the specimen %s', async (name, fields) => {
  expect((await smartFill(specimenImages(name))).fields).toEqual(fields);
});

it('reads a card without its back', async () => {
  expect(await smartFill({ front })).toMatchObject({ fields: { surname: 'OKAFOR' } });
});

it.each([-6, 90, 184])('reads a card that is turned by %d°', async (degrees) => {
  const turned = await sharp(front).rotate(degrees, { background: 'grey' }).toBuffer();

  expect(await smartFill({ front: turned })).toMatchObject({ fields: { surname: 'OKAFOR' } });
});

it.each([
  [800, 500],
  [1, 1],
  [15, 1],
])('finds nothing in a blank image of %d × %d', async (width, height) => {
  const { status, fields, confidence } = await smartFill({
    front: await blankImage(width, height),
  });

  expect({ status, fields, confidence }).toEqual({ status: 200, fields: {}, confidence: 0 });
});

it('reads a barcode that is turned by 8°', async () => {
  const licence = specimenImages('us-licence');
  const turned = await sharp(licence.back).rotate(8, { background: 'grey' }).toBuffer();

  expect(await smartFill({ front: turned })).toMatchObject({ fields: { surname: 'RIVERA' } });
});

it('reads a card that is small in its photo', async () => {
  const table = { top: 1400, bottom: 1400, left: 700, right: 700, background: 'grey' };

  const { fields } = await smartFill({ front: await sharp(front).extend(table).toBuffer() });

  expect(fields).toMatchObject({ surname: 'OKAFOR', expiryDate: '2029-09-30' });
});

it('reads the long sentences of a letter in small type', async () => {
  const email = readFileSync('test/cases/smartfill/eta-email-front.jpg');

  const { fields, unsureFields } = await smartFill({ front: email });

  expect(fields.expiryDate).toBe('2028-11-11');
  expect(unsureFields).not.toContain('expiryDate');
});

it('leaves nothing of a card in the temporary folder or the log', async () => {
  await smartFill({ front, back });

  expect(readdirSync(serverTemp)).toEqual([]);
  expect(server.output()).not.toMatch(/OKAFOR|Y7K42M918|front\.jpg/);
});

const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="10" height="10"/>';

it.each([
  ['text', { front: Buffer.from('hello') }, 415, 'front: this is not a JPEG, PNG or WebP'],
  ['a drawing', { front, back: Buffer.from(SVG) }, 415, 'back: this is not a JPEG, PNG or WebP'],
  ['an empty file', { front: Buffer.alloc(0) }, 415, 'front: the file is empty'],
  ['half an image', { front: front.subarray(0, 8000) }, 415, 'front: the image is damaged'],
  ['a file of 9 MB', { front: Buffer.alloc(9 * 1024 * 1024) }, 413, 'over 8 MB'],
  ['a back alone', { back }, 400, 'the file "front"'],
  ['a part with another name', { front, selfie: back }, 400, 'the file "front"'],
])('refuses %s', async (_name, parts, status, cause) => {
  expect(await smartFill(parts)).toEqual({ status, message: expect.stringContaining(cause) });
});

it('refuses a small file of 26 megapixels', async () => {
  expect(await smartFill({ front: await blankImage(6500, 4000) })).toEqual({
    status: 413,
    message: 'front: the image is over 25 megapixels.',
  });
});

it('refuses a strip of 5000 × 1 pixels', async () => {
  expect(await smartFill({ front: await blankImage(5000, 1) })).toMatchObject({ status: 400 });
});

it('refuses a request without a device token', async () => {
  expect((await postSmartFill(server, { front }, {})).status).toBe(401);
});
