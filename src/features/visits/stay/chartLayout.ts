import { addMonths, formatDate, fromDayNumber, toDayNumber, yearOf } from '@/lib/dates';

import type { DaySpan } from '../utils/daySpans';
import type { ChartPoint, StayChart } from '../utils/stayChart';

/** Distances from the top of the drawing. */
export const CHART = { top: 22, base: 150, lane: 158, months: 183, height: 188 };

const MONTH_LABEL_ROOM = 42;
const DAYS_A_MONTH = 30;
// Each divides a year, so that January, which shows the year, always gets a label.
const MONTH_STEPS = [1, 2, 3, 4, 6];

export interface ChartScale {
  x(day: number): number;
  y(used: number): number;
}

export function chartScale(
  { range, points }: StayChart,
  maxDays: number,
  width: number,
): ChartScale {
  const highest = Math.max(maxDays, ...points.map(({ used }) => used));
  return {
    x: (day) => ((day - range.first) / (range.last - range.first)) * width,
    y: (used) => CHART.base - (used / highest) * (CHART.base - CHART.top),
  };
}

export function linePath({ x, y }: ChartScale, points: ChartPoint[]): string {
  return `M${points.map(({ day, used }) => `${x(day)} ${y(used)}`).join('L')}`;
}

export function areaPath(scale: ChartScale, points: ChartPoint[]): string {
  return `${linePath(scale, points)}V${CHART.base}H${scale.x(points[0].day)}z`;
}

/** The starts of as many months as there is room to name. */
export function monthTicks(range: DaySpan, width: number): { day: number; label: string }[] {
  const daysALabel = ((range.last - range.first) / width) * MONTH_LABEL_ROOM;
  const monthsALabel = daysALabel / DAYS_A_MONTH;
  const step =
    MONTH_STEPS.find((months) => months >= monthsALabel) ?? Math.ceil(monthsALabel / 12) * 12;

  const ticks = [];
  let date = `${yearOf(fromDayNumber(range.first))}-01-01`;
  for (; toDayNumber(date) < range.last - daysALabel / 3; date = addMonths(date, step)) {
    const isJanuary = date.endsWith('-01-01');
    ticks.push({ day: toDayNumber(date), label: formatDate(date, isJanuary ? 'yyyy' : 'MMM') });
  }
  return ticks.filter(({ day }) => day > range.first + daysALabel / 3);
}
