import { deleteDocument } from '@/features/documents/headless';
import { storeDocument } from '@test/builders';
import { createTestServices } from '@test/services';

import { openStorage } from '../openStorage';
import { sealPhoto } from './sealPhoto';
import { sweepFiles } from './sweepFiles';

const PHOTO = new TextEncoder().encode('the bytes of a passport photo');

describe('a sealed file', () => {
  it('is not readable on the disk', async () => {
    const { files, disk } = await createTestServices();

    const name = await files.save(PHOTO);

    expect(Buffer.from(await disk.folder.read(name)).includes('passport')).toBe(false);
  });

  it('does not open once a byte has changed', async () => {
    const { files, disk } = await createTestServices();
    const name = await files.save(PHOTO);

    disk.stored.get(name).bytes[20] ^= 1;

    await expect(files.read(name)).rejects.toThrow('unable to authenticate');
  });

  it('does not open under the name of another', async () => {
    const { files, disk } = await createTestServices();

    await disk.folder.write('other', await disk.folder.read(await files.save(PHOTO)));

    await expect(files.read('other')).rejects.toThrow('unable to authenticate');
  });

  it('cannot be written outside its folder', async () => {
    const { files } = await createTestServices();

    await expect(files.write('../wallet.db', PHOTO)).rejects.toThrow("not a file's name");
  });
});

describe('sealing a photo', () => {
  it('re-encodes it, which drops its GPS tags', async () => {
    const services = await createTestServices();

    await sealPhoto(services, await services.tempFiles.write('photo.jpg', PHOTO));

    expect(services.photos.edits).toEqual([{ rotate: 0, maxSide: 2000 }]);
  });

  it('leaves no plain copy', async () => {
    const services = await createTestServices();

    await sealPhoto(services, await services.tempFiles.write('photo.jpg', PHOTO));

    expect(services.tempFiles.stored.size).toBe(0);
  });

  it('leaves no plain copy when it fails', async () => {
    const services = await createTestServices();
    const uri = await services.tempFiles.write('photo.jpg', PHOTO);
    services.disk.writesLeft = 0;

    await expect(sealPhoto(services, uri)).rejects.toThrow('disk is full');
    expect(services.tempFiles.stored.size).toBe(0);
  });
});

describe('the sweep', () => {
  async function relaunch(services) {
    return openStorage(services.disk, services);
  }

  it('keeps a file that a document names', async () => {
    const services = await createTestServices();
    const name = await services.files.save(PHOTO);
    await storeDocument(services, { images: [name] });

    await sweepFiles(await relaunch(services));

    expect(await services.files.list()).toEqual([name]);
  });

  it('removes the photo of a deleted document at once', async () => {
    const services = await createTestServices();
    const { id } = await storeDocument(services, { images: [await services.files.save(PHOTO)] });
    await sweepFiles(services);

    await deleteDocument(services, id);
    await sweepFiles(services);

    expect(await services.files.list()).toEqual([]);
  });

  it('spares the photo of a Review that is not saved yet', async () => {
    const services = await createTestServices();
    const name = await services.files.save(PHOTO);

    await sweepFiles(services);

    expect(await services.files.list()).toEqual([name]);
  });

  it('removes the photo of an abandoned Review at the next launch', async () => {
    const services = await createTestServices();
    await services.files.save(PHOTO);

    await sweepFiles(await relaunch(services));

    expect(await services.files.list()).toEqual([]);
  });
});
