import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Biometrics } from '@/lib/services/biometrics';

export const phoneBiometrics: Biometrics = {
  async kind() {
    // Not isEnrolledAsync, which on Android is content with a weak face unlock.
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) return null;

    const sensors = await supportedAuthenticationTypesAsync();
    const isFingerOnly = sensors.every((sensor) => sensor === AuthenticationType.FINGERPRINT);
    if (Platform.OS === 'ios') return isFingerOnly ? 'touchId' : 'faceId';
    return isFingerOnly ? 'fingerprint' : 'other';
  },
  async authenticate({ reason, cancelLabel }) {
    // Android rejects when the app has no activity to show the prompt in.
    const result = await authenticateAsync({
      promptMessage: reason,
      cancelLabel,
      biometricsSecurityLevel: 'strong',
      // The fallback is the app's own PIN: others in a family often know the phone's passcode.
      disableDeviceFallback: true,
      // An empty label hides iOS's "Enter Password" button.
      fallbackLabel: '',
    }).catch(() => ({ success: false }));
    return result.success;
  },
};
