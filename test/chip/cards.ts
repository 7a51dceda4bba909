import { readKeptFiles } from '@/features/chip/headless';
import { keepRead } from '@/features/chip/services/keepRead';
import type { ChipFacts } from '@/features/chip/types';
import type { TravelDocument } from '@/features/documents/headless';
import { issueCard, openCard } from '@/features/verified-cards/services/cardStorage';
import { hashPayload } from '@/features/verified-cards/utils/payload';
import type { ChipBehaviour } from '@dev/chip';

import { storeDocument } from '../builders';
import type { TestServices } from '../services';
import { goodReadOf, storedDocument, storeVerifiedPassport } from './wallet';

export async function storePassportWithCard(
  services: TestServices,
  changes: Partial<TravelDocument> = {},
  behaviour: ChipBehaviour = {},
) {
  const passport = await storeVerifiedPassport(services, changes, behaviour);
  await issueCard(services, passport.id);
  return passport;
}

export async function voidReasonOf(services: TestServices, { id }: TravelDocument) {
  return (await openCard(services, id))!.voidReason;
}

interface FirstReleaseCard {
  record?: Partial<TravelDocument>;
  behaviour?: ChipBehaviour;
  originalChip: 'passed' | 'notOffered' | 'notChecked';
  holder?: Partial<ChipFacts['holder']>;
}

/** A read and its card as release 1.0 kept them, which was without DG14. */
export async function storeFirstReleaseCard(
  services: TestServices,
  { record, behaviour, originalChip, holder }: FirstReleaseCard,
) {
  const read = await goodReadOf(services, await storeDocument(services, record), behaviour);
  const { id } = read.passport;
  const facts = { ...read.facts, originalChip, holder: { ...read.facts.holder, ...holder } };
  delete read.files.dataGroups[14];
  await keepRead(services, { ...read, facts });

  const issuedAt = facts.readAt;
  const files = { ...(await readKeptFiles(services, id)), portrait: read.portrait! };
  await services.database.run("INSERT INTO verifiedCards VALUES ('card', ?, ?, ?, ?, 'ivory', 0)", [
    id,
    issuedAt,
    hashPayload({ issuedAt, facts }, files),
    JSON.stringify(facts),
  ]);
  return storedDocument(services, id);
}
