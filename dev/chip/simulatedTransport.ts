import { ChipLinkError, type ChipTransport } from '@/lib/services/chipTransport';

import { SimulatedChip } from './card/SimulatedChip';
import type { ChipBehaviour, SimulatedPassport } from './types';

export interface SimulatedTransport extends ChipTransport {
  /** Every command APDU since the last `connect`. */
  commands: Uint8Array[];
}

const DROP_AT_PORTRAIT_BYTE = 5_000;
/** Looking for a chip takes as long as this many commands. */
const SEARCH_IN_COMMANDS = 40;

/**
 * A phone with a passport held to it. `presentPassport` is asked at each `connect`, so one transport
 * can serve any document. A delay of about 30 ms a command looks like a real read.
 */
export function createSimulatedTransport(
  presentPassport: () => SimulatedPassport | Promise<SimulatedPassport>,
  commandDelayMs: number = 0,
): SimulatedTransport {
  const commands: Uint8Array[] = [];
  let chip: SimulatedChip | undefined;
  let link: ChipBehaviour['link'];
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
    availability: async () => 'ready',
    openSettings: async () => {},
    showMessage: () => {},

    async connect() {
      isClosed = false;
      commands.length = 0;
      const passport = await presentPassport();
      link = passport.behaviour.link;
      await search();
      if (link === 'absent') throw new ChipLinkError('notFound');
      chip = new SimulatedChip(passport);
      isInField = true;
    },

    async transceive(command) {
      await pause(commandDelayMs);
      if (link && chip && chip.portraitBytesRead >= DROP_AT_PORTRAIT_BYTE) isInField = false;
      if (!chip || !isInField) throw new ChipLinkError('lost');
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
