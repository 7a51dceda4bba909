import type { ReactNode } from 'react';

import { type TravelDocument, useDocument, useDocuments } from '@/features/documents';

import { LinkToNewer, LinkToOlder } from './LinkNotices';
import { OfferNotice } from './OfferNotice';
import { VisasNotice } from './VisasNotice';

/** What Document Detail says of renewals. It shows nothing when there is nothing to say. */
export function HandoverNotices({ document }: { document: TravelDocument }): ReactNode {
  const newer = useDocument(document.replacedById);
  const received = useDocuments()
    .filter((other) => other.replacedById === document.id)
    .map((older) => ({ older, newer: document }));

  if (newer) {
    const replacement = { older: document, newer };
    return (
      <>
        <LinkToNewer replacement={replacement} />
        <VisasNotice replacements={[replacement]} />
      </>
    );
  }
  return (
    <>
      <OfferNotice document={document} />
      {received.map((replacement) => (
        <LinkToOlder key={replacement.older.id} replacement={replacement} />
      ))}
      <VisasNotice replacements={received} />
    </>
  );
}
