import type { CameraAccess, Cameras } from '@/lib/services/cameras';

import { readBarcodes } from './barcodes';
import { BarcodeCamera, FrameCamera } from './PreviewCameras';
import { hold, SPECIMENS } from './scene';
import type { DevSection } from '../../../panel/devSection';

let access: CameraAccess = 'granted';

export const previewCameras: Cameras = {
  requestAccess: async () => access,
  checkAccess: async () => access,
  FrameCamera,
  BarcodeCamera,
  readBarcodes,
};

export const camerasSection: DevSection = {
  title: 'Camera',
  actions: {
    ...Object.fromEntries(
      Object.entries(SPECIMENS).map(([name, sides]) => [`Show ${name}`, () => hold(sides)]),
    ),
    'Show an image of yours': async ({ photos }) => {
      const uri = await photos.pick();
      if (uri !== null) hold([uri]);
    },
    'Show an empty table': () => hold([]),
    'Deny the camera': () => {
      access = 'denied';
    },
    'Allow the camera': () => {
      access = 'granted';
    },
  },
};
