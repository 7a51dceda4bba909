import {
  blankInput,
  documentTable,
  newDocument,
  placeNewDocument,
  suggestVisaKind,
  type TravelDocument,
} from '@/features/documents/headless';
import type { Holder } from '@/features/holders/headless';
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
    holderId: 'holder',
    number: `AB${100000 + documentsBuilt}`,
    surname: 'RAMAN',
    givenNames: 'MAYA',
    nationality: 'CAN',
    issuingCountry: 'CAN',
    birthDate: '1990-04-23',
    expiryDate: '2031-11-09',
  });
  const visaKind = changes.type === 'visa' ? suggestVisaKind(changes.visaCategory ?? null) : null;
  return { ...passport, visaKind, ...changes };
}

/** The holder of `aDocument()`. */
export function aHolder(changes: Partial<Holder> = {}): Holder {
  const { holderId: id, profileId, givenNames, surname, birthDate, nationality, sex } = aDocument();
  const person = { givenNames, surname, birthDate, nationality, sex };
  return { id, profileId, name: 'Maya', eesFirstDate: null, ...person, ...changes };
}

export function aProfile(changes: Partial<Profile> = {}): Profile {
  return { ...newProfile(sources, { name: 'Maya', relation: 'child' }), ...changes };
}

/** Stores a document past any cap, with its suggested holder in the first profile unless told. */
export async function storeDocument(
  { database }: Pick<Services, 'database'>,
  changes: Partial<TravelDocument> = {},
) {
  const [owner] = await listProfiles(database);
  const document = aDocument({ profileId: owner.id, ...changes });
  return database.transaction(async (sql) => {
    const placed = { ...document, ...(await placeNewDocument(sql, nodeRandom, document)) };
    await documentTable.put(sql, placed);
    return placed;
  });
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
