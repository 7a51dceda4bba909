import { CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { BarcodeCameraProps } from '../../services/cameras';
import { findBackCamera } from './backCamera';
import { BARCODE_TYPES, barcodeText } from './barcodes';

export function BarcodeCamera({
  ref,
  isTorchOn,
  onReady,
  onFail,
  onBarcode,
}: BarcodeCameraProps): ReactNode {
  const camera = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await camera.current?.takePictureAsync({ shutterSound: false });
      if (!photo) throw new Error('The camera has stopped');
      return photo.uri;
    },
  }));

  async function reportReady(): Promise<void> {
    onReady({ hasTorch: (await findBackCamera())?.hasTorch ?? false });
  }

  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES }}
      onBarcodeScanned={(barcode) => onBarcode(barcodeText(barcode))}
      onCameraReady={reportReady}
      onMountError={onFail}
    />
  );
}
