import { type ReactNode, useState } from 'react';

import { strings } from '../../strings';
import { Button } from '../basics/Button';

interface PagedProps<Item> {
  items: Item[];
  pageSize?: number;
  children(shown: Item[]): ReactNode;
}

/** The start of a list that may run to thousands, with a button for more. */
export function Paged<Item>({ items, pageSize = 20, children }: PagedProps<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(pageSize);
  return (
    <>
      {children(items.slice(0, shownCount))}
      {items.length > shownCount && (
        <Button
          label={strings.showMore}
          variant="outline"
          onPress={() => setShownCount(shownCount + pageSize)}
        />
      )}
    </>
  );
}
