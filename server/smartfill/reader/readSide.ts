import { MAX_PHOTO_SIDE, readImage } from '@/features/capture/headless';
import {
  findPrint,
  type Look,
  type Page,
  partInPixels,
  tiltOf,
} from '@/features/smart-fill/extract';
import type { IsoDate } from '@/lib/dates';
import { packedPixels } from '@/lib/pixels';

import type { Ocr } from '../ocr/paddleOcr';
import { edit, type RawImage, toRawImage } from '../rawImage';
import { readPdf417 } from './barcodes';

const PRINT_SIDE = 1600;
// In degrees. More can hide a barcode.
const HARMLESS_TILT = 1.5;

function lookAt(photo: RawImage, ocr: Ocr): Look {
  return async (rotation, part) => {
    const size = rotation % 180 === 0 ? photo : { width: photo.height, height: photo.width };
    const turned = edit(photo).rotate(rotation);
    const cropped = part ? turned.extract(partInPixels(part, size)) : turned;
    const view = await toRawImage(cropped.resize(PRINT_SIDE, PRINT_SIDE, { fit: 'inside' }));
    return { lines: await ocr(view), width: view.width, height: view.height };
  };
}

export async function readSide(photo: RawImage, ocr: Ocr, today: IsoDate): Promise<Page> {
  const look = lookAt(photo, ocr);
  const scaled = await toRawImage(
    edit(photo).resize(MAX_PHOTO_SIDE, MAX_PHOTO_SIDE, { fit: 'inside', withoutEnlargement: true }),
  );
  const zone = readImage(packedPixels(scaled.data, scaled), today);
  if (zone) {
    const { lines } = await findPrint(look, zone.rotation);
    return { lines, barcodes: [], zone: zone.reading };
  }

  const barcodes = await readPdf417(photo, 0);
  const { lines } = await findPrint(look, barcodes.length > 0 ? 0 : undefined);
  const tilt = (tiltOf(lines) * 180) / Math.PI;
  if (barcodes.length === 0 && Math.abs(tilt) > HARMLESS_TILT) {
    barcodes.push(...(await readPdf417(photo, -tilt)));
  }
  return { lines, barcodes, zone: null };
}
