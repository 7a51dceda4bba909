import type { ReactNode } from 'react';

import {
  documentTitle,
  ENDING_LABELS,
  holderName,
  lifeOf,
  type TravelDocument,
  TYPE_ICONS,
} from '@/features/documents';
import { formatDate } from '@/lib/dates';
import { Row } from '@/shared/components';

import { strings } from '../strings';
import type { PlannedDocument } from '../types';
import { listChanges } from '../utils/applyRow';

function describeNew(document: TravelDocument): string[] {
  const { expiryDate, surname, reviewMarks } = document;
  const { ending } = lifeOf(document, new Map());
  const details = [expiryDate ? strings.expires(formatDate(expiryDate)) : strings.noExpiry];
  if (ending) details.push(ENDING_LABELS[ending]);
  if (reviewMarks.surname) details.push(strings.guessedSurname(surname));
  return details;
}

export function PlannedDocumentRow({ document, before }: PlannedDocument): ReactNode {
  const details = before ? listChanges(before, document) : describeNew(document);
  const subtitle = [documentTitle(document), ...details].join('\n');
  return <Row icon={TYPE_ICONS[document.type]} title={holderName(document)} subtitle={subtitle} />;
}
