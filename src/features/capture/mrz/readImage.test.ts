import { readFileSync } from 'node:fs';
import path from 'node:path';

import { packedPixels } from '@/lib/pixels';
import { decodeImage } from '@dev/mrz/decodeImage';
import quirks from '@test/cases/mrz/quirks.json';
import specimens from '@test/cases/mrz/specimens/truth.json';
import { CASES_FOLDER, loadCases, wrongFields } from '@test/mrz/cases';
import { drawZone } from '@test/mrz/drawZone';
import { HOLDER, TODAY, zoneLines } from '@test/mrz/zones';

import { readImage } from './readImage';

const PASSPORT = zoneLines('TD3');
const read = (lines, pose?) => readImage(drawZone(lines, pose), TODAY)?.reading ?? null;
const readFile = async (file) => readImage(await decodeImage(file), TODAY)?.reading ?? null;
const changed = (lines, from, to) => lines.map((line) => line.replace(from, to));

it.each(specimens)('reads the specimen $file', async ({ file, truth, format, needsReview }) => {
  const reading = await readFile(path.join(CASES_FOLDER, 'specimens', file));

  expect(reading).toMatchObject({ fields: truth, format, needsReview });
});

it.each(loadCases(path.join(CASES_FOLDER, 'photos')))(
  'reads the degraded $name',
  async ({ image, truth }) => {
    expect(wrongFields(await readFile(image), truth).wrong).toEqual([]);
  },
);

it.each(loadCases(path.join(CASES_FOLDER, 'drawn')))(
  'reads or marks each field of $name',
  async ({ image, truth }) => {
    const reading = await readFile(image);

    expect(reading).not.toBeNull();
    expect(wrongFields(reading, truth).unmarked).toEqual([]);
  },
);

it.each(quirks.filter(({ id }) => !id.startsWith('ocr-')))(
  'copies $id to the letter',
  ({ lines }) => {
    expect(read(lines, { height: 200 }).mrzRaw).toBe(lines.join('\n'));
  },
);

it.each([
  [20, 0],
  [90, 270],
  [130, 270],
  [180, 180],
  [260, 90],
  [320, 0],
])('reads a page turned by %d°, and sets it upright with %d°', (degrees, rotation) => {
  const image = drawZone(PASSPORT, { degrees, height: 900 });

  expect(readImage(image, TODAY)).toMatchObject({ rotation, reading: { fields: HOLDER } });
});

it.each([9, 40])('reads characters that are %d pixels wide', (pitch) => {
  expect(read(PASSPORT, { pitch, width: 2000 }).fields).toMatchObject(HOLDER);
});

it.each([
  ['A82733338', 'AB2733338'],
  ['A02733338', 'AO2733338'],
])('does not change a plain %s to %s to mend its check digit', (printed, fitting) => {
  const visa = changed(zoneLines('MRV-B', { number: fitting }), fitting, printed);

  expect(read(visa, { pitch: 22 })).toMatchObject({
    fields: { number: printed },
    failedFields: ['number'],
  });
});

describe('a hidden character', () => {
  it.each([
    ['IONA', 'IO*A', ['givenNames']],
    ['<MAY', '****', ['givenNames']],
    ['CALL', 'C*LL', ['givenNames', 'surname']],
    ['880801', '8**801', ['birthDate']],
  ])('marks its field where %s shows as %s', (from, to, fields) => {
    expect(read(changed(PASSPORT, from, to)).unsureFields.sort()).toEqual(fields);
  });

  it('is given back by the check digit, and marked, when it is a date’s only one', () => {
    expect(read(changed(PASSPORT, '880801', '8*0801'))).toMatchObject({
      fields: HOLDER,
      unsureFields: ['birthDate'],
    });
  });

  it('is given back when only one country fits it', () => {
    const lines = changed(zoneLines('TD3', { nationality: 'MEX' }), 'MEX', 'M*X');

    expect(read(lines)).toMatchObject({ fields: { nationality: 'MEX' }, needsReview: false });
  });

  it('marks a nationality that could be IRL, IRN or IRQ', () => {
    const lines = changed(zoneLines('TD3', { nationality: 'IRL' }), 'IRL', 'IR*');

    expect(read(lines).unsureFields).toEqual(['nationality']);
  });

  it('marks a Schengen visa’s days allowed', () => {
    const lines = changed(zoneLines('MRV-B', { issuingCountry: 'ITA' }, '<M901115'), 'M90', 'M**');

    expect(read(lines).unsureFields).toContain('daysAllowed');
  });

  it('marks no days allowed on a visa whose zone does not give them', () => {
    const lines = changed(zoneLines('MRV-B', { issuingCountry: 'ITA' }), /<<<<<$/, '***<<');

    expect(read(lines).needsReview).toBe(false);
  });

  it('is a question mark in the stored zone', () => {
    expect(read(changed(PASSPORT, 'IONA', 'IO*A')).mrzRaw).toContain('<<IO?A<');
  });

  it('fails no field when it is in the personal number', () => {
    const lines = changed(zoneLines('TD3', {}, '7654321'), '7654321', '*******');

    expect(read(lines).failedFields).toEqual([]);
  });

  it('leaves an impossible date its mark when it keeps the composite check from being made', () => {
    const lines = zoneLines('TD3', { expiryDate: '2031-13-14' }, '7654321');
    const wrongComposite = changed(lines, '<82', '<83');

    expect(read(changed(wrongComposite, '7654321', '*654321')).unsureFields).toEqual([
      'expiryDate',
    ]);
  });

  it('marks nothing when it is deep in the padding', () => {
    expect(read(changed(PASSPORT, /<<<<<$/, '***<<')).needsReview).toBe(false);
  });
});

