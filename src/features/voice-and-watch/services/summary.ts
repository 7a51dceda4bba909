import { listDocuments } from '@/features/documents/headless';
import { listHolders } from '@/features/holders/headless';
import { readAppLock } from '@/features/lock/headless';
import { listProfiles } from '@/features/profiles/headless';
import type { CatchUpStep } from '@/lib/catchUpStep';
import { countryName } from '@/lib/countries';
import type { Sql } from '@/lib/database';
import { definePhoneSetting } from '@/lib/phoneSettings';
import type { Services } from '@/lib/services';
import type { DocumentSummary } from '@/lib/services/voiceAndWatch';

import { heldDocuments } from '../utils/heldDocuments';

// The watch takes the summary as one message, and iOS refuses a large one whole.
const MOST_DOCUMENTS = 200;

/** Null while it is off. `lockId` is the app lock that was on when the user agreed, if any. */
const consent = definePhoneSetting<{ lockId: string | null } | null>('voiceAndWatch', null);

export async function setSummaryOn({ secrets }: Services, isOn: boolean): Promise<void> {
  const lock = await readAppLock(secrets);
  await consent.write(secrets, isOn ? { lockId: lock?.id ?? null } : null);
}

/** A lock that is newer than the consent ends it, and it stays off if that lock goes. */
export async function checkSummaryOn({ secrets }: Services): Promise<boolean> {
  const given = await consent.read(secrets);
  if (!given) return false;
  const lock = await readAppLock(secrets);
  if (lock === null || lock.id === given.lockId) return true;

  await consent.write(secrets, null);
  return false;
}

async function summarise(sql: Sql): Promise<DocumentSummary[]> {
  const held = heldDocuments(
    await listDocuments(sql),
    await listHolders(sql),
    await listProfiles(sql),
  );
  return held.slice(0, MOST_DOCUMENTS).map(({ document, holder }) => ({
    id: document.id,
    person: holder.name,
    type: document.type,
    country: countryName(document.issuingCountry),
    expiryDate: document.expiryDate,
  }));
}

export const voiceAndWatchStep: CatchUpStep = {
  async run(services) {
    const { voiceAndWatch, database } = services;
    if (!voiceAndWatch.needsSummary) return;
    const isOn = await checkSummaryOn(services);
    await voiceAndWatch.publish(isOn ? await summarise(database) : []);
  },
};
