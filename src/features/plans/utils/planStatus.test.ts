import { describeTimeLeft, isOverdue, soonestFirst } from './planStatus';

const TODAY = '2027-01-07';

it('calls an open plan overdue from the day after its target', () => {
  expect(isOverdue({ status: 'open', targetDate: '2027-01-07' }, TODAY)).toBe(false);
  expect(isOverdue({ status: 'open', targetDate: '2027-01-06' }, TODAY)).toBe(true);
});

it.each(['done', 'archived'] as const)('never calls a plan overdue once it is %s', (status) => {
  expect(isOverdue({ status, targetDate: '2026-01-01' }, TODAY)).toBe(false);
});

it.each([
  ['2027-02-04', '28 days to\u00a0go'],
  ['2027-01-07', 'Due today'],
  ['2027-01-06', '1 day overdue'],
])('describes a target of %s as "%s"', (targetDate, words) => {
  expect(describeTimeLeft(targetDate, TODAY)).toBe(words);
});

it('sorts the nearest date first and a missing one last', () => {
  const dates = [null, '2027-03-01', '2026-12-01'];

  expect(dates.sort(soonestFirst)).toEqual(['2026-12-01', '2027-03-01', null]);
});
