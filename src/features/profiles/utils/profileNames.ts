import { strings } from '../strings';
import type { Profile } from '../types';

/** "Maya’s", or "Your" while the first profile still has the name it came with. */
export function possessive({ name }: Pick<Profile, 'name'>): string {
  return name === strings.firstProfileName ? 'Your' : `${name}’s`;
}

export function findProfileNamed(profiles: Profile[], name: string): Profile | undefined {
  return profiles.find((profile) => profile.name.toLowerCase() === name.trim().toLowerCase());
}
