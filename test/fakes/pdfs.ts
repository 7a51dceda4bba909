import type { Pdf, PdfProblem, Pdfs } from '@/lib/services/pdfs';

import { photoOf, type Scene } from './capture';

const HEADER = '%PDF-1.7\n';

/** A fake PDF is its pages' scenes as JSON. A page that is null cannot be drawn. */
export function pdfOf(contents: (Scene | null)[] | PdfProblem) {
  return new Uint8Array(Buffer.from(HEADER + JSON.stringify(contents)));
}

export class FakePdfs implements Pdfs {
  openCount = 0;
  drawnPages: number[] = [];

  async open(bytes: Uint8Array): Promise<Pdf | PdfProblem> {
    const text = Buffer.from(bytes).toString();
    const pages = text.startsWith(HEADER) ? JSON.parse(text.slice(HEADER.length)) : 'damaged';
    if (!Array.isArray(pages)) return pages;

    this.openCount += 1;
    return {
      pageCount: pages.length,
      measurePage: async () => ({ width: 595, height: 842 }),
      drawPage: async (index) => {
        if (!pages[index]) throw new Error(`Page ${index} could not be drawn`);
        this.drawnPages.push(index);
        return Buffer.from(photoOf(pages[index])).toString('base64');
      },
      close: async () => {
        this.openCount -= 1;
      },
    };
  }
}
