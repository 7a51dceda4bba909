import { useEffect, useEffectEvent, useState } from 'react';

import { cropToFrame, type Framing } from '@/features/capture';
import { useServices } from '@/lib/ServicesContext';
import { showError } from '@/shared/components';

import { readSide, type SealedSide, type SideName } from '../services/readSide';

export type SideState = SealedSide | 'empty' | 'reading';

export interface CardShot {
  uri: string;
  framing: Framing;
  /** What the live view read of a barcode. */
  barcode: string | null;
}

interface CardSides {
  sides: Record<SideName, SideState>;
  addShot(name: SideName, shot: CardShot): void;
  pickPhoto(name: SideName): void;
  remove(name: SideName): void;
}

/**
 * The two photos of a card. Each is read as it arrives, while the user turns the card over.
 * `sealedFront` names a photo that another screen has already taken.
 */
export function useCardSides(sealedFront?: string): CardSides {
  const services = useServices();
  const [sides, setSides] = useState<CardSides['sides']>({ front: 'empty', back: 'empty' });

  function set(name: SideName, state: SideState): void {
    setSides((current) => ({ ...current, [name]: state }));
  }

  async function fill(name: SideName, read: () => Promise<SealedSide>): Promise<void> {
    set(name, 'reading');
    try {
      set(name, await read());
    } catch (error) {
      set(name, 'empty');
      showError(error);
    }
  }

  async function pickPhoto(name: SideName): Promise<void> {
    const uri = await services.photos.pick();
    if (uri !== null) await fill(name, () => readSide(services, uri));
  }

  const readSealedFront = useEffectEvent((image: string) =>
    services.files
      .read(image)
      .then((jpeg) => services.tempFiles.write('front.jpg', jpeg))
      .then((uri) => fill('front', () => readSide(services, uri)), showError),
  );
  useEffect(() => {
    if (sealedFront) void readSealedFront(sealedFront);
  }, [sealedFront]);

  return {
    sides,
    addShot: (name, { uri, framing, barcode }) =>
      fill(name, async () =>
        readSide(services, await cropToFrame(services, uri, framing), barcode),
      ),
    pickPhoto: (name) => pickPhoto(name).catch(showError),
    remove: (name) => set(name, 'empty'),
  };
}
