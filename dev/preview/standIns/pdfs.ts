import type * as PdfJs from 'pdfjs-dist';

import type { Pdf, Pdfs } from '@/lib/services/pdfs';

const vendor = `${location.origin}/vendor/pdfjs/`;
const JPEG_QUALITY = 0.85;

/** The browser loads it, as Metro cannot bundle its `import.meta`. */
async function loadPdfJs(): Promise<typeof PdfJs> {
  const pdfJs: typeof PdfJs = await import(/* @metro-ignore */ `${vendor}pdf.min.mjs`);
  pdfJs.GlobalWorkerOptions.workerSrc = `${vendor}pdf.worker.min.mjs`;
  return pdfJs;
}

function toPdf(opened: PdfJs.PDFDocumentProxy): Pdf {
  return {
    pageCount: opened.numPages,
    measurePage: async (index) => (await opened.getPage(index + 1)).getViewport({ scale: 1 }),
    async drawPage(index, { width, height, top }) {
      const page = await opened.getPage(index + 1);
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const scale = width / page.getViewport({ scale: 1 }).width;
      await page.render({ canvas, viewport: page.getViewport({ scale, offsetY: -top }) }).promise;
      page.cleanup();
      return canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1];
    },
    close: () => opened.destroy(),
  };
}

export const previewPdfs: Pdfs = {
  async open(data) {
    const { getDocument } = await loadPdfJs();
    const loading = getDocument({ data, wasmUrl: vendor, standardFontDataUrl: vendor });
    try {
      return toPdf(await loading.promise);
    } catch (error) {
      await loading.destroy();
      return (error as Error).name === 'PasswordException' ? 'locked' : 'damaged';
    }
  },
};
