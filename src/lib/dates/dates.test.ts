import { setTimeZone } from '@test/timeZone';

import { addDays, addMonths, daysBetween, formatDate, formatSpan, isIsoDate } from '.';

it.each(['2031-02-30', '2031-13-01', '2031-2-3', '09/11/2031', ''])('refuses "%s"', (text) => {
  expect(isIsoDate(text)).toBe(false);
});

it('accepts a leap day', () => {
  expect(isIsoDate('2028-02-29')).toBe(true);
});

it('counts a leap day between two dates', () => {
  expect(daysBetween('2028-02-01', '2028-03-01')).toBe(29);
});

it('subtracts days across a new year', () => {
  expect(addDays('2027-01-07', -7)).toBe('2026-12-31');
});

it('stops at the end of a shorter month', () => {
  expect(addMonths('2027-08-31', -6)).toBe('2027-02-28');
});

it.each(['America/Vancouver', 'Pacific/Auckland'])(
  'writes a date as people read it, in %s',
  (zone) => {
    setTimeZone(zone);

    expect(formatDate('2031-11-09')).toBe('9 Nov 2031');
    expect(formatDate('2031-11-09', 'EEEE d MMMM')).toBe('Sunday 9 November');
  },
);

it.each([
  ['2027-01-08', '1 day'],
  ['2027-07-06', '180 days'],
  ['2027-07-07', '6 months'],
  ['2028-01-06', '11 months'],
  ['2028-01-07', '1 year'],
  ['2031-11-09', '4 years 10 months'],
])('words the time from 7 January 2027 to %s as "%s"', (to, words) => {
  expect(formatSpan('2027-01-07', to)).toBe(words);
});

it.each([
  [365, '1 year'],
  [730, '2 years'],
  [3650, '10 years'],
])('words %d days across a 29 February as "%s"', (days, words) => {
  expect(formatSpan('2027-06-01', addDays('2027-06-01', days))).toBe(words);
});
