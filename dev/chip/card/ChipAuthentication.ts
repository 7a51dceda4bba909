import { bytesToNumberBE, concatBytes } from '@noble/curves/utils.js';

import { descend, readBer } from '@/features/chip/ber/readBer';
import { writeBer } from '@/features/chip/ber/writeBer';
import { KEY_TAG } from '@/features/chip/copyCheck/chipAuthentication';
import { CIPHER_NAMES, CIPHER_SUITES } from '@/features/chip/crypto/cipherSuites';
import { deriveKeys } from '@/features/chip/crypto/keyDerivation';
import type { Response } from '@/features/chip/messaging/apdu';
import { AUTHENTICATION_DATA_TAG } from '@/features/chip/messaging/commands';
import { SessionCipher } from '@/features/chip/messaging/SessionCipher';

import { AGREEMENT_KEY } from '../issuer/keys';
import type { ChipBehaviour, KeyAgreementOffer } from '../types';
import { accept, type Fields, readFields, REFUSAL, refuse, weakRandomBytes } from './commands';

/** The chip's side of Chip Authentication. */
export class ChipAuthentication {
  private readonly behaviour: ChipBehaviour;
  private readonly startSession: (session: SessionCipher) => void;
  private chosen: KeyAgreementOffer | undefined;
  private chainedData: Uint8Array = new Uint8Array();

  constructor(behaviour: ChipBehaviour, startSession: (session: SessionCipher) => void) {
    this.behaviour = behaviour;
    this.startSession = startSession;
  }

  setKeyAgreementTemplate(data: Uint8Array): Response {
    const fields = readFields(data);
    const offer = this.findOffer(fields);
    const readerKey = fields.get(KEY_TAG.templateKey);
    if (offer?.cipher !== 'tripleDes' || !readerKey) return refuse(REFUSAL.wrongData);
    if (offer.takesOnly === 'generalAuthenticate') return refuse(REFUSAL.conditionsNotMet);
    this.agree(offer, readerKey);
    return accept();
  }

  setAuthenticationTemplate(data: Uint8Array): Response {
    const fields = readFields(data);
    const offer = this.findOffer(fields);
    const cipherNumber = fields.get(KEY_TAG.protocol)?.at(-1) ?? 0;
    if (!offer || offer.cipher !== CIPHER_NAMES[cipherNumber - 1]) return refuse(REFUSAL.wrongData);
    if (offer.takesOnly === 'keyAgreementTemplate') return refuse(REFUSAL.conditionsNotMet);
    this.chosen = offer;
    this.chainedData = new Uint8Array();
    return accept();
  }

  generalAuthenticate(data: Uint8Array, isLast: boolean): Response {
    if (!this.chosen) return refuse(REFUSAL.conditionsNotMet);
    this.chainedData = concatBytes(this.chainedData, data);
    if (!isLast) return accept();
    this.agree(this.chosen, descend(readBer(this.chainedData), KEY_TAG.readerKey).value);
    return accept(writeBer(AUTHENTICATION_DATA_TAG));
  }

  private findOffer(fields: Fields): KeyAgreementOffer | undefined {
    const named = fields.get(KEY_TAG.keyId);
    const keyId = named && Number(bytesToNumberBE(named));
    return this.behaviour.keyAgreement?.find((offer) => offer.keyId === keyId && !offer.isLocked);
  }

  private agree({ key = AGREEMENT_KEY, cipher }: KeyAgreementOffer, readerKey: Uint8Array): void {
    const secret = this.behaviour.copied ? weakRandomBytes(32) : key.agree(readerKey);
    this.startSession(new SessionCipher(deriveKeys(CIPHER_SUITES[cipher], secret)));
  }
}
