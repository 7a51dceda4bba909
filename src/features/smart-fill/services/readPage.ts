import { readPhoto } from '@/features/capture/headless';
import type { Services } from '@/lib/services';
import type { Photo, PhotoEdits } from '@/lib/services/photos';

import { findPrint, isLicenceBarcode, type Look, type Page, partInPixels } from '../extract';
import { doubtUnconfirmed } from './secondReading';

const PRINT_SIDE = 2000;
const SECOND_READING_SCALE = 0.8;

/**
 * Reads a plain image on the phone, and finds the turn in degrees that sets it upright. It leaves the
 * file at `uri`, and no other, behind.
 */
export async function readPage(
  services: Services,
  uri: string,
  liveBarcode: string | null = null,
): Promise<Page & { rotation: number }> {
  const { cameras, photos, tempFiles, textRecognizer } = services;
  const copies: string[] = [];

  async function copyWith(edits: PhotoEdits): Promise<Photo> {
    const copy = await photos.edit(uri, edits);
    copies.push(copy.uri);
    return copy;
  }

  const look: Look = async (rotate, part) => {
    const crop = part && partInPixels(part, await copyWith({ rotate }));
    const view = await copyWith({ rotate, crop, maxSide: PRINT_SIDE });
    const lines = await textRecognizer.read(view.uri);
    if (lines.every(({ doubts }) => doubts)) return { ...view, lines };

    // Android's engine names no doubts, but a misread tends to change with the size of the image.
    const smaller = await copyWith({
      rotate,
      crop,
      width: Math.round(view.width * SECOND_READING_SCALE),
    });
    return { ...view, lines: doubtUnconfirmed(lines, await textRecognizer.read(smaller.uri)) };
  };

  try {
    const barcodes = liveBarcode ? [liveBarcode] : await cameras.readBarcodes(uri);
    // Beside a licence's barcode there is no zone, and no print worth turning the photo for.
    if (barcodes.some(isLicenceBarcode)) {
      return { lines: (await look(0)).lines, rotation: 0, barcodes, zone: null };
    }

    const zone = await readPhoto(services, uri);
    if (!zone) return { ...(await findPrint(look)), barcodes, zone: null };
    const { lines } = await look(zone.rotation);
    return { lines, rotation: zone.rotation, barcodes, zone: zone.reading };
  } finally {
    await Promise.all(copies.map((copy) => tempFiles.remove(copy)));
  }
}
