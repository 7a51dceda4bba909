import { PACE_OIDS } from '../access/paceOffers';
import { nullIfUnreadable } from '../ber/errors';
import { type BerNode, childrenOf, readBer } from '../ber/readBer';
import { readInteger, readOid } from '../ber/values';
import { type AgreementKey, readAgreementKey } from '../crypto/agreementKey';
import { CIPHER_NAMES, type CipherName, protocolOid } from '../crypto/cipherSuites';

/** A key that a chip proves itself with by agreeing on a secret (ICAO 9303-11 §9.2.6). */
export interface ChipKey extends AgreementKey {
  /** Only a chip with several keys has to number them. */
  id: bigint | undefined;
  /** The ciphers that Chip Authentication may use with this key. */
  ciphers: CipherName[];
}

export interface SecurityInfos {
  /** Those that this reader can use. */
  keys: ChipKey[];
  hasUnknownKey: boolean;
  offersMapping: boolean;
}

interface SecurityInfo {
  oid: string;
  required: BerNode;
  optional: BerNode | undefined;
}

export const CHIP_KEY_OIDS = { dh: '0.4.0.127.0.7.2.2.1.1', ecdh: '0.4.0.127.0.7.2.2.1.2' };
export const CHIP_AUTHENTICATION_OIDS = {
  dh: '0.4.0.127.0.7.2.2.3.1',
  ecdh: '0.4.0.127.0.7.2.2.3.2',
};

function readInfo(node: BerNode): SecurityInfo {
  const [protocol, required, optional] = childrenOf(node, 2);
  return { oid: readOid(protocol), required, optional };
}

function keyIdOf({ optional }: SecurityInfo): bigint | undefined {
  return optional && readInteger(optional);
}

function readKey(keyInfo: SecurityInfo, infos: SecurityInfo[]): ChipKey {
  const key = readAgreementKey(keyInfo.required);
  const id = keyIdOf(keyInfo);
  const named = CIPHER_NAMES.filter((cipher) =>
    infos
      .filter(({ oid }) => oid === protocolOid(CHIP_AUTHENTICATION_OIDS[key.group.kind], cipher))
      .map(keyIdOf)
      .some((namedId) => namedId === undefined || id === undefined || namedId === id),
  );
  // French passports, among others, name no cipher. Nearly all of those use 3DES, which is first.
  return { ...key, id, ciphers: named.length > 0 ? named : CIPHER_NAMES };
}

/** What the SecurityInfos (§9.2) in DG14 or EF.CardSecurity say of copy checks. */
export function readSecurityInfos(bytes: Uint8Array): SecurityInfos {
  const infos = childrenOf(readBer(bytes)).flatMap(
    (node) => nullIfUnreadable(() => readInfo(node)) ?? [],
  );
  const keys = infos
    .filter(({ oid }) => Object.values(CHIP_KEY_OIDS).includes(oid))
    .map((keyInfo) => nullIfUnreadable(() => readKey(keyInfo, infos)));
  return {
    keys: keys.filter((key) => key !== null),
    hasUnknownKey: keys.includes(null),
    offersMapping: infos.some(({ oid }) => oid.startsWith(`${PACE_OIDS.authenticating}.`)),
  };
}
