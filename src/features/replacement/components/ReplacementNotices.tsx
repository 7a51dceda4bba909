import type { ReactNode } from 'react';

import { type TravelDocument, useDocument, useDocuments } from '@/features/documents';

import { LinkToNewer, LinkToOlder } from './LinkNotices';
import { LostNotice } from './LostNotice';
import { OfferNotice } from './OfferNotice';
import { PassportOfVisa } from './PassportOfVisa';
import { VisaNotices } from './VisaNotices';

/** What Document Detail says of losses and renewals. It shows nothing when there is nothing to say. */
export function ReplacementNotices({ document }: { document: TravelDocument }): ReactNode {
  const newer = useDocument(document.replacedById);
  const replaced = useDocuments().filter(
    (other) => other.replacedById === document.id && other.id !== document.id,
  );

  return (
    <>
      <LostNotice document={document} />
      {newer && <LinkToNewer replacement={{ older: document, newer }} />}
      <OfferNotice document={document} />
      <VisaNotices passports={newer || document.lostOn ? [document] : replaced} />
      <PassportOfVisa visa={document} />
      {replaced.map((older) => (
        <LinkToOlder key={older.id} older={older} />
      ))}
    </>
  );
}
