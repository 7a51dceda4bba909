import {
  addDocument,
  addInPlaceOf,
  bySoonestExpiry,
  couldRenew,
  type DocumentInput,
  documentNoun,
  identify,
  type TravelDocument,
} from '@/features/documents/headless';
import { firstName, suggestHolder } from '@/features/holders/headless';
import { hasRoom, NeedsProError, readIsPro } from '@/features/subscription/headless';
import { deletionWarning, readTravellers } from '@/features/visits/headless';
import type { Services } from '@/lib/services';
import { confirm } from '@/shared/components';

import { strings } from '../strings';

async function confirmDeleting(
  { database, clock }: Services,
  older: TravelDocument,
): Promise<boolean> {
  const travellers = await readTravellers(database);
  const traveller = travellers.find(({ holder }) => holder.id === older.holderId);
  const visitsWarning = traveller && deletionWarning(traveller, older, clock.today());
  return confirm({
    title: strings.makeRoom.title(firstName(older), documentNoun(older)),
    message: [identify(older), strings.makeRoom.message, visitsWarning]
      .filter(Boolean)
      .join('\n\n'),
    confirmLabel: strings.makeRoom.confirm,
    isDestructive: true,
  });
}

/** In a full wallet, a renewed document can take the old one's place. Null if that is declined. */
export async function addMakingRoom(
  services: Services,
  wallet: TravelDocument[],
  input: DocumentInput,
): Promise<TravelDocument | null> {
  const { database } = services;
  if (hasRoom('documents', wallet.length, await readIsPro(database))) {
    return addDocument(services, input);
  }

  const holderId = input.holderId ?? (await suggestHolder(database, input, input.profileId));
  const [older] = wallet
    .filter((document) => couldRenew(document, { ...input, holderId }))
    .sort(bySoonestExpiry);
  if (!older) throw new NeedsProError('documents');

  return (await confirmDeleting(services, older)) ? addInPlaceOf(services, older.id, input) : null;
}
