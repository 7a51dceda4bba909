import { constructedTag, primitiveTag, TAG } from '@/features/chip/ber/tags';
import { writeBer, writeOid } from '@/features/chip/ber/writeBer';
import { CMS_OIDS } from '@/features/chip/pki/signedData';

import { algorithm, integer, octets, sequence, set, text, writeIndefinite } from './der';
import type { SigningKey } from './keys';

/** A key with its certificate, and the two ways to name that certificate. */
export interface Signer {
  key: SigningKey;
  certificate: Uint8Array;
  issuerAndSerialNumber: Uint8Array;
  keyId: Uint8Array;
}

export interface Envelope {
  indefiniteLengths?: boolean;
  namesSignerByKeyId?: boolean;
}

const SIGNING_TIME = '270101090000Z';

function attribute(oid: string, value: Uint8Array): Uint8Array {
  return sequence(writeOid(oid), set(value));
}

/** CMS SignedData (RFC 5652 §5). */
export function writeSignedData(
  contentType: string,
  content: Uint8Array,
  { key, certificate, issuerAndSerialNumber, keyId }: Signer,
  { indefiniteLengths, namesSignerByKeyId }: Envelope = {},
): Uint8Array {
  const attributes = [
    attribute(CMS_OIDS.contentType, writeOid(contentType)),
    attribute(CMS_OIDS.signingTime, text(TAG.utcTime, SIGNING_TIME)),
    attribute(CMS_OIDS.messageDigest, octets(key.hash.digest(content))),
  ];
  const signerInfo = sequence(
    integer(namesSignerByKeyId ? 3 : 1),
    namesSignerByKeyId ? writeBer(primitiveTag(0), keyId) : issuerAndSerialNumber,
    algorithm(key.hash.oid),
    writeBer(constructedTag(0), ...attributes),
    key.algorithm,
    octets(key.sign(set(...attributes))),
  );

  const wrap = indefiniteLengths ? writeIndefinite : writeBer;
  const carried = indefiniteLengths
    ? wrap(TAG.octetStringInParts, octets(content.subarray(0, 50)), octets(content.subarray(50)))
    : octets(content);
  const body = wrap(
    TAG.sequence,
    integer(3),
    set(algorithm(key.hash.oid)),
    wrap(TAG.sequence, writeOid(contentType), wrap(constructedTag(0), carried)),
    wrap(constructedTag(0), certificate),
    set(signerInfo),
  );
  return wrap(TAG.sequence, writeOid(CMS_OIDS.signedData), wrap(constructedTag(0), body));
}
