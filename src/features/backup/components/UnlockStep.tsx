import { type ReactNode, useState } from 'react';

import { describeError } from '@/lib/errors';
import { useAction } from '@/lib/queries';
import { Button, Row, Screen } from '@/shared/components';
import { icons } from '@/shared/icons';

import { RecoveryKeyField } from './RecoveryKeyField';
import { type LockedBackup, unlockBackup, type UnlockedBackup } from '../services/openBackup';
import { strings } from '../strings';

interface UnlockStepProps {
  backup: LockedBackup;
  onUnlocked(backup: UnlockedBackup): void;
  onChooseAnother(): void;
}

export function UnlockStep({ backup, onUnlocked, onChooseAnother }: UnlockStepProps): ReactNode {
  const [key, setKey] = useState('');
  const [error, setError] = useState<string>();
  const unlocking = useAction((services) => unlockBackup(services, backup, key), {
    onSuccess: (unlocked) => onUnlocked(unlocked),
    onError: (failure) => setError(describeError(failure)),
  });

  function type(text: string): void {
    setKey(text);
    setError(undefined);
  }

  return (
    <Screen
      title={strings.restoreTitle}
      footer={
        <Button label={strings.open} isBusy={unlocking.isPending} onPress={unlocking.mutate} />
      }
    >
      <Row
        icon={icons.page}
        title={backup.file.name}
        subtitle={strings.chooseAnother}
        onPress={onChooseAnother}
      />
      <RecoveryKeyField value={key} error={error} onChange={type} />
    </Screen>
  );
}
