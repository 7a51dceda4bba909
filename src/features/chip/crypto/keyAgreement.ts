import { pow } from '@noble/curves/abstract/modular.js';
import {
  bitLen,
  bytesToNumberBE,
  hexToBytes,
  hexToNumber,
  numberToBytesBE,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';

import { type Curve, pointsOf } from './curves';
import domainParameters from './domainParameters.json';
import type { RandomBytes } from './random';
import { ChipDataError } from '../ber/errors';

/**
 * A group for Diffie-Hellman, in the words of elliptic curves: in a prime field, `multiply` raises
 * to a power and `add` multiplies. Elements are encoded as ICAO 9303-11 §9.4 sends them.
 */
export interface KeyGroup {
  kind: 'ecdh' | 'dh';
  order: bigint;
  generator: Uint8Array;
  /** The other side's public key in its standard form. Throws if it is outside the group. */
  validate(element: Uint8Array): Uint8Array;
  multiply(element: Uint8Array, scalar: bigint): Uint8Array;
  add(left: Uint8Array, right: Uint8Array): Uint8Array;
  /** Always as wide as the field, leading zeros included. */
  toSecret(element: Uint8Array): Uint8Array;
}

const OUTSIDE_GROUP = 'A public key is not in the agreed group.';
// As wide as the widest curve. In a prime field, a longer private key is only slower.
const MAX_SCALAR_BYTES = 66;
// Drawing this many spare bytes makes the bias of the reduction negligible.
const SPARE_RANDOM_BYTES = 8;

function byteLength(number: bigint): number {
  return Math.ceil(bitLen(number) / 8);
}

export function curveGroup(curve: Curve): KeyGroup {
  const Point = pointsOf(curve);
  return {
    kind: 'ecdh',
    order: Point.Fn.ORDER,
    // Not Point.BASE, whose first use builds a table that takes Hermes seconds.
    generator: hexToBytes(`04${curve.gx}${curve.gy}`),
    validate(element) {
      try {
        return Point.fromBytes(element).toBytes(false);
      } catch (cause) {
        throw new ChipDataError(OUTSIDE_GROUP, { cause });
      }
    },
    multiply: (element, scalar) => Point.fromBytes(element).multiply(scalar).toBytes(false),
    add: (left, right) => Point.fromBytes(left).add(Point.fromBytes(right)).toBytes(false),
    toSecret: (element) => element.subarray(1, 1 + Point.Fp.BYTES),
  };
}

/** PKCS #3 parameters do not give the generator's order. */
export function primeGroup(prime: bigint, generator: bigint, order?: bigint): KeyGroup {
  return {
    kind: 'dh',
    order: order ?? prime - 1n,
    generator: numberToVarBytesBE(generator),
    validate(element) {
      const number = bytesToNumberBE(element);
      const isInField = number > 1n && number < prime - 1n;
      const isInGroup = isInField && (order === undefined || pow(number, order, prime) === 1n);
      if (!isInGroup) throw new ChipDataError(OUTSIDE_GROUP);
      return numberToVarBytesBE(number);
    },
    multiply: (element, scalar) => numberToVarBytesBE(pow(bytesToNumberBE(element), scalar, prime)),
    add: (left, right) =>
      numberToVarBytesBE((bytesToNumberBE(left) * bytesToNumberBE(right)) % prime),
    toSecret: (element) => numberToBytesBE(bytesToNumberBE(element), byteLength(prime)),
  };
}

/** The standardized domain parameters with this number (ICAO 9303-11 §9.5.1). */
export function findKeyGroup(parameterId: number): KeyGroup | undefined {
  const curve = domainParameters.curves.find(({ id }) => id === parameterId);
  if (curve) return curveGroup(curve);
  const field = domainParameters.primeGroups.find(({ id }) => id === parameterId);
  return field && primeGroup(hexToNumber(field.p), hexToNumber(field.g), hexToNumber(field.q));
}

/** A private key for one session. */
export async function randomScalar({ order }: KeyGroup, randomBytes: RandomBytes): Promise<bigint> {
  const length = Math.min(byteLength(order), MAX_SCALAR_BYTES) + SPARE_RANDOM_BYTES;
  return bytesToNumberBE(await randomBytes(length)) % order;
}
