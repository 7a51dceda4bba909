import type { Services } from '@/lib/services';

/** Seals a PDF, for a plan or a document to keep. */
export async function sealPdf({ files, random }: Services, name: string, bytes: Uint8Array) {
  const path = await files.save(bytes);
  return { id: random.id(), name, path, mime: 'application/pdf', sizeBytes: bytes.length };
}
