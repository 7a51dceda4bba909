import { create } from 'zustand';

import type { CatchUpStep } from '@/lib/catchUpStep';

import { syncCalendar } from './syncCalendar';
import { syncReminders } from './syncReminders';

interface LastPass {
  notificationsFailed: boolean;
  calendarFailed: boolean;
  /** Calendar events that lie too far ahead for this phone to see. */
  uncheckedEventCount: number;
}

export const useLastPass = create<LastPass>(() => ({
  notificationsFailed: false,
  calendarFailed: false,
  uncheckedEventCount: 0,
}));

export const remindersStep: CatchUpStep = {
  async run(services, trigger) {
    try {
      await syncReminders(services, trigger);
      useLastPass.setState({ notificationsFailed: false });
    } catch (error) {
      useLastPass.setState({ notificationsFailed: true });
      throw error;
    }
  },
};

export const calendarStep: CatchUpStep = {
  async run(services, trigger) {
    try {
      const uncheckedEventCount = await syncCalendar(services, trigger);
      useLastPass.setState({ calendarFailed: false });
      if (uncheckedEventCount !== null) useLastPass.setState({ uncheckedEventCount });
    } catch (error) {
      useLastPass.setState({ calendarFailed: true });
      throw error;
    }
  },
};
