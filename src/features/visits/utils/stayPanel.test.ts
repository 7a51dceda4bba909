import type { TravelDocument } from '@/features/documents/headless';
import { fromDayNumber } from '@/lib/dates';
import { aLog, aVisa, type Dates } from '@test/visits/builders';

import type { DaySpan } from './daySpans';
import { stayPanel } from './stayPanel';
import { answerWords, chartWords } from './stayWords';

const TODAY = '2027-01-07';
const SIXTY_PAST: Dates = ['2026-11-01', '2026-12-30'];
const FORTY_PLANNED: Dates = ['2027-02-01', '2027-03-12'];

type Options = Partial<TravelDocument> & { enterOn?: string };

function panelFor(visits: Dates[], { enterOn, ...changes }: Options = {}) {
  const visa = aVisa(changes);
  return stayPanel(visa, aLog(visa, visits), TODAY, enterOn)!;
}

function answerFor(visits: Dates[], options?: Options) {
  const { headline, reason } = answerWords(panelFor(visits, options), TODAY);
  return `${headline}. ${reason}`;
}

describe('during a visit', () => {
  it('gives the day to leave by', () => {
    expect(answerFor([['2026-12-15', null]])).toBe(
      'Leave by 14 March. 66 more days, set by the 90/180 rule.',
    );
  });

  it('gives the same day when the booked exit is too late', () => {
    expect(answerFor([['2026-12-15', '2027-04-30']])).toMatch(/^Leave by 14 March/);
  });

  it('names the visa’s end when that comes first', () => {
    expect(answerFor([['2026-12-15', null]], { expiryDate: '2027-01-31' })).toBe(
      'Leave by 31 January. 24 more days, set by the visa’s end.',
    );
  });

  it('takes the end of the visa in use, whichever pooled visa is shown', () => {
    const inUse = aVisa({ expiryDate: '2027-01-31' });
    const next = aVisa();

    const panel = stayPanel(next, aLog(inUse, [['2026-12-15', null]], [next]), TODAY);

    expect(panel?.answer).toMatchObject({ days: 25, limit: 'visaEnd' });
  });

  it('keeps room for a planned trip of 70 days', () => {
    expect(
      answerFor([
        ['2027-01-01', null],
        ['2027-04-01', '2027-06-09'],
      ]),
    ).toBe(
      'Leave by 20 January. 13 more days, to keep planned trips within the 90/180 rule. Without them: 31 Mar 2027.',
    );
  });

  it('does not call it an overstay when only a planned trip is short of days', () => {
    expect(
      answerFor([
        ['2026-12-15', null],
        ['2027-03-01', '2027-05-09'],
      ]),
    ).toMatch(/^Leave today.*Without them: 14 Mar 2027/);
  });

  it('says to leave today on day 90', () => {
    expect(answerFor([['2026-10-10', null]])).toBe(
      'Leave today. The last day, set by the 90/180 rule.',
    );
  });

  it('says that the limit is passed on day 91', () => {
    expect(answerFor([['2026-10-09', null]])).toMatch(/^Over the limit/);
  });

  it('says so when the visa has run out', () => {
    expect(answerFor([['2027-01-01', null]], { expiryDate: '2027-01-06' })).toMatch(
      /^Outside the visa/,
    );
  });
});

describe('between visits', () => {
  it('answers for today', () => {
    expect(answerFor([SIXTY_PAST])).toBe(
      'Stay up to 30 days. Until 5 Feb 2027, set by the 90/180 rule.',
    );
  });

  it('answers for the next planned entry, however long that plan is', () => {
    expect(answerFor([SIXTY_PAST, FORTY_PLANNED])).toMatch(/^Stay up to 30 days. Until 2 Mar 2027/);
  });

  it('answers for a picked date', () => {
    expect(answerFor([SIXTY_PAST], { enterOn: '2027-06-01' })).toMatch(/^Stay up to 90 days/);
  });

  it('gives the earliest return after a full 90 days', () => {
    expect(answerFor([['2026-10-01', '2026-12-29']])).toMatch(/^Return from 30 March/);
  });

  it('gives the earliest return to someone who left today, on day 90', () => {
    expect(answerFor([['2026-10-10', TODAY]])).toMatch(/^Return from 8 April/);
  });

  it('offers no return that the visa would not last for', () => {
    expect(answerFor([['2026-10-01', '2026-12-29']], { expiryDate: '2027-03-29' })).toMatch(
      /^No days left/,
    );
  });

  it('does not make a plan that is over the limit worse', () => {
    expect(answerFor([SIXTY_PAST, FORTY_PLANNED], { enterOn: TODAY })).toBe(
      'Return from 1 February. Planned trips need all the days left on this date.',
    );
  });

  it('is not held back by an overlong plan years away', () => {
    expect(answerFor([['2030-01-01', '2030-12-31']], { enterOn: TODAY })).toMatch(
      /^Stay up to 90 days/,
    );
  });

  it('waits for the visa to begin', () => {
    expect(answerFor([], { issueDate: '2027-02-10' })).toMatch(/^Enter from 10 February/);
  });

  it('has no entry left on a single-entry visa that was used', () => {
    expect(answerFor([SIXTY_PAST], { entries: 'single' })).toMatch(/^No entries left/);
  });

  it('lets the one planned trip use the single entry', () => {
    expect(answerFor([FORTY_PLANNED], { entries: 'single' })).toMatch(/^Stay up to 90 days/);
  });
});

it('tells a past overstay from a coming one', () => {
  const panel = panelFor([['2025-01-01', '2025-04-05'], SIXTY_PAST, FORTY_PLANNED]);

  expect(panel).toMatchObject({ pastOverageDate: '2025-04-01', comingOverageDate: '2027-03-03' });
});

describe('the chart', () => {
  const datesOf = ({ first, last }: DaySpan) => [fromDayNumber(first), fromDayNumber(last)];

  it('bends where the count does', () => {
    const { points } = panelFor([SIXTY_PAST]).chart;

    expect(points.map(({ day, used }) => `${fromDayNumber(day)}: ${used}`)).toEqual([
      '2026-07-11: 0',
      '2026-10-31: 0',
      '2026-12-30: 60',
      '2027-01-07: 60',
      '2027-04-07: 60',
    ]);
  });

  it('splits a current visit into logged and planned days', () => {
    const { logged, planned } = panelFor([['2027-01-01', '2027-01-20']]).chart;

    expect(logged.map(datesOf)).toEqual([['2027-01-01', '2027-01-07']]);
    expect(planned.map(datesOf)).toEqual([['2027-01-08', '2027-01-20']]);
  });

  it('reaches an overage that is years away', () => {
    const { over } = panelFor([['2030-01-01', '2030-04-05']]).chart;

    expect(over.map(datesOf)).toEqual([['2030-04-01', '2030-04-05']]);
  });

  it('says in words what plans do to the count', () => {
    expect(chartWords(panelFor([SIXTY_PAST, FORTY_PLANNED]))).toBe(
      '60 of 90 days used in the last 180. It passes the limit on 3 Mar 2027. Plans take it to 100 on 12 Mar 2027.',
    );
  });

  it('says in words when the count clears', () => {
    expect(chartWords(panelFor([SIXTY_PAST]))).toMatch(/back to 0 on 28 Jun 2027/);
  });
});
