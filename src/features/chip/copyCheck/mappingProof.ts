import { equalBytes } from '@noble/curves/utils.js';

import { readSecurityInfos } from './securityInfos';
import type { ChipUnderCheck, CopyCheck } from './types';
import type { MappingProof } from '../access/pace';
import { nullIfUnreadable } from '../ber/errors';
import type { AgreementKey } from '../crypto/agreementKey';
import { CHIP_FILES } from '../files/chipFiles';
import type { SecurityObject } from '../files/securityObject';
import { readSignedData, signatureHolds } from '../pki/signedData';

export const CARD_SECURITY_OID = '0.4.0.127.0.7.3.2.1';

/** PACE-CAM (ICAO 9303-11 §4.4.3.5): only the key's holder can lead from it to the mapping key. */
export function provesKey({ factor, mappingKey, group }: MappingProof, key: AgreementKey): boolean {
  const isInGroup = key.group.kind === group.kind && key.group.order === group.order;
  if (!isInGroup || factor === 0n || factor >= group.order) return false;
  return equalBytes(group.multiply(key.element, factor), mappingKey);
}

/** EF.SOD has no hash of this file, so it counts only if the same key signed them both. */
function readSignedKeys(cardSecurity: Uint8Array, { signedData }: SecurityObject): AgreementKey[] {
  const file = readSignedData(cardSecurity);
  const isSigned =
    file.contentType === CARD_SECURITY_OID &&
    signatureHolds({ ...file, signer: signedData.signer });
  return isSigned ? readSecurityInfos(file.content).keys : [];
}

/** PACE-CAM with a key from EF.CardSecurity, for a chip whose DG14 does not repeat that key. */
export async function checkByCardSecurity(chip: ChipUnderCheck): Promise<CopyCheck> {
  const proof = chip.session.mappingProof;
  const file = proof && (await chip.readFile(CHIP_FILES.cardSecurity));
  if (!proof || !file) return 'notProved';

  const keys = nullIfUnreadable(() => readSignedKeys(file, chip.securityObject));
  return keys?.some((key) => provesKey(proof, key)) ? 'passed' : 'notProved';
}
