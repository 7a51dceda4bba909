import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { phoneBiometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

const { FACIAL_RECOGNITION, FINGERPRINT } = AuthenticationType;
const prompt = { reason: 'Unlock your wallet', cancelLabel: 'Use PIN' };

afterEach(() => jest.restoreAllMocks());

it.each([
  ['faceId', 'ios', [FACIAL_RECOGNITION]],
  ['touchId', 'ios', [FINGERPRINT]],
  ['fingerprint', 'android', [FINGERPRINT]],
  ['other', 'android', [FINGERPRINT, FACIAL_RECOGNITION]],
])('names the kind %s on %s with sensors %j', async (kind, system, sensors) => {
  jest.replaceProperty(Platform, 'OS', system);
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_STRONG);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue(sensors);

  expect(await phoneBiometrics.kind()).toBe(kind);
});

it('offers nothing where only a weak biometric is enrolled', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.BIOMETRIC_WEAK);

  expect(await phoneBiometrics.kind()).toBeNull();
});

it('asks for a strong biometric, with no way round it by the phone’s passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await phoneBiometrics.authenticate(prompt)).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock your wallet',
    cancelLabel: 'Use PIN',
    biometricsSecurityLevel: 'strong',
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
});

it('answers no when the prompt is cancelled', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await phoneBiometrics.authenticate(prompt)).toBe(false);
});

it('answers no when the prompt cannot be shown', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('No current activity'));

  expect(await phoneBiometrics.authenticate(prompt)).toBe(false);
});
