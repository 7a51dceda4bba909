import { Camera, type PermissionResponse } from 'expo-camera';

import type { CameraAccess, Cameras } from '../../services/cameras';
import { findBackCamera } from './backCamera';
import { BarcodeCamera } from './BarcodeCamera';
import { readBarcodes } from './barcodes';
import { TextCamera } from './TextCamera';

async function accessBy(permission: () => Promise<PermissionResponse>): Promise<CameraAccess> {
  if (!(await findBackCamera())) return 'noCamera';
  return (await permission()).granted ? 'granted' : 'denied';
}

/** VisionCamera reads text live and expo-camera reads barcodes. One permission covers both. */
export const phoneCameras: Cameras = {
  requestAccess: () => accessBy(Camera.requestCameraPermissionsAsync),
  checkAccess: () => accessBy(Camera.getCameraPermissionsAsync),
  TextCamera,
  BarcodeCamera,
  readBarcodes,
};
