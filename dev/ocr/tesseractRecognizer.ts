import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';

import type { Box } from '@/lib/services/photos';
import type { TextLine, TextRecognizer } from '@/lib/services/textRecognizer';

// A threshold for each neighbourhood. One for the whole image parts the table from the
// page, rather than the print from the paper.
const SAUVOLA = '2';

export interface TesseractRecognizer extends TextRecognizer {
  /** Ends the workers, which would keep a Node process alive. */
  close(): Promise<void>;
}

async function readLines(worker: Worker, uri: string, rectangle?: Box): Promise<TextLine[]> {
  const { data } = await worker.recognize(uri, rectangle ? { rectangle } : {}, { blocks: true });
  return (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .map(({ text, bbox: { x0, y0, x1, y1 } }) => ({
      text: text.trim(),
      box: { left: x0, top: y0, width: x1 - x0, height: y1 - y0 },
    }));
}

/** Stands in for ML Kit in a browser. */
export function createTesseractRecognizer(
  workerOptions: Partial<WorkerOptions>,
): TesseractRecognizer {
  let printWorker: Promise<Worker> | undefined;

  async function startWorker(engine: OEM, whitelist: string): Promise<Worker> {
    const worker = await createWorker('eng', engine, {
      legacyCore: true,
      legacyLang: true,
      cacheMethod: 'none',
      // Without a handler, a failed job is thrown out of reach as well as rejected.
      errorHandler: () => {},
      ...workerOptions,
    });
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
      tessedit_char_whitelist: whitelist,
      user_defined_dpi: '300',
      thresholding_method: SAUVOLA,
    });
    return worker;
  }

  return {
    async read(uri) {
      printWorker ??= startWorker(OEM.LSTM_ONLY, '');
      return readLines(await printWorker, uri);
    },

    async close() {
      await (await printWorker)?.terminate();
    },
  };
}
