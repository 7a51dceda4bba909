import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** With these, Expo's command line calls nobody, and so works without internet. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

const CASES = path.join(__dirname, '../../test/cases');

function filesIn(folder: string, ending: string): string[] {
  return readdirSync(folder)
    .filter((name) => name.endsWith(ending))
    .map((name) => path.join(folder, name));
}

function publish(folder: string, files: string[]): void {
  for (const file of files) {
    cpSync(file, path.join(__dirname, 'public', folder, path.basename(file)));
  }
}

/**
 * Has the preview serve SQLite, Tesseract and zxing itself, as the last two would otherwise ask a
 * CDN, and the specimens that its camera shows.
 */
export function copyVendorFiles(): void {
  publish('vendor', [
    require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
    require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    require.resolve('tesseract.js/dist/worker.min.js'),
    require.resolve('@tesseract.js-data/eng/4.0.0/eng.traineddata.gz'),
    ...filesIn(path.dirname(require.resolve('tesseract.js-core')), '.wasm.js'),
  ]);
  const pdfJs = path.dirname(require.resolve('pdfjs-dist/package.json'));
  publish('vendor/pdfjs', [
    ...filesIn(path.join(pdfJs, 'legacy/build'), '.min.mjs'),
    ...filesIn(path.join(pdfJs, 'wasm'), '.wasm'),
    ...filesIn(path.join(pdfJs, 'standard_fonts'), ''),
  ]);
  publish('specimens', [
    ...filesIn(path.join(CASES, 'mrz/specimens'), '.jpg'),
    ...filesIn(path.join(CASES, 'smartfill'), '.jpg'),
  ]);
}
