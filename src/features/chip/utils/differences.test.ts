import { aDocument } from '@test/builders';

import { editTaking, findDifferences, marksLeftBy } from './differences';

const DETAILS = {
  surname: 'ERIKSSON',
  givenNames: 'ANNA MARIA',
  nationality: 'SWE',
  issuingCountry: 'SWE',
  sex: 'F',
  birthDate: '1974-08-12',
  expiryDate: '2032-04-15',
};

const record = (changes) => aDocument({ ...DETAILS, ...changes });
const chip = (changes) => ({ ...DETAILS, namesMayBeCut: false, ...changes });

describe('differences', () => {
  it.each([
    ['Eriksson', 'ERIKSSON'],
    ['Müller', 'MUELLER'],
    ['Müller', 'MULLER'],
    ["O'Connor-Núñez", 'OCONNOR NUNEZ'],
    ['Søgaard', 'SOEGAARD'],
    ['Wałęsa', 'WALESA'],
  ])('are none between %s and %s', (recorded, onChip) => {
    expect(findDifferences(record({ surname: recorded }), chip({ surname: onChip }))).toEqual([]);
  });

  it.each([
    { surname: 'ERIKSS0N' },
    { givenNames: 'ANNA' },
    { givenNames: 'ANNA MARIA KK' },
    { surname: 'ERIKSSON ANNA', givenNames: 'MARIA' },
    { nationality: 'NOR', sex: 'M' },
    { expiryDate: '2132-04-15' },
  ])('are found in %j', (changes) => {
    expect(findDifferences(record(changes), chip())).toEqual(Object.keys(changes));
  });

  it('leave out a surname in another case beside given names that differ', () => {
    const recorded = record({ surname: 'Eriksson', givenNames: 'Hanna' });

    expect(findDifferences(recorded, chip())).toEqual(['givenNames']);
  });

  it.each(['ANNA MARIA KRISTINA ELISAB', 'ANNA M K ELISABETH'])(
    'are none where the issuer shortened the names to %s',
    (givenNames) => {
      const recorded = record({ givenNames: 'Anna Maria Kristina Elisabeth' });

      expect(findDifferences(recorded, chip({ givenNames, namesMayBeCut: true }))).toEqual([]);
    },
  );

  it('are none where the chip has a blank or an unknown code', () => {
    expect(findDifferences(record(), chip({ nationality: 'QQQ', sex: null }))).toEqual([]);
  });
});

describe('review marks', () => {
  it('go from the fields that agree', () => {
    const reviewMarks = { number: 'failed', surname: 'unsure', mrzRaw: 'failed' };

    expect(marksLeftBy(record({ reviewMarks }), chip())).toEqual({});
  });

  it('stay on a field that the chip contradicts', () => {
    const reviewMarks = { surname: 'unsure' };

    expect(marksLeftBy(record({ surname: 'ERIKSS0N', reviewMarks }), chip())).toEqual(reviewMarks);
  });

  it('stay on a field that the chip does not hold', () => {
    const reviewMarks = { issueDate: 'unsure', sex: 'unsure' };

    expect(marksLeftBy(record({ reviewMarks }), chip({ sex: null }))).toEqual(reviewMarks);
  });

  it('go when the chip’s value is taken', () => {
    const recorded = record({ surname: 'ERIKSS0N', reviewMarks: { surname: 'unsure' } });

    expect(editTaking(recorded, chip())).toEqual({ surname: 'ERIKSSON', reviewMarks: {} });
  });
});
