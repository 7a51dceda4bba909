import type { Box, Photo, PhotoEdits, Photos } from '@/lib/services/photos';
import type { TextRecognizer } from '@/lib/services/textRecognizer';
import type { IsoDate } from '@/shared/dates';

import { findZoneBox, toRows, withMargin } from './geometry';
import { type MrzReading, readMrz } from './readMrz';

const ROTATIONS = [0, 90, 270, 180];
const MAX_PAGE_SIDE = 2000;
const ZONE_MARGIN = 0.08;
// An OCR makes other mistakes at another scale, which is what a vote needs.
const ZONE_WIDTHS = [1100, 800, 1500];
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
  rows: string[];
  zone: Box | null;
}

type Look = (uri: string, edits: PhotoEdits) => Promise<View>;

function closerLooks({ photo, zone }: View): PhotoEdits[] {
  const pages = PAGE_WIDTHS.map((width) => ({ width }));
  if (!zone) return pages;
  const crop = withMargin(zone, zone.width * ZONE_MARGIN, photo);
  return [...ZONE_WIDTHS.map((width) => ({ crop, width })), ...pages];
}

async function readPage(page: View, look: Look, today: IsoDate): Promise<MrzReading | null> {
  const frames = [page.rows];
  let reading = readMrz(frames, today);
  if (!reading && !page.zone) return null;
  for (const edits of closerLooks(page)) {
    if (reading?.isSettled) break;
    frames.push((await look(page.photo.uri, edits)).rows);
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
    const rows = toRows(await textRecognizer.read(photo.uri, 'mrz'));
    return { photo, rows: rows.map(({ text }) => text), zone: findZoneBox(rows) };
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
