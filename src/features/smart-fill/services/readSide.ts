import { sealPhoto } from '@/lib/files/sealPhoto';
import type { Services } from '@/lib/services';

import type { Page } from '../extract';
import { readPage } from './readPage';

export const SIDE_NAMES = ['front', 'back'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

export interface SealedSide extends Page {
  /** The sealed photo's name. */
  image: string;
}

/** Reads one side of a card on the phone, and stores it upright. The plain photo is then gone. */
export async function readSide(
  services: Services,
  uri: string,
  liveBarcode: string | null = null,
): Promise<SealedSide> {
  try {
    const { rotation, ...page } = await readPage(services, uri, liveBarcode);
    return { ...page, image: await sealPhoto(services, uri, rotation) };
  } finally {
    await services.tempFiles.remove(uri);
  }
}

export function isBlank({ lines, barcodes, zone }: Page): boolean {
  return !zone && barcodes.length === 0 && !lines.some(({ text }) => /\w{4}/.test(text));
}
