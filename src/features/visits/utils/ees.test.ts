import type { TravelDocument } from '@/features/documents/headless';
import { aDocument } from '@test/builders';
import { aLog, aVisa, type Dates } from '@test/visits/builders';

import { crossingsText, eesSummary } from './ees';

const TODAY = '2027-01-07';
const REGISTERED = { eesFirstDate: '2025-11-03' };
const AUGUST: Dates = ['2026-08-02', '2026-08-20'];

function summaryOf(
  visits: Dates[],
  changes: Partial<TravelDocument> = {},
  others: TravelDocument[] = [],
) {
  const visa = aVisa(changes);
  return eesSummary(visa, aLog(visa, visits, others), TODAY);
}

describe('crossings', () => {
  it('fall before EES, in its phase-in or on record, to the day', () => {
    const { crossings } = summaryOf([
      ['2025-10-11', '2025-10-12'],
      ['2026-04-09', '2026-04-10'],
    ]);

    expect(crossings.map(({ era }) => era)).toEqual(['before', 'phaseIn', 'phaseIn', 'recorded']);
  });

  it('leave out an exit that is still to come', () => {
    expect(summaryOf([['2027-01-01', '2027-01-08']]).crossings).toEqual([
      { date: '2027-01-01', direction: 'entry', era: 'recorded' },
    ]);
  });

  it('are shared as text that says whose log it is', () => {
    expect(
      crossingsText(aVisa(REGISTERED), summaryOf([['2026-04-06', '2026-04-17']]).crossings).split(
        '\n',
      ),
    ).toEqual([
      'Schengen border crossings of Maya Raman',
      'First EES registration: 3 Nov 2025',
      '',
      '6 Apr 2026: Entry (EES phase-in)',
      '17 Apr 2026: Exit (Should be on record)',
      '',
      'From the traveller’s own log, not from EES.',
    ]);
  });
});

describe('the suggested date', () => {
  it('is the first crossing since EES began, even an exit', () => {
    expect(summaryOf([['2025-10-01', '2025-10-20'], AUGUST]).suggestedDate).toBe('2025-10-20');
  });

  it('can come from an earlier visa of the same person', () => {
    const renewed = aVisa();

    expect(eesSummary(renewed, aLog(aVisa(), [AUGUST], [renewed]), TODAY).suggestedDate).toBe(
      '2026-08-02',
    );
  });

  it('is never a planned crossing', () => {
    expect(summaryOf([['2027-02-01', '2027-02-10']]).suggestedDate).toBeNull();
  });

  it('is not offered once a date is set', () => {
    expect(summaryOf([AUGUST], REGISTERED).suggestedDate).toBeNull();
  });
});

describe('a date that is set', () => {
  it('is questioned when an earlier crossing should be on record', () => {
    expect(summaryOf([AUGUST], { eesFirstDate: '2026-12-01' }).earlierRecordedDate).toBe(
      '2026-08-02',
    );
  });

  it('is not questioned over an earlier crossing in the phase-in', () => {
    expect(summaryOf([['2025-10-20', '2025-10-25']], REGISTERED).earlierRecordedDate).toBeNull();
  });
});

describe('how long the file is kept', () => {
  it('is three years and a day from the last exit, not from the registration', () => {
    expect(summaryOf([['2025-11-03', '2025-11-10'], AUGUST], REGISTERED).keptUntil).toBe(
      '2029-08-21',
    );
  });

  it('does not move with a planned visit', () => {
    expect(summaryOf([AUGUST, ['2027-02-01', '2027-02-10']], REGISTERED).keptUntil).toBe(
      '2029-08-21',
    );
  });

  it.each<[string, Dates[]]>([
    ['during an open visit', [AUGUST, ['2027-01-01', null]]],
    ['during a visit with a booked exit', [AUGUST, ['2027-01-01', '2027-01-20']]],
    ['without an exit', []],
    ['from an exit before the registration', [['2025-06-01', '2025-06-10']]],
  ])('is not estimated %s', (_, visits) => {
    expect(summaryOf(visits, REGISTERED).keptUntil).toBeNull();
  });

  it('is not estimated without a registration', () => {
    expect(summaryOf([AUGUST]).keptUntil).toBeNull();
  });
});

describe('the note, after a last crossing on 20 August 2026', () => {
  it.each<[string, Partial<TravelDocument>, string | null]>([
    ['a Swiss passport', { nationality: 'CHE', issuingCountry: 'CHE' }, 'exemptNational'],
    ['an Irish passport', { nationality: '', issuingCountry: 'IRL' }, 'exemptNational'],
    ['a German refugee passport', { nationality: 'XXB', issuingCountry: 'DEU' }, null],
    ['a Spanish permit', { type: 'residence_permit', issuingCountry: 'ESP' }, 'exemptResident'],
    ['an Irish permit', { type: 'residence_permit', issuingCountry: 'IRL' }, null],
    [
      'an expired permit',
      { type: 'residence_permit', issuingCountry: 'ESP', expiryDate: '2027-01-06' },
      null,
    ],
    [
      'a long-stay visa',
      { type: 'visa', issuingCountry: 'PRT', visaCategory: 'D7' },
      'exemptResident',
    ],
    ['a passport issued the next day', { issueDate: '2026-08-21' }, 'newPassport'],
    ['a passport issued before it', { issueDate: '2026-07-01' }, null],
    ['a new French passport', { nationality: 'FRA', issueDate: '2026-08-21' }, 'exemptNational'],
    ['a relative’s French passport', { nationality: 'FRA', birthDate: '1960-01-01' }, null],
  ])('takes account of %s', (_, document, note) => {
    expect(summaryOf([AUGUST], REGISTERED, [aDocument(document)]).note).toBe(note);
  });

  it.each([
    ['2014-08-20', null],
    ['2014-08-21', 'turnedTwelve'],
    ['2015-01-07', 'turnedTwelve'],
    ['2015-01-08', null],
  ])('for a child born on %s is %s', (birthDate, note) => {
    expect(summaryOf([AUGUST], { ...REGISTERED, birthDate }).note).toBe(note);
  });
});

it('says nothing of a new passport to someone whom EES has never seen', () => {
  const passport = aDocument({ issueDate: '2026-08-21' });

  expect(summaryOf([['2024-05-01', '2024-05-10']], {}, [passport]).note).toBeNull();
});
