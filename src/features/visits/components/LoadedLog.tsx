import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { useStored } from '@/lib/queries';
import { Loaded, Screen } from '@/shared/components';

import { useTravelLog, visitsQuery } from '../hooks/useTravelLog';
import type { TravelLog } from '../types';

interface LogProps {
  children(log: TravelLog): ReactNode;
}

/** Shows what needs the log, or else its loading or error state. */
export function LoadedLog({ children }: LogProps): ReactNode {
  const documents = useDocuments();
  return (
    <Loaded query={useStored(visitsQuery)}>{(data) => children({ ...data, documents })}</Loaded>
  );
}

/** The same for a whole screen, which keeps a way back while it waits. */
export function ScreenWithLog({ children }: LogProps): ReactNode {
  const log = useTravelLog();
  if (log) return children(log);
  return (
    <Screen title="">
      <LoadedLog>{children}</LoadedLog>
    </Screen>
  );
}
