import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { describeError } from '@/lib/errors';

import { phonePhotos } from './photos';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const URI = 'file:///photo.heic';

function aPhotoOf(width, height) {
  const image = { width, height, saveAsync: jest.fn(), release: jest.fn() };
  const context = {
    rotate: jest.fn(),
    crop: jest.fn(),
    resize: jest.fn(),
    renderAsync: jest.fn(async () => image),
    release: jest.fn(),
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  return { context, image };
}

it('gives the address of the picked photo', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets: [{ uri: URI }] });

  expect(await phonePhotos.pick()).toBe(URI);
});

it('gives null when the picker is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await phonePhotos.pick()).toBeNull();
});

it('re-encodes even a photo that needs no edit, which drops its GPS tags', async () => {
  const { image } = aPhotoOf(800, 600);

  await phonePhotos.edit(URI, {});

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
});

it.each([
  [4000, 3000, [[{ width: 2000 }]]],
  [3000, 4000, [[{ height: 2000 }]]],
  [2000, 1500, []],
])('fits %d by %d within 2000 pixels', async (width, height, resizes) => {
  const { context } = aPhotoOf(width, height);

  await phonePhotos.edit(URI, { maxSide: 2000 });

  expect(context.resize.mock.calls).toEqual(resizes);
});

it('crops to the part of a box that lies on the photo', async () => {
  const { context } = aPhotoOf(800, 600);

  await phonePhotos.edit(URI, { crop: { left: -10, top: 500.4, width: 400, height: 200 } });

  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 500, width: 390, height: 100 });
});

it('says that a file which does not decode is no photo', async () => {
  const { context } = aPhotoOf(0, 0);
  context.renderAsync.mockRejectedValue(new Error(`File '${URI}' is not readable`));

  const message = await phonePhotos.edit(URI, {}).catch(describeError);

  expect(message).toMatch('can’t be opened as a photo');
});

it('does not blame the photo for a full disk', async () => {
  const { image } = aPhotoOf(800, 600);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC (No space left on device)'));

  expect(await phonePhotos.edit(URI, {}).catch(describeError)).toMatch('out of storage');
});

it('releases every decoded image, also after a failure', async () => {
  const { context, image } = aPhotoOf(4000, 3000);
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await expect(phonePhotos.edit(URI, { maxSide: 2000 })).rejects.toThrow('ENOSPC');

  expect(image.release).toHaveBeenCalledTimes(context.renderAsync.mock.calls.length);
  expect(context.release).toHaveBeenCalledTimes(1);
});
