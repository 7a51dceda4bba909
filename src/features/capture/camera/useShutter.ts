import { type RefObject, useRef, useState } from 'react';

import type { CameraHandle } from '@/lib/services/cameras';
import { useServices } from '@/lib/ServicesContext';

interface Shutter {
  cameraRef: RefObject<CameraHandle | null>;
  isBusy: boolean;
  takePhoto(): Promise<string>;
}

export function useShutter(): Shutter {
  const { system } = useServices();
  const cameraRef = useRef<CameraHandle>(null);
  const [isBusy, setIsBusy] = useState(false);

  async function takePhoto(): Promise<string> {
    if (!cameraRef.current) throw new Error('The camera has stopped');
    setIsBusy(true);
    const uri = await cameraRef.current.takePhoto().finally(() => setIsBusy(false));
    // Only now, since the tap tells the user that they may move.
    system.hapticTap();
    return uri;
  }

  return { cameraRef, isBusy, takePhoto };
}
