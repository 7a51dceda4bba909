import quirks from '@test/cases/mrz/quirks.json';
import specimens from '@test/cases/mrz/specimens/truth.json';
import { loadNoisyCases, score } from '@test/mrz/cases';
import { HOLDER, TODAY, zoneLines } from '@test/mrz/zones';

import { readMrz } from './readMrz';

const [NAME_LINE, DATA_LINE] = zoneLines('TD3');
const read = (...frames) => readMrz(frames, TODAY);
const linesOf = (id) => quirks.find((quirk) => quirk.id === id).lines;

it.each(quirks)('reads the real-world kind $id', ({ lines, today, expect: expected }) => {
  const { fields, format, needsReview } = readMrz([lines], today);

  expect({ ...fields, format, needsReview }).toMatchObject(expected);
});

it.each(specimens)(
  'reads the OCR text of $file',
  ({ frames, today, truth, format, needsReview }) => {
    expect(readMrz(frames, today)).toMatchObject({ fields: truth, format, needsReview });
  },
);

describe('on 150 documents in degraded frames', () => {
  const cases = loadNoisyCases();
  const result = score(
    cases,
    cases.map(({ frames, today }) => readMrz(frames, today)),
  );

  it('gets every field right for 85%', () => {
    expect(result.allRight / result.total).toBeGreaterThanOrEqual(0.85);
  });

  it('gets the number and dates right for 92%', () => {
    expect(result.keyFieldsRight / result.total).toBeGreaterThanOrEqual(0.92);
  });

  it('marks every wrong number and date', () => {
    expect(result.silentInKeyFields).toBe(0);
  });

  it('leaves another wrong field unmarked in at most 1%', () => {
    expect(result.silentElsewhere / result.total).toBeLessThanOrEqual(0.01);
  });

  it('leaves 70% of the right readings without a mark', () => {
    expect(result.rightAndUnmarked / result.allRight).toBeGreaterThanOrEqual(0.7);
  });
});

describe('text as a phone reads it', () => {
  it.each([
    ['« for two fillers', [NAME_LINE, DATA_LINE].map((line) => line.replace(/<</g, '«'))],
    ['« for one filler', [NAME_LINE.replace('IONA<', 'IONA«'), DATA_LINE]],
    ['spaces', [NAME_LINE, DATA_LINE].map((line) => line.replace(/.{7}/g, '$& '))],
    ['lower case', [NAME_LINE.toLowerCase(), DATA_LINE.toLowerCase()]],
    ['mixed case', [NAME_LINE.replace('MACALLUM<<IONA', 'Macallum<<Iona'), DATA_LINE]],
    ['short padding', [NAME_LINE.slice(0, 27), DATA_LINE.replace(/<+/, '<<<')]],
    ['lines in reverse order', [DATA_LINE, 'PASSPORT', 'CANADA', NAME_LINE]],
    ['a split name line', [NAME_LINE.slice(0, 17), NAME_LINE.slice(17), DATA_LINE]],
    ['a dates line in three', [NAME_LINE, ...DATA_LINE.match(/.{1,16}/g)]],
    [
      'halves in columns',
      [NAME_LINE.slice(0, 22), DATA_LINE.slice(0, 22), NAME_LINE.slice(22), DATA_LINE.slice(22)],
    ],
  ])('is understood with %s', (_, rows) => {
    expect(read(rows).fields).toMatchObject(HOLDER);
  });

  it('is understood with a card’s three lines in any order', () => {
    const [first, second, third] = zoneLines('TD1');

    expect(read([third, first, second]).fields).toMatchObject(HOLDER);
  });
});

describe('names', () => {
  const misread = (from, to) => [NAME_LINE.replace(from, to), DATA_LINE];

  it('are voted on across frames that are each wrong in another place', () => {
    const { fields } = read(misread('MAC', 'NAC'), misread('LUM', 'LUN'), misread('IONA', 'TONA'));

    expect(fields).toMatchObject({ surname: 'MACALLUM', givenNames: 'IONA MAY' });
  });

  it('are corrected by the printed zone where every frame errs alike', () => {
    const frame = ['Macallum', 'Iona May', ...misread('IONA<', 'IONAK')];

    expect(read(frame, frame).fields.givenNames).toBe('IONA MAY');
  });

  it('keep their transliteration when the print has lost its accent', () => {
    const frame = ['GK4827319', 'MULLER', 'IONA MAY', ...zoneLines('TD3', { surname: 'MUELLER' })];

    expect(read(frame)).toMatchObject({ fields: { surname: 'MUELLER' }, isSettled: true });
  });

  it('keep a C between consonants that every frame shows', () => {
    const frame = zoneLines('TD1', { surname: 'BLASZCZYK' }).map((line) => `${line} |`);

    expect(read(frame, frame, frame).fields.surname).toBe('BLASZCZYK');
  });

  it('are not split when every frame shows a surname alone', () => {
    const frame = [linesOf('name-no-separator')[0], DATA_LINE.replace('<<<<', '<<c<')];

    expect(read(frame, frame).fields.givenNames).toBe('');
  });

  it('are unsure when two frames disagree', () => {
    expect(read([NAME_LINE, DATA_LINE], misread('IONA', 'IOMA')).unsureFields).toEqual([
      'givenNames',
    ]);
  });

  it('are unsure when the line is cut off before its padding', () => {
    const frame = [NAME_LINE.slice(0, 19), DATA_LINE];

    expect(read(frame, frame, frame).unsureFields).toContain('givenNames');
  });
});

