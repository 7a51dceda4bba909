import { type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/lib/ServicesContext';

import { framingFor } from '../camera/framing';
import { useShutter } from '../camera/useShutter';
import { Viewfinder } from '../camera/Viewfinder';
import { useLiveScan } from '../hooks/useLiveScan';
import type { Shot } from '../hooks/useMrzCapture';
import { createFrameReader } from '../live/frameReader';
import { strings } from '../strings';
import { ZoneOutline } from './ZoneOutline';

interface MrzCameraProps {
  onShot(shot: Shot): void;
  onImport(): void;
  onClose(): void;
  onFail(): void;
}

export function MrzCamera({ onShot, onFail, ...exits }: MrzCameraProps): ReactNode {
  const { FrameCamera } = useServices().cameras;
  const { width, height } = useWindowDimensions();
  const framing = useMemo(() => framingFor({ width, height }, 'page'), [width, height]);
  const readFrame = useMemo(() => createFrameReader(framing), [framing]);
  const { cameraRef, isBusy, takePhoto } = useShutter();
  const { hint, outline, offer, isSlow, addFrame, capture } = useLiveScan(
    framing.window.width,
    (seen) => onShot({ takePhoto, framing, seen }),
  );
  const isZoneInView = hint !== 'searching';

  return (
    <Viewfinder
      {...exits}
      renderCamera={(camera) => (
        <>
          <FrameCamera
            {...camera}
            ref={cameraRef}
            readFrame={readFrame}
            onSeen={addFrame}
            onFail={onFail}
          />
          {outline && <ZoneOutline corners={outline} isReadable={hint === 'reading'} />}
        </>
      )}
      window={{ ...framing.window, isFound: hint === 'reading', showsZone: !isZoneInView }}
      hint={strings.hints[isBusy ? 'holdStill' : hint]}
      advice={offer ? strings.advice.offer : strings.advice[isSlow ? 'slow' : 'start']}
      action={offer && { label: strings.useReading, onPress: () => capture(offer) }}
      isBusy={isBusy}
      onShutter={() => capture(isZoneInView ? offer : null)}
    />
  );
}
