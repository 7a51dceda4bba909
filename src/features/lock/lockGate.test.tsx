import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler, Keyboard } from 'react-native';

import { launchApp, leaveAppFor, settle, tap, typeInto } from '@test/app';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

import { checkPin, setBiometric, turnOnLock } from './services/lockStorage';

async function lockedWallet({ wrongPins = 0, biometric = false } = {}) {
  const services = await createTestServices();
  await turnOnLock(services, '2468');
  await setBiometric(services, biometric);
  services.biometrics.prompts = 0;
  for (let count = 0; count < wrongPins; count += 1) await checkPin(services, '9999');
  return services;
}

async function enterPin(pin: string) {
  for (const digit of pin) await tap(digit);
}

async function openedAt(url: string) {
  const services = await lockedWallet();
  await launchApp(services, url);
  await enterPin('2468');
  return services;
}

async function wait(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
  await settle();
}

const heading = (name: string) => screen.queryByRole('heading', { name });

afterEach(() => jest.restoreAllMocks());

describe('at launch', () => {
  it('draws nothing of the document that a link names', async () => {
    const services = await lockedWallet();
    const { id } = await storeDocument(services, { number: 'ZE000509' });

    await launchApp(services, `/document/${id}`);

    expect(heading('Enter your PIN')).toBeOnTheScreen();
    expect(screen.queryByText('ZE000509', { includeHiddenElements: true })).toBeNull();
  });

  it('asks for the PIN even for a link that leads nowhere', async () => {
    await launchApp(await lockedWallet(), '/nowhere');

    expect(heading('Enter your PIN')).toBeOnTheScreen();
  });

  it('follows the link once the PIN is right', async () => {
    await openedAt('/profiles');

    expect(heading('Profiles')).toBeOnTheScreen();
  });

  it('follows a link that arrives before the first unlock', async () => {
    await launchApp(await lockedWallet());

    act(() => router.navigate('/profiles'));
    await enterPin('2468');

    expect(heading('Profiles')).toBeOnTheScreen();
  });

  it('lets a mistyped digit be deleted', async () => {
    await launchApp(await lockedWallet());

    await enterPin('249');
    await tap('Delete last digit');
    await enterPin('68');

    expect(screen.getByText('Add your first document')).toBeOnTheScreen();
  });
});

describe('wrong PINs', () => {
  it('say how many tries are left', async () => {
    await launchApp(await lockedWallet());

    await enterPin('9999');

    expect(screen.getByText('Wrong PIN. 4 tries before a short wait.')).toBeOnTheScreen();
  });

  it('start a countdown at the fifth, with the keypad off', async () => {
    await launchApp(await lockedWallet({ wrongPins: 4 }));

    await enterPin('9999');
    await wait(12);

    expect(screen.getByText('Try again in 18 seconds.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '2' })).toBeDisabled();
  });

  it('let the right PIN in after 30 seconds', async () => {
    await launchApp(await lockedWallet({ wrongPins: 5 }));

    await wait(30);
    await enterPin('2468');

    expect(screen.getByText('Add your first document')).toBeOnTheScreen();
  });

  it('start the whole wait again after a restart', async () => {
    const services = await lockedWallet({ wrongPins: 5 });
    await launchApp(services);
    await wait(20);

    screen.unmount();
    await launchApp(services);

    expect(screen.getByText('Try again in 30 seconds.')).toBeOnTheScreen();
  });

  it('keep their wait when the clock is set an hour on', async () => {
    const services = await lockedWallet({ wrongPins: 5 });
    await launchApp(services);

    services.clock.advance(3_600_000);
    await wait(1);

    expect(screen.getByText('Try again in 29 seconds.')).toBeOnTheScreen();
  });
});

describe('biometrics', () => {
  it('open the wallet without a tap', async () => {
    await launchApp(await lockedWallet({ biometric: true }));

    expect(await screen.findByText('Add your first document')).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'])(
    'are not asked for again when a cancelled prompt had made the app %s',
    async (presence) => {
      const services = await lockedWallet({ biometric: true });
      services.biometrics.recognises = false;
      await launchApp(services);

      act(() => services.lifecycle.become(presence));
      act(() => services.lifecycle.become('active'));
      await settle();

      expect(services.biometrics.prompts).toBe(1);
      expect(heading('Enter your PIN')).toBeOnTheScreen();
    },
  );

  it('can be tried again from the keypad', async () => {
    const services = await lockedWallet({ biometric: true });
    services.biometrics.recognises = false;
    await launchApp(services);
    await settle();

    services.biometrics.recognises = true;
    await tap('Unlock with Face ID');

    expect(screen.getByText('Add your first document')).toBeOnTheScreen();
  });
});

describe('after time away', () => {
  /** Android's rule: the listener added last is asked first, until one takes the press. */
  function fakeBackButton() {
    let listeners = [];
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
      listeners.unshift(listener);
      return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
    });
    return () => act(() => void listeners.some((listener) => listener()));
  }

  it('keeps a half-filled form', async () => {
    const services = await openedAt('/review');
    await typeInto('Surname', 'Okafor');

    await leaveAppFor(services, 90_000);
    await enterPin('2468');

    expect(screen.getByLabelText('Surname')).toHaveDisplayValue('Okafor');
  });

  it('hides the screen and its open sheet from a screen reader', async () => {
    const services = await openedAt('/settings');
    await tap(/^Default profile/);

    await leaveAppFor(services, 90_000);

    expect(screen.getAllByRole('heading')).toEqual([heading('Enter your PIN')]);
  });

  it('puts the keyboard away', async () => {
    const services = await openedAt('/review');
    const dismiss = jest.spyOn(Keyboard, 'dismiss');

    await leaveAppFor(services, 90_000);

    expect(dismiss).toHaveBeenCalled();
  });

  it('shows a link’s screen only after unlocking', async () => {
    await leaveAppFor(await openedAt('/'), 90_000);

    act(() => router.push('/profiles'));
    await settle();
    expect(heading('Profiles')).toBeNull();

    await enterPin('2468');
    expect(heading('Profiles')).toBeOnTheScreen();
  });

  it('keeps Android’s back button from a sheet behind the lock', async () => {
    const pressBack = fakeBackButton();
    const services = await openedAt('/settings');
    await tap(/^Default profile/);
    await leaveAppFor(services, 90_000);

    pressBack();
    await enterPin('2468');

    expect(heading('Default profile')).toBeOnTheScreen();
  });
});

describe('in the app switcher', () => {
  it('the wallet is covered', async () => {
    const services = await openedAt('/');

    act(() => services.lifecycle.become('inactive'));

    expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
    expect(services.screenPrivacy.isPrivate).toBe(true);
  });

  it('a wallet with no lock is left in view', async () => {
    const services = await createTestServices();
    await launchApp(services);

    act(() => services.lifecycle.become('inactive'));

    expect(screen.queryByTestId('privacy-cover')).toBeNull();
    expect(services.screenPrivacy.isPrivate).toBe(false);
  });
});

it('locks after an hour away, though the clock was set back to the moment of leaving', async () => {
  const services = await openedAt('/');
  const leftAt = services.clock.now();
  act(() => services.lifecycle.become('background'));

  services.clock.advance(3_600_000);
  services.clock.set(leftAt);
  act(() => services.lifecycle.become('active'));
  await settle();

  expect(heading('Enter your PIN')).toBeOnTheScreen();
});
