import type { TravelDocument } from '@/features/documents/pure';
import type { Services } from '@/lib/services';

export async function addSampleVisits(
  _services: Services,
  _documents: TravelDocument[],
): Promise<void> {}
