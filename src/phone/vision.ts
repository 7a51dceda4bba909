import { requireNativeModule } from 'expo';

import type { TextLine } from '@/lib/services/textRecognizer';
import { type Point, uprightLine } from '@/lib/textLines';

/** native/VisionReader.swift */
interface VisionReader {
  readText(uri: string): Promise<{
    width: number;
    height: number;
    /** The corners are fractions of the image, from its bottom left. */
    lines: { text: string; confidence: number; corners: Point[] }[];
  }>;
  readBarcodes(uri: string): Promise<string[]>;
}

const EVEN_ODDS = 0.5;

const vision = (): VisionReader => requireNativeModule<VisionReader>('VisionReader');

/** Vision doubts whole lines, so each word of such a line gets a doubt. */
function doubtsIn(text: string, confidence: number): number[] {
  return confidence <= EVEN_ODDS ? [...text.matchAll(/\w\b/g)].map(({ index }) => index) : [];
}

export async function readTextWithVision(uri: string): Promise<TextLine[]> {
  const { width, height, lines } = await vision().readText(uri);
  const inPixels = ({ x, y }: Point): Point => ({ x: x * width, y: (1 - y) * height });
  return lines.flatMap(({ text, confidence, corners }) => {
    const line = uprightLine(text, corners.map(inPixels));
    return line ? { ...line, doubts: doubtsIn(text, confidence) } : [];
  });
}

export function readBarcodesWithVision(uri: string): Promise<string[]> {
  return vision().readBarcodes(uri);
}
