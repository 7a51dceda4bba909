import { screen } from '@testing-library/react-native';
import { useWindowDimensions } from 'react-native';

import { launchApp, tap } from '@test/app';
import { storeDocument, storeProfile } from '@test/builders';
import { createTestServices } from '@test/services';
import { storeVisits } from '@test/visits/builders';

const THEOS_REMINDER = 'Theo’s passport (Canada)';

/** Theo's passport has five days left, notifications are off, and the owner is in Thailand. */
async function launchWithNotices() {
  const services = await createTestServices({ pro: true });
  services.notifications.permission = 'denied';
  const { id: profileId } = await storeProfile(services, { name: 'Theo' });
  await storeVisits(services, await storeDocument(services), [['2027-01-01', null, 'THA']]);
  await storeDocument(services, { profileId, givenNames: 'THEO', expiryDate: '2027-01-12' });
  await launchApp(services);
}

it('shows the most urgent notice alone', async () => {
  await launchWithNotices();

  expect(screen.getByText(THEOS_REMINDER)).toBeOnTheScreen();
  expect(screen.queryByText('Notifications are off')).toBeNull();
});

it('keeps a stay’s line beside it', async () => {
  await launchWithNotices();

  expect(screen.getByText(/^In Thailand/)).toBeOnTheScreen();
});

it('passes over another profile’s notice', async () => {
  await launchWithNotices();

  await tap('Me', 'radio');

  expect(screen.queryByText(THEOS_REMINDER)).toBeNull();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it('has another profile’s notice under the bell', async () => {
  await launchWithNotices();
  await tap('Me', 'radio');

  await tap('3 notices');

  expect(screen.getByText(THEOS_REMINDER)).toBeOnTheScreen();
});

describe('on a short screen', () => {
  const phone = useWindowDimensions.getMockImplementation();
  beforeEach(() =>
    useWindowDimensions.mockImplementation(() => ({ width: 320, height: 568, fontScale: 1 })),
  );
  afterEach(() => useWindowDimensions.mockImplementation(phone));

  it('shows an urgent notice in place of a stay’s line', async () => {
    await launchWithNotices();

    expect(screen.getByText(THEOS_REMINDER)).toBeOnTheScreen();
    expect(screen.queryByText(/^In Thailand/)).toBeNull();
  });

  it('has the stay’s line under the bell', async () => {
    await launchWithNotices();

    await tap('3 notices');

    expect(screen.getByText(/^In Thailand/)).toBeOnTheScreen();
  });
});
