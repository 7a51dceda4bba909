import { addDays } from '@/lib/dates';
import cases from '@test/cases/stays.json';

import type { RollingLimit, VisitDates } from '../types';
import { earliestStart } from './stayAllowance';
import { longestStay, SCHENGEN_LIMIT, stayUsage } from './stayUsage';

const TODAY = '2027-01-07';

describe('the worked cases', () => {
  it.each(cases)('$id: $why', ({ rule, visits, today, expect: expected }) => {
    const { used, remaining, firstOverageDate } = expected;

    expect(stayUsage(rule, visits, today)).toMatchObject({ used, remaining, firstOverageDate });
  });

  const stays = cases.flatMap(({ expect: { longestStayFrom }, ...rest }) =>
    longestStayFrom ? { ...rest, ...longestStayFrom } : [],
  );
  it.each(stays)(
    '$id: allows $days days from $entryDate',
    ({ rule, visits, today, entryDate, days }) => {
      expect(longestStay(rule, visits, entryDate, today)).toBe(days);
    },
  );
});

it.each([
  ['2026-10-29', 71, false],
  ['2026-10-28', 72, true],
])(
  'a visit since %s has used %i days, so the 80%% warning is %s',
  (entryDate, used, isNearLimit) => {
    const usage = stayUsage(SCHENGEN_LIMIT, [{ entryDate, exitDate: null }], TODAY);

    expect(usage).toMatchObject({ used, isNearLimit });
  },
);

it('ends the longest stay on the last valid day', () => {
  expect(longestStay({ ...SCHENGEN_LIMIT, validTo: '2027-01-16' }, [], TODAY, TODAY)).toBe(10);
});

it('allows no stay before the first valid day', () => {
  expect(longestStay({ ...SCHENGEN_LIMIT, validFrom: '2027-01-08' }, [], TODAY, TODAY)).toBe(0);
});

it('counts a visit of ten thousand years like any other', () => {
  const visits = [{ entryDate: '0202-01-01', exitDate: '9999-12-31' }];

  expect(stayUsage(SCHENGEN_LIMIT, visits, TODAY)).toMatchObject({
    used: 180,
    firstOverageDate: '0202-04-01',
  });
});

describe('against a day-by-day count of 1,000 seeded histories', () => {
  // Here a day is its distance from today.
  const dateOf = (day: number) => addDays(TODAY, day);
  const daysFrom = (first: number, count: number) =>
    Array.from({ length: count }, (_, index) => first + index);

  let seed = 20270107;
  function random(least: number, most: number) {
    seed = (seed * 48271) % 2147483647;
    return least + (seed % (most - least + 1));
  }

  const histories = Array.from({ length: 1000 }, () => {
    const windowDays = random(2, 40);
    const rule = { maxDays: random(1, windowDays - 1), windowDays };
    const present = new Set<number>();
    const visits = Array.from({ length: random(0, 6) }, (): VisitDates => {
      const first = random(-45, 35);
      const isOpen = first <= 0 && random(1, 12) === 1;
      const length = isOpen ? 1 - first : random(1, 12);
      daysFrom(first, length).forEach((day) => present.add(day));
      return { entryDate: dateOf(first), exitDate: isOpen ? null : dateOf(first + length - 1) };
    });
    return { rule, visits, present, entry: random(-5, 30) };
  });

  function countOn(rule: RollingLimit, present: Set<number>, day: number) {
    return daysFrom(day - rule.windowDays + 1, rule.windowDays).filter((each) => present.has(each))
      .length;
  }

  function daysOver(rule: RollingLimit, present: Set<number>) {
    return [...present].filter((day) => countOn(rule, present, day) > rule.maxDays);
  }

  function isLawful(rule: RollingLimit, present: Set<number>, entry: number, days: number) {
    return daysOver(rule, new Set([...present, ...daysFrom(entry, days)])).every(
      (day) => day < entry,
    );
  }

  it('agrees on used days, projected days and the first overage', () => {
    for (const { rule, visits, present } of histories) {
      const over = daysOver(rule, present);
      const coming = daysFrom(0, 50).map((day) => countOn(rule, present, day));

      expect(stayUsage(rule, visits, TODAY)).toMatchObject({
        used: coming[0],
        projected: Math.max(...coming),
        firstOverageDate: over.length > 0 ? dateOf(Math.min(...over)) : null,
      });
    }
  });

  it('agrees on the longest stay', () => {
    for (const { rule, visits, present, entry } of histories) {
      let days = 0;
      while (isLawful(rule, present, entry, days + 1)) days += 1;

      expect(longestStay(rule, visits, dateOf(entry), TODAY)).toBe(days);
    }
  });

  it('agrees on the earliest return where a lawful history leaves no day', () => {
    const lockouts = histories
      .filter(({ rule, present }) => daysOver(rule, present).length === 0)
      .flatMap((history) => daysFrom(0, 15).map((entry) => ({ ...history, entry })))
      .filter(({ rule, present, entry }) => !isLawful(rule, present, entry, 1));
    expect(lockouts.length).toBeGreaterThan(50);

    for (const { rule, visits, present, entry } of lockouts) {
      let day = entry;
      while (!isLawful(rule, present, day, 1)) day += 1;
      const count = { limit: rule, counted: visits, visits: [] };

      expect(earliestStart([count], 1, TODAY, dateOf(entry))).toBe(dateOf(day));
    }
  });
});
