import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { BarcodeCameraProps } from '@/lib/services/cameras';

import { DOCUMENT_ZOOM, findBackCamera } from './backCamera';
import { BARCODE_TYPES, barcodeText } from './barcodes';

// At its default size, iOS scans frames that are shrunk for the screen and lose a barcode's thin bars.
const IOS_PICTURE_SIZE = '3840x2160';

/** expo-camera's zoom runs from 0 to 1: a power of the greatest on iOS, a share of it on Android. */
function zoomLevel(greatestZoom: number): number {
  if (greatestZoom < DOCUMENT_ZOOM) return 0;
  if (Platform.OS === 'ios') return Math.log(DOCUMENT_ZOOM) / Math.log(greatestZoom);
  return DOCUMENT_ZOOM / greatestZoom;
}

export function BarcodeCamera({
  ref,
  isTorchOn,
  onReady,
  onFail,
  onBarcode,
}: BarcodeCameraProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const [zoom, setZoom] = useState(0);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await camera.current?.takePictureAsync({ shutterSound: false });
      if (!photo) throw new Error('The camera has stopped');
      return photo.uri;
    },
  }));

  async function handleStart(): Promise<void> {
    const device = await findBackCamera();
    setZoom(zoomLevel(device?.maxZoom ?? 1));
    onReady({ hasTorch: device?.hasTorch ?? false });
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      zoom={zoom}
      pictureSize={Platform.OS === 'ios' ? IOS_PICTURE_SIZE : undefined}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={(barcode) => onBarcode(barcodeText(barcode))}
      onCameraReady={handleStart}
      onMountError={onFail}
    />
  );
}
