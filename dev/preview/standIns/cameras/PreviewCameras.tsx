import { type ReactNode, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions } from 'react-native';

import type {
  BarcodeCameraProps,
  CameraProps,
  TextCameraProps,
  TextFrame,
} from '@/lib/services/cameras';
import type { Photo } from '@/lib/services/photos';

import { previewTextRecognizer } from '../textRecognizer';
import { readBarcodes } from './barcodes';
import { drawScene, turnOver, useHeld } from './scene';

// How much of the window the document fills. No two frames of a hand-held camera are alike.
const FRAME_SHARES = [0.93, 0.89, 0.85, 0.91];
const PHOTO_SHARE = 0.95;
const PAUSE_MS = 300;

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
      const { uri } = await drawScene(faceUp, view, PHOTO_SHARE);
      turnOver();
      return uri;
    },
  }));

  useEffect(() => {
    let isRunning = true;
    async function film(): Promise<void> {
      setPicture((await drawScene(faceUp, view, PHOTO_SHARE)).uri);
      onReady({ hasTorch: true });
      for (let count = 0; isRunning; count += 1) {
        const frame = await drawScene(faceUp, view, FRAME_SHARES[count % FRAME_SHARES.length]);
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

async function readText({ uri, ...size }: Photo): Promise<TextFrame> {
  return { ...size, lines: await previewTextRecognizer.read(uri, 'mrz') };
}

function readFrameBarcodes({ uri }: Photo): Promise<string[]> {
  return readBarcodes(uri);
}

export function TextCamera({ onText, ...camera }: TextCameraProps): ReactNode {
  return <SceneCamera {...camera} read={readText} onRead={onText} />;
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
