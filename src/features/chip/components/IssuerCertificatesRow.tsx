import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useMasterList } from '../hooks/useMasterList';
import { strings } from '../strings';

const words = strings.certificates;

export function IssuerCertificatesRow(): ReactNode {
  const { data: list } = useMasterList();
  return (
    <Row
      icon={icons.chip}
      title={words.title}
      subtitle={words.rowNote}
      value={list ? words.countryCount(Object.keys(list.certificateCounts).length) : words.none}
      onPress={() => router.push('/issuer-certificates')}
    />
  );
}
