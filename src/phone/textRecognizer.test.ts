import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { recognised } from '@test/fakes/mlKit';

import { phoneTextRecognizer } from './textRecognizer';

jest.mock('react-native-vision-camera-ocr-plus', () => ({ PhotoRecognizer: jest.fn() }));

const TOP_LEFT = [12, 20];
const TOP_RIGHT = [212, 30];
const BOTTOM_RIGHT = [210, 60];
const BOTTOM_LEFT = [10, 50];

function read(corners: number[][], uri = 'file:///cache/page.jpg') {
  jest.mocked(PhotoRecognizer).mockResolvedValue(recognised('PASSPORT', corners));
  return phoneTextRecognizer.read(uri, 'print');
}

it('boxes a tilted line by its corners', async () => {
  const lines = await read([TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]);

  expect(lines).toEqual([{ text: 'PASSPORT', box: { left: 10, top: 20, width: 202, height: 40 } }]);
});

it.each([
  ['runs downwards', [TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT]],
  ['runs upwards', [BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT]],
  ['is upside down', [BOTTOM_RIGHT, BOTTOM_LEFT, TOP_LEFT, TOP_RIGHT]],
  ['has no corners', []],
])('leaves out a line that %s', async (_, corners) => {
  expect(await read(corners)).toEqual([]);
});

it('decodes an address with a space in it', async () => {
  await read([], 'file:///My%20cache/page.jpg');

  expect(PhotoRecognizer).toHaveBeenLastCalledWith({ uri: 'file:///My cache/page.jpg' });
});
