import type { ReactNode } from 'react';

import { NewerDatabaseError } from '@/lib/database';
import { describeError } from '@/lib/errors';
import { LostKeyError } from '@/lib/openStorage';
import { Button, confirm, OverlayHost, showError } from '@/shared/components';
import { icons } from '@/shared/icons';

import { setFirstRoute } from '../firstRoute';
import { strings } from '../strings';
import { TroubleScreen } from './TroubleScreen';

interface OpenFailedProps<Failure> {
  error: Failure;
  onRetry(): void;
}

function LostKeyScreen({ error, onRetry }: OpenFailedProps<LostKeyError>): ReactNode {
  async function beginAgain(firstRoute?: string): Promise<void> {
    const isConfirmed = await confirm({
      title: strings.setAsideTitle,
      message: strings.setAsideMessage,
      confirmLabel: strings.setAside,
    });
    if (!isConfirmed) return;

    await error.setAside();
    if (firstRoute) setFirstRoute(firstRoute);
    onRetry();
  }

  return (
    <OverlayHost>
      <TroubleScreen icon={icons.key} title={strings.lostKeyTitle} message={strings.lostKeyMessage}>
        <Button label={strings.restore} onPress={() => beginAgain('/restore').catch(showError)} />
        <Button label={strings.tryAgain} variant="outline" onPress={onRetry} />
        <Button
          label={strings.startAgain}
          variant="quiet"
          onPress={() => beginAgain().catch(showError)}
        />
      </TroubleScreen>
    </OverlayHost>
  );
}

export function OpenFailedScreen({ error, onRetry }: OpenFailedProps<unknown>): ReactNode {
  if (error instanceof LostKeyError) return <LostKeyScreen error={error} onRetry={onRetry} />;
  if (error instanceof NewerDatabaseError) {
    return (
      <TroubleScreen
        icon={icons.download}
        title={strings.newerTitle}
        message={strings.newerMessage}
      />
    );
  }
  return (
    <TroubleScreen
      icon={icons.warning}
      title={strings.openFailedTitle}
      message={describeError(error)}
    >
      <Button label={strings.tryAgain} onPress={onRetry} />
    </TroubleScreen>
  );
}
