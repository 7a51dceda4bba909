import type { ReactNode } from 'react';

import { RouteDocument } from '@/features/documents';
import { goBack } from '@/shared/navigation';

import { DocumentDetail } from '../detail/DocumentDetail';

export function DocumentScreen(): ReactNode {
  return (
    <RouteDocument>
      {(document) => <DocumentDetail document={document} onClose={goBack} />}
    </RouteDocument>
  );
}
