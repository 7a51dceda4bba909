import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhoneChange } from '@/lib/queries';
import { Banner } from '@/shared/components';
import { icons } from '@/shared/icons';

import { type BackupGap, putOffBackup } from '../services/backupGap';
import { strings } from '../strings';

export function BackupRequest({ gap }: { gap: BackupGap }): ReactNode {
  const putOff = usePhoneChange(putOffBackup);
  return (
    <Banner
      icon={icons.shield}
      title={strings.requestTitle}
      message={strings.requestMessages[gap]}
      actionLabel={strings.backUpNow}
      onPress={() => router.navigate('/backup')}
      dismiss={{ label: strings.later, onPress: putOff.mutate }}
    />
  );
}
