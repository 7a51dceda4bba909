import { useState } from 'react';

import type { DocumentSource, Draft } from '@/features/documents';
import { sealPhoto } from '@/lib/files/sealPhoto';
import { useServices } from '@/lib/ServicesContext';

import { useOpenReview } from './useOpenReview';
import { cropToFrame, type Framing } from '../camera/framing';
import type { MrzReading } from '../mrz/parseMrz';
import type { ImageReading } from '../mrz/readZone';
import { readAndSeal, type SealedReading } from '../services/readAndSeal';
import { readPrint } from '../services/readPrint';
import { strings } from '../strings';
import { valuesFromMrz } from '../utils/drafts';

export type CaptureStage =
  | { name: 'choosing' }
  | { name: 'reading' }
  | { name: 'nothingFound'; image: string }
  | { name: 'failed'; error: unknown };

export interface Shot {
  takePhoto(): Promise<string>;
  framing: Framing;
  /** What the live view has read. Without it, the photo is read. */
  seen: ImageReading | null;
}

interface MrzCapture {
  /** Null while nothing is under way. */
  stage: CaptureStage | null;
  fromCamera(shot: Shot): Promise<void>;
  /** Cancelling the picker puts the stage back as it was. */
  fromLibrary(onCancel?: () => void): Promise<void>;
  reset(): void;
}

/** Takes a photo from the camera or the library to Review, or to the reason why not. */
export function useMrzCapture(): MrzCapture {
  const services = useServices();
  const [stage, setStage] = useState<CaptureStage | null>(null);
  const [draft, setDraft] = useState<Draft | null>(null);
  useOpenReview(draft);

  function finish({ reading, image }: SealedReading, source: DocumentSource): void {
    if (!reading) {
      setStage({ name: 'nothingFound', image });
      return;
    }
    // The print only adds to a reading, which is complete and truly marked without it.
    const later = readPrint(services, image, reading).catch(() => ({}));
    setDraft({ values: { ...valuesFromMrz(reading), source, images: [image] }, later });
  }

  function finishWithoutPhoto(reading: MrzReading): void {
    const values = { ...valuesFromMrz(reading), source: 'mrz' as const };
    setDraft({ values, notice: strings.noPhotoNotice });
  }

  async function fromCamera({ takePhoto, framing, seen }: Shot): Promise<void> {
    try {
      const whole = await takePhoto();
      setStage({ name: 'reading' });
      const uri = await cropToFrame(services, whole, framing);
      if (seen) finish({ ...seen, image: await sealPhoto(services, uri, seen.rotation) }, 'mrz');
      else finish(await readAndSeal(services, uri), 'mrz');
    } catch (error) {
      if (seen) finishWithoutPhoto(seen.reading);
      else setStage({ name: 'failed', error });
    }
  }

  async function fromLibrary(onCancel?: () => void): Promise<void> {
    try {
      setStage({ name: 'choosing' });
      const uri = await services.photos.pick();
      if (uri === null) {
        setStage(stage);
        onCancel?.();
        return;
      }
      setStage({ name: 'reading' });
      finish(await readAndSeal(services, uri), 'photo');
    } catch (error) {
      setStage({ name: 'failed', error });
    }
  }

  return { stage, fromCamera, fromLibrary, reset: () => setStage(null) };
}
