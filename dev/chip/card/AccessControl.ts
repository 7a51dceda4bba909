import { invert } from '@noble/curves/abstract/modular.js';
import {
  asciiToBytes,
  bytesToNumberBE,
  equalBytes,
  numberToVarBytesBE,
} from '@noble/curves/utils.js';
import { sha1 } from '@noble/hashes/legacy.js';

import { bacKeys, bacSession, openBacMessage, sealBacMessage } from '@/features/chip/access/bac';
import {
  mapGenerator,
  PACE_STEPS,
  PACE_TAG,
  paceToken,
  proofIv,
} from '@/features/chip/access/pace';
import type { PaceOffer } from '@/features/chip/access/paceOffers';
import { childrenOf, readBer } from '@/features/chip/ber/readBer';
import { writeBer } from '@/features/chip/ber/writeBer';
import { deriveKey, deriveKeys, type Keys } from '@/features/chip/crypto/keyDerivation';
import { pad } from '@/features/chip/crypto/padding';
import { type Response, STATUS } from '@/features/chip/messaging/apdu';
import { AUTHENTICATION_DATA_TAG } from '@/features/chip/messaging/commands';
import { SessionCipher } from '@/features/chip/messaging/SessionCipher';

import { mrzInformation } from '../files/mrz';
import { testAgreementKey } from '../issuer/keys';
import type { ChipBehaviour, SimulatedPassport } from '../types';
import { accept, readFields, REFUSAL, refuse, weakRandomBytes } from './commands';

/** Takes the reader's value for one step of PACE, and answers it. */
type PaceStep = (value: Uint8Array) => Response;

function answer(step: keyof typeof PACE_STEPS, value: Uint8Array, ...more: Uint8Array[]): Response {
  const object = writeBer(PACE_STEPS[step].chipTag, value);
  return accept(writeBer(AUTHENTICATION_DATA_TAG, object, ...more));
}

function privateKeyFor({ group }: PaceOffer): bigint {
  return bytesToNumberBE(weakRandomBytes(80)) % group.order;
}

/** The chip's side of BAC and PACE. */
export class AccessControl {
  /** Set once a reader has proved that it knows the MRZ. */
  session: SessionCipher | null = null;

  private readonly behaviour: ChipBehaviour;
  private readonly offers: PaceOffer[];
  private readonly accessKey: Uint8Array;
  private challenge: Uint8Array | null = null;
  private nextPaceStep: PaceStep | null = null;
  private mappingPrivateKey = 0n;

  constructor({ holder, behaviour }: SimulatedPassport, offers: PaceOffer[]) {
    const number = behaviour.wrongKey ? `${holder.number}9` : holder.number;
    this.behaviour = behaviour;
    this.offers = offers;
    this.accessKey = sha1(asciiToBytes(mrzInformation({ ...holder, number })));
  }

  getChallenge(): Response {
    this.challenge = weakRandomBytes(8);
    return accept(this.challenge);
  }

  externalAuthenticate(data: Uint8Array): Response {
    const nonce = this.challenge;
    this.challenge = null;
    if (this.behaviour.refusesBac || !nonce) return refuse(REFUSAL.conditionsNotMet);
    const documentKeys = bacKeys(this.accessKey);
    const reader = openBacMessage(documentKeys, data);
    if (!reader || !equalBytes(reader.echo, nonce)) return refuse(STATUS.authenticationFailed);

    const chip = { nonce, echo: reader.nonce, keyPart: weakRandomBytes(16) };
    const { keys, counter } = bacSession(chip, reader);
    this.session = new SessionCipher(keys, counter);
    return accept(sealBacMessage(documentKeys, chip));
  }

  setAuthenticationTemplate(data: Uint8Array): Response {
    const fields = readFields(data);
    const parameterId = fields.get(PACE_TAG.parameterId)?.[0];
    const mustBeNamed = this.behaviour.needsParameterId || this.offers.length > 1;
    if (mustBeNamed && parameterId === undefined) return refuse(REFUSAL.dataIncomplete);

    const offer = this.offers
      .filter((listed) => parameterId === undefined || listed.parameterId === parameterId)
      .find(({ protocol }) => String(protocol) === String(fields.get(PACE_TAG.protocol)));
    if (!offer) return refuse(REFUSAL.wrongData);
    this.nextPaceStep = () => this.sendNonce(offer);
    return accept();
  }

  generalAuthenticate(data: Uint8Array): Response {
    const step = this.nextPaceStep;
    this.nextPaceStep = null;
    const value = childrenOf(readBer(data)).at(0)?.value ?? new Uint8Array();
    return step ? step(value) : refuse(REFUSAL.conditionsNotMet);
  }

  private sendNonce(offer: PaceOffer): Response {
    const { suite } = offer;
    const nonce = weakRandomBytes(suite.keyLength > 16 ? 32 : 16);
    this.nextPaceStep = (readerKey) => this.mapNonce(offer, nonce, readerKey);
    return answer('nonce', suite.encrypt(deriveKey(suite, this.accessKey, 'password'), nonce));
  }

  private mapNonce(offer: PaceOffer, nonce: Uint8Array, readerKey: Uint8Array): Response {
    const { group } = offer;
    const privateKey = privateKeyFor(offer);
    this.mappingPrivateKey = privateKey;
    const generator = mapGenerator(group, nonce, group.multiply(readerKey, privateKey));
    this.nextPaceStep = (nextKey) => this.agreeOnKeys(offer, generator, nextKey);
    return answer('mapping', group.multiply(group.generator, privateKey));
  }

  private agreeOnKeys(offer: PaceOffer, generator: Uint8Array, readerKey: Uint8Array): Response {
    const { group, suite } = offer;
    let privateKey = privateKeyFor(offer);
    let shared = group.multiply(readerKey, privateKey);
    while (this.behaviour.secretStartsWithZero && group.toSecret(shared)[0] !== 0) {
      privateKey += 1n;
      shared = group.add(shared, readerKey);
    }
    const keys = deriveKeys(suite, group.toSecret(shared));
    const chipKey = group.multiply(generator, privateKey);

    this.nextPaceStep = (token) => {
      const isRight = equalBytes(token, paceToken(offer, keys, chipKey));
      if (!isRight) return refuse(STATUS.authenticationFailed);
      this.session = new SessionCipher(keys);
      const proof = offer.authenticatesChip ? [this.proveMapping(offer, keys)] : [];
      return answer('token', paceToken(offer, keys, readerKey), ...proof);
    };
    return answer('agreement', chipKey);
  }

  private proveMapping({ parameterId, group, suite }: PaceOffer, keys: Keys): Uint8Array {
    const { privateKey } = testAgreementKey(parameterId, this.behaviour.copied);
    const factor = (invert(privateKey, group.order) * this.mappingPrivateKey) % group.order;
    const padded = pad(numberToVarBytesBE(factor), suite.blockSize);
    return writeBer(PACE_TAG.proof, suite.encrypt(keys.encryption, padded, proofIv(keys)));
  }
}
