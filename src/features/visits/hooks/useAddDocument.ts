import { type DocumentFields, startReview, useHasRoomForDocument } from '@/features/documents';
import type { Holder } from '@/features/holders';
import { selectProfile } from '@/features/profiles';
import { openPaywall } from '@/features/subscription';

function detailsOf({
  givenNames,
  surname,
  birthDate,
  nationality,
  sex,
}: Holder): Partial<DocumentFields> {
  return { givenNames, surname, birthDate, nationality, sex };
}

/** Opens Review on a new document with what is known of it, or the Paywall at Free's cap. */
export function useAddDocument(): (values: Partial<DocumentFields>, holder?: Holder) => void {
  const hasRoom = useHasRoomForDocument();
  return (values, holder) => {
    if (!hasRoom) return openPaywall('documents');
    if (holder) selectProfile(holder.profileId);
    startReview({ values: { ...(holder && detailsOf(holder)), ...values } });
  };
}
