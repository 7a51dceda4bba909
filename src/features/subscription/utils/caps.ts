export const FREE_CAPS = {
  documents: 10,
  profiles: 1,
  standalonePlans: 1,
  planSteps: 5,
  planAttachments: 2,
};

export const ATTACHMENT_MEGABYTES = { free: 10, pro: 50 };

export type Cap = keyof typeof FREE_CAPS;

export type PaywallReason =
  | Cap
  | 'attachmentSize'
  | 'readOnly'
  | 'reminderTiming'
  | 'stayRules'
  | 'sharing'
  | 'keepChipRead'
  | 'verifiedCard';

/** A write that fails with this opens the Paywall. */
export class NeedsProError extends Error {
  readonly reason: PaywallReason;

  constructor(reason: PaywallReason) {
    super(`Needs Pro: ${reason}`);
    this.reason = reason;
  }
}

export function limitOf(cap: Cap, isPro: boolean): number {
  return isPro ? Infinity : FREE_CAPS[cap];
}

/** Whether one more fits beside `count` others. */
export function hasRoom(cap: Cap, count: number, isPro: boolean): boolean {
  return count < limitOf(cap, isPro);
}

/** Without Pro the oldest items, up to the cap, stay editable. The rest are kept as they are. */
export function isPastCap(
  cap: Cap,
  oldestFirst: { id: string }[],
  id: string,
  isPro: boolean,
): boolean {
  return oldestFirst.findIndex((item) => item.id === id) >= limitOf(cap, isPro);
}
