import type { ReactNode } from 'react';

import { looksLikeSchengenVisa, type TravelDocument } from '@/features/documents';
import { type StoredQuery, useStored, useWrite } from '@/lib/queries';
import { Notice, TextButton } from '@/shared/components';

import { declineSchengen, listDeclinedVisaIds, markAsSchengen } from '../services/schengenStorage';
import { strings } from '../strings';
import { placeInSentence } from '../utils/places';

const declinedQuery: StoredQuery<string[]> = {
  key: ['visits', 'declinedAsSchengen'],
  load: ({ database }) => listDeclinedVisaIds(database),
};

/** A visa can arrive unmarked, as from a CSV file. Only its holder knows what kind it is. */
export function SchengenQuestion({ visa }: { visa: TravelDocument }): ReactNode {
  const { data: declinedIds } = useStored(declinedQuery);
  const mark = useWrite(markAsSchengen);
  const decline = useWrite(declineSchengen);
  if (visa.isSchengen || !looksLikeSchengenVisa(visa)) return null;
  if (!declinedIds || declinedIds.includes(visa.id)) return null;

  const { title, message, yes, no } = strings.schengenQuestion;
  return (
    <Notice title={title(placeInSentence(visa.issuingCountry))} message={message}>
      <TextButton label={yes} onPress={() => mark.mutate(visa.id)} />
      <TextButton label={no} tone="textSecondary" onPress={() => decline.mutate(visa.id)} />
    </Notice>
  );
}
