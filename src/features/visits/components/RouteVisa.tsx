import type { ReactNode } from 'react';

import { RouteDocument, type TravelDocument } from '@/features/documents';
import { Loaded, NotFound, Screen } from '@/shared/components';

import { useTravelLog } from '../hooks/useTravelLog';
import { strings } from '../strings';
import type { TravelLog } from '../types';

/** For a whole screen that needs the log. Until it has it, there is still a way back. */
export function ScreenWithLog({ children }: { children(log: TravelLog): ReactNode }): ReactNode {
  const query = useTravelLog();
  if (query.data) return children(query.data);
  return (
    <Screen title="">
      <Loaded query={query}>{children}</Loaded>
    </Screen>
  );
}

interface RouteVisaProps {
  children(visa: TravelDocument, log: TravelLog): ReactNode;
}

/** Finds the visa that a route under /document/[id] names. */
export function RouteVisa({ children }: RouteVisaProps): ReactNode {
  return (
    <RouteDocument>
      {(document) =>
        document.type === 'visa' ? (
          <ScreenWithLog>{(log) => children(document, log)}</ScreenWithLog>
        ) : (
          <NotFound title={strings.notAVisaTitle} message={strings.notAVisa} />
        )
      }
    </RouteDocument>
  );
}
