export type NfcAvailability = 'ready' | 'off' | 'missing';

export type ChipLinkFailure = 'notFound' | 'lost' | 'cancelled';

/** What `connect`, `transceive` and `reconnect` reject with. */
export class ChipLinkError extends Error {
  readonly failure: ChipLinkFailure;

  constructor(failure: ChipLinkFailure, cause?: unknown) {
    super(`The link to the chip failed: ${failure}.`, { cause });
    this.failure = failure;
  }
}

export function isLinkLost(error: unknown): boolean {
  return error instanceof ChipLinkError && error.failure === 'lost';
}

/** The radio link to a passport's chip. Messages appear on iOS's scanning sheet only. */
export interface ChipTransport {
  availability(): Promise<NfcAvailability>;
  /** Opens the system's NFC switch, for when `availability` is `off`. */
  openSettings(): Promise<void>;
  /** Waits a limited time for a chip. Call `close` afterwards, whatever happens. */
  connect(message: string): Promise<void>;
  /** Sends a command APDU. Gives the response's data followed by its two status bytes. */
  transceive(command: Uint8Array): Promise<Uint8Array>;
  /** Whether the phone can send extended APDUs, as long keys need. Ask once a chip is connected. */
  hasExtendedLengths(): Promise<boolean>;
  /** Waits for the chip to come back after the link was lost. The chip starts afresh. */
  reconnect(): Promise<void>;
  showMessage(message: string): void;
  /** Ends the session, as a failure if a message is given. A waiting `connect` is cancelled. */
  close(errorMessage?: string): Promise<void>;
}
