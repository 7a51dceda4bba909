import { suggestPassport, type TravelDocument } from '@/features/documents/headless';
import { newProfile } from '@/features/profiles/headless';
import { hasRoom } from '@/features/subscription/headless';
import type { IsoDate } from '@/lib/dates';
import { knownPeople } from '@/lib/people';
import type { Services } from '@/lib/services';

import type { DocumentRow, NewOwners, Wallet } from '../types';
import { isPlainlySomeoneElse } from './knownDocuments';

interface Owners {
  /** Grows as rows name people and profiles that the wallet lacks. */
  planned: NewOwners;
  /** `linked` is the passport or the replacement that the row names. */
  ownerOf(row: DocumentRow, linked?: TravelDocument): { profileId: string; holderId: string };
  likelyPassport(holderId: string, issuedOn: IsoDate | null): TravelDocument | undefined;
  add(document: TravelDocument): void;
}

/** Finds each new document its profile and its holder. */
export function planOwners(
  sources: Pick<Services, 'clock' | 'random'>,
  { documents, profiles, isPro }: Wallet,
  fallbackProfileId: string,
): Owners {
  const planned: NewOwners = { newProfiles: [], newHolders: [], refusedProfiles: [] };
  const profileIds = new Map(profiles.map(({ id, name }) => [name.toLowerCase(), id]));
  const people = knownPeople([]);
  const passports = new Map<string, TravelDocument[]>();

  function makeProfile(name: string): string {
    if (!hasRoom('profiles', profiles.length + planned.newProfiles.length, isPro)) {
      planned.refusedProfiles.push(name);
      return fallbackProfileId;
    }
    const profile = newProfile(sources, { name, relation: 'other' });
    planned.newProfiles.push(profile);
    return profile.id;
  }

  function profileIdFor(name: string): string {
    if (name === '') return fallbackProfileId;
    const id = profileIds.get(name.toLowerCase()) ?? makeProfile(name);
    profileIds.set(name.toLowerCase(), id);
    return id;
  }

  function makeHolder(profileId: string): string {
    const id = sources.random.id();
    planned.newHolders.push({ id, profileId, eesFirstDate: null });
    return id;
  }

  function add(document: TravelDocument): void {
    people.add(document);
    if (document.type !== 'passport') return;
    const held = passports.get(document.holderId) ?? [];
    held.push(document);
    passports.set(document.holderId, held);
  }

  documents.forEach(add);
  return {
    planned,
    add,
    ownerOf(row, linked) {
      const profileId = profileIdFor(row.profile);
      // Someone may copy an exported row, links and all, and type another name over it.
      if (linked?.profileId === profileId && !isPlainlySomeoneElse(row, linked)) {
        return { profileId, holderId: linked.holderId };
      }
      return { profileId, holderId: people.suggestHolder(row, profileId) ?? makeHolder(profileId) };
    },
    likelyPassport: (holderId, issuedOn) =>
      suggestPassport(passports.get(holderId) ?? [], issuedOn),
  };
}
