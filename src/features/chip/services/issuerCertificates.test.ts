import { testIssuerCertificate, testMasterList } from '@dev/chip';
import { withByteChanged } from '@test/chip/passport';
import { importTestIssuers } from '@test/chip/wallet';
import { createTestServices, type TestServices } from '@test/services';

import {
  findMasterList,
  listCertificates,
  pickMasterList,
  removeMasterList,
} from './issuerCertificates';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

it('keeps each country’s certificates', async () => {
  await importTestIssuers(services, ['DEU', 'CAN']);

  expect(await listCertificates(services.database, 'CAN')).toEqual([testIssuerCertificate('CAN')]);
});

it('trusts nothing of a list that was only picked', async () => {
  await services.tempFiles.willPick('list.ml', testMasterList(['CAN']));

  await pickMasterList(services);

  expect(await findMasterList(services.database)).toBeNull();
});

it('drops a country that the next list leaves out', async () => {
  await importTestIssuers(services, ['DEU', 'CAN']);

  await importTestIssuers(services, ['DEU']);

  expect(await listCertificates(services.database, 'CAN')).toEqual([]);
});

it('removes the certificates with their list', async () => {
  await importTestIssuers(services, ['CAN']);

  await removeMasterList(services);

  expect(await listCertificates(services.database, 'CAN')).toEqual([]);
});

it('gives nothing when the picker is cancelled', async () => {
  expect(await pickMasterList(services)).toBeNull();
});

it.each([
  ['an empty file', new Uint8Array(), 'isn’t a master list'],
  ['a zip file', Uint8Array.of(0x50, 0x4b, 3, 4), 'unzip it first'],
  ['a file over 8 MB', new Uint8Array(8 * 1024 * 1024 + 1), 'over 8 MB'],
  [
    'a list with one byte changed',
    withByteChanged(testMasterList(['CAN']), 300),
    'signature doesn’t hold',
  ],
])('refuses %s, and says why', async (_, bytes, message) => {
  await services.tempFiles.willPick('list.ml', bytes);

  await expect(pickMasterList(services)).rejects.toThrow(message);
});

it('removes its copy of the picked file', async () => {
  await importTestIssuers(services, ['CAN']);

  expect(services.tempFiles.stored.size).toBe(0);
});
