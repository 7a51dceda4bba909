import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';

import type { SmartFillResult } from '@/features/smart-fill/extract';

import { requireDeviceToken } from '../deviceToken';
import { Refusal } from '../refusal';
import { createUploadLimit } from '../uploadLimit';
import { createBoundedQueue } from './boundedQueue';
import { createCardReader } from './cardReader';
import { decodeImage } from './images';
import { receiveUploads } from './receiveUploads';

const CARDS_PER_MINUTE = 60;
// A longer queue would only hold cards that their phones have stopped waiting for.
const QUEUE_CAPACITY = 4;
// Each holds up to two whole images in memory.
const UPLOADS_AT_ONCE = 16;

export async function smartFillRoute(app: FastifyInstance): Promise<void> {
  await app.register(multipart);
  const admit = createUploadLimit(UPLOADS_AT_ONCE);
  const enqueue = createBoundedQueue(QUEUE_CAPACITY);
  const reader = createCardReader();
  app.addHook('onClose', async () => reader.close());

  const limited = { config: { rateLimit: { max: CARDS_PER_MINUTE } } };
  app.post('/smartfill', limited, async (request, reply): Promise<SmartFillResult> => {
    requireDeviceToken(request);
    const uploads = await admit(reply, () => receiveUploads(request));

    return enqueue(async () => {
      if (request.socket.destroyed) throw new Refusal(408, 'The device stopped waiting.');
      return reader.read(await Promise.all(uploads.map(decodeImage)));
    });
  });
}
