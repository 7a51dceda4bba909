import { PACE_OIDS } from '@/features/chip/access/paceOffers';
import { writeBer, writeOid } from '@/features/chip/ber/writeBer';
import { CARD_SECURITY_OID } from '@/features/chip/copyCheck/mappingProof';
import { CHIP_AUTHENTICATION_OIDS, CHIP_KEY_OIDS } from '@/features/chip/copyCheck/securityInfos';
import { protocolOid } from '@/features/chip/crypto/cipherSuites';
import { CHIP_FILES } from '@/features/chip/files/chipFiles';

import { integer, sequence, set } from '../issuer/der';
import {
  AGREEMENT_KEY,
  type AgreementKey,
  BRAINPOOL_256_ID,
  DOCUMENT_SIGNER_KEY,
  FORGER_KEY,
  testAgreementKey,
} from '../issuer/keys';
import { writeSignedData } from '../issuer/signedData';
import { certifySigner } from '../issuer/testIssuer';
import type { ChipBehaviour, KeyAgreementOffer, PaceInfo, SimulatedPassport } from '../types';

const PACE_VERSION = 2;
const CHIP_AUTHENTICATION_VERSION = 1;
const FIRST_CURVE_ID = 8;

function securityInfo(oid: string, required: Uint8Array, number?: number): Uint8Array {
  return sequence(writeOid(oid), required, ...(number === undefined ? [] : [integer(number)]));
}

function paceInfo({ parameterId, cipher, mappingKeyIn }: PaceInfo): Uint8Array {
  const generic = parameterId < FIRST_CURVE_ID ? PACE_OIDS.dh : PACE_OIDS.ecdh;
  const oid = protocolOid(mappingKeyIn ? PACE_OIDS.authenticating : generic, cipher);
  return securityInfo(oid, integer(PACE_VERSION), parameterId);
}

function keyInfo({ kind, publicKeyInfo }: AgreementKey, keyId?: number): Uint8Array {
  return securityInfo(CHIP_KEY_OIDS[kind], publicKeyInfo, keyId);
}

function keyAgreementInfos(offer: KeyAgreementOffer): Uint8Array[] {
  const { key = AGREEMENT_KEY, keyId, cipher, namesNoCipher } = offer;
  if (namesNoCipher) return [keyInfo(key, keyId)];
  const oid = protocolOid(CHIP_AUTHENTICATION_OIDS[key.kind], cipher);
  return [keyInfo(key, keyId), securityInfo(oid, integer(CHIP_AUTHENTICATION_VERSION), keyId)];
}

function mappingKeyInfos(pace: PaceInfo[], isCopy?: boolean): Uint8Array[] {
  return pace.map(({ parameterId }) => keyInfo(testAgreementKey(parameterId, isCopy), parameterId));
}

/** Null for a chip without PACE, which has no such file. */
export function writeCardAccess(behaviour: ChipBehaviour): Uint8Array | null {
  const { pace = [], otherPaceOids = [], hidesMapping } = behaviour;
  const infos = [
    ...otherPaceOids.map((oid) => securityInfo(oid, integer(PACE_VERSION), BRAINPOOL_256_ID)),
    ...pace.map((info) => paceInfo(hidesMapping ? { ...info, mappingKeyIn: undefined } : info)),
  ];
  return infos.length > 0 ? set(...infos) : null;
}

/** Null for a chip with neither PACE nor Chip Authentication. */
export function writeDg14({ pace = [], keyAgreement = [] }: ChipBehaviour): Uint8Array | null {
  const infos = [
    ...pace.map(paceInfo),
    ...mappingKeyInfos(pace.filter(({ mappingKeyIn }) => mappingKeyIn === 'DG14')),
    ...keyAgreement.flatMap(keyAgreementInfos),
  ];
  return infos.length > 0 ? writeBer(CHIP_FILES.securityInfos.tag, set(...infos)) : null;
}

/** Null for a chip without PACE-CAM. */
export function writeCardSecurity({ holder, behaviour }: SimulatedPassport): Uint8Array | null {
  const { pace = [], forgesCardSecurity, documentSigner = DOCUMENT_SIGNER_KEY } = behaviour;
  const authenticating = pace.filter(({ mappingKeyIn }) => mappingKeyIn);
  if (authenticating.length === 0) return null;

  const infos = set(...pace.map(paceInfo), ...mappingKeyInfos(authenticating, forgesCardSecurity));
  const key = forgesCardSecurity ? FORGER_KEY : documentSigner;
  const signer = certifySigner(holder.issuingCountry, 'Test document signer', key);
  return writeSignedData(CARD_SECURITY_OID, infos, signer);
}
