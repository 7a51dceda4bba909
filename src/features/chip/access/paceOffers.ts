import { nullIfUnreadable } from '../ber/errors';
import { type BerNode, childrenOf, readBer } from '../ber/readBer';
import { readInteger, readOid } from '../ber/values';
import { CIPHER_SUITES, type CipherSuite } from '../crypto/cipherSuites';
import { findKeyGroup, type KeyGroup } from '../crypto/keyAgreement';

/** A PACEInfo that this reader can follow (ICAO 9303-11 §9.2.1). */
export interface PaceOffer {
  /** The bytes of the protocol's object identifier. */
  protocol: Uint8Array;
  parameterId: number;
  group: KeyGroup;
  suite: CipherSuite;
}

export type CipherName = keyof typeof CIPHER_SUITES;

const PACE_OID = '0.4.0.127.0.7.2.2.4';
const GENERIC_MAPPING_ARCS = { dh: 1, ecdh: 2 };
const CIPHERS_BY_ARC: CipherName[] = ['tripleDes', 'aes128', 'aes192', 'aes256'];

export function genericMappingOid(kind: KeyGroup['kind'], cipher: CipherName): string {
  return `${PACE_OID}.${GENERIC_MAPPING_ARCS[kind]}.${CIPHERS_BY_ARC.indexOf(cipher) + 1}`;
}

function readOffer(securityInfo: BerNode): PaceOffer | null {
  const [protocol, , parameter] = childrenOf(securityInfo, 3);
  const oid = readOid(protocol);
  const parameterId = Number(readInteger(parameter));
  const group = findKeyGroup(parameterId);
  if (!group) return null;
  const cipher = CIPHERS_BY_ARC.find((name) => genericMappingOid(group.kind, name) === oid);
  if (!cipher) return null;
  return { protocol: protocol.value, parameterId, group, suite: CIPHER_SUITES[cipher] };
}

/**
 * The generic-mapping offers in EF.CardAccess, which also lists other protocols. Curves come first:
 * their keys fit a short APDU, which every phone can send.
 */
export function readPaceOffers(cardAccess: Uint8Array): PaceOffer[] {
  const offers = childrenOf(readBer(cardAccess))
    .map((securityInfo) => nullIfUnreadable(() => readOffer(securityInfo)))
    .filter((offer) => offer !== null);
  return ['ecdh', 'dh'].flatMap((kind) => offers.filter(({ group }) => group.kind === kind));
}
