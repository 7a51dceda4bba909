import type { Sql } from '@/lib/database';
import type { ChipTransport } from '@/lib/services/chipTransport';
import type { DevSection } from '../../panel/devSection';

export function createPreviewChip(_: Sql): ChipTransport {
  return {} as ChipTransport;
}

export const chipSection: DevSection = { title: 'chip', actions: {} };
