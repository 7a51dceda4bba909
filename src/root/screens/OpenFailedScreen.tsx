import type { ReactNode } from 'react';

import { NewerDatabaseError } from '@/lib/database';
import { describeError } from '@/lib/errors';
import { LostKeyError } from '@/lib/openStorage';
import { Button } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import { LostKeyScreen } from './LostKeyScreen';
import { TroubleScreen } from './TroubleScreen';

interface OpenFailedProps {
  error: unknown;
  onRetry(): void;
}

export function OpenFailedScreen({ error, onRetry }: OpenFailedProps): ReactNode {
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
