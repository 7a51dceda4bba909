import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/shared/components';
import { icons } from '@/shared/icons';

import { useBackupStatus } from '../hooks/useBackupStatus';
import { strings } from '../strings';

export function BackupRow(): ReactNode {
  const status = useBackupStatus();
  return (
    <Row
      icon={icons.key}
      title={strings.backUp}
      subtitle={
        status?.automatic === 'failing'
          ? strings.failingTitle
          : status && strings.lastBackup(status)
      }
      onPress={() => router.navigate('/backup')}
    />
  );
}

export function RestoreRow(): ReactNode {
  return (
    <Row
      icon={icons.renew}
      title={strings.restoreTitle}
      onPress={() => router.navigate('/restore')}
    />
  );
}
