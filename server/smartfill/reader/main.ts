import type { FromReader, ToReader } from '../sideReader';
import { warmUpBarcodes } from './barcodes';
import { openOcr } from './ocr';
import { readSide } from './readSide';

function send(message: FromReader): void {
  process.send?.(message);
}

async function main(): Promise<void> {
  await warmUpBarcodes();
  const ocr = await openOcr();
  let job = new AbortController();

  process.on('message', async (message: ToReader) => {
    if (message === 'stop') return job.abort();

    job = new AbortController();
    const { signal } = job;
    try {
      send(await readSide(message.photo, (pixels) => ocr(pixels, signal), message.today));
    } catch (error) {
      if (!signal.aborted) throw error;
      send('stopped');
    }
  });
  send('ready');
}

process.on('disconnect', () => process.exit());
void main();
