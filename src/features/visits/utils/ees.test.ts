import { aDocument, aHolder } from '@test/builders';
import { aTraveller, aVisa } from '@test/visits/builders';

import { crossingsText, eesSummary } from './ees';

const TODAY = '2027-01-07';
const AUGUST = ['2026-08-01', '2026-08-20'];
const IRISH = aDocument({ nationality: 'IRL', issuingCountry: 'IRL' });

function summary(visits, { documents = [aDocument()], ...holder } = {}) {
  return eesSummary(aTraveller(documents, visits, aHolder(holder)), TODAY);
}

const recordsOf = ({ crossings }) => crossings.map(({ record }) => record);

describe('crossings', () => {
  it('are marked by the days on which EES began and became complete', () => {
    const visits = [
      ['2025-10-11', '2025-10-12'],
      ['2026-04-09', '2026-04-10'],
    ];

    expect(recordsOf(summary(visits))).toEqual(['before', 'phaseIn', 'phaseIn', 'recorded']);
  });

  it('leave out a border inside the area', () => {
    const { crossings } = summary([
      ['2026-08-01', '2026-08-10', 'ESP'],
      ['2026-08-10', '2026-08-20', 'PRT'],
    ]);

    expect(crossings).toMatchObject([
      { direction: 'entry', country: 'ESP', date: '2026-08-01' },
      { direction: 'exit', country: 'PRT', date: '2026-08-20' },
    ]);
  });

  it('leave out Ireland, and what has yet to happen', () => {
    expect(
      summary([
        [...AUGUST, 'IRL'],
        ['2027-02-01', '2027-02-09'],
      ]).crossings,
    ).toEqual([]);
  });

  it('are exempt for a dual national, who is offered no date', () => {
    const ees = summary([AUGUST], { documents: [aDocument(), IRISH] });

    expect(recordsOf(ees)).toEqual(['exempt', 'exempt']);
    expect(ees).toMatchObject({ suggestedDate: null, note: 'citizen' });
  });

  it('stay on record where they were made on a visa, before the citizenship', () => {
    expect(recordsOf(summary([AUGUST], { documents: [aVisa(), IRISH] }))).toEqual([
      'recorded',
      'recorded',
    ]);
  });

  it('are exempt from the day that a permit begins', () => {
    const permit = aDocument({
      type: 'residence_permit',
      issuingCountry: 'DEU',
      issueDate: '2026-08-10',
    });

    expect(recordsOf(summary([AUGUST], { documents: [aDocument(), permit] }))).toEqual([
      'recorded',
      'exempt',
    ]);
  });

  it('are shared without a document’s number', () => {
    expect(crossingsText(aHolder(), summary([AUGUST]).crossings).split('\n')).toEqual([
      'Schengen border crossings of Maya Raman',
      '',
      '1 Aug 2026: Entry, France (Should be on record)',
      '20 Aug 2026: Exit, France (Should be on record)',
      '',
      'From the traveller’s own log, not from EES.',
    ]);
  });
});

describe('the date', () => {
  it('is suggested from the first crossing since EES began, which can be an exit', () => {
    expect(summary([['2025-10-01', '2025-10-20'], AUGUST]).suggestedDate).toBe('2025-10-20');
  });

  it('is doubted when an earlier crossing should be on record', () => {
    expect(summary([AUGUST], { eesFirstDate: '2026-09-01' }).earlierRecordedDate).toBe(
      '2026-08-01',
    );
  });

  it('is not doubted for a crossing of the phase-in', () => {
    expect(
      summary([['2025-11-01', '2025-11-09']], { eesFirstDate: '2026-09-01' }).earlierRecordedDate,
    ).toBeNull();
  });
});

describe('the file', () => {
  const keptUntil = (visits) => summary(visits, { eesFirstDate: '2025-11-03' }).keptUntil?.date;

  it('is kept three years and a day from the last exit', () => {
    expect(keptUntil([['2025-11-03', '2025-11-09'], AUGUST])).toBe('2029-08-21');
  });

  it('has no end during a lawful stay', () => {
    expect(keptUntil([AUGUST, ['2027-01-01', null]])).toBeUndefined();
  });

  it('is kept five years from the last allowed day when there is no exit', () => {
    expect(keptUntil([['2026-09-01', null]])).toBe('2031-11-29');
  });
});

it('notes a passport issued since the last crossing', () => {
  expect(summary([AUGUST], { documents: [aDocument({ issueDate: '2026-10-01' })] }).note).toBe(
    'newPassport',
  );
});

it('notes a child who has turned 12 since the last crossing', () => {
  expect(summary([AUGUST], { birthDate: '2014-11-20' }).note).toBe('turnedTwelve');
});