it.each([255, 240])('marks an F that glare as light as %d may have left of an E', (glare) => {
  const image = drawZone(zoneLines('TD3', { surname: 'FVANS' }));
  // The F is the sixth character, and the spot is where an E has its foot.
  for (let y = 291; y < 297; y += 1) image.data.fill(glare, y * 900 + 185, y * 900 + 194);

  expect(readImage(image, TODAY).reading.unsureFields).toEqual(['surname']);
});

it.each([
  ['TD2', 'id_card'],
  ['MRV-B', 'visa'],
])('reads a %s that is cropped close to its zone', (format, type) => {
  expect(read(zoneLines(format), { width: 584, height: 60 })).toMatchObject({
    fields: { ...HOLDER, type },
    needsReview: false,
  });
});

it('does not take a passport for a card when its last 8 columns are out of view', () => {
  expect(read(PASSPORT, { shiftX: 226 })).toMatchObject({ format: 'TD3', fields: HOLDER });
});

it('does not read EEL as FFI when the edge of the image cuts off its feet', () => {
  const card = zoneLines('TD1', { surname: 'EEL' });

  expect(read(card, { shiftY: 268 })).toBeNull();
});

it.each([
  ['a blank page', []],
  ['one line of a zone', [PASSPORT[1]]],
  [
    'rows of digits in the zone’s font',
    [
      '40063813339312701071842001234567890123456789',
      '76300060000112345678901890142345678901234567',
    ],
  ],
  ['rows of one digit', ['1'.repeat(30), '1'.repeat(30), 'I'.repeat(30)]],
  ['rows of fillers', ['<'.repeat(44), '<'.repeat(44)]],
])('finds no zone in %s', (_, lines) => {
  expect(read(lines)).toBeNull();
});

it('finds no zone on a card that has only ordinary print', async () => {
  expect(await readFile(path.join(CASES_FOLDER, '../smartfill/uk-licence-front.jpg'))).toBeNull();
});

it('reads a JPEG whose last bytes are missing', async () => {
  const whole = readFileSync(path.join(CASES_FOLDER, 'specimens/td1.jpg'));

  expect((await readFile(whole.subarray(0, -50))).fields.number).toBe('X3325085');
});

it('finds no zone in an image of one pixel', () => {
  const image = packedPixels(Uint8Array.of(0), { width: 1, height: 1, channels: 1 });

  expect(readImage(image, TODAY)).toBeNull();
});

it('marks the dates of 36 columns whose start is in doubt, as they may be the end of 44', () => {
  const lines = zoneLines('TD2').map((line) => line.replace(/^(..).../, '$1***'));

  expect(read(lines).unsureFields).toEqual(expect.arrayContaining(['birthDate', 'expiryDate']));
});

it('marks an F that a fingertip on the line below may have left of an E', () => {
  const [names, numbers] = zoneLines('TD3', { surname: 'FVANS' });
  const covered = `${numbers.slice(0, 5)}*${numbers.slice(6)}`;

  expect(read([names, covered]).unsureFields).toContain('surname');
});
