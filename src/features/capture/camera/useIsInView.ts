import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { useIsLocked } from '@/features/lock';
import { useServices } from '@/lib/ServicesContext';

/** False while another screen or the lock covers this one, or the app is in the background. */
export function useIsInView(): boolean {
  const { lifecycle } = useServices();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked();
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(
    () => lifecycle.onChange((presence) => setIsInBackground(presence === 'background')),
    [lifecycle],
  );

  return isFocused && !isLocked && !isInBackground;
}
