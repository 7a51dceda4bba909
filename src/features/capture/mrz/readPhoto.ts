import { closest } from 'fastest-levenshtein';

import type { IsoDate } from '@/lib/dates';
import type { Photo, PhotoEdits, Photos } from '@/lib/services/photos';
import type { TextLine, TextRecognizer } from '@/lib/services/textRecognizer';

import { cleanLine } from './cleanLine';
import { findZoneBox, isSideways, isZoneRow, toRows, withMargin } from './geometry';
import { type MrzReading, readMrz } from './readMrz';

const ROTATIONS = [0, 90, 270, 180];
const MAX_PAGE_SIDE = 2000;
const ZONE_MARGIN = 0.08;
// An OCR makes other mistakes at another scale, which is what a vote needs.
const CROP_WIDTHS = [1100, 800, 1500];
const PAGE_WIDTHS = [1700, 1200];

export interface PhotoServices {
  photos: Pick<Photos, 'edit'>;
  textRecognizer: TextRecognizer;
  tempFiles: { remove(uri: string): Promise<void> };
}

export interface PhotoReading {
  reading: MrzReading | null;
  /** Degrees clockwise that turn the photo upright; 0 if it shows no zone. */
  rotation: number;
}

interface View {
  photo: Photo;
  rows: TextLine[];
}

type Look = (uri: string, edits: PhotoEdits) => Promise<View>;

function textOf({ rows }: View): string[] {
  return rows.map(({ text }) => text);
}

/** ML Kit may read a page that is upside down. The zone's last line then stands on top. */
function isUpsideDown(zoneRows: TextLine[], { mrzRaw }: MrzReading): boolean {
  const lines = mrzRaw.split('\n');
  const order = zoneRows.map(({ text }) => lines.indexOf(closest(cleanLine(text), lines)));
  return (
    order.length === lines.length && order.every((line, row) => line === lines.length - 1 - row)
  );
}

function closerLooks({ photo, rows }: View): PhotoEdits[] {
  const pages = PAGE_WIDTHS.map((width) => ({ width }));
  const zone = findZoneBox(rows);
  if (!zone) return pages;
  const crop = withMargin(zone, zone.width * ZONE_MARGIN, photo);
  return [...CROP_WIDTHS.map((width) => ({ crop, width })), ...pages];
}

/** Null if the page, turned this way, shows no upright zone. */
async function readPage(page: View, look: Look, today: IsoDate): Promise<MrzReading | null> {
  const frames = [textOf(page)];
  const zoneRows = page.rows.filter(isZoneRow);
  let reading = readMrz(frames, today);
  if (!reading && zoneRows.length === 0) return null;
  if (zoneRows.length > 0 && zoneRows.every(isSideways)) return null;
  if (reading && isUpsideDown(zoneRows, reading)) return null;

  for (const edits of closerLooks(page)) {
    if (reading?.isSettled) break;
    frames.push(textOf(await look(page.photo.uri, edits)));
    reading = readMrz(frames, today) ?? reading;
  }
  return reading;
}

/** Reads a still photo, whichever way up. It leaves the file at `uri`, and no other, behind. */
export async function readPhoto(
  { photos, textRecognizer, tempFiles }: PhotoServices,
  uri: string,
  today: IsoDate,
): Promise<PhotoReading> {
  const copies: string[] = [];
  const look: Look = async (source, edits) => {
    const photo = await photos.edit(source, edits);
    copies.push(photo.uri);
    return { photo, rows: toRows(await textRecognizer.read(photo.uri, 'mrz')) };
  };

  try {
    for (const rotation of ROTATIONS) {
      const page = await look(uri, { rotate: rotation, maxSide: MAX_PAGE_SIDE });
      const reading = await readPage(page, look, today);
      if (reading) return { reading, rotation };
    }
    return { reading: null, rotation: 0 };
  } finally {
    await Promise.all(copies.map((copy) => tempFiles.remove(copy)));
  }
}
