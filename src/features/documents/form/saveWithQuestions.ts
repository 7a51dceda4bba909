import { firstName, holderName } from '@/features/holders/headless';
import { profileTable } from '@/features/profiles';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { confirm } from '@/shared/components';
import { parseOrRefuse } from '@/shared/schemas';

import { documentFieldsSchema } from '../schema';
import { editDocument } from '../services/documentStorage';
import { strings } from '../strings';
import type { DocumentChanges, DocumentFields, DocumentInput, TravelDocument } from '../types';
import { findDuplicate } from '../utils/duplicates';
import { losesVerification } from '../utils/records';

async function mayUnverify(stored: TravelDocument, changed: DocumentFields): Promise<boolean> {
  if (!losesVerification(stored, changed)) return true;
  return confirm({
    title: strings.resetTitle,
    message: strings.resetMessage(holderName(stored)),
    confirmLabel: strings.saveAnyway,
  });
}

async function mayChangeType(stored: TravelDocument, changed: DocumentFields): Promise<boolean> {
  if (stored.type !== 'visa' || changed.type === 'visa') return true;
  return confirm({
    title: strings.notVisaTitle,
    message: strings.notVisaMessage(holderName(stored)),
    confirmLabel: strings.saveAnyway,
  });
}

/** Another profile takes the whole person, which someone who meant one document would not expect. */
async function mayMoveHolder(
  { database }: Services,
  wallet: TravelDocument[],
  stored: TravelDocument,
  { holderId, profileId }: DocumentInput,
): Promise<boolean> {
  const count = wallet.filter((document) => document.holderId === stored.holderId).length;
  if (holderId !== stored.holderId || profileId === stored.profileId || count === 1) return true;

  const profile = await profileTable.find(database, profileId);
  return confirm({
    title: strings.moveTitle(firstName(stored), profile?.name ?? ''),
    message: strings.moveMessage(count),
    confirmLabel: strings.moveConfirm,
  });
}

/** Gives null when the user thinks better of it. */
export async function saveChanges(
  services: Services,
  wallet: TravelDocument[],
  stored: TravelDocument,
  changes: DocumentChanges,
): Promise<TravelDocument | null> {
  const changed = { ...stored, ...changes };
  // Taking only some of a duplicate's dates can put them out of order.
  parseOrRefuse(documentFieldsSchema, changed);

  const others = wallet.filter(({ id }) => id !== stored.id);
  const duplicate = findDuplicate(others, changed);
  if (duplicate) throw new UserError(strings.numberTaken(holderName(duplicate)));

  if (!(await mayChangeType(stored, changed))) return null;
  if (!(await mayUnverify(stored, changed))) return null;
  if (!(await mayMoveHolder(services, wallet, stored, changed))) return null;
  return editDocument(services, stored.id, changes);
}
