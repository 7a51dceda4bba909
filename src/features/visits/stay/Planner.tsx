import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';

import { addDays } from '@/lib/dates';
import { Row, Section, TextField } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { PeopleField } from '../fields/PeopleField';
import { openTripCheck } from '../navigation';
import { ruleStrings, stayStrings, strings } from '../strings';
import type { Place, Traveller } from '../types';
import { dayCountIn } from '../utils/nextStay';
import { likeliestCountry } from '../utils/places';
import { earliestStart } from '../utils/stayAllowance';

const FIRST_LENGTH = '14';

interface PlannerProps {
  traveller: Traveller;
  everyone: Traveller[];
  place: Place;
}

/** The earliest start for a stay of some length, for any of the people whose days are counted. */
export function Planner({ traveller, everyone, place }: PlannerProps): ReactNode {
  const today = useToday();
  const [length, setLength] = useState(FIRST_LENGTH);
  const [companionIds, setCompanionIds] = useState<string[]>([]);
  const people = useMemo(
    () =>
      everyone
        .map((person) => ({ person, count: dayCountIn(person, place, today) }))
        .filter(({ count }) => count),
    [everyone, place, today],
  );

  const holderIds = [...new Set([traveller.holder.id, ...companionIds])];
  const counts = people.flatMap(({ person, count }) =>
    count && holderIds.includes(person.holder.id) ? count : [],
  );
  const mostDays = Math.min(...counts.map(({ limit }) => limit.maxDays));
  const days = Number(length);
  const isPossible = Number.isInteger(days) && days >= 1 && days <= mostDays;
  const hasOpenVisit = counts.some(({ counted }) => counted.some(({ exitDate }) => !exitDate));

  function startRow(title: string, stayDays: number): ReactNode {
    const entryDate = earliestStart(counts, stayDays, today);
    if (!entryDate) return null;
    const trip = {
      country: likeliestCountry(traveller, place) ?? '',
      entryDate,
      exitDate: addDays(entryDate, stayDays - 1),
    };
    return (
      <Row
        title={entryDate === today ? stayStrings.startToday : stayStrings.startFrom(entryDate)}
        subtitle={title}
        onPress={() => openTripCheck(holderIds, trip)}
      />
    );
  }

  return (
    <Section
      label={people.length > 1 ? stayStrings.plannerForSeveral : stayStrings.planner}
      note={hasOpenVisit ? stayStrings.ifVisitEndsToday : undefined}
      spaced
    >
      <TextField
        label={stayStrings.plannerDays}
        value={length}
        onChange={setLength}
        error={isPossible || length === '' ? undefined : ruleStrings.badCount(mostDays)}
        inputMode="numeric"
      />
      <PeopleField
        label={strings.whoIsGoing}
        travellers={people.map(({ person }) => person)}
        value={holderIds}
        onChange={setCompanionIds}
      />
      <View aria-live="polite">
        {isPossible && days < mostDays && startRow(stayStrings.forDays(days), days)}
        {startRow(stayStrings.allBack(mostDays), mostDays)}
      </View>
    </Section>
  );
}
