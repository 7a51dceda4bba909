import { listDocuments } from '@/features/documents/headless';
import { linkTable, listLinks } from '@/features/sharing/services/linkStorage';
import { retryRevokes, revokeLink } from '@/features/sharing/services/revokeLinks';
import { readIsPro } from '@/features/subscription/headless';
import { DATABASE_VERSION } from '@/lib/database';
import { storeDocument, storeDocuments } from '@test/builders';
import { fakeShareServer } from '@test/fakes/shareServer';
import { createTestServices } from '@test/services';
import { aSharingWallet } from '@test/sharingWallet';
import { aFullWallet, backUp, contentsOf, restore } from '@test/wallets';

import { createFrameWriter } from '../format/frames';
import { HEADER_BYTES, sealingFor } from '../format/header';

async function aSmallBackup() {
  const services = await createTestServices({ pro: true });
  await storeDocument(services, { images: [await services.files.save(Uint8Array.of(1, 2, 3))] });
  return backUp(services);
}

it('brings a full wallet back identical, in place of another', async () => {
  const original = await aFullWallet();
  const backup = await backUp(original);
  const newPhone = await aFullWallet();

  await restore(newPhone, backup);

  expect(await contentsOf(newPhone)).toEqual(await contentsOf(original));
});

it('brings back more documents than fit one page, in order', async () => {
  const original = await createTestServices();
  const documents = await storeDocuments(original, 260);
  const newPhone = await createTestServices();

  await restore(newPhone, await backUp(original));

  expect(await listDocuments(newPhone.database)).toEqual(documents);
});

it('does not carry Pro', async () => {
  const newPhone = await createTestServices();

  await restore(newPhone, await aSmallBackup());

  expect(await readIsPro(newPhone.database)).toBe(false);
});

it('shows no name in the file', async () => {
  expect(Buffer.from((await aSmallBackup()).bytes).includes('RAMAN')).toBe(false);
});

it('takes the key in lower case, with spaces, and with O for 0', async () => {
  const { bytes, key } = await aSmallBackup();
  const newPhone = await createTestServices();

  await restore(newPhone, {
    bytes,
    key: key.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o'),
  });

  expect(await listDocuments(newPhone.database)).toHaveLength(1);
});

it('is made without a photo that cannot be read, and counts it', async () => {
  const services = await createTestServices();
  await storeDocument(services, { images: ['gone'] });

  expect((await backUp(services)).unreadableFiles).toBe(1);
});

describe('a restore onto the same wallet', () => {
  async function backUpOnePhoto() {
    const services = await createTestServices();
    const name = await services.files.save(Uint8Array.of(1, 2, 3));
    await storeDocument(services, { images: [name] });
    return { services, name, backup: await backUp(services) };
  }

  it('does not write over a sound photo', async () => {
    const { services, backup } = await backUpOnePhoto();
    const write = jest.spyOn(services.disk.folder, 'write');

    await restore(services, backup);

    expect(write).not.toHaveBeenCalled();
  });

  it('mends a damaged photo', async () => {
    const { services, name, backup } = await backUpOnePhoto();
    await services.disk.folder.write(name, Uint8Array.of(0));

    await restore(services, backup);

    expect(await services.files.read(name)).toEqual(Uint8Array.of(1, 2, 3));
  });
});

describe('a restore changes nothing', () => {
  async function expectRefusal(backup, message) {
    const phone = await createTestServices();
    await storeDocument(phone);
    const before = await contentsOf(phone);

    await expect(restore(phone, backup)).rejects.toThrow(message);
    expect(await contentsOf(phone)).toEqual(before);
    expect(await phone.files.list()).toEqual([]);
  }

  it('with the key of another wallet', async () => {
    await expectRefusal(
      { ...(await aSmallBackup()), key: (await aSmallBackup()).key },
      'doesn’t open this backup',
    );
  });

  it('with half a key', async () => {
    await expectRefusal({ ...(await aSmallBackup()), key: 'ABCD-EFGH' }, '32 letters and digits');
  });

  it('with a file that is no backup', async () => {
    await expectRefusal(
      { bytes: new TextEncoder().encode('type,number') },
      'isn’t a Stampfold backup',
    );
  });

  it('with a file that is cut, wherever', async () => {
    const { bytes, key } = await aSmallBackup();

    for (let length = 10; length < bytes.length; length += 37) {
      await expectRefusal({ bytes: bytes.slice(0, length), key }, 'cut short or damaged');
    }
  });

  it('with a byte altered, wherever', async () => {
    const { bytes, key } = await aSmallBackup();

    for (let at = HEADER_BYTES; at < bytes.length; at += 37) {
      await expectRefusal({ bytes: bytes.with(at, bytes[at] ^ 1), key }, 'cut short or damaged');
    }
  });

  it('with a newer file format', async () => {
    const { bytes, key } = await aSmallBackup();

    await expectRefusal({ bytes: bytes.with('STAMPFOLD'.length, 2), key }, 'newer version');
  });

  it('with records from a newer database', async () => {
    const services = await createTestServices();
    const { key } = await backUp(services);
    const writer = await createFrameWriter(services, 'newer', sealingFor(key, new Uint8Array(16)));
    await writer.writeEntry({
      kind: 'summary',
      createdAt: '2030-01-01T00:00:00.000Z',
      databaseVersion: DATABASE_VERSION + 1,
      counts: { profiles: 1, documents: 0, visits: 0, plans: 0, files: 0 },
    });

    await expectRefusal({ bytes: await services.tempFiles.read(writer.uri), key }, 'newer version');
  });
});

describe('a live link', () => {
  it('can be revoked from the new phone, in the name of the old one', async () => {
    const { services, share } = await aSharingWallet();
    await share();
    const newPhone = await createTestServices();
    const server = fakeShareServer(newPhone);
    await restore(newPhone, await backUp(services));

    await revokeLink(newPhone, (await linkTable.all(newPhone.database))[0]);

    expect(server.calls[0].headers.Authorization).toBe(
      `Bearer ${await services.secrets.get('deviceToken')}`,
    );
  });

  it('is revoked when a backup that does not hold it is restored', async () => {
    const { services, share, server } = await aSharingWallet();
    const backup = await backUp(services);
    await share();

    await restore(services, backup);
    await retryRevokes(services);

    expect(server.liveIds.size).toBe(0);
  });

  it('does not come back once it was revoked', async () => {
    const { services, share, document } = await aSharingWallet();
    const link = await share();
    const backup = await backUp(services);
    await revokeLink(services, link);

    await restore(services, backup);

    expect(await listLinks(services, document.id)).toMatchObject([{ state: 'ended' }]);
  });
});
