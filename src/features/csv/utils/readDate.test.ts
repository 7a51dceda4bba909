import { findDateOrder, readDate } from './readDate';

it.each([
  '2031-04-23',
  '2031/4/23',
  '20310423',
  '2031-04-23T00:00:00.000Z',
  '2031年4月23日',
  '23.04.2031',
  '4/23/2031 12:00:00 AM',
  '23 Apr 2031',
  '23APR2031',
  '2031-Apr-23',
  'Wednesday, April 23rd, 2031',
  '23 APR/AVR 2031',
  '23 de abril de 2031',
])('reads "%s" as 23 April 2031', (text) => {
  expect(readDate(text, null)).toMatchObject({ date: '2031-04-23' });
});

it.each([
  ['2031-02-30', 'isn’t a real date'],
  ['13/13/2031', 'isn’t a real date'],
  ['2031-23-04', 'isn’t a real date'],
  ['April 2031', 'isn’t a date'],
  ['before 23 Apr 2031', 'isn’t a date'],
  ['3 jui 2031', 'isn’t a date'],
  ['23/04/31', 'its year has two digits'],
  ['47961', 'serial number'],
  ['03/04/2031', 'the day or the month could come first'],
])('says of "%s": %s', (text, problem) => {
  expect(readDate(text, null)).toEqual({ problem: expect.stringContaining(problem) });
});

it('needs no order for 04/04/2031', () => {
  expect(readDate('04/04/2031', null)).toEqual({ date: '2031-04-04' });
});

it.each([
  ['23/04/1990', '2031-04-03'],
  ['04/23/1990', '2031-03-04'],
])('settles 03/04/2031 by %s as %s', (other, date) => {
  expect(readDate('03/04/2031', findDateOrder(['03/04/2031', other]))).toEqual({ date });
});

it('takes no order from dates that disagree', () => {
  expect(findDateOrder(['23/04/1990', '04/23/1990'])).toBeNull();
});

it('takes no order from an impossible date, an ISO date or a named month', () => {
  expect(findDateOrder(['31/02/1990', '1990-04-23', '23 Apr 1990'])).toBeNull();
});
