import { type BarcodeScanningResult, type BarcodeType, scanFromURLAsync } from 'expo-camera';
import { Platform } from 'react-native';

export const BARCODE_TYPES: BarcodeType[] = ['pdf417'];

/** On Android `data` is a version for display, which may leave out what parts a licence's fields. */
export function barcodeText({ raw, data }: BarcodeScanningResult): string {
  return raw ?? data;
}

export async function readBarcodes(uri: string): Promise<string[]> {
  // In a still image, iOS looks for QR codes whatever it is asked for.
  if (Platform.OS === 'ios') return [];

  // The print can still be read on a phone whose barcode reader is missing.
  const barcodes = await scanFromURLAsync(uri, BARCODE_TYPES).catch(() => []);
  return barcodes.map(barcodeText);
}
