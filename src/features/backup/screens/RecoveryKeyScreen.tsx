import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useWrite } from '@/lib/queries';
import { Button, EmptyState, Screen, Seal } from '@/shared/components';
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
      <View>
        <EmptyState
          art={
            <Seal
              tone="verified"
              size={104}
              top="Stampfold"
              bottom={strings.keySeal}
              icon={icons.key}
            />
          }
          title={strings.keyTitle}
          message={strings.keyMessage}
        />
      </View>
      <RecoveryKeyCard />
    </Screen>
  );
}
