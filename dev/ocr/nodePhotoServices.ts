import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

import type { PhotoServices } from '@/features/capture/mrz/readPhoto';
import type { Photo, PhotoEdits } from '@/lib/services/photos';

import { createTesseractRecognizer, type TesseractRecognizer } from './tesseractRecognizer';

async function edit(source: string, { rotate, crop, width, maxSide }: PhotoEdits): Promise<Photo> {
  let image = sharp(source).autoOrient();
  if (rotate) image = image.rotate(rotate);
  if (crop) image = image.extract(crop);
  // A sharp pipeline resizes only once.
  if (width) image = sharp(await image.resize({ width }).png({ compressionLevel: 0 }).toBuffer());
  if (maxSide) image = image.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true });

  const uri = path.join(tmpdir(), `stampfold-${randomUUID()}.jpg`);
  const written = await image.jpeg({ quality: 90 }).toFile(uri);
  return { uri, width: written.width, height: written.height };
}

/** What `readPhoto` needs, in Node, with the preview's OCR. Close the recogniser when done. */
export function createNodePhotoServices(): PhotoServices & { textRecognizer: TesseractRecognizer } {
  const languageData = path.dirname(require.resolve('@tesseract.js-data/eng/package.json'));
  return {
    photos: { edit },
    textRecognizer: createTesseractRecognizer({ langPath: path.join(languageData, '4.0.0') }),
    tempFiles: { remove: (uri) => rm(uri) },
  };
}
