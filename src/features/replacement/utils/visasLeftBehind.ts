import { documentStatus, type TravelDocument } from '@/features/documents/headless';
import type { IsoDate } from '@/lib/dates';

/** For a visa that names no passport. `leftUseOn` is when the passport was lost or replaced. */
function couldBeOn(
  visa: TravelDocument,
  passport: TravelDocument,
  leftUseOn: IsoDate | null,
): boolean {
  const { issueDate, nationality } = visa;
  if (issueDate && leftUseOn && issueDate > leftUseOn) return false;
  if (issueDate && passport.issueDate && issueDate < passport.issueDate) return false;
  // A dual national's visa is in the passport whose nationality it names.
  if (nationality && passport.nationality && nationality !== passport.nationality) return false;
  return visa.holderId === passport.holderId && visa.passportEndedOn === null;
}

/** The unexpired visas that were, or may have been, issued on a lost or replaced passport. */
export function visasLeftBehind(
  passport: TravelDocument,
  wallet: TravelDocument[],
  today: IsoDate,
): TravelDocument[] {
  if (passport.type !== 'passport') return [];
  const newer = wallet.find(({ id }) => id === passport.replacedById);
  const leftUseOn = passport.lostOn ?? newer?.issueDate ?? null;

  return wallet
    .filter(({ type, replacedById, lostOn }) => type === 'visa' && !replacedById && !lostOn)
    .filter((visa) =>
      visa.passportId ? visa.passportId === passport.id : couldBeOn(visa, passport, leftUseOn),
    )
    .filter((visa) => documentStatus(visa.expiryDate, today) !== 'expired');
}
