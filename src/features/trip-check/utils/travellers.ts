import { holderName, type TravelDocument } from '@/features/documents/pure';
import type { Profile } from '@/features/profiles/pure';
import { isSamePerson } from '@/features/visits/pure';

import type { Traveller } from '../types';

/** One a profile, or one for each passport holder where a family on Free shares a profile. */
export function listTravellers(profiles: Profile[], wallet: TravelDocument[]): Traveller[] {
  return profiles.flatMap(({ id, name }) => {
    const documents = wallet.filter(({ profileId }) => profileId === id);
    const passports = documents.filter(({ type, birthDate }) => type === 'passport' && birthDate);
    const holders = [
      ...new Map(passports.map((passport) => [passport.birthDate, passport])).values(),
    ];
    if (holders.length < 2) return { id, name, documents };

    return holders.map((holder) => ({
      id: holder.id,
      name: holderName(holder),
      documents: documents.filter((document) => isSamePerson(holder, document)),
    }));
  });
}
