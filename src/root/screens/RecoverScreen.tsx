import { type ReactNode, useState } from 'react';

import { parseRecoveryKey, RecoveryKeyField } from '@/features/backup';
import { describeError } from '@/lib/errors';
import type { Recover } from '@/lib/openStorage';
import { Button, Screen, SealIntro } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

interface RecoverScreenProps {
  recover: Recover;
  onRecovered(): void;
  onNoKey(): void;
}

/** Greets a wallet that came to a new phone without its key. */
export function RecoverScreen({ recover, onRecovered, onNoKey }: RecoverScreenProps): ReactNode {
  const [key, setKey] = useState('');
  const [error, setError] = useState<string>();

  function type(text: string): void {
    setKey(text);
    setError(undefined);
  }

  async function open(): Promise<void> {
    try {
      if (await recover(parseRecoveryKey(key))) onRecovered();
      else setError(strings.wrongKey);
    } catch (failure) {
      setError(describeError(failure));
    }
  }

  return (
    <Screen title="" onBack={null} footer={<Button label={strings.openWallet} onPress={open} />}>
      <SealIntro
        tone="verified"
        icon={icons.key}
        word={strings.recoverSeal}
        title={strings.recoverTitle}
        message={strings.recoverMessage}
      />
      <RecoveryKeyField value={key} error={error} onChange={type} />
      <Button label={strings.noKey} variant="quiet" onPress={onNoKey} />
    </Screen>
  );
}
