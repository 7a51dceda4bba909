import { ChipLinkError } from '@/lib/services/chipTransport';

import { ChipSession } from './ChipSession';
import { readPassport } from './readPassport';
import type { ChipFailure, ChipProgress, ChipRead, ChipReadResult, ReadChipOptions } from './types';
import { AccessDeniedError } from '../access/accessKey';
import { ChipDataError } from '../ber/errors';
import { plainChannel } from '../messaging/apdu';

function failureOf(error: unknown): ChipFailure | null {
  if (error instanceof AccessDeniedError) return 'accessDenied';
  if (error instanceof ChipDataError) return 'malformed';
  if (!(error instanceof ChipLinkError)) return null;
  return error.failure === 'lost' ? 'connectionLost' : error.failure;
}

async function connectAndRead(options: ReadChipOptions): Promise<ChipRead> {
  const { transport, access, randomBytes, sheetText, onProgress, signal } = options;
  let progress: ChipProgress = { stage: 'searching', fraction: 0 };

  function report(next: ChipProgress): void {
    const message = sheetText.progress(next);
    if (message !== sheetText.progress(progress)) transport.showMessage(message);
    progress = next;
    onProgress?.(next);
  }

  function stopIfCancelled(): void {
    if (signal?.aborted) throw new ChipLinkError('cancelled');
  }

  const session = new ChipSession({
    access,
    randomBytes,
    sendPlain: plainChannel((bytes) => {
      stopIfCancelled();
      return transport.transceive(bytes);
    }),
    reconnect() {
      stopIfCancelled();
      report({ ...progress, stage: 'reconnecting' });
      return transport.reconnect();
    },
  });

  onProgress?.(progress);
  stopIfCancelled();
  await transport.connect(sheetText.progress(progress));
  const phoneHasExtendedLengths = await transport.hasExtendedLengths();
  const read = await readPassport({ session, randomBytes, phoneHasExtendedLengths }, report);
  stopIfCancelled();
  report({ stage: 'done', fraction: 1 });
  return read;
}

/** One whole visit to a chip, from waiting for it to closing the link. Rejects only on a bug. */
export async function readChip(options: ReadChipOptions): Promise<ChipReadResult> {
  const { transport, sheetText, signal } = options;
  // Closing is what ends a wait for the chip.
  const stopWaiting = (): Promise<void> => transport.close();
  signal?.addEventListener('abort', stopWaiting);

  let errorMessage: string | undefined;
  try {
    return { ok: true, ...(await connectAndRead(options)) };
  } catch (error) {
    const failure = signal?.aborted ? 'cancelled' : failureOf(error);
    if (!failure || !(error instanceof Error)) throw error;
    if (failure !== 'cancelled') errorMessage = sheetText.failure(failure);
    return { ok: false, failure, detail: error.message };
  } finally {
    signal?.removeEventListener('abort', stopWaiting);
    await transport.close(errorMessage);
  }
}
