import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { Badge } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useVerification } from '../hooks/useVerification';
import { strings } from '../strings';

/** A screen that shows this beside the record's details also shows `ChipDifferencesNotice`. */
export function VerifiedBadge({ document }: { document: TravelDocument }): ReactNode {
  const { verifiedAt } = useVerification(document);
  return verifiedAt !== null && <Badge label={strings.badge} tone="verified" icon={icons.chip} />;
}
