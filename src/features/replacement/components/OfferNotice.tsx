import type { ReactNode } from 'react';

import { documentNoun, identify, type TravelDocument, useDocuments } from '@/features/documents';
import { useWrite } from '@/lib/queries';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useRenewalFacts } from '../hooks/useRenewalFacts';
import { markReplaced, keepBoth } from '../services/replacementStorage';
import { strings } from '../strings';
import { findOffers } from '../utils/offers';

/** Asks, on either of two documents, whether the newer replaces the older. */
export function OfferNotice({ document }: { document: TravelDocument }): ReactNode {
  const wallet = useDocuments();
  const { data: facts } = useRenewalFacts();
  const accept = useWrite(markReplaced);
  const decline = useWrite(keepBoth);
  const offer = facts && findOffers(document, wallet, facts).at(0);
  if (!offer) return null;

  const noun = documentNoun(document);
  const isNewer = offer.newer.id === document.id;
  const words = isNewer ? strings.offerOnNewer : strings.offerOnOlder;
  const other = isNewer ? offer.older : offer.newer;
  const isBusy = accept.isPending || decline.isPending;

  return (
    <Notice
      tone="planned"
      icon={icons.renew}
      title={words.title(noun)}
      message={words.message(identify(other))}
    >
      <TextButton label={words.accept} disabled={isBusy} onPress={() => accept.mutate(offer)} />
      <TextButton
        label={strings.keepBoth}
        tone="textQuiet"
        disabled={isBusy}
        onPress={() => decline.mutate(offer)}
      />
    </Notice>
  );
}
