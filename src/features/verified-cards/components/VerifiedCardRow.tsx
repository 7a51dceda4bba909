import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { ProBadge, useIsPro } from '@/features/subscription';
import { formatInstant } from '@/lib/dates';
import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useCard } from '../hooks/useCard';
import { strings } from '../strings';

export function VerifiedCardRow({ document }: { document: TravelDocument }): ReactNode {
  const isPro = useIsPro();
  const { data: card } = useCard(document.id);

  return (
    <Row
      icon={icons.shield}
      title={strings.title}
      subtitle={card ? strings.issuedAt(formatInstant(card.issuedAt)) : strings.rowNote}
      value={card?.voidReason ? strings.void : undefined}
      trailing={isPro ? undefined : <ProBadge />}
      onPress={() => router.push(`/document/${document.id}/card`)}
    />
  );
}
