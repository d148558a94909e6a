import { useState, type ReactElement } from 'react';
import { Row } from './Row';
import { Section } from './Section';

const PAGE_SIZE = 20;

interface Props<Item> {
  title: string;
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  /** The row for when there are no items. */
  empty: ReactElement;
}

/** A section that is usually short but can have hundreds of rows, which come a page at a time. */
export function PagedSection<Item>({ title, items, renderItem, empty }: Props<Item>): ReactElement {
  const [count, setCount] = useState(PAGE_SIZE);
  return (
    <Section title={title}>
      {items.length === 0 && empty}
      {items.slice(0, count).map(renderItem)}
      {items.length > count && (
        <Row
          title="Show more"
          detail={`${count} of ${items.length} are shown`}
          tone="accent"
          trailing={null}
          onPress={() => setCount(count + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
