import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useSafeguards } from '../hooks/useSafeguards';
import { strings } from '../strings';

export function ProtectionRow(): ReactNode {
  const all = useSafeguards()?.all;
  return (
    <Row
      icon={icons.shield}
      title={strings.title}
      value={all && strings.count(all.filter(({ isInPlace }) => isInPlace).length, all.length)}
      onPress={() => router.navigate('/protection')}
    />
  );
}
