import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useAppLock } from '../hooks/useAppLock';
import { strings } from '../strings';

export function AppLockRow(): ReactNode {
  const lock = useAppLock();
  return (
    <Row
      icon={icons.lock}
      title={strings.title}
      value={lock ? strings.on : strings.off}
      onPress={() => router.push('/app-lock')}
    />
  );
}
