import { bytesToHex, hexToBytes } from '@noble/curves/utils.js';

import { plainChannel } from '@/features/chip/messaging/apdu';

/** A chip that gives a worked example's responses, and notes the commands in upper-case hex. */
export function replayChip(exchanges: { response: string }[]) {
  const commands: string[] = [];
  const send = plainChannel(async (command) => {
    commands.push(bytesToHex(command).toUpperCase());
    return hexToBytes(exchanges[commands.length - 1].response);
  });
  return { send, commands };
}

/** Gives a worked example's "random" numbers in turn. */
export function replayRandom(...numbers: string[]) {
  let next = 0;
  return async (length: number) => hexToBytes(numbers[next++].padStart(length * 2, '0'));
}
