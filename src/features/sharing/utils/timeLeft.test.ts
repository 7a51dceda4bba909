import { timeLeft } from './timeLeft';

const END = new Date('2027-01-14T12:00:00Z');

it.each([
  ['2027-01-07T12:05:00Z', '7 days'],
  ['2027-01-08T06:00:00Z', '6 days'],
  ['2027-01-13T12:05:00Z', '24 hours'],
  ['2027-01-14T10:30:00Z', '90 minutes'],
])('at %s a link has %s', (now, words) => {
  expect(timeLeft(END, new Date(now))).toBe(words);
});
