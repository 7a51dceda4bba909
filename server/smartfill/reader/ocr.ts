import { devNull } from 'node:os';
import path from 'node:path';
import { createWorker, OEM, PSM, type Line, type Word, type Worker } from 'tesseract.js';

import { boxAround } from '@/features/capture/mrz/geometry';
import type { Box } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import type { Language } from './languages';

const ZONE_CHARACTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789<';
const SHORT_WORD = 4;
const SPECK_CONFIDENCE = 30;
const CLEAR_CONFIDENCE = 80;
// In line heights. A wider space between two words parts two columns.
const COLUMN_GAP = 1.5;

const workers = new Map<string, Promise<Worker>>();

async function startWorker(language: Language, engine: OEM): Promise<Worker> {
  const folder = path.dirname(require.resolve(`@tesseract.js-data/${language}`));
  // By default the library fetches its data from a CDN and saves it in the working folder.
  const worker = await createWorker(language, engine, {
    langPath: path.join(folder, engine === OEM.LSTM_ONLY ? '4.0.0_best_int' : '4.0.0'),
    cacheMethod: 'none',
  });
  await worker.setParameters({ user_defined_dpi: '300', debug_file: devNull });
  return worker;
}

function workerFor(language: Language, engine: OEM): Promise<Worker> {
  const key = `${language} ${engine}`;
  const worker = workers.get(key) ?? startWorker(language, engine);
  workers.set(key, worker);
  return worker;
}

function boxOf({ bbox: { x0, y0, x1, y1 } }: Word): Box {
  return { left: x0, top: y0, width: x1 - x0, height: y1 - y0 };
}

function splitIntoColumns({ words, bbox }: Line): Word[][] {
  const columns: Word[][] = [];
  for (const [index, word] of words.entries()) {
    const gap = index === 0 ? Infinity : word.bbox.x0 - words[index - 1].bbox.x1;
    if (gap > COLUMN_GAP * (bbox.y1 - bbox.y0)) columns.push([]);
    columns[columns.length - 1].push(word);
  }
  return columns;
}

export interface Print {
  /** As the phone's recogniser gives them: one for each column of a row. */
  lines: TextLine[];
  /** Hardly any, unless the image is upright. */
  clearWords: number;
}

/** Portraits and security patterns come out as short words that Tesseract itself doubts. */
function isSpeck({ text, confidence }: Word): boolean {
  return text.length <= SHORT_WORD && confidence < SPECK_CONFIDENCE;
}

function isClear(word: Word): boolean {
  const { width, height } = boxOf(word);
  return word.text.length > SHORT_WORD && word.confidence > CLEAR_CONFIDENCE && width > height;
}

export async function readPrint(png: Buffer, layout: PSM, language: Language): Promise<Print> {
  const worker = await workerFor(language, OEM.LSTM_ONLY);
  await worker.setParameters({ tessedit_pageseg_mode: layout });
  const { data } = await worker.recognize(png, {}, { blocks: true });
  const columns = (data.blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap(splitIntoColumns)
    .filter((words) => !words.every(isSpeck));
  return {
    lines: columns.map((words) => ({
      text: words.map(({ text }) => text).join(' '),
      box: boxAround(words.map(boxOf)),
    })),
    clearWords: columns.flat().filter(isClear).length,
  };
}

/** The default engine reads the MRZ's filler as K and L. The legacy one does not. */
export async function readZone(png: Buffer): Promise<string[]> {
  const worker = await workerFor('eng', OEM.TESSERACT_ONLY);
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    tessedit_char_whitelist: ZONE_CHARACTERS,
  });
  const { data } = await worker.recognize(png);
  return data.text.split('\n');
}
