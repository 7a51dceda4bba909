import path from 'node:path';

import { readImage } from '@/features/capture/headless';
import { toIsoDate } from '@/lib/dates';

import { decodeImage } from './decodeImage';

async function scan(file: string): Promise<object> {
  try {
    // npm runs a script in the project's root, and notes where it was called from.
    const pixels = await decodeImage(path.resolve(process.env.INIT_CWD ?? '', file));
    const start = performance.now();
    const reading = readImage(pixels, toIsoDate(new Date()))?.reading ?? null;
    return { file, reading, ms: Number((performance.now() - start).toFixed(1)) };
  } catch (error) {
    process.exitCode = 1;
    return { file, reading: null, ms: 0, error: String(error) };
  }
}

async function main(files: string[]): Promise<void> {
  if (files.length === 0) {
    console.error('Usage: npm run -s scan -- <images…>');
    process.exitCode = 1;
  }
  for (const file of files) console.log(JSON.stringify(await scan(file)));
}

void main(process.argv.slice(2));
