import {
  type ReactNode,
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import type { BarcodeCameraProps, CameraProps, FrameCameraProps } from '@/lib/services/cameras';
import type { Photo } from '@/lib/services/photos';

import { readPixels } from '../photoPixels';
import { readBarcodes } from './barcodes';
import { drawScene, turnOver, useHeld } from './scene';

const SHARE_OF_WINDOW = 0.95;
const PAUSE_MS = 500;

interface SceneCameraProps<Seen> extends CameraProps {
  read(frame: Photo): Promise<Seen>;
  onRead(seen: Seen): void;
}

/** Films what the dev panel has laid out. A card is turned over after each photo. */
function SceneCamera<Seen>({ ref, isTorchOn, read, ...events }: SceneCameraProps<Seen>): ReactNode {
  const view = useWindowDimensions();
  const faceUp = useHeld(({ sides }) => sides.at(0));
  const [picture, setPicture] = useState<string>();
  const onReady = useEffectEvent(events.onReady);
  const onRead = useEffectEvent(events.onRead);
  const onFail = useEffectEvent(events.onFail);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { uri } = await drawScene(faceUp, view, SHARE_OF_WINDOW);
      turnOver();
      return uri;
    },
  }));

  useEffect(() => {
    let isRunning = true;
    async function film(): Promise<void> {
      const frame = await drawScene(faceUp, view, SHARE_OF_WINDOW);
      setPicture(frame.uri);
      onReady({ hasTorch: true });
      while (isRunning) {
        const seen = await read(frame);
        if (isRunning) onRead(seen);
        await new Promise((resolve) => setTimeout(resolve, PAUSE_MS));
      }
    }
    film().catch(() => onFail());
    return () => {
      isRunning = false;
    };
  }, [faceUp, view, read]);

  return (
    <Image
      aria-hidden
      source={{ uri: picture }}
      style={[StyleSheet.absoluteFill, !isTorchOn && styles.unlit]}
    />
  );
}

function readFrameBarcodes({ uri }: Photo): Promise<string[]> {
  return readBarcodes(uri);
}

export function FrameCamera<Seen>({
  readFrame,
  onSeen,
  ...camera
}: FrameCameraProps<Seen>): ReactNode {
  const read = useCallback(({ uri }: Photo) => readPixels(uri).then(readFrame), [readFrame]);
  return <SceneCamera {...camera} read={read} onRead={onSeen} />;
}

export function BarcodeCamera({ onBarcode, ...camera }: BarcodeCameraProps): ReactNode {
  return (
    <SceneCamera
      {...camera}
      read={readFrameBarcodes}
      onRead={(texts) => texts.forEach((text) => onBarcode(text))}
    />
  );
}

const styles = StyleSheet.create({
  unlit: { opacity: 0.92 },
});
