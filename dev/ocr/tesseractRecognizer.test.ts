import path from 'node:path';

import { readPhoto } from '@/features/capture/mrz/readPhoto';
import specimens from '@test/cases/mrz/specimens/truth.json';
import { CASES_FOLDER } from '@test/mrz/cases';

import { createNodePhotoServices } from './nodePhotoServices';

const services = createNodePhotoServices();
const imageOf = (file) => path.join(CASES_FOLDER, 'specimens', file);

afterAll(() => services.textRecognizer.close());

it.each(specimens)('reads the image $file', async ({ file, today, truth, needsReview }) => {
  const { reading } = await readPhoto(services, imageOf(file), today);

  expect(reading).toMatchObject({ fields: truth, needsReview });
});

it('reads a card that lies on its side', async () => {
  const { file, today, truth } = specimens.find(({ format }) => format === 'TD1');
  const { uri } = await services.photos.edit(imageOf(file), { rotate: 270 });

  const result = await readPhoto(services, uri, today);
  await services.tempFiles.remove(uri);

  expect(result).toMatchObject({ rotation: 90, reading: { fields: truth } });
});
