import { createWorker, OEM, PSM, type Worker, type WorkerOptions } from 'tesseract.js';

import { align, MAX_LINE_LENGTH } from '@/features/capture/mrz/align';
import { cleanLine, ZONE_WIDTHS } from '@/features/capture/mrz/cleanLine';
import { findZoneBox, middleOf } from '@/features/capture/mrz/geometry';
import type { Box } from '@/lib/services/photos';
import type { TextLine, TextRecognizer } from '@/lib/services/textRecognizer';

const ZONE_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<';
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

/** `line` with the fillers of the legacy engine's line at the same height, if that has a zone's width. */
function withFillersFrom(legacyLines: TextLine[], line: TextLine): TextLine {
  const isLevel = ({ box }: TextLine): boolean =>
    Math.abs(middleOf(box).y - middleOf(line.box).y) < box.height / 3;
  const legacy = cleanLine(legacyLines.find(isLevel)?.text ?? '');
  if (!ZONE_WIDTHS.includes(legacy.length)) return line;

  const seen = cleanLine(line.text).slice(0, MAX_LINE_LENGTH);
  const characters = align(legacy, seen).map((index, position) =>
    legacy[position] !== '<' && /[A-Z0-9]/.test(seen.charAt(index))
      ? seen[index]
      : legacy[position],
  );
  return { ...line, text: characters.join('') };
}

/**
 * Stands in for ML Kit in a browser and in Node. Tesseract's default engine turns fillers into K
 * and L, and its legacy engine turns W into H, so a zone takes its letters from one and its fillers
 * from the other. `workerOptions.langPath` must lead to the `4.0.0` data, which serves both.
 */
export function createTesseractRecognizer(
  workerOptions: Partial<WorkerOptions>,
): TesseractRecognizer {
  let printWorker: Promise<Worker> | undefined;
  let zoneWorker: Promise<Worker> | undefined;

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
    async read(uri, kind) {
      printWorker ??= startWorker(OEM.LSTM_ONLY, '');
      const lines = await readLines(await printWorker, uri);
      const zone = kind === 'mrz' ? findZoneBox(lines) : null;
      if (!zone) return lines;

      zoneWorker ??= startWorker(OEM.TESSERACT_ONLY, ZONE_CHARACTERS);
      const legacyLines = await readLines(await zoneWorker, uri, zone);
      return lines.map((line) => withFillersFrom(legacyLines, line));
    },

    async close() {
      await Promise.all([printWorker, zoneWorker].map(async (one) => (await one)?.terminate()));
    },
  };
}
