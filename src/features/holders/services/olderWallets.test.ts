import { listDocuments } from '@/features/documents/headless';
import { UNTIDY_WALLET } from '@test/releases/untidyWallet';
import { BOTH_WAYS } from '@test/releases/version6';

import { listHolders } from './holderStorage';
import { possessives } from '../utils/holderNames';

describe.each(BOTH_WAYS)('an untidy first-release wallet, %s', (_, bringIn) => {
  it('has each person once, with their own EES date', async () => {
    const { database } = await bringIn(UNTIDY_WALLET);

    const holders = await listHolders(database);

    expect(holders.map(({ name, eesFirstDate }) => [name, eesFirstDate])).toEqual([
      ['Tom', '2026-08-01'],
      ['Anna', '2026-10-12'],
      ['Lea', null],
      ['Mia', null],
      ['Me', null],
      ['Gran', null],
    ]);
  });

  it('gives a licence without a birth date to the person that it names', async () => {
    const { database } = await bringIn(UNTIDY_WALLET);

    const licence = (await listDocuments(database)).find(({ id }) => id === 'tomLicence');

    expect(possessives(await listHolders(database))(licence)).toBe('Tom’s');
  });
});
