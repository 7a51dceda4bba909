import type { FastifyRequest } from 'fastify';

import { tokenSchema } from '@/features/sharing/contract';

import { Refusal } from './refusal';

/** The install's random token. It is no account: it only ties a link to the phone that made it. */
export function requireDeviceToken(request: FastifyRequest): string {
  const bearer = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
  const result = tokenSchema.safeParse(bearer);
  if (result.success) return result.data;

  throw new Refusal(401, 'Send "Authorization: Bearer <64 hexadecimal characters>".');
}
