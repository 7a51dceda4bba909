import type { PagePart, PageSize } from '@/lib/services/pdfs';

// A4 at 200 dots an inch, which takes 16 MB once decoded.
const A4 = { width: 1654, height: 2339 };
// Older Android phones draw no image with a longer side.
const LONGEST_SIDE = 4096;
// So that a line or a code that one part cuts through is whole in the next.
const OVERLAP = 400;
// In page widths. Anything longer is a fault in the file, and would be cut into countless parts.
const LONG_PAGE = { from: 2.5, to: 100 };

/** A poster takes no more memory than a letter, and a card is drawn as sharply. */
export function wholePage({ width, height }: PageSize): PagePart {
  const scale = Math.min(
    Math.sqrt((A4.width * A4.height) / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.round(side * scale) || 1;
  return { width: scaled(width), height: scaled(height), top: 0 };
}

/** Like a web page that was saved in one piece. Whole, it would be too narrow to read. */
export function isLong({ width, height }: PageSize): boolean {
  return height > width * LONG_PAGE.from && height < width * LONG_PAGE.to;
}

/** Into A4 pages, as a printer would. The last one ends where the long page does. */
export function cutUp({ width, height }: PageSize): PagePart[] {
  const lastTop = Math.round((height / width) * A4.width) - A4.height;
  const parts = [];
  for (let top = 0; top < lastTop; top += A4.height - OVERLAP) parts.push({ ...A4, top });
  return [...parts, { ...A4, top: lastTop }];
}
