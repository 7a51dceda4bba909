import type { ChipTransport } from '@/lib/services/chipTransport';

export function createChipFakes() {
  return { chipTransport: {} as ChipTransport };
}
