import type { ReactNode } from 'react';

import { countryName } from '@/lib/countries';
import { DeleteRow, Row, Section, Sheet } from '@/shared/components';

import { SourceFacts } from './SourceFacts';
import { type IssuerSource, removeIssuerSource } from '../services/issuerSources';
import { certificateStrings as words } from '../strings/certificates';
import { sourceTitle } from '../utils/describeSource';

interface SourceSheetProps {
  source: IssuerSource;
  onClose(): void;
}

export function SourceSheet({ source, onClose }: SourceSheetProps): ReactNode {
  const counts = source.certificateCounts;
  const { compare } = new Intl.Collator('en');
  const codes = Object.keys(counts).sort((a, b) => compare(countryName(a), countryName(b)));

  return (
    <Sheet title={sourceTitle(source)} onClose={onClose}>
      <SourceFacts source={source} />
      <DeleteRow
        label={words.remove}
        question={words.removeTitle(sourceTitle(source))}
        consequences={words.removeMessage}
        remove={(services) => removeIssuerSource(services, source.id)}
      />
      <Section label={words.countries}>
        {codes.map((code) => (
          <Row key={code} title={countryName(code)} value={words.certificateCount(counts[code])} />
        ))}
      </Section>
    </Sheet>
  );
}
