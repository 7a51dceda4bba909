import { photoOf } from '@test/fakes/capture';
import { createTestServices } from '@test/services';

import { fillFromPages } from './fillFromPages';

async function fill(...pages: string[][]) {
  const services = await createTestServices();
  const uris = await Promise.all(
    pages.map((rows) => services.tempFiles.write('page.jpg', photoOf({ rows }))),
  );
  const draft = await fillFromPages(services, uris);
  return { ...draft, uris, plainFiles: [...services.tempFiles.stored.keys()] };
}

it('fills one draft from all the pages', async () => {
  const { values } = await fill(['e-Visa', 'Visa No: KE7734021'], ['Valid until 8 Aug 2027']);

  expect(values).toMatchObject({ type: 'visa', number: 'KE7734021', expiryDate: '2027-08-08' });
});

it('reads no further once it has the number, the name and the expiry date', async () => {
  const details = ['e-Visa', 'Visa No: KE7734021', 'Surname: ROSSI', 'Valid until 8 Aug 2027'];

  const { values } = await fill(details, ['Date of birth: 2 May 1980']);

  expect(values.birthDate).toBeUndefined();
});

it('leaves the caller’s images, and no others', async () => {
  const { uris, plainFiles } = await fill(['e-Visa']);

  expect(plainFiles).toEqual(uris);
});

it('says when the pages are of different people', async () => {
  const { notice } = await fill(['e-Visa', 'Surname: ROSSI'], ['e-Visa', 'Surname: OKAFOR']);

  expect(notice).toMatch(/^The pages show different names\./);
});

it('says when the pages gave nothing', async () => {
  expect((await fill([])).notice).toMatch(/^No details could be read/);
});
