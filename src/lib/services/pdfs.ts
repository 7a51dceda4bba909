export interface PageSize {
  width: number;
  height: number;
}

/** In pixels, of a page that is scaled to this width. */
export interface PagePart extends PageSize {
  top: number;
}

/** An open PDF. Its pages count from 0. */
export interface Pdf {
  pageCount: number;
  /** In points, as the page is shown: cropped and turned. */
  measurePage(index: number): Promise<PageSize>;
  /** Gives a JPEG in base64. It never reaches the disk. */
  drawPage(index: number, part: PagePart): Promise<string>;
  close(): Promise<void>;
}

/** `locked`: it needs a password. */
export type PdfProblem = 'locked' | 'damaged';

export interface Pdfs {
  open(bytes: Uint8Array): Promise<Pdf | PdfProblem>;
}
