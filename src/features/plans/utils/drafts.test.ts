import { DOCUMENT_TYPES, type TravelDocument } from '@/features/documents/headless';
import { aDocument } from '@test/builders';
import { nodeRandom } from '@test/fakes/security';
import { FakeClock } from '@test/fakes/system';

import { broughtForward, renewalDraft } from './drafts';

function draftFor(changes: Partial<TravelDocument>, neededBy?: string) {
  return renewalDraft({ clock: new FakeClock(), random: nodeRandom }, aDocument(changes), neededBy);
}

describe('a renewal started on 7 January 2027', () => {
  it('aims six months before a passport expires', () => {
    expect(draftFor({ expiryDate: '2031-11-09' }).targetDate).toBe('2031-05-09');
  });

  it('aims a month before a licence expires', () => {
    const draft = draftFor({ type: 'driver_licence', expiryDate: '2028-03-31' });

    expect(draft.targetDate).toBe('2028-02-29');
  });

  it('allows four weeks when the usual date has passed', () => {
    expect(draftFor({ expiryDate: '2027-04-17' }).targetDate).toBe('2027-02-04');
  });

  it('never aims past the expiry of a document that still holds', () => {
    expect(draftFor({ expiryDate: '2027-01-20' }).targetDate).toBe('2027-01-20');
  });

  it.each(['2026-12-26', null])('allows four weeks when the expiry date is %s', (expiryDate) => {
    expect(draftFor({ expiryDate }).targetDate).toBe('2027-02-04');
  });

  it('keeps to a date by which the document is needed', () => {
    expect(draftFor({ expiryDate: '2031-11-09' }, '2027-06-01').targetDate).toBe('2027-06-01');
  });

  it('is not put off by a need that comes later', () => {
    expect(draftFor({ expiryDate: '2027-04-17' }, '2027-08-01').targetDate).toBe('2027-02-04');
  });

  it('never starts overdue', () => {
    expect(draftFor({}, '2026-12-01').targetDate).toBe('2027-01-07');
  });

  it('suggests a reminder at 09:00, 90 days before the target', () => {
    expect(draftFor({}, '2027-06-01').remindAt).toBe('2027-03-03');
  });

  it('suggests a reminder a week before a target that is near', () => {
    expect(draftFor({}, '2027-02-04').remindAt).toBe('2027-01-28');
  });

  it('suggests no reminder for a target within a week', () => {
    expect(draftFor({}, '2027-01-14').remindAt).toBeNull();
  });

  it.each(DOCUMENT_TYPES)('gives a %s a checklist within the free five steps', (type) => {
    expect([3, 4, 5]).toContain(draftFor({ type }).steps.length);
  });
});

describe('bringing a target forward to 1 March', () => {
  it('keeps a reminder that still comes before it', () => {
    const plan = { remindAt: '2027-02-10' };

    expect(broughtForward(plan, '2027-03-01', '2027-01-07').remindAt).toBe(plan.remindAt);
  });

  it('moves a reminder that would come after it', () => {
    const moved = broughtForward({ remindAt: '2027-05-01' }, '2027-03-01', '2027-01-07');

    expect(moved.remindAt).toBe('2027-01-30');
  });
});
