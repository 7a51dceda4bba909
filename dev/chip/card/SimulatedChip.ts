import { bytesToHex, bytesToNumberBE } from '@noble/curves/utils.js';

import { type PaceOffer, readPaceOffers } from '@/features/chip/access/paceOffers';
import { readBer } from '@/features/chip/ber/readBer';
import { writeBer } from '@/features/chip/ber/writeBer';
import { CHIP_FILES } from '@/features/chip/files/chipFiles';
import { READ_BINARY } from '@/features/chip/files/FileReader';
import { type Response, STATUS } from '@/features/chip/messaging/apdu';
import { CHAINED_CLASS } from '@/features/chip/messaging/commands';
import { SECURE_CLASS_BITS } from '@/features/chip/messaging/SecureChannel';

import { writePassportFiles } from '../files/passportFiles';
import { writeCardAccess, writeCardSecurity } from '../files/securityInfos';
import { CHIP_KEY, COPIED_CHIP_KEY } from '../issuer/keys';
import type { SimulatedPassport } from '../types';
import { AccessControl } from './AccessControl';
import { ChipAuthentication } from './ChipAuthentication';
import {
  accept,
  decodeCommand,
  encodeResponse,
  type ReceivedCommand,
  REFUSAL,
  refuse,
  unwrapCommand,
  wrapResponse,
} from './commands';

const INSTRUCTION = {
  manageSecurity: 0x22,
  externalAuthenticate: 0x82,
  getChallenge: 0x84,
  generalAuthenticate: 0x86,
  internalAuthenticate: 0x88,
  select: 0xa4,
};
const COPY_CHECK_INSTRUCTIONS = [
  INSTRUCTION.manageSecurity,
  INSTRUCTION.generalAuthenticate,
  INSTRUCTION.internalAuthenticate,
];
const KEY_AGREEMENT_TEMPLATE = 0xa6;
const MASTER_FILE = '3f00';
const PASSPORT_APPLICATION = 'a0000002471001';
const DATA_GROUP_FILE_IDS = 0x0100;

/** A passport's chip: command APDUs in, response APDUs out. */
export class SimulatedChip {
  portraitBytesRead = 0;

  private readonly passport: SimulatedPassport;
  private readonly offers: PaceOffer[];
  private readonly masterFiles = new Map<number, Uint8Array>();
  private readonly applicationFiles = new Map<number, Uint8Array>();
  private readonly chipAuthentication: ChipAuthentication;
  private access: AccessControl;
  // As on an iPhone, the application is already selected when the reader gets the chip.
  private directory = this.applicationFiles;
  private selectedFileId = 0;

  constructor(passport: SimulatedPassport) {
    const { sod, dataGroups } = writePassportFiles(passport);
    this.applicationFiles.set(CHIP_FILES.sod.id, sod);
    for (const [group, bytes] of Object.entries(dataGroups)) {
      this.applicationFiles.set(DATA_GROUP_FILE_IDS + Number(group), bytes);
    }
    const cardAccess = writeCardAccess(passport.behaviour);
    if (cardAccess) this.masterFiles.set(CHIP_FILES.cardAccess.id, cardAccess);
    const cardSecurity = writeCardSecurity(passport);
    if (cardSecurity) this.masterFiles.set(CHIP_FILES.cardSecurity.id, cardSecurity);

    this.passport = passport;
    this.offers = cardAccess ? readPaceOffers(cardAccess) : [];
    this.access = new AccessControl(passport, this.offers);
    this.chipAuthentication = new ChipAuthentication(passport.behaviour, (session) => {
      this.access.session = session;
    });
  }

  /** What leaving the field does. */
  reset(): void {
    this.access = new AccessControl(this.passport, this.offers);
    this.directory = this.applicationFiles;
    this.selectedFileId = 0;
  }

  respond(bytes: Uint8Array): Uint8Array {
    const command = decodeCommand(bytes);
    const isProtected = (command.header[0] & SECURE_CLASS_BITS) !== 0;
    if (!isProtected) this.access.session = null;
    const response = isProtected ? this.executeProtected(command) : this.execute(command);
    const fits = response.data.length <= command.expectedLength;
    return encodeResponse(fits ? response : this.endSession(STATUS.wrongLength));
  }

