import {
  type Image,
  normalizeInputToRgb,
  type OrtInferenceSession,
  type OrtModule,
} from 'paddleocr';

import type { TextLine } from '@/lib/services/textRecognizer';
import type { Point } from '@/lib/textLines';

import { createDecoder, type DecodedLine } from './decodeLine';
import { betterOf, deservesSecondLook } from './doubts';
import { createLineFinder } from './findOutlines';
import { type Cut, lineStrip } from './lineStrip';
import { readShortestFirst } from './readShortestFirst';

export const MODEL_FILES = {
  detection: 'ch_PP-OCRv4_det_infer.onnx',
  recognition: 'ch_PP-OCRv4_rec_infer.onnx',
  dictionary: 'ppocr_keys_v1.txt',
};

export type Model = Pick<OrtInferenceSession, 'inputNames' | 'outputNames' | 'run'>;

interface Models {
  detection: Model;
  recognition: Model;
  dictionary: string;
}

/** RGB or RGBA, row by row. */
type Pixels = Pick<Image, 'data' | 'width' | 'height'>;

export type Ocr = (pixels: Pixels, signal?: AbortSignal) => Promise<TextLine[]>;

const FIRST_CUT: Cut = { stretch: 1.2, margin: 0.06 };
const SECOND_CUT: Cut = { stretch: 1, margin: 0.18 };

/** PaddleOCR on either ONNX runtime: Node's on the server, and the browser's in the preview. */
export function createPaddleOcr(runtime: OrtModule, models: Models): Ocr {
  const findOutlines = createLineFinder(runtime, models.detection);
  const decode = createDecoder(models.dictionary);

  // The library's own recogniser cannot keep to Latin letters, nor say which of them it doubts.
  async function recognise(image: Image, corners: Point[], cut: Cut): Promise<DecodedLine> {
    const { values, shape } = lineStrip(image, corners, cut);
    const output = await models.recognition.run({
      x: new runtime.Tensor('float32', values, shape),
    });
    return decode(Object.values(output)[0].data as Float32Array);
  }

  async function readLine(image: Image, corners: Point[]): Promise<DecodedLine> {
    const first = await recognise(image, corners, FIRST_CUT);
    if (!deservesSecondLook(first)) return first;
    return betterOf(first, await recognise(image, corners, SECOND_CUT));
  }

  return async (pixels, signal) => {
    signal?.throwIfAborted();
    const image = normalizeInputToRgb(pixels);
    return readShortestFirst(await findOutlines(image), (corners) => {
      signal?.throwIfAborted();
      return readLine(image, corners);
    });
  };
}
