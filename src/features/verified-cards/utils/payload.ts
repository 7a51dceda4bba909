import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { VerifiedCard } from '../types';

// Any change to the payload voids every card, unless the old version can still be written too.
const PAYLOAD_VERSION = 1;
// Without DG14, so that a card holds when a later read of the same chip adds that file.
const PAYLOAD_FILES = ['DG1', 'DG15', 'DG2', 'SOD', 'portrait'];

function hashOf(bytes: Uint8Array): string {
  return bytesToHex(sha256(bytes));
}

/** SHA-256 of the payload in docs/verified-cards.md. The order of its keys is part of it. */
export function hashPayload(
  { issuedAt, facts }: Pick<VerifiedCard, 'issuedAt' | 'facts'>,
  files: Record<string, Uint8Array>,
): string {
  const { holder } = facts;
  const fileNames = PAYLOAD_FILES.filter((name) => name in files);
  const payload = {
    version: PAYLOAD_VERSION,
    issuedAt,
    readAt: facts.readAt,
    surname: holder.surname,
    givenNames: holder.givenNames,
    number: holder.number,
    issuingCountry: holder.issuingCountry,
    nationality: holder.nationality,
    birthDate: holder.birthDate,
    expiryDate: holder.expiryDate,
    issuer: facts.issuer,
    originalChip: facts.originalChip,
    files: Object.fromEntries(fileNames.map((name) => [name, hashOf(files[name])])),
  };
  return hashOf(utf8ToBytes(JSON.stringify(payload)));
}
