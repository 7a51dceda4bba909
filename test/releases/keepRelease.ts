import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../package.json';
import { aFullWallet, backUp, contentsOf } from '../wallets';

/** Keeps a wallet as this release stores it. It refuses to touch the folder of a kept release. */
async function keepRelease() {
  const services = await aFullWallet();
  const backup = await backUp(services);
  const keys = { walletKey: await services.secrets.get('walletKey'), recoveryKey: backup.key };

  const folder = path.join(__dirname, version);
  mkdirSync(folder);
  mkdirSync(path.join(folder, 'sealed'));
  writeFileSync(path.join(folder, 'keys.json'), JSON.stringify(keys));
  writeFileSync(path.join(folder, 'contents.json'), JSON.stringify(await contentsOf(services)));
  writeFileSync(path.join(folder, 'backup.stampfold'), backup.bytes);
  writeFileSync(path.join(folder, 'wallet.db'), services.disk.sqlite!.export());
  for (const [name, { bytes }] of services.disk.stored) {
    writeFileSync(path.join(folder, 'sealed', name), bytes);
  }
}

keepRelease();
