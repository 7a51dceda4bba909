import type { Services } from '@/lib/services';
import type { TextFrame } from '@/lib/services/cameras';
import type { Box } from '@/lib/services/photos';

import { withMargin } from '../mrz/geometry';

export interface Size {
  width: number;
  height: number;
}

/** The camera's view, and the window in its middle that the document should fill. In points. */
export interface Framing {
  view: Size;
  window: Size;
}

export type Shape = 'page' | 'card';

// A passport's page and a bank-sized card, in millimetres.
const ASPECT_RATIOS: Record<Shape, number> = { page: 125 / 88, card: 85.6 / 54 };
// As large on a tablet as on a phone: a smaller share would hold too few of the frame's pixels.
const SHARE_OF_WIDTH = 0.9;
const SHARE_OF_HEIGHT = 0.48;
// In window widths. Nobody lines a document up exactly.
const LEEWAY = 0.12;

export function framingFor(view: Size, shape: Shape): Framing {
  const ratio = ASPECT_RATIOS[shape];
  const width = Math.min(view.width * SHARE_OF_WIDTH, view.height * SHARE_OF_HEIGHT * ratio);
  return { view, window: { width: Math.round(width), height: Math.round(width / ratio) } };
}

/** The window and its leeway, in the pixels of an image that covers the view. */
function framedPart({ view, window }: Framing, image: Size): Box {
  const pixelsPerPoint = Math.min(image.width / view.width, image.height / view.height);
  const leeway = window.width * LEEWAY;
  const width = (window.width + 2 * leeway) * pixelsPerPoint;
  const height = (window.height + 2 * leeway) * pixelsPerPoint;
  return { left: (image.width - width) / 2, top: (image.height - height) / 2, width, height };
}

function contains(outer: Box, inner: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.top >= outer.top &&
    inner.left + inner.width <= outer.left + outer.width &&
    inner.top + inner.height <= outer.top + outer.height
  );
}

/** Leaves out the text that the photo would not show, such as another passport's on the table. */
export function framedText(framing: Framing, frame: TextFrame): TextFrame {
  const part = framedPart(framing, frame);
  return { ...frame, lines: frame.lines.filter(({ box }) => contains(part, box)) };
}

function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Swaps a camera's photo for a copy of the part around the window, and gives its address. */
export async function cropToFrame(
  { photos, tempFiles }: Pick<Services, 'photos' | 'tempFiles'>,
  uri: string,
  framing: Framing,
): Promise<string> {
  const whole = await photos.edit(uri, {}).finally(() => tempFiles.remove(uri));
  // The phone was turned and the screen was not, so the window says nothing about this photo.
  if (isLandscape(whole) !== isLandscape(framing.view)) return whole.uri;

  const crop = withMargin(framedPart(framing, whole), 0, whole);
  const part = await photos.edit(whole.uri, { crop }).finally(() => tempFiles.remove(whole.uri));
  return part.uri;
}
