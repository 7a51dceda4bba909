import {
  ATTACHMENT_MEGABYTES,
  type Cap,
  hasRoom,
  NeedsProError,
  readIsPro,
} from '@/features/subscription/headless';
import { UserError } from '@/lib/errors';
import { sealPhoto } from '@/lib/files/sealPhoto';
import type { Services } from '@/lib/services';

import { strings } from '../strings';
import type { Attachment } from '../types';
import { MEGABYTE } from '../utils/fileSizes';

export type AttachmentSource = 'file' | 'photo';

type Sealed = Omit<Attachment, 'id'>;

// What cameras write. These carry GPS tags whichever picker they come through.
const CAMERA_FORMATS = ['image/jpeg', 'image/heic', 'image/heif'];

function checkSize(sizeBytes: number, isPro: boolean): void {
  if (sizeBytes === 0) throw new UserError(strings.emptyFile);
  if (sizeBytes > ATTACHMENT_MEGABYTES.pro * MEGABYTE) throw new UserError(strings.tooLarge);
  if (sizeBytes > ATTACHMENT_MEGABYTES.free * MEGABYTE && !isPro) {
    throw new NeedsProError('attachmentSize');
  }
}

async function sealAsPhoto(services: Services, uri: string, name: string): Promise<Sealed> {
  const path = await sealPhoto(services, uri);
  return { name, path, mime: 'image/jpeg', sizeBytes: (await services.files.read(path)).length };
}

async function pickPhoto(services: Services, others: Attachment[]): Promise<Sealed | null> {
  const uri = await services.photos.pick();
  if (uri === null) return null;

  const taken = new Set(others.map(({ name }) => name));
  let position = 1;
  while (taken.has(strings.photoName(position))) position += 1;
  return sealAsPhoto(services, uri, strings.photoName(position));
}

async function pickFile(services: Services, isPro: boolean): Promise<Sealed | null> {
  const { tempFiles, files } = services;
  const picked = await tempFiles.pick();
  if (!picked) return null;

  const { uri, name, mime, sizeBytes } = picked;
  try {
    checkSize(sizeBytes, isPro);
    if (CAMERA_FORMATS.includes(mime)) {
      return await sealAsPhoto(services, uri, name.replace(/\.hei[cf]$/i, '.jpg'));
    }
    return { name, mime, sizeBytes, path: await files.save(await tempFiles.read(uri)) };
  } finally {
    await tempFiles.remove(uri);
  }
}

/**
 * Seals what the user picks to go beside `others`, and leaves no plain copy. Null on cancel.
 * `cap` limits their number on Free.
 */
export async function pickAttachment(
  services: Services,
  source: AttachmentSource,
  others: Attachment[],
  cap?: Cap,
): Promise<Attachment | null> {
  const isPro = await readIsPro(services.database);
  if (cap && !hasRoom(cap, others.length, isPro)) throw new NeedsProError(cap);

  const sealed =
    source === 'photo' ? await pickPhoto(services, others) : await pickFile(services, isPro);
  return sealed && { ...sealed, id: services.random.id() };
}
