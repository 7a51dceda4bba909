import { Platform } from 'react-native';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import { phoneTextRecognizer } from './textRecognizer';

const mockVision = { readText: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockVision }));
jest.mock('react-native-vision-camera-ocr-plus', () => ({ PhotoRecognizer: jest.fn() }));

const points = (corners: number[][]) => corners.map(([x, y]) => ({ x, y }));

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  function read(confidence: number) {
    const corners = points([
      [0.125, 0.75],
      [0.625, 0.75],
      [0.625, 0.5],
      [0.125, 0.5],
    ]);
    const lines = [{ text: 'ANA SOFIA', confidence, corners }];
    mockVision.readText.mockResolvedValue({ width: 800, height: 400, lines });
    return phoneTextRecognizer.read('file:///cache/page.jpg');
  }

  it('turns Vision’s fractions from the bottom left into pixels from the top left', async () => {
    const [{ box }] = await read(1);

    expect(box).toEqual({ left: 100, top: 100, width: 400, height: 100 });
  });

  it.each([
    [1, []],
    [0.5, [2, 8]],
  ])('at a confidence of %d has the doubts %j', async (confidence, doubts) => {
    expect(await read(confidence)).toMatchObject([{ doubts }]);
  });
});

describe('on Android', () => {
  const TOP_LEFT = [10, 20];
  const TOP_RIGHT = [210, 20];
  const BOTTOM_RIGHT = [210, 50];
  const BOTTOM_LEFT = [10, 50];

  function read(corners: number[][], uri = 'file:///cache/page.jpg') {
    jest.replaceProperty(Platform, 'OS', 'android');
    const lines = [{ lineText: 'PASSPORT', lineCornerPoints: points(corners) }];
    jest.mocked(PhotoRecognizer).mockResolvedValue({ resultText: 'PASSPORT', blocks: [{ lines }] });
    return phoneTextRecognizer.read(uri);
  }

  it('boxes a line by its corners', async () => {
    const [{ box }] = await read([TOP_LEFT, TOP_RIGHT, BOTTOM_RIGHT, BOTTOM_LEFT]);

    expect(box).toEqual({ left: 10, top: 20, width: 200, height: 30 });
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
});
