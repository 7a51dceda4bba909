import { equalBytes } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { UserError } from '@/lib/errors';

import { strings } from '../strings';
import { parseRecoveryKey } from './recoveryKey';

const MAGIC = utf8ToBytes('STAMPFOLD');
const FORMAT_VERSION = 1;
const KEY_BYTES = 32;
// These tell a wrong key from a damaged file.
const KEY_CHECK_BYTES = 8;

export const SALT_BYTES = 16;
export const HEADER_BYTES = MAGIC.length + 1 + SALT_BYTES + KEY_CHECK_BYTES;

/** A backup's plain first bytes, and the key of the frames that follow them. */
export interface Sealing {
  header: Uint8Array;
  key: Uint8Array;
}

export function sealingFor(recoveryKey: string, salt: Uint8Array): Sealing {
  const purpose = utf8ToBytes('stampfold backup');
  const derived = hkdf(
    sha256,
    parseRecoveryKey(recoveryKey),
    salt,
    purpose,
    KEY_BYTES + KEY_CHECK_BYTES,
  );
  return {
    header: concatBytes(MAGIC, Uint8Array.of(FORMAT_VERSION), salt, derived.slice(KEY_BYTES)),
    key: derived.slice(0, KEY_BYTES),
  };
}

/** Refuses what can be refused before a key is asked for. */
export function checkHeader(header: Uint8Array): void {
  if (!equalBytes(header.slice(0, MAGIC.length), MAGIC)) throw new UserError(strings.notABackup);
  if (header[MAGIC.length] > FORMAT_VERSION) throw new UserError(strings.newer);
  if (header.length < HEADER_BYTES) throw new UserError(strings.damaged);
}

export function unlockHeader(header: Uint8Array, recoveryKey: string): Sealing {
  const sealing = sealingFor(recoveryKey, header.slice(MAGIC.length + 1, -KEY_CHECK_BYTES));
  if (!equalBytes(sealing.header, header)) throw new UserError(strings.wrongKey);
  return sealing;
}
