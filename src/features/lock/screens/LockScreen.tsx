import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePhoneChange } from '@/lib/queries';
import { Button, EmptyState, TextButton } from '@/shared/components';
import { size, space } from '@/shared/theme';

import { AskPin } from '../components/AskPin';
import { LockSeal } from '../components/LockSeal';
import { useBiometricKind } from '../hooks/useAppLock';
import { useBackLeavesApp } from '../hooks/useBackLeavesApp';
import { useKeyboardDown } from '../hooks/useKeyboardDown';
import { type AppLock, checkBiometrics } from '../services/lockStorage';
import { strings } from '../strings';
import { BIOMETRIC_ICONS } from '../utils/icons';

// On a shorter screen the seal would push the keypad out of view.
const HEIGHT_FOR_SEAL = 760;

export function LockScreen({ lock, onUnlock }: { lock: AppLock; onUnlock(): void }): ReactNode {
  const { height } = useWindowDimensions();
  const kind = useBiometricKind();
  const [hasForgotten, setHasForgotten] = useState(false);
  const { mutate: askBiometrics } = usePhoneChange(checkBiometrics, {
    onSuccess(isMatch) {
      if (isMatch) onUnlock();
    },
  });
  const biometricKey =
    lock.biometric && kind
      ? { icon: BIOMETRIC_ICONS[kind], label: strings.unlockWith(kind), onPress: askBiometrics }
      : null;
  const hasBiometrics = biometricKey !== null;

  useBackLeavesApp();
  useKeyboardDown();
  // Not on each return to the app: closing the prompt is such a return, and would open it again.
  useEffect(() => {
    if (hasBiometrics) askBiometrics();
  }, [hasBiometrics, askBiometrics]);

  return (
    <SafeAreaView style={styles.fill}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {hasForgotten ? (
          <EmptyState
            art={<LockSeal size={104} />}
            title={strings.forgotTitle}
            message={strings.forgotMessage}
          >
            <Button label={strings.backToPin} onPress={() => setHasForgotten(false)} />
          </EmptyState>
        ) : (
          <>
            {height >= HEIGHT_FOR_SEAL && <LockSeal size={104} />}
            <AskPin
              title={strings.enterPin}
              pinLength={lock.pinLength}
              onAccepted={onUnlock}
              cornerKey={biometricKey}
            />
            <TextButton
              label={strings.forgot}
              tone="textQuiet"
              onPress={() => setHasForgotten(true)}
            />
          </>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: size.gutter,
    paddingVertical: space.sm,
  },
});
