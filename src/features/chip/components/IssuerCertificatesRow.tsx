import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useIssuerSources } from '../hooks/useIssuerSources';
import { certificateStrings as words } from '../strings/certificates';
import { coveredCountries } from '../utils/describeSource';

export function IssuerCertificatesRow(): ReactNode {
  const countries = coveredCountries(useIssuerSources().data ?? []);
  return (
    <Row
      icon={icons.chip}
      title={words.title}
      subtitle={words.rowNote}
      value={countries.length > 0 ? words.countryCount(countries.length) : words.none}
      onPress={() => router.push('/issuer-certificates')}
    />
  );
}
