/** `other`: an Android phone with several sensors, which does not say which one it will use. */
export type BiometricKind = 'faceId' | 'touchId' | 'fingerprint' | 'other';

export interface BiometricPrompt {
  reason: string;
  cancelLabel: string;
}

export interface Biometrics {
  /** Null unless a strong biometric is enrolled and ready for use. */
  kind(): Promise<BiometricKind | null>;
  /** Shows the system's prompt. False when it is cancelled, fails or cannot be shown. */
  authenticate(prompt: BiometricPrompt): Promise<boolean>;
}
