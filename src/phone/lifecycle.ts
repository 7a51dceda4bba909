import { AppState } from 'react-native';

import type { Lifecycle } from '@/lib/services/system';

export const phoneLifecycle: Lifecycle = {
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};

export function untilInForeground(): Promise<void> {
  if (AppState.currentState !== 'background') return Promise.resolve();

  return new Promise((resolve) => {
    const stop = phoneLifecycle.onChange((presence) => {
      if (presence === 'background') return;
      stop();
      resolve();
    });
  });
}
