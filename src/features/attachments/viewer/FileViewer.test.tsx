import { screen } from '@testing-library/react-native';

import { launchApp, settle, tap } from '@test/app';
import { pdfOf } from '@test/fakes/pdfs';
import { storeFullPlan } from '@test/planBuilders';
import { sealPdf } from '@test/sealPdf';
import { createTestServices, type TestServices } from '@test/services';

const PAGE = { rows: [] };

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function view(bytes: Uint8Array) {
  const attachments = [await sealPdf(services, 'policy.pdf', bytes)];
  const plan = await storeFullPlan(services, { attachments });
  await launchApp(services, `/plan/${plan.id}`);
  await tap('Open policy.pdf');
}

it('shows a page with no plain file on the disk', async () => {
  await view(pdfOf([PAGE]));

  expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
  expect(services.tempFiles.stored.size).toBe(0);
});

it('draws only the page in view and its neighbour', async () => {
  await view(pdfOf(Array(500).fill(PAGE)));

  expect(services.pdfs.drawnPages).toEqual([0, 1]);
});

it('closes the PDF with the viewer', async () => {
  await view(pdfOf([PAGE]));

  await tap('Close');

  expect(services.pdfs.openCount).toBe(0);
});

it('closes a PDF that opens after the viewer has gone', async () => {
  const pdf = await services.pdfs.open(pdfOf([PAGE]));
  let finishOpening;
  jest
    .spyOn(services.pdfs, 'open')
    .mockReturnValue(new Promise((resolve) => (finishOpening = resolve)));
  await view(pdfOf([PAGE]));
  await tap('Close');

  finishOpening(pdf);
  await settle();

  expect(services.pdfs.openCount).toBe(0);
});

it('shows the pages beside a damaged one', async () => {
  await view(pdfOf([null, PAGE]));

  expect(screen.getByText(/This page is damaged/)).toBeOnTheScreen();
  expect(services.pdfs.drawnPages).toEqual([1]);
});

it.each([
  ['locked', 'This PDF has a password'],
  ['damaged', 'This file can’t be read as a PDF'],
] as const)('says so when the PDF is %s', async (problem, message) => {
  await view(pdfOf(problem));

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('sends a copy of a PDF that it cannot show', async () => {
  await view(pdfOf('locked'));

  await tap('Send a copy');

  const [{ uri }] = services.system.sharedFiles;
  expect(await services.tempFiles.read(uri)).toEqual(pdfOf('locked'));
});
