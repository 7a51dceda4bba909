import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { edit, type RawImage } from '../rawImage';

// By default the library fetches this file from a CDN.
const wasm = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

/** The barcodes of a photo, once it is turned by some degrees clockwise. */
export async function readPdf417(photo: RawImage, degrees: number): Promise<string[]> {
  const png = await edit(photo)
    .rotate(degrees, { background: 'white' })
    .toColourspace('b-w')
    .png({ compressionLevel: 0 })
    .toBuffer();
  // Plain keeps the control characters that separate a licence's elements.
  const barcodes = await readBarcodes(png, { formats: ['PDF417'], textMode: 'Plain' });
  return barcodes.map(({ text }) => text);
}

/** WebAssembly is optimised only once it has run, which the first card should not wait for. */
export async function warmUpBarcodes(): Promise<void> {
  const [width, height] = [600, 400];
  await readPdf417({ data: randomBytes(width * height), width, height, channels: 1 }, 0);
}
