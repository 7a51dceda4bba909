import { type ReactNode, useCallback, useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera,
  type CameraFrameOutput,
  type CameraPhotoOutput,
  type CameraRef,
  CommonResolutions,
  type Frame,
  useCameraDevice,
  useFrameOutput,
  usePhotoOutput,
} from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

import { type Pixels, turnedClockwise } from '@/lib/pixels';
import type { FrameCameraProps } from '@/lib/services/cameras';

import { phoneTempFiles } from '../tempFiles';
import { DOCUMENT_ZOOM } from './backCamera';

// A frame that is `left` has been turned a quarter anticlockwise, as in a phone held upright.
const TURNS_TO_UPRIGHT = { up: 0, left: 1, down: 2, right: 3 };

/** The first plane of a YUV frame is its brightness. Android gives that plane a false width. */
function brightnessOf(frame: Frame): Pixels {
  'worklet';
  const [luma] = frame.getPlanes();
  const pixels = {
    data: new Uint8Array(luma.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    origin: 0,
    columnStep: 1,
    rowStep: luma.bytesPerRow,
    isColour: false,
  };
  return turnedClockwise(pixels, TURNS_TO_UPRIGHT[frame.orientation]);
}

function useReadingOutput<Seen>(
  readFrame: (frame: Pixels) => Seen,
  onSeen: (seen: Seen) => void,
): CameraFrameOutput {
  // A new worklet is copied to the camera's thread with all that it uses, so no render may make one.
  const latestOnSeen = useRef(onSeen);
  useEffect(() => {
    latestOnSeen.current = onSeen;
  });
  const report = useCallback((seen: Seen) => latestOnSeen.current(seen), []);
  const onFrame = useCallback(
    (frame: Frame) => {
      'worklet';
      try {
        scheduleOnRN(report, readFrame(brightnessOf(frame)));
      } finally {
        // The camera stalls once its few buffers are all held.
        frame.dispose();
      }
    },
    [readFrame, report],
  );

  return useFrameOutput({
    // Gives a passport that fills the window 16 pixels a character.
    targetResolution: CommonResolutions.FHD_16_9,
    pixelFormat: 'yuv',
    // Dropped frames are expected, and each would be logged.
    onFrameDropped: () => undefined,
    onFrame,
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

export function FrameCamera<Seen>({
  ref,
  isTorchOn,
  onReady,
  onFail,
  readFrame,
  onSeen,
}: FrameCameraProps<Seen>): ReactNode {
  const camera = useRef<CameraRef>(null);
  const device = useCameraDevice('back');
  const frameOutput = useReadingOutput(readFrame, onSeen);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.QHD_4_3,
    containerFormat: 'jpeg',
  });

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
      outputs={[frameOutput, photoOutput]}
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
