import { daysByCountry, yearsTravelled } from './daysByCountry';

const TODAY = '2027-01-07';

const visit = (country, entryDate, exitDate) => ({ country, entryDate, exitDate });

it('splits an open visit at New Year', () => {
  const visits = [visit('THA', '2026-12-08', null)];

  expect([2026, 2027].map((year) => daysByCountry(visits, year, TODAY)[0].days)).toEqual([24, 7]);
});

it('counts a day of travel in both countries, and a day of return once', () => {
  const visits = [
    visit('THA', '2026-03-01', '2026-03-10'),
    visit('LAO', '2026-03-10', '2026-03-10'),
    visit('THA', '2026-03-10', '2026-03-20'),
  ];

  expect(daysByCountry(visits, 2026, TODAY)).toMatchObject([
    { country: 'THA', days: 20 },
    { country: 'LAO', days: 1 },
  ]);
});

it('keeps planned days apart', () => {
  expect(daysByCountry([visit('ESP', '2027-01-05', '2027-01-14')], 2027, TODAY)).toEqual([
    { country: 'ESP', days: 3, plannedDays: 7 },
  ]);
});

it('lists a year that one long stay runs through', () => {
  expect(yearsTravelled([visit('DEU', '2024-06-01', '2026-06-01')], TODAY)).toEqual([
    2026, 2025, 2024,
  ]);
});
