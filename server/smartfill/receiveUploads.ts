import type { FastifyRequest } from 'fastify';

import { LARGEST_IMAGE_MEGABYTES } from '@/features/smart-fill/extract';

import { Refusal } from '../refusal';
import { checkImage, type Upload } from './images';

const SIDES = ['front', 'back'];
const LARGEST_IMAGE_BYTES = LARGEST_IMAGE_MEGABYTES * 1024 * 1024;
const ENVELOPE_BYTES = 4096;

const TOO_LARGE = `An image is over ${LARGEST_IMAGE_MEGABYTES} MB.`;
const WRONG_PARTS = 'Send multipart/form-data with the file "front" and, if you have it, "back".';

async function readParts(request: FastifyRequest): Promise<Upload[]> {
  const limits = { fileSize: LARGEST_IMAGE_BYTES, files: SIDES.length, fields: 0 };
  const uploads: Upload[] = [];
  try {
    for await (const part of request.files({ limits })) {
      uploads.push({ side: part.fieldname, bytes: await part.toBuffer() });
    }
  } catch (error) {
    const isTooLarge = error instanceof request.server.multipartErrors.RequestFileTooLargeError;
    throw isTooLarge ? new Refusal(413, TOO_LARGE) : new Refusal(400, WRONG_PARTS);
  }
  return uploads;
}

/** The front, then the back if there is one: in memory, and within the limits. */
export async function receiveUploads(request: FastifyRequest): Promise<Upload[]> {
  const announcedBytes = Number(request.headers['content-length']);
  if (announcedBytes > SIDES.length * LARGEST_IMAGE_BYTES + ENVELOPE_BYTES) {
    throw new Refusal(413, TOO_LARGE);
  }

  const parts = await readParts(request);
  const uploads = SIDES.flatMap((side) => parts.find((part) => part.side === side) ?? []);
  if (uploads[0]?.side !== 'front' || uploads.length < parts.length) {
    throw new Refusal(400, WRONG_PARTS);
  }
  await Promise.all(uploads.map(checkImage));
  return uploads;
}
