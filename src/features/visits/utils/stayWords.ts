import { addDays, daysBetween, formatDate, type IsoDate } from '@/lib/dates';

import { stayStrings } from '../strings';
import { formatAs } from './labels';
import type { StayPanel } from './stayPanel';

// Further off than this, a day without its year could be taken for the wrong one.
const DAYS_WITHOUT_YEAR = 300;

export interface AnswerWords {
  headline: string;
  /** Names the limit that sets the answer. */
  reason: string;
}

function headlineDay(date: IsoDate, today: IsoDate): string {
  return daysBetween(today, date) > DAYS_WITHOUT_YEAR ? formatDate(date) : formatAs(date, 'd MMMM');
}

function overdueWords({ answer, rule }: StayPanel): AnswerWords {
  return answer.limit === 'rule'
    ? { headline: stayStrings.overLimit, reason: stayStrings.overLimitReason(rule) }
    : { headline: stayStrings.outsideVisa, reason: stayStrings.outsideVisaReason };
}

function noDaysHeadline({ answer }: StayPanel, today: IsoDate): string {
  if (answer.limit === 'entries') return stayStrings.noEntriesLeft;
  if (!answer.returnDate) return stayStrings.noDaysLeft;

  const day = headlineDay(answer.returnDate, today);
  return answer.limit === 'visaStart' ? stayStrings.enterFrom(day) : stayStrings.returnFrom(day);
}

function noDaysReason({ answer: { limit }, rule }: StayPanel): string {
  return limit === 'rule' ? stayStrings.noDaysByRule(rule) : stayStrings.noDaysBecause[limit];
}

function limitClause({ answer, rule }: StayPanel): string {
  if (answer.lastDateWithoutPlans) return stayStrings.setByPlans(rule, answer.lastDateWithoutPlans);
  return answer.limit === 'visaEnd' ? stayStrings.setByVisaEnd : stayStrings.setByRule(rule);
}

export function answerWords(panel: StayPanel, today: IsoDate): AnswerWords {
  const { days, fromDate, isDuringVisit } = panel.answer;
  if (days === 0 && isDuringVisit) return overdueWords(panel);
  if (days === 0) return { headline: noDaysHeadline(panel, today), reason: noDaysReason(panel) };

  const lastDate = addDays(fromDate, days - 1);
  const words = (headline: string, lead: string): AnswerWords => ({
    headline,
    reason: `${lead}, ${limitClause(panel)}`,
  });
  if (!isDuringVisit) return words(stayStrings.stayUpTo(days), stayStrings.until(lastDate));
  if (days === 1) return words(stayStrings.leaveToday, stayStrings.lastDay);
  return words(stayStrings.leaveBy(headlineDay(lastDate, today)), stayStrings.moreDays(days - 1));
}

/** What the chart shows, as text. */
export function chartWords(panel: StayPanel): string {
  const { used, rule, projected, projectedDate, comingOverageDate, clearDate } = panel;
  return [
    stayStrings.chartNow(used, rule),
    used <= rule.maxDays && comingOverageDate && stayStrings.chartOver(comingOverageDate),
    projected > used && stayStrings.chartPeak(projected, projectedDate),
    clearDate && stayStrings.chartClear(clearDate),
  ]
    .filter(Boolean)
    .join(' ');
}
