import { isLinkLost } from '@/lib/services/chipTransport';

import type { ChipAccess } from '../access/accessKey';
import { type AccessProtocol, gainAccess, type OpenChip } from '../access/gainAccess';
import type { MappingProof } from '../access/pace';
import type { RandomBytes } from '../crypto/random';
import { CHIP_FILES, type ChipFile } from '../files/chipFiles';
import { type Command, type Response, type Send, STATUS } from '../messaging/apdu';
import { SELECT_PASSPORT_APPLICATION, selectFile, selectMasterFile } from '../messaging/commands';
import type { SecureChannel } from '../messaging/SecureChannel';

interface SessionOptions {
  sendPlain: Send;
  reconnect(): Promise<void>;
  access: ChipAccess;
  randomBytes: RandomBytes;
}

const MAX_RECONNECTS_PER_COMMAND = 3;

/** A secure channel that mends itself: it reconnects, authenticates and selects again as needed. */
export class ChipSession {
  /** Set once PACE-CAM has opened the chip. */
  mappingProof: MappingProof | null = null;

  private readonly options: SessionOptions;
  private chip: OpenChip | null = null;
  private selectedFile: ChipFile | null = null;

  constructor(options: SessionOptions) {
    this.options = options;
  }

  open(): Promise<AccessProtocol> {
    return this.withOpenChip(async ({ protocol }) => protocol);
  }

  /** If `file` cannot be selected, the response is that refusal. */
  send(command: Command, file?: ChipFile): Promise<Response> {
    return this.withOpenChip(async ({ channel }) => {
      if (file && file !== this.selectedFile) {
        // The one protected file outside the passport application. It is always read last.
        if (file === CHIP_FILES.cardSecurity) await selectMasterFile(channel.send.bind(channel));
        const selection = await channel.send(selectFile(file.id));
        if (selection.status !== STATUS.ok) return selection;
        this.selectedFile = file;
      }
      return channel.send(command);
    });
  }

  /** For commands that belong together. If the link drops, `work` starts over. */
  inOneGo<T>(work: (channel: SecureChannel) => Promise<T>): Promise<T> {
    this.selectedFile = null;
    return this.withOpenChip(({ channel }) => work(channel));
  }

  private async withOpenChip<T>(work: (chip: OpenChip) => Promise<T>): Promise<T> {
    for (let reconnects = 0; ; reconnects += 1) {
      try {
        return await work(await this.openChip());
      } catch (error) {
        if (!isLinkLost(error) || reconnects === MAX_RECONNECTS_PER_COMMAND) throw error;
        this.chip = null;
        await this.options.reconnect();
      }
    }
  }

  private async openChip(): Promise<OpenChip> {
    if (this.chip && !this.chip.channel.hasEnded) return this.chip;

    const { sendPlain, access, randomBytes } = this.options;
    // A chip that did keep its keys refuses the first plain command, so spend one on that.
    if (this.chip) await sendPlain(SELECT_PASSPORT_APPLICATION);
    this.selectedFile = null;
    this.chip = await gainAccess(sendPlain, access, randomBytes);
    this.mappingProof ??= this.chip.mappingProof;
    return this.chip;
  }
}
