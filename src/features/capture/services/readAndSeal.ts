import { sealPhoto } from '@/lib/files/sealPhoto';
import type { Services } from '@/lib/services';

import { readPhoto } from './readPhoto';
import type { MrzReading } from '../mrz/parseMrz';

export interface SealedReading {
  reading: MrzReading | null;
  /** The sealed photo's name. */
  image: string;
}

/** Reads a plain photo's zone and stores the photo upright. The plain one is gone afterwards. */
export async function readAndSeal(services: Services, uri: string): Promise<SealedReading> {
  try {
    const seen = await readPhoto(services, uri);
    return {
      reading: seen?.reading ?? null,
      image: await sealPhoto(services, uri, seen?.rotation),
    };
  } finally {
    await services.tempFiles.remove(uri);
  }
}
