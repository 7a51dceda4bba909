import { screen } from '@testing-library/react-native';

import { launchApp, pickCountry, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { aVisit, storeVisa, storeVisits } from '@test/visits/builders';

import { listVisits, visitTable } from '../headless';

let services;
let passport;

beforeEach(async () => {
  services = await createTestServices();
  passport = await storeDocument(services);
});

function storeStayInThailand(allowedUntil) {
  return visitTable.put(services.database, {
    ...aVisit(passport, ['2026-12-08', null, 'THA']),
    allowedUntil,
  });
}

describe('the editor', () => {
  it('logs one trip for two people, each on their own document', async () => {
    const tomsVisa = await storeVisa(services, { givenNames: 'TOM' });
    await launchApp(services, '/visits');

    await tap('Add visit');
    await pickCountry('Country', 'Italy');
    await tap('Tom', 'checkbox');
    await tap('Saturday 2 January 2027', 'checkbox');
    await tap('Tuesday 5 January 2027', 'checkbox');
    await tap('Save');

    const trip = { country: 'ITA', entryDate: '2027-01-02', exitDate: '2027-01-05' };
    expect(await listVisits(services.database)).toMatchObject([
      { ...trip, documentId: passport.id },
      { ...trip, documentId: tomsVisa.id },
    ]);
  });

  it('ends an open visit with one tap on the calendar', async () => {
    const [visit] = await storeVisits(services, passport, [['2026-12-08', null]]);
    await launchApp(services, `/visit/${visit.id}`);

    await tap('Tuesday 5 January 2027', 'checkbox');
    await tap('Save');

    expect(await listVisits(services.database)).toEqual([{ ...visit, exitDate: '2027-01-05' }]);
  });

  it('offers to end an open visit on the day that the next begins', async () => {
    await storeVisits(services, passport, [['2026-12-08', null]]);
    await launchApp(services, '/visits');
    await tap('Add visit');
    await pickCountry('Country', 'Italy');
    await tap('Save');

    await tap('End it on 7 Jan 2027, and save');

    expect(await listVisits(services.database)).toMatchObject([
      { country: 'FRA', exitDate: '2027-01-07' },
      { country: 'ITA', entryDate: '2027-01-07' },
    ]);
  });

  it('asks for the country', async () => {
    await launchApp(services, '/visits');

    await tap('Add visit');
    await tap('Save');

    expect(screen.getByText('Pick a country')).toBeOnTheScreen();
  });
});

it('shares the days of a year in each country', async () => {
  await storeStayInThailand(null);
  await launchApp(services, '/visits');

  await tap('Days by country, 2026');
  await tap('Share as text');

  expect(services.system.sharedTexts).toEqual(['Maya Raman · Days in 2026\nThailand: 24 days']);
});

describe('the Wallet', () => {
  it('has one line for a stay', async () => {
    await storeStayInThailand('2027-02-05');
    await launchApp(services);

    expect(screen.getByText('In Thailand · leave by 5 Feb')).toBeOnTheScreen();
  });

  it('does not pass off a passport’s expiry as the length of a stay', async () => {
    const expiring = await storeDocument(services, { givenNames: 'TOM', expiryDate: '2027-04-01' });
    await storeVisits(services, expiring, [['2026-12-08', null, 'THA']]);
    await launchApp(services);

    expect(screen.getByText('In Thailand · leave by 1 Apr, maybe sooner')).toBeOnTheScreen();
  });

  it('asks whether they have left, until they have', async () => {
    await storeStayInThailand('2026-12-23');
    await launchApp(services);
    expect(screen.getByText('Have you left Thailand?')).toBeOnTheScreen();

    await tap('Log exit today');

    expect(screen.queryByText('Have you left Thailand?')).toBeNull();
  });
});

describe('Document Detail', () => {
  it('gives the day on which Schengen stops accepting a passport', async () => {
    const extended = await storeDocument(services, {
      issueDate: '2017-09-01',
      expiryDate: '2028-06-01',
    });
    await launchApp(services, `/document/${extended.id}`);

    expect(screen.getByText('Schengen accepts it until 31 Aug 2027')).toBeOnTheScreen();
  });

  it('says how many counted days go with a visa', async () => {
    const visa = await storeVisa(services, {}, [['2026-11-01', '2026-11-10']]);
    await launchApp(services, `/document/${visa.id}`);

    await tap('Delete');

    expect(screen.getByText(/10 days that still count/)).toBeOnTheScreen();
  });
});
