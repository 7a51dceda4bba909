import { TODAY, zoneLines } from '@test/mrz/zones';

import { valuesFromPrint } from './valuesFromPrint';
import { parseMrz } from '../mrz/parseMrz';

const fromPrint = (zone, printed) =>
  valuesFromPrint(parseMrz(zone, TODAY), [...printed, ...zone], TODAY);

describe('the issue date', () => {
  const passport = zoneLines('TD3', { birthDate: '1988-08-01', expiryDate: '2031-03-14' });

  it.each([
    '15.03.2021',
    '15 03 2021',
    '2021-03-15',
    '03/15/2021',
    '15 Mar 2021',
    '15 MAR/MARS 21',
  ])('is suggested from "%s"', (printed) => {
    expect(fromPrint(passport, ['01 AUG 88', printed, '14 MAR 31'])).toEqual({
      issueDate: '2021-03-15',
      reviewMarks: { issueDate: 'suggested' },
    });
  });

  it.each(['15.03.2021 20.06.2022', '03/04/2021'])('is not guessed from "%s"', (printed) => {
    expect(fromPrint(passport, [printed])).not.toHaveProperty('issueDate');
  });
});

describe('a name that the zone cuts to JUERGEN MARIA EL', () => {
  const card = zoneLines('TD1', { surname: 'LUEDENSCHEID', givenNames: 'JUERGEN MARIA ELIAS' });

  it.each([
    [['Jürgen Maria Elias'], 'JUERGEN MARIA ELIAS'],
    [['2. JURGEN-MARIA ELIAS BJÖRN'], 'JUERGEN MARIA ELIAS BJOERN'],
    [['JÜRGEN MARIA', 'ELIAS', 'Nationality'], 'JUERGEN MARIA ELIAS'],
  ])('is completed from %j', (printed, givenNames) => {
    expect(fromPrint(card, printed)).toEqual({
      givenNames,
      reviewMarks: { givenNames: 'suggested' },
    });
  });

  it.each([[['JÜRGEN MARIO ELIAS']], [['JÜRGEN MARIA EL1AS']], [[]]])(
    'is left alone by %j',
    (printed) => {
      expect(fromPrint(card, printed)).toEqual({ reviewMarks: {} });
    },
  );
});

it('adds nothing to a name that the zone gives in full', () => {
  expect(fromPrint(zoneLines('TD3'), ['IONA MAY ROSE'])).not.toHaveProperty('givenNames');
});

it('takes the year of a visa’s first day from the print', () => {
  const visa = zoneLines('MRV-B', { issuingCountry: 'ITA', expiryDate: '2028-03-14' }, '<M900315');

  expect(fromPrint(visa, ['15-03-25 14-03-28', '22-02-25'])).toMatchObject({
    validFrom: '2025-03-15',
    issueDate: '2025-02-22',
  });
});
