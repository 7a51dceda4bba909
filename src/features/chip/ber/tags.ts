export const TAG = {
  integer: 0x02,
  bitString: 0x03,
  octetString: 0x04,
  null: 0x05,
  oid: 0x06,
  utf8String: 0x0c,
  printableString: 0x13,
  teletexString: 0x14,
  utcTime: 0x17,
  bmpString: 0x1e,
  octetStringInParts: 0x24,
  sequence: 0x30,
  set: 0x31,
} as const;

/** The tag that ASN.1 writes `[number]`, on a value made of other values. */
export function constructedTag(number: number): number {
  return 0xa0 + number;
}

/** The tag that ASN.1 writes `[number]`, on plain bytes. */
export function primitiveTag(number: number): number {
  return 0x80 + number;
}
