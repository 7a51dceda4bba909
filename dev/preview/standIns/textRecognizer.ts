import { createTesseractRecognizer } from '../../ocr/tesseractRecognizer';

const vendor = `${location.origin}/vendor`;

export const previewTextRecognizer = createTesseractRecognizer({
  workerPath: `${vendor}/worker.min.js`,
  corePath: vendor,
  langPath: vendor,
});
