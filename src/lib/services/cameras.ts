import type { ComponentType, ReactNode, Ref } from 'react';

import type { Pixels } from '../pixels';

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

export interface FrameCameraProps<Seen> extends CameraProps {
  /**
   * A worklet, which runs on the camera's thread. It gets the frame upright and grey, and must not
   * keep it. Frames that come meanwhile are dropped. Pass the same function on every render.
   */
  readFrame(frame: Pixels): Seen;
  /** Gets a copy of each result, on the JavaScript thread. */
  onSeen(seen: Seen): void;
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
  FrameCamera: <Seen>(props: FrameCameraProps<Seen>) => ReactNode;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  /** The text of each PDF417 barcode in a photo. None where the system cannot read one there. */
  readBarcodes(uri: string): Promise<string[]>;
}
