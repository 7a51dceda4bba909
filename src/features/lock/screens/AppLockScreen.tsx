import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { usePhoneChange } from '@/lib/queries';
import { Button, EmptyState, Row, Screen, Section, SwitchRow } from '@/shared/components';
import { icons } from '@/shared/icons';

import { LockSeal } from '../components/LockSeal';
import { useAppLock, useBiometricKind } from '../hooks/useAppLock';
import { setBiometric } from '../services/lockStorage';
import { strings } from '../strings';
import { BIOMETRIC_ICONS } from '../utils/icons';

function choosePin(): void {
  router.push('/app-lock-pin');
}

export function AppLockScreen(): ReactNode {
  const lock = useAppLock();
  const kind = useBiometricKind();
  const biometric = usePhoneChange(setBiometric);

  if (!lock) {
    return (
      <Screen title={strings.title} footer={<Button label={strings.turnOn} onPress={choosePin} />}>
        <EmptyState
          art={<LockSeal size={132} />}
          title={strings.offTitle}
          message={strings.offMessage}
        />
      </Screen>
    );
  }
  return (
    <Screen title={strings.title}>
      <View>
        <EmptyState
          art={<LockSeal size={132} tone="valid" />}
          title={strings.onTitle}
          message={strings.onMessage}
        />
      </View>
      <Section note={Platform.select({ android: strings.noScreenshots })}>
        {kind && (
          <SwitchRow
            icon={BIOMETRIC_ICONS[kind]}
            title={strings.unlockWith(kind)}
            value={biometric.isPending ? biometric.variables : lock.biometric}
            onChange={(isOn) => biometric.mutate(isOn)}
            disabled={biometric.isPending}
          />
        )}
        <Row icon={icons.key} title={strings.changePin} onPress={choosePin} />
        <Row
          icon={icons.close}
          tone="expired"
          title={strings.turnOff}
          onPress={() => router.push('/app-lock-pin?task=off')}
        />
      </Section>
    </Screen>
  );
}
