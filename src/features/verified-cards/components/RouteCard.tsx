import type { ReactNode } from 'react';

import { RouteDocument, type TravelDocument } from '@/features/documents';
import { Loaded, NotFound, Screen } from '@/shared/components';

import { useCard } from '../hooks/useCard';
import { strings } from '../strings';
import type { OpenCard } from '../types';

interface RouteCardProps {
  children(card: OpenCard | null, passport: TravelDocument): ReactNode;
}

function CardOf({ document, children }: RouteCardProps & { document: TravelDocument }): ReactNode {
  const card = useCard(document.id);

  if (document.type !== 'passport') {
    return <NotFound title={strings.passportsOnlyTitle} message={strings.passportsOnly} />;
  }
  if (card.data !== undefined) return children(card.data, document);
  return (
    <Screen title={strings.title}>
      <Loaded query={card}>{() => null}</Loaded>
    </Screen>
  );
}

/** Finds and checks the card of the passport that a route under /document/[id] names. */
export function RouteCard({ children }: RouteCardProps): ReactNode {
  return (
    <RouteDocument>{(document) => <CardOf document={document}>{children}</CardOf>}</RouteDocument>
  );
}
