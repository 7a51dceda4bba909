import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { usePhoneChange } from '@/lib/queries';
import { Notice, TextButton } from '@/shared/components';
import { icons } from '@/shared/icons';

import { type BackupGap, putOffBackup } from '../services/backupGap';
import { strings } from '../strings';

export function BackupRequest({ gap }: { gap: BackupGap }): ReactNode {
  const putOff = usePhoneChange(putOffBackup);
  return (
    <Notice icon={icons.shield} title={strings.requestTitle} message={strings.requestMessages[gap]}>
      <TextButton label={strings.backUpNow} onPress={() => router.navigate('/backup')} />
      <TextButton label={strings.later} tone="textSecondary" onPress={putOff.mutate} />
    </Notice>
  );
}
