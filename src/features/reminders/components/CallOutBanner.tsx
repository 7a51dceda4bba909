import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { formatDate, formatSpan, type IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { Banner, Button } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { useCallOuts } from '../hooks/useCallOuts';
import { markSeen } from '../services/callOutStorage';
import { strings } from '../strings';
import type { CallOut } from '../types';

function explain({ kind, reason, date, detail = '' }: CallOut, today: IsoDate): string {
  if (kind === 'plan') return strings.planDue(formatDate(date), detail);
  if (kind === 'tenYears') return strings.tenYears(formatDate(date), date < today);
  if (reason === 'passed' || date < today) return strings.expiredAgo(formatSpan(date, today));

  const timeLeft =
    date === today ? strings.expiresToday : strings.expiresIn(formatSpan(today, date));
  return `${strings.callOutReasons[reason]}: ${timeLeft}`;
}

interface CallOutBannerProps {
  callOut: CallOut;
  /** Shows a document, which on a wide screen has no page to go to. */
  onOpen(documentId: string): void;
}

export function CallOutBanner({ callOut, onOpen }: CallOutBannerProps): ReactNode {
  const today = useToday();
  const { mutate: dismiss } = useWrite(markSeen);

  function open(): void {
    dismiss([callOut]);
    if (callOut.documentId) onOpen(callOut.documentId);
    else router.navigate(callOut.link);
  }

  return (
    <Banner
      icon={icons.bell}
      tone="expiring"
      title={callOut.name}
      message={explain(callOut, today)}
      onPress={open}
      dismiss={{ label: strings.dismiss, onPress: () => dismiss([callOut]) }}
    />
  );
}

export function DismissCallOutsButton(): ReactNode {
  const callOuts = useCallOuts();
  const { mutate: dismiss } = useWrite(markSeen);
  if (callOuts.length < 2) return null;

  return <Button label={strings.dismissAll} variant="quiet" onPress={() => dismiss(callOuts)} />;
}
