import { documentTable } from '@/features/documents/headless';
import { readAppLock } from '@/features/lock/headless';
import { listProfiles } from '@/features/profiles/headless';
import type { CatchUpStep } from '@/lib/catchUpStep';
import { countryName } from '@/lib/countries';
import type { Sql } from '@/lib/database';
import type { Services } from '@/lib/services';
import type { DocumentSummary, SummaryChoice } from '@/lib/services/voiceAndWatch';

import { heldDocuments } from '../utils/heldDocuments';

type Keeping = Pick<Services, 'voiceAndWatch' | 'secrets'>;

// The watch takes the summary as one message, and iOS refuses a large one whole.
const MOST_DOCUMENTS = 200;
const FIRST_CHOICE: SummaryChoice = { isOn: true, lockId: null };

export async function setSummaryOn(
  { voiceAndWatch, secrets }: Keeping,
  isOn: boolean,
): Promise<void> {
  const lock = await readAppLock(secrets);
  await voiceAndWatch.saveChoice({ isOn, lockId: lock?.id ?? null });
}

/** A lock that is newer than the choice turns it off, and it stays off if that lock goes. */
export async function settleSummaryChoice(services: Keeping): Promise<boolean> {
  const choice = (await services.voiceAndWatch.readChoice()) ?? FIRST_CHOICE;
  const lock = await readAppLock(services.secrets);
  if (lock === null || lock.id === choice.lockId) return choice.isOn;

  await setSummaryOn(services, false);
  return false;
}

async function summarise(sql: Sql): Promise<DocumentSummary[]> {
  // This runs after every write, so only the documents that it needs are read.
  const soonest = await documentTable.all(
    sql,
    'WHERE replacedById IS NULL ORDER BY expiryDate NULLS LAST, createdAt, rowid LIMIT ?',
    [MOST_DOCUMENTS],
  );
  return heldDocuments(soonest, await listProfiles(sql)).map(({ document, profile }) => ({
    id: document.id,
    person: profile.name,
    type: document.type,
    country: countryName(document.issuingCountry),
    expiryDate: document.expiryDate,
  }));
}

export const voiceAndWatchStep: CatchUpStep = {
  async run(services) {
    const { voiceAndWatch, database } = services;
    if (!voiceAndWatch.needsSummary) return;
    const isOn = await settleSummaryChoice(services);
    await voiceAndWatch.publish(isOn ? await summarise(database) : []);
  },
};
