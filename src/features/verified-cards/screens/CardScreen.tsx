import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { useWrite } from '@/lib/queries';

import { NoCard } from '../components/NoCard';
import { RouteCard } from '../components/RouteCard';
import { ValidCard } from '../components/ValidCard';
import { VoidCard } from '../components/VoidCard';
import { issueCard } from '../services/cardStorage';
import type { OpenCard } from '../types';

function Card({ document, card }: { document: TravelDocument; card: OpenCard | null }): ReactNode {
  const issuing = useWrite((services) => issueCard(services, document.id));

  if (!card) return <NoCard document={document} issuing={issuing} />;
  if (!card.voidReason) return <ValidCard card={card} issuing={issuing} />;
  return <VoidCard document={document} card={card} reason={card.voidReason} issuing={issuing} />;
}

export function CardScreen(): ReactNode {
  return <RouteCard>{(card, document) => <Card document={document} card={card} />}</RouteCard>;
}
