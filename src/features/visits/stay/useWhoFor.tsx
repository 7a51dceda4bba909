import { type ReactNode, useState } from 'react';

import { firstName } from '@/features/holders';
import { listOf } from '@/lib/text';
import { Button, Sheet, Text } from '@/shared/components';

import { useTravellers } from '../hooks/useTravellers';
import { strings } from '../strings';
import type { Visit } from '../types';
import { everyoneOn } from '../utils/sharedTrips';

interface WhoFor {
  /** Gives the visits to change: none if the question is closed. */
  ask(): Promise<Visit[]>;
  sheet: ReactNode;
}

/** Where others are on the same trip, asks whether a change to a visit is theirs too. */
export function useWhoFor(visit: Visit, title: string): WhoFor {
  const [question, setQuestion] = useState<{ answer(visits: Visit[]): void } | null>(null);
  const everyone = everyoneOn(visit, useTravellers() ?? []);
  const own = everyone.find((each) => each.visit.id === visit.id);

  async function ask(): Promise<Visit[]> {
    if (everyone.length < 2) return [visit];
    const visits = await new Promise<Visit[]>((answer) => setQuestion({ answer }));
    setQuestion(null);
    return visits;
  }

  const sheet = question && own && (
    <Sheet title={title} onClose={() => question.answer([])}>
      <Text tone="textSecondary">
        {strings.together.message(listOf(everyone.map(({ holder }) => firstName(holder))))}
      </Text>
      <Button
        label={strings.together.everyone}
        onPress={() => question.answer(everyone.map((each) => each.visit))}
      />
      <Button
        variant="outline"
        label={strings.together.only(firstName(own.holder))}
        onPress={() => question.answer([visit])}
      />
    </Sheet>
  );
  return { ask, sheet };
}
