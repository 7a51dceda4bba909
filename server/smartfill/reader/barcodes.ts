import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

// By default the library fetches this file from a CDN.
const wasm = readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm'));
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasm).buffer } });

export async function readPdf417(png: Buffer): Promise<string[]> {
  // Plain keeps the control characters that separate a licence's elements.
  const barcodes = await readBarcodes(png, { formats: ['PDF417'], textMode: 'Plain' });
  return barcodes.map(({ text }) => text);
}
