import { type ReactNode, useState } from 'react';

import { countryName } from '@/lib/countries';
import { DeleteRow, Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';

import { type ImportedList, removeMasterList } from '../services/issuerCertificates';
import { strings } from '../strings';
import { MasterListFacts } from './MasterListFacts';

const words = strings.certificates;

function CountryRows({ counts }: { counts: ImportedList['certificateCounts'] }): ReactNode {
  const { compare } = new Intl.Collator('en');
  const codes = Object.keys(counts).sort((a, b) => compare(countryName(a), countryName(b)));
  return (
    <Section>
      {codes.map((code) => (
        <Row key={code} title={countryName(code)} value={words.certificateCount(counts[code])} />
      ))}
    </Section>
  );
}

export function ImportedListSections({ list }: { list: ImportedList }): ReactNode {
  const [showsCountries, setShowsCountries] = useState(false);

  return (
    <>
      <Section label={words.list} spaced>
        <MasterListFacts list={list} />
      </Section>
      <Section>
        <Row icon={icons.globe} title={words.countries} onPress={() => setShowsCountries(true)} />
        <DeleteRow
          label={words.remove}
          question={words.removeTitle}
          consequences={words.removeMessage}
          remove={removeMasterList}
        />
      </Section>
      {showsCountries && (
        <Sheet title={words.countries} onClose={() => setShowsCountries(false)}>
          <CountryRows counts={list.certificateCounts} />
        </Sheet>
      )}
    </>
  );
}
