import { type ReactNode, useDeferredValue, useState } from 'react';

import { strings } from '../../strings';
import { Button } from '../basics/Button';

interface PagedProps<Item> {
  items: Item[];
  pageSize?: number;
  /** The list runs at least to this item, such as the one that is chosen. */
  reachesIndex?: number;
  children(shown: Item[]): ReactNode;
}

/** The start of a list that may run to thousands, with a button for more. */
export function Paged<Item>({
  items,
  pageSize = 20,
  reachesIndex = 0,
  children,
}: PagedProps<Item>): ReactNode {
  const [askedCount, setAskedCount] = useState(pageSize);
  const shownCount = Math.max(askedCount, reachesIndex + 1);
  // A third of a page is drawn first, so that the screen opens sooner.
  const drawnCount = useDeferredValue(shownCount, Math.ceil(pageSize / 3));
  return (
    <>
      {children(items.slice(0, drawnCount))}
      {items.length > shownCount && (
        <Button
          label={strings.showMore}
          variant="outline"
          onPress={() => setAskedCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
