import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { create } from 'zustand';

import { RouteDocument } from '@/features/documents';
import type { IsoDate } from '@/lib/dates';
import { NotFound } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { ScreenWithTraveller, ScreenWithTravellers } from '../components/LoadedTravellers';
import { VisitForm } from '../editor/VisitForm';
import { strings } from '../strings';
import type { Traveller } from '../types';
import { knownCountries } from '../utils/places';
import { everyoneOn } from '../utils/sharedTrips';

interface LastLogged {
  on?: IsoDate;
  holderIds: string[];
  month?: IsoDate;
}

// Someone who fills in past trips logs them one after another, mostly for the same people.
const useLastLogged = create<LastLogged>(() => ({ holderIds: [] }));

function onlyCountry(traveller: Traveller): string | undefined {
  const countries = knownCountries(traveller);
  return countries.length === 1 ? countries[0] : undefined;
}

export function NewVisitScreen(): ReactNode {
  const { holderId, country } = useLocalSearchParams<{ holderId: string; country?: string }>();
  const today = useToday();
  const last = useLastLogged();
  const start =
    last.on === today && last.holderIds.includes(holderId) ? last : { holderIds: [holderId] };
  return (
    <ScreenWithTraveller holderId={holderId}>
      {(traveller, everyone) => (
        <VisitForm
          travellers={everyone}
          start={{ ...start, country: country ?? onlyCountry(traveller) }}
          onSaved={(holderIds, { entryDate }) =>
            useLastLogged.setState({ on: today, holderIds, month: entryDate })
          }
        />
      )}
    </ScreenWithTraveller>
  );
}

export function NewVisitOnDocumentScreen(): ReactNode {
  return (
    <RouteDocument>
      {({ id, holderId, type, issuingCountry }) => (
        <ScreenWithTravellers>
          {(everyone) => (
            <VisitForm
              travellers={everyone}
              start={{
                holderIds: [holderId],
                documentIds: { [holderId]: id },
                country:
                  type === 'visa' || type === 'residence_permit' ? issuingCountry : undefined,
              }}
            />
          )}
        </ScreenWithTravellers>
      )}
    </RouteDocument>
  );
}

/** Opens with everyone who went on the trip ticked. */
function EditVisit({ everyone, visitId }: { everyone: Traveller[]; visitId: string }): ReactNode {
  const today = useToday();
  const stored = everyone.flatMap(({ visits }) => visits).find(({ id }) => id === visitId);
  if (!stored) return <NotFound title={strings.visitGoneTitle} message={strings.visitGone} />;

  const together = everyoneOn(stored, everyone);
  const start = {
    holderIds: together.map(({ holder }) => holder.id),
    documentIds: Object.fromEntries(
      together.map(({ holder, visit }) => [holder.id, visit.documentId]),
    ),
    visitIds: together.map(({ visit }) => visit.id),
    month: stored.exitDate === null ? today : stored.entryDate,
  };
  const travellers = everyone.filter(({ holder }) => start.holderIds.includes(holder.id));
  return <VisitForm travellers={travellers} start={start} stored={stored} />;
}

export function EditVisitScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenWithTravellers>
      {(everyone) => <EditVisit key={id} everyone={everyone} visitId={id} />}
    </ScreenWithTravellers>
  );
}