  private endSession(status: number): Response {
    this.access.session = null;
    return refuse(status);
  }

  private executeProtected(wrapped: ReceivedCommand): Response {
    const { session } = this.access;
    const command = session && unwrapCommand(session, wrapped);
    if (!command) return this.endSession(STATUS.secureMessagingIncorrect);
    const response = this.answerCopyCheck(command) ?? this.execute(command);
    return this.access.session ? wrapResponse(session, command.header[1], response) : response;
  }

  /** Null for a command that is no part of Active or Chip Authentication. */
  private answerCopyCheck({ header, data }: ReceivedCommand): Response | null {
    const [classByte, instruction, , template] = header;
    if (!COPY_CHECK_INSTRUCTIONS.includes(instruction)) return null;
    if (this.passport.behaviour.refusesCopyCheck) return refuse(REFUSAL.unknownInstruction);

    if (instruction === INSTRUCTION.internalAuthenticate) return this.signChallenge(data);
    if (instruction === INSTRUCTION.generalAuthenticate) {
      return this.chipAuthentication.generalAuthenticate(data, !(classByte & CHAINED_CLASS));
    }
    return template === KEY_AGREEMENT_TEMPLATE
      ? this.chipAuthentication.setKeyAgreementTemplate(data)
      : this.chipAuthentication.setAuthenticationTemplate(data);
  }

  private execute({ header, data, expectedLength }: ReceivedCommand): Response {
    const [, instruction, parameter1, parameter2] = header;
    switch (instruction) {
      case INSTRUCTION.select:
        return this.select(bytesToHex(data));
      case READ_BINARY.even:
        if (parameter1 >= 0x80) return refuse(STATUS.fileNotFound);
        return this.read((parameter1 << 8) | parameter2, expectedLength);
      case READ_BINARY.odd:
        return this.readFar(Number(bytesToNumberBE(readBer(data).value)), expectedLength);
      case INSTRUCTION.getChallenge:
        return this.access.getChallenge();
      case INSTRUCTION.externalAuthenticate:
        return this.access.externalAuthenticate(data);
      case INSTRUCTION.manageSecurity:
        return this.access.setAuthenticationTemplate(data);
      case INSTRUCTION.generalAuthenticate:
        return this.access.generalAuthenticate(data);
      default:
        return refuse(REFUSAL.unknownInstruction);
    }
  }

  private select(name: string): Response {
    if (name === MASTER_FILE || name === PASSPORT_APPLICATION) {
      this.directory = name === MASTER_FILE ? this.masterFiles : this.applicationFiles;
      this.selectedFileId = 0;
      return accept();
    }
    const fileId = parseInt(name, 16);
    if (!this.directory.has(fileId)) return refuse(STATUS.fileNotFound);
    this.selectedFileId = fileId;
    return accept();
  }

  private read(offset: number, length: number): Response {
    const { readLimit, warnsAtEndOfFile } = this.passport.behaviour;
    const file = this.directory.get(this.selectedFileId);
    const isLocked = this.directory === this.applicationFiles && !this.access.session;
    if (!file || isLocked) return refuse(STATUS.notAllowed);
    if (offset >= file.length) return refuse(STATUS.wrongOffset);
    if (readLimit && length > readLimit.length) {
      return readLimit.bare ? this.endSession(readLimit.status) : refuse(readLimit.status);
    }

    const data = file.subarray(offset, offset + length);
    if (this.selectedFileId === CHIP_FILES.portrait.id) {
      this.portraitBytesRead += data.length;
    }
    const warns = data.length < length || (warnsAtEndOfFile && offset + length === file.length);
    return { data, status: warns ? STATUS.endOfFile : STATUS.ok };
  }

  private readFar(offset: number, expectedLength: number): Response {
    const wrapperLength = expectedLength >= 0x82 ? 3 : 2;
    const { data, status } = this.read(offset, expectedLength - wrapperLength);
    return { data: data.length > 0 ? writeBer(READ_BINARY.dataTag, data) : data, status };
  }

  private signChallenge(challenge: Uint8Array): Response {
    const { chipKey = CHIP_KEY, copied } = this.passport.behaviour;
    if (!chipKey) return refuse(REFUSAL.unknownInstruction);
    return accept((copied ? COPIED_CHIP_KEY : chipKey).sign(challenge));
  }
}
