import type { Pixels } from '../pixels';

/** A plain JPEG in the app's cache. Whoever gets one removes it with `TempFiles.remove`. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

/** In pixels, from the image's top left corner. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Applied in this order. */
export interface PhotoEdits {
  /** Degrees, clockwise. */
  rotate?: number;
  crop?: Box;
  /** Scales up or down to this width. */
  width?: number;
  /** Scales down, if needed, until neither side is longer. */
  maxSide?: number;
}

export interface Photos {
  /** Opens the system's photo picker. Gives a temporary file's address, or null on cancel. */
  pick(): Promise<string | null>;
  /** Writes an upright copy without metadata such as GPS tags. */
  edit(uri: string, edits: PhotoEdits): Promise<Photo>;
  /** Decodes a photo that `edit` wrote. Any other might be huge, or lie on its side. */
  readPixels(uri: string): Promise<Pixels>;
}
