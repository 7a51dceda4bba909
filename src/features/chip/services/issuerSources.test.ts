import { testIssuerCertificate, testMasterList } from '@dev/chip';
import { withByteChanged } from '@test/chip/passport';
import { importFile, importTestIssuers } from '@test/chip/wallet';
import { createTestServices, type TestServices } from '@test/services';

import {
  listCertificates,
  listIssuerSources,
  pickIssuerFile,
  removeIssuerSource,
} from './issuerSources';

const CANADA = Buffer.from(testIssuerCertificate('CAN')).toString('base64');

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

const canadianCertificates = () => listCertificates(services.database, 'CAN');

async function removeFirstSource() {
  const [{ id }] = await listIssuerSources(services.database);
  await removeIssuerSource(services, id);
}

it('trusts nothing of a list that was only picked', async () => {
  await services.tempFiles.willPick('list.ml', testMasterList(['CAN']));

  await pickIssuerFile(services);

  expect(await canadianCertificates()).toEqual([]);
});

it('keeps a list beside another publisher’s', async () => {
  await importTestIssuers(services, ['DEU', 'CAN']);

  await importTestIssuers(services, ['ITA']);

  expect(await canadianCertificates()).toEqual([CANADA]);
});

it('keeps a list beside the certificate that vouches for it', async () => {
  await importTestIssuers(services, ['DEU', 'CAN']);

  await importFile(services, 'root.cer', testIssuerCertificate('DEU'));

  expect(await canadianCertificates()).toEqual([CANADA]);
});

it('drops a country that its publisher’s next list leaves out', async () => {
  await importTestIssuers(services, ['DEU', 'CAN']);

  await importTestIssuers(services, ['DEU']);

  expect(await canadianCertificates()).toEqual([]);
});

it('removes the certificates with their source', async () => {
  await importTestIssuers(services, ['CAN']);

  await removeFirstSource();

  expect(await canadianCertificates()).toEqual([]);
});

it('keeps a certificate that another source holds too', async () => {
  await importTestIssuers(services, ['DEU', 'CAN']);
  await importTestIssuers(services, ['ITA', 'CAN']);

  await removeFirstSource();

  expect(await canadianCertificates()).toEqual([CANADA]);
});

it('gives nothing when the picker is cancelled', async () => {
  expect(await pickIssuerFile(services)).toBeNull();
});

it.each([
  ['an empty file', new Uint8Array(), 'no whole master list'],
  ['the start of a zip file', Uint8Array.of(0x50, 0x4b, 3, 4), 'damaged or incomplete'],
  ['a file over 32 MB', new Uint8Array(32 * 1024 * 1024 + 1), 'over 32 MB'],
  [
    'a list with one byte changed',
    withByteChanged(testMasterList(['CAN']), 300),
    'signature doesn’t hold',
  ],
])('refuses %s, and says why', async (_, bytes, message) => {
  await services.tempFiles.willPick('list.ml', bytes);

  await expect(pickIssuerFile(services)).rejects.toThrow(message);
});

it('removes its copy of the picked file', async () => {
  await importTestIssuers(services, ['CAN']);

  expect(services.tempFiles.stored.size).toBe(0);
});
