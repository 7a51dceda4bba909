import { addDays, type IsoDate } from '@/lib/dates';

import { stayStrings, strings } from '../strings';
import type { Place, Traveller, Visit } from '../types';
import { describeVisit } from './labels';
import { findOverstays, type Overstay } from './overstays';
import { placeOf } from './places';
import { withVisit } from './travellers';
import { lastDateOf, visitState } from './visitDates';
import { type VisitProblem, visitProblems } from './visitProblems';

// After that, a visit's warning is left to its place's screen.
const DAYS_IN_VIEW = 180;

export interface VisitWarning {
  visit: Visit;
  tone: 'expired' | 'expiring';
  title: string;
  message: string;
}

function overstayWarning({ visit, firstDate, setBy }: Overstay, today: IsoDate): VisitWarning {
  const words = firstDate > today ? stayStrings.comingOverage : stayStrings.pastOverage;
  const message = words.message(describeVisit(visit), setBy);
  return { visit, tone: 'expired', title: words.title(firstDate), message };
}

function problemWarning({ visit, kind }: VisitProblem): VisitWarning {
  const { title, reason } = strings.problems[kind];
  return { visit, tone: 'expiring', title, message: `${describeVisit(visit)}. ${reason}` };
}

/** The next overage, the last overstay that has ended, and the last visit with each problem. */
export function listWarnings(
  traveller: Traveller,
  overstays: Overstay[],
  today: IsoDate,
  place?: Place,
): VisitWarning[] {
  const since = addDays(today, -DAYS_IN_VIEW);
  const isShown = ({ visit }: { visit: Visit }): boolean =>
    place ? placeOf(visit.country) === place : lastDateOf(visit, today) >= since;

  const shown = overstays.filter(isShown);
  const coming = shown.filter(({ firstDate }) => firstDate > today).slice(0, 1);
  const ended = shown.filter(({ visit }) => visitState(visit, today) === 'past').slice(-1);
  const problems = visitProblems(traveller, today).filter(isShown);
  const lastOfEachKind = new Map(problems.map((problem) => [problem.kind, problem]));
  return [
    ...[...coming, ...ended].map((overstay) => overstayWarning(overstay, today)),
    ...[...lastOfEachKind.values()].map(problemWarning),
  ];
}

/** What saving a visit would bring on it, or on a later one. `traveller` does not have it yet. */
export function warningsAfterSaving(
  traveller: Traveller,
  draft: Visit,
  today: IsoDate,
): VisitWarning[] {
  const after = withVisit(traveller, draft);

  function added<Found extends { visit: Visit }>(
    find: (person: Traveller, today: IsoDate) => Found[],
  ): Found[] {
    const before = new Set(find(traveller, today).map(({ visit }) => visit));
    return find(after, today).filter(({ visit }) => !before.has(visit));
  }

  return [
    ...added(findOverstays)
      .slice(0, 1)
      .map((overstay) => overstayWarning(overstay, today)),
    ...added(visitProblems).map(problemWarning),
  ];
}
