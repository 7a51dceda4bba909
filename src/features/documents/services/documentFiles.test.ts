import { sweepFiles } from '@/lib/files/sweepFiles';
import { storeDocument, storeDocuments } from '@test/builders';
import { UNTIDY_WALLET } from '@test/releases/untidyWallet';
import { BOTH_WAYS } from '@test/releases/version6';
import { sealPdf } from '@test/sealPdf';
import { createTestServices, type TestServices } from '@test/services';
import { backUp, reopen, restore } from '@test/wallets';

import { addFile, removeFile } from './documentFiles';
import { deleteDocument, findDocument, listDocuments } from './documentStorage';

const BYTES = Uint8Array.of(1, 2, 3);

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function storeWithFile() {
  const file = await sealPdf(services, 'visa.pdf', BYTES);
  const { id } = await storeDocument(services, { attachments: [file] });
  return { id, file };
}

it('is spared by the sweep after a restart', async () => {
  const { file } = await storeWithFile();

  await sweepFiles(await reopen(services));

  expect(await services.files.list()).toEqual([file.path]);
});

it('leaves the disk with its document', async () => {
  const { id } = await storeWithFile();
  await sweepFiles(services);

  await deleteDocument(services, id);
  await sweepFiles(services);

  expect(await services.files.list()).toEqual([]);
});

it('comes back from a backup on another phone', async () => {
  const { id, file } = await storeWithFile();
  const newPhone = await createTestServices();

  await restore(newPhone, await backUp(services));

  expect((await findDocument(newPhone.database, id)).attachments).toEqual([file]);
  expect([...(await newPhone.files.read(file.path))]).toEqual([...BYTES]);
});

describe('a document that is read-only without Pro', () => {
  beforeEach(() => storeDocuments(services, 10));

  it('takes no new file', async () => {
    const { id, file } = await storeWithFile();

    await expect(addFile(services, id, file)).rejects.toMatchObject({ reason: 'readOnly' });
  });

  it('can have a file removed', async () => {
    const { id, file } = await storeWithFile();

    await removeFile(services, id, file);

    expect((await findDocument(services.database, id)).attachments).toEqual([]);
  });
});

it.each(BOTH_WAYS)('can be added in a first-release wallet that was %s', async (_, bringIn) => {
  const phone = await bringIn(UNTIDY_WALLET);
  const [{ id }] = await listDocuments(phone.database);
  const file = await sealPdf(phone, 'visa.pdf', BYTES);

  await addFile(phone, id, file);

  expect((await findDocument(phone.database, id)).attachments).toEqual([file]);
});
