import { router } from 'expo-router';

import type { Holder } from '@/features/holders';
import { selectProfile } from '@/features/profiles';

import { chooseHolder } from './hooks/useChosenHolder';
import type { Journey, Place, RuleOwner } from './types';

/** Shows a person on the Visits tab, from any screen. */
export function openVisits({ id, profileId }: Holder): void {
  selectProfile(profileId);
  chooseHolder(id);
  if (router.canDismiss()) router.dismissTo('/visits');
  else router.navigate('/visits');
}

export function openVisit(id: string): void {
  router.push(`/visit/${id}`);
}

export function openNewVisit(holderId: string, country?: string): void {
  router.push({ pathname: '/visit/new', params: { holderId, country } });
}

export function openPlace(holderId: string, place: Place): void {
  router.push({ pathname: '/place', params: { holderId, place } });
}

export function openStayRule(owner: RuleOwner): void {
  if ('documentId' in owner) router.push(`/document/${owner.documentId}/stay-rule`);
  else router.push({ pathname: '/visa-free-rule', params: { ...owner } });
}

export function openTripCheck(holderIds: string[], trip: Journey, visitIds?: string[]): void {
  const { country, entryDate, exitDate } = trip;
  const params = {
    holderIds: holderIds.join(),
    country,
    entryDate,
    exitDate,
    visitIds: visitIds?.join(),
  };
  // The check can change a stored visit, so its editor must not wait behind with the old dates.
  router[visitIds ? 'replace' : 'push']({ pathname: '/trip-check', params });
}
