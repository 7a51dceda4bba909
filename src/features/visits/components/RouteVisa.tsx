import type { ReactNode } from 'react';

import { RouteDocument, type TravelDocument } from '@/features/documents';
import { NotFound } from '@/shared/components';

import { strings } from '../strings';
import type { TravelLog } from '../types';
import { ScreenWithLog } from './LoadedLog';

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
