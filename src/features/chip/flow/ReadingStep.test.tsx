import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { TravelDocument } from '@/features/documents';
import { turnOnLock } from '@/features/lock/services/lockStorage';
import { createSimulatedTransport, type SimulatedTransport } from '@dev/chip';
import { passportOf } from '@dev/chip/passportOf';
import { launchApp, settle, tap } from '@test/app';
import { storeDocument } from '@test/builders';
import { storedDocument } from '@test/chip/wallet';
import { createTestServices, type TestServices } from '@test/services';

const COMMAND_MS = 100;
const HALF_A_READ_MS = 10_000;

let services: TestServices;
let passport: TravelDocument;
let chipTransport: SimulatedTransport;

beforeEach(async () => {
  services = await createTestServices({ pro: true });
  passport = await storeDocument(services);
  chipTransport = createSimulatedTransport(() => passportOf(passport, {}), COMMAND_MS);
});

async function wait(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  await settle();
}

async function openGuide(pin = '') {
  await launchApp({ ...services, chipTransport }, `/document/${passport.id}`);
  for (const digit of pin) await tap(digit);
  await tap(/^Verify with NFC/);
  await tap('Continue');
}

async function readHalfway() {
  await openGuide();
  await tap('Start reading');
  await wait(HALF_A_READ_MS);
}

async function isVerified() {
  return (await storedDocument(services, passport.id)).nfcVerified;
}

it('shows how far the read is', async () => {
  await readHalfway();

  expect(screen.getByText('Reading the photo')).toBeOnTheScreen();
  expect(screen.getByText(/^5\d%$/)).toBeOnTheScreen();
});

it('returns to the guide on Cancel', async () => {
  await readHalfway();

  await tap('Cancel');
  await wait(COMMAND_MS);

  expect(screen.getByText('Step 2 of 3')).toBeOnTheScreen();
});

it('stops when the screen is left', async () => {
  await readHalfway();

  act(() => router.back());
  await wait(HALF_A_READ_MS);

  expect(await isVerified()).toBe(false);
});

it('starts one read on a double tap', async () => {
  const connect = jest.spyOn(chipTransport, 'connect');
  await openGuide();

  const button = screen.getByRole('button', { name: 'Start reading' });
  fireEvent.press(button);
  fireEvent.press(button);
  await settle();

  expect(connect).toHaveBeenCalledTimes(1);
});

describe('behind iOS’s sheet and the app lock’s cover', () => {
  beforeEach(async () => {
    await turnOnLock(services, '2468');
    await openGuide('2468');
    await tap('Start reading');
    act(() => services.lifecycle.become('inactive'));
  });

  it('the sheet says where to hold the phone', () => {
    expect(chipTransport.messages.at(-1)).toMatch(/top edge of your iPhone/);
  });

  it('the sheet shows how far the read is', async () => {
    await wait(HALF_A_READ_MS);

    expect(chipTransport.messages.at(-1)).toBe('Keep still\nReading the photo, 50%');
  });

  it('the read carries on and is kept', async () => {
    await wait(2 * HALF_A_READ_MS);

    expect(await isVerified()).toBe(true);
  });

  it('a read of a whole minute ends at its result, with no PIN to enter', async () => {
    await wait(2 * HALF_A_READ_MS);
    services.clock.advance(60_000);

    act(() => services.lifecycle.become('active'));
    await settle();

    expect(screen.getByRole('heading', { name: 'Chip verified' })).toBeOnTheScreen();
  });
});
