import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parseRecoveryKey, recoveryKeyStep } from '@/features/backup/headless';
import { openCard } from '@/features/verified-cards/services/cardStorage';
import { createTestServices } from '@test/services';
import { contentsOf, reopen, restore, transferFrom } from '@test/wallets';

const VERSIONS = readdirSync(__dirname).filter((name) => /^\d/.test(name));

/** By release and table, where a migration moved values: a query that gives the released rows. */
const MOVED = {
  '1.0.0': {
    preferences:
      "SELECT * FROM preferences WHERE name IN ('recoveryKey', 'lastBackupAt') ORDER BY rowid",
    plans: "SELECT *, remindAt || 'T09:00:00.000Z' AS remindAt FROM plans ORDER BY rowid",
    documents: `
    SELECT documents.*, iif(isSchengen, eesFirstDate, NULL) AS eesFirstDate
    FROM documents JOIN holders ON holders.id = holderId ORDER BY documents.rowid`,
  },
};

describe.each(VERSIONS)('what release %s stored', (version) => {
  const read = (...names) => readFileSync(path.join(__dirname, version, ...names));
  const keys = JSON.parse(read('keys.json'));
  const contents = JSON.parse(read('contents.json'));

  async function releasedContentsOf(services) {
    const contents = await contentsOf(services);
    for (const [table, query] of Object.entries(MOVED[version] ?? {})) {
      contents[table] = await services.database.all(query);
    }
    return contents;
  }

  async function openKeptWallet() {
    const services = await createTestServices();
    await services.secrets.set('walletKey', keys.walletKey);
    await services.disk.load(read('wallet.db'));
    for (const [name] of contents.files)
      await services.disk.folder.write(name, read('sealed', name));
    return reopen(services);
  }

  it('opens with every record and sealed file', async () => {
    expect(await releasedContentsOf(await openKeptWallet())).toMatchObject(contents);
  });

  it('still has a verified card that holds', async () => {
    const [{ documentId }] = contents.verifiedCards;

    expect(await openCard(await openKeptWallet(), documentId)).toMatchObject({ voidReason: null });
  });

  it('opens on a new phone with the recovery key that it had then', async () => {
    const oldPhone = await openKeptWallet();
    await recoveryKeyStep.run(oldPhone, 'launch');
    const newPhone = await transferFrom(oldPhone);

    await reopen(newPhone).catch(({ recover }) => recover(parseRecoveryKey(keys.recoveryKey)));

    expect(await releasedContentsOf(await reopen(newPhone))).toMatchObject(contents);
  });

  it('comes back whole from its backup', async () => {
    const services = await createTestServices();
    // Pro is not part of a backup.
    const { entitlement, ...wallet } = contents;

    await restore(services, { bytes: read('backup.stampfold'), key: keys.recoveryKey });

    expect(await releasedContentsOf(services)).toMatchObject(wallet);
  });
});

it('unwraps the key that release 1.1.0 wrapped', async () => {
  const read = (name) => readFileSync(path.join(__dirname, '1.1.0', name));
  const keys = JSON.parse(read('keys.json'));
  const newPhone = await createTestServices();
  await newPhone.secrets.remove('walletKey');
  await newPhone.disk.load(read('wallet.db'));
  await newPhone.disk.writeWrappedKey(read('wallet.key'));

  await reopen(newPhone).catch(({ recover }) => recover(parseRecoveryKey(keys.recoveryKey)));

  expect(await newPhone.secrets.get('walletKey')).toBe(keys.walletKey);
});
