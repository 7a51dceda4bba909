import { holderName } from '@/features/holders';

import type { TravelDocument } from '../types';
import { TYPE_ICONS } from './appearance';
import { documentTitle, identify } from './labels';

/** What a row shows to tell one document from another. */
export function documentRow(document: TravelDocument): {
  icon: string;
  title: string;
  subtitle: string;
} {
  return {
    icon: TYPE_ICONS[document.type],
    title: documentTitle(document),
    subtitle: `${holderName(document)}\n${identify(document)}`,
  };
}
