import type { Services } from '@/lib/services';
import type { Box } from '@/lib/services/photos';
import type { Point } from '@/lib/textLines';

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

function pixelsPerPoint(view: Size, image: Size): number {
  'worklet';
  return Math.min(image.width / view.width, image.height / view.height);
}

/** The window and its leeway, in whole pixels of an image that covers the view. */
export function framedPart({ view, window }: Framing, image: Size): Box {
  'worklet';
  const scale = pixelsPerPoint(view, image);
  const leeway = window.width * LEEWAY;
  const width = Math.min(image.width, Math.round((window.width + 2 * leeway) * scale));
  const height = Math.min(image.height, Math.round((window.height + 2 * leeway) * scale));
  const [left, top] = [(image.width - width) / 2, (image.height - height) / 2].map(Math.floor);
  return { left, top, width, height };
}

/** Where in the view a pixel of such an image shows. */
export function toViewPoint({ view }: Framing, image: Size, { x, y }: Point): Point {
  'worklet';
  const scale = pixelsPerPoint(view, image);
  return {
    x: view.width / 2 + (x - image.width / 2) / scale,
    y: view.height / 2 + (y - image.height / 2) / scale,
  };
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

  const crop = framedPart(framing, whole);
  const part = await photos.edit(whole.uri, { crop }).finally(() => tempFiles.remove(whole.uri));
  return part.uri;
}
