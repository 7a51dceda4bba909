import { aDocument } from '@test/builders';
import { aTraveller, aVisa } from '@test/visits/builders';

import { dayCountIn, lastDayFrom } from './nextStay';
import { SCHENGEN } from './places';
import { earliestStart } from './stayAllowance';

const TODAY = '2027-01-07';
const SIXTY_DAYS = ['2026-11-01', '2026-12-30'];

describe('the earliest start', () => {
  function startFor(days, ...people) {
    const counts = people.map((visits) =>
      dayCountIn(aTraveller([aDocument()], visits), SCHENGEN, TODAY),
    );
    return earliestStart(counts, days, TODAY);
  }

  it('is today while the days remain', () => {
    expect(startFor(30, [SIXTY_DAYS])).toBe(TODAY);
  });

  it('is 30 days before the first old day drops out, for anything longer', () => {
    expect([31, 90].map((days) => startFor(days, [SIXTY_DAYS]))).toEqual([
      '2027-03-31',
      '2027-03-31',
    ]);
  });

  it('waits for the last of a party', () => {
    expect(startFor(60, [], [SIXTY_DAYS])).toBe('2027-03-31');
  });

  it('keeps clear of a trip that is planned elsewhere', () => {
    expect(startFor(30, [['2027-01-20', '2027-01-28', 'JPN']])).toBe('2027-01-28');
  });

  it('does not exist for a stay longer than the limit', () => {
    expect(startFor(91, [])).toBeNull();
  });
});

describe('the last day of a stay from 1 February', () => {
  const lastDay = (documents, visits, place = SCHENGEN) =>
    lastDayFrom(aTraveller(documents, visits), place, '2027-02-01', TODAY);

  it('is set by the rule', () => {
    expect(lastDay([aDocument()], [SIXTY_DAYS])).toMatchObject({
      date: '2027-03-02',
      setBy: 'the 90/180 rule',
    });
  });

  it('is set by a visa that ends sooner', () => {
    expect(lastDay([aVisa({ expiryDate: '2027-02-10' })], [])).toMatchObject({
      date: '2027-02-10',
      setBy: 'the visa’s end',
    });
  });

  it('leaves a later trip its days', () => {
    expect(lastDay([aDocument()], [['2027-04-01', '2027-06-19']])).toMatchObject({
      date: '2027-02-10',
      setBy: 'the days that later trips need',
    });
  });

  it('is not given to someone whose visa has no entry left', () => {
    expect(lastDay([aVisa({ entries: 'single' })], [SIXTY_DAYS])).toBe('noVisa');
  });

  it('is unknown for a country without a rule', () => {
    expect(lastDay([aDocument()], [], 'THA')).toBe('unknown');
  });
});
