import { Mutex } from 'async-mutex';
import type * as OnnxRuntime from 'onnxruntime-web';
import type { OrtModule } from 'paddleocr';

import type { TextRecognizer } from '@/lib/services/textRecognizer';

import { createPaddleOcr, MODEL_FILES, type Ocr } from '../../../server/smartfill/ocr/paddleOcr';

declare const ort: typeof OnnxRuntime;

/** Metro cannot bundle the runtime, which loads its own parts by their address. */
function loadRuntime(): Promise<unknown> {
  return new Promise((onload, onerror) => {
    const script = { src: '/vendor/ort.wasm.min.js', onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), script));
  });
}

async function openOcr(): Promise<Ocr> {
  await loadRuntime();
  // In a worker, so that the screen stays alive.
  ort.env.wasm.proxy = true;
  const address = (file: string): string => `${location.origin}/vendor/${file}`;
  return createPaddleOcr(ort as OrtModule, {
    detection: await ort.InferenceSession.create(address(MODEL_FILES.detection)),
    recognition: await ort.InferenceSession.create(address(MODEL_FILES.recognition)),
    dictionary: await (await fetch(address(MODEL_FILES.dictionary))).text(),
  });
}

async function loadPixels(uri: string): Promise<Parameters<Ocr>[0]> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = image;
  const canvas = new OffscreenCanvas(width, height).getContext(
    '2d',
  ) as OffscreenCanvasRenderingContext2D;
  canvas.drawImage(image, 0, 0);
  return {
    data: new Uint8Array(canvas.getImageData(0, 0, width, height).data.buffer),
    width,
    height,
  };
}

let opened: Promise<Ocr> | undefined;
// The runtime takes one job at a time.
const turns = new Mutex();

/** The server's engine, in WebAssembly. */
export const previewTextRecognizer: TextRecognizer = {
  async read(uri) {
    const ocr = await (opened ??= openOcr());
    return turns.runExclusive(async () => ocr(await loadPixels(uri)));
  },
};
