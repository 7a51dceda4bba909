import { weierstrass, type WeierstrassPointCons } from '@noble/curves/abstract/weierstrass.js';
import { bytesToHex, hexToNumber } from '@noble/curves/utils.js';

import domainParameters from './domainParameters.json';
import { UnsupportedError } from '../ber/errors';
import { type BerNode, childrenOf, descend } from '../ber/readBer';
import { TAG } from '../ber/tags';
import { readOid } from '../ber/values';

/** A NIST or Brainpool curve, with its numbers in hex. All have cofactor 1. */
export type Curve = (typeof domainParameters.curves)[number];

export function pointsOf(curve: Curve): WeierstrassPointCons<bigint> {
  return weierstrass({
    p: hexToNumber(curve.p),
    a: hexToNumber(curve.a),
    b: hexToNumber(curve.b),
    Gx: hexToNumber(curve.gx),
    Gy: hexToNumber(curve.gy),
    n: hexToNumber(curve.n),
    h: 1n,
  });
}

function holdsNumber(node: BerNode, hex: string): boolean {
  return bytesToHex(node.value).replace(/^0+/, '') === hex.toLowerCase().replace(/^0+/, '');
}

function generatorForms({ gx, gy }: Curve): string[] {
  return [`04${gx}${gy}`, `${hexToNumber(gy) % 2n === 0n ? '02' : '03'}${gx}`];
}

// Every number must match: a known curve with another generator lets anyone claim a known key.
function findSpelledOutCurve(parameters: BerNode): Curve | undefined {
  const [, field, equation, generator, order, cofactor] = childrenOf(parameters, 5);
  const prime = descend(field, TAG.integer);
  const [a, b] = childrenOf(equation, 2);
  return domainParameters.curves.find(
    (curve) =>
      holdsNumber(prime, curve.p) &&
      holdsNumber(a, curve.a) &&
      holdsNumber(b, curve.b) &&
      generatorForms(curve).some((form) => holdsNumber(generator, form)) &&
      holdsNumber(order, curve.n) &&
      (!cofactor || holdsNumber(cofactor, '01')),
  );
}

/** A curve by name, or spelled out as ICAO 9303-12 asks of issuers (RFC 3279 §2.3.5). */
export function readCurve(parameters: BerNode): Curve {
  const curve =
    parameters.tag === TAG.oid
      ? domainParameters.curves.find(({ oid }) => oid === readOid(parameters))
      : findSpelledOutCurve(parameters);
  if (!curve) throw new UnsupportedError('The elliptic curve is not a known one.');
  return curve;
}
