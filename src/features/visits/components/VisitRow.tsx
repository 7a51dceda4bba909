import type { ReactNode } from 'react';

import { countryName } from '@/lib/countries';
import { countOf } from '@/lib/text';
import { Badge, Row } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { openVisit } from '../navigation';
import { strings } from '../strings';
import type { Visit } from '../types';
import { formatVisitDates } from '../utils/labels';
import { visitLength, visitState } from '../utils/visitDates';

const STATE_BADGES = {
  past: undefined,
  current: <Badge label={strings.hereNow} tone="valid" />,
  planned: <Badge label={strings.planned} tone="planned" />,
};

export function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const today = useToday();
  const details = [
    countryName(visit.country),
    countOf(visitLength(visit, today), 'day'),
    visit.note,
  ];
  return (
    <Row
      title={formatVisitDates(visit)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={STATE_BADGES[visitState(visit, today)]}
      onPress={() => openVisit(visit.id)}
    />
  );
}
