import {
  ChipLinkError,
  type ChipTransport,
  type NfcAvailability,
} from '@/lib/services/chipTransport';

import type { SimulatedChip } from './card/SimulatedChip';
import type { ChipBehaviour, SimulatedPassport } from './types';

export interface SimulatedTransport extends ChipTransport {
  /** Every command APDU since the last `connect`. */
  commands: Uint8Array[];
  /** What iOS's sheet has been told to say. */
  messages: string[];
  /** NFC that is off is switched on by a visit to its settings. */
  setAvailability(availability: NfcAvailability): void;
}

const DROP_AT_PORTRAIT_BYTE = 5_000;
/** Looking for a chip takes as long as this many commands. */
const SEARCH_IN_COMMANDS = 40;

export function isExtendedApdu(command: Uint8Array): boolean {
  return command.length > 5 && command[4] === 0;
}

/**
 * A phone with a passport held to it. `presentPassport` is asked at each `connect`, so one transport
 * can serve any document. A delay of about 30 ms a command looks like a real read.
 */
export function createSimulatedTransport(
  presentPassport: () => SimulatedPassport | null | Promise<SimulatedPassport | null>,
  commandDelayMs: number = 0,
): SimulatedTransport {
  const commands: Uint8Array[] = [];
  const messages: string[] = [];
  let chip: SimulatedChip | undefined;
  let link: ChipBehaviour['link'];
  let availability: NfcAvailability = 'ready';
  let hasExtendedLengths = true;
  let isInField = false;
  let isClosed = true;

  async function pause(milliseconds: number): Promise<void> {
    if (milliseconds > 0) await new Promise((resolve) => setTimeout(resolve, milliseconds));
    if (isClosed) throw new ChipLinkError('cancelled');
  }

  async function search(): Promise<void> {
    for (let step = 0; step < SEARCH_IN_COMMANDS; step += 1) await pause(commandDelayMs);
  }

  return {
    commands,
    messages,
    availability: async () => availability,
    hasExtendedLengths: async () => hasExtendedLengths,

    showMessage(message) {
      messages.push(message);
    },

    setAvailability(next) {
      availability = next;
    },

    async openSettings() {
      availability = 'ready';
    },

    async connect(message) {
      messages.push(message);
      isClosed = false;
      commands.length = 0;
      const passport = await presentPassport();
      link = passport?.behaviour.link;
      hasExtendedLengths = !passport?.behaviour.phoneHasOnlyShortLengths;
      await search();
      if (!passport || link === 'absent') throw new ChipLinkError('notFound');
      // Loaded late, so that a transport that is never used costs nothing.
      const card = await import('./card/SimulatedChip');
      chip = new card.SimulatedChip(passport);
      isInField = true;
    },

    async transceive(command) {
      await pause(commandDelayMs);
      if (link && chip && chip.portraitBytesRead >= DROP_AT_PORTRAIT_BYTE) isInField = false;
      if (!chip || !isInField) throw new ChipLinkError('lost');
      if (isExtendedApdu(command) && !hasExtendedLengths) throw new ChipLinkError('lost');
      commands.push(command);
      return chip.respond(command);
    },

    async reconnect() {
      await search();
      if (link === 'dropsForGood') throw new ChipLinkError('lost');
      link = undefined;
      isInField = true;
      chip?.reset();
    },

    async close() {
      isClosed = true;
    },
  };
}
