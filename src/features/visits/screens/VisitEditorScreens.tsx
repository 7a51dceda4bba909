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
                documentId: id,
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

export function EditVisitScreen(): ReactNode {
  const { id: visitId } = useLocalSearchParams<{ id: string }>();
  const today = useToday();
  return (
    <ScreenWithTravellers>
      {(everyone) => {
        const traveller = everyone.find(({ visits }) => visits.some(({ id }) => id === visitId));
        const visit = traveller?.visits.find(({ id }) => id === visitId);
        if (!traveller || !visit)
          return <NotFound title={strings.visitGoneTitle} message={strings.visitGone} />;

        const month = visit.exitDate === null ? today : visit.entryDate;
        const start = {
          holderIds: [traveller.holder.id],
          documentId: visit.documentId,
          visitId,
          month,
        };
        return <VisitForm key={visitId} travellers={[traveller]} start={start} stored={visit} />;
      }}
    </ScreenWithTravellers>
  );
}
