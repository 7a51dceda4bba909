import { prepareZXingModule, readBarcodes as readWithZxing } from 'zxing-wasm/reader';

prepareZXingModule({ overrides: { locateFile: (name: string) => `/vendor/${name}` } });

export async function readBarcodes(uri: string): Promise<string[]> {
  const image = await (await fetch(uri)).blob();
  const barcodes = await readWithZxing(image, { formats: ['PDF417'], textMode: 'Plain' });
  return barcodes.map(({ text }) => text);
}
