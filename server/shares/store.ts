import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import type { Pool, RowDataPacket } from 'mysql2/promise';

import { serverIdOf, type SharedFields } from '@/features/sharing/contract';

import { sealFields, unsealFields } from './sealing';

export interface Share {
  fields: SharedFields;
  expiresAt: Date;
}

/** A link that has ended keeps its row, emptied, so that its id never comes back. */
interface ShareRow extends RowDataPacket {
  device_hash: Buffer;
  sealed_fields: Buffer | null;
  expires_at_ms: number | null;
}

const ERASE = 'UPDATE shares SET sealed_fields = NULL, expires_at_ms = NULL';

function hashDevice(deviceToken: string): Buffer {
  return createHash('sha256').update(deviceToken).digest();
}

async function findRow(database: Pool, serverId: string): Promise<ShareRow | undefined> {
  const [rows] = await database.execute<ShareRow[]>(
    'SELECT device_hash, sealed_fields, expires_at_ms FROM shares WHERE id = UNHEX(?)',
    [serverId],
  );
  return rows[0];
}

function liveShare(row: ShareRow | undefined, token: string, now: Date): Share | null {
  if (!row?.sealed_fields || !row.expires_at_ms || row.expires_at_ms <= now.getTime()) return null;
  return { fields: unsealFields(row.sealed_fields, token), expiresAt: new Date(row.expires_at_ms) };
}

export async function findShare(database: Pool, token: string, now: Date): Promise<Share | null> {
  return liveShare(await findRow(database, serverIdOf(token)), token, now);
}

/** The first write of a token stands. A repeat of it is `stored` too, and changes nothing. */
export async function storeShare(
  database: Pool,
  { token, deviceToken, fields, expiresAt }: Share & { token: string; deviceToken: string },
  now: Date,
): Promise<'stored' | 'ended' | 'taken'> {
  const serverId = serverIdOf(token);
  const deviceHash = hashDevice(deviceToken);
  await database.execute(
    `INSERT INTO shares (id, device_hash, sealed_fields, expires_at_ms) VALUES (UNHEX(?), ?, ?, ?)
     ON DUPLICATE KEY UPDATE id = id`,
    [serverId, deviceHash, sealFields(fields, token), expiresAt.getTime()],
  );

  const row = await findRow(database, serverId);
  if (!row?.device_hash.equals(deviceHash)) return 'taken';
  const stored = liveShare(row, token, now);
  if (!stored) return 'ended';
  return isDeepStrictEqual(stored.fields, fields) ? 'stored' : 'taken';
}

export async function revokeShare(
  database: Pool,
  serverId: string,
  deviceToken: string,
): Promise<'revoked' | 'not_yours'> {
  const deviceHash = hashDevice(deviceToken);
  // An unknown id gets an empty row, so a create that is still on its way finds the link ended.
  await database.execute(
    'INSERT INTO shares (id, device_hash) VALUES (UNHEX(?), ?) ON DUPLICATE KEY UPDATE id = id',
    [serverId, deviceHash],
  );

  const row = await findRow(database, serverId);
  if (!row?.device_hash.equals(deviceHash)) return 'not_yours';
  await database.execute(`${ERASE} WHERE id = UNHEX(?)`, [serverId]);
  return 'revoked';
}

export async function eraseExpiredShares(database: Pool, now: Date): Promise<void> {
  await database.execute(`${ERASE} WHERE expires_at_ms <= ?`, [now.getTime()]);
}
