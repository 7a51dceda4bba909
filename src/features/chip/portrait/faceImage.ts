import { ChipDataError } from '../ber/errors';
import { descend, findChild } from '../ber/readBer';
import { constructedTag, primitiveTag, TAG } from '../ber/tags';
import { CHIP_FILES, openFile } from '../files/chipFiles';

export const FACE_TAG = { group: 0x7f61, template: 0x7f60, iso19794: 0x5f2e, iso39794: 0x7f2e };

/** From an ISO/IEC 39794-5 data block down to its first image. */
export const ISO_39794_IMAGE_PATH = [
  constructedTag(1),
  0x65, // FaceImageDataBlock
  constructedTag(1), // representationBlocks
  TAG.sequence,
  constructedTag(1), // imageRepresentation
  constructedTag(0), // base
  constructedTag(0), // imageRepresentation2DBlock
  primitiveTag(0), // representationData2D
];

/** The lengths of what precedes the image in an ISO/IEC 19794-5:2005 record. */
export const ISO_19794_LENGTHS = { header: 14, faceInfo: 20, featurePoint: 8, imageInfo: 12 };

function imageOf19794(record: Uint8Array): Uint8Array {
  const { header, faceInfo, featurePoint, imageInfo } = ISO_19794_LENGTHS;
  if (record.length < header + faceInfo) throw new ChipDataError('The face record is cut short.');

  const view = new DataView(record.buffer, record.byteOffset, record.length);
  const faceCount = view.getUint16(header - 2);
  const firstFaceLength = view.getUint32(header);
  const pointCount = view.getUint16(header + 4);
  const start = header + faceInfo + pointCount * featurePoint + imageInfo;
  return record.subarray(start, faceCount > 1 ? header + firstFaceLength : record.length);
}

/** The first face's encoded image in DG2 (ICAO 9303-10 §4.7.2). */
export function readFaceImage(dg2: Uint8Array): Uint8Array {
  const template = descend(openFile(CHIP_FILES.portrait, dg2), FACE_TAG.group, FACE_TAG.template);
  const record = findChild(template, FACE_TAG.iso19794);
  if (record) return imageOf19794(record.value);
  return descend(template, FACE_TAG.iso39794, ...ISO_39794_IMAGE_PATH).value;
}
