import { create } from 'zustand';

import { framingFor, type Size } from '@/features/capture/camera/framing';

const page = (name: string): string[] => [`/specimens/${name}.jpg`];
const card = (name: string): string[] => [...page(`${name}-front`), ...page(`${name}-back`)];

export const SPECIMENS = {
  'a passport': page('td3'),
  'a passport with a bad check digit': page('td3-bad-number-check'),
  'an ID card (TD1)': page('td1'),
  'an ID card (TD2)': page('td2'),
  'a visa (MRV-A)': page('mrv-a'),
  'a visa (MRV-B)': page('mrv-b'),
  'a US licence': card('us-licence'),
  'a UK licence': card('uk-licence'),
  'a French ID card': card('id-card'),
  'a residence permit': card('residence-permit'),
  'a health card': card('health-card'),
};

const TABLE = '#EFE9DC';
const WINDOW_PIXELS = 1300;

/** The images of what lies before the camera. The first is face up. */
export const useHeld = create(() => ({ sides: SPECIMENS['a passport'] }));

export function hold(sides: string[]): void {
  useHeld.setState({ sides });
}

export function turnOver(): void {
  hold([...useHeld.getState().sides].reverse());
}

async function loadImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

/** A JPEG of the whole view: an image on a table, filling this share of the window. */
export async function drawScene(
  uri: string | undefined,
  view: Size,
  share: number,
): Promise<Size & { uri: string }> {
  const { window } = framingFor(view, 'page');
  const scale = WINDOW_PIXELS / window.width;
  const canvas = document.createElement('canvas');
  canvas.width = view.width * scale;
  canvas.height = view.height * scale;

  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = TABLE;
  context.fillRect(0, 0, canvas.width, canvas.height);
  if (uri) {
    const image = await loadImage(uri);
    const fit = Math.min(window.width / image.width, window.height / image.height);
    const zoom = fit * share * scale;
    context.imageSmoothingQuality = 'high';
    context.setTransform(zoom, 0, 0, zoom, canvas.width / 2, canvas.height / 2);
    context.drawImage(image, -image.width / 2, -image.height / 2);
  }
  return { uri: canvas.toDataURL('image/jpeg'), width: canvas.width, height: canvas.height };
}
