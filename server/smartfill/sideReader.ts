import { type ChildProcess, fork } from 'node:child_process';
import path from 'node:path';

import type { Page } from '@/features/smart-fill/extract';
import type { IsoDate } from '@/lib/dates';

import type { RawImage } from './rawImage';

const TIMEOUT_MS = 30_000;
// With no extension, as it is TypeScript in the checkout and JavaScript in the build.
const READER_ENTRY = path.join(__dirname, 'reader', 'main');

export interface Job {
  photo: RawImage;
  today: IsoDate;
}
export type ToReader = Job | 'stop';
export type FromReader = Page | 'ready' | 'stopped';

export interface SideReader {
  /** Starts the process, if none is running, and waits until it has loaded its models. */
  start(): Promise<unknown>;
  /** One job at a time. */
  read(job: Job, signal: AbortSignal): Promise<Page>;
  close(): void;
}

/** A process that takes too long is ended. */
async function nextMessage(child: ChildProcess): Promise<FromReader> {
  const timeout = setTimeout(() => child.kill('SIGKILL'), TIMEOUT_MS);
  try {
    return await new Promise((resolve, reject) => {
      child.on('message', resolve);
      child.on('close', (code, signal) => reject(new Error(`OCR ended with ${signal ?? code}.`)));
    });
  } finally {
    clearTimeout(timeout);
    child.removeAllListeners('message').removeAllListeners('close');
  }
}

/**
 * OCR runs in a process of its own. An image that hangs or crashes it costs one request, and the
 * next gets a new process.
 */
export function createSideReader(): SideReader {
  let running: { child: ChildProcess; ready: Promise<unknown> } | undefined;

  async function start(): Promise<ChildProcess> {
    if (!running?.child.connected) {
      const child = fork(READER_ENTRY, { serialization: 'advanced' });
      child.on('error', () => child.kill('SIGKILL'));
      running = { child, ready: nextMessage(child) };
    }
    const { child, ready } = running;
    await ready;
    return child;
  }

  async function read(job: Job, signal: AbortSignal): Promise<Page> {
    const child = await start();
    const stop = (): boolean => child.send('stop' satisfies ToReader);
    signal.throwIfAborted();
    signal.addEventListener('abort', stop);

    child.send(job);
    const answer = await nextMessage(child).finally(() =>
      signal.removeEventListener('abort', stop),
    );
    if (typeof answer === 'string') throw signal.reason;
    return answer;
  }

  return { start, read, close: () => running?.child.kill('SIGKILL') };
}
