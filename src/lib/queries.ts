import {
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { useCallback, useReducer } from 'react';

import type { Services } from './services';
import { useServices } from './ServicesContext';

/** Something read from the phone. Every write, and every return to the app, reads it again. */
export interface StoredQuery<Data> {
  key: QueryKey;
  load(services: Services): Promise<Data>;
}

export function useStored<Data>({ key, load }: StoredQuery<Data>): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ queryKey: key, queryFn: () => load(services) });
}

export async function preload(
  client: QueryClient,
  services: Services,
  { key, load }: StoredQuery<unknown>,
): Promise<void> {
  await client.fetchQuery({ queryKey: key, queryFn: () => load(services), gcTime: Infinity });
}

/** For the few queries that the root loads before the first screen, so that none waits for them. */
export function usePreloaded<Data>({ key, load }: StoredQuery<Data>): Data {
  const services = useServices();
  return useSuspenseQuery({ queryKey: key, queryFn: () => load(services) }).data;
}

interface WriteOptions<Input, Result> {
  /** Runs once the screens have the new data. */
  onSuccess?(result: Result, input: Input): void;
  /** Takes the place of the error toast, for a screen that shows the failure itself. */
  onError?(error: Error, input: Input): void;
}

/** A change to what is stored. The root then refreshes the screens and runs the catch-up pass. */
export function useWrite<Result, Input = void>(
  write: (services: Services, input: Input) => Promise<Result>,
  options: WriteOptions<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  const services = useServices();
  const mutation = useMutation({
    mutationFn: (input: Input) => write(services, input),
    ...options,
  });
  const { mutate } = mutation;

  // The library reports that a write has begun from a timer, which a second tap can beat.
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
