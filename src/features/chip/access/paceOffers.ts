import { nullIfUnreadable } from '../ber/errors';
import { type BerNode, childrenOf, readBer } from '../ber/readBer';
import { readInteger, readOid } from '../ber/values';
import { CIPHER_NAMES, CIPHER_SUITES, type CipherSuite, protocolOid } from '../crypto/cipherSuites';
import { findKeyGroup, type KeyGroup } from '../crypto/keyAgreement';

/** A PACEInfo that this reader can follow (ICAO 9303-11 §9.2.1). */
export interface PaceOffer {
  /** The bytes of the protocol's object identifier. */
  protocol: Uint8Array;
  parameterId: number;
  group: KeyGroup;
  suite: CipherSuite;
  /** PACE-CAM: generic mapping, after which the chip proves that it is the original. */
  authenticatesChip: boolean;
}

/** Generic mapping in each kind of group, and Chip Authentication Mapping. */
export const PACE_OIDS = {
  dh: '0.4.0.127.0.7.2.2.4.1',
  ecdh: '0.4.0.127.0.7.2.2.4.2',
  authenticating: '0.4.0.127.0.7.2.2.4.6',
};

function readOffer(securityInfo: BerNode): PaceOffer | null {
  const [protocol, , parameter] = childrenOf(securityInfo, 3);
  const oid = readOid(protocol);
  const parameterId = Number(readInteger(parameter));
  const group = findKeyGroup(parameterId);
  if (!group) return null;

  const authenticatesChip = oid.startsWith(`${PACE_OIDS.authenticating}.`);
  const kindOid = PACE_OIDS[authenticatesChip ? 'authenticating' : group.kind];
  const cipher = CIPHER_NAMES.find((name) => protocolOid(kindOid, name) === oid);
  if (!cipher) return null;
  const suite = CIPHER_SUITES[cipher];
  return { protocol: protocol.value, parameterId, group, suite, authenticatesChip };
}

/** PACE-CAM brings a copy check with it, and a curve's keys fit the short APDUs of every phone. */
function rank({ authenticatesChip, group }: PaceOffer): number {
  if (authenticatesChip) return 0;
  return group.kind === 'ecdh' ? 1 : 2;
}

/** The offers in EF.CardAccess, which also lists other protocols. The best comes first. */
export function readPaceOffers(cardAccess: Uint8Array): PaceOffer[] {
  return childrenOf(readBer(cardAccess))
    .map((securityInfo) => nullIfUnreadable(() => readOffer(securityInfo)))
    .filter((offer) => offer !== null)
    .sort((a, b) => rank(a) - rank(b));
}
