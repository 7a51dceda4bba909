import { randomBytes } from 'node:crypto';

import { readChip } from '@/features/chip/reader/readChip';
import type { ChipReadResult, ReadChipOptions } from '@/features/chip/reader/types';
import type { ChipTransport } from '@/lib/services/chipTransport';
import { type ChipBehaviour, createSimulatedTransport, type Holder } from '@dev/chip';
import { writePassportFiles } from '@dev/chip/files/passportFiles';

export const HOLDER: Holder = {
  number: 'L898902C3',
  surname: 'ERIKSSON',
  givenNames: 'ANNA MARIA',
  nationality: 'SWE',
  issuingCountry: 'SWE',
  birthDate: '740812',
  expiryDate: '320415',
  sex: 'F',
};

export function filesOf(behaviour: ChipBehaviour = {}, details: Partial<Holder> = {}) {
  return writePassportFiles({ holder: { ...HOLDER, ...details }, behaviour });
}

export function transportFor(behaviour: ChipBehaviour = {}, details: Partial<Holder> = {}) {
  return createSimulatedTransport(() => ({ holder: { ...HOLDER, ...details }, behaviour }));
}

export function readThrough(
  transport: ChipTransport,
  options: Partial<ReadChipOptions> = {},
): Promise<ChipReadResult> {
  return readChip({
    transport,
    access: HOLDER,
    randomBytes: async (length) => new Uint8Array(randomBytes(length)),
    sheetText: { progress: ({ stage }) => stage, failure: (failure) => failure },
    ...options,
  });
}

export async function copyCheckOf(behaviour: ChipBehaviour) {
  const result = await readThrough(transportFor({ portrait: new Uint8Array(), ...behaviour }));
  if (!result.ok) throw new Error(result.detail);
  return result.copyCheck;
}

export function withByteChanged(bytes: Uint8Array, index: number): Uint8Array {
  const changed = new Uint8Array(bytes);
  changed[index] ^= 1;
  return changed;
}
