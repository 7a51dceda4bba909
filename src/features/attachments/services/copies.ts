import { equalBytes } from '@noble/ciphers/utils.js';

import { UserError } from '@/lib/errors';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { Attachment, NamedFile } from '../types';

export function readAttachment({ files }: Services, { path }: NamedFile): Promise<Uint8Array> {
  return files.read(path).catch((cause: unknown) => {
    throw new UserError(strings.unreadable, { cause });
  });
}

/** Hands a plain copy to the share sheet. It stays for the other app until exports are swept. */
export async function sendCopy(services: Services, file: NamedFile): Promise<void> {
  const uri = await services.tempFiles.write(file.name, await readAttachment(services, file));
  await services.system.shareFile(uri, file.mime);
}

async function isAmong(
  { files }: Services,
  kept: Attachment[],
  added: Attachment,
): Promise<boolean> {
  for (const { path } of kept.filter(({ sizeBytes }) => sizeBytes === added.sizeBytes)) {
    const keptBytes = await files.read(path).catch(() => null);
    if (keptBytes && equalBytes(keptBytes, await files.read(added.path))) return true;
  }
  return false;
}

/** It goes by the bytes: a reissued e-visa can have the old one's name and size. */
export async function withoutCopiesOf(
  services: Services,
  kept: Attachment[],
  added: Attachment[],
): Promise<Attachment[]> {
  const different = [];
  for (const attachment of added) {
    if (!(await isAmong(services, kept, attachment))) different.push(attachment);
  }
  return different;
}
