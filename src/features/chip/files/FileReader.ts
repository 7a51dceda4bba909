import { concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { type ChipFile, refuseOversized } from './chipFiles';
import { ChipDataError } from '../ber/errors';
import { expectTag, extraLengthBytes, readBer, readHeader } from '../ber/readBer';
import { writeBer } from '../ber/writeBer';
import { type Command, type Response, STATUS, STATUS_FAMILY, statusText } from '../messaging/apdu';
import { MAX_PROTECTED_LENGTH } from '../messaging/SecureChannel';

/** Sends a command with `file` selected. */
type SendToFile = (command: Command, file: ChipFile) => Promise<Response>;

export const READ_BINARY = { even: 0xb0, odd: 0xb1, offsetTag: 0x54, dataTag: 0x53 };

const READ_LENGTHS = [MAX_PROTECTED_LENGTH, 192, 128];
const HEAD_LENGTH = 4;
// The even instruction has fifteen bits for its offset.
const FIRST_FAR_OFFSET = 0x8000;

/** The length to try after a chip has refused `refused`, if that was its complaint. */
function shorterLength(status: number, refused: number): number | undefined {
  const isExact = status >> 8 === STATUS_FAMILY.exactLength;
  if (!isExact && status !== STATUS.wrongLength && status !== STATUS.wrongOffset) return undefined;
  const lengths = isExact ? [status & 0xff, ...READ_LENGTHS] : READ_LENGTHS;
  return lengths.find((length) => length > 0 && length < refused);
}

function readCommand(offset: number, expectedLength: number): Command {
  if (offset < FIRST_FAR_OFFSET) {
    return { header: [0x00, READ_BINARY.even, offset >> 8, offset & 0xff], expectedLength };
  }
  const data = writeBer(READ_BINARY.offsetTag, numberToVarBytesBE(offset));
  return { header: [0x00, READ_BINARY.odd, 0x00, 0x00], data, expectedLength };
}

/** A far read comes wrapped in a data object, whose tag and length count too. */
function wrappedLength(length: number): number {
  return length + (length < 0x80 ? 2 : 3);
}

/** Reads whole files with READ BINARY (ICAO 9303-10 §3), learning how much the chip gives at once. */
export class FileReader {
  private readonly send: SendToFile;
  private readLength = READ_LENGTHS[0];

  constructor(send: SendToFile) {
    this.send = send;
  }

  /** Null when the chip has no such file, or keeps it closed. */
  async read(file: ChipFile, onProgress?: (fraction: number) => void): Promise<Uint8Array | null> {
    let { data: head } = await this.readPart(file, 0, HEAD_LENGTH);
    if (head.length === 0) return null;
    if (head[0] !== file.tag) throw new ChipDataError(`${file.name} starts with the wrong tag.`);
    head = await this.extend(file, head, 2);
    head = await this.extend(file, head, 2 + extraLengthBytes(head[1]));

    const { valueStart, length } = readHeader(head);
    if (length === null) return this.readToEnd(file, head);
    const total = valueStart + length;
    refuseOversized(file, total);
    return (await this.extend(file, head, total, onProgress)).subarray(0, total);
  }

  /** Null also for a file that is malformed or stops short. */
  async readIfSound(file: ChipFile): Promise<Uint8Array | null> {
    try {
      return await this.read(file);
    } catch (error) {
      if (error instanceof ChipDataError) return null;
      throw error;
    }
  }

  private async extend(
    file: ChipFile,
    start: Uint8Array,
    total: number,
    onProgress?: (fraction: number) => void,
  ): Promise<Uint8Array> {
    let bytes = start;
    while (bytes.length < total) {
      const { data, status } = await this.readPart(file, bytes.length, total - bytes.length);
      if (data.length === 0) {
        const place = `byte ${bytes.length} of ${total}`;
        throw new ChipDataError(`${file.name} stops at ${place} (${statusText(status)}).`);
      }
      bytes = concatBytes(bytes, data);
      onProgress?.(Math.min(1, bytes.length / total));
    }
    return bytes;
  }

  private async readToEnd(file: ChipFile, start: Uint8Array): Promise<Uint8Array> {
    const { readLength } = this;
    let bytes = start;
    for (;;) {
      const { data } = await this.readPart(file, bytes.length, readLength);
      if (data.length === 0) break;
      bytes = concatBytes(bytes, data);
      refuseOversized(file, bytes.length);
    }
    // Refusals to read past the end say nothing of how much the chip gives at once.
    this.readLength = readLength;
    return readBer(bytes).encoded;
  }

  private async readPart(file: ChipFile, offset: number, wanted: number): Promise<Response> {
    const isFar = offset >= FIRST_FAR_OFFSET;
    const length = Math.min(this.readLength, isFar ? wrappedLength(wanted) : wanted);
    const { data, status } = await this.send(readCommand(offset, length), file);

    if (data.length > 0 && (status === STATUS.ok || status === STATUS.endOfFile)) {
      return { data: isFar ? expectTag(readBer(data), READ_BINARY.dataTag).value : data, status };
    }
    const shorter = shorterLength(status, length);
    if (!shorter) return { data: new Uint8Array(), status };
    this.readLength = shorter;
    return this.readPart(file, offset, wanted);
  }
}
