import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { documentStatus, isActive, type TravelDocument } from '@/features/documents';
import { openPaywall, ProBadge, useIsPro } from '@/features/subscription';
import { Row } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { useLiveLinks } from '../hooks/useLiveLinks';
import { strings } from '../strings';

/** While a link is live the row leads to it, whatever the tier or the document's status. */
export function ShareRow({ document }: { document: TravelDocument }): ReactNode {
  const liveCount = useLiveLinks(document.id).data?.length ?? 0;
  const canBeShared = isActive(documentStatus(document.expiryDate, useToday()));
  const needsPro = !useIsPro() && liveCount === 0;
  if (!canBeShared && liveCount === 0) return null;

  return (
    <Row
      icon={icons.link}
      title={strings.row}
      subtitle={strings.rowNote}
      value={liveCount > 0 ? strings.liveLinks(liveCount) : undefined}
      trailing={needsPro ? <ProBadge /> : undefined}
      onPress={() =>
        needsPro ? openPaywall('sharing') : router.push(`/document/${document.id}/share`)
      }
    />
  );
}
