import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { setTimeout } from 'node:timers/promises';

import { confidenceOf } from '@/features/smart-fill/extract';

import { requireDeviceToken } from '../deviceToken';
import { Refusal } from '../refusal';
import { createUploadLimit } from '../uploadLimit';
import { createBoundedQueue } from './boundedQueue';
import { createCardReader } from './cardReader';
import { receiveUploads } from './receiveUploads';

const CARDS_PER_MINUTE = 60;
// A longer queue would only hold cards that their phones have stopped waiting for.
const QUEUE_CAPACITY = 4;
// Each holds up to two whole images in memory.
const UPLOADS_AT_ONCE = 16;

// The first card should not wait for the models to load, nor the share pages wait long for them.
const LONGEST_START_MS = 5000;

function whenHungUp({ raw: response }: FastifyReply): AbortSignal {
  const controller = new AbortController();
  response.once('close', () => controller.abort(new Refusal(408, 'The device stopped waiting.')));
  return controller.signal;
}

export async function smartFillRoute(app: FastifyInstance): Promise<void> {
  await app.register(multipart);
  const admit = createUploadLimit(UPLOADS_AT_ONCE);
  const enqueue = createBoundedQueue(QUEUE_CAPACITY);
  const reader = createCardReader();
  app.addHook('onClose', async () => reader.close());
  await Promise.race([
    reader.start().catch((error: unknown) => app.log.error(error)),
    setTimeout(LONGEST_START_MS, null, { ref: false }),
  ]);

  const limited = { config: { rateLimit: { max: CARDS_PER_MINUTE } } };
  app.post('/smartfill', limited, async (request, reply) => {
    requireDeviceToken(request);
    const hungUp = whenHungUp(reply);
    const uploads = await admit(reply, () => receiveUploads(request));

    const reading = await enqueue(() => reader.read(uploads, hungUp));
    return { ...reading, confidence: confidenceOf(reading) };
  });
}
