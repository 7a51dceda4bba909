import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/lib/ServicesContext';
import { themedStyles } from '@/shared/theme';

import { AfterUnlock } from './AfterUnlock';
import { LockSeal } from './LockSeal';
import { useAppLock } from '../hooks/useAppLock';
import { LockStateContext } from '../hooks/useIsLocked';
import { useLockState } from '../hooks/useLockState';
import { LockScreen } from '../screens/LockScreen';

/** Draws the lock screen over its children. They stay mounted, so a half-filled form survives. */
export function LockGate({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { screenPrivacy } = useServices();
  const lock = useAppLock();
  const isLockOn = lock !== null;
  const { state, unlock } = useLockState(isLockOn);
  const { lockedAt, presence } = state;

  useEffect(() => {
    screenPrivacy.setPrivate(isLockOn).catch((error: unknown) => {
      console.warn('The system refused to change how the app switcher shows the app.', error);
    });
  }, [isLockOn, screenPrivacy]);

  return (
    <LockStateContext value={state}>
      <View aria-hidden={lockedAt !== null} collapsable={false} style={styles.fill}>
        <AfterUnlock>{children}</AfterUnlock>
      </View>
      {lock && lockedAt !== null && (
        <View style={[StyleSheet.absoluteFill, styles.paper]}>
          {/* Each long absence starts it afresh, with an empty keypad and one biometric prompt. */}
          <LockScreen key={lockedAt} lock={lock} onUnlock={unlock} />
        </View>
      )}
      {lockedAt === null && presence !== 'active' && (
        <View testID="privacy-cover" style={[StyleSheet.absoluteFill, styles.paper, styles.cover]}>
          <LockSeal size={132} />
        </View>
      )}
    </LockStateContext>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  paper: { backgroundColor: colors.page },
  cover: { alignItems: 'center', justifyContent: 'center' },
}));
