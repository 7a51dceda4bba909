import { fromBase64 } from '@exodus/bytes/base64.js';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { unzipSync } from 'fflate';

import { ChipDataError } from '../ber/errors';
import { TAG } from '../ber/tags';

/** Also once unzipped. One state's list is about 1 MB, and ICAO's file holds many. */
export const MAX_ISSUER_FILE_BYTES = 32 * 1024 * 1024;

export class TooLargeError extends Error {}

const LDIF_ATTRIBUTE = /^(pkdMasterListContent|cscaMasterListData|cACertificate)(;binary)?::/i;

function isZip(bytes: Uint8Array): boolean {
  return String.fromCharCode(bytes[0], bytes[1]) === 'PK';
}

function unzip(bytes: Uint8Array): Uint8Array[] {
  let totalSize = 0;
  try {
    const files = unzipSync(bytes, {
      filter({ size, originalSize }) {
        totalSize += Math.max(size, originalSize);
        if (totalSize > MAX_ISSUER_FILE_BYTES) throw new TooLargeError();
        return true;
      },
    });
    return Object.values(files);
  } catch (cause) {
    if (cause instanceof TooLargeError) throw cause;
    throw new ChipDataError('The zip file is damaged.', { cause });
  }
}

function decodeBase64(text: string): Uint8Array {
  try {
    return fromBase64(text.replace(/\s/g, ''));
  } catch (cause) {
    throw new ChipDataError('The base64 text is damaged.', { cause });
  }
}

/** RFC 7468. */
function pemValues(text: string): string[] {
  const [, ...blocks] = text.split('-----BEGIN CERTIFICATE-----');
  return blocks.map((block) => block.split('-----END')[0]);
}

/** RFC 2849, in which a line that starts with a space continues the one before. */
function ldifValues(text: string): string[] {
  const lines = text.replace(/\r?\n /g, '').split('\n');
  return lines
    .filter((line) => LDIF_ATTRIBUTE.test(line))
    .map((line) => line.replace(LDIF_ATTRIBUTE, ''));
}

function unwrapText(bytes: Uint8Array): Uint8Array[] {
  if (bytes[0] === TAG.sequence) return [bytes];
  const text = legacyHookDecode(bytes);
  return [...pemValues(text), ...ldifValues(text)].map(decodeBase64);
}

/** The DER values in a file that is DER, PEM or LDIF, or a zip of such files. */
export function unpackIssuerFile(bytes: Uint8Array): Uint8Array[] {
  if (bytes.length > MAX_ISSUER_FILE_BYTES) throw new TooLargeError();
  return (isZip(bytes) ? unzip(bytes) : [bytes]).flatMap(unwrapText);
}
