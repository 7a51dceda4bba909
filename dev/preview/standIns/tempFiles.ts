import type { TempFiles } from '@/lib/services/tempFiles';
import { pickFile } from '@/phone/pickFile';

/** What the app wrote. Any other address is a blob: or data: URL from a picker. */
export const writtenFiles = new Map<string, File>();

async function blobAt(uri: string): Promise<Blob> {
  return writtenFiles.get(uri) ?? (await fetch(uri)).blob();
}

async function bytesOf(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export const previewTempFiles: TempFiles = {
  pick: pickFile,
  read: async (uri) => bytesOf(await blobAt(uri)),
  readRange: async (uri, offset, length) =>
    bytesOf((await blobAt(uri)).slice(offset, offset + length)),
  async write(name, bytes) {
    const file = new File([bytes.slice()], name, { lastModified: Date.now() });
    const uri = URL.createObjectURL(file);
    writtenFiles.set(uri, file);
    return uri;
  },
  async append(uri, bytes) {
    const file = writtenFiles.get(uri);
    if (!file) throw new Error(`Nothing was written at ${uri}`);
    writtenFiles.set(uri, new File([file, bytes.slice()], file.name));
  },
  async remove(uri) {
    writtenFiles.delete(uri);
    URL.revokeObjectURL(uri);
  },
  async removeOlderThan(milliseconds) {
    for (const [uri, { lastModified }] of writtenFiles) {
      if (Date.now() - lastModified > milliseconds) await previewTempFiles.remove(uri);
    }
  },
};
