import fc from 'fast-check';

import quirks from '@test/cases/mrz/quirks.json';
import { anyHolder, anyOptionalData, ICAO_FORMATS, TODAY, zoneLines } from '@test/mrz/zones';

import { parseMrz } from './parseMrz';

const parse = (lines) => parseMrz(lines, TODAY);
const linesOf = (id) => quirks.find((quirk) => quirk.id === id).lines;

it.each(quirks)('reads the real-world kind $id', ({ lines, today, expect: expected }) => {
  const { fields, format, needsReview } = parseMrz(lines, today);

  expect({ ...fields, format, needsReview }).toMatchObject(expected);
});

it.each(ICAO_FORMATS)('gives back any holder of a sound %s, unchanged and unmarked', (format) => {
  fc.assert(
    fc.property(anyHolder, anyOptionalData, (holder, optionalData) => {
      const lines = zoneLines(format, holder, optionalData);

      expect(parse(lines)).toMatchObject({
        format,
        fields: holder,
        needsReview: false,
        mrzRaw: lines.join('\n'),
      });
    }),
  );
});

describe('countries', () => {
  it('knows the two letters of an old Slovenian card', () => {
    expect(parse(zoneLines('TD1', { issuingCountry: 'SI<', nationality: 'SI<' }))).toMatchObject({
      fields: { issuingCountry: 'SVN', nationality: 'SVN' },
      needsReview: false,
    });
  });

  it('keeps an unknown code, and marks it', () => {
    expect(parse(zoneLines('TD3', { nationality: 'QQQ' }))).toMatchObject({
      fields: { nationality: 'QQQ' },
      unsureFields: ['nationality'],
    });
  });

  it('does not take CAN without its A for China’s CN', () => {
    expect(parse(zoneLines('TD3', { nationality: 'C<N' }))).toMatchObject({
      fields: { nationality: 'CN' },
      unsureFields: ['nationality'],
    });
  });

  it('leaves a blank nationality blank', () => {
    expect(parse(zoneLines('TD3', { nationality: '<<<' })).fields.nationality).toBe('');
  });
});

it('does not take the unlisted code CB for a permit’s CR', () => {
  const lines = zoneLines('TD1').map((line) => line.replace('I<CAN', 'CBCAN'));

  expect(parse(lines).fields.type).toBe('id_card');
});

it('marks a sex that is none of F, M and X', () => {
  expect(parse(zoneLines('TD3', { sex: 'H' })).unsureFields).toEqual(['sex']);
});

it('reads a personal number that repeats one digit', () => {
  expect(parse(zoneLines('TD3', {}, '11111111111111')).needsReview).toBe(false);
});

describe('a failed check', () => {
  it('marks its own field alone, although the composite fails with it', () => {
    const lines = zoneLines('TD3').map((line) => line.replace('880801', '880802'));

    expect(parse(lines).failedFields).toEqual(['birthDate']);
  });

  it('marks the number and dates when a stray character in the padding fails the composite', () => {
    const [first, ...others] = zoneLines('TD1');

    expect(parse([`${first.slice(0, 25)}7<<<<`, ...others]).failedFields).toEqual([
      'number',
      'birthDate',
      'expiryDate',
    ]);
  });
});

describe('names', () => {
  it('marks given names that fill their line', () => {
    expect(parse(linesOf('name-truncated'))).toMatchObject({
      cutNames: ['givenNames'],
      unsureFields: ['givenNames'],
    });
  });

  it('marks both names when the surname alone fills the line', () => {
    expect(parse(linesOf('name-no-separator')).unsureFields).toEqual(['surname', 'givenNames']);
  });

  it('marks names with a letter in their padding', () => {
    expect(parse(linesOf('ocr-filler-as-letters')).unsureFields).toContain('givenNames');
  });
});

it('takes the nearest century for an expiry long past, and marks it unsure', () => {
  expect(parse(zoneLines('TD3', { expiryDate: '2012-04-15' }))).toMatchObject({
    fields: { expiryDate: '2012-04-15' },
    unsureFields: ['expiryDate'],
  });
});

it.each([
  ['no lines', []],
  ['a name line alone', [zoneLines('TD3')[0]]],
  ['lines of the wrong length', zoneLines('TD3').map((line) => line.slice(1))],
  ['rows of fillers', ['<'.repeat(44), '<'.repeat(44)]],
  ['rows of letters', ['A'.repeat(44), 'B'.repeat(44)]],
])('finds no zone in %s', (_, lines) => {
  expect(parse(lines)).toBeNull();
});
