import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { openVisits, visitsOn } from '@/features/visits';
import { useWrite } from '@/lib/queries';
import { TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { saveTrip } from '../services/saveTrip';
import { strings } from '../strings';
import type { TripContext } from '../types';
import { isThisTrip } from '../utils/checkTraveller';

interface SaveTripButtonProps {
  logOn: TravelDocument;
  context: TripContext;
}

export function SaveTripButton({ logOn, context: { trip, log } }: SaveTripButtonProps): ReactNode {
  const saving = useWrite((services) => saveTrip(services, trip, logOn));

  if (visitsOn([logOn], log).some((visit) => isThisTrip(visit, trip))) {
    return (
      <TextButton
        icon={icons.check}
        tone="planned"
        label={strings.saved}
        onPress={() => openVisits(logOn)}
      />
    );
  }
  return (
    <TextButton
      icon={icons.stamp}
      label={logOn.type === 'visa' ? strings.saveVisit : strings.saveVisaFree}
      disabled={saving.isPending}
      onPress={saving.mutate}
    />
  );
}
