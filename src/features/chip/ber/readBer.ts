import { ChipDataError } from './errors';

/** One value in the Basic Encoding Rules (ITU-T X.690 §8.1). Both arrays are views of the input. */
export interface BerNode {
  /** All of the tag's bytes as one number, such as 0x5f1f. */
  tag: number;
  value: Uint8Array;
  /** Tag, length and value as they were written, which is what signatures cover. */
  encoded: Uint8Array;
}

interface BerHeader {
  tag: number;
  valueStart: number;
  /** Null for an indefinite length, where two zero bytes end the value. */
  length: number | null;
}

const MAX_TAG = 0xffffff;
const MAX_LENGTH_BYTES = 4;
const MAX_INDEFINITE_DEPTH = 32;
const CONSTRUCTED_BIT = 0x20;
const LONG_TAG_BITS = 0x1f;
const HIGH_BIT = 0x80;

/** How many more bytes belong to a length that starts with this byte. */
export function extraLengthBytes(firstByte: number): number {
  const count = Math.max(0, firstByte - HIGH_BIT);
  if (count > MAX_LENGTH_BYTES) throw new ChipDataError('A length is too long.');
  return count;
}

export function readHeader(bytes: Uint8Array, start: number = 0): BerHeader {
  let position = start;
  function nextByte(): number {
    if (position >= bytes.length) throw new ChipDataError('The data ends too early.');
    return bytes[position++];
  }

  let tag = nextByte();
  if ((tag & LONG_TAG_BITS) === LONG_TAG_BITS) {
    do {
      tag = tag * 256 + nextByte();
      if (tag > MAX_TAG) throw new ChipDataError('A tag is too long.');
    } while (tag & HIGH_BIT);
  }

  const firstByte = nextByte();
  if (firstByte < HIGH_BIT) return { tag, length: firstByte, valueStart: position };
  if (firstByte === HIGH_BIT) {
    if (!(bytes[start] & CONSTRUCTED_BIT)) throw new ChipDataError('A value has no length.');
    return { tag, length: null, valueStart: position };
  }
  let length = 0;
  for (let left = extraLengthBytes(firstByte); left > 0; left -= 1) {
    length = length * 256 + nextByte();
  }
  return { tag, length, valueStart: position };
}

function readNode(bytes: Uint8Array, start: number, depth: number): BerNode {
  if (depth > MAX_INDEFINITE_DEPTH) throw new ChipDataError('The data is nested too deeply.');
  const { tag, length, valueStart } = readHeader(bytes, start);

  let valueEnd = valueStart + (length ?? 0);
  while (length === null && (bytes[valueEnd] !== 0 || bytes[valueEnd + 1] !== 0)) {
    valueEnd += readNode(bytes, valueEnd, depth + 1).encoded.length;
  }
  const end = length === null ? valueEnd + 2 : valueEnd;
  if (end > bytes.length) throw new ChipDataError('The data ends too early.');
  return { tag, value: bytes.subarray(valueStart, valueEnd), encoded: bytes.subarray(start, end) };
}

/** The first value in `bytes`. Chips pad their files, so whatever follows is ignored. */
export function readBer(bytes: Uint8Array): BerNode {
  return readNode(bytes, 0, 0);
}

/** Values that follow one another and fill `bytes`. Their insides are read only on demand. */
export function readBerList(bytes: Uint8Array): BerNode[] {
  const nodes: BerNode[] = [];
  let position = 0;
  while (position < bytes.length) {
    const node = readNode(bytes, position, 0);
    nodes.push(node);
    position += node.encoded.length;
  }
  return nodes;
}

export function childrenOf(node: BerNode, atLeast: number = 0): BerNode[] {
  const children = readBerList(node.value);
  if (children.length < atLeast) throw new ChipDataError('A structure lacks one of its fields.');
  return children;
}

export function findChild(node: BerNode, tag: number): BerNode | undefined {
  return childrenOf(node).find((child) => child.tag === tag);
}

export function expectTag(node: BerNode | undefined, tag: number): BerNode {
  if (node?.tag !== tag) throw new ChipDataError(`Tag ${tag.toString(16)} is missing.`);
  return node;
}

/** Steps into the first child with each tag in turn. */
export function descend(node: BerNode, ...tags: number[]): BerNode {
  return tags.reduce((parent, tag) => expectTag(findChild(parent, tag), tag), node);
}
