import { requireNativeModule } from 'expo';

import type { PageSize, Pdfs } from '@/lib/services/pdfs';

import { phoneTempFiles } from './tempFiles';

/** native/PdfPages.kt and .swift. An open PDF is known by the address that it was opened from. */
interface PdfPages {
  /** A PDF that gives no pages is not left open. */
  open(uri: string): Promise<{ isLocked: boolean; pageCount: number }>;
  measurePage(uri: string, index: number): Promise<PageSize>;
  drawPage(uri: string, index: number, width: number, height: number, top: number): Promise<string>;
  close(uri: string): Promise<void>;
}

export const phonePdfs: Pdfs = {
  async open(bytes) {
    const native = requireNativeModule<PdfPages>('PdfPages');
    const uri = await phoneTempFiles.write('open.pdf', bytes);
    // Android reads only from a file. Once open, it stays readable after it is removed.
    const opened = await native.open(uri).finally(() => phoneTempFiles.remove(uri));
    if (opened.isLocked) return 'locked';
    if (opened.pageCount === 0) return 'damaged';

    return {
      pageCount: opened.pageCount,
      measurePage: (index) => native.measurePage(uri, index),
      drawPage: (index, { width, height, top }) => native.drawPage(uri, index, width, height, top),
      close: () => native.close(uri),
    };
  },
};
