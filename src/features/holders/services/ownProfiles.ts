import {
  findProfileNamed,
  listProfiles,
  LONGEST_PROFILE_NAME,
  newProfile,
  profileTable,
} from '@/features/profiles/headless';
import { NeedsProError, readIsPro } from '@/features/subscription/headless';
import { definePreference, type Sql } from '@/lib/database';
import type { Services } from '@/lib/services';

import type { Holder } from '../types';
import { holderTable, moveHolder, suggestHolder } from './holderStorage';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

export const wasOfferAnswered = definePreference('ownProfilesOfferAnswered', false);

async function isFreeFor(sql: Sql, holder: Holder, profileId: string): Promise<boolean> {
  if (profileId === holder.profileId) return false;
  const occupants = await holderTable.all(sql, 'WHERE profileId = ?', [profileId]);
  return occupants.length === 0 || (await suggestHolder(sql, holder, profileId)) !== null;
}

/** A profile named after them: one that is waiting for them, or else "John", or else "John 2". */
async function profileIdFor(sql: Sql, services: Storage, holder: Holder): Promise<string> {
  const profiles = await listProfiles(sql);
  for (let count = 1; ; count += 1) {
    const suffix = count === 1 ? '' : ` ${count}`;
    const name = holder.name.slice(0, LONGEST_PROFILE_NAME - suffix.length) + suffix;
    const existing = findProfileNamed(profiles, name);
    if (existing && (await isFreeFor(sql, holder, existing.id))) return existing.id;
    if (existing) continue;

    const profile = newProfile(services, { name, relation: 'other' });
    await profileTable.put(sql, profile);
    return profile.id;
  }
}

export function giveOwnProfiles(services: Storage, holders: Holder[]): Promise<void> {
  return services.database.transaction(async (sql) => {
    if (!(await readIsPro(sql))) throw new NeedsProError('profiles');
    for (const holder of holders) {
      await moveHolder(sql, holder.id, await profileIdFor(sql, services, holder));
    }
    await wasOfferAnswered.write(sql, true);
  });
}
