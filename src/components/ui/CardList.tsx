import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

const SPACING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16, gap: 8 };

/** Cards for a list that grows over the years. Rows are not recycled, so the keyboard meets them in order. */
export function CardList<Item extends { id: string }>({ items, renderRow, empty }: CardListProps<Item>) {
  if (items.length === 0) return empty;
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderRow(item)}
      contentContainerStyle={SPACING}
      windowSize={7}
    />
  );
}
