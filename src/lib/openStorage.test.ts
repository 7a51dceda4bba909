import { listProfiles, profileTable } from '@/features/profiles/headless';
import { aProfile } from '@test/builders';
import { FakeDisk } from '@test/fakes/disk';
import { FakeSecrets, nodeCipher, nodeRandom } from '@test/fakes/security';

import { NewerDatabaseError } from './database';
import { LostKeyError, openStorage } from './openStorage';

function aPhone() {
  const disk = new FakeDisk();
  const secrets = new FakeSecrets();
  const launch = () => openStorage(disk, { secrets, cipher: nodeCipher, random: nodeRandom });
  return { disk, secrets, launch };
}

it('makes a 32-byte key on the first launch', async () => {
  const { secrets, launch } = aPhone();

  await launch();

  expect(await secrets.get('walletKey')).toMatch(/^[0-9a-f]{64}$/);
});

it('finds its records on the next launch', async () => {
  const { launch } = aPhone();
  const profile = aProfile();
  await profileTable.put((await launch()).database, profile);

  expect(await listProfiles((await launch()).database)).toEqual([profile]);
});

it('opens its sealed files on the next launch', async () => {
  const { launch } = aPhone();
  const name = await (await launch()).files.save(Uint8Array.of(1, 2, 3));

  expect(await (await launch()).files.read(name)).toEqual(Uint8Array.of(1, 2, 3));
});

it('makes no new key while a database exists', async () => {
  const { secrets, launch } = aPhone();
  await launch();
  await secrets.remove('walletKey');

  await expect(launch()).rejects.toThrow(LostKeyError);
  expect(await secrets.get('walletKey')).toBeNull();
});

it('treats a key that does not open the database as lost', async () => {
  const { disk, launch } = aPhone();
  await launch();
  await disk.load(await nodeRandom.bytes(4096));

  await expect(launch()).rejects.toThrow(LostKeyError);
});

it('refuses a database from a newer release, untouched', async () => {
  const { disk, launch } = aPhone();
  await (await launch()).database.run('PRAGMA user_version = 999');
  const before = disk.sqlite.export();

  await expect(launch()).rejects.toThrow(NewerDatabaseError);
  expect(Buffer.compare(disk.sqlite.export(), before)).toBe(0);
});

it('clears a PIN that outlived an uninstall', async () => {
  const { secrets, launch } = aPhone();
  await secrets.set('appLock', 'old');

  await launch();

  expect(await secrets.get('appLock')).toBeNull();
});

it('keeps the PIN of an existing wallet', async () => {
  const { secrets, launch } = aPhone();
  await launch();
  await secrets.set('appLock', 'current');

  await launch();

  expect(await secrets.get('appLock')).toBe('current');
});
