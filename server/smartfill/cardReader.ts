import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import type { SmartFillResult } from '@/features/smart-fill/extract';

import type { GreyImage } from './images';

const READ_TIMEOUT_MS = 30_000;
// With no extension, as it is TypeScript in the checkout and JavaScript in the build.
const READER_ENTRY = path.join(__dirname, 'reader', 'main');

export interface CardReader {
  /** One card at a time: the front, then perhaps the back. */
  read(sides: GreyImage[]): Promise<SmartFillResult>;
  close(): void;
}

/**
 * OCR runs in a process of its own, started on first use. An image that hangs or crashes it costs
 * one request, and the next card gets a new process.
 */
export function createCardReader(): CardReader {
  let child: ChildProcess | undefined;

  function close(): void {
    child?.kill('SIGKILL');
    child = undefined;
  }

  async function read(sides: GreyImage[]): Promise<SmartFillResult> {
    const reader = child?.connected ? child : fork(READER_ENTRY, { serialization: 'advanced' });
    child = reader;

    const timeout = setTimeout(close, READ_TIMEOUT_MS);
    try {
      return await new Promise<SmartFillResult>((resolve, reject) => {
        reader.on('message', resolve).on('error', reject);
        reader.on('exit', (code, signal) => reject(new Error(`OCR ended with ${signal ?? code}.`)));
        reader.send(sides, (error) => error && reject(error));
      });
    } catch (error) {
      close();
      throw error;
    } finally {
      clearTimeout(timeout);
      for (const event of ['message', 'error', 'exit']) reader.removeAllListeners(event);
    }
  }

  return { read, close };
}
