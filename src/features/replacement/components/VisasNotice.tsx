import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { countryName } from '@/lib/countries';
import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Handover } from '../types';
import { visasLeftBehind } from '../utils/visasLeftBehind';

export function VisasNotice({ handovers }: { handovers: Handover[] }): ReactNode {
  const wallet = useDocuments();
  const today = useToday();
  const visas = new Set(handovers.flatMap((handover) => visasLeftBehind(handover, wallet, today)));
  if (visas.size === 0) return null;

  const countries = new Set([...visas].map((visa) => countryName(visa.issuingCountry)));
  return (
    <Notice
      tone="expiring"
      icon={icons.visa}
      title={strings.visasTitle}
      message={strings.visasMessage(visas.size, [...countries])}
    />
  );
}
