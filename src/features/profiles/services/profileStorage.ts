import { hasRoom, isPastCap, NeedsProError, readIsPro } from '@/features/subscription/headless';
import { definePreference, defineTable, type Sql } from '@/lib/database';
import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { Profile, ProfileInput } from '../types';
import { findProfileNamed } from '../utils/profileNames';

type Storage = Pick<Services, 'database' | 'clock' | 'random'>;

export interface ProfileContents {
  id: string;
  documents: number;
  plans: number;
}

export const profileTable = defineTable<Profile>('profiles', { key: 'id' });

/** Null opens the app on all profiles. */
export const defaultProfileId = definePreference<string | null>('defaultProfileId', null);

/** Oldest first. */
export function listProfiles(sql: Sql): Promise<Profile[]> {
  return profileTable.all(sql, 'ORDER BY createdAt, rowid');
}

export function listProfileContents(sql: Sql): Promise<ProfileContents[]> {
  return sql.all(`
    SELECT id,
      (SELECT count(*) FROM documents WHERE profileId = profiles.id) AS documents,
      (SELECT count(*) FROM plans WHERE profileId = profiles.id) AS plans
    FROM profiles
  `);
}

export function newProfile(
  { clock, random }: Pick<Services, 'clock' | 'random'>,
  input: ProfileInput,
): Profile {
  return { ...input, id: random.id(), createdAt: clock.now().toISOString() };
}

/** A wallet always has a profile, so that the first document needs no set-up. */
export function ensureFirstProfile(services: Storage): Promise<void> {
  return services.database.transaction(async (sql) => {
    if ((await listProfiles(sql)).length > 0) return;
    const profile = newProfile(services, { name: strings.firstProfileName, relation: 'self' });
    await profileTable.put(sql, profile);
  });
}

// CSV files and reminders tell people apart by name alone.
function refuseTakenName(others: Profile[], name: string): void {
  if (findProfileNamed(others, name)) throw new UserError(strings.nameTaken(name));
}

export function addProfile(services: Storage, input: ProfileInput): Promise<Profile> {
  return services.database.transaction(async (sql) => {
    const profiles = await listProfiles(sql);
    const isPro = await readIsPro(sql);
    if (!hasRoom('profiles', profiles.length, isPro)) throw new NeedsProError('profiles');
    refuseTakenName(profiles, input.name);

    const profile = newProfile(services, input);
    await profileTable.put(sql, profile);
    return profile;
  });
}

export function editProfile({ database }: Storage, id: string, input: ProfileInput): Promise<void> {
  return database.transaction(async (sql) => {
    const profiles = await listProfiles(sql);
    const isPro = await readIsPro(sql);
    if (isPastCap('profiles', profiles, id, isPro)) throw new NeedsProError('readOnly');

    const others = profiles.filter((profile) => profile.id !== id);
    refuseTakenName(others, input.name);
    await profileTable.update(sql, id, input);
  });
}

/** The profile that takes over the plans of a deleted one. */
export function heirOf(profiles: Profile[], id: string): Profile | undefined {
  return profiles.find((profile) => profile.id !== id);
}

export function deleteProfile({ database }: Storage, id: string): Promise<void> {
  return database.transaction(async (sql) => {
    const heir = heirOf(await listProfiles(sql), id);
    if (!heir) throw new UserError(strings.isLast);
    const contents = (await listProfileContents(sql)).find((entry) => entry.id === id);
    if (contents?.documents) throw new UserError(strings.hasDocuments);

    await sql.run('UPDATE plans SET profileId = ? WHERE profileId = ?', [heir.id, id]);
    await profileTable.remove(sql, id);
    if ((await defaultProfileId.read(sql)) === id) await defaultProfileId.write(sql, null);
  });
}
