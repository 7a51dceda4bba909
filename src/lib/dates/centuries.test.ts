import { isLikelyExpiry, latestUpTo, nearestTo } from './centuries';

const TODAY = '2027-01-07';

it('does not make a baby born last week 100 years old', () => {
  expect(latestUpTo('27-01-01', TODAY)).toBe('2027-01-01');
});

it('puts a birthday later this year in the last century', () => {
  expect(latestUpTo('27-01-08', TODAY)).toBe('1927-01-08');
});

it('gives no date for a day that does not exist', () => {
  expect(latestUpTo('90-02-30', TODAY)).toBeNull();
});

it.each([
  ['12-04-15', '2012-04-15'],
  ['36-04-15', '2036-04-15'],
  ['96-12-10', '1996-12-10'],
])('reads the expiry %s as %s', (short, date) => {
  expect(nearestTo(short, TODAY)).toBe(date);
});

it.each([
  ['2016-12-31', false],
  ['2017-01-01', true],
  ['2047-12-31', true],
  ['2048-01-01', false],
])('finds an expiry of %s likely: %s', (date, isLikely) => {
  expect(isLikelyExpiry(date, TODAY)).toBe(isLikely);
});
