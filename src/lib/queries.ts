import {
  type QueryClient,
  type QueryFunction,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { useCallback, useReducer } from 'react';

import type { Watch } from './database';
import type { Services } from './services';
import { useServices } from './ServicesContext';

/** What a mutation changes, which decides what the root does after it. */
type MutationMeta = { changes: 'nothing' | 'database' | 'phone' };

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: MutationMeta;
  }
}

/** Read again after a write to a table that it read, and on each return to the app. */
export interface StoredQuery<Data> {
  key: QueryKey;
  load(services: Services): Promise<Data>;
}

const lastLoads = new WeakMap<QueryKey, Watch>();

function watched<Data>(services: Services, { load }: StoredQuery<Data>): QueryFunction<Data> {
  return ({ queryKey }) => {
    const watch = services.database.watch();
    lastLoads.set(queryKey, watch);
    return load({ ...services, database: watch.database });
  };
}

export function refreshOutdated(client: QueryClient): Promise<void> {
  return client.invalidateQueries({
    predicate: ({ queryKey }) => lastLoads.get(queryKey)?.isOutdated() ?? false,
  });
}

export function useStored<Data>(
  query: StoredQuery<Data>,
  options?: Pick<UseQueryOptions<Data>, 'gcTime' | 'refetchOnMount' | 'refetchInterval'>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey: query.key, queryFn: watched(services, query), ...options });
}

export async function preload(
  client: QueryClient,
  services: Services,
  query: StoredQuery<unknown>,
): Promise<void> {
  await client.fetchQuery({
    queryKey: query.key,
    queryFn: watched(services, query),
    gcTime: Infinity,
  });
}

/** For the few queries that the root loads before the first screen, so that none waits for them. */
export function usePreloaded<Data>(query: StoredQuery<Data>): Data {
  const services = useServices();
  return useSuspenseQuery({ queryKey: query.key, queryFn: watched(services, query) }).data;
}

type Work<Input, Result> = (services: Services, input: Input) => Promise<Result>;

interface Callbacks<Input, Result> {
  /** Runs once the screens have the new data. */
  onSuccess?(result: Result, input: Input): void;
  /** Takes the place of the error toast, for a screen that shows the failure itself. */
  onError?(error: Error, input: Input): void;
}

function useWork<Result, Input>(
  meta: MutationMeta,
  work: Work<Input, Result>,
  callbacks?: Callbacks<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const mutation = useMutation({
    mutationFn: (input: Input) => work(services, input),
    meta,
    ...callbacks,
  });
  const { mutate } = mutation;

  // The library reports that the work has begun from a timer, which a second tap can beat.
  const [, renderNow] = useReducer((renders: number) => renders + 1, 0);
  const mutateAndRender = useCallback<typeof mutate>(
    (...call) => {
      mutate(...call);
      renderNow();
    },
    [mutate],
  );
  return { ...mutation, mutate: mutateAndRender };
}

/** Work that stores nothing, such as picking a file or opening the phone's Settings. */
export function useAction<Result, Input = void>(
  action: Work<Input, Result>,
  callbacks?: Callbacks<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  return useWork({ changes: 'nothing' }, action, callbacks);
}

/** A change to the database. The queries and catch-up steps that read its tables then run again. */
export function useWrite<Result, Input = void>(
  write: Work<Input, Result>,
  callbacks?: Callbacks<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  return useWork({ changes: 'database' }, write, callbacks);
}

/** A change outside the database, such as a permission or the PIN. Everything then runs again. */
export function usePhoneChange<Result, Input = void>(
  change: Work<Input, Result>,
  callbacks?: Callbacks<Input, Result>,
): UseMutationResult<Result, Error, Input> {
  return useWork({ changes: 'phone' }, change, callbacks);
}
