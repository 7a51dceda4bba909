import { type ReactNode, useMemo, useState } from 'react';

import { documentTitle, useDocuments } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { openVisits } from '@/features/visits';
import { formatVisitDates, type Traveller } from '@/features/visits/headless';
import { countryName } from '@/lib/countries';
import { useWrite } from '@/lib/queries';
import { ChecksField, CountryField, Row } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import type { OpenFile } from '../hooks/useCsvFile';
import { importTrips } from '../services/csvStorage';
import { strings, tripWords } from '../strings';
import type { PlannedTrip, TripRow } from '../types';
import { Importing } from './Importing';
import { ImportPreview } from './ImportPreview';
import { ImportReport } from './ImportReport';
import { canTravel, planTrips } from '../utils/planTrips';
import { TRIP_LAYOUT, type TripColumn } from '../utils/readTripsCsv';

interface TripsImportProps extends OpenFile<TripColumn, TripRow> {
  travellers: Traveller[];
}

// With more than this, the wrong column was taken for the names.
const MOST_NAMES_ASKED = 10;

function draw({ holder, document, visit }: PlannedTrip): ReactNode {
  return (
    <Row
      icon={icons.stamp}
      title={`${countryName(visit.country)} · ${holder.name}`}
      subtitle={`${formatVisitDates(visit)}\n${documentTitle(document)}`}
    />
  );
}

export function TripsImport({ travellers, ...source }: TripsImportProps): ReactNode {
  const { file, choose } = source;
  const today = useToday();
  const documents = useDocuments();
  const isPro = useIsPro();
  const [whoIs, setWhoIs] = useState(new Map<string, string[]>());
  const { mutate: store, isPending, data: report } = useWrite(importTrips);

  const request = useMemo(() => ({ contents: file, whoIs }), [file, whoIs]);
  const hasBegun = isPending || report !== undefined;
  const plan = useMemo(
    () => (hasBegun ? null : planTrips({ travellers, documents, isPro }, request, today)),
    [hasBegun, travellers, documents, isPro, request, today],
  );

  if (report) {
    return (
      <ImportReport
        words={tripWords}
        plan={report}
        storedCount={report.added.length}
        draw={draw}
        onLeave={() => openVisits((report.added.at(0) ?? travellers[0]).holder)}
      />
    );
  }
  if (!plan) return <Importing words={tripWords} fileName={file.name} />;

  const people = travellers.filter(canTravel).map(({ holder }) => [holder.id, holder.name]);
  return (
    <ImportPreview
      {...source}
      words={tripWords}
      layout={TRIP_LAYOUT}
      plan={plan}
      draw={draw}
      onImport={() => store(request)}
      sameForAllFields={
        !file.positions.has('country') && (
          <CountryField
            label={strings.allToCountry}
            value={file.sameForAll.country ?? ''}
            onChange={(country) => choose({ sameForAll: { country } })}
          />
        )
      }
    >
      {plan.unknownNames.slice(0, MOST_NAMES_ASKED).map((name) => (
        <ChecksField
          key={name}
          label={strings.whoIs(name)}
          hint={name === '' ? strings.whoWentHint : undefined}
          options={Object.fromEntries(people)}
          value={whoIs.get(name) ?? []}
          onChange={(holderIds) => setWhoIs(new Map(whoIs).set(name, holderIds))}
        />
      ))}
    </ImportPreview>
  );
}
