import fc from 'fast-check';

import { anyHolder, anyOptionalData, ICAO_FORMATS, TODAY, zoneLines } from '@test/mrz/zones';

import { readMrz } from './readMrz';

fc.configureGlobal({ seed: 9303, numRuns: 60, endOnFailure: true });

/** The line and column of each field's check digit. */
function checkDigitPlaces(format) {
  if (format === 'TD1') return { number: [0, 14], birthDate: [1, 6], expiryDate: [1, 14] };
  return { number: [1, 9], birthDate: [1, 19], expiryDate: [1, 27] };
}

function withDigitRaised(lines, [row, column], step) {
  const characters = lines.map((line) => [...line]);
  characters[row][column] = (Number(characters[row][column]) + step) % 10;
  return characters.map((line) => line.join(''));
}

const anyStep = fc.integer({ min: 1, max: 9 });

describe.each(ICAO_FORMATS)('any valid %s zone', (format) => {
  it('reads back exactly, without a mark', () => {
    fc.assert(
      fc.property(anyHolder, anyOptionalData, (holder, optional) => {
        const lines = zoneLines(format, holder, optional);

        expect(readMrz([lines], TODAY)).toMatchObject({
          format,
          fields: holder,
          mrzRaw: lines.join('\n'),
          needsReview: false,
        });
      }),
    );
  });

  it.each(Object.entries(checkDigitPlaces(format)))(
    'fails its %s, unchanged, when that check digit is altered',
    (field, place) => {
      fc.assert(
        fc.property(anyHolder, anyOptionalData, anyStep, (holder, optional, step) => {
          const lines = withDigitRaised(zoneLines(format, holder, optional), place, step);

          expect(readMrz([lines], TODAY)).toMatchObject({
            fields: holder,
            failedFields: [field],
            needsReview: true,
          });
        }),
      );
    },
  );

  it.each([
    [1, 'printed'],
    [3, 'printed'],
    [3, 'not printed'],
  ])('fails an altered number check in %i frames, with the number %s', (count, print) => {
    fc.assert(
      fc.property(anyHolder, anyStep, ({ number }, step) => {
        const lines = withDigitRaised(
          zoneLines(format, { number }),
          checkDigitPlaces(format).number,
          step,
        );
        const frame = print === 'printed' ? [number, ...lines] : lines;

        expect(readMrz(Array(count).fill(frame), TODAY)).toMatchObject({
          fields: { number },
          failedFields: ['number'],
        });
      }),
    );
  });

  it('fails its number when one of the number’s own digits is altered', () => {
    const [row, checkColumn] = checkDigitPlaces(format).number;
    const anyNumber = fc.stringMatching(/^[A-Z]{2}\d{7}$/);
    const anyColumn = fc.integer({ min: checkColumn - 7, max: checkColumn - 1 });
    fc.assert(
      fc.property(anyNumber, anyColumn, anyStep, (number, column, step) => {
        const lines = withDigitRaised(zoneLines(format, { number }), [row, column], step);

        expect(readMrz([lines], TODAY).failedFields).toEqual(['number']);
      }),
    );
  });

  it('fails an altered number check in a frame with misread padding too', () => {
    fc.assert(
      fc.property(anyHolder, anyStep, ({ number }, step) => {
        const lines = withDigitRaised(
          zoneLines(format, { number }),
          checkDigitPlaces(format).number,
          step,
        );
        const noisy = lines.map((line) => line.replace('MAY<<<<', 'MAY<<<Kc'));

        expect(readMrz([[number, ...noisy]], TODAY).failedFields).toContain('number');
      }),
    );
  });
});

it.each([
  ['TD1', [1, 29]],
  ['TD2', [1, 35]],
  ['TD3', [1, 42]],
  ['TD3', [1, 43]],
])('asks for review of any %s whose closing check digit at %j is altered', (format, place) => {
  fc.assert(
    fc.property(anyHolder, anyOptionalData, anyStep, (holder, optional, step) => {
      const lines = withDigitRaised(zoneLines(format, holder, optional), place, step);

      expect(readMrz([lines], TODAY)).toMatchObject({ fields: holder, needsReview: true });
    }),
  );
});

it.each([
  ['any text', fc.string({ unit: 'binary', maxLength: 200, size: 'max' })],
  ['random characters of a zone', fc.stringMatching(/^[A-Z0-9<]{28,46}$/)],
])('finds nothing in %s', (_, anyRow) => {
  fc.assert(
    fc.property(fc.array(fc.array(anyRow), { maxLength: 3 }), (frames) => {
      expect(readMrz(frames, TODAY)).toBeNull();
    }),
  );
});

it('never throws on a zone with any text spliced into it', () => {
  const anySplice = fc.tuple(fc.nat(44), fc.nat(30), fc.string({ maxLength: 40 }));
  fc.assert(
    fc.property(
      fc.constantFrom(...ICAO_FORMATS),
      anyHolder,
      fc.infiniteStream(anySplice),
      (format, holder, splices) => {
        const damaged = () =>
          zoneLines(format, holder).map((line) => {
            const [start, length, text] = splices.next().value;
            return line.slice(0, start) + text + line.slice(start + length);
          });

        expect(() => readMrz([damaged(), damaged()], TODAY)).not.toThrow();
      },
    ),
  );
});

it('reads a name among a thousand printed words like it', () => {
  const words = fc.sample(fc.stringMatching(/^(MA|CA|LL|UM|IO|NA){4}[B-H]$/), 1000);
  const rows = words.join(' ').match(/(\S+ ){15}/g);

  expect(readMrz([[...rows, ...zoneLines('TD3')]], TODAY).fields.surname).toBe('MACALLUM');
});

it('reads only the latest frames and rows of a flood of text', () => {
  const flood = [...Array(5000).fill('LOREM IPSUM'), '<'.repeat(1_000_000), ...zoneLines('TD3')];

  expect(readMrz(Array(5000).fill(flood), TODAY).fields.number).toBe('GK4827319');
});
