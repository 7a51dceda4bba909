import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import type { PageSize, Pdf, PdfProblem } from '@/lib/services/pdfs';

import { strings } from '../strings';
import type { NamedFile } from '../types';
import { readAttachment } from './copies';

export interface PageImage extends PageSize {
  /** A JPEG. */
  base64: string;
}

// A4 at 200 dots an inch, which takes 16 MB once decoded.
const PAGE_PIXELS = 4_000_000;
// Older Android phones draw no image with a longer side.
const LONGEST_SIDE = 4096;

/** The file itself is whole, so it can still be kept and sent. */
export class UnreadablePdfError extends UserError {
  readonly problem: PdfProblem;

  constructor(problem: PdfProblem) {
    super(strings.problems[problem].message);
    this.problem = problem;
  }
}

/** The caller closes it. */
export async function openPdf(services: Services, file: NamedFile): Promise<Pdf> {
  const opened = await services.pdfs.open(await readAttachment(services, file));
  if (typeof opened === 'string') throw new UnreadablePdfError(opened);
  return opened;
}

/** A poster takes no more memory than a letter, and a card is drawn as sharply. */
export function pixelsFor({ width, height }: PageSize): PageSize {
  const scale = Math.min(
    Math.sqrt(PAGE_PIXELS / (width * height)),
    LONGEST_SIDE / Math.max(width, height),
  );
  const scaled = (side: number): number => Math.round(side * scale) || 1;
  return { width: scaled(width), height: scaled(height) };
}

export async function drawPage(pdf: Pdf, index: number): Promise<PageImage> {
  const size = pixelsFor(await pdf.measurePage(index));
  return { ...size, base64: await pdf.drawPage(index, size) };
}
