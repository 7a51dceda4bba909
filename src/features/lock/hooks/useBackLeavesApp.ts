import { useEffect } from 'react';
import { BackHandler, type NativeEventSubscription } from 'react-native';

import { useOverlays } from '@/shared/components/overlays/overlayStore';

function leaveApp(): boolean {
  BackHandler.exitApp();
  return true;
}

/** Keeps Android's back button from the screens and sheets behind the lock. */
export function useBackLeavesApp(): void {
  const { overlays } = useOverlays();

  // The listener added last is asked first. The navigator adds its own as it mounts, and a sheet
  // each time it changes, so this one is added again just after them.
  useEffect(() => {
    let subscription: NativeEventSubscription | undefined;
    const timer = setTimeout(() => {
      subscription = BackHandler.addEventListener('hardwareBackPress', leaveApp);
    });
    return () => {
      clearTimeout(timer);
      subscription?.remove();
    };
  }, [overlays]);
}
