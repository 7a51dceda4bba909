import { type ReactNode, useState } from 'react';

import { Button } from '@/shared/components';

import { strings } from '../strings';

const PAGE_SIZE = 20;

interface PagedProps<Item> {
  items: Item[];
  children(shown: Item[]): ReactNode;
}

/** The start of a list that may run to thousands, with a button for more. */
export function Paged<Item>({ items, children }: PagedProps<Item>): ReactNode {
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  return (
    <>
      {children(items.slice(0, shownCount))}
      {items.length > shownCount && (
        <Button
          label={strings.showMore}
          variant="outline"
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
