import type { BiometricKind, Biometrics } from '@/lib/services/biometrics';
import type { ScreenPrivacy } from '@/lib/services/screenPrivacy';

import type { DevSection } from '../../panel/devSection';

let enrolled: BiometricKind | null = 'faceId';

/** The browser's own dialog stands in for the system's prompt. */
export const previewBiometrics: Biometrics = {
  kind: async () => enrolled,
  authenticate: async ({ reason }) => window.confirm(`${reason}\n\nOK stands for a match.`),
};

/** A browser has no app switcher to hide from. */
export const previewScreenPrivacy: ScreenPrivacy = { setPrivate: async () => undefined };

export const lockSection: DevSection = {
  title: 'Biometrics',
  actions: {
    'Phone has Face ID': () => void (enrolled = 'faceId'),
    'Phone has a fingerprint': () => void (enrolled = 'fingerprint'),
    'Phone has no biometrics': () => void (enrolled = null),
  },
};
