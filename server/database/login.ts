import type { Connection, ConnectionOptions, RowDataPacket } from 'mysql2/promise';
import { readFileSync } from 'node:fs';

export const NEEDS_TLS =
  'MySQL takes this login from another machine only over TLS. Set DATABASE_TLS=verify-identity, or for the certificate that MySQL made itself, DATABASE_TLS=verify-ca and DATABASE_CA_FILE to a copy of its ca.pem';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/i;

interface LoginSettings {
  DATABASE_URL: string;
  DATABASE_TLS?: string;
  DATABASE_CA_FILE?: string;
}

function tlsOptions({ DATABASE_TLS, DATABASE_CA_FILE }: LoginSettings): ConnectionOptions['ssl'] {
  if (!DATABASE_TLS && !DATABASE_CA_FILE) return undefined;
  return {
    ca: DATABASE_CA_FILE ? readFileSync(DATABASE_CA_FILE) : undefined,
    verifyIdentity: DATABASE_TLS !== 'verify-ca',
  };
}

export function loginOptions(settings: LoginSettings): ConnectionOptions {
  const { hostname, searchParams } = new URL(settings.DATABASE_URL);
  return {
    uri: settings.DATABASE_URL,
    ssl: tlsOptions(settings),
    // Without TLS, MySQL's default login asks the database for a key to encrypt the password with.
    // Only on loopback can nobody else answer. An address that sets this itself has the last word.
    allowPublicKeyRetrieval:
      LOOPBACK.test(hostname) && !searchParams.has('allowPublicKeyRetrieval'),
  };
}

/** Whether the login worked only because MySQL remembered it, which it does until it restarts. */
export async function reliesOnLoginCache(connection: Connection): Promise<boolean> {
  const { password, ssl, socketPath, serverPublicKey, allowPublicKeyRetrieval } = connection.config;
  if (!password || ssl || socketPath || serverPublicKey || allowPublicKeyRetrieval) return false;

  const [[account]] = await connection.query<RowDataPacket[]>('SHOW CREATE USER CURRENT_USER()');
  return Object.values(account).join().includes('caching_sha2_password');
}
