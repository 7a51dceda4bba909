import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';
import { TroubleScreen } from './TroubleScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <TroubleScreen icon={icons.warning} title={strings.crashTitle} message={strings.crashMessage}>
      <Button label={strings.tryAgain} onPress={retry} />
    </TroubleScreen>
  );
}
