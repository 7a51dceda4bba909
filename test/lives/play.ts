import {
  addDocument,
  blankInput,
  type DocumentFields,
  editDocument,
  findDocument,
  type TravelDocument,
} from '@/features/documents/headless';
import { listProfiles } from '@/features/profiles/headless';
import { scheduledTable, syncReminders } from '@/features/reminders/services/syncReminders';
import { markLost, markReplaced } from '@/features/replacement/headless';
import { checkTrip } from '@/features/trip-check/headless';
import {
  countedVisits,
  currentStay,
  dayCountIn,
  findOverstays,
  markVisaFree,
  placeOf,
  readTravellers,
  saveStayRule,
  saveVisits,
  SCHENGEN,
  SCHENGEN_LIMIT,
  stayUsage,
  type Traveller,
} from '@/features/visits/headless';
import type { StayRuleFields } from '@/features/visits/schema';
import { toIsoDate } from '@/lib/dates';

import { createTestServices, setTier, type TestServices } from '../services';

/** `on`, `passport` and `replacedBy` each name a document's `key`. */
export interface Life {
  today: string;
  pro: boolean;
  documents: (Partial<DocumentFields> & {
    key: string;
    passport?: string;
    replacedBy?: string;
    isLost?: boolean;
  })[];
  /** One on a passport says that no visa is needed, and may leave out the limit. */
  rules?: (Partial<StayRuleFields> & { on: string; country: string })[];
  visits?: {
    on: string;
    country: string;
    entryDate: string;
    exitDate: string | null;
    allowedUntil?: string;
  }[];
  trip?: { destination: string; entryDate: string; exitDate: string };
}

type Wallet = Record<string, TravelDocument>;

async function addDocuments(services: TestServices, { documents }: Life) {
  const [profile] = await listProfiles(services.database);
  const wallet: Wallet = {};
  for (const { key, passport, replacedBy, isLost, ...fields } of documents) {
    wallet[key] = await addDocument(services, { ...blankInput(profile.id), ...fields });
  }

  for (const { key, passport } of documents) {
    if (passport) await editDocument(services, wallet[key].id, { passportId: wallet[passport].id });
  }
  for (const { key, isLost } of documents) {
    if (isLost) await markLost(services, wallet[key].id);
  }

  /** Oldest first, as it happened: a document that is replaced already can replace no other. */
  async function replaceOlderOnes(key: string) {
    for (const older of documents.filter(({ replacedBy }) => replacedBy === key)) {
      await replaceOlderOnes(older.key);
      await markReplaced(services, { older: wallet[older.key], newer: wallet[key] });
    }
  }
  for (const { key, replacedBy } of documents) {
    if (!replacedBy) await replaceOlderOnes(key);
  }

  // A replacement can have given a document another holder.
  for (const { key } of documents)
    wallet[key] = await findDocument(services.database, wallet[key].id);
  return wallet;
}

async function addTravel(
  services: TestServices,
  wallet: Wallet,
  { rules = [], visits = [] }: Life,
) {
  for (const { on, country, ...limit } of rules) {
    const { id, holderId, type } = wallet[on];
    const visaFree = { holderId, place: placeOf(country) };
    if (Object.keys(limit).length === 0) await markVisaFree(services, visaFree);
    else await saveStayRule(services, type === 'visa' ? { documentId: id } : visaFree, limit);
  }
  for (const { on, ...visit } of visits) {
    await saveVisits(services, [
      { allowedUntil: null, note: '', ...visit, documentId: wallet[on].id },
    ]);
  }
}

/** Free counts no days. */
function schengenDaysUsed(traveller: Traveller, today: string) {
  if (!traveller.isPro) return null;
  const limit = dayCountIn(traveller, SCHENGEN, today)?.limit ?? SCHENGEN_LIMIT;
  return stayUsage(limit, countedVisits(traveller, SCHENGEN, today), today).used;
}

/** Lives a life in a fresh wallet, and gives the app's answers at noon on its `today`. */
export async function play(life: Life) {
  const { today, trip } = life;
  // Only Pro can store a rule, so a life on Free is one whose Pro has lapsed.
  const services = await createTestServices({ pro: true });
  services.clock.set(new Date(`${today}T12:00`));
  const wallet = await addDocuments(services, life);
  await addTravel(services, wallet, life);
  await setTier(services, life);
  await syncReminders(services, 'launch');

  const travellers = await readTravellers(services.database);
  const scheduled = await scheduledTable.all(services.database);
  const leaveByNotices = services.notifications.pending.filter(({ link }) =>
    link?.startsWith('/visit/'),
  );
  const expiryReminders = scheduled.filter(
    (row) => !leaveByNotices.some(({ id }) => id === row.osNotificationId),
  );
  const keysOf = ({ holder }: Traveller) =>
    Object.keys(wallet)
      .filter((key) => wallet[key].holderId === holder.id)
      .sort();

  function byKey<Answer>(answer: (traveller: Traveller, key: string) => Answer) {
    return Object.fromEntries(
      travellers.flatMap((traveller) =>
        keysOf(traveller).map((key) => [key, answer(traveller, key)]),
      ),
    );
  }

  return {
    people: travellers.map(keysOf).sort(),
    verdict: byKey((traveller) =>
      trip ? checkTrip(traveller, { ...trip, country: trip.destination }, today).verdict : null,
    ),
    used: byKey((traveller) => schengenDaysUsed(traveller, today)),
    leaveBy: byKey((traveller) => currentStay(traveller, today)?.leaveBy?.date ?? null),
    overstay: byKey(
      (traveller) =>
        currentStay(traveller, today)?.isOverdue === true ||
        findOverstays(traveller, today).some(({ firstDate }) => firstDate <= today),
    ),
    leaveReminders: byKey(({ visits }) =>
      leaveByNotices
        .filter(({ link }) => visits.some(({ id }) => link === `/visit/${id}`))
        .map(({ at }) => toIsoDate(at)),
    ),
    reminds: byKey((_, key) =>
      expiryReminders.some(({ documentId }) => documentId === wallet[key].id),
    ),
  };
}
