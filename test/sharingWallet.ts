import { createLink } from '@/features/sharing/services/createLink';

import { storeDocument } from './builders';
import { fakeShareServer } from './fakes/shareServer';
import { createTestServices } from './services';

/** A wallet with one passport, and a server. `share` makes a 24-hour link to its number. */
export async function aSharingWallet({ pro = true, ...changes } = {}) {
  const services = await createTestServices({ pro });
  const document = await storeDocument(services, { number: 'HK583920', ...changes });
  const server = fakeShareServer(services);

  return {
    services,
    document,
    server,
    share: () => createLink(services, { document, fields: ['number'], hours: 24 }),
    passHours(hours: number) {
      services.clock.advance(hours * 3_600_000);
      server.clock.advance(hours * 3_600_000);
    },
  };
}
