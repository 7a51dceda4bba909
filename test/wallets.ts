import {
  loadRecoveryKey,
  makeBackup,
  parseRecoveryKey,
  pickBackup,
  restoreBackup,
  setRecoveryKeyKept,
  unlockBackup,
} from '@/features/backup/headless';
import { keepRead } from '@/features/chip/services/keepRead';
import { documentTable } from '@/features/documents/headless';
import { changeOffsets } from '@/features/reminders/services/timingStorage';
import { issueCard } from '@/features/verified-cards/services/cardStorage';
import { listReferencedFiles } from '@/lib/files/sweepFiles';
import { type LostKeyError, openStorage } from '@/lib/openStorage';
import type { Services } from '@/lib/services';
import { addSampleFamily } from '@dev/samples/family';
import { addSamplePlans } from '@dev/samples/plans';
import { addSampleVisits } from '@dev/samples/visits';

import { goodReadOf, importTestIssuers } from './chip/wallet';
import { createTestServices, type TestServices } from './services';

/** The sample family on Pro, with visits, plans, files, reminder timing and a verified card. */
export async function aFullWallet() {
  const services = await createTestServices({ pro: true });
  const documents = await addSampleFamily(services);
  await addSampleVisits(services, documents);
  await addSamplePlans(services, documents);

  const images = [await services.files.save(await services.random.bytes(300))];
  const [passport] = documents;
  await documentTable.update(services.database, passport.id, { images });
  await changeOffsets(services, passport.id, () => [365, 30]);
  await importTestIssuers(services, [passport.issuingCountry]);
  await keepRead(services, await goodReadOf(services, passport));
  await issueCard(services, passport.id);
  return services;
}

/** Every table's rows, and under `files` the plain bytes of each file that a row names. */
export async function contentsOf({ database, files }: Pick<Services, 'database' | 'files'>) {
  const contents: Record<string, unknown[]> = {};
  const tables = await database.all<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  for (const { name } of tables)
    contents[name] = await database.all(`SELECT * FROM ${name} ORDER BY rowid`);

  const names = await listReferencedFiles(database);
  contents.files = await Promise.all(
    names.map(async (name) => [name, await files.readBase64(name)]),
  );
  return contents;
}

export async function backUp(services: TestServices) {
  const { unreadableFiles } = await makeBackup(services, () => undefined);
  const [{ uri }] = services.system.sharedFiles.slice(-1);
  return {
    bytes: await services.tempFiles.read(uri),
    key: await loadRecoveryKey(services),
    unreadableFiles,
  };
}

export async function restore(
  services: TestServices,
  { bytes, key }: { bytes: Uint8Array; key: string },
) {
  await services.tempFiles.willPick('wallet.stampfold', bytes);
  const backup = await unlockBackup(services, (await pickBackup(services))!, key);
  await restoreBackup(services, backup, () => undefined);
}

/** The same phone after a restart of the app. */
export async function reopen(phone: TestServices): Promise<TestServices> {
  return { ...phone, ...(await openStorage(phone.disk, phone)) };
}

/** A new phone after the system's transfer: the wallet's files, and an empty keystore. `reopen` it. */
export async function transferFrom(oldPhone: TestServices) {
  const newPhone = await createTestServices({ pro: oldPhone.billing.pro });
  newPhone.clock.set(oldPhone.clock.now());
  newPhone.secrets.stored.clear();
  newPhone.calendars.signInAfter(oldPhone.calendars);
  await oldPhone.disk.copyTo(newPhone.disk);
  return newPhone;
}

/** Keeps the recovery key, transfers the wallet and opens it with that key. */
export async function moveToNewPhone(oldPhone: TestServices) {
  await setRecoveryKeyKept(oldPhone, true);
  const key = parseRecoveryKey(await loadRecoveryKey(oldPhone));
  const newPhone = await transferFrom(oldPhone);
  await reopen(newPhone).catch(({ recover }: LostKeyError) => recover?.(key));
  return reopen(newPhone);
}
