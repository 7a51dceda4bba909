import { bytesToNumberBE, concatBytes, equalBytes, numberToBytesBE } from '@noble/curves/utils.js';

import { readBerList } from '@/features/chip/ber/readBer';
import { writeBer } from '@/features/chip/ber/writeBer';
import { type Command, type Response, STATUS } from '@/features/chip/messaging/apdu';
import { MESSAGE_TAG, type SessionCipher } from '@/features/chip/messaging/SessionCipher';

import { isExtendedApdu } from '../simulatedTransport';

/** A command as the chip sees it: absent data is empty, and an absent Le is zero. */
export type ReceivedCommand = Required<Command>;

/** The values of a command's data objects, by tag. */
export type Fields = Map<number, Uint8Array>;

export const REFUSAL = {
  conditionsNotMet: 0x6985,
  wrongData: 0x6a80,
  dataIncomplete: 0x6a87,
  unknownInstruction: 0x6d00,
};

export function readFields(data: Uint8Array): Fields {
  return new Map(readBerList(data).map(({ tag, value }) => [tag, value]));
}

export function refuse(status: number): Response {
  return { data: new Uint8Array(), status };
}

export function accept(data: Uint8Array = new Uint8Array()): Response {
  return { data, status: STATUS.ok };
}

/** Good enough for a simulation, and it needs nothing from the platform. */
export function weakRandomBytes(length: number): Uint8Array {
  return Uint8Array.from({ length }, () => Math.random() * 256);
}

function decodeLength(bytes: Uint8Array | undefined): number {
  if (!bytes?.length) return 0;
  return Number(bytesToNumberBE(bytes)) || 256 ** bytes.length;
}

export function decodeCommand(bytes: Uint8Array): ReceivedCommand {
  const header: Command['header'] = [bytes[0], bytes[1], bytes[2], bytes[3]];
  const isExtended = isExtendedApdu(bytes);
  const width = isExtended ? 2 : 1;
  const body = bytes.subarray(isExtended ? 5 : 4);
  if (body.length <= width) {
    return { header, data: new Uint8Array(), expectedLength: decodeLength(body) };
  }
  const dataEnd = width + decodeLength(body.subarray(0, width));
  const expectedLength = decodeLength(body.subarray(dataEnd));
  return { header, data: body.subarray(width, dataEnd), expectedLength };
}

export function encodeResponse({ data, status }: Response): Uint8Array {
  return concatBytes(data, numberToBytesBE(status, 2));
}

/** Null if the MAC is wrong. */
export function unwrapCommand(
  cipher: SessionCipher,
  { header, data }: ReceivedCommand,
): ReceivedCommand | null {
  cipher.advance();
  const objects = readBerList(data);
  const mac = objects.pop();
  const expected = cipher.commandMac(
    header,
    objects.map(({ encoded }) => encoded),
  );
  if (!mac || !equalBytes(mac.value, expected)) return null;
  const length = objects.find(({ tag }) => tag === MESSAGE_TAG.expectedLength);
  return { header, data: cipher.decrypt(objects), expectedLength: decodeLength(length?.value) };
}

export function wrapResponse(
  cipher: SessionCipher,
  instruction: number,
  { data, status }: Response,
): Response {
  cipher.advance();
  const objects = concatBytes(
    data.length > 0 ? cipher.encrypt(data, instruction) : data,
    writeBer(MESSAGE_TAG.status, numberToBytesBE(status, 2)),
  );
  return { data: concatBytes(objects, writeBer(MESSAGE_TAG.mac, cipher.mac(objects))), status };
}
