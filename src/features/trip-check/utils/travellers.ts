import { holderName, type TravelDocument } from '@/features/documents/headless';
import type { Profile } from '@/features/profiles/headless';
import { isSamePerson } from '@/features/visits/headless';
import { foldText } from '@/lib/text';

import type { Traveller } from '../types';

interface NamedDocument extends TravelDocument {
  firstName: string;
}

function withFirstName(document: TravelDocument): NamedDocument {
  return { ...document, firstName: foldText(document.givenNames).split(/[\s-]/)[0] };
}

/** Names tell apart twins, and a family whose birth dates were left out. */
function haveOneHolder(a: NamedDocument, b: NamedDocument): boolean {
  if (!isSamePerson(a, b)) return false;
  if (!a.firstName || !b.firstName || a.firstName === b.firstName) return true;
  // A dual national's two countries may each spell the name their own way.
  return a.issuingCountry !== b.issuingCountry && a.birthDate !== null && b.birthDate !== null;
}

/** One passport or ID card for each person. One with a birth date says best who that is. */
function findHolders(documents: NamedDocument[]): NamedDocument[] {
  const identities = documents
    .filter(
      ({ type, replacedById }) => (type === 'passport' || type === 'id_card') && !replacedById,
    )
    .sort((a, b) => Number(a.birthDate === null) - Number(b.birthDate === null));

  const holders: NamedDocument[] = [];
  for (const identity of identities) {
    if (!holders.some((holder) => haveOneHolder(holder, identity))) holders.push(identity);
  }
  return holders;
}

function possibleHolders(document: NamedDocument, holders: NamedDocument[]): NamedDocument[] {
  const byBirthDate = holders.filter((holder) => isSamePerson(holder, document));
  const byName = byBirthDate.filter((holder) => holder.firstName === document.firstName);
  return byName.length > 0 ? byName : byBirthDate;
}

/** One a profile, or one for each person where a family on Free shares a profile. */
export function listTravellers(profiles: Profile[], wallet: TravelDocument[]): Traveller[] {
  return profiles.flatMap(({ id, name }) => {
    const documents = wallet.filter(({ profileId }) => profileId === id).map(withFirstName);
    const holders = findHolders(documents);
    if (holders.length < 2) return { id, name, documents };

    const owners = documents.map((document) => possibleHolders(document, holders));
    return holders.map((holder) => ({
      id: holder.id,
      name: holderName(holder),
      documents: documents.filter((_, index) => owners[index].includes(holder)),
    }));
  });
}
