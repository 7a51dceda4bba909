import { type CameraDevice, getDefaultCameraDevice } from 'react-native-vision-camera';

export function findBackCamera(): Promise<CameraDevice | undefined> {
  // Android fails to list its cameras when it has none, or when a policy has turned them off.
  return getDefaultCameraDevice('back').catch(() => undefined);
}
