import type { Reading } from '../types';
import { readAamva } from './aamva';
import { readStripeTracks } from './stripeTracks';

/** The PDF417 barcode of a US or Canadian licence or ID card. Null for any other barcode. */
export function readLicenceBarcode(barcode: string): Reading | null {
  return readAamva(barcode) ?? readStripeTracks(barcode);
}

export function isLicenceBarcode(barcode: string): boolean {
  return readLicenceBarcode(barcode) !== null;
}
