import { createTestServices } from '@test/services';

import { cropToFrame, framingFor, toViewPoint } from './framing';

const FRAMING = { view: { width: 400, height: 800 }, window: { width: 300, height: 200 } };

async function aCameraPhoto(size: { width: number; height: number }) {
  const services = await createTestServices();
  const edit = services.photos.edit.bind(services.photos);
  services.photos.edit = async (uri, edits) => ({ ...(await edit(uri, edits)), ...size });
  return { services, uri: await services.tempFiles.write('camera.jpg', Uint8Array.of(1)) };
}

it('gives a passport nine tenths of a phone’s width', () => {
  const { window } = framingFor({ width: 390, height: 844 }, 'page');

  expect(window).toEqual({ width: 351, height: 247 });
});

it('gives a passport nine tenths of a tablet’s width too', () => {
  const { window } = framingFor({ width: 1000, height: 1366 }, 'page');

  expect(window.width).toBe(900);
});

it('keeps the window to 48% of a low view’s height', () => {
  const { window } = framingFor({ width: 1000, height: 600 }, 'card');

  expect(window.height).toBe(288);
});

it('places a pixel of a frame that is wider than the view', () => {
  expect(toViewPoint(FRAMING, { width: 1000, height: 1600 }, { x: 100, y: 400 })).toEqual({
    x: 0,
    y: 200,
  });
});

it('crops a photo that is wider than the view to the window and 12% more', async () => {
  const { services, uri } = await aCameraPhoto({ width: 3000, height: 4000 });

  await cropToFrame(services, uri, FRAMING);

  expect(services.photos.edits.at(-1)).toEqual({
    crop: { left: 570, top: 1320, width: 1860, height: 1360 },
  });
});

it('keeps all of a landscape photo from a portrait view', async () => {
  const { services, uri } = await aCameraPhoto({ width: 4000, height: 3000 });

  await cropToFrame(services, uri, FRAMING);

  expect(services.photos.edits).toEqual([{}]);
});

it('leaves only the cropped copy behind', async () => {
  const { services, uri } = await aCameraPhoto({ width: 3000, height: 4000 });

  const cropped = await cropToFrame(services, uri, FRAMING);

  expect([...services.tempFiles.stored.keys()]).toEqual([cropped]);
});
