import type { ReactNode } from 'react';

import { type TravelDocument, useDocuments } from '@/features/documents';
import { countryName } from '@/lib/countries';
import { listOf } from '@/lib/text';
import { Notice } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import { visasLeftBehind } from '../utils/visasLeftBehind';

interface VisaNoticeProps {
  visas: TravelDocument[];
  words: (typeof strings.visas)[keyof typeof strings.visas];
}

function VisaNotice({ visas, words }: VisaNoticeProps): ReactNode {
  if (visas.length === 0) return null;

  const countries = new Set(visas.map((visa) => countryName(visa.issuingCountry)));
  const isSure = visas.every(({ passportId }) => passportId !== null);
  const lead = words.lead(new Set(visas).size, isSure);
  return (
    <Notice
      tone="expiring"
      icon={icons.visa}
      title={words.title}
      message={`${lead}: ${listOf([...countries])}. ${words.advice}`}
    />
  );
}

/** What became of the visas of these lost or replaced passports. */
export function VisaNotices({ passports }: { passports: TravelDocument[] }): ReactNode {
  const wallet = useDocuments();
  const today = useToday();
  const visasOf = (some: TravelDocument[]): TravelDocument[] =>
    some.flatMap((passport) => visasLeftBehind(passport, wallet, today));
  const stickersOf = (some: TravelDocument[]): TravelDocument[] =>
    visasOf(some).filter(({ isElectronic }) => !isElectronic);

  return (
    <>
      <VisaNotice
        words={strings.visas.electronic}
        visas={visasOf(passports).filter(({ isElectronic }) => isElectronic)}
      />
      <VisaNotice
        words={strings.visas.inOld}
        visas={stickersOf(passports.filter(({ lostOn }) => !lostOn))}
      />
      <VisaNotice
        words={strings.visas.inLost}
        visas={stickersOf(passports.filter(({ lostOn }) => lostOn))}
      />
    </>
  );
}
