import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { useHolder } from '@/features/holders';
import { formatDate } from '@/lib/dates';
import { countOf } from '@/lib/text';
import { Badge, CopyRow, Row, Section } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { useAddVisit } from '../hooks/useAddVisit';
import { openVisits } from '../hooks/useVisaChoice';
import { eesStrings, strings } from '../strings';
import type { Visit } from '../types';
import { LoadedLog } from './LoadedLog';
import { formatVisitDates } from '../utils/labels';
import { visitsOn } from '../utils/visas';
import { visitLength, visitState } from '../utils/visitDates';

const MOST_LISTED = 6;

const STATE_BADGES = {
  past: undefined,
  current: <Badge label={strings.hereNow} tone="valid" />,
  planned: <Badge label={strings.planned} tone="planned" />,
};

function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const today = useToday();
  return (
    <Row
      title={formatVisitDates(visit)}
      subtitle={[countOf(visitLength(visit, today), 'day'), visit.note].filter(Boolean).join(' · ')}
      trailing={STATE_BADGES[visitState(visit, today)]}
      onPress={() => router.push(`/visit/${visit.id}`)}
    />
  );
}

function VisitRows({ visa, visits }: { visa: TravelDocument; visits: Visit[] }): ReactNode {
  const addVisit = useAddVisit(visa);
  const latest = visits.slice(-MOST_LISTED).reverse();
  return (
    <>
      {latest.map((visit) => (
        <VisitRow key={visit.id} visit={visit} />
      ))}
      <Row icon={icons.plus} title={strings.addVisit} onPress={addVisit} />
      <Row
        icon={icons.stamp}
        title={
          visits.length > latest.length ? strings.allVisits(visits.length) : strings.openInVisits
        }
        onPress={() => openVisits(visa)}
      />
    </>
  );
}

export function DocumentVisitsSection({ document }: { document: TravelDocument }): ReactNode {
  const eesFirstDate = useHolder(document.holderId)?.eesFirstDate ?? null;
  return (
    <Section label={strings.title}>
      {document.isSchengen && eesFirstDate !== null && (
        <CopyRow label={eesStrings.date} value={formatDate(eesFirstDate)} />
      )}
      <LoadedLog>
        {(log) => <VisitRows visa={document} visits={visitsOn([document], log)} />}
      </LoadedLog>
    </Section>
  );
}
