import { p256 } from '@noble/curves/nist.js';
import { asciiToBytes, bytesToNumberBE } from '@noble/curves/utils.js';

import { writeOid } from '@/features/chip/ber/writeBer';
import { GROUP_OIDS } from '@/features/chip/crypto/agreementKey';
import { type Hash, HASHES } from '@/features/chip/crypto/hashes';
import { findKeyGroup } from '@/features/chip/crypto/keyAgreement';
import { KEY_OIDS } from '@/features/chip/crypto/publicKey';

import { algorithm, bits, integer, sequence } from './der';

/** A chip's own key, which signs the challenge of Active Authentication. */
export interface ChipKey {
  publicKeyInfo: Uint8Array;
  sign(message: Uint8Array): Uint8Array;
}

/** An issuer's key, with the AlgorithmIdentifier of its signatures. */
export interface SigningKey extends ChipKey {
  algorithm: Uint8Array;
  hash: Hash;
}

/** A chip's own key for Chip Authentication. */
export interface AgreementKey {
  kind: 'dh' | 'ecdh';
  publicKeyInfo: Uint8Array;
  /** The secret that it shares with the reader's public key. */
  agree(readerKey: Uint8Array): Uint8Array;
}

export const BRAINPOOL_256_ID = 13;
const P256_OID = '1.2.840.10045.3.1.7';

/** Derived from its name, so it is the same everywhere and no secret at all. */
function testSecret(name: string): Uint8Array {
  return HASHES.sha256.digest(asciiToBytes(`Stampfold test key: ${name}`));
}

function testKey(name: string, format: 'der' | 'compact'): SigningKey {
  const secret = testSecret(name);
  const point = p256.getPublicKey(secret, false);
  return {
    publicKeyInfo: sequence(algorithm(KEY_OIDS.ec, writeOid(P256_OID)), bits(point)),
    algorithm: algorithm(HASHES.sha256.signatureOids.ecdsa),
    hash: HASHES.sha256,
    sign: (message) => p256.sign(message, secret, { format, lowS: false }),
  };
}

/** A key on the standardized curve with this number. A copy has one of its own. */
export function testAgreementKey(
  parameterId: number,
  isCopy?: boolean,
): AgreementKey & { privateKey: bigint } {
  const group = findKeyGroup(parameterId);
  if (group?.kind !== 'ecdh') throw new Error(`${parameterId} is not the number of a curve.`);
  const privateKey = bytesToNumberBE(testSecret(isCopy ? 'copied chip' : 'chip')) % group.order;
  const point = group.multiply(group.generator, privateKey);
  return {
    kind: group.kind,
    privateKey,
    publicKeyInfo: sequence(algorithm(GROUP_OIDS.standardized, integer(parameterId)), bits(point)),
    agree: (readerKey) => group.toSecret(group.multiply(readerKey, privateKey)),
  };
}

export const AUTHORITY_KEY = testKey('authority', 'der');
export const DOCUMENT_SIGNER_KEY = testKey('document signer', 'der');
export const LIST_SIGNER_KEY = testKey('master list signer', 'der');
export const FORGER_KEY = testKey('forger', 'der');
export const CHIP_KEY: ChipKey = testKey('chip', 'compact');
export const COPIED_CHIP_KEY: ChipKey = testKey('copied chip', 'compact');
export const AGREEMENT_KEY: AgreementKey = testAgreementKey(BRAINPOOL_256_ID);
