import { linesOf, photoOf, type Scene } from '@test/fakes/capture';
import { LICENCE_BACK, LICENCE_BARCODE, LICENCE_FRONT } from '@test/licence';
import { createTestServices, type TestServices } from '@test/services';

import { extractFields } from '../extract';
import { readSide } from './readSide';

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

async function read(scene: Scene, liveBarcode?: string) {
  const uri = await services.tempFiles.write('side.jpg', photoOf(scene));
  return readSide(services, uri, liveBarcode);
}

it('reads the barcode in the photo', async () => {
  const { barcodes } = await read(LICENCE_BACK);

  expect(barcodes).toEqual([LICENCE_BARCODE]);
});

it('keeps a barcode that only the live view read', async () => {
  const { barcodes } = await read({ rows: [] }, LICENCE_BARCODE);

  expect(barcodes).toEqual([LICENCE_BARCODE]);
});

it('stores a photo turned by 90° when its print reads only that way', async () => {
  jest.spyOn(services.textRecognizer, 'read').mockResolvedValueOnce([]);

  await read(LICENCE_FRONT);

  expect(services.photos.edits.at(-1)).toMatchObject({ rotate: 90 });
});

it('stores a side with no fields as it was taken', async () => {
  await read({ rows: ['If found, please return'] });

  expect(services.photos.edits.at(-1)).toMatchObject({ rotate: 0 });
});

it('does not turn a side with a licence’s barcode in search of print', async () => {
  await read(LICENCE_BACK);

  expect(services.photos.edits.filter(({ rotate }) => rotate)).toEqual([]);
});

it('marks a value that an engine without doubts reads differently at another size', async () => {
  const card = (number: string) =>
    linesOf(
      ['IDENTITY CARD', 'Surname: DE BRUIJN', 'Given names: WILLEKE', `Document no: ${number}`],
      { left: 0, width: 2000 },
    );
  jest
    .spyOn(services.textRecognizer, 'read')
    .mockResolvedValueOnce(card('SPEC12014'))
    .mockResolvedValueOnce(card('SPECI2014'));

  const side = await read({ rows: [] });

  expect(extractFields([side], services.clock.today()).unsureFields).toEqual(['number']);
});

it('reads a machine-readable zone from the photo’s pixels', async () => {
  const rows = [
    'IDESPX3325085<3IF486550J<<<<<<',
    '8603119F3406290ESP<<<<<<<<<<<6',
    'LINDQVELL<<PRIYANKA<<<<<<<<<<<',
  ];

  const { zone } = await read({ rows });

  expect(zone.mrzRaw).toBe(rows.join('\n'));
});

it('leaves no plain photo behind', async () => {
  await read(LICENCE_BACK);

  expect(services.tempFiles.stored.size).toBe(0);
});

it('leaves no plain photo behind when reading fails', async () => {
  jest.spyOn(services.textRecognizer, 'read').mockRejectedValue(new Error('Out of memory'));

  await expect(read(LICENCE_FRONT)).rejects.toThrow('Out of memory');

  expect(services.tempFiles.stored.size).toBe(0);
});
