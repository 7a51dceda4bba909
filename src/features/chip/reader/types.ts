import type { ChipTransport } from '@/lib/services/chipTransport';

import type { ChipAccess } from '../access/accessKey';
import type { AccessProtocol } from '../access/gainAccess';
import type { CopyCheck } from '../copyCheck/types';
import type { RandomBytes } from '../crypto/random';
import type { ChipFiles } from '../files/chipFiles';

export type ChipStage =
  'searching' | 'unlocking' | 'details' | 'portrait' | 'checking' | 'reconnecting' | 'done';

export interface ChipProgress {
  stage: ChipStage;
  /** Of the whole read, from 0 to 1. It never goes back. */
  fraction: number;
}

/** `malformed` also covers a chip that opens only with a protocol that this reader lacks. */
export type ChipFailure =
  'notFound' | 'accessDenied' | 'connectionLost' | 'cancelled' | 'malformed';

/** The words on iOS's scanning sheet, which covers the app during a read. */
export interface SheetText {
  progress(progress: ChipProgress): string;
  failure(failure: Exclude<ChipFailure, 'cancelled'>): string;
}

export interface ReadChipOptions {
  transport: ChipTransport;
  randomBytes: RandomBytes;
  access: ChipAccess;
  sheetText: SheetText;
  onProgress?(progress: ChipProgress): void;
  signal?: AbortSignal;
}

/** What the chip gave. Nothing in it is to be believed until `checkChipFiles` finds it intact. */
export interface ChipRead {
  files: ChipFiles;
  protocol: AccessProtocol;
  copyCheck: CopyCheck;
}

/** `detail` names the cause in technical words. */
export type ChipReadResult =
  ({ ok: true } & ChipRead) | { ok: false; failure: ChipFailure; detail: string };
