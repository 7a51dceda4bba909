import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';
import fc from 'fast-check';

import { damaged, SEED } from '@test/chip/damage';
import { filesOf } from '@test/chip/passport';

import { nullIfUnreadable } from './errors';
import { childrenOf, readBer } from './readBer';
import { readDate, readOctets, readOid, readText } from './values';
import { writeBer, writeOid } from './writeBer';

const read = (hex) => readBer(hexToBytes(hex.replace(/ /g, '')));

it('reads a two-byte tag with a long-form length', () => {
  expect(read('5f1f 8102 abcd')).toMatchObject({ tag: 0x5f1f, value: Uint8Array.of(0xab, 0xcd) });
});

it('keeps the original bytes of nested indefinite lengths, without the padding after them', () => {
  const node = read('3080 a080 04020000 0000 0000 ffff');

  expect(bytesToHex(node.encoded)).toBe('3080a0800402000000000000');
});

it('joins an octet string that comes in parts', () => {
  expect(bytesToHex(readOctets(read('2480 0401aa 0402bbcc 0000')))).toBe('aabbcc');
});

it.each([
  ['2.23.136.1.1.1', '0606678108010101'],
  ['1.2.840.113549.1.7.2', '06092a864886f70d010702'],
])('converts the identifier %s both ways', (oid, hex) => {
  expect(readOid(read(hex))).toBe(oid);
  expect(bytesToHex(writeOid(oid))).toBe(hex);
});

it.each(['0c02 c396', '1401 d6', '1e02 00d6'])('reads %s as Ö', (hex) => {
  expect(readText(read(hex))).toBe('Ö');
});

it.each([
  [0x17, '491231235959Z', '2049-12-31'],
  [0x17, '500101000000Z', '1950-01-01'],
  [0x18, '20500101000000Z', '2050-01-01'],
])('reads the time with tag %d, %s, as %s', (tag, time, date) => {
  expect(readDate(readBer(writeBer(tag, Buffer.from(time))))).toBe(date);
});

it.each([
  ['nothing', '', 'ends too early'],
  ['a length of 4 GB', '0484 ffffffff 00', 'ends too early'],
  ['a five-byte length', '0485 0000000001 00', 'length is too long'],
  ['an endless tag', '5fffffffff', 'tag is too long'],
  ['an indefinite length that never ends', '3080 0400', 'ends too early'],
  ['an indefinite length on plain bytes', '0480 0000', 'has no length'],
  ['10,000 levels of nesting', '3080'.repeat(10_000), 'nested too deeply'],
])('refuses %s', (_, hex, reason) => {
  expect(() => read(hex)).toThrow(reason);
});

it('reads back a value of any length', () => {
  const property = fc.property(fc.nat(70_000), (length) => {
    expect(readBer(writeBer(0x7f61, new Uint8Array(length))).value).toHaveLength(length);
  });

  fc.assert(property, { seed: SEED });
});

it.each([false, true])(
  'reads damaged input or refuses it with its own error (indefinite lengths: %s)',
  (indefiniteLengths) => {
    const walk = (node) => (node.encoded[0] & 0x20 ? childrenOf(node).map(walk) : node.tag);
    const property = fc.property(damaged(filesOf({ indefiniteLengths }).sod), (bytes) => {
      expect(() => nullIfUnreadable(() => walk(readBer(bytes)))).not.toThrow();
    });

    fc.assert(property, { seed: SEED, numRuns: 1000 });
  },
);
