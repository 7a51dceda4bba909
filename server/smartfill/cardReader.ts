import { extractFields, type Reading } from '@/features/smart-fill/extract';
import { toIsoDate } from '@/lib/dates';

import { decodeImage, type Upload } from './images';
import type { RawImage } from './rawImage';
import { createSideReader } from './sideReader';

export interface CardReader {
  start(): Promise<unknown>;
  /** One card at a time: the front, then perhaps the back. It stops when `signal` is aborted. */
  read(uploads: Upload[], signal: AbortSignal): Promise<Reading>;
  close(): void;
}

/** Reads the two sides at once, each in its own process. */
export function createCardReader(): CardReader {
  const readers = [createSideReader(), createSideReader()];

  async function read(uploads: Upload[], signal: AbortSignal): Promise<Reading> {
    // One at a time, since decoding a large image takes hundreds of megabytes.
    const photos: RawImage[] = [];
    for (const upload of uploads) {
      signal.throwIfAborted();
      photos.push(await decodeImage(upload));
    }

    const today = toIsoDate(new Date());
    const pages = photos.map((photo, side) => readers[side].read({ photo, today }, signal));
    // If one side fails, the next card must still wait for the other.
    await Promise.allSettled(pages);
    return extractFields(await Promise.all(pages), today);
  }

  return {
    start: () => Promise.all(readers.map((reader) => reader.start())),
    read,
    close: () => readers.forEach((reader) => reader.close()),
  };
}
