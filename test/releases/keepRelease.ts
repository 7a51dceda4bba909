import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { recoveryKeyStep } from '@/features/backup/headless';
import { editDocument, listDocuments } from '@/features/documents/headless';
import { markLost } from '@/features/replacement/headless';

import { version } from '../../package.json';
import { agreeToCalendar } from '../reminders/calendar';
import { aFullWallet, backUp, contentsOf } from '../wallets';

/** The full wallet with a loss, a document's file, calendar events and its wrapped key. */
async function aWalletToKeep() {
  const services = await aFullWallet();
  const [, { id }] = await listDocuments(services.database);
  const sealedName = await services.files.save(await services.random.bytes(300));
  const report = {
    id: 'report',
    name: 'Report.pdf',
    path: sealedName,
    mime: 'application/pdf',
    sizeBytes: 300,
  };

  await editDocument(services, id, { attachments: [report] });
  await markLost(services, id);
  await agreeToCalendar(services);
  await recoveryKeyStep.run(services, 'launch');
  return services;
}

/** Keeps a wallet as this release stores it. It refuses to touch the folder of a kept release. */
async function keepRelease() {
  const services = await aWalletToKeep();
  const backup = await backUp(services);
  const keys = { walletKey: await services.secrets.get('walletKey'), recoveryKey: backup.key };

  const folder = path.join(__dirname, version);
  mkdirSync(folder);
  mkdirSync(path.join(folder, 'sealed'));
  writeFileSync(path.join(folder, 'keys.json'), JSON.stringify(keys));
  writeFileSync(path.join(folder, 'contents.json'), JSON.stringify(await contentsOf(services)));
  writeFileSync(path.join(folder, 'backup.stampfold'), backup.bytes);
  writeFileSync(path.join(folder, 'wallet.db'), services.disk.sqlite!.export());
  writeFileSync(path.join(folder, 'wallet.key'), services.disk.wrappedKey!);
  for (const [name, { bytes }] of services.disk.stored) {
    writeFileSync(path.join(folder, 'sealed', name), bytes);
  }
}

keepRelease();
