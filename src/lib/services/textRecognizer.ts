import type { Box } from './photos';

export interface TextLine {
  text: string;
  /** The line as it would lie if it were turned level about its middle. */
  box: Box;
  /** Radians, clockwise. */
  tilt?: number;
  /** The places in `text` that the engine was unsure of, if it says. */
  doubts?: number[];
}

export interface TextRecognizer {
  /** The lines of a still image, without those that run sideways. */
  read(uri: string): Promise<TextLine[]>;
}
