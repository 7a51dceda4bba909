import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useServices } from '@/lib/ServicesContext';

import { framedText, framingFor } from '../camera/framing';
import { useShutter } from '../camera/useShutter';
import { Viewfinder } from '../camera/Viewfinder';
import { useLiveScan } from '../hooks/useLiveScan';
import type { Shot } from '../hooks/useMrzCapture';
import { strings } from '../strings';

interface MrzCameraProps {
  onShot(shot: Shot): void;
  onImport(): void;
  onClose(): void;
  onFail(): void;
}

export function MrzCamera({ onShot, onFail, ...exits }: MrzCameraProps): ReactNode {
  const { TextCamera } = useServices().cameras;
  const framing = framingFor(useWindowDimensions(), 'page');
  const { cameraRef, isBusy, takePhoto } = useShutter();
  const { hint, offer, isSlow, addFrame, capture } = useLiveScan((reading) =>
    onShot({ takePhoto, framing, reading }),
  );
  const isZoneInView = hint !== 'searching';

  return (
    <Viewfinder
      {...exits}
      renderCamera={(camera) => (
        <TextCamera
          {...camera}
          ref={cameraRef}
          onFail={onFail}
          onText={(frame) => addFrame(framedText(framing, frame))}
        />
      )}
      window={{ ...framing.window, isFound: isZoneInView, showsZone: !isZoneInView }}
      hint={strings.hints[isBusy ? 'holdStill' : hint]}
      advice={offer ? strings.advice.offer : strings.advice[isSlow ? 'slow' : 'start']}
      action={offer && { label: strings.useReading, onPress: () => capture(offer) }}
      isBusy={isBusy}
      onShutter={() => capture(isZoneInView ? offer : null)}
    />
  );
}
