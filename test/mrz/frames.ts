import type { TextLine } from '@/lib/services/textRecognizer';

/** Rows of text set one under another, as a recogniser would report them. */
export function laidOut(rows: string[], { left = 50, characterWidth = 20 } = {}): TextLine[] {
  return rows.map((text, row) => ({
    text,
    box: { left, top: 300 + row * 50, width: text.length * characterWidth, height: 30 },
  }));
}
