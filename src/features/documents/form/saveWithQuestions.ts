import type { Services } from '@/lib/services';
import { confirm } from '@/shared/components';
import { UserError } from '@/shared/errors';

import { addDocument, editDocument, mergeIntoDocument } from '../services/documentStorage';
import { strings } from '../strings';
import type { DocumentFields, DocumentInput, TravelDocument } from '../types';
import { findDuplicate, mergedDocument } from '../utils/duplicates';
import { holderName, TYPE_NOUNS } from '../utils/labels';
import { losesVerification } from '../utils/records';

async function mayChange(document: TravelDocument, changed: DocumentFields): Promise<boolean> {
  if (!losesVerification(document, changed)) return true;
  return confirm({
    title: strings.resetTitle,
    message: strings.resetMessage,
    confirmLabel: strings.resetConfirm,
  });
}

/** Adds the document, or offers to update its duplicate. Gives null when the user declines. */
export async function saveReviewed(
  services: Services,
  wallet: TravelDocument[],
  input: DocumentInput,
): Promise<TravelDocument | null> {
  const existing = findDuplicate(wallet, input);
  if (!existing) return addDocument(services, input);

  const wantsUpdate = await confirm({
    title: strings.duplicateTitle,
    message: strings.duplicateMessage(TYPE_NOUNS[existing.type], holderName(existing)),
    confirmLabel: strings.duplicateConfirm,
  });
  const merged = mergedDocument(existing, input, services.clock.now());
  if (!wantsUpdate || !(await mayChange(existing, merged))) return null;
  return mergeIntoDocument(services, existing.id, input);
}

/** Gives null when the user would rather keep the chip verification. */
export async function saveEdited(
  services: Services,
  wallet: TravelDocument[],
  document: TravelDocument,
  input: DocumentInput,
): Promise<TravelDocument | null> {
  const others = wallet.filter(({ id }) => id !== document.id);
  const duplicate = findDuplicate(others, input);
  if (duplicate) throw new UserError(strings.numberTaken(holderName(duplicate)));

  if (!(await mayChange(document, input))) return null;
  return editDocument(services, document.id, input);
}
