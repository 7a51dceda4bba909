import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';

export function ChipRow(_: { document: TravelDocument }): ReactNode {
  return null;
}

export function IssuerCertificatesRow(): ReactNode {
  return null;
}
