import { pixelsFor } from './pdfPages';

it.each([
  ['a card', 243, 153],
  ['A4', 595, 842],
  ['the largest page that Acrobat allows', 14_400, 14_400],
])('draws %s with about four million pixels, in its own shape', (_, width, height) => {
  const pixels = pixelsFor({ width, height });

  expect((pixels.width * pixels.height) / 1e6).toBeCloseTo(4, 1);
  expect(pixels.width / pixels.height).toBeCloseTo(width / height);
});

it('keeps a whole web page within the longest side that a phone draws', () => {
  expect(pixelsFor({ width: 1000, height: 16_000 })).toEqual({ width: 256, height: 4096 });
});

it('gives a page with no size one pixel', () => {
  expect(pixelsFor({ width: 0, height: 0 })).toEqual({ width: 1, height: 1 });
});
