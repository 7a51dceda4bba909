import { screen } from '@testing-library/react-native';

import { launchApp, pickCountry, pickDate, tap, typeInto } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { createTestServices, type TestServices } from '@test/services';
import { type Dates, storeVisa } from '@test/visits/builders';

import { listVisits } from '../headless';

const AUGUST: Dates = ['2026-08-02', '2026-08-20'];

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

describe('visits', () => {
  it('stamps a visit that is saved', async () => {
    await storeVisa(services);
    await launchApp(services, '/visits');

    await tap('Add visit');
    await pickDate('Entry date', '2026-08-02');
    await pickDate('Exit date', '2026-08-20');
    await typeInto('Note', 'Lisbon');
    await tap('Save');

    expect(screen.getByLabelText(/^Past visit, 2–20 Aug 2026, 19 days, Lisbon/)).toBeOnTheScreen();
  });

  it('rejects an exit before the entry', async () => {
    const visa = await storeVisa(services);
    await launchApp(services, `/document/${visa.id}/visit`);

    await pickDate('Exit date', '2027-01-06');
    await tap('Save');

    expect(screen.getByText('The exit is before the entry')).toBeOnTheScreen();
  });

  it('takes that error back when the entry is moved', async () => {
    const visa = await storeVisa(services);
    await launchApp(services, `/document/${visa.id}/visit`);
    await pickDate('Exit date', '2027-01-06');
    await tap('Save');

    await pickDate('Entry date', '2027-01-02');

    expect(screen.queryByText('The exit is before the entry')).toBeNull();
  });

  it('closes the current visit with "I left today"', async () => {
    await storeVisa(services, {}, [['2026-12-27', null]]);
    await launchApp(services, '/visits');

    await tap('I left today');

    expect(screen.getByLabelText(/^Past visit, 27 Dec 2026 – 7 Jan 2027/)).toBeOnTheScreen();
  });

  it('deletes a visit after asking', async () => {
    await storeVisa(services, {}, [AUGUST]);
    await launchApp(services, '/visits');

    await tap(/^Past visit/);
    await tap('Delete visit');
    await tap('Delete visit');

    expect(screen.getByText('A blank page')).toBeOnTheScreen();
    expect(await listVisits(services.database)).toEqual([]);
  });

  it('makes a visa-free stay from a passport, and shows it', async () => {
    await storeDocument(services);
    await launchApp(services, '/visits');

    await tap('Add a visa-free stay');
    await pickCountry('Destination', 'Spain');
    await tap('Save');

    expect(screen.getByRole('radio', { name: 'Schengen area · Visa-free' })).toBeChecked();
  });

  it('opens the Paywall in place of an eleventh document', async () => {
    await storeDocuments(services, 10);
    const app = await launchApp(services, '/visits');

    await tap('Add a visa-free stay');

    expect(app.getPathname()).toBe('/paywall');
  });

  it('says so when a link names a deleted visit', async () => {
    await launchApp(services, '/visit/deleted');

    expect(screen.getByText('Visit not found')).toBeOnTheScreen();
  });

  it('says so when a link asks for a visit on a passport', async () => {
    const passport = await storeDocument(services);
    await launchApp(services, `/document/${passport.id}/visit`);

    expect(screen.getByText('Not a visa')).toBeOnTheScreen();
  });
});

describe('an unmarked visa', () => {
  const QUESTION = 'Is this a short-stay Schengen visa?';

  it('from a Schengen state becomes a Schengen visa on a yes', async () => {
    await storeVisa(services, { isSchengen: false });
    await launchApp(services, '/visits');

    await tap('Yes, it is');

    expect(screen.getByLabelText('First EES registration, Not set')).toBeOnTheScreen();
  });

  it('is not asked about again after a no', async () => {
    await storeVisa(services, { isSchengen: false });
    await launchApp(services, '/visits');

    await tap('No');

    expect(screen.queryByText(QUESTION)).toBeNull();
  });

  it('from any other state is not asked about', async () => {
    await storeVisa(services, { issuingCountry: 'JPN', isSchengen: false });
    await launchApp(services, '/visits');

    expect(screen.getByText('A blank page')).toBeOnTheScreen();
    expect(screen.queryByText(QUESTION)).toBeNull();
  });
});

describe('the EES date', () => {
  it('is shown only for a Schengen visa', async () => {
    await storeVisa(services, { isSchengen: false });
    await launchApp(services, '/visits');

    expect(screen.getByText('A blank page')).toBeOnTheScreen();
    expect(screen.queryByText('First EES registration')).toBeNull();
  });

  it('is suggested, and set only when the suggestion is taken', async () => {
    await storeVisa(services, {}, [AUGUST]);
    await launchApp(services, '/visits');
    expect(screen.getByLabelText('First EES registration, Not set')).toBeOnTheScreen();

    await tap('Use 2 Aug 2026');

    expect(
      screen.getByRole('img', { name: 'First EES registration, 2 Aug 2026' }),
    ).toBeOnTheScreen();
  });

  it('explains a date that is refused', async () => {
    await storeVisa(services);
    await launchApp(services, '/visits');

    await pickDate('First EES registration', '2025-10-11');

    expect(screen.getByText(/^Not saved. EES began on 12 Oct 2025/)).toBeOnTheScreen();
  });

  it('can be cleared', async () => {
    await storeVisa(services, { eesFirstDate: '2025-11-03' });
    await launchApp(services, '/visits');

    await tap('Clear First EES registration');

    expect(screen.getByLabelText('First EES registration, Not set')).toBeOnTheScreen();
  });

  it('comes with crossings that can be shared', async () => {
    await storeVisa(services, {}, [AUGUST]);
    await launchApp(services, '/visits');

    await tap(/^Crossings/);
    await tap('Share as text');

    expect(services.system.sharedTexts).toEqual([expect.stringContaining('20 Aug 2026: Exit')]);
  });
});

describe('a visa’s detail', () => {
  async function openDetail() {
    const visa = await storeVisa(services, { eesFirstDate: '2025-11-03' }, [AUGUST]);
    return launchApp(services, `/document/${visa.id}`);
  }

  it('lists its visits', async () => {
    await openDetail();

    expect(screen.getByText('2–20 Aug 2026')).toBeOnTheScreen();
  });

  it('copies the EES date', async () => {
    await openDetail();

    await tap(/^Copy First EES registration/);

    expect(services.system.clipboard).toBe('3 Nov 2025');
  });

  it('leads to the Visits tab', async () => {
    const app = await openDetail();

    await tap('Open in Visits');

    expect(app.getPathname()).toBe('/visits');
  });

  it('says how many counted days a deletion takes', async () => {
    await openDetail();

    await tap('Delete');

    expect(screen.getByText(/19 days that still count towards the stay limit/)).toBeOnTheScreen();
  });
});
