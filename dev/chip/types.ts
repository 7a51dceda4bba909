import type { CipherName } from '@/features/chip/access/paceOffers';

import type { ChipKey, SigningKey } from './issuer/keys';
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
  /** It has a genuine chip's files and not that chip's private key. */
  copied?: boolean;
}

export interface SimulatedPassport {
  holder: Holder;
  behaviour: ChipBehaviour;
}
