import type { ReactNode } from 'react';

import { openVisits } from '@/features/visits';
import { saveVisits } from '@/features/visits/headless';
import { useWrite } from '@/lib/queries';
import { Button } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Trip, TripCheck } from '../types';
import { hasTripsDates } from '../utils/checkTrip';

interface SaveTripButtonProps {
  checks: TripCheck[];
  trip: Trip;
  onSaved(visitIds: string[]): void;
}

/** Logs the trip for all who are going. A visit that was planned already takes the new dates. */
export function SaveTripButton({ checks, trip, onSaved }: SaveTripButtonProps): ReactNode {
  const { country, entryDate, exitDate } = trip;
  const saving = useWrite(saveVisits, {
    onSuccess: (visits) => onSaved(visits.map(({ id }) => id)),
  });
  const unsaved = checks.flatMap(({ logOn, saved }) => {
    if (!logOn || hasTripsDates(saved, trip)) return [];
    return {
      id: saved?.id,
      documentId: logOn.id,
      country,
      entryDate,
      exitDate,
      allowedUntil: saved?.entryDate === entryDate ? saved.allowedUntil : null,
      note: saved?.note ?? '',
    };
  });

  if (unsaved.length > 0) {
    return (
      <Button
        icon={icons.stamp}
        label={unsaved.some(({ id }) => id) ? strings.update : strings.save}
        isBusy={saving.isPending}
        onPress={() => saving.mutate(unsaved)}
      />
    );
  }

  const first = checks.find(({ saved }) => saved)?.traveller;
  if (!first) return null;
  return (
    <Button
      variant="outline"
      icon={icons.check}
      label={strings.saved}
      onPress={() => openVisits(first.holder)}
    />
  );
}
