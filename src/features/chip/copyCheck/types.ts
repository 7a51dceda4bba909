import type { RandomBytes } from '../crypto/random';
import type { ChipFile } from '../files/chipFiles';
import type { SecurityObject } from '../files/securityObject';
import type { ChipSession } from '../reader/ChipSession';

/**
 * - `passed`: the chip holds the private half of a key that its issuer signed.
 * - `notProved`: the signed data offers a check, and the chip withheld the key or gave no right answer.
 * - `beyondPhone`: the check takes extended APDUs, and the phone itself says that it has none.
 * - `unknownKey`: the signed key is of a kind that this reader lacks.
 * - `notOffered`: the signed data holds no key.
 *
 * Only the first and the last verify a chip. In each of the others, it may be a copy.
 */
export type CopyCheck = 'passed' | 'notProved' | 'beyondPhone' | 'unknownKey' | 'notOffered';

/** An open chip whose security object has been read. */
export interface ChipUnderCheck {
  session: ChipSession;
  securityObject: SecurityObject;
  /** Null where the chip does not give the whole file. */
  readFile(file: ChipFile): Promise<Uint8Array | null>;
  /** Null too where the file is not the one that the security object covers. */
  readSignedGroup(name: 'chipKey' | 'securityInfos'): Promise<Uint8Array | null>;
  randomBytes: RandomBytes;
  phoneHasExtendedLengths: boolean;
}
