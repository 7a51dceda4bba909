import { screen } from '@testing-library/react-native';

import { setRecoveryKeyKept } from '@/features/backup/headless';
import { launchApp, leaveAppFor, pickCountry, pickDate, tap, typeInto } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { agreeToCalendar } from '@test/reminders/calendar';
import { createTestServices, type TestServices } from '@test/services';
import { backUp } from '@test/wallets';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

describe('the step after the first saved document', () => {
  async function saveFirstDocument() {
    services.notifications.permission = 'undecided';
    const app = await launchApp(services, '/review');
    await typeInto('Document number', 'AT204817');
    await pickCountry('Issuing country', 'Canada');
    await pickDate('Expiry date', '2027-04-17');
    await typeInto('Surname', 'Raman');
    await tap('Save');
    return app;
  }

  it('sets up notifications, the calendar and the recovery key in five taps', async () => {
    await saveFirstDocument();

    await tap(/^Notifications/);
    await tap(/^Your calendar/);
    await tap('Add to my calendar');
    await tap(/^Recovery key/);
    await tap('I’ve kept this key');

    expect(screen.getByText('Set for ten years')).toBeOnTheScreen();
    expect(services.notifications.pending).toHaveLength(3);
    expect(services.calendars.events).toHaveLength(4);
  });

  it('does not come back once skipped', async () => {
    const app = await saveFirstDocument();
    const documentPage = app.getPathname();
    await tap('Skip for now');
    app.unmount();

    await launchApp(services, documentPage);

    expect(screen.getByText('AT204817')).toBeOnTheScreen();
    expect(screen.queryByText('Before you put it away')).toBeNull();
  });
});

describe('the Protection screen, with everything set up', () => {
  beforeEach(async () => {
    await storeDocument(services);
    await agreeToCalendar(services);
    await setRecoveryKeyKept(services, true);
    await backUp(services);
    await launchApp(services, '/settings');
    await tap(/^Protection/);
  });

  it('says so', () => {
    expect(screen.getByRole('heading', { name: '4 of 4' })).toBeOnTheScreen();
  });

  it('owns up once Android has taken the calendar’s permission back', async () => {
    services.calendars.permission = 'undecided';

    await leaveAppFor(services, 5000);

    expect(screen.getByRole('heading', { name: '3 of 4' })).toBeOnTheScreen();
    expect(screen.getByText('Stampfold no longer has access to it.')).toBeOnTheScreen();
  });

  it('owns up while Android would pause the app', async () => {
    services.notifications.pausesUnusedApps = true;

    await leaveAppFor(services, 5000);

    expect(screen.getByRole('heading', { name: '4 of 5' })).toBeOnTheScreen();
  });
});

it('leads from the Wallet’s request to the backup', async () => {
  await storeDocuments(services, 3);
  await launchApp(services);

  await tap(/Back up now/);

  expect(screen).toHavePathname('/backup');
});
