import { laidOut } from '@test/mrz/frames';
import { HOLDER, TODAY, zoneLines } from '@test/mrz/zones';

import { readPhoto } from './readPhoto';

const ZONE = zoneLines('TD3');
const PAGE = ['GK4827319', 'MACALLUM', 'IONA MAY', ...ZONE];

/** Services whose recogniser answers according to the edits that made each copy. */
function servicesSeeing(rowsAfter) {
  const files = new Map();
  const edit = jest.fn(async (_, edits) => {
    const uri = `copy-${edit.mock.calls.length}.jpg`;
    files.set(uri, edits);
    return { uri, width: 1000, height: 700 };
  });
  return {
    files,
    photos: { edit },
    textRecognizer: { read: async (uri) => laidOut(rowsAfter(files.get(uri))) },
    tempFiles: { remove: async (uri) => files.delete(uri) },
  };
}

it('looks only once at a photo that settles at once', async () => {
  const services = servicesSeeing(() => PAGE);

  await readPhoto(services, 'photo.jpg', TODAY);

  expect(services.photos.edit).toHaveBeenCalledTimes(1);
});

it.each([90, 180, 270])('finds that a photo needs turning by %i degrees', async (rotation) => {
  const services = servicesSeeing(({ rotate }) => (rotate === rotation ? PAGE : ['~ w3']));

  expect(await readPhoto(services, 'photo.jpg', TODAY)).toMatchObject({
    rotation,
    reading: { fields: HOLDER },
  });
});

it('turns a photo that the recogniser can read upside down', async () => {
  const views = { 0: [...PAGE].reverse(), 180: PAGE };
  const services = servicesSeeing(({ rotate }) => views[rotate] ?? []);

  expect((await readPhoto(services, 'photo.jpg', TODAY)).rotation).toBe(180);
});

it('outvotes a misread page with closer looks at the zone', async () => {
  const misread = ZONE.map((line) => line.replace('IONA', 'TONA'));
  const services = servicesSeeing(({ crop }) => (crop ? ZONE : misread));

  const { reading } = await readPhoto(services, 'photo.jpg', TODAY);

  expect(reading.fields.givenNames).toBe('IONA MAY');
});

it('finds nothing in a photo without a zone', async () => {
  const services = servicesSeeing(() => ['TOTAL 23.90']);

  expect(await readPhoto(services, 'photo.jpg', TODAY)).toEqual({ reading: null, rotation: 0 });
});

it('removes its copies', async () => {
  const services = servicesSeeing(() => ZONE);

  await readPhoto(services, 'photo.jpg', TODAY);

  expect(services.files.size).toBe(0);
});

it('removes its copies when the recogniser fails', async () => {
  const services = servicesSeeing(() => {
    throw new Error('Out of memory');
  });

  await expect(readPhoto(services, 'photo.jpg', TODAY)).rejects.toThrow('Out of memory');
  expect(services.files.size).toBe(0);
});
