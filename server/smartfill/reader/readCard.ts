import sharp from 'sharp';
import { PSM } from 'tesseract.js';

import { findZoneBox, toRows, withMargin } from '@/features/capture/headless';
import {
  combineResults,
  extractFields,
  type CardSide,
  type SmartFillResult,
} from '@/features/smart-fill/extract';
import type { IsoDate } from '@/lib/dates';

import type { GreyImage } from '../images';
import { readPdf417 } from './barcodes';
import { languageOf } from './languages';
import { readPrint, readZone, type Print } from './ocr';
import { liftInk, open, scale, straighten, toPng } from './retouch';

const PRINT_SIDE = 1600;
const ROTATIONS = [0, 90, 270, 180];
const ENOUGH_CLEAR_WORDS = 5;
const ZONE_MARGIN = 0.03;
// OCR makes other mistakes at another scale, and the readings outvote each other's.
const ZONE_SIDES = [1100, 800];

interface Page extends Print {
  png: Buffer;
}

/** A photo from the library may hold the card on its side or upside down. */
async function readUpright(image: GreyImage, rotations: number[]): Promise<Page> {
  const pages: Page[] = [];
  for (const rotation of rotations) {
    const png = await toPng(scale(open(image).rotate(rotation), PRINT_SIDE));
    const page = { png, ...(await readPrint(png, PSM.SPARSE_TEXT, 'eng')) };
    // An MRZ holds no clear word, but shows which way is up.
    const hasZone = page.lines.some(({ text }) => /[A-Z]{3}<</.test(text));
    if (hasZone || page.clearWords >= ENOUGH_CLEAR_WORDS) return page;
    pages.push(page);
  }
  return pages.sort((a, b) => b.clearWords - a.clearWords)[0];
}

async function readZoneClosely({ png, lines }: Page): Promise<string[][]> {
  const zone = findZoneBox(toRows(lines));
  if (!zone) return [];

  const crop = withMargin(zone, zone.width * ZONE_MARGIN, await sharp(png).metadata());
  const frames: string[][] = [];
  for (const side of ZONE_SIDES) {
    frames.push(await readZone(await toPng(scale(sharp(png).extract(crop), side))));
  }
  return frames;
}

async function readSide(photo: GreyImage): Promise<CardSide & Page> {
  const image = await straighten(photo);
  const barcodes = await readPdf417(await toPng(open(image)));
  const page = await readUpright(await liftInk(image), barcodes.length > 0 ? [0] : ROTATIONS);
  return { ...page, barcodes, mrzFrames: await readZoneClosely(page) };
}

/** `photos` is the front, then perhaps the back. */
export async function readCard(photos: GreyImage[], today: IsoDate): Promise<SmartFillResult> {
  const front = await readSide(photos[0]);
  const back = photos[1] && (await readSide(photos[1]));
  const first = extractFields({ front, back }, today);

  const language = first.mrzRaw ? 'eng' : languageOf(first.fields.issuingCountry);
  const rereadFront = async (layout: PSM): Promise<SmartFillResult> => {
    const { lines } = await readPrint(front.png, layout, language);
    return extractFields({ front: { ...front, lines }, back }, today);
  };

  const results = [first];
  // The English model reads Müller as Muller.
  if (language !== 'eng') results.unshift(await rereadFront(PSM.SPARSE_TEXT));
  // Looking for scattered text misses small print that stands alone, such as a field's number.
  if (first.confidence < 1) results.push(await rereadFront(PSM.SINGLE_BLOCK));
  return combineResults(results, today);
}
