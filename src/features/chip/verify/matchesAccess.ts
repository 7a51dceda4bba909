import { type ChipAccess, compactNumber } from '../access/accessKey';
import { readChipMrz } from '../files/readHolder';

/** Whether DG1 has the number and dates that opened the chip, and so is that passport's data. */
export function matchesAccess(dg1: Uint8Array, access: ChipAccess): boolean {
  const { number, birthDate, expiryDate } = readChipMrz(dg1);
  return (
    compactNumber(number) === compactNumber(access.number) &&
    birthDate.replace(/-/g, '') === access.birthDate &&
    expiryDate.replace(/-/g, '') === access.expiryDate
  );
}
