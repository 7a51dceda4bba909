import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, settle, tap } from '@test/app';
import { createTestServices } from '@test/services';

import { checkPin, readAppLock, turnOnLock } from './services/lockStorage';

async function enterPin(pin: string) {
  for (const digit of pin) await tap(digit);
}

async function choosePin(first: string, second = first) {
  await enterPin(first);
  await tap('Next');
  await enterPin(second);
}

describe('turning the lock on', () => {
  async function startTurningOn() {
    const services = await createTestServices();
    await launchApp(services, '/app-lock');
    await tap('Turn on app lock');
    return services;
  }

  it('says that the PIN cannot be recovered', async () => {
    await startTurningOn();

    expect(screen.getByText(/can’t be recovered/)).toBeOnTheScreen();
  });

  it('does not go on with three digits', async () => {
    await startTurningOn();

    await enterPin('246');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('starts again when the two entries differ', async () => {
    const { secrets } = await startTurningOn();

    await choosePin('2468', '2469');

    expect(screen.getByText('Those didn’t match. Start again.')).toBeOnTheScreen();
    expect(await readAppLock(secrets)).toBeNull();
  });

  it('leaves the wallet open, even after an earlier long absence', async () => {
    await leaveAppFor(await startTurningOn(), 90_000);

    await choosePin('246801');
    await tap('Not now');

    expect(screen.getByText('App lock is on')).toBeOnTheScreen();
  });

  it('offers Face ID', async () => {
    const { secrets } = await startTurningOn();

    await choosePin('2468');
    await tap('Turn on');

    expect(await readAppLock(secrets)).toMatchObject({ biometric: true });
  });
});

describe('with the lock on', () => {
  async function openLockSettings() {
    const services = await createTestServices();
    await turnOnLock(services, '2468');
    await launchApp(services, '/app-lock');
    await enterPin('2468');
    return services;
  }

  it('changes the PIN after the current one', async () => {
    const services = await openLockSettings();

    await tap('Change PIN');
    await enterPin('2468');
    await choosePin('13579');

    expect(await checkPin(services, '13579')).toBe(true);
  });

  it('turns off after the PIN', async () => {
    const { secrets } = await openLockSettings();

    await tap('Turn off app lock');
    await enterPin('2468');

    expect(await readAppLock(secrets)).toBeNull();
  });

  it('stays on after a wrong PIN, which counts as a try', async () => {
    const { secrets } = await openLockSettings();

    await tap('Turn off app lock');
    await enterPin('9999');

    expect(screen.getByText(/4 tries/)).toBeOnTheScreen();
    expect(await readAppLock(secrets)).not.toBeNull();
  });

  it('turns Face ID on by its switch', async () => {
    const { secrets } = await openLockSettings();

    fireEvent(await screen.findByLabelText('Unlock with Face ID'), 'valueChange', true);
    await settle();

    expect(await readAppLock(secrets)).toMatchObject({ biometric: true });
  });
});
