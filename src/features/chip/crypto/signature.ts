import { verifyEcdsa } from './ecdsa';
import { findSignatureHash, type Hash, HASHES, readHash } from './hashes';
import { KEY_OIDS, type PublicKey } from './publicKey';
import { type PssParameters, verifyPkcs1, verifyPss } from './rsa';
import { UnsupportedError } from '../ber/errors';
import { type BerNode, expectTag, findChild, readBer } from '../ber/readBer';
import { constructedTag, TAG } from '../ber/tags';
import { type Algorithm, readAlgorithm, readInteger } from '../ber/values';

export interface SignedMessage {
  message: Uint8Array;
  algorithm: Algorithm;
  signature: Uint8Array;
  /** For a CMS signer, whose algorithm may name only the kind of key. */
  signerHash?: Hash;
}

const DEFAULT_SALT_LENGTH = 20;

/** RFC 4055 §3.1. Each field may be left out, and then stands for SHA-1's value. */
function readPssParameters(parameters: BerNode | undefined): PssParameters {
  const [hash, mask, saltLength] = [0, 1, 2].map((number) => {
    const field = parameters && findChild(parameters, constructedTag(number));
    return field && readBer(field.value);
  });
  const maskHash = mask && expectTag(readAlgorithm(mask).parameters, TAG.sequence);
  return {
    hash: hash ? readHash(hash) : HASHES.sha1,
    maskHash: maskHash ? readHash(maskHash) : HASHES.sha1,
    saltLength: saltLength ? Number(readInteger(saltLength)) : DEFAULT_SALT_LENGTH,
  };
}

export function verifySignature(key: PublicKey, signed: SignedMessage): boolean {
  const { message, signature, signerHash } = signed;
  const { oid, parameters } = signed.algorithm;
  if (oid === KEY_OIDS.rsaPss) {
    return key.kind === 'rsa' && verifyPss(key, readPssParameters(parameters), message, signature);
  }

  const hash = oid === KEY_OIDS[key.kind] ? signerHash : findSignatureHash(oid);
  if (!hash) throw new UnsupportedError(`Signature algorithm ${oid} is not supported.`);
  return key.kind === 'rsa'
    ? verifyPkcs1(key, hash, message, signature)
    : verifyEcdsa(key, hash, message, signature);
}
