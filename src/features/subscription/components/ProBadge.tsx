import type { ReactNode } from 'react';

import { Badge } from '@/shared/components';

import { strings } from '../strings';

/** Marks what a Free user would need Pro for. */
export function ProBadge(): ReactNode {
  return <Badge label={strings.pro} tone="textSecondary" />;
}
