import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { Notice, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import type { TravelLog } from '../types';
import { formatVisitDates } from '../utils/labels';
import { visitProblems } from '../utils/visitProblems';

/** One notice for each kind of problem. It names the latest visit, which can still be changed. */
export function VisitWarnings({ visa, log }: { visa: TravelDocument; log: TravelLog }): ReactNode {
  return visitProblems(visa, log, useToday()).map(({ kind, visits }) => {
    const { title, reason } = strings.problems[kind];
    const others = visits.length - 1;
    const latest = visits[others];
    const sentences = [
      `${formatVisitDates(latest)}.`,
      reason,
      others > 0 && strings.alsoApplies(others),
    ];
    return (
      <Notice
        key={kind}
        tone="expiring"
        title={title}
        message={sentences.filter(Boolean).join(' ')}
      >
        <TextButton label={strings.editVisit} onPress={() => router.push(`/visit/${latest.id}`)} />
      </Notice>
    );
  });
}
