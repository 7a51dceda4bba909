// The simulated chip shares these primitives with the reader, so node:crypto judges them here.
import { bytesToHex as hex, bytesToNumberBE } from '@noble/curves/utils.js';
import crypto from 'node:crypto';

import { CIPHER_SUITES } from './cipherSuites';
import domainParameters from './domainParameters.json';
import { findKeyGroup } from './keyAgreement';
import { deriveKey } from './keyDerivation';

function encrypt(name, key, iv, blocks) {
  return crypto.createCipheriv(name, key, iv).setAutoPadding(false).update(blocks);
}

describe.each([
  ['tripleDes', 'des-ede-cbc', 'sha1'],
  ['aes128', 'aes-128-cbc', 'sha1'],
  ['aes192', 'aes-192-cbc', 'sha256'],
  ['aes256', 'aes-256-cbc', 'sha256'],
])('%s', (name, nodeName, keyHash) => {
  const suite = CIPHER_SUITES[name];
  const { keyLength, ivLength } = crypto.getCipherInfo(nodeName);
  const [key, iv, plain] = [keyLength, ivLength, 48].map((length) => crypto.randomBytes(length));
  const encrypted = encrypt(nodeName, key, iv, plain);

  it('encrypts as node:crypto does', () => {
    expect(hex(suite.encrypt(key, plain, iv))).toBe(hex(encrypted));
  });

  it('decrypts what node:crypto encrypted', () => {
    expect(hex(suite.decrypt(key, encrypted, iv))).toBe(hex(plain));
  });

  it(`derives its keys with ${keyHash}`, () => {
    const digest = crypto.createHash(keyHash).update(plain).update('\0\0\0\x02').digest();

    expect(hex(deriveKey(suite, plain, 'mac'))).toBe(hex(digest.subarray(0, keyLength)));
  });
});

it.each([7, 39])('computes the retail MAC of %d bytes as node:crypto does', (length) => {
  const [first, second, data] = [8, 8, length].map((size) => crypto.randomBytes(size));
  // 3DES with two equal keys is single DES, which node:crypto does not offer by name.
  const single = (key) => Buffer.concat([key, key]);
  const chain = encrypt('des-ede-cbc', single(first), Buffer.alloc(8), Buffer.of(...data, 0x80));
  const decipher = crypto.createDecipheriv('des-ede', single(second), null).setAutoPadding(false);
  const expected = encrypt('des-ede', single(first), null, decipher.update(chain.subarray(-8)));

  const mac = CIPHER_SUITES.tripleDes.messageMac(Buffer.concat([first, second]), data);

  expect(hex(mac)).toBe(hex(expected));
});

it.each([128, 192, 256])('computes an AES-%d CMAC as node:crypto does', (bits) => {
  const [key, data] = [bits / 8, 31].map((size) => crypto.randomBytes(size));
  const cbc = (blocks) => encrypt(`aes-${bits}-cbc`, key, Buffer.alloc(16), blocks);
  // RFC 4493 §2.4, for a message of whole blocks.
  const doubled = bytesToNumberBE(cbc(Buffer.alloc(16))) << 1n;
  const subkey = BigInt.asUintN(128, doubled) ^ ((doubled >> 128n) * 0x87n);
  const masked = bytesToNumberBE(Buffer.of(...data, 0x80)) ^ subkey;
  const expected = cbc(Buffer.from(masked.toString(16).padStart(64, '0'), 'hex')).subarray(16, 24);

  expect(hex(CIPHER_SUITES[`aes${bits}`].messageMac(key, data))).toBe(hex(expected));
});

it.each(domainParameters.curves)('agrees on a secret with node:crypto on $name', ({ id, name }) => {
  const group = findKeyGroup(id);
  const other = crypto.createECDH(name);
  const privateKey = 0x1234567890abcdefn;

  const secret = group.toSecret(group.multiply(other.generateKeys(), privateKey));

  expect(hex(secret)).toBe(hex(other.computeSecret(group.multiply(group.generator, privateKey))));
});

it.each([
  ['a 256-bit curve', 13, 32],
  ['a 1024-bit prime field', 0, 128],
])('keeps the leading zero of a secret in %s', (_, id, length) => {
  const group = findKeyGroup(id);
  const elements = [group.generator];
  while (elements.length < 1000) elements.push(group.add(elements.at(-1), group.generator));

  expect(elements.map(group.toSecret).find((secret) => secret[0] === 0)).toHaveLength(length);
});
