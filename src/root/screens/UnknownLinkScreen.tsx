import type { ReactNode } from 'react';

import { NotFound } from '@/shared/components';

import { strings } from '../strings';

export function UnknownLinkScreen(): ReactNode {
  return <NotFound title={strings.notFoundTitle} message={strings.notFoundMessage} />;
}
