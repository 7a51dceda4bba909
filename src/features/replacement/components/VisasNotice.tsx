import type { ReactNode } from 'react';

import { useDocuments } from '@/features/documents';
import { countryName } from '@/lib/countries';
import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import type { Replacement } from '../types';
import { visasLeftBehind } from '../utils/visasLeftBehind';

export function VisasNotice({ replacements }: { replacements: Replacement[] }): ReactNode {
  const wallet = useDocuments();
  const today = useToday();
  const visas = new Set(
    replacements.flatMap((replacement) => visasLeftBehind(replacement, wallet, today)),
  );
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
