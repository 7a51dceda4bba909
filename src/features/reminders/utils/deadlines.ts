import { byId, type TravelDocument, documentNoun, lifeOf } from '@/features/documents/headless';
import { possessives } from '@/features/holders/headless';
import { type Plan, planReminderDay } from '@/features/plans/headless';
import { possessive } from '@/features/profiles/headless';
import { type LeaveDate, schengenAcceptsUntil } from '@/features/visits/headless';
import { countryName } from '@/lib/countries';
import { daysBetween, formatDate } from '@/lib/dates';

import { strings } from '../strings';
import type { Deadline, ReminderSources } from '../types';
import { LEAVE_BY_OFFSETS_DAYS, offsetsFor, STANDARD_OFFSETS_DAYS } from './offsets';

// A typed title with four digits or more. "I-94" is safe to show, and "Policy 88 41 20" is not.
const HOLDS_A_NUMBER = /(\d\D*){4}/;

export function documentName(document: TravelDocument, whose: string): string {
  const noun = documentNoun(
    HOLDS_A_NUMBER.test(document.title ?? '') ? { ...document, title: null } : document,
  );
  return strings.documentName(whose, noun, countryName(document.issuingCountry));
}

/** The expiry of each document in use. */
export function expiryDeadlines({ documents, holders, timing }: ReminderSources): Deadline[] {
  const wallet = byId(documents);
  const whose = possessives(holders);
  return documents.flatMap((document) => {
    const { isInUse, expiryDate } = lifeOf(document, wallet);
    if (!isInUse || expiryDate === null) return [];
    return {
      kind: 'expiry',
      subjectId: document.id,
      documentId: document.id,
      planId: null,
      profileId: document.profileId,
      name: documentName(document, whose(document)),
      detail: expiryDate === document.expiryDate ? undefined : strings.endsWithPassport,
      date: expiryDate,
      offsetsDays: offsetsFor(timing, document.id),
      link: `/document/${document.id}`,
    };
  });
}

/** Of these expiries, the passports that Schengen stops accepting before their first reminder. */
export function tenYearDeadlines(expiries: Deadline[], documents: TravelDocument[]): Deadline[] {
  const wallet = byId(documents);
  const byHolder = new Map<string, TravelDocument[]>(
    documents.map(({ holderId }) => [holderId, []]),
  );
  for (const document of documents) byHolder.get(document.holderId)?.push(document);

  return expiries.flatMap((expiry) => {
    const document = wallet.get(expiry.subjectId);
    const date = document && schengenAcceptsUntil(document, byHolder.get(document.holderId) ?? []);
    const isMuted = expiry.offsetsDays.length === 0;
    if (!date || isMuted || daysBetween(date, expiry.date) < expiry.offsetsDays[0]) return [];
    return { ...expiry, kind: 'tenYears', date, offsetsDays: STANDARD_OFFSETS_DAYS };
  });
}

function planDetail({ targetDate }: Plan, document?: TravelDocument): string {
  const nextStep = document && !document.lostOn ? strings.timeToRenew : strings.timeForNextStep;
  return targetDate ? `${nextStep} ${strings.planTarget(formatDate(targetDate))}` : nextStep;
}

/** The reminder day of each plan. Plans for one document on one day share a reminder. */
export function planDeadlines(sources: ReminderSources): Deadline[] {
  const wallet = byId(sources.documents);
  const whose = possessives(sources.holders);
  const owners = new Map(sources.profiles.map((profile) => [profile.id, possessive(profile)]));
  const deadlines = new Map<string, Deadline>();

  for (const plan of sources.plans) {
    const date = planReminderDay(plan, wallet);
    const key = `${plan.documentId ?? plan.id} ${date}`;
    if (date === null || deadlines.has(key)) continue;

    const document = wallet.get(plan.documentId ?? '');
    deadlines.set(key, {
      kind: 'plan',
      subjectId: plan.id,
      documentId: null,
      planId: plan.id,
      profileId: plan.profileId,
      // Never the plan's own title, which is free text and may hold a number.
      name: document
        ? documentName(document, whose(document))
        : strings.planName(owners.get(plan.profileId) ?? ''),
      detail: planDetail(plan, document),
      date,
      offsetsDays: [0],
      link: `/plan/${plan.id}`,
    });
  }
  return [...deadlines.values()];
}

function leaveByDeadline(stay: LeaveDate): Deadline {
  return {
    kind: 'leaveBy',
    subjectId: stay.visitId,
    documentId: stay.documentId,
    planId: null,
    profileId: stay.holder.profileId,
    name: strings.stayName(possessive(stay.holder), stay.placeName),
    detail: stay.reason,
    date: stay.leaveBy,
    offsetsDays: LEAVE_BY_OFFSETS_DAYS,
    link: stay.link,
  };
}

/** All that gets notifications and calendar events. */
export function listDeadlines(sources: ReminderSources): Deadline[] {
  return [
    ...expiryDeadlines(sources),
    ...planDeadlines(sources),
    ...sources.leaveDates.map(leaveByDeadline),
  ];
}
