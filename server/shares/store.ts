import DataLoader from 'dataloader';
import type { ResultSetHeader, RowDataPacket } from 'mysql2/promise';
import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { serverIdOf, type SharedFields } from '@/features/sharing/contract';

import { sealFields, unsealFields } from './sealing';
import type { Database } from '../database/pool';

export interface Share {
  fields: SharedFields;
  expiresAt: Date;
}

/** A link that has ended keeps its row, emptied, so that its id never comes back. */
interface ShareRow extends RowDataPacket {
  id: Buffer;
  device_hash: Buffer;
  sealed_fields: Buffer | null;
  expires_at_ms: number | null;
}

const ERASE = 'UPDATE shares SET sealed_fields = NULL, expires_at_ms = NULL';
// Few enough that a backlog cannot run one statement into the time limit.
const ERASED_AT_ONCE = 1000;

function hashDevice(deviceToken: string): Buffer {
  return createHash('sha256').update(deviceToken).digest();
}

/** In the order of the ids. */
async function findRows(
  database: Database,
  serverIds: readonly string[],
): Promise<(ShareRow | undefined)[]> {
  const rows = await database.query<ShareRow[]>(
    'SELECT id, device_hash, sealed_fields, expires_at_ms FROM shares WHERE id IN (?)',
    [serverIds.map((serverId) => Buffer.from(serverId, 'hex'))],
  );
  const rowsById = new Map(rows.map((row) => [row.id.toString('hex'), row]));
  return serverIds.map((serverId) => rowsById.get(serverId.toLowerCase()));
}

function liveShare(row: ShareRow | undefined, token: string, now: Date): Share | null {
  if (!row?.sealed_fields || !row.expires_at_ms || row.expires_at_ms <= now.getTime()) return null;
  return { fields: unsealFields(row.sealed_fields, token), expiresAt: new Date(row.expires_at_ms) };
}

type FindShare = (token: string, now: Date) => Promise<Share | null>;

/** Requests that arrive together share one query. Nothing is cached, so a revoke holds at once. */
export function createShareFinder(database: Database): FindShare {
  const rows = new DataLoader((serverIds: readonly string[]) => findRows(database, serverIds), {
    batchScheduleFn: setImmediate,
    cache: false,
  });
  return async (token, now) => liveShare(await rows.load(serverIdOf(token)), token, now);
}

/** The first write of a token stands. A repeat of it is `stored` too, and changes nothing. */
export async function storeShare(
  database: Database,
  { token, deviceToken, fields, expiresAt }: Share & { token: string; deviceToken: string },
  now: Date,
): Promise<'stored' | 'ended' | 'taken'> {
  const serverId = serverIdOf(token);
  const deviceHash = hashDevice(deviceToken);
  await database.query(
    `INSERT INTO shares (id, device_hash, sealed_fields, expires_at_ms) VALUES (UNHEX(?), ?, ?, ?)
     ON DUPLICATE KEY UPDATE id = id`,
    [serverId, deviceHash, sealFields(fields, token), expiresAt.getTime()],
  );

  const [row] = await findRows(database, [serverId]);
  if (!row?.device_hash.equals(deviceHash)) return 'taken';
  const stored = liveShare(row, token, now);
  if (!stored) return 'ended';
  return isDeepStrictEqual(stored.fields, fields) ? 'stored' : 'taken';
}

/** Null for a link that was revoked, erased or never made. */
export async function findExpiry(
  database: Database,
  serverId: string,
  deviceToken: string,
): Promise<Date | null | 'not_yours'> {
  const [row] = await findRows(database, [serverId]);
  if (row && !row.device_hash.equals(hashDevice(deviceToken))) return 'not_yours';
  return row?.expires_at_ms ? new Date(row.expires_at_ms) : null;
}

export async function revokeShare(
  database: Database,
  serverId: string,
  deviceToken: string,
): Promise<'revoked' | 'not_yours'> {
  const deviceHash = hashDevice(deviceToken);
  // An unknown id gets an empty row, so a create that is still on its way finds the link ended.
  await database.query(
    'INSERT INTO shares (id, device_hash) VALUES (UNHEX(?), ?) ON DUPLICATE KEY UPDATE id = id',
    [serverId, deviceHash],
  );

  const [row] = await findRows(database, [serverId]);
  if (!row?.device_hash.equals(deviceHash)) return 'not_yours';
  await database.query(`${ERASE} WHERE id = UNHEX(?)`, [serverId]);
  return 'revoked';
}

export async function eraseExpiredShares(database: Database, now: Date): Promise<void> {
  const { affectedRows } = await database.query<ResultSetHeader>(
    `${ERASE} WHERE expires_at_ms <= ? LIMIT ?`,
    [now.getTime(), ERASED_AT_ONCE],
  );
  if (affectedRows === ERASED_AT_ONCE) await eraseExpiredShares(database, now);
}
