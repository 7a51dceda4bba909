import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useLastBackup } from '../hooks/useLastBackup';
import { strings } from '../strings';

export function BackupSettingsRows(): ReactNode {
  const { description } = useLastBackup();
  return (
    <>
      <Row
        icon={icons.key}
        title={strings.backUp}
        subtitle={description}
        onPress={() => router.navigate('/backup')}
      />
      <Row
        icon={icons.renew}
        title={strings.restoreTitle}
        onPress={() => router.navigate('/restore')}
      />
    </>
  );
}
