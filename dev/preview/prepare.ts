import { cpSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** With these, Expo's command line calls nobody, and so works without internet. */
export const OFFLINE_EXPO = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Has the preview serve SQLite and Tesseract itself. Tesseract would otherwise ask a CDN. */
export function copyVendorFiles(): void {
  const core = path.dirname(require.resolve('tesseract.js-core'));
  const files = [
    require.resolve('sql.js/dist/sql-wasm-browser.wasm'),
    require.resolve('tesseract.js/dist/worker.min.js'),
    require.resolve('@tesseract.js-data/eng/4.0.0/eng.traineddata.gz'),
    ...readdirSync(core)
      .filter((name) => name.endsWith('.wasm.js'))
      .map((name) => path.join(core, name)),
  ];
  for (const file of files) {
    cpSync(file, path.join(__dirname, 'public/vendor', path.basename(file)));
  }
}
