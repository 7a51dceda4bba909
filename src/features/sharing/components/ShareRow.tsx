import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { documentStatus, isActive, type TravelDocument } from '@/features/documents';
import { openPaywall, ProBadge, useIsPro } from '@/features/subscription';
import { Row } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { useLinkCounts } from '../hooks/useLinks';
import { strings } from '../strings';

/** Until a link has surely ended the row leads to it, whatever the tier or the document's status. */
export function ShareRow({ document }: { document: TravelDocument }): ReactNode {
  const { live, notEnded } = useLinkCounts(document.id);
  const canBeShared = isActive(documentStatus(document.expiryDate, useToday()));
  const needsPro = !useIsPro() && notEnded === 0;
  if (!canBeShared && notEnded === 0) return null;

  return (
    <Row
      icon={icons.link}
      title={strings.row}
      subtitle={strings.rowNote}
      value={live > 0 ? strings.liveLinks(live) : undefined}
      trailing={needsPro ? <ProBadge /> : undefined}
      onPress={() =>
        needsPro ? openPaywall('sharing') : router.push(`/document/${document.id}/share`)
      }
    />
  );
}
