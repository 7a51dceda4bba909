import { type ReactNode, useState } from 'react';

import { useAction } from '@/lib/queries';
import { Button, EmptyState, Screen, Seal } from '@/shared/components';
import { icons } from '@/shared/icons';

import { ReplaceStep } from '../components/ReplaceStep';
import { UnlockStep } from '../components/UnlockStep';
import { type LockedBackup, pickBackup, type UnlockedBackup } from '../services/openBackup';
import { strings } from '../strings';

export function RestoreScreen(): ReactNode {
  const [locked, setLocked] = useState<LockedBackup | null>(null);
  const [unlocked, setUnlocked] = useState<UnlockedBackup | null>(null);
  const picking = useAction(pickBackup, { onSuccess: (picked) => setLocked(picked ?? locked) });

  if (unlocked) return <ReplaceStep backup={unlocked} />;
  if (locked)
    return <UnlockStep backup={locked} onUnlocked={setUnlocked} onChooseAnother={picking.mutate} />;
  return (
    <Screen title={strings.restoreTitle}>
      <EmptyState
        art={
          <Seal
            tone="verified"
            size={132}
            top="Stampfold"
            bottom={strings.restore}
            icon={icons.key}
          />
        }
        title={strings.chooseTitle}
        message={strings.chooseMessage}
      >
        <Button label={strings.choose} isBusy={picking.isPending} onPress={picking.mutate} />
      </EmptyState>
    </Screen>
  );
}
