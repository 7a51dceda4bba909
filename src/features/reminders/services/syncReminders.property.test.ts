import { millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import { documentTable, listDocuments, type TravelDocument } from '@/features/documents/headless';
import { planTable } from '@/features/plans/headless';
import { readIsPro } from '@/features/subscription/headless';
import type { SqlValue } from '@/lib/database';
import { addDays } from '@/lib/dates';
import { storeDocument } from '@test/builders';
import { createTestServices, setTier, type TestServices } from '@test/services';
import { setTimeZone } from '@test/timeZone';

import { readSources } from './readSources';
import { scheduledTable, syncReminders } from './syncReminders';
import { changeOffsets } from './timingStorage';
import { listReminders } from '../utils/listReminders';
import { remindersToSchedule } from '../utils/remindersToSchedule';
import { reminderTime } from '../utils/reminderTimes';

/** Something that can happen to a wallet. A failing run prints its name and value. */
function event<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  happen: (services: TestServices, value: Value) => unknown,
) {
  return values.map((value) => ({
    happen: (services: TestServices) => happen(services, value),
    toString: () => `${name} ${JSON.stringify(value)}`,
  }));
}

function documentEvent<Value>(
  name: string,
  values: fc.Arbitrary<Value>,
  happen: (services: TestServices, document: TravelDocument, value: Value) => unknown,
) {
  return event(name, fc.tuple(fc.nat(), values), async (services, [pick, value]) => {
    const documents = await listDocuments(services.database);
    if (documents.length > 0) await happen(services, documents[pick % documents.length], value);
  });
}

const dates = fc.integer({ min: -30, max: 3650 }).map((days) => addDays('2027-01-07', days));
const offsets = fc.uniqueArray(fc.integer({ min: 1, max: 3650 }), { minLength: 1, maxLength: 6 });
const zones = fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Pacific/Kiritimati');
const permissions = fc.constantFrom('granted', 'undecided', 'denied', 'muted');
const mayFail = (pass: Promise<void>) => pass.catch(() => undefined);

async function setOffsets(services: TestServices, id: string | null, days: number[] | null) {
  if (await readIsPro(services.database)) await changeOffsets(services, id, () => days);
}

const events = fc.oneof(
  event('add', fc.array(dates, { maxLength: 30, size: 'max' }), (services, expiryDates) =>
    Promise.all(expiryDates.map((expiryDate) => storeDocument(services, { expiryDate }))),
  ),
  documentEvent('edit', fc.option(dates), ({ database }, { id }, expiryDate) =>
    documentTable.update(database, id, { expiryDate }),
  ),
  documentEvent('retype', fc.constantFrom('passport', 'id_card'), ({ database }, { id }, type) =>
    documentTable.update(database, id, { type }),
  ),
  documentEvent('delete', fc.constant(null), ({ database }, { id }) =>
    documentTable.remove(database, id),
  ),
  documentEvent('override', fc.option(offsets), (services, { id }, days) =>
    setOffsets(services, id, days),
  ),
  documentEvent('plan', dates, ({ database }, { id, profileId, createdAt }, date) =>
    planTable.put(database, {
      id: `plan-${id}`,
      profileId,
      kind: 'renewal',
      documentId: id,
      title: 'Renew',
      targetDate: null,
      notes: '',
      remindAt: reminderTime(date, 0).toISOString(),
      status: 'open',
      createdAt,
    }),
  ),
  event('global offsets', offsets, (services, days) => setOffsets(services, null, days)),
  event('pro', fc.boolean(), (services, pro) => setTier(services, { pro })),
  event('permission', permissions, ({ notifications }, to) => (notifications.permission = to)),
  event('hours pass', fc.integer({ min: -100, max: 9000 }), ({ clock }, hours) =>
    clock.advance(hours * millisecondsInHour),
  ),
  event('zone', zones, (_, zone) => setTimeZone(zone)),
  event('scheduler fails', fc.tuple(fc.nat(20), fc.boolean()), (services, [calls, takesEffect]) =>
    services.notifications.failAfter(calls, { takesEffect }),
  ),
  event('scheduler recovers', fc.constant(null), ({ notifications }) => notifications.recover()),
  event('force stop and launch', fc.constant(null), (services) => {
    services.notifications.forceStop();
    return mayFail(syncReminders(services, 'launch'));
  }),
);

/** A pass whose database takes only so many writes, as when the app is killed or the disk fills. */
function passCutShort(services: TestServices, writes: number) {
  let writesLeft = writes;
  async function run(statement: string, parameters?: SqlValue[]) {
    if (writesLeft === 0) throw new Error('Cut short');
    writesLeft -= 1;
    await services.database.run(statement, parameters);
  }
  return mayFail(syncReminders({ ...services, database: { ...services.database, run } }, 'change'));
}

function described(notifications: { at: Date; title: string; body: string; link?: string }[]) {
  return notifications
    .map(({ at, title, body, link }) => [at.toISOString(), title, body, link].join(' | '))
    .sort();
}

const histories = fc.array(fc.tuple(events, fc.option(fc.nat(10), { nil: Infinity, freq: 2 })), {
  maxLength: 30,
  size: 'max',
});

it('after any history, one pass leaves the system and the rows as they should be', async () => {
  const property = fc.asyncProperty(
    histories,
    fc.constantFrom(64, 64, 5),
    async (history, limit) => {
      setTimeZone('Europe/London');
      const services = await createTestServices({ pro: true });
      const { notifications, database, clock } = services;
      notifications.losesAlarmsWhenStopped = true;
      notifications.pendingLimit = limit;
      for (const [{ happen }, writes] of history) {
        await happen(services);
        await passCutShort(services, writes);
      }
      notifications.recover();
      notifications.permission = 'granted';

      await syncReminders(services, 'foreground');

      const everyReminder = listReminders(await readSources(database), clock.today(), Infinity);
      const wanted = remindersToSchedule(everyReminder, clock.now(), limit);
      const rows = await scheduledTable.all(database);
      expect(described(notifications.pending)).toEqual(
        described(wanted.map((reminder) => ({ ...reminder, ...reminder.words() }))),
      );
      expect(rows.map((row) => `${row.osNotificationId} ${row.fireAt}`).sort()).toEqual(
        notifications.pending.map(({ id, at }) => `${id} ${at.toISOString()}`).sort(),
      );

      const callsSoFar = notifications.calls.length;
      await syncReminders(services, 'foreground');
      expect(notifications.calls).toHaveLength(callsSoFar);
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 150 });
});
