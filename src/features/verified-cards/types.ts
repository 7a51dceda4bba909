import type { ChipFacts } from '@/features/chip/headless';
import type { IsoInstant } from '@/lib/dates';

export type PaperName = 'ivory' | 'sage' | 'midnight';

export interface VerifiedCard {
  id: string;
  documentId: string;
  issuedAt: IsoInstant;
  payloadHash: string;
  /** What the chip's files said when the card was issued. */
  facts: ChipFacts;
  paper: PaperName;
  /** Set by the database when the verification is reset. Only issuing again clears it. */
  wasReset: boolean;
}

export type VoidReason =
  'lost' | 'replaced' | 'expired' | 'reset' | 'notProved' | 'hashDiffers' | 'issuerLost';

/** A card that has just been checked. */
export interface OpenCard extends VerifiedCard {
  voidReason: VoidReason | null;
  /** The sealed portrait. A void card has none, since nothing ties the kept one to it. */
  photoPath: string | null;
  /** The check that issuing the card again may add. */
  mayGain: 'issuer' | 'originalChip' | null;
}

export type Requirement = 'inUse' | 'unexpired' | 'pro' | 'verified';

/** The parts of a card that its holder may show or keep back. */
export interface Disclosure {
  photo: boolean;
  birthDate: boolean;
  fullNumber: boolean;
}
