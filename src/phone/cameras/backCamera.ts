import { type CameraDevice, getDefaultCameraDevice } from 'react-native-vision-camera';

// Unzoomed, a card fills the window from about 14 cm, and the main lens of a phone such as the
// iPhone 15 Pro cannot focus nearer than 20.
export const DOCUMENT_ZOOM = 1.5;

export function findBackCamera(): Promise<CameraDevice | undefined> {
  // Android fails to list its cameras when it has none, or when a policy has turned them off.
  return getDefaultCameraDevice('back').catch(() => undefined);
}
