import { createLockFakes } from '@test/fakes/lock';
import { FakeSecrets, nodeRandom } from '@test/fakes/security';

import {
  changePin,
  checkBiometrics,
  checkPin,
  forgetWrongPins,
  readAppLock,
  readWrongPins,
  setBiometric,
  turnOffLock,
  turnOnLock,
} from './lockStorage';

function aPhone() {
  return { ...createLockFakes(), secrets: new FakeSecrets(), random: nodeRandom };
}

async function lockedWith(pin: string, { wrongPins = 0 } = {}) {
  const phone = aPhone();
  await turnOnLock(phone, pin);
  for (let count = 0; count < wrongPins; count += 1) await checkPin(phone, '9999');
  return phone;
}

describe('a PIN', () => {
  it.each(['0042', '24680', '246801'])('may be %s', async (pin) => {
    expect(await checkPin(await lockedWith(pin), pin)).toBe(true);
  });

  it.each(['', '123', '1234567', '12a4', '12 34'])('may not be "%s"', async (pin) => {
    await expect(turnOnLock(aPhone(), pin)).rejects.toThrow('A PIN has 4 to 6 digits.');
  });

  it('is not stored as typed', async () => {
    const { secrets } = await lockedWith('246801');

    expect(Object.values(await readAppLock(secrets))).not.toContain('246801');
  });

  it('has another hash on each phone', async () => {
    const first = await readAppLock((await lockedWith('2468')).secrets);
    const second = await readAppLock((await lockedWith('2468')).secrets);

    expect(first.pinHash).not.toBe(second.pinHash);
  });
});

describe('wrong PINs', () => {
  it('leave the fifth try open', async () => {
    expect(await checkPin(await lockedWith('2468', { wrongPins: 4 }), '2468')).toBe(true);
  });

  it('shut out even the right PIN after five', async () => {
    expect(await checkPin(await lockedWith('2468', { wrongPins: 5 }), '2468')).toBe(false);
  });

  it('no longer count once the wait is over', async () => {
    const phone = await lockedWith('2468', { wrongPins: 5 });

    await forgetWrongPins(phone);

    expect(await checkPin(phone, '2468')).toBe(true);
  });

  it('count only in a row', async () => {
    const phone = await lockedWith('2468', { wrongPins: 3 });

    await checkPin(phone, '2468');

    expect(await readWrongPins(phone.secrets)).toBe(0);
  });

  it('get no answer unless the try was stored first', async () => {
    const phone = await lockedWith('2468');
    jest.spyOn(phone.secrets, 'set').mockRejectedValue(new Error('Keystore failed'));

    await expect(checkPin(phone, '2468')).rejects.toThrow('Keystore failed');
  });
});

describe('changing the lock', () => {
  it('replaces the old PIN with the new one', async () => {
    const phone = await lockedWith('2468');

    await changePin(phone, { currentPin: '2468', newPin: '13579' });

    expect(await checkPin(phone, '2468')).toBe(false);
    expect(await checkPin(phone, '13579')).toBe(true);
  });

  it('needs the current PIN for a new one', async () => {
    const change = changePin(await lockedWith('2468'), { currentPin: '1111', newPin: '13579' });

    await expect(change).rejects.toThrow('That isn’t your PIN.');
  });

  it('needs the PIN to turn off', async () => {
    await expect(turnOffLock(await lockedWith('2468'), '1111')).rejects.toThrow('isn’t your PIN');
  });

  it('cannot be done by turning it on again', async () => {
    await expect(turnOnLock(await lockedWith('2468'), '1111')).rejects.toThrow('already on');
  });

  it('keeps its id through a new PIN', async () => {
    const phone = await lockedWith('2468');
    const { id } = await readAppLock(phone.secrets);

    await changePin(phone, { currentPin: '2468', newPin: '13579' });

    expect(await readAppLock(phone.secrets)).toMatchObject({ id });
  });

  it('gets a new id when it is turned off and on', async () => {
    const phone = await lockedWith('2468');
    const { id } = await readAppLock(phone.secrets);

    await turnOffLock(phone, '2468');
    await turnOnLock(phone, '2468');

    expect((await readAppLock(phone.secrets)).id).not.toBe(id);
  });
});

describe('biometrics', () => {
  it('open nothing until they are turned on', async () => {
    expect(await checkBiometrics(await lockedWith('2468'))).toBe(false);
  });

  it('stay off without a match', async () => {
    const phone = await lockedWith('2468');
    phone.biometrics.recognises = false;

    await setBiometric(phone, true);

    expect(await readAppLock(phone.secrets)).toMatchObject({ biometric: false });
  });

  it('end the wait that wrong PINs began', async () => {
    const phone = await lockedWith('2468', { wrongPins: 5 });
    await setBiometric(phone, true);

    expect(await checkBiometrics(phone)).toBe(true);
    expect(await readWrongPins(phone.secrets)).toBe(0);
  });
});
