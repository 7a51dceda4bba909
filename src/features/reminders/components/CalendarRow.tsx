import type { ReactNode } from 'react';

import { useAction } from '@/lib/queries';
import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { shareCalendar } from '../services/shareCalendar';
import { strings } from '../strings';

/** Shares one document's expiry date, or with null the whole wallet's. */
export function CalendarRow({ documentId }: { documentId: string | null }): ReactNode {
  const share = useAction(shareCalendar);
  return (
    <Row
      icon={icons.calendar}
      title={strings.addToCalendar}
      subtitle={strings.calendarNote}
      disabled={share.isPending}
      onPress={() => share.mutate(documentId)}
    />
  );
}
