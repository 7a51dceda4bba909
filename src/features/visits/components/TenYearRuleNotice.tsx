import type { ReactNode } from 'react';

import {
  documentStatus,
  type TravelDocument,
  useDocumentLife,
  useDocuments,
} from '@/features/documents';
import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { strings } from '../strings';
import { schengenAcceptsUntil } from '../utils/tenYearRule';

/** For a passport that Schengen stops accepting before it expires. */
export function TenYearRuleNotice({ document }: { document: TravelDocument }): ReactNode {
  const today = useToday();
  const { isInUse } = useDocumentLife(document);
  const holdersDocuments = useDocuments().filter(({ holderId }) => holderId === document.holderId);
  const date = schengenAcceptsUntil(document, holdersDocuments);
  if (!date || !isInUse || documentStatus(document.expiryDate, today) === 'expired') return null;

  return (
    <Notice
      tone={documentStatus(date, today) === 'valid' ? 'text' : 'expiring'}
      title={strings.tenYearRule.title(date, today)}
      message={strings.tenYearRule.message}
    />
  );
}
