import type { BiometricKind } from '@/lib/services/biometrics';

const FACE =
  'M3.5 8V6A2.5 2.5 0 0 1 6 3.5h2M16 3.5h2A2.5 2.5 0 0 1 20.5 6v2M20.5 16v2a2.5 2.5 0 0 1-2.5 2.5h-2M8 20.5H6A2.5 2.5 0 0 1 3.5 18v-2M8.5 9v1.5M15.5 9v1.5M12.2 9v4h-1M9 15.8c1.7 1.4 4.3 1.4 6 0';
const FINGER =
  'M6.5 5.2a9 9 0 0 1 11 0M4.5 15v-2.5a7.5 6 0 0 1 15 0v1.5M7 19c.8-1.8 1.2-3.8 1.2-6a3.8 3.3 0 0 1 7.6 0c0 2.8-.4 5.3-1.3 7.5M12 13c0 2.8-.5 5.3-1.6 7.5M19.2 17l-.4 1.8';

export const BIOMETRIC_ICONS: Record<BiometricKind, string> = {
  faceId: FACE,
  touchId: FINGER,
  fingerprint: FINGER,
  other: FINGER,
};

export const BACKSPACE_ICON =
  'M8.5 5.5H19a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H8.5L2.5 12zM11.5 9.5l5 5M16.5 9.5l-5 5';
