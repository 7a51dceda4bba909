import { documentNoun, type TravelDocument } from '@/features/documents';
import { possessives, useHolders } from '@/features/holders';

/** "Maya’s passport" */
export function useDetailTitle(document: TravelDocument): string {
  const whose = possessives(useHolders());
  return `${whose(document)} ${documentNoun(document)}`;
}
