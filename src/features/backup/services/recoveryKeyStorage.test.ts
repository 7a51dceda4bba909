import { turnOnLock } from '@/features/lock/services/lockStorage';
import { createTestServices } from '@test/services';
import {
  aFullWallet,
  backUp,
  contentsOf,
  moveToNewPhone,
  reopen,
  restore,
  transferFrom,
} from '@test/wallets';

import {
  hasKeptRecoveryKey,
  loadRecoveryKey,
  recoveryKeyStep,
  setRecoveryKeyKept,
} from './recoveryKeyStorage';
import { parseRecoveryKey } from '../format/recoveryKey';

async function opensWith(newPhone, key) {
  const { recover } = await reopen(newPhone).catch((error) => error);
  return recover(parseRecoveryKey(key));
}

it('opens the whole wallet after two moves to a new phone', async () => {
  const firstPhone = await aFullWallet();

  const thirdPhone = await moveToNewPhone(await moveToNewPhone(firstPhone));

  expect(await contentsOf(thirdPhone)).toEqual(await contentsOf(firstPhone));
});

it('leaves the wallet’s key nowhere in the clear', async () => {
  const phone = await createTestServices();

  await setRecoveryKeyKept(phone, true);

  expect(Buffer.from(phone.disk.wrappedKey).toString('hex')).not.toContain(
    await phone.secrets.get('walletKey'),
  );
});

it('does not count as kept when the disk was too full for it to work', async () => {
  const phone = await createTestServices();
  jest.spyOn(phone.disk, 'writeWrappedKey').mockRejectedValue(new Error('No space left'));

  await expect(setRecoveryKeyKept(phone, true)).rejects.toThrow('No space left');
  expect(await hasKeptRecoveryKey(phone.database)).toBe(false);
});

it('clears a PIN that an earlier install left on the new phone', async () => {
  const oldPhone = await createTestServices();
  await setRecoveryKeyKept(oldPhone, true);
  const newPhone = await transferFrom(oldPhone);
  await turnOnLock(newPhone, '2468');

  await opensWith(newPhone, await loadRecoveryKey(oldPhone));

  expect(await newPhone.secrets.get('appLock')).toBeNull();
});

it('is the backup’s key after a restore, and no longer the earlier one', async () => {
  const backup = await backUp(await createTestServices());
  const phone = await createTestServices();
  await setRecoveryKeyKept(phone, true);
  const earlierKey = await loadRecoveryKey(phone);

  await restore(phone, backup);
  await recoveryKeyStep.run(phone, 'write');

  const newPhone = await transferFrom(phone);
  expect(await opensWith(newPhone, earlierKey)).toBe(false);
  expect(await opensWith(newPhone, backup.key)).toBe(true);
});
