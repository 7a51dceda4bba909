import { MutationCache, QueryClient } from '@tanstack/react-query';

import { NeedsProError, openPaywall } from '@/features/subscription';
import { showError } from '@/shared/components';

export function createQueryClient(afterWrite: () => void): QueryClient {
  const client: QueryClient = new QueryClient({
    defaultOptions: {
      // The data is on the phone. By default, being offline would pause every read and save.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: () => client.invalidateQueries(),
      onError(error, _input, _context, mutation) {
        if (error instanceof NeedsProError) openPaywall(error.reason);
        else if (!mutation.options.onError) showError(error);
        return client.invalidateQueries();
      },
      onSettled() {
        afterWrite();
      },
    }),
  });
  return client;
}
