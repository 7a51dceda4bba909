import type { TravelDocument } from '@/features/documents/headless';
import { aDocument } from '@test/builders';
import { aLog, aRule, aVisa, aVisit, type Dates } from '@test/visits/builders';

import { formatVisitDates, visaLabels } from './labels';
import { likeliestVisa } from './likeliestVisa';
import { SCHENGEN_LIMIT } from './stayUsage';
import { countedDays, effectiveRule, entriesUsed, pooledVisits } from './visas';
import { visitEffect } from './visitEffect';
import { visitProblems } from './visitProblems';

const TODAY = '2027-01-07';
const TEN_DAYS: Dates = ['2026-11-01', '2026-11-10'];
const PLANNED: Dates = ['2027-02-01', '2027-02-10'];

describe('pooling', () => {
  function visitsPooledWith(changes: Partial<TravelDocument>) {
    const other = aVisa(changes);
    return pooledVisits(other, aLog(aVisa(), [TEN_DAYS], [other]));
  }

  it.each([
    ['from another Schengen state', { issuingCountry: 'DEU' }],
    ['with no birth date', { birthDate: null }],
  ])('shares days with a visa %s', (_, changes) => {
    expect(visitsPooledWith(changes)).toHaveLength(1);
  });

  it.each([
    ['in another profile', { profileId: 'another' }],
    ['with another birth date', { birthDate: '2015-01-01' }],
    ['for a long stay', { visaCategory: 'D' }],
    ['that is not a Schengen visa', { isSchengen: false }],
  ])('shares no days with a visa %s', (_, changes) => {
    expect(visitsPooledWith(changes)).toEqual([]);
  });

  it('gives a new visa the limit of the old one, but not its validity', () => {
    const [old, renewed] = [aVisa(), aVisa({ expiryDate: '2029-05-01' })];
    const log = {
      documents: [old, renewed],
      visits: [],
      rules: [aRule(old, { validTo: '2026-12-31' })],
    };

    expect(effectiveRule(renewed, log)).toMatchObject({ maxDays: 90, validTo: '2029-05-01' });
  });
});

it('takes the narrower of the visa’s dates and the rule’s', () => {
  const visa = aVisa({ issueDate: '2026-01-01', expiryDate: '2028-01-01' });
  const rules = [aRule(visa, { validFrom: '2026-03-01', validTo: '2030-01-01' })];

  expect(effectiveRule(visa, { ...aLog(visa, []), rules })).toMatchObject({
    validFrom: '2026-03-01',
    validTo: '2028-01-01',
  });
});

it('counts as used only the entries made by a date', () => {
  const visa = aVisa();

  expect(entriesUsed(visa, aLog(visa, [TEN_DAYS, PLANNED]), TODAY)).toBe(1);
});

describe('the days that go with a deleted document', () => {
  it('are those in the window, even with no rule set', () => {
    const visa = aVisa();
    const log = { ...aLog(visa, [['2025-01-01', '2025-01-20'], TEN_DAYS, PLANNED]), rules: [] };

    expect(countedDays(visa, log, TODAY)).toBe(10);
  });

  it('are none for a passport', () => {
    const passport = aDocument();

    expect(countedDays(passport, aLog(aVisa(), [TEN_DAYS], [passport]), TODAY)).toBe(0);
  });
});

describe('warnings about visits', () => {
  function problemsOf(changes: Partial<TravelDocument>, visits: Dates[]) {
    const visa = aVisa(changes);
    return visitProblems(visa, aLog(visa, visits), TODAY).map(
      (problem) => `${problem.kind} ${problem.visits.map(({ entryDate }) => entryDate)}`,
    );
  }

  it('has none for a visit from the first valid day to the last', () => {
    expect(problemsOf({ issueDate: '2026-11-01', expiryDate: '2026-11-10' }, [TEN_DAYS])).toEqual(
      [],
    );
  });

  it('finds a visit that begins before the visa', () => {
    expect(problemsOf({ issueDate: '2026-11-02' }, [TEN_DAYS])).toEqual([
      'beforeValidity 2026-11-01',
    ]);
  });

  it('finds a visit that outlasts the visa', () => {
    expect(problemsOf({ expiryDate: '2027-02-09' }, [PLANNED])).toEqual([
      'afterValidity 2027-02-01',
    ]);
  });

  it('finds a second visit on a single entry', () => {
    expect(problemsOf({ entries: 'single' }, [TEN_DAYS, PLANNED])).toEqual([
      'beyondEntries 2027-02-01',
    ]);
  });

  it('finds an open visit that a planned one has caught up with', () => {
    expect(
      problemsOf({}, [
        ['2026-12-01', null],
        ['2027-01-05', '2027-01-12'],
      ]),
    ).toEqual(['missingExit 2026-12-01']);
  });
});

it('shows that a new visit pushes a later one over the limit', () => {
  const visa = aVisa();
  const booked = aVisit(visa, ['2027-04-01', '2027-06-09']);

  const effect = visitEffect(
    SCHENGEN_LIMIT,
    [booked],
    aVisit(visa, ['2027-02-01', '2027-02-25']),
    TODAY,
  );

  expect(effect).toEqual({ peak: 95, overageDate: '2027-06-05' });
});

it('opens on the visa in use rather than the newest', () => {
  const [inUse, newest] = [aVisa(), aVisa()];

  expect(likeliestVisa([inUse, newest], aLog(inUse, [['2027-01-01', null]], [newest]), TODAY)).toBe(
    inUse,
  );
});

it('tells two visas of one country apart', () => {
  const visas = [
    aVisa({ number: '604411111', expiryDate: '2026-01-01' }),
    aVisa({ number: '604412222' }),
  ];

  expect(visaLabels(visas, TODAY)).toEqual(['France · •••• 1111 · expired', 'France · •••• 2222']);
});

it('names the holders where one profile has two people’s visas', () => {
  const visas = [aVisa(), aVisa({ givenNames: 'THEODORE ANAND', birthDate: '2019-05-06' })];

  expect(visaLabels(visas, TODAY)).toEqual(['France · Maya', 'France · Theodore']);
});

it.each([
  ['2026-03-03', '2026-03-03', '3 Mar 2026'],
  ['2026-03-03', '2026-03-14', '3–14 Mar 2026'],
  ['2026-02-27', '2026-03-03', '27 Feb – 3 Mar 2026'],
  ['2026-12-27', '2027-01-03', '27 Dec 2026 – 3 Jan 2027'],
  ['2026-12-27', null, 'Since 27 Dec 2026'],
])('writes %s to %s as "%s"', (entryDate, exitDate, words) => {
  expect(formatVisitDates({ entryDate, exitDate })).toBe(words);
});
