import { asciiToBytes, concatBytes, hexToBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { writeBer } from '@/features/chip/ber/writeBer';
import { CHIP_FILES } from '@/features/chip/files/chipFiles';
import {
  FACE_TAG,
  ISO_19794_LENGTHS,
  ISO_39794_IMAGE_PATH,
} from '@/features/chip/portrait/faceImage';

import { integer } from '../issuer/der';
import type { ChipBehaviour } from '../types';

const FEATURE_POINT_COUNT = 2;

/** Biometric header templates, which name the format's owner and type. */
const HEADERS = { '19794': 'a1088702010188020008', '39794': 'a108870201018802002a' };

/** Everything that describes the face is zero, which stands for unspecified. */
function wrapIn19794(image: Uint8Array): Uint8Array {
  const { header, faceInfo, featurePoint, imageInfo } = ISO_19794_LENGTHS;
  const description = new Uint8Array(faceInfo + FEATURE_POINT_COUNT * featurePoint + imageInfo);
  const faceLength = description.length + image.length;
  description.set(numberToBytesBE(faceLength, 4));
  description.set(numberToBytesBE(FEATURE_POINT_COUNT, 2), 4);
  const recordHeader = concatBytes(
    asciiToBytes('FAC\0'),
    asciiToBytes('010\0'),
    numberToBytesBE(header + faceLength, 4),
    numberToBytesBE(1, 2),
  );
  return writeBer(FACE_TAG.iso19794, recordHeader, description, image);
}

function wrapIn39794(image: Uint8Array): Uint8Array {
  const path = [FACE_TAG.iso39794, ...ISO_39794_IMAGE_PATH];
  return path.reduceRight((inner, tag) => writeBer(tag, inner), image);
}

export function writeDg2(
  image: Uint8Array,
  wrapper: ChipBehaviour['portraitWrapper'] = '19794',
): Uint8Array {
  const face = wrapper === '19794' ? wrapIn19794(image) : wrapIn39794(image);
  const template = writeBer(FACE_TAG.template, hexToBytes(HEADERS[wrapper]), face);
  return writeBer(CHIP_FILES.portrait.tag, writeBer(FACE_TAG.group, integer(1), template));
}
