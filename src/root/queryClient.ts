import { MutationCache, type MutationMeta, QueryClient } from '@tanstack/react-query';

import { NeedsProError, openPaywall } from '@/features/subscription';
import type { CatchUp } from '@/lib/catchUpStep';
import { refreshOutdated } from '@/lib/queries';
import { showError } from '@/shared/components';

export function createQueryClient(catchUp: CatchUp): QueryClient {
  async function refresh(meta?: MutationMeta): Promise<void> {
    if (meta?.changes === 'database') await refreshOutdated(client);
    if (meta?.changes === 'phone') await client.invalidateQueries();
  }

  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // The data is on the phone. By default, being offline would pause every read and save.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_result, _input, _context, { meta }) => refresh(meta),
      onError(error, _input, _context, { meta, options }) {
        if (error instanceof NeedsProError) openPaywall(error.reason);
        else if (!options.onError) showError(error);
        return refresh(meta);
      },
      onSettled(_result, _error, _input, _context, { meta }) {
        if (meta?.changes === 'database') catchUp('write');
        if (meta?.changes === 'phone') catchUp('change');
      },
    }),
  });
  return client;
}
