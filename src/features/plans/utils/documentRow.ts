import { documentTitle, holderName, type TravelDocument, TYPE_ICONS } from '@/features/documents';
import { formatDate } from '@/lib/dates';

import { strings } from '../strings';

/** What a row shows to tell one document from another. */
export function documentRow(document: TravelDocument): {
  icon: string;
  title: string;
  subtitle: string;
} {
  const expiry = document.expiryDate && strings.expiry(formatDate(document.expiryDate));
  return {
    icon: TYPE_ICONS[document.type],
    title: documentTitle(document),
    subtitle: [holderName(document), expiry].filter(Boolean).join(' · '),
  };
}
