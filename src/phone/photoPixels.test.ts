import { Images } from 'react-native-nitro-image';

import { readPixels } from './photoPixels';

jest.mock('react-native-nitro-image', () => ({ Images: { loadFromFileAsync: jest.fn() } }));

function aDecodedPixel(pixelFormat, bytes) {
  const raw = { buffer: Uint8Array.from(bytes).buffer, width: 1, height: 1, pixelFormat };
  const image = { toRawPixelDataAsync: jest.fn(async () => raw), dispose: jest.fn() };
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue(image);
  return image;
}

it('gives the library a path, which is what it takes', async () => {
  aDecodedPixel('RGBA', [1, 2, 3, 255]);

  await readPixels('file:///Caches/My%20photo.jpg');

  expect(Images.loadFromFileAsync).toHaveBeenCalledWith('/Caches/My photo.jpg');
});

it.each([
  ['RGBA', [1, 2, 3, 255]],
  ['ARGB', [255, 1, 2, 3]],
])('starts a pixel in %s at its colours', async (pixelFormat, bytes) => {
  aDecodedPixel(pixelFormat, bytes);

  const { data, origin } = await readPixels('file:///photo.jpg');

  expect([...data.subarray(origin, origin + 3)]).toEqual([1, 2, 3]);
});

it('frees the decoded image after a failure', async () => {
  const image = aDecodedPixel('RGBA', []);
  image.toRawPixelDataAsync.mockRejectedValue(new Error('Out of memory'));

  await expect(readPixels('file:///photo.jpg')).rejects.toThrow('Out of memory');

  expect(image.dispose).toHaveBeenCalled();
});
