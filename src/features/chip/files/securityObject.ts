import { equalBytes } from '@noble/curves/utils.js';

import { CHIP_FILES, openFile } from './chipFiles';
import { ChipDataError } from '../ber/errors';
import { childrenOf, readBer } from '../ber/readBer';
import { readInteger, readOctets } from '../ber/values';
import { type Hash, readHash } from '../crypto/hashes';
import { readSignedData, type SignedData } from '../pki/signedData';

/** EF.SOD, the issuer's signed list of the data groups' hashes (ICAO 9303-10 §4.6.2). */
export interface SecurityObject {
  signedData: SignedData;
  hash: Hash;
  digests: Map<number, Uint8Array>;
}

export function readSecurityObject(sod: Uint8Array): SecurityObject {
  const signedData = readSignedData(openFile(CHIP_FILES.sod, sod).value);
  const [, algorithm, entries] = childrenOf(readBer(signedData.content), 3);

  const digests = new Map<number, Uint8Array>();
  for (const entry of childrenOf(entries)) {
    const [number, digest] = childrenOf(entry, 2);
    const group = Number(readInteger(number));
    if (digests.has(group)) throw new ChipDataError(`EF.SOD lists DG${group} twice.`);
    digests.set(group, readOctets(digest));
  }
  return { signedData, hash: readHash(algorithm), digests };
}

/** Whether these bytes are the data group that the security object lists under this number. */
export function covers(
  { hash, digests }: SecurityObject,
  group: number,
  bytes: Uint8Array,
): boolean {
  const digest = digests.get(group);
  return digest !== undefined && equalBytes(digest, hash.digest(bytes));
}
