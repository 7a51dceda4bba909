import type { IsoDate } from '@/lib/dates';

import type { TravelDocument } from '../types';

export type LifeFacts = Pick<
  TravelDocument,
  'expiryDate' | 'replacedById' | 'lostOn' | 'isElectronic' | 'passportId' | 'passportEndedOn'
>;

/** `passportEnded`: an electronic visa whose passport was lost or replaced. */
export type Ending = 'lost' | 'replaced' | 'passportEnded';

export interface DocumentLife {
  /** What took it out of use. Expiry alone does not. */
  ending: Ending | null;
  isInUse: boolean;
  /** Its own, or an electronic visa's passport's if that comes first. */
  expiryDate: IsoDate | null;
}

export function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

function endingOf(document: LifeFacts, passport?: LifeFacts): Ending | null {
  if (document.lostOn) return 'lost';
  if (document.replacedById) return 'replaced';
  return document.passportEndedOn || (passport && endingOf(passport)) ? 'passportEnded' : null;
}

function earlier(one: IsoDate | null, other: IsoDate | null = null): IsoDate | null {
  return one === null || (other !== null && other < one) ? other : one;
}

/** Whether a document is still in use, and when it really ends. `wallet` is `byId(documents)`. */
export function lifeOf(document: LifeFacts, wallet: ReadonlyMap<string, LifeFacts>): DocumentLife {
  const { isElectronic, passportId, expiryDate } = document;
  const passport = isElectronic && passportId ? wallet.get(passportId) : undefined;
  const ending = endingOf(document, passport);
  return { ending, isInUse: !ending, expiryDate: earlier(expiryDate, passport?.expiryDate) };
}
