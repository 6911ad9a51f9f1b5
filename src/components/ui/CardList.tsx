import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface CardListProps<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  empty: ReactElement;
}

const PADDING = { paddingHorizontal: 16, paddingTop: 8, paddingBottom: 16 };
/** New records go on top, and must come into sight there. */
const FROM_THE_TOP = { disabled: true };

/** Cards for a list that grows over the years. Only those in sight are drawn. */
export function CardList<Item extends { id: string }>({ items, renderRow, empty }: CardListProps<Item>) {
  if (items.length === 0) return empty;
  return (
    <FlashList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View className="pb-2">{renderRow(item)}</View>}
      contentContainerStyle={PADDING}
      maintainVisibleContentPosition={FROM_THE_TOP}
    />
  );
}
