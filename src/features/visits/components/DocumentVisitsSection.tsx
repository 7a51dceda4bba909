import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { type TravelDocument, useIsDocumentReadOnly } from '@/features/documents';
import { openPaywall } from '@/features/subscription';
import { formatDate } from '@/lib/dates';
import { CopyRow, Row, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useTraveller } from '../hooks/useTravellers';
import { openPlace, openVisits } from '../navigation';
import { eesStrings, strings } from '../strings';
import { VisitRow } from './VisitRow';

const MOST_LISTED = 6;

/** On every visa, and on any other document that has visits. */
export function DocumentVisitsSection({ document }: { document: TravelDocument }): ReactNode {
  const traveller = useTraveller(document.holderId);
  const isReadOnly = useIsDocumentReadOnly(document.id);
  const visits = traveller?.visits.filter(({ documentId }) => documentId === document.id) ?? [];
  if (!traveller || (document.type !== 'visa' && visits.length === 0)) return null;

  const { holder, permissions } = traveller;
  const place = permissions.find((held) => held.document.id === document.id)?.place;

  function addVisit(): void {
    if (isReadOnly) openPaywall('readOnly');
    else router.push(`/document/${document.id}/visit`);
  }

  return (
    <Section label={strings.title}>
      {document.isSchengen && holder.eesFirstDate !== null && (
        <CopyRow label={eesStrings.date} value={formatDate(holder.eesFirstDate)} />
      )}
      {visits
        .slice(-MOST_LISTED)
        .reverse()
        .map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      {visits.length > MOST_LISTED && (
        <Row
          icon={icons.stamp}
          title={strings.allVisits(visits.length)}
          onPress={() => openVisits(holder)}
        />
      )}
      <Row icon={icons.plus} title={strings.addVisit} onPress={addVisit} />
      {place !== undefined && (
        <Row
          icon={icons.calendar}
          title={strings.daysAndRule}
          onPress={() => openPlace(holder.id, place)}
        />
      )}
    </Section>
  );
}
