import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { DocumentField } from '@/features/documents/headless';

/** All that a link can carry, in the order that the recipient sees. */
export const SHAREABLE_FIELDS = [
  'type',
  'number',
  'surname',
  'givenNames',
  'nationality',
  'birthDate',
  'sex',
  'issuingCountry',
  'issueDate',
  'expiryDate',
  'visaCategory',
  'entries',
] as const satisfies readonly DocumentField[];

export const SHARE_DURATIONS_HOURS = [24, 72, 168] as const;
export const LONGEST_SHARE_HOURS = Math.max(...SHARE_DURATIONS_HOURS);

export const TOKEN_BYTES = 32;
const LONGEST_VALUE = 200;

const NOT_A_TOKEN = `must be ${TOKEN_BYTES * 2} hexadecimal characters`;

/** A share token, a device token or a server id. */
export const tokenSchema = z.hex(NOT_A_TOKEN).length(TOKEN_BYTES * 2, NOT_A_TOKEN);

/** Values as the record holds them (`CAN`, `2031-11-09`). The page makes them readable. */
export const sharedFieldsSchema = z
  .partialRecord(
    z.enum(SHAREABLE_FIELDS),
    z.string('must be text').max(LONGEST_VALUE, `must be at most ${LONGEST_VALUE} characters`),
  )
  .refine((fields) => Object.values(fields).some((text) => text.trim()), 'must hold a value');

const instantSchema = z.iso.datetime({
  offset: true,
  error: 'must be an ISO instant, such as 2031-11-09T14:05:00Z',
});

export const createShareRequestSchema = z.strictObject({
  token: tokenSchema,
  fields: sharedFieldsSchema,
  expiresAt: instantSchema,
});

// Not in the body, where a server refuses what it does not know.
export const createShareQuerySchema = z.object({
  /** What the device's clock says. With it, a wrong clock cannot change how long the link lives. */
  sentAt: instantSchema.optional(),
});

export const createShareResponseSchema = z.object({ serverId: tokenSchema });

export const shareStatusSchema = z.object({ secondsLeft: z.int().min(0) });

export type ShareableField = (typeof SHAREABLE_FIELDS)[number];
export type ShareDurationHours = (typeof SHARE_DURATIONS_HOURS)[number];
export type SharedFields = z.infer<typeof sharedFieldsSchema>;
export type CreateShareRequest = z.infer<typeof createShareRequestSchema>;
export type CreateShareResponse = z.infer<typeof createShareResponseSchema>;
export type ShareStatus = z.infer<typeof shareStatusSchema>;

/** The SHA-256 of the token's text, so the app can revoke a link whose create got no answer. */
export function serverIdOf(token: string): string {
  return bytesToHex(sha256(utf8ToBytes(token)));
}

/** Where the recipient's page is, under the API's address. */
export function sharePath(token: string): string {
  return `/s/${token}`;
}
