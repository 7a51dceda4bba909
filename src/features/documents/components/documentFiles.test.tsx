import { screen } from '@testing-library/react-native';

import { launchApp, leaveAppFor, tap } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { sealPdf } from '@test/sealPdf';
import { createTestServices, type TestServices } from '@test/services';

const LETTER = Uint8Array.of(1, 2, 3);
const PHOTO = Uint8Array.of(4, 5);

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function openWithFile(changes = {}) {
  const attachments = [await sealPdf(services, 'visa.pdf', LETTER)];
  const { id } = await storeDocument(services, { attachments, ...changes });
  await launchApp(services, `/document/${id}`);
}

async function add(name: string, bytes = LETTER) {
  await services.tempFiles.willPick(name, bytes);
  await tap('Add a file');
}

function sentBytes() {
  return services.tempFiles.read(services.system.sharedFiles[0].uri);
}

it('keeps more files on Free than a plan does', async () => {
  await openWithFile();

  await add('receipt.pdf');
  await add('invitation.pdf');

  expect(screen.getAllByRole('button', { name: /^Open .*pdf$/ })).toHaveLength(3);
});

it('asks for Pro for a file over 10 MB', async () => {
  await openWithFile();

  await add('scan.pdf', new Uint8Array(11 * 1024 * 1024));

  expect(screen.getByText(/over Free’s 10 MB/)).toBeOnTheScreen();
});

it('deletes a removed file from the disk', async () => {
  await openWithFile();

  await tap('Remove visa.pdf');
  await tap('Remove');

  expect(await services.files.list()).toEqual([]);
});

it('keeps its files through an edit', async () => {
  await openWithFile();

  await tap('Edit');
  await tap('Save');

  expect(screen.getByRole('button', { name: /^Send a copy/ })).toBeOnTheScreen();
});

describe('"Send a copy"', () => {
  it('sends the only file at once, also from a read-only document', async () => {
    await storeDocuments(services, 10);
    await openWithFile();

    await tap(/^Send a copy/);

    expect(await sentBytes()).toEqual(LETTER);
  });

  it('asks which, when there is a photo too', async () => {
    await openWithFile({ images: [await services.files.save(PHOTO)] });

    await tap(/^Send a copy/);
    await tap('Photo 1.jpg');

    expect(await sentBytes()).toEqual(PHOTO);
  });

  it('leaves no plain copy on a later return to the app', async () => {
    await openWithFile();
    await tap(/^Send a copy/);

    await leaveAppFor(services, 11 * 60_000);

    expect(services.tempFiles.stored.size).toBe(0);
  });
});
