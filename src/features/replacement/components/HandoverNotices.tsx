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
    const handover = { older: document, newer };
    return (
      <>
        <LinkToNewer handover={handover} />
        <VisasNotice handovers={[handover]} />
      </>
    );
  }
  return (
    <>
      <OfferNotice document={document} />
      {received.map((handover) => (
        <LinkToOlder key={handover.older.id} handover={handover} />
      ))}
      <VisasNotice handovers={received} />
    </>
  );
}
