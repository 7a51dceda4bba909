import { type BarcodeScanningResult, type BarcodeType, scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';

import { readBarcodesWithVision } from '../vision';

export const BARCODE_TYPES: BarcodeType[] = ['pdf417'];

/** On Android `data` is a version for display, which may leave out what parts a licence's fields. */
export function barcodeText({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data;
}

/** None when the phone's barcode reader fails, as the print can still be read. */
export async function readBarcodes(uri: string): Promise<string[]> {
  // In a still image on iOS, expo-camera looks for QR codes whatever it is asked for.
  if (Platform.OS === 'ios') return readBarcodesWithVision(uri).catch(() => []);

  const barcodes = await scanFromURLAsync(uri, BARCODE_TYPES).catch(() => []);
  return barcodes.map(barcodeText);
}
