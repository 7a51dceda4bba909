import type { ReactNode } from 'react';

import { useWrite } from '@/lib/queries';
import { Button, Screen, SealIntro } from '@/shared/components';
import { icons } from '@/shared/icons';
import { goBack } from '@/shared/navigation';

import { RecoveryKeyCard } from '../components/RecoveryKeyCard';
import { setRecoveryKeyKept } from '../services/recoveryKeyStorage';
import { strings } from '../strings';

export function RecoveryKeyScreen(): ReactNode {
  const keeping = useWrite(setRecoveryKeyKept, { onSuccess: goBack });
  return (
    <Screen
      title={strings.recoveryKey}
      footer={
        <Button
          label={strings.keptKey}
          isBusy={keeping.isPending}
          onPress={() => keeping.mutate(true)}
        />
      }
    >
      <SealIntro
        tone="verified"
        icon={icons.key}
        word={strings.keySeal}
        title={strings.keyTitle}
        message={strings.keyMessage}
      />
      <RecoveryKeyCard />
    </Screen>
  );
}
