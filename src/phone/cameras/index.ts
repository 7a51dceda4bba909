import { VisionCamera } from 'react-native-vision-camera';

import type { CameraAccess, Cameras } from '@/lib/services/cameras';

import { findBackCamera } from './backCamera';
import { BarcodeCamera } from './BarcodeCamera';
import { readBarcodes } from './barcodes';
import { FrameCamera } from './FrameCamera';

async function checkAccess(): Promise<CameraAccess> {
  if (!(await findBackCamera())) return 'noCamera';
  return VisionCamera.cameraPermissionStatus === 'authorized' ? 'granted' : 'denied';
}

async function requestAccess(): Promise<CameraAccess> {
  // Android can pause the app for a request, even for one that it granted before.
  const access = await checkAccess();
  if (access !== 'denied') return access;
  return (await VisionCamera.requestCameraPermission()) ? 'granted' : 'denied';
}

/** VisionCamera gives live frames and expo-camera reads barcodes. One permission covers both. */
export const phoneCameras: Cameras = {
  requestAccess,
  checkAccess,
  FrameCamera,
  BarcodeCamera,
  readBarcodes,
};
