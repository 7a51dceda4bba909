import { readImage } from '@/features/capture/headless';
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
    edit(photo).resize(PRINT_SIDE, PRINT_SIDE, { fit: 'inside', withoutEnlargement: true }),
  );
  // A zone or a barcode holds the fields, so one look at the print around it is enough.
  const zone = readImage(packedPixels(scaled.data, scaled), today);
  if (zone) return { lines: (await look(zone.rotation)).lines, barcodes: [], zone: zone.reading };

  const barcodes = await readPdf417(photo, 0);
  if (barcodes.length > 0) return { lines: (await look(0)).lines, barcodes, zone: null };

  const { lines } = await findPrint(look);
  const tilt = (tiltOf(lines) * 180) / Math.PI;
  const isTilted = Math.abs(tilt) > HARMLESS_TILT;
  return { lines, barcodes: isTilted ? await readPdf417(photo, -tilt) : [], zone: null };
}
