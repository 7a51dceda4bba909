import { createElement, useEffect, useImperativeHandle } from 'react';

import type {
  BarcodeCameraProps,
  CameraAccess,
  CameraProps,
  Cameras,
  FrameCameraProps,
} from '@/lib/services/cameras';
import type { TextLine, TextRecognizer } from '@/lib/services/textRecognizer';

import type { FakeTempFiles } from './tempFiles';

/** What a fake photo shows. */
export interface Scene {
  rows: string[];
  barcodes?: string[];
}

/** A fake photo is its scene as JSON, so that any copy of it can be "read". */
export function photoOf(scene: Scene) {
  return new Uint8Array(Buffer.from(JSON.stringify(scene)));
}

export function sceneIn(photo: Uint8Array): Scene {
  return JSON.parse(Buffer.from(photo).toString());
}

/** Rows of text, one under another. */
export function linesOf(rows: string[], { left = 140, top = 0, width = 800 } = {}): TextLine[] {
  return rows.map((text, row) => ({ text, box: { left, top: top + row * 36, width, height: 28 } }));
}

/** A mounted camera has the test id `camera`, and takes the events `seen`, `barcode` and `fail`. */
export class FakeCameras implements Cameras {
  access: CameraAccess = 'granted';
  timesAsked = 0;
  hasTorch = true;
  /** What the next photo shows. With null, taking it fails. */
  scene: Scene | null = { rows: [] };
  private tempFiles: FakeTempFiles;

  constructor(tempFiles: FakeTempFiles) {
    this.tempFiles = tempFiles;
  }

  async requestAccess() {
    this.timesAsked += 1;
    return this.access;
  }

  async checkAccess() {
    return this.access;
  }

  async readBarcodes(uri: string) {
    return sceneIn(await this.tempFiles.read(uri)).barcodes ?? [];
  }

  async takePhoto() {
    if (!this.scene) throw new Error('The camera took no photo');
    return this.tempFiles.write('camera.jpg', photoOf(this.scene));
  }

  FrameCamera = <Seen>(props: FrameCameraProps<Seen>) =>
    createElement(FakeCamera, { ...props, of: this });
  BarcodeCamera = (props: BarcodeCameraProps) => createElement(FakeCamera, { ...props, of: this });
}

function FakeCamera({ of: cameras, ref, onReady, ...props }: CameraProps & { of: FakeCameras }) {
  useImperativeHandle(ref, () => cameras);
  useEffect(() => onReady({ hasTorch: cameras.hasTorch }), [cameras, onReady]);
  return createElement('Camera', { ...props, testID: 'camera' });
}

export function createCaptureFakes(tempFiles: FakeTempFiles) {
  const textRecognizer: TextRecognizer = {
    read: async (uri) => linesOf(sceneIn(await tempFiles.read(uri)).rows),
  };
  return { cameras: new FakeCameras(tempFiles), textRecognizer };
}
