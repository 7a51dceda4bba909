import { type TravelDocument, TYPE_LABELS, TYPE_NOUNS, useDocuments } from '@/features/documents';
import { possessive, useProfile } from '@/features/profiles';

/** "Maya’s passport", or just "Passport" where several people share the profile, as on Free. */
export function useDetailTitle({ profileId, type }: TravelDocument): string {
  const profile = useProfile(profileId);
  const birthDates = useDocuments()
    .filter((other) => other.profileId === profileId && other.birthDate !== null)
    .map((other) => other.birthDate);

  if (!profile || new Set(birthDates).size > 1) return TYPE_LABELS[type];
  return `${possessive(profile)} ${TYPE_NOUNS[type]}`;
}
