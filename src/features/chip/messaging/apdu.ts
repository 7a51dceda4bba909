import { concatBytes } from '@noble/curves/utils.js';

import { ChipLinkError } from '@/lib/services/chipTransport';

import { ChipDataError } from '../ber/errors';

/** A command APDU (ISO/IEC 7816-4). */
export interface Command {
  header: [classByte: number, instruction: number, parameter1: number, parameter2: number];
  data?: Uint8Array;
  /** Le: the most bytes wanted in the response. */
  expectedLength?: number;
}

export interface Response {
  data: Uint8Array;
  status: number;
}

export type Send = (command: Command) => Promise<Response>;

export const MAX_SHORT_LENGTH = 256;
export const MAX_EXTENDED_LENGTH = 65_536;

export const STATUS = {
  ok: 0x9000,
  endOfFile: 0x6282,
  authenticationFailed: 0x6300,
  wrongLength: 0x6700,
  notAllowed: 0x6982,
  secureMessagingMissing: 0x6987,
  secureMessagingIncorrect: 0x6988,
  fileNotFound: 0x6a82,
  wrongOffset: 0x6b00,
};

/** First status bytes whose second byte is a count. */
export const STATUS_FAMILY = { moreData: 0x61, authenticationFailed: 0x63, exactLength: 0x6c };

const GET_RESPONSE: Command['header'] = [0x00, 0xc0, 0x00, 0x00];
const MAX_RESPONSE_PARTS = 8;

/** "6A82", as the standards write a status. */
export function statusText(status: number): string {
  return status.toString(16).toUpperCase().padStart(4, '0');
}

export function isExtended({ data, expectedLength = 0 }: Command): boolean {
  return (data?.length ?? 0) >= MAX_SHORT_LENGTH || expectedLength > MAX_SHORT_LENGTH;
}

/** The largest length of each form overflows to zero, which is how the standard writes it. */
export function encodeLength(length: number, extended: boolean): Uint8Array {
  return extended ? Uint8Array.of(length >> 8, length) : Uint8Array.of(length);
}

export function encodeCommand(command: Command): Uint8Array {
  const { header, data, expectedLength } = command;
  const extended = isExtended(command);
  const parts: Uint8Array[] = [Uint8Array.from(header)];
  if (extended) parts.push(Uint8Array.of(0));
  if (data) parts.push(encodeLength(data.length, extended), data);
  if (expectedLength) parts.push(encodeLength(expectedLength, extended));
  return concatBytes(...parts);
}

export function decodeResponse(bytes: Uint8Array): Response {
  // Some phones hand over an empty frame when the chip leaves the field.
  if (bytes.length < 2) throw new ChipLinkError('lost');
  const [first, second] = bytes.subarray(-2);
  return { data: bytes.subarray(0, -2), status: (first << 8) | second };
}

/** Sends commands as they are, and collects a response that the chip gives in parts. */
export function plainChannel(transceive: (bytes: Uint8Array) => Promise<Uint8Array>): Send {
  return async (command) => {
    const parts: Uint8Array[] = [];
    let next = command;
    while (parts.length < MAX_RESPONSE_PARTS) {
      const { data, status } = decodeResponse(await transceive(encodeCommand(next)));
      parts.push(data);
      if (status >> 8 !== STATUS_FAMILY.moreData) return { data: concatBytes(...parts), status };
      next = { header: GET_RESPONSE, expectedLength: status & 0xff || MAX_SHORT_LENGTH };
    }
    throw new ChipDataError("The chip's response does not end.");
  };
}
