import { addDays } from 'date-fns/addDays';

import { toIsoDate } from '@/lib/dates';
import type { Clock } from '@/lib/services/system';

import type { DevSection } from './devSection';

let daysAhead = 0;

export const devClock: Clock = {
  now: () => addDays(new Date(), daysAhead),
  today: () => toIsoDate(devClock.now()),
  elapsedMs: () => performance.now(),
};

export const clockSection: DevSection = {
  title: 'Time travel',
  actions: {
    'A day on': () => (daysAhead += 1),
    '30 days on': () => (daysAhead += 30),
    'A year on': () => (daysAhead += 365),
    'Back to today': () => (daysAhead = 0),
  },
};
