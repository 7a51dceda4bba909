import { findZoneBox, toRows, withMargin } from '@/features/capture/headless';
import { type IsoDate } from '@/lib/dates';
import { sealPhoto } from '@/lib/files/sealPhoto';
import type { Services } from '@/lib/services';
import type { Photo, PhotoEdits } from '@/lib/services/photos';
import type { TextLine } from '@/lib/services/textRecognizer';

import { type CardSide, extractFields, isAamva } from '../extract';

export const SIDE_NAMES = ['front', 'back'] as const;
export type SideName = (typeof SIDE_NAMES)[number];

export interface SealedSide extends CardSide {
  /** The sealed photo's name. */
  image: string;
}

const MAX_SIDE = 2000;
const OTHER_ROTATIONS = [90, 270, 180];
// More than one field. Print read the wrong way up can yield a guess or two by chance.
const UPRIGHT_CONFIDENCE = 0.2;
const ZONE_MARGIN = 0.08;
const ZONE_WIDTHS = [1100, 800];

interface View {
  photo: Photo;
  lines: TextLine[];
}

type Look = (uri: string, edits: PhotoEdits, kind: 'mrz' | 'print') => Promise<View>;

function showsFields({ lines }: View, today: IsoDate): boolean {
  return extractFields({ front: { lines, barcodes: [] } }, today).confidence >= UPRIGHT_CONFIDENCE;
}

/** A side that shows no fields whichever way it is turned is taken as it came. */
async function findUpright(
  look: Look,
  uri: string,
  otherRotations: number[],
  today: IsoDate,
): Promise<View & { rotation: number }> {
  const asTaken = { ...(await look(uri, { maxSide: MAX_SIDE }, 'print')), rotation: 0 };
  if (showsFields(asTaken, today)) return asTaken;

  for (const rotation of otherRotations) {
    const turned = await look(uri, { rotate: rotation, maxSide: MAX_SIDE }, 'print');
    if (showsFields(turned, today)) return { ...turned, rotation };
  }
  return asTaken;
}

/** Further readings of a machine-readable zone, which outvote each other's mistakes. */
async function rereadZone(look: Look, { photo, lines }: View): Promise<string[][]> {
  const zone = findZoneBox(toRows(lines));
  if (!zone) return [];

  const crop = withMargin(zone, zone.width * ZONE_MARGIN, photo);
  const frames: string[][] = [];
  for (const width of ZONE_WIDTHS) {
    const closer = await look(photo.uri, { crop, width }, 'mrz');
    frames.push(toRows(closer.lines).map(({ text }) => text));
  }
  return frames;
}

/** Reads one side of a card on the phone, and stores it upright. The plain photo is then gone. */
export async function readSide(
  services: Services,
  uri: string,
  liveBarcode: string | null = null,
): Promise<SealedSide> {
  const { cameras, clock, photos, tempFiles, textRecognizer } = services;
  const plainFiles = [uri];
  const look: Look = async (source, edits, kind) => {
    const photo = await photos.edit(source, edits);
    plainFiles.push(photo.uri);
    return { photo, lines: await textRecognizer.read(photo.uri, kind) };
  };

  try {
    const barcodes = liveBarcode ? [liveBarcode] : await cameras.readBarcodes(uri);
    // Beside a licence's barcode there are no printed fields to find.
    const otherRotations = barcodes.some(isAamva) ? [] : OTHER_ROTATIONS;
    const upright = await findUpright(look, uri, otherRotations, clock.today());
    const mrzFrames = await rereadZone(look, upright);
    const image = await sealPhoto(services, uri, upright.rotation);
    return { image, lines: upright.lines, mrzFrames, barcodes };
  } finally {
    await Promise.all(plainFiles.map((plainFile) => tempFiles.remove(plainFile)));
  }
}
