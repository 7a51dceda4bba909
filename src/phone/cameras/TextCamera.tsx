import { type ReactNode, useEffect, useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraFrameOutput,
  type CameraPhotoOutput,
  type CameraRef,
  CommonResolutions,
  useCameraDevice,
  useFrameOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {
  type TextRecognitionOptions,
  useTextRecognition,
} from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

import type { TextCameraProps } from '@/lib/services/cameras';

import { phoneTempFiles } from '../tempFiles';
import { toUprightLines } from '../textRecognizer';
import { DOCUMENT_ZOOM } from './backCamera';

// One object, or each render would make a new recogniser. It skips frames by itself while busy.
const RECOGNITION: TextRecognitionOptions = { language: 'latin', frameSkipThreshold: 1 };

// Android 8 cannot hand a frame to the recogniser. There, the shutter's photo is what gets read.
const FIRST_ANDROID_API_WITH_FRAMES = 28;

function useTextOutput(onText: TextCameraProps['onText']): CameraFrameOutput {
  const { scanText } = useTextRecognition(RECOGNITION);
  return useFrameOutput({
    // ML Kit wants 16 pixels a character, and a passport has 44 to a line.
    targetResolution: CommonResolutions.FHD_16_9,
    pixelFormat: Platform.OS === 'android' ? 'rgb' : 'yuv',
    // Dropped frames are expected, and each would be logged.
    onFrameDropped: () => undefined,
    onFrame: (frame) => {
      'worklet';
      try {
        const isSideways = frame.orientation === 'left' || frame.orientation === 'right';
        scheduleOnRN(onText, {
          lines: toUprightLines(scanText(frame)),
          width: isSideways ? frame.height : frame.width,
          height: isSideways ? frame.width : frame.height,
        });
      } finally {
        // The camera stalls once its few buffers are all held.
        frame.dispose();
      }
    },
  });
}

/** The library's own temporary files lie where the sweep at launch would not find them. */
async function takePhoto(output: CameraPhotoOutput): Promise<string> {
  const photo = await output.capturePhoto({ flashMode: 'off', enableShutterSound: false }, {});
  try {
    return await phoneTempFiles.write('scan.jpg', new Uint8Array(await photo.getFileDataAsync()));
  } finally {
    photo.dispose();
  }
}

export function TextCamera({
  ref,
  isTorchOn,
  onReady,
  onFail,
  onText,
}: TextCameraProps): ReactNode {
  const camera = useRef<CameraRef>(null);
  const device = useCameraDevice('back');
  const textOutput = useTextOutput(onText);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });
  const readsLive = Platform.OS !== 'android' || Platform.Version >= FIRST_ANDROID_API_WITH_FRAMES;

  useImperativeHandle(ref, () => ({ takePhoto: () => takePhoto(photoOutput) }));

  // Android rejects a torch change that comes too early or is overtaken by the next. The
  // `torchMode` prop would report that as a failure of the whole camera.
  useEffect(() => {
    camera.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
  }, [isTorchOn]);

  function handleStart(): void {
    // A camera that cannot zoom so far refuses, and still scans.
    camera.current?.controller?.setZoom(DOCUMENT_ZOOM).catch(() => undefined);
    onReady({ hasTorch: device?.hasTorch ?? false });
  }

  if (!device) return null;
  return (
    <Camera
      ref={camera}
      style={StyleSheet.absoluteFill}
      resizeMode="cover"
      isActive
      device={device}
      outputs={readsLive ? [textOutput, photoOutput] : [photoOutput]}
      // Held flat over a page, a phone cannot feel which way is up.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      allowHapticsAndSystemSoundsPlayback
      onStarted={handleStart}
      onError={onFail}
    />
  );
}
