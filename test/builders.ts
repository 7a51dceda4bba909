import {
  blankInput,
  documentTable,
  newDocument,
  type TravelDocument,
} from '@/features/documents/headless';
import { listProfiles, newProfile, type Profile, profileTable } from '@/features/profiles/headless';
import type { Services } from '@/lib/services';

import { nodeRandom } from './fakes/security';
import { FakeClock } from './fakes/system';

const sources = { clock: new FakeClock(), random: nodeRandom };
let documentsBuilt = 0;

/** Maya Raman's Canadian passport, valid until 9 November 2031, each with its own number. */
export function aDocument(changes: Partial<TravelDocument> = {}): TravelDocument {
  documentsBuilt += 1;
  const passport = newDocument(sources, {
    ...blankInput('profile'),
    number: `AB${100000 + documentsBuilt}`,
    surname: 'RAMAN',
    givenNames: 'MAYA',
    nationality: 'CAN',
    issuingCountry: 'CAN',
    birthDate: '1990-04-23',
    expiryDate: '2031-11-09',
  });
  return { ...passport, ...changes };
}

export function aProfile(changes: Partial<Profile> = {}): Profile {
  return { ...newProfile(sources, { name: 'Maya', relation: 'child' }), ...changes };
}

/** Stores a document past any cap, in the first profile unless another is given. */
export async function storeDocument(
  { database }: Pick<Services, 'database'>,
  changes: Partial<TravelDocument> = {},
) {
  const [owner] = await listProfiles(database);
  const document = aDocument({ profileId: owner.id, ...changes });
  await documentTable.put(database, document);
  return document;
}

export async function storeDocuments(services: Pick<Services, 'database'>, count: number) {
  return Promise.all(Array.from({ length: count }, () => storeDocument(services)));
}

/** Stores a profile past any cap. */
export async function storeProfile(
  { database }: Pick<Services, 'database'>,
  changes: Partial<Profile> = {},
) {
  const profile = aProfile(changes);
  await profileTable.put(database, profile);
  return profile;
}
