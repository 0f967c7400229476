import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';

const PAGE_SIZE = 25;

interface PagedListProps<Item> {
  items: readonly Item[];
  /** The plural that the "Show more" button uses. */
  pluralLabel: string;
  /** Returns an element with a `key`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** Renders one page more on each request, so that the cost of opening Summary has an upper bound. */
export function PagedList<Item>({ items, pluralLabel, renderItem }: PagedListProps<Item>): ReactElement {
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={`Show more ${pluralLabel}`}
          tone="link"
          size="compact"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
