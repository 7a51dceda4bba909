import { screen } from '@testing-library/react-native';

import { listDocuments } from '@/features/documents';
import { UserError } from '@/lib/errors';
import { launchApp, settle, tap } from '@test/app';
import { specimenRows } from '@test/camera';
import { photoOf } from '@test/fakes/capture';
import { drawZone } from '@test/mrz/drawZone';
import { zoneLines } from '@test/mrz/zones';
import { createTestServices, type TestServices } from '@test/services';

const PASSPORT = specimenRows('td3.jpg');
const LONG_NAME = { surname: 'FERNANDEZ RODRIGUEZ', givenNames: 'MARIA DEL CARMEN' };
const RECEIPT = ['CAFE CENTRAL', '2 x Espresso 5.80', 'Thank you'];

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

async function importPhoto(photo?: Uint8Array) {
  if (photo) services.photos.willPick(photo);
  await launchApp(services);
  await tap('Add a document');
  await tap(/Import photo/);
}

it('saves what it read, with the photo', async () => {
  await importPhoto(photoOf({ rows: PASSPORT }));
  await tap('Save');

  expect(await listDocuments(services.database)).toMatchObject([
    { number: '09HG29079', source: 'photo', images: [expect.any(String)] },
  ]);
});

it('goes back when the picker is cancelled', async () => {
  await importPhoto();

  expect(screen).toHavePathname('/');
});

it('keeps a photo with no zone for manual entry', async () => {
  await importPhoto(photoOf({ rows: RECEIPT }));

  await tap('Enter manually');

  expect(screen.getByRole('button', { name: 'Photo 1' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('');
});

it('reads another photo after one with no zone', async () => {
  await importPhoto(photoOf({ rows: RECEIPT }));
  services.photos.willPick(photoOf({ rows: PASSPORT }));

  await tap('Choose another photo');

  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
});

it('keeps the first photo when choosing another is cancelled', async () => {
  await importPhoto(photoOf({ rows: RECEIPT }));

  await tap('Choose another photo');

  expect(screen.getByLabelText('Your photo')).toBeOnTheScreen();
});

it('says that a file is damaged, and removes its copy', async () => {
  jest.spyOn(services.photos, 'edit').mockRejectedValue(new UserError('That file is damaged.'));

  await importPhoto(Uint8Array.of(0xff, 0xd8));

  expect(screen.getByText('That file is damaged.')).toBeOnTheScreen();
  expect(services.tempFiles.stored.size).toBe(0);
});

it('hands a photo with no zone on to Smart fill', async () => {
  await importPhoto(photoOf({ rows: RECEIPT }));

  await tap('Try Smart fill on this photo');

  expect(screen).toHavePathname('/smart-fill');
  expect(await services.files.read(screen.getSearchParams().photo)).toEqual(
    photoOf({ rows: RECEIPT }),
  );
});

it('opens Review without waiting for the print to be read', async () => {
  jest.spyOn(services.textRecognizer, 'read').mockReturnValue(new Promise(() => undefined));

  await importPhoto(photoOf({ rows: PASSPORT }));

  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
});

it('keeps the reading, and no plain copy, when the print cannot be read', async () => {
  jest.spyOn(services.textRecognizer, 'read').mockRejectedValue(new Error('Out of memory'));

  await importPhoto(photoOf({ rows: PASSPORT }));

  expect(screen.getByLabelText('Document number')).toHaveDisplayValue('09HG29079');
  expect(services.tempFiles.stored.size).toBe(0);
});

it('completes a name that the zone cut off from the print', async () => {
  await importPhoto(photoOf({ rows: ['María del Carmen', ...zoneLines('TD1', LONG_NAME)] }));
  await tap('Save');

  expect(await listDocuments(services.database)).toMatchObject([
    { ...LONG_NAME, needsReview: false },
  ]);
});

it('marks a name that the zone cut off and the print does not show', async () => {
  await importPhoto(photoOf({ rows: zoneLines('TD1', LONG_NAME) }));
  await tap('Save');

  expect(await listDocuments(services.database)).toMatchObject([
    { givenNames: 'MARIA DEL', reviewMarks: { givenNames: 'unsure' } },
  ]);
});

it('opens no Review for someone who left while the photo was being read', async () => {
  let finishReading = () => {};
  const pixels = drawZone(zoneLines('TD3'));
  jest
    .spyOn(services.photos, 'readPixels')
    .mockReturnValue(new Promise((resolve) => (finishReading = () => resolve(pixels))));
  await importPhoto(photoOf({ rows: PASSPORT }));

  await tap('Back');
  finishReading();
  await settle();

  expect(screen).toHavePathname('/');
});
