import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents/headless';
import { launchApp, tap } from '@test/app';
import { storeDocument, storeDocuments } from '@test/builders';
import { pdfOf } from '@test/fakes/pdfs';
import { sealPdf } from '@test/sealPdf';
import { createTestServices, type TestServices } from '@test/services';

function eVisa(expiry = '09 MAR 2028') {
  const rows = [
    'REPUBLIC OF KENYA',
    'ELECTRONIC VISA',
    'Visa number: 900F3927P',
    'Surname: OKAFOR',
    'Given names: ADAEZE',
    `Date of expiry: ${expiry}`,
  ];
  return pdfOf([{ rows }]);
}

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function importPdf(bytes: Uint8Array | null) {
  if (bytes) await services.tempFiles.willPick('visa.pdf', bytes, 'application/pdf');
  await launchApp(services);
  await tap(/^Add( a document)?$/);
  await tap(/^Import PDF/);
}

it('saves what it read, with the file', async () => {
  await importPdf(eVisa());

  await tap('Save');

  expect(await listDocuments(services.database)).toMatchObject([
    { number: '900F3927P', expiryDate: '2028-03-09', attachments: [{ name: 'visa.pdf' }] },
  ]);
});

it('returns to the Wallet when the picker is closed', async () => {
  await importPdf(null);

  expect(screen).toHavePathname('/');
});

it.each(['locked', 'damaged'] as const)('keeps a %s PDF for typing', async (problem) => {
  await importPdf(pdfOf(problem));

  await tap('Keep it and type the details');

  expect(screen.getByRole('button', { name: 'Open visa.pdf' })).toBeOnTheScreen();
});

it('still offers to keep a locked PDF when the second picker is closed', async () => {
  await importPdf(pdfOf('locked'));

  await tap('Choose another file');

  expect(screen.getByText('This PDF has a password')).toBeOnTheScreen();
});

it('says why a second file is refused, and no longer offers the first', async () => {
  await importPdf(pdfOf('locked'));
  await services.tempFiles.willPick('empty.pdf', new Uint8Array());

  await tap('Choose another file');

  expect(screen.getByText(/This file is empty/)).toBeOnTheScreen();
  expect(screen.queryByText('Keep it and type the details')).toBeNull();
});

it('asks for Pro for a file over 10 MB', async () => {
  await importPdf(new Uint8Array(11 * 1024 * 1024));

  expect(screen.getByText(/over Free’s 10 MB/)).toBeOnTheScreen();
});

it('asks for Pro when a link opens it in a full wallet', async () => {
  await storeDocuments(services, 10);

  await launchApp(services, '/import-pdf');

  expect(screen).toHavePathname('/paywall');
});

describe('"Update existing?"', () => {
  async function filesAfterUpdate(keptBytes: Uint8Array) {
    const attachments = [await sealPdf(services, 'visa.pdf', keptBytes)];
    await storeDocument(services, {
      type: 'visa',
      issuingCountry: 'KEN',
      number: '900F3927P',
      attachments,
    });
    await importPdf(eVisa());
    await tap('Save');
    await tap(/^Update/);
    return (await listDocuments(services.database))[0].attachments;
  }

  it('adds a reissued PDF beside the old one of the same name and size', async () => {
    expect(await filesAfterUpdate(eVisa('09 MAR 2027'))).toHaveLength(2);
  });

  it('does not keep the same PDF twice', async () => {
    expect(await filesAfterUpdate(eVisa())).toHaveLength(1);
  });
});
