import type { ReactNode } from 'react';

import { Notice, TextButton } from '@/shared/components';

import { openVisit } from '../navigation';
import { strings } from '../strings';
import type { VisitWarning } from '../utils/warnings';

export function VisitWarnings({ warnings }: { warnings: VisitWarning[] }): ReactNode {
  return warnings.map(({ visit, ...notice }) => (
    <Notice key={notice.title} {...notice}>
      <TextButton label={strings.editVisit} onPress={() => openVisit(visit.id)} />
    </Notice>
  ));
}
