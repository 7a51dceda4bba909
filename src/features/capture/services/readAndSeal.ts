import { sealPhoto } from '@/lib/files/sealPhoto';
import type { Services } from '@/lib/services';

import type { MrzReading } from '../mrz/readMrz';
import { readPhoto } from '../mrz/readPhoto';

export interface SealedReading {
  reading: MrzReading | null;
  /** The sealed photo's name. */
  image: string;
}

/** Reads a plain photo's zone and stores the photo upright. The plain one is gone afterwards. */
export async function readAndSeal(services: Services, uri: string): Promise<SealedReading> {
  try {
    const { reading, rotation } = await readPhoto(services, uri, services.clock.today());
    return { reading, image: await sealPhoto(services, uri, rotation) };
  } finally {
    await services.tempFiles.remove(uri);
  }
}
