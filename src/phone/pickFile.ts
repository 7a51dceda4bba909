import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from '@/lib/services/tempFiles';

// Any type may be picked: providers label CSV files and backups too unevenly to filter by it.
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  if (!assets) return null;

  const [{ uri, name, mimeType, size }] = assets;
  return { uri, name, mime: mimeType || 'application/octet-stream', sizeBytes: size ?? 0 };
}
