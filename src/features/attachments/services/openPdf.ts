import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';
import type { PagePart, Pdf, PdfProblem } from '@/lib/services/pdfs';

import { strings } from '../strings';
import type { NamedFile } from '../types';
import { readAttachment } from './copies';
import { cutUp, isLong, wholePage } from '../utils/pageParts';

export interface PageImage {
  /** Its width over its height. */
  ratio: number;
  /** A JPEG. */
  base64: string;
}

/** A PDF as the app shows and reads it, in which a very long page is several. */
export interface PdfInPages {
  pageCount: number;
  drawPage(index: number): Promise<PageImage>;
  close(): Promise<void>;
}

// A saved web page has few pages, and measuring each of a thousand would hold up the first.
const MOST_PAGES_MEASURED = 5;

/** The file itself is whole, so it can still be kept and sent. */
export class UnreadablePdfError extends UserError {
  readonly problem: PdfProblem;

  constructor(problem: PdfProblem) {
    super(strings.problems[problem].message);
    this.problem = problem;
  }
}

/** Each of the PDF's own pages, or the parts that it is cut into. */
async function listPages(pdf: Pdf): Promise<{ index: number; part?: PagePart }[]> {
  const pages = [];
  for (let index = 0; index < pdf.pageCount; index += 1) {
    // A damaged page fails again when it is drawn, and then spoils only itself.
    const size = index < MOST_PAGES_MEASURED && (await pdf.measurePage(index).catch(() => null));
    if (size && isLong(size)) pages.push(...cutUp(size).map((part) => ({ index, part })));
    else pages.push({ index });
  }
  return pages;
}

/** The caller closes it. */
export async function openPdf(services: Services, file: NamedFile): Promise<PdfInPages> {
  const pdf = await services.pdfs.open(await readAttachment(services, file));
  if (typeof pdf === 'string') throw new UnreadablePdfError(pdf);
  const pages = await listPages(pdf);

  return {
    pageCount: pages.length,
    async drawPage(shownIndex) {
      const page = pages[shownIndex];
      const part = page.part ?? wholePage(await pdf.measurePage(page.index));
      return { ratio: part.width / part.height, base64: await pdf.drawPage(page.index, part) };
    },
    close: () => pdf.close(),
  };
}
