import { algorithm, bits, integer, sequence } from '@dev/chip/issuer/der';
import { ecdsaSigner, HASH_NAMES, pssSigner, rsaSigner } from '@test/chip/nodeKeys';

import domainParameters from './domainParameters.json';
import { KEY_OIDS, readPublicKey } from './publicKey';
import { verifySignature } from './signature';
import { readBer } from '../ber/readBer';
import { readAlgorithm } from '../ber/values';

const MESSAGE = Buffer.from('The signed message');

function verify(signer, message, signature = signer.sign(MESSAGE)) {
  return verifySignature(readPublicKey(readBer(signer.publicKeyInfo)), {
    message,
    signature,
    algorithm: readAlgorithm(readBer(signer.algorithm)),
    signerHash: signer.hash,
  });
}

describe.each([
  ...HASH_NAMES.flatMap((hash) => [
    [`RSA PKCS#1 with ${hash}`, rsaSigner(hash)],
    [`RSA-PSS with ${hash}`, pssSigner(hash, 32)],
    [`ECDSA with ${hash}`, ecdsaSigner('brainpoolP256r1', hash)],
  ]),
  ...domainParameters.curves.map(({ name }) => [name, ecdsaSigner(name, 'sha256')]),
  ['RSA named by its key alone', { ...rsaSigner('sha384'), algorithm: algorithm(KEY_OIDS.rsa) }],
  [
    'RSA-PSS with default parameters',
    { ...pssSigner('sha1', 20), algorithm: algorithm(KEY_OIDS.rsaPss, sequence()) },
  ],
  ['RSA-PSS with a 1025-bit key and no salt', pssSigner('sha256', 0, 1025)],
  ['plain ECDSA', ecdsaSigner('secp521r1', 'sha512', 'named', 'ieee-p1363')],
])('%s', (_, signer) => {
  it('accepts a signature by node:crypto', () => {
    expect(verify(signer, MESSAGE)).toBe(true);
  });

  it('refuses it for another message', () => {
    expect(verify(signer, Buffer.from('Another message'))).toBe(false);
  });
});

it.each([
  ['RSA PKCS#1', rsaSigner('sha256'), 256],
  ['RSA-PSS', pssSigner('sha256', 32), 256],
  ['ECDSA', ecdsaSigner('prime256v1', 'sha256'), 64],
])('refuses an %s signature of zeros', (_, signer, length) => {
  expect(verify(signer, MESSAGE, new Uint8Array(length))).toBe(false);
});

it.each(domainParameters.curves)('knows $name by its identifier', ({ name }) => {
  const { publicKeyInfo } = ecdsaSigner(name, 'sha256', 'named');

  expect(readPublicKey(readBer(publicKeyInfo)).curve.name).toBe(name);
});

it.each(['p', 'a', 'b', 'gx', 'gy', 'n'])('refuses a known curve with another %s', (number) => {
  const curve = domainParameters.curves.find(({ name }) => name === 'brainpoolP256r1');
  const { publicKeyInfo } = ecdsaSigner(curve.name, 'sha256');
  publicKeyInfo[publicKeyInfo.indexOf(curve[number], 'hex')] ^= 1;

  expect(() => readPublicKey(readBer(publicKeyInfo))).toThrow('not a known one');
});

it.each([512n, 16_000n])('refuses an RSA key of %d bits', (size) => {
  const key = sequence(integer((1n << size) - 1n), integer(65_537));
  const publicKeyInfo = sequence(algorithm(KEY_OIDS.rsa), bits(key));

  expect(() => readPublicKey(readBer(publicKeyInfo))).toThrow(`${size} bits is not supported`);
});
