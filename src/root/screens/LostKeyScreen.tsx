import type { Href } from 'expo-router';
import { type ReactNode, useState } from 'react';

import type { LostKeyError } from '@/lib/openStorage';
import { Button, confirm, OverlayHost, showError } from '@/shared/components';
import { icons } from '@/shared/icons';

import { setFirstRoute } from '../firstRoute';
import { strings } from '../strings';
import { RecoverScreen } from './RecoverScreen';
import { TroubleScreen } from './TroubleScreen';

interface LostKeyScreenProps {
  error: LostKeyError;
  onRetry(): void;
}

export function LostKeyScreen({ error, onRetry }: LostKeyScreenProps): ReactNode {
  const [lacksRecoveryKey, setLacksRecoveryKey] = useState(false);

  function openAt(firstRoute?: Href): void {
    if (firstRoute) setFirstRoute(firstRoute);
    onRetry();
  }

  async function beginAgain(firstRoute?: Href): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.setAsideTitle,
      message: error.recover ? strings.setAsideRecoverableMessage : strings.setAsideMessage,
      confirmLabel: strings.setAside,
      isDestructive: error.recover !== null,
    });
    if (!isConfirmed) return;

    await error.setAside();
    openAt(firstRoute);
  }

  if (error.recover && !lacksRecoveryKey) {
    return (
      <RecoverScreen
        recover={error.recover}
        onRecovered={() => openAt('/new-phone')}
        onNoKey={() => setLacksRecoveryKey(true)}
      />
    );
  }
  return (
    <OverlayHost>
      <TroubleScreen icon={icons.key} title={strings.lostKeyTitle} message={strings.lostKeyMessage}>
        <Button label={strings.restore} onPress={() => beginAgain('/restore').catch(showError)} />
        <Button
          label={error.recover ? strings.enterKey : strings.tryAgain}
          variant="outline"
          onPress={onRetry}
        />
        <Button
          label={strings.startAgain}
          variant="quiet"
          onPress={() => beginAgain().catch(showError)}
        />
      </TroubleScreen>
    </OverlayHost>
  );
}
