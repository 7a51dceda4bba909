import { bitLen, bytesToNumberBE, concatBytes, equalBytes } from '@noble/curves/utils.js';

import { AccessDeniedError } from './accessKey';
import type { PaceOffer } from './paceOffers';
import { ChipDataError, UnsupportedError } from '../ber/errors';
import { descend, expectTag, readBer } from '../ber/readBer';
import { TAG } from '../ber/tags';
import { writeBer } from '../ber/writeBer';
import type { KeyGroup } from '../crypto/keyAgreement';
import { deriveKey, deriveKeys, type Keys } from '../crypto/keyDerivation';
import type { RandomBytes } from '../crypto/random';
import {
  type Command,
  MAX_EXTENDED_LENGTH,
  MAX_SHORT_LENGTH,
  type Send,
  STATUS,
} from '../messaging/apdu';
import { SecureChannel } from '../messaging/SecureChannel';

interface Step {
  readerTag?: number;
  chipTag: number;
}

/** The four GENERAL AUTHENTICATE exchanges (ICAO 9303-11 §4.4.5). */
export const PACE_STEPS = {
  nonce: { chipTag: 0x80 },
  mapping: { readerTag: 0x81, chipTag: 0x82 },
  agreement: { readerTag: 0x83, chipTag: 0x84 },
  token: { readerTag: 0x85, chipTag: 0x86 },
} satisfies Record<string, Step>;

export const PACE_TAG = { protocol: 0x80, password: 0x83, parameterId: 0x84, step: 0x7c };

const SET_AUTHENTICATION_TEMPLATE: Command['header'] = [0x00, 0x22, 0xc1, 0xa4];
const GENERAL_AUTHENTICATE = 0x86;
const CHAINED_CLASS = 0x10;
const MRZ_PASSWORD = Uint8Array.of(0x01);
const PUBLIC_KEY_TAG = 0x7f49;
const ELEMENT_TAGS = { dh: 0x84, ecdh: 0x86 };
// Drawing this many spare bytes makes the bias of the reduction negligible.
const SPARE_RANDOM_BYTES = 8;

/** MSE:Set AT. Gives the first offer that the chip agrees to. */
async function agreeOnOffer(send: Send, offers: PaceOffer[]): Promise<PaceOffer> {
  for (const offer of offers) {
    const short = concatBytes(
      writeBer(PACE_TAG.protocol, offer.protocol),
      writeBer(PACE_TAG.password, MRZ_PASSWORD),
    );
    const parameterId = writeBer(PACE_TAG.parameterId, Uint8Array.of(offer.parameterId));
    const full = concatBytes(short, parameterId);
    // The parameters need naming only among several offers, yet some chips always want them.
    for (const data of offers.length > 1 ? [full, short] : [short, full]) {
      const { status } = await send({ header: SET_AUTHENTICATION_TEMPLATE, data });
      if (status === STATUS.ok) return offer;
    }
  }
  throw new UnsupportedError('The chip refused each kind of PACE that it offers.');
}

async function exchange(send: Send, step: Step, value?: Uint8Array): Promise<Uint8Array> {
  const objects = step.readerTag && value ? [writeBer(step.readerTag, value)] : [];
  const data = writeBer(PACE_TAG.step, ...objects);
  const response = await send({
    header: [step === PACE_STEPS.token ? 0x00 : CHAINED_CLASS, GENERAL_AUTHENTICATE, 0x00, 0x00],
    data,
    expectedLength: data.length < MAX_SHORT_LENGTH ? MAX_SHORT_LENGTH : MAX_EXTENDED_LENGTH,
  });
  if (response.status !== STATUS.ok) throw new AccessDeniedError(response.status);
  return descend(expectTag(readBer(response.data), PACE_TAG.step), step.chipTag).value;
}

async function randomScalar({ order }: KeyGroup, randomBytes: RandomBytes): Promise<bigint> {
  const length = Math.ceil(bitLen(order) / 8) + SPARE_RANDOM_BYTES;
  return bytesToNumberBE(await randomBytes(length)) % order;
}

/** Generic mapping (§4.4.3.3.1): a generator that only those who know the nonce can find. */
export function mapGenerator(group: KeyGroup, nonce: Uint8Array, shared: Uint8Array): Uint8Array {
  const scalar = bytesToNumberBE(nonce) % group.order;
  if (scalar === 0n) throw new ChipDataError("The chip's nonce is zero.");
  return group.add(group.multiply(group.generator, scalar), shared);
}

/** The authentication token (§4.4.3.4), which each side computes over the other's public key. */
export function paceToken(offer: PaceOffer, keys: Keys, publicKey: Uint8Array): Uint8Array {
  const protocol = writeBer(TAG.oid, offer.protocol);
  const element = writeBer(ELEMENT_TAGS[offer.group.kind], publicKey);
  return offer.suite.tokenMac(keys.mac, writeBer(PUBLIC_KEY_TAG, protocol, element));
}

/** Password Authenticated Connection Establishment (ICAO 9303-11 §4.4). */
export async function performPace(
  send: Send,
  offers: PaceOffer[],
  accessKey: Uint8Array,
  randomBytes: RandomBytes,
): Promise<SecureChannel> {
  const offer = await agreeOnOffer(send, offers);
  const { group, suite } = offer;

  async function exchangeKeys(
    step: Step,
    generator: Uint8Array,
  ): Promise<Record<'readerKey' | 'chipKey' | 'shared', Uint8Array>> {
    const privateKey = await randomScalar(group, randomBytes);
    const readerKey = group.multiply(generator, privateKey);
    const chipKey = group.validate(await exchange(send, step, readerKey));
    if (equalBytes(chipKey, readerKey)) throw new ChipDataError('The chip echoed our public key.');
    return { readerKey, chipKey, shared: group.multiply(chipKey, privateKey) };
  }

  const encryptedNonce = await exchange(send, PACE_STEPS.nonce);
  const nonce = suite.decrypt(deriveKey(suite, accessKey, 'password'), encryptedNonce);
  const mapping = await exchangeKeys(PACE_STEPS.mapping, group.generator);
  const generator = mapGenerator(group, nonce, mapping.shared);
  const { readerKey, chipKey, shared } = await exchangeKeys(PACE_STEPS.agreement, generator);
  const keys = deriveKeys(suite, group.toSecret(shared));

  const chipToken = await exchange(send, PACE_STEPS.token, paceToken(offer, keys, chipKey));
  if (!equalBytes(chipToken, paceToken(offer, keys, readerKey))) {
    throw new AccessDeniedError(STATUS.authenticationFailed);
  }
  return new SecureChannel(send, keys);
}
