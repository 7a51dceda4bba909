import { type ReactNode, useMemo } from 'react';

import { type Holder, useHolders } from '@/features/holders';
import { useSelectedProfile } from '@/features/profiles';
import type { IsoDate } from '@/lib/dates';
import { listOf } from '@/lib/text';
import { Notice, Row, TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { useTravellers } from '../hooks/useTravellers';
import { openVisit, openVisits } from '../navigation';
import { stayStrings } from '../strings';
import type { Traveller, Visit } from '../types';
import { LeftTodayButton } from './LeftTodayButton';
import { type CurrentStay, currentStay } from '../utils/currentStay';
import { formatComingDay } from '../utils/labels';
import { placeInSentence } from '../utils/places';

/** People who are in one country with one day to leave by. */
export interface Party {
  stay: CurrentStay;
  holders: Holder[];
  visits: Visit[];
}

function listParties(travellers: Traveller[], today: IsoDate): Party[] {
  const parties = new Map<string, Party>();
  for (const traveller of travellers) {
    const stay = currentStay(traveller, today);
    if (!stay || (stay.status !== 'visitor' && !stay.leaveBy)) continue;

    const key = `${stay.visit.country} ${stay.leaveBy?.date ?? stay.entryDate}`;
    const party = parties.get(key) ?? { stay, holders: [], visits: [] };
    party.holders.push(traveller.holder);
    party.visits.push(stay.visit);
    parties.set(key, party);
  }
  const lastDay = ({ stay }: Party): IsoDate => stay.leaveBy?.date ?? '9999-12-31';
  return [...parties.values()].sort((a, b) => lastDay(a).localeCompare(lastDay(b)));
}

function lineFor(stay: CurrentStay, today: IsoDate): string {
  const { visit, leaveBy } = stay;
  const { wallet } = stayStrings;
  const place = stayStrings.inPlace(placeInSentence(visit.country));
  if (!leaveBy) return `${place} · ${wallet.day(stay.day)}`;

  const day = formatComingDay(leaveBy.date, today, 'd MMM');
  if (leaveBy.kind === 'entryEnd') return `${place} · ${wallet.visaEnds(day)}`;
  return `${place} · ${stay.isLengthKnown ? wallet.leaveBy(day) : wallet.leaveByOrSooner(day)}`;
}

/** One line for a stay that is under way. Past its last day, it asks whether they have left. */
export function StayLine({ party }: { party: Party }): ReactNode {
  const profileId = useSelectedProfile()?.id;
  const isNamed =
    useHolders().filter((each) => !profileId || each.profileId === profileId).length > 1;
  const today = useToday();
  const { stay, holders, visits } = party;
  const names = isNamed ? listOf(holders.map(({ name }) => name)) : undefined;

  if (!stay.leaveBy || !stay.isOverdue) {
    return (
      <Row
        icon={icons.stamp}
        title={lineFor(stay, today)}
        subtitle={names}
        onPress={() => openVisits(holders[0])}
      />
    );
  }
  return (
    <Notice
      tone="expired"
      title={stayStrings.wallet.haveYouLeft(placeInSentence(stay.visit.country))}
      message={stayStrings.wallet.lastDayWas(stay.leaveBy.date, names)}
    >
      <LeftTodayButton chooseVisits={() => visits} />
      <TextButton label={stayStrings.changeDates} onPress={() => openVisit(stay.visit.id)} />
    </Notice>
  );
}

/** The selected profile's, soonest day to leave first. */
export function usePartiesAway(): Party[] {
  const today = useToday();
  const travellers = useTravellers();
  const profileId = useSelectedProfile()?.id;
  return useMemo(() => {
    const shown = travellers?.filter(({ holder }) => !profileId || holder.profileId === profileId);
    return listParties(shown ?? [], today);
  }, [travellers, profileId, today]);
}
