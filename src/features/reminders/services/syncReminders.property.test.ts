import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import fc from 'fast-check';

import type { SqlValue } from '@/lib/database';
import { addingDocuments, edits, happening, nineOn, Notebook } from '@test/reminders/histories';
import { createTestServices, type TestServices } from '@test/services';
import { setTimeZone } from '@test/timeZone';

import { syncReminders } from './syncReminders';

const zones = fc.constantFrom('Europe/Berlin', 'America/St_Johns', 'Pacific/Kiritimati');
const permissions = fc.constantFrom('granted', 'undecided', 'denied', 'muted');
const mayFail = (pass: Promise<void>) => pass.catch(() => undefined);

const mishaps = fc.oneof(
  happening(
    'permission',
    permissions,
    ({ notifications }, _, to) => (notifications.permission = to),
  ),
  happening('hours pass', fc.integer({ min: -100, max: 9000 }), ({ clock }, _, hours) =>
    clock.advance(hours * millisecondsInHour),
  ),
  happening('zone', zones, (_services, _, zone) => setTimeZone(zone)),
  happening(
    'scheduler fails',
    fc.tuple(fc.nat(20), fc.boolean()),
    ({ notifications }, _, [calls, takesEffect]) => notifications.failAfter(calls, { takesEffect }),
  ),
  happening('scheduler recovers', fc.constant(null), ({ notifications }) =>
    notifications.recover(),
  ),
  happening('force stop and launch', fc.constant(null), (services) => {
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

const histories = fc.array(
  fc.tuple(
    fc.oneof(
      { arbitrary: edits, weight: 6 },
      { arbitrary: mishaps, weight: 6 },
      addingDocuments(30),
    ),
    fc.option(fc.nat(10), { nil: Infinity, freq: 2 }),
  ),
  { maxLength: 30, size: 'max' },
);

async function live(history, limit: number) {
  setTimeZone('Europe/London');
  const services = await createTestServices({ pro: true });
  const notebook = new Notebook();
  Object.assign(services.notifications, { losesAlarmsWhenStopped: true, pendingLimit: limit });
  for (const [{ happen }, writes] of history) {
    await happen(services, notebook);
    await passCutShort(services, writes);
  }
  // A flight east leaves the day's reminder to ring late, which has a test of its own.
  services.clock.advance(millisecondsInDay);
  services.notifications.recover();
  services.notifications.permission = 'granted';
  return { services, notebook };
}

it('after any history, one pass sets every reminder once, or a note before those left out', async () => {
  const property = fc.asyncProperty(
    histories,
    fc.constantFrom(64, 64, 5),
    async (history, limit) => {
      const { services, notebook } = await live(history, limit);

      await syncReminders(services, 'foreground');

      const { pending } = services.notifications;
      const note = pending.find(({ link }) => link === '/reminders');
      const set = pending
        .filter((each) => each !== note)
        .map(({ link, at }) => `${at.toISOString()} ${link.split('/')[2]}`);
      const coming = notebook
        .reminders({ withLastDays: false })
        .filter(({ day }) => nineOn(day) > services.clock.now())
        .map(({ id, day }) => `${nineOn(day).toISOString()} ${id}`);
      const afterTheNote = (reminder: string) => note && reminder > note.at.toISOString();
      const leftOut = coming.filter((reminder) => !set.includes(reminder)).filter(afterTheNote);
      expect([...set, ...leftOut].sort()).toEqual(coming.sort());
      expect(pending).toHaveLength(Math.min(coming.length, limit));
    },
  );

  await fc.assert(property, { seed: 20270107, numRuns: 150 });
});