describe('the number', () => {
  const misread = (format, number, seen) =>
    zoneLines(format, { number }).map((line) => line.replace(number, seen));

  it('is repaired when the composite check supports the repair', () => {
    expect(read(misread('TD3', 'AB2703338', 'AB27O3338'))).toMatchObject({
      fields: { number: 'AB2703338' },
      failedFields: [],
    });
  });

  it('fails when nothing supports a repair', () => {
    expect(read(misread('MRV-B', 'AO2733338', 'A02733338')).failedFields).toEqual(['number']);
  });

  it('is taken from the print when that fits the check digit', () => {
    const frame = ['No. AB2733338', ...misread('MRV-B', 'AB2733338', 'A82733338')];

    expect(read(frame)).toMatchObject({ fields: { number: 'AB2733338' }, failedFields: [] });
  });

  it('is unsure when a noisy frame starts it with 00, which weighs the same as OO', () => {
    const frame = misread('TD3', 'OO7042831', '007042831').map((line) =>
      line.replace('Y<<<<', 'Y<<<c'),
    );

    expect(read(frame, frame).unsureFields).toContain('number');
  });

  it('is unsure when frames differ by G and 6, which the check digit cannot tell apart', () => {
    expect(read(zoneLines('TD3'), misread('TD3', 'GK4827319', '6K4827319')).unsureFields).toEqual([
      'number',
    ]);
  });
});

it('is unsure of a nationality that one frame in three reads as another country', () => {
  const [misread, right] = ['PRI', 'PRT'].map((nationality) => zoneLines('TD3', { nationality }));

  expect(read(misread, right, misread).unsureFields).toEqual(['nationality']);
});

it('marks all that the composite check covers when only that fails', () => {
  expect(read(linesOf('bad-composite-check')).failedFields).toEqual([
    'number',
    'birthDate',
    'expiryDate',
  ]);
});

it('takes the nearest century for an expiry long past, and marks it unsure', () => {
  expect(read(zoneLines('TD3', { expiryDate: '2012-04-15' }))).toMatchObject({
    fields: { expiryDate: '2012-04-15' },
    unsureFields: ['expiryDate'],
    needsReview: true,
  });
});

it('knows a Schengen visa, its category and its entries', () => {
  expect(read(linesOf('schengen-visa-c')).fields).toMatchObject({
    isSchengen: true,
    visaCategory: 'C',
    entries: 'multiple',
  });
});

describe('the issue date', () => {
  it.each([
    '15.03.2021',
    '15 03 2021',
    '2021-03-15',
    '03/15/2021',
    '15 Mar 2021',
    '15 MAR/MARS 21',
  ])('is suggested from "%s" without marking the reading', (printed) => {
    expect(read(['01.08.1988', printed, '14.03.2031', NAME_LINE, DATA_LINE])).toMatchObject({
      suggestedIssueDate: '2021-03-15',
      fields: { issueDate: null },
      needsReview: false,
    });
  });

  it.each(['15.03.2021 20.06.2022', '03/04/2021'])('is not suggested from "%s"', (printed) => {
    expect(read([printed, NAME_LINE, DATA_LINE]).suggestedIssueDate).toBeNull();
  });
});

it.each([
  ['a blank page', []],
  [
    'a receipt',
    [
      'CORNER MARKET',
      '07/01/2027 18:42',
      'TOTAL 23.90',
      '4006381333931270107184200123456789012',
      '<<< THANK YOU >>>',
    ],
  ],
  [
    'a boarding pass',
    [
      'BOARDING PASS',
      'MACALLUM/IONA MS',
      'M1MACALLUM/IONA EABC123 YULFRAAC 0834 326J001A0025 100',
      'ETKT 0142345678901',
    ],
  ],
  ['a bank letter', ['IBAN FR7630006000011234567890189', 'REFERENCE 880801F310314CAN0042']],
  ['a name line alone', [NAME_LINE]],
  ['rows of fillers', ['<'.repeat(44), '<'.repeat(44)]],
  ['rows of zeros', ['0'.repeat(44), '0'.repeat(44)]],
])('finds nothing on %s', (_, rows) => {
  expect(read(rows)).toBeNull();
});
