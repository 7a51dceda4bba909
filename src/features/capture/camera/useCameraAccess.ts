import { useEffect, useState } from 'react';

import type { CameraAccess } from '@/lib/services/cameras';
import { useServices } from '@/lib/ServicesContext';

/** Asks for the camera once, and looks again on each return to the app. Null until answered. */
export function useCameraAccess(): CameraAccess | null {
  const { cameras, lifecycle } = useServices();
  const [access, setAccess] = useState<CameraAccess | null>(null);

  useEffect(() => {
    cameras.requestAccess().then(setAccess, () => setAccess('denied'));
  }, [cameras]);

  useEffect(() => {
    if (access !== 'denied') return undefined;
    // Android's own question sends the app to the background, so asking here would never end.
    return lifecycle.onChange((presence) => {
      if (presence === 'active') cameras.checkAccess().then(setAccess, () => setAccess('denied'));
    });
  }, [access, cameras, lifecycle]);

  return access;
}
