import { photoOf } from '@test/fakes/capture';
import { pdfOf } from '@test/fakes/pdfs';
import { sealPdf } from '@test/sealPdf';
import { createTestServices, type TestServices } from '@test/services';

import { draftFromFile } from './draftFromFile';

const COVER = { rows: ['Dear traveller', 'Please find your document enclosed.'] };
const VISA = { rows: ['ELECTRONIC VISA', 'Visa number: 900F3927P', 'Surname: OKAFOR'] };
const ZONE = {
  rows: [
    'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<<',
    'L898902C36UTO7408122F1204159ZE184226B<<<<<10',
  ],
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function read(bytes: Uint8Array, label = {}) {
  return draftFromFile(services, { ...(await sealPdf(services, 'visa.pdf', bytes)), ...label });
}

it('reads a zone behind a covering letter', async () => {
  const { values } = await read(pdfOf([COVER, ZONE]));

  expect(values).toMatchObject({ type: 'passport', number: 'L898902C3', surname: 'ERIKSSON' });
});

it('reads the print where there is no zone', async () => {
  const { values } = await read(pdfOf([VISA]));

  expect(values).toMatchObject({ type: 'visa', number: '900F3927P' });
});

it('reads past a damaged page', async () => {
  const { values } = await read(pdfOf([null, VISA]));

  expect(values.number).toBe('900F3927P');
});

it('calls a PDF damaged when no page can be drawn', async () => {
  await expect(read(pdfOf([null]))).rejects.toMatchObject({ problem: 'damaged' });
});

it('reads the start of a long PDF, and says so', async () => {
  const { notice } = await read(pdfOf([VISA, ...Array(299).fill(COVER)]));

  expect(services.pdfs.drawnPages).toEqual([0, 1, 2]);
  expect(notice).toContain('300 pages, and only its start');
});

it('reads a screenshot as one page', async () => {
  const { values } = await read(photoOf(VISA), { name: 'visa.png', mime: 'image/png' });

  expect(values).toMatchObject({ number: '900F3927P', attachments: [{ name: 'visa.png' }] });
});

it('labels a PDF that came with no type or extension', async () => {
  const { values } = await read(pdfOf([VISA]), {
    name: 'download',
    mime: 'application/octet-stream',
  });

  expect(values.attachments).toMatchObject([{ name: 'download.pdf', mime: 'application/pdf' }]);
});

it('leaves no page image and no open PDF', async () => {
  await read(pdfOf([COVER, VISA]));

  expect([services.tempFiles.stored.size, services.pdfs.openCount]).toEqual([0, 0]);
});

it('leaves no page image when the reading fails', async () => {
  jest.spyOn(services.textRecognizer, 'read').mockRejectedValue(new Error('Out of memory'));

  await expect(read(pdfOf([COVER, VISA]))).rejects.toThrow('Out of memory');

  expect(services.tempFiles.stored.size).toBe(0);
});
