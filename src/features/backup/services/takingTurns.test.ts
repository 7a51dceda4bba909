import { deleteDocument } from '@/features/documents/headless';
import { sweepFiles } from '@/lib/files/sweepFiles';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';
import { backUp, restore } from '@test/wallets';

async function aWalletOfEightPhotos() {
  const phone = await createTestServices();
  const images = await Promise.all(
    Array.from({ length: 8 }, () => phone.files.save(Uint8Array.of(1))),
  );
  const document = await storeDocument(phone, { images });
  await sweepFiles(phone);
  return { phone, document };
}

/** Starts the other work at the first read of a photo, and gives it time to finish if it may. */
function interruptWith(phone, otherWork) {
  const { read } = phone.files;
  return new Promise((resolve) => {
    jest.spyOn(phone.files, 'read').mockImplementationOnce(async (name) => {
      resolve(otherWork());
      await new Promise((wake) => setTimeout(wake, 50));
      return read(name);
    });
  });
}

it('backs up every photo of a document that is deleted meanwhile', async () => {
  const { phone, document } = await aWalletOfEightPhotos();
  const deleting = interruptWith(phone, () =>
    deleteDocument(phone, document.id).then(() => sweepFiles(phone)),
  );

  const [backup] = await Promise.all([backUp(phone), deleting]);

  expect(backup.unreadableFiles).toBe(0);
});

it('backs up every photo of a wallet that a restore replaces meanwhile', async () => {
  const { phone } = await aWalletOfEightPhotos();
  const empty = await backUp(await createTestServices());
  const restoring = interruptWith(phone, () => restore(phone, empty).then(() => sweepFiles(phone)));

  const [backup] = await Promise.all([backUp(phone), restoring]);

  expect(backup.unreadableFiles).toBe(0);
});

it('restores every photo although a sweep starts meanwhile', async () => {
  const { phone, document } = await aWalletOfEightPhotos();
  const backup = await backUp(phone);
  await deleteDocument(phone, document.id);
  const sweeping = interruptWith(phone, () => sweepFiles(phone));

  await Promise.all([restore(phone, backup), sweeping]);

  expect(await phone.files.list()).toHaveLength(8);
});

it('keeps a photo that is saved during a restore that then fails', async () => {
  const { bytes, key } = await backUp((await aWalletOfEightPhotos()).phone);
  const phone = await createTestServices();
  const saving = interruptWith(phone, () => phone.files.save(Uint8Array.of(2)));

  await expect(restore(phone, { bytes: bytes.slice(0, -1), key })).rejects.toThrow('damaged');

  expect(await phone.files.list()).toEqual([await saving]);
});
