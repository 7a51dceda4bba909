import { bytesToNumberBE, concatBytes, equalBytes } from '@noble/curves/utils.js';

import { AccessDeniedError } from './accessKey';
import type { PaceOffer } from './paceOffers';
import { ChipDataError, nullIfUnreadable, UnsupportedError } from '../ber/errors';
import { type BerNode, descend, expectTag, findChild, readBer } from '../ber/readBer';
import { TAG } from '../ber/tags';
import { writeBer } from '../ber/writeBer';
import { type KeyGroup, randomScalar } from '../crypto/keyAgreement';
import { deriveKey, deriveKeys, type Keys } from '../crypto/keyDerivation';
import { unpad } from '../crypto/padding';
import type { RandomBytes } from '../crypto/random';
import { type Command, type Send, STATUS } from '../messaging/apdu';
import { AUTHENTICATION_DATA_TAG, generalAuthenticate } from '../messaging/commands';
import { SecureChannel } from '../messaging/SecureChannel';

/** The chip's claim in PACE-CAM: its lasting public key, times `factor`, is its `mappingKey`. */
export interface MappingProof {
  group: KeyGroup;
  factor: bigint;
  mappingKey: Uint8Array;
}

export interface OpenChannel {
  channel: SecureChannel;
  mappingProof: MappingProof | null;
}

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

export const PACE_TAG = { protocol: 0x80, password: 0x83, parameterId: 0x84, proof: 0x8a };

const SET_AUTHENTICATION_TEMPLATE: Command['header'] = [0x00, 0x22, 0xc1, 0xa4];
const MRZ_PASSWORD = Uint8Array.of(0x01);
const PUBLIC_KEY_TAG = 0x7f49;
const ELEMENT_TAGS = { dh: 0x84, ecdh: 0x86 };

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

/** Gives all the data objects of the chip's answer. */
async function sendStep(send: Send, step: Step, value?: Uint8Array): Promise<BerNode> {
  const objects = step.readerTag && value ? [writeBer(step.readerTag, value)] : [];
  const data = writeBer(AUTHENTICATION_DATA_TAG, ...objects);
  const response = await send(generalAuthenticate(data, { isLast: step === PACE_STEPS.token }));
  if (response.status !== STATUS.ok) throw new AccessDeniedError(response.status);
  return expectTag(readBer(response.data), AUTHENTICATION_DATA_TAG);
}

async function exchange(send: Send, step: Step, value?: Uint8Array): Promise<Uint8Array> {
  return descend(await sendStep(send, step, value), step.chipTag).value;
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

/** PACE-CAM encrypts its proof as if the message counter were −1 (§4.4.3.5.3). */
export function proofIv({ suite, encryption }: Keys): Uint8Array | undefined {
  return suite.messageIv(encryption, new Uint8Array(suite.blockSize).fill(0xff));
}

function readProofFactor(answer: BerNode, keys: Keys): bigint | null {
  const proof = findChild(answer, PACE_TAG.proof);
  if (!proof) return null;
  return nullIfUnreadable(() =>
    bytesToNumberBE(unpad(keys.suite.decrypt(keys.encryption, proof.value, proofIv(keys)))),
  );
}

/** Password Authenticated Connection Establishment (ICAO 9303-11 §4.4). */
export async function performPace(
  send: Send,
  offers: PaceOffer[],
  accessKey: Uint8Array,
  randomBytes: RandomBytes,
): Promise<OpenChannel> {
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

  const answer = await sendStep(send, PACE_STEPS.token, paceToken(offer, keys, chipKey));
  const chipToken = descend(answer, PACE_STEPS.token.chipTag).value;
  if (!equalBytes(chipToken, paceToken(offer, keys, readerKey))) {
    throw new AccessDeniedError(STATUS.authenticationFailed);
  }

  const factor = offer.authenticatesChip ? readProofFactor(answer, keys) : null;
  return {
    channel: new SecureChannel(send, keys),
    mappingProof: factor === null ? null : { group, factor, mappingKey: mapping.chipKey },
  };
}
