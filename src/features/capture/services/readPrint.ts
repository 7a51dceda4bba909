import type { DocumentInput } from '@/features/documents/headless';
import type { Services } from '@/lib/services';

import type { MrzReading } from '../mrz/parseMrz';
import { valuesFromPrint } from '../print/valuesFromPrint';

/** One pass of general OCR over a sealed photo, for what its zone does not hold. */
export async function readPrint(
  { files, tempFiles, textRecognizer, clock }: Services,
  image: string,
  reading: MrzReading,
): Promise<Partial<DocumentInput>> {
  const uri = await tempFiles.write('page.jpg', await files.read(image));
  const lines = await textRecognizer.read(uri).finally(() => tempFiles.remove(uri));
  return valuesFromPrint(
    reading,
    lines.map(({ text }) => text),
    clock.today(),
  );
}
