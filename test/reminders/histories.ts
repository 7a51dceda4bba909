import fc from 'fast-check';

import { deleteDocument, documentTable } from '@/features/documents/headless';
import { planTable } from '@/features/plans/headless';
import { changeOffsets } from '@/features/reminders/services/timingStorage';
import { visitTable } from '@/features/visits/headless';

import { storeDocument } from '../builders';
import { storeFullPlan } from '../planBuilders';
import { setTier, type TestServices } from '../services';
import { storeVisits } from '../visits/builders';

/** What the user did, as they would note it on paper. No code of the app reads or writes it. */
export class Notebook {
  isPro = true;
  globalOffsets: number[] | null = null;
  documents: { id: string; expiry: string | null; offsets: number[] | null; isLost: boolean }[] =
    [];
  plans: { id: string; day: string }[] = [];
  stay: { id: string; entryDate: string; leaveBy: string } | null = null;

  /** By the specification: whose reminder, of which date, on which day. */
  reminders({ withLastDays }: { withLastDays: boolean }) {
    const before = (id: string, date: string, offsets: number[]) =>
      offsets.map((daysBefore) => ({ id, date, daysBefore, day: daysAfter(date, -daysBefore) }));
    const lastDay = withLastDays ? [0] : [];

    const ofDocuments = this.documents.flatMap(({ id, expiry, offsets, isLost }) => {
      const inForce = (this.isPro ? (offsets ?? this.globalOffsets) : null) ?? [180, 90, 30, 7];
      if (expiry === null || isLost || inForce.length === 0) return [];
      return before(id, expiry, [...inForce, ...lastDay]);
    });
    return [
      ...ofDocuments,
      ...this.plans.flatMap(({ id, day }) => before(id, day, [0])),
      ...(this.stay ? before(this.stay.id, this.stay.leaveBy, [14, 7, 1, ...lastDay]) : []),
    ];
  }
}

export function daysAfter(start: string | Date, days: number) {
  return new Date(new Date(start).getTime() + days * 86_400_000).toISOString().slice(0, 10);
}

/** 09:00 in the zone that `setTimeZone` last gave. */
export const nineOn = (day: string) => new Date(`${day}T09:00`);

type Happen<Value> = (services: TestServices, notebook: Notebook, value: Value) => unknown;

/** Something that can happen. A failing run prints its name and value. */
export function happening<Value>(name: string, values: fc.Arbitrary<Value>, happen: Happen<Value>) {
  return values.map((value) => ({
    happen: (services: TestServices, notebook: Notebook) => happen(services, notebook, value),
    toString: () => `${name} ${JSON.stringify(value)}`,
  }));
}

function toADocument<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  happen: Happen<{ noted: Notebook['documents'][number]; value: Value }>,
) {
  return happening(name, fc.tuple(fc.nat(), values), async (services, notebook, [pick, value]) => {
    const noted = notebook.documents.at(pick % notebook.documents.length);
    if (noted) await happen(services, notebook, { noted, value });
  });
}

const daysAhead = fc.noBias(fc.integer({ min: -30, max: 3650 }));
const offsets = fc.uniqueArray(fc.integer({ min: 1, max: 800 }), { minLength: 1, maxLength: 6 });
const givenNames = fc.constantFrom('MAYA', 'ARUN', 'LEELA');

export const addingDocuments = (most: number) =>
  happening(
    'add',
    fc.array(fc.tuple(daysAhead, givenNames), { minLength: 1, maxLength: most, size: 'max' }),
    async (services, notebook, added) => {
      for (const [days, name] of added) {
        const expiry = daysAfter(services.clock.now(), days);
        const { id } = await storeDocument(services, { expiryDate: expiry, givenNames: name });
        notebook.documents.push({ id, expiry, offsets: null, isLost: false });
      }
    },
  );

/** Each is done to the wallet and noted in the notebook. */
export const edits = fc.oneof(
  addingDocuments(3),
  toADocument('change expiry', fc.option(daysAhead), ({ database, clock }, _, { noted, value }) => {
    noted.expiry = value === null ? null : daysAfter(clock.now(), value);
    return documentTable.update(database, noted.id, { expiryDate: noted.expiry });
  }),
  toADocument('lose or find', fc.boolean(), ({ database, clock }, _, { noted, value }) => {
    noted.isLost = value;
    return documentTable.update(database, noted.id, { lostOn: value ? clock.today() : null });
  }),
  toADocument('delete', fc.constant(null), (services, notebook, { noted }) => {
    notebook.documents = notebook.documents.filter((other) => other !== noted);
    return deleteDocument(services, noted.id);
  }),
  toADocument(
    'own offsets',
    fc.oneof(offsets, fc.constant([]), fc.constant(null)),
    async (services, { isPro }, { noted, value }) => {
      if (!isPro) return;
      noted.offsets = value && [...value];
      await changeOffsets(services, noted.id, () => noted.offsets);
    },
  ),
  happening('global offsets', offsets, async (services, notebook, days) => {
    if (!notebook.isPro) return;
    notebook.globalOffsets = days;
    await changeOffsets(services, null, () => days);
  }),
  happening('pro', fc.boolean(), (services, notebook, pro) => {
    notebook.isPro = pro;
    return setTier(services, { pro });
  }),
  happening('plan', daysAhead, async (services, notebook, days) => {
    const day = daysAfter(services.clock.now(), days);
    notebook.plans.push({ id: (await storeFullPlan(services, { remindAt: day })).id, day });
  }),
  happening('finish a plan', fc.constant(null), async ({ database }, notebook) => {
    const plan = notebook.plans.shift();
    if (plan) await planTable.update(database, plan.id, { status: 'done' });
  }),
  happening('log a stay or its exit', fc.nat(90), async (services, notebook, daysLeft) => {
    const { database, clock } = services;
    if (notebook.stay) {
      await visitTable.update(database, notebook.stay.id, { exitDate: notebook.stay.entryDate });
      notebook.stay = null;
      return;
    }
    // Long enough ago to stay in the past when the clock is set back.
    const entryDate = daysAfter(clock.now(), -150);
    const leaveBy = daysAfter(clock.now(), daysLeft);
    const passport = await storeDocument(services, { givenNames: 'KIRAN', expiryDate: null });
    const [{ id }] = await storeVisits(services, passport, [[entryDate, null, 'THA']]);
    await visitTable.update(database, id, { allowedUntil: leaveBy });
    notebook.stay = { id, entryDate, leaveBy };
  }),
);
