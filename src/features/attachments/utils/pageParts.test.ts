import { cutUp, isLong, wholePage } from './pageParts';

it.each([
  ['a card', 243, 153],
  ['a letter', 612, 792],
  ['a page five metres wide', 14_400, 14_400],
])('draws %s with 3.9 million pixels, in its own shape', (_, width, height) => {
  const pixels = wholePage({ width, height });

  expect((pixels.width * pixels.height) / 1e6).toBeCloseTo(3.9, 1);
  expect(pixels.width / pixels.height).toBeCloseTo(width / height);
});

it('keeps a banner within the longest side that a phone draws', () => {
  expect(wholePage({ width: 16_000, height: 1000 })).toMatchObject({ width: 4096, height: 256 });
});

it('gives a page with no size one pixel', () => {
  expect(wholePage({ width: 0, height: 0 })).toMatchObject({ width: 1, height: 1 });
});

it.each([
  ['a phone’s screen', 390, 844, false],
  ['a saved web page', 390, 5000, true],
  ['a page with no width', 0, 842, false],
])('tells whether %s is long', (_, width, height, expected) => {
  expect(isLong({ width, height })).toBe(expected);
});

it('cuts a long page into overlapping parts, down to its end', () => {
  const spans = cutUp({ width: 1654, height: 6000 }).map(({ top, height }) => [top, top + height]);

  expect(spans).toEqual([
    [0, 2339],
    [1939, 4278],
    [3661, 6000],
  ]);
});
