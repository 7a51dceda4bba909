import { sweepFiles } from '@/lib/files/sweepFiles';
import { contentsOf } from '@test/wallets';

import { UNTIDY_WALLET } from './untidyWallet';
import { BOTH_WAYS } from './version6';

describe.each(BOTH_WAYS)('an untidy first-release wallet, %s', (_, bringIn) => {
  it.each(['profiles', 'visits', 'plans', 'planSteps', 'attachments'])(
    'keeps all its %s',
    async (table) => {
      const contents = await contentsOf(await bringIn(UNTIDY_WALLET));

      expect(contents[table]).toHaveLength(UNTIDY_WALLET.tables[table].length);
    },
  );

  it('keeps every photo and file through the sweep of the next launch', async () => {
    const services = await bringIn(UNTIDY_WALLET);
    services.files.awaitingRecord.clear();

    await sweepFiles(services);

    expect(await services.files.list()).toEqual(UNTIDY_WALLET.files);
  });

  it('keeps the note of a visa-free record', async () => {
    const contents = await contentsOf(await bringIn(UNTIDY_WALLET));

    expect(JSON.stringify(contents)).toContain('Stamped in Madrid');
  });

  it('has no row that points at nothing', async () => {
    const { database } = await bringIn(UNTIDY_WALLET);

    expect(await database.all('PRAGMA foreign_key_check')).toEqual([]);
  });
});
