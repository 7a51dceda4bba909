import { create } from 'zustand';

import type { CatchUpStep } from '@/lib/catchUpStep';

import { syncReminders } from './syncReminders';

export const useLastPass = create<{ hasFailed: boolean }>(() => ({ hasFailed: false }));

export const remindersStep: CatchUpStep = {
  async run(services, trigger) {
    try {
      await syncReminders(services, trigger);
      useLastPass.setState({ hasFailed: false });
    } catch (error) {
      useLastPass.setState({ hasFailed: true });
      throw error;
    }
  },
};
