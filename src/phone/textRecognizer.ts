import { Platform } from 'react-native';
import { PhotoRecognizer } from 'react-native-vision-camera-ocr-plus';

import type { TextLine, TextRecognizer } from '@/lib/services/textRecognizer';
import { uprightLine } from '@/lib/textLines';

import { readTextWithVision } from './vision';

async function readTextWithMlKit(uri: string): Promise<TextLine[]> {
  // The library cuts off "file://" and takes the rest for a path, without decoding it.
  const { blocks } = await PhotoRecognizer({ uri: decodeURIComponent(uri) });
  // The library's own `lineFrame` has a wrong x and y.
  return blocks
    .flatMap(({ lines }) => lines)
    .flatMap(
      ({ lineText, lineCornerPoints = [] }) => uprightLine(lineText, lineCornerPoints) ?? [],
    );
}

export const phoneTextRecognizer: TextRecognizer = {
  read: (uri) => (Platform.OS === 'ios' ? readTextWithVision(uri) : readTextWithMlKit(uri)),
};
