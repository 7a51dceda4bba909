import { type LineData, PhotoRecognizer, type Text } from 'react-native-vision-camera-ocr-plus';

import type { TextLine, TextRecognizer } from '@/lib/services/textRecognizer';

// These two also run on the camera's thread, and a worklet must come after those that it calls.
function toUprightLine({ lineText, lineCornerPoints: corners = [] }: LineData): TextLine | null {
  'worklet';
  if (corners.length < 4) return null;

  // ML Kit also reads text on its side or upside down, which would pass for an upright page.
  // The corners run clockwise from the start of the line.
  const [start, end] = corners;
  if (end.x - start.x <= Math.abs(end.y - start.y)) return null;

  // The library's own `lineFrame` has a wrong x and y.
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const left = Math.min(...xs);
  const top = Math.min(...ys);
  return {
    text: lineText,
    box: { left, top, width: Math.max(...xs) - left, height: Math.max(...ys) - top },
  };
}

export function toUprightLines({ blocks }: Text): TextLine[] {
  'worklet';
  return blocks.flatMap(({ lines }) => lines).flatMap((line) => toUprightLine(line) ?? []);
}

export const phoneTextRecognizer: TextRecognizer = {
  // The library cuts off "file://" and takes the rest for a path, without decoding it.
  read: async (uri) => toUprightLines(await PhotoRecognizer({ uri: decodeURIComponent(uri) })),
};
