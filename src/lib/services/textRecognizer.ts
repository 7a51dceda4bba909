import type { Box } from './photos';

export interface TextLine {
  text: string;
  box: Box;
}

export interface TextRecognizer {
  /** The lines of an upright image. `kind` says what matters most in it, to an engine that can use the hint. */
  read(uri: string, kind: 'mrz' | 'print'): Promise<TextLine[]>;
}
