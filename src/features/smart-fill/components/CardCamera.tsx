import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { framingFor, useShutter, Viewfinder } from '@/features/capture';
import { useServices } from '@/lib/ServicesContext';
import { showError } from '@/shared/components';

import type { CardShot } from '../hooks/useCardSides';
import type { SideName } from '../services/readSide';
import { strings } from '../strings';

interface CardCameraProps {
  side: SideName;
  onShot(shot: CardShot): void;
  onImport(): void;
  onClose(): void;
  onFail(): void;
}

export function CardCamera({ side, onShot, onFail, ...exits }: CardCameraProps): ReactNode {
  const { BarcodeCamera } = useServices().cameras;
  const framing = framingFor(useWindowDimensions(), 'card');
  const { cameraRef, isBusy, takePhoto } = useShutter();
  const [seenBarcode, setSeenBarcode] = useState<string | null>(null);
  const [takenBarcode, setTakenBarcode] = useState<string | null>(null);
  // A barcode on the side just photographed stays in view until the card is turned.
  const barcode = seenBarcode === takenBarcode ? null : seenBarcode;
  const { hint, advice } = strings[barcode === null ? side : 'barcodeRead'];
  const canSkip = side === 'back' && barcode === null;

  async function shoot(): Promise<void> {
    onShot({ uri: await takePhoto(), framing, barcode });
    setTakenBarcode(barcode);
  }

  return (
    <Viewfinder
      {...exits}
      renderCamera={(camera) => (
        <BarcodeCamera {...camera} ref={cameraRef} onFail={onFail} onBarcode={setSeenBarcode} />
      )}
      window={{ ...framing.window, isFound: barcode !== null }}
      hint={isBusy ? strings.holdStill : hint}
      advice={advice}
      action={canSkip ? { label: strings.skip, onPress: exits.onClose } : null}
      isBusy={isBusy}
      onShutter={() => shoot().catch(showError)}
    />
  );
}
