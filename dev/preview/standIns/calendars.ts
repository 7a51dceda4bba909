import debounce from 'lodash.debounce';

import { formatInstant } from '@/lib/dates';
import { countOf } from '@/lib/text';

import { aGoogleCalendar, FakeCalendars } from '../../fakeCalendars';
import { devClock } from '../../panel/clockSection';
import type { DevSection } from '../../panel/devSection';

/** What the provider holds. A new phone keeps this entry and loses the other. */
export const CALENDAR_ACCOUNT_KEY = 'account.calendars';
const PHONE_KEY = 'calendars.phone';

export const previewCalendars = new FakeCalendars(devClock);

function save(): void {
  const { synced, system, phoneId, permission } = previewCalendars;
  localStorage.setItem(CALENDAR_ACCOUNT_KEY, JSON.stringify({ synced, system }));
  localStorage.setItem(PHONE_KEY, JSON.stringify({ phoneId, permission }));
}

function set(changes: Partial<FakeCalendars>): void {
  Object.assign(previewCalendars, changes);
  save();
}

set({
  // Once for a whole pass, which may write thousands of events.
  onChange: debounce(save),
  phoneId: crypto.randomUUID(),
  ...JSON.parse(localStorage.getItem(CALENDAR_ACCOUNT_KEY) ?? '{}'),
  ...JSON.parse(localStorage.getItem(PHONE_KEY) ?? '{}'),
});

function describeEvents(): string {
  const lines = previewCalendars.events.map(
    ({ startsAt, title }) => `${formatInstant(startsAt)} · ${title}`,
  );
  return [countOf(lines.length, 'event'), ...lines].join('\n');
}

export const calendarsSection: DevSection = {
  title: 'Calendar',
  actions: {
    'List calendar events': describeEvents,
    'Android with two calendars': () =>
      set({ system: 'android', synced: [aGoogleCalendar(), aGoogleCalendar('Family')] }),
    'Android with no calendar': () => set({ system: 'android', synced: [] }),
    'Grant calendar access': () => set({ permission: 'granted' }),
    'Deny calendar access': () => set({ permission: 'denied' }),
  },
};
