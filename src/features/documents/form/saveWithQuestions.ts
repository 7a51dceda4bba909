import { holderName } from '@/features/holders';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import { confirm } from '@/shared/components';

import { addDocument, editDocument, mergeIntoDocument } from '../services/documentStorage';
import { strings } from '../strings';
import type { DocumentFields, DocumentInput, TravelDocument } from '../types';
import { describeChanges } from '../utils/changes';
import { findDuplicate, mergedDocument } from '../utils/duplicates';
import { TYPE_NOUNS } from '../utils/labels';
import { losesVerification } from '../utils/records';

async function mayUnverify(document: TravelDocument, changed: DocumentFields): Promise<boolean> {
  if (!losesVerification(document, changed)) return true;
  return confirm({
    title: strings.resetTitle,
    message: strings.resetMessage,
    confirmLabel: strings.saveAnyway,
  });
}

async function mayChangeType(document: TravelDocument, changed: DocumentFields): Promise<boolean> {
  if (document.type !== 'visa' || changed.type === 'visa') return true;
  return confirm({
    title: strings.notVisaTitle,
    message: strings.notVisaMessage,
    confirmLabel: strings.saveAnyway,
  });
}

function wantsUpdate(existing: TravelDocument, merged: DocumentFields): Promise<boolean> {
  const lead = strings.duplicateMessage(TYPE_NOUNS[existing.type], holderName(existing));
  const changes = describeChanges(existing, merged).join('\n');
  return confirm({
    title: strings.duplicateTitle,
    message: changes === '' ? lead : `${lead}\n\n${changes}`,
    confirmLabel: strings.duplicateConfirm,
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

  const merged = mergedDocument(existing, input, services.clock.now());
  if (!(await wantsUpdate(existing, merged))) return null;
  if (!(await mayUnverify(existing, merged))) return null;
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

  if (!(await mayChangeType(document, input))) return null;
  if (!(await mayUnverify(document, input))) return null;
  return editDocument(services, document.id, input);
}
