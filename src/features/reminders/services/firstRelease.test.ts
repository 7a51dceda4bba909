import { listPlans } from '@/features/plans/headless';
import { aDocumentRow, aPlanRow, aProfileRow } from '@test/releases/untidyWallet';
import { BOTH_WAYS } from '@test/releases/version6';
import { setTimeZone } from '@test/timeZone';

import { listCallOuts } from './callOutStorage';

const profiles = [aProfileRow('me')];
// Its 30-day reminder came at 09:00 on 2 January 2027.
const documents = [
  aDocumentRow('passport', { expiryDate: '2027-02-01', createdAt: '2026-01-01T12:00:00.000Z' }),
  aDocumentRow('card', { expiryDate: null }),
];

describe.each(BOTH_WAYS)('a first-release wallet, %s', (_, bringIn) => {
  it.each([
    ['Kolkata', '+05:30', 'America/Toronto'],
    ['Auckland', '+13:00', 'Europe/London'],
    ['Honolulu', '-10:00', 'Asia/Tokyo'],
    ['Kiritimati', '+14:00', 'Pacific/Kiritimati'],
  ])('keeps the day of a plan’s reminder set in %s (%s) in %s', async (_place, offset, zone) => {
    setTimeZone(zone);
    const remindAt = new Date(`2027-01-20T09:00${offset}`).toISOString();
    const plans = [aPlanRow('with', { remindAt }), aPlanRow('without')];

    const { database } = await bringIn({ tables: { profiles, documents, plans } });

    const days = (await listPlans(database)).map((plan) => [plan.id, plan.remindAt]);
    expect(Object.fromEntries(days)).toEqual({ with: '2027-01-20', without: null });
  });

  it.each([
    [8, 1],
    [10, 0],
  ])('after a look at %d:00 on a reminder day, has %d call-outs', async (hour, count) => {
    setTimeZone('Asia/Tokyo');
    const seenAt = new Date(2027, 0, 2, hour).toISOString();
    const remindersSeen = documents.map(({ id }) => ({ documentId: id, seenAt }));

    const services = await bringIn({ tables: { profiles, documents, remindersSeen } });

    expect(await listCallOuts(services)).toHaveLength(count);
  });
});
