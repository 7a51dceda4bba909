import { concatBytes, numberToVarBytesBE } from '@noble/curves/utils.js';

import { CHIP_AUTHENTICATION_OIDS, type ChipKey } from './securityInfos';
import type { ChipUnderCheck, CopyCheck } from './types';
import { readBer } from '../ber/readBer';
import { writeBer, writeOid } from '../ber/writeBer';
import { CIPHER_SUITES, type CipherName, protocolOid } from '../crypto/cipherSuites';
import { randomScalar } from '../crypto/keyAgreement';
import { deriveKeys } from '../crypto/keyDerivation';
import { CHIP_FILES } from '../files/chipFiles';
import { type Command, STATUS } from '../messaging/apdu';
import { AUTHENTICATION_DATA_TAG, generalAuthenticate, selectFile } from '../messaging/commands';
import { MAX_PROTECTED_LENGTH, type SecureChannel } from '../messaging/SecureChannel';

export const KEY_TAG = { protocol: 0x80, readerKey: 0x80, keyId: 0x84, templateKey: 0x91 };

const SET_KEY_AGREEMENT_TEMPLATE: Command['header'] = [0x00, 0x22, 0x41, 0xa6];
const SET_AUTHENTICATION_TEMPLATE: Command['header'] = [0x00, 0x22, 0x41, 0xa4];

function fitsShortApdu({ data }: Command): boolean {
  return (data?.length ?? 0) <= MAX_PROTECTED_LENGTH;
}

function inChainedParts(data: Uint8Array): Command[] {
  const commands: Command[] = [];
  for (let start = 0; start < data.length; start += MAX_PROTECTED_LENGTH) {
    const end = start + MAX_PROTECTED_LENGTH;
    commands.push(generalAuthenticate(data.subarray(start, end), { isLast: end >= data.length }));
  }
  return commands;
}

/** Each series of commands that may give a chip the reader's key (§6.2.4), the short ones first. */
function waysToSend(key: ChipKey, cipher: CipherName, readerKey: Uint8Array): Command[][] {
  const keyId = key.id === undefined ? [] : [writeBer(KEY_TAG.keyId, numberToVarBytesBE(key.id))];
  const oid = readBer(writeOid(protocolOid(CHIP_AUTHENTICATION_OIDS[key.group.kind], cipher)));
  const setKey: Command = {
    header: SET_KEY_AGREEMENT_TEMPLATE,
    data: concatBytes(writeBer(KEY_TAG.templateKey, readerKey), ...keyId),
  };
  const setProtocol: Command = {
    header: SET_AUTHENTICATION_TEMPLATE,
    data: concatBytes(writeBer(KEY_TAG.protocol, oid.value), ...keyId),
  };
  const data = writeBer(AUTHENTICATION_DATA_TAG, writeBer(KEY_TAG.readerKey, readerKey));
  const chained = [setProtocol, ...inChainedParts(data)];
  const whole = [setProtocol, generalAuthenticate(data, { isLast: true })];

  const unchained = cipher === 'tripleDes' ? [[setKey], whole] : [whole];
  return whole.every(fitsShortApdu) ? unchained : [chained, ...unchained];
}

/**
 * Chip Authentication (ICAO 9303-11 §6.2). Any chip can accept the reader's key. The proof is its
 * next answer, under session keys that only the holder of the private key can derive.
 */
export async function checkByKeyAgreement(
  { session, randomBytes, phoneHasExtendedLengths }: ChipUnderCheck,
  key: ChipKey,
  cipher: CipherName,
): Promise<CopyCheck> {
  const { group, element } = key;
  const privateKey = await randomScalar(group, randomBytes);
  const readerKey = group.multiply(group.generator, privateKey);
  const secret = group.toSecret(group.multiply(element, privateKey));
  const keys = deriveKeys(CIPHER_SUITES[cipher], secret);

  /** Null if the chip refuses the key in this form. */
  async function sendKey(channel: SecureChannel, commands: Command[]): Promise<CopyCheck | null> {
    for (const command of commands) {
      if (!phoneHasExtendedLengths && !fitsShortApdu(command)) return 'beyondPhone';
      if ((await channel.send(command)).status !== STATUS.ok) return null;
    }
    const hasKeys = await channel.switchKeys(keys, selectFile(CHIP_FILES.mrz.id));
    return hasKeys ? 'passed' : 'notProved';
  }

  for (const commands of waysToSend(key, cipher, readerKey)) {
    const outcome = await session.inOneGo((channel) => sendKey(channel, commands));
    if (outcome) return outcome;
  }
  return 'notProved';
}
