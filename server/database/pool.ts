import { type ConnectionOptions, createPool, type QueryResult } from 'mysql2/promise';
import { connect, type Socket } from 'node:net';

import { Refusal } from '../refusal';

type Value = string | number | Buffer | Buffer[];

export interface Database {
  /** Refuses with 503 if the database fails, or does not answer in time. */
  query<Result extends QueryResult>(statement: string, values?: Value[]): Promise<Result>;
  close(): Promise<void>;
}

/**
 * A failover or a firewall can leave connections open and silent. mysql2 would wait on them for
 * good, even to close them, so the sockets are made here, where they can be cut.
 */
export function openPool(login: ConnectionOptions, timeoutMs: number): Database {
  const sockets = new Set<Socket>();

  function openSocket({ config }: { config: Required<ConnectionOptions> }): Socket {
    const socket = config.socketPath
      ? connect(config.socketPath)
      : connect({ host: config.host, port: config.port, noDelay: true, keepAlive: true });
    sockets.add(socket);
    return socket.once('close', () => sockets.delete(socket));
  }

  // Tracing would capture a stack for every query.
  const pool = createPool({ ...login, stream: openSocket, trace: false });

  function inTime<Result>(work: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        const silence = new Error(`No answer in ${timeoutMs} ms`);
        // What silenced one has most likely silenced the idle ones, and each would cost a request.
        for (const socket of sockets) socket.destroy(silence);
        reject(silence);
      }, timeoutMs);
      work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
  }

  return {
    async query<Result extends QueryResult>(statement: string, values?: Value[]) {
      try {
        const [result] = await inTime(pool.query<Result>(statement, values));
        return result;
      } catch (cause) {
        throw new Refusal(503, 'The database is not answering. Try again shortly.', { cause });
      }
    },

    async close() {
      await Promise.allSettled([inTime(pool.end())]);
      for (const socket of sockets) socket.destroy();
    },
  };
}
