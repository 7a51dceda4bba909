import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { useIsPro } from '@/features/subscription';
import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { type VisitFields, visitSchema } from '../schema';
import { stayStrings, strings } from '../strings';
import type { RollingLimit, TravelLog } from '../types';
import { effectiveRule, pooledVisits } from '../utils/visas';
import { byDates } from '../utils/visitDates';
import { type VisitEffect, visitEffect } from '../utils/visitEffect';
import { isOverlapping, visitProblems } from '../utils/visitProblems';

function CountNotice({ effect, rule }: { effect: VisitEffect; rule: RollingLimit }): ReactNode {
  const message = stayStrings.peak(effect.peak, rule.maxDays);
  if (effect.overageDate) {
    return (
      <Notice
        tone="expired"
        title={stayStrings.comingOverage(effect.overageDate)}
        message={message}
      />
    );
  }
  return (
    <Notice tone="valid" icon={icons.check} title={stayStrings.withinLimit} message={message} />
  );
}

interface DraftEffectProps {
  draft: VisitFields;
  visa: TravelDocument;
  /** Without the visit that is being edited. */
  log: TravelLog;
}

/** What saving the visit would do. It says nothing of one that would be refused. */
export function DraftEffect({ draft, visa, log }: DraftEffectProps): ReactNode {
  const today = useToday();
  const isPro = useIsPro();
  const visit = { ...draft, id: '', documentId: visa.id };
  if (!visitSchema(today).safeParse(draft).success || isOverlapping(visit, visa, log, today))
    return null;

  const rule = isPro ? effectiveRule(visa, log) : null;
  const logWithDraft = { ...log, visits: [...log.visits, visit].sort(byDates) };
  // An added entry counts against the visa even where it is a later visit that goes without.
  const problems = visitProblems(visa, logWithDraft, today).filter(
    ({ kind, visits }) => kind === 'beyondEntries' || visits.includes(visit),
  );

  return (
    <>
      {problems.map(({ kind }) => (
        <Notice
          key={kind}
          tone="expiring"
          title={strings.problems[kind].title}
          message={strings.problems[kind].reason}
        />
      ))}
      {rule && (
        <CountNotice
          rule={rule}
          effect={visitEffect(rule, pooledVisits(visa, log), visit, today)}
        />
      )}
    </>
  );
}
