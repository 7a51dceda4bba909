import type { ComponentType, Ref } from 'react';

import type { TextLine } from './textRecognizer';

export type CameraAccess = 'granted' | 'denied' | 'noCamera';

export interface CameraHandle {
  /** Gives a plain JPEG's address. Whoever gets it removes it with `TempFiles.remove`. */
  takePhoto(): Promise<string>;
}

/** A camera fills its parent, centred and cropped to fit. It runs for as long as it is mounted. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  isTorchOn: boolean;
  /** From now on it can take a photo. */
  onReady(camera: { hasTorch: boolean }): void;
  onFail(): void;
}

export interface TextFrame {
  lines: TextLine[];
  /** The upright frame's size, in the pixels of the lines' boxes. */
  width: number;
  height: number;
}

export interface TextCameraProps extends CameraProps {
  /** Called many times a second, with the same lines until newer ones have been read. */
  onText(frame: TextFrame): void;
}

export interface BarcodeCameraProps extends CameraProps {
  /** Called again and again while a PDF417 barcode is in view. */
  onBarcode(text: string): void;
}

/** Two views of the back camera. Only one may be mounted at a time. */
export interface Cameras {
  /** Asks the user, if the system still allows asking. */
  requestAccess(): Promise<CameraAccess>;
  checkAccess(): Promise<CameraAccess>;
  TextCamera: ComponentType<TextCameraProps>;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** The text of each PDF417 barcode in a photo. None where the system cannot read one there. */
  readBarcodes(uri: string): Promise<string[]>;
}
