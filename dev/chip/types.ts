import type { CipherName } from '@/features/chip/crypto/cipherSuites';

import type { AgreementKey, ChipKey, SigningKey } from './issuer/keys';
import type { Envelope } from './issuer/signedData';

/** Dates are YYMMDD. */
export interface Holder {
  number: string;
  surname: string;
  givenNames: string;
  nationality: string;
  issuingCountry: string;
  birthDate: string;
  expiryDate: string;
  sex: string | null;
}

export interface PaceInfo {
  parameterId: number;
  cipher: CipherName;
  /** Makes it PACE-CAM. EF.CardSecurity always has the key, and DG14 may repeat it. */
  mappingKeyIn?: 'DG14' | 'EF.CardSecurity';
}

/** A key in DG14 for Chip Authentication. */
export interface KeyAgreementOffer {
  /** The test key on brainpoolP256r1, unless another is given. */
  key?: AgreementKey;
  cipher: CipherName;
  keyId?: number;
  /** DG14 does not say which cipher it is, as in French passports. */
  namesNoCipher?: boolean;
  takesOnly?: 'keyAgreementTemplate' | 'generalAuthenticate';
  /** The chip keeps this key for official terminals. */
  isLocked?: boolean;
}

/** How a chip differs from a plain one, which has BAC, a JPEG portrait and its own key. */
export interface ChipBehaviour extends Envelope {
  pace?: PaceInfo[];
  /** More PACE protocols to list in EF.CardAccess, which the chip does not go on to perform. */
  otherPaceOids?: string[];
  refusesBac?: boolean;
  needsParameterId?: boolean;
  secretStartsWithZero?: boolean;
  /** It belongs to another passport, so the holder's details do not open it. */
  wrongKey?: boolean;

  /** Longer reads get this status. A bare one comes unprotected, and ends the session. */
  readLimit?: { length: number; status: number; bare?: boolean };
  warnsAtEndOfFile?: boolean;
  link?: 'absent' | 'dropsOnce' | 'dropsForGood';

  /** What DG1 says in place of the holder's details, which still open the chip. */
  details?: Partial<Holder>;
  portrait?: Uint8Array;
  portraitWrapper?: '19794' | '39794';
  /** Data groups that the security object covers and the chip does not have. */
  missingGroups?: number[];
  /** A data group in which one byte was changed after signing. */
  alteredGroup?: number;

  documentSigner?: SigningKey;
  /** Null for a passport without Active Authentication. */
  chipKey?: ChipKey | null;
  keyAgreement?: KeyAgreementOffer[];
  /** It has a genuine chip's files and not that chip's private key. */
  copied?: boolean;
  /** It answers 6D00 to the commands of Active and Chip Authentication. */
  refusesCopyCheck?: boolean;
  /** Its EF.CardAccess offers generic mapping in place of PACE-CAM. */
  hidesMapping?: boolean;
  /** Its EF.CardSecurity holds a copy's key, under a forger's signature. */
  forgesCardSecurity?: boolean;

  /** The phone that reads it has no extended APDUs, as some Android phones do not. */
  phoneHasOnlyShortLengths?: boolean;
}

export interface SimulatedPassport {
  holder: Holder;
  behaviour: ChipBehaviour;
}
