import { deleteDocument, editDocument } from '@/features/documents/headless';
import { NeedsProError } from '@/features/subscription/headless';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices } from '@test/services';
import { aVisit, storeVisa, storeVisits } from '@test/visits/builders';

import { listLeaveDates, readTravellers } from './travelLog';
import { leaveToday, listVisits, saveVisits } from './visitStorage';

let services;
let passport;

beforeEach(async () => {
  services = await createTestServices();
  passport = await storeDocument(services);
});

function input(document, dates, changes = {}) {
  return { ...aVisit(document, dates), id: undefined, ...changes };
}

describe('saving', () => {
  it.each([
    ['The exit is before the entry', { exitDate: '2026-10-31' }],
    ['A planned visit needs an exit date', { entryDate: '2027-01-08', exitDate: null }],
    ['This is before the entry', { allowedUntil: '2026-10-31' }],
    ['Pick a country', { country: 'Narnia' }],
    ['Check the year', { entryDate: '0202-11-01' }],
  ])('refuses with "%s"', async (message, changes) => {
    const visit = input(passport, ['2026-11-01', '2026-11-09'], changes);

    await expect(saveVisits(services, [visit])).rejects.toThrow(message);
  });

  it('refuses a visit on a driver’s licence', async () => {
    const licence = await storeDocument(services, { type: 'driver_licence' });

    await expect(saveVisits(services, [input(licence, ['2026-11-01', null])])).rejects.toThrow(
      'A visit is logged on a passport',
    );
  });

  it('refuses a day shared with a visit on another of the person’s documents', async () => {
    await storeVisa(services, {}, [['2026-11-10', '2026-11-20']]);

    await expect(
      saveVisits(services, [input(passport, ['2026-11-19', '2026-11-25', 'THA'])]),
    ).rejects.toThrow('This overlaps another visit: France, 10–20 Nov 2026.');
  });

  it('refuses a second open visit', async () => {
    await storeVisits(services, passport, [['2027-01-01', null]]);

    await expect(saveVisits(services, [input(passport, ['2027-01-07', null])])).rejects.toThrow(
      'This overlaps an open visit',
    );
  });

  it('allows leaving one country and entering the next on one day', async () => {
    await saveVisits(services, [
      input(passport, ['2026-11-10', '2026-11-20']),
      input(passport, ['2026-11-20', '2026-11-25', 'GBR']),
    ]);

    expect(await listVisits(services.database)).toHaveLength(2);
  });

  it('stores nobody’s visit when one person’s is refused, and says whose', async () => {
    const twin = await storeDocument(services, { givenNames: 'LEO' });
    await storeVisits(services, twin, [['2026-11-01', '2026-11-09']]);
    const trip = ['2026-11-05', '2026-11-12'];

    await expect(saveVisits(services, [input(passport, trip), input(twin, trip)])).rejects.toThrow(
      'Leo: This overlaps',
    );
    expect(await listVisits(services.database)).toHaveLength(1);
  });

  it('does not hold a changed visit against its old dates', async () => {
    const [visit] = await storeVisits(services, passport, [['2026-11-01', '2026-11-09']]);

    await saveVisits(services, [{ ...visit, exitDate: '2026-11-12' }]);

    expect(await listVisits(services.database)).toMatchObject([
      { id: visit.id, exitDate: '2026-11-12' },
    ]);
  });

  it('does not bring back a visit that has been deleted', async () => {
    await expect(saveVisits(services, [aVisit(passport, ['2026-11-01', null])])).rejects.toThrow(
      'This visit has been deleted.',
    );
  });
});

describe('on a document past Free’s cap', () => {
  it('adds no visit', async () => {
    const readOnly = (await storeDocuments(services, 10)).at(-1);

    await expect(saveVisits(services, [input(readOnly, ['2027-01-01', null])])).rejects.toThrow(
      NeedsProError,
    );
  });

  it('still ends an open one', async () => {
    const readOnly = (await storeDocuments(services, 10)).at(-1);
    const [visit] = await storeVisits(services, readOnly, [['2027-01-01', null]]);

    await leaveToday(services, [visit.id]);

    expect(await listVisits(services.database)).toMatchObject([{ exitDate: '2027-01-07' }]);
  });
});

describe('deleting a document', () => {
  async function whereVisitsAreAfterDeleting(document) {
    await storeVisits(services, document, [['2026-11-01', '2026-11-09']]);
    await deleteDocument(services, document.id);
    return (await listVisits(services.database)).map(({ documentId }) => documentId);
  }

  it('deletes a visa’s visits', async () => {
    expect(await whereVisitsAreAfterDeleting(await storeVisa(services))).toEqual([]);
  });

  it('moves a passport’s visits to the one in use', async () => {
    await storeDocument(services, { lostOn: '2026-12-01', expiryDate: '2036-01-01' });
    const inUse = await storeDocument(services);

    expect(await whereVisitsAreAfterDeleting(passport)).toEqual([inUse.id]);
  });

  it('never moves them to someone else’s', async () => {
    await storeDocument(services, { givenNames: 'LEO' });

    expect(await whereVisitsAreAfterDeleting(passport)).toEqual([]);
  });

  it('moves an ID card’s visits to the passport', async () => {
    expect(
      await whereVisitsAreAfterDeleting(await storeDocument(services, { type: 'id_card' })),
    ).toEqual([passport.id]);
  });

  it('moves a permit’s visits to the next permit of that country', async () => {
    const permit = { type: 'residence_permit', issuingCountry: 'FRA' };
    const [older, newer] = [
      await storeDocument(services, permit),
      await storeDocument(services, permit),
    ];

    expect(await whereVisitsAreAfterDeleting(older)).toEqual([newer.id]);
  });
});

it('keeps a person’s visits together when a birth date is corrected', async () => {
  const visa = await storeVisa(services, {}, [['2026-10-01', '2026-10-09']]);
  await storeVisits(services, passport, [['2026-11-01', '2026-11-09']]);

  await editDocument(services, visa.id, { birthDate: '1990-04-24' });

  expect((await readTravellers(services.database)).map(({ visits }) => visits.length)).toEqual([2]);
});

describe('the leave-by dates for reminders', () => {
  async function leaveDatesWithExit(exitDate) {
    await saveVisits(services, [
      input(passport, ['2026-12-20', exitDate, 'USA'], { allowedUntil: '2027-06-19' }),
    ]);
    return listLeaveDates(services.database, '2027-01-07');
  }

  it('name the place and the limit', async () => {
    expect(await leaveDatesWithExit(null)).toMatchObject([
      {
        placeName: 'the United States',
        leaveBy: '2027-06-19',
        reason: 'The day is set by the date given at the border.',
      },
    ]);
  });

  it('leave out a stay whose exit is booked in time', async () => {
    expect(await leaveDatesWithExit('2027-06-19')).toEqual([]);
  });

  it('include one whose exit is booked too late', async () => {
    expect(await leaveDatesWithExit('2027-06-20')).toHaveLength(1);
  });
});
