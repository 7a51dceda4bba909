import { readFaceImage } from './faceImage';
import { CODESTREAM_START, decodeJpeg2000, hasBytesAt } from './jpeg2000';
import { encodePng } from './png';
import { UnsupportedError } from '../ber/errors';

/** An image that both phones can show. */
export interface Portrait {
  bytes: Uint8Array;
  mimeType: 'image/jpeg' | 'image/png';
}

/** `detail` names the cause in technical words. */
export type PortraitResult = ({ ok: true } & Portrait) | { ok: false; detail: string };

const JPEG_START = [0xff, 0xd8, 0xff];
const JP2_START = [0x00, 0x00, 0x00, 0x0c, 0x6a, 0x50];

// The image's own first bytes say what it is more reliably than its wrapper does.
async function toPortrait(image: Uint8Array): Promise<Portrait> {
  if (hasBytesAt(image, 0, JPEG_START)) {
    return { bytes: new Uint8Array(image), mimeType: 'image/jpeg' };
  }
  if (hasBytesAt(image, 0, JP2_START) || hasBytesAt(image, 0, CODESTREAM_START)) {
    return { bytes: encodePng(await decodeJpeg2000(image)), mimeType: 'image/png' };
  }
  throw new UnsupportedError('The portrait is neither JPEG nor JPEG 2000.');
}

/** The holder's photo from DG2. Never rejects, since a read stands without its portrait. */
export async function decodePortrait(dg2: Uint8Array | undefined): Promise<PortraitResult> {
  if (!dg2) return { ok: false, detail: 'The chip gave no portrait.' };
  try {
    return { ok: true, ...(await toPortrait(readFaceImage(dg2))) };
  } catch (error) {
    // OpenJPEG throws bare numbers.
    return { ok: false, detail: error instanceof Error ? error.message : 'The image is damaged.' };
  }
}
