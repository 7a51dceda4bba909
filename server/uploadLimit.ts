import type { FastifyReply } from 'fastify';

import { Refusal } from './refusal';

interface Upload {
  address: string;
  cutOff(): void;
}

type Admit = <Result>(reply: FastifyReply, receive: () => Promise<Result>) => Promise<Result>;

function oldestOfBusiestAddress(oldestFirst: Upload[]): Upload {
  const counts = oldestFirst.map(
    ({ address }) => oldestFirst.filter((other) => other.address === address).length,
  );
  return oldestFirst[counts.indexOf(Math.max(...counts))];
}

/**
 * Lets `capacity` uploads arrive at once, which bounds the memory that they hold. One more takes
 * the place of an older one, so uploads that stall or trickle keep nobody out.
 */
export function createUploadLimit(capacity: number): Admit {
  const arriving = new Set<Upload>();

  return (reply, receive) =>
    new Promise((resolve, reject) => {
      const upload: Upload = {
        address: reply.request.ip,
        cutOff() {
          arriving.delete(upload);
          reply.header('connection', 'close');
          reject(new Refusal(408, 'The upload was too slow for a busy server. Try again.'));
        },
      };
      arriving.add(upload);
      if (arriving.size > capacity) oldestOfBusiestAddress([...arriving]).cutOff();

      receive()
        .then(resolve, reject)
        .finally(() => arriving.delete(upload));
    });
}
