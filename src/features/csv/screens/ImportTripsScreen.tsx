import type { ReactNode } from 'react';

import { NoPassport, ScreenWithTravellers } from '@/features/visits';
import type { Traveller } from '@/features/visits/headless';
import { Screen } from '@/shared/components';

import { ImportIntro } from '../components/ImportIntro';
import { TripsImport } from '../components/TripsImport';
import { useCsvFile } from '../hooks/useCsvFile';
import { tripWords } from '../strings';
import { canTravel } from '../utils/planTrips';
import { readTripsCsv } from '../utils/readTripsCsv';
import { TRIP_TEMPLATE } from '../utils/writeTripsCsv';

function ImportTripsFor({ travellers }: { travellers: Traveller[] }): ReactNode {
  const { file, filesPicked, picker, choose } = useCsvFile(readTripsCsv);

  if (!travellers.some(canTravel)) {
    return (
      <Screen title={tripWords.importTitle}>
        <NoPassport />
      </Screen>
    );
  }
  if (!file) return <ImportIntro words={tripWords} template={TRIP_TEMPLATE} picker={picker} />;
  return (
    <TripsImport
      key={filesPicked}
      file={file}
      picker={picker}
      choose={choose}
      travellers={travellers}
    />
  );
}

export function ImportTripsScreen(): ReactNode {
  return (
    <ScreenWithTravellers>
      {(travellers) => <ImportTripsFor travellers={travellers} />}
    </ScreenWithTravellers>
  );
}
