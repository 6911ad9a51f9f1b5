import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { ScrollViewProps } from 'react-native';

/** A list that keeps its place would hide an asset that has just failed above its first row. */
const FOLLOW_THE_DATA = { disabled: true };

export interface LongListHandle {
  scrollToTop(): void;
}

export interface LongListProps<Item> extends Pick<ScrollViewProps, 'onScroll' | 'contentContainerStyle'> {
  ref: Ref<LongListHandle>;
  data: readonly Item[];
  renderItem: (row: { item: Item }) => ReactElement;
  ListHeaderComponent?: ReactElement | null;
  ListEmptyComponent: ReactElement;
}

export function LongList<Item extends { id: string }>({ ref, ...props }: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToTop: () => list.current?.scrollToTop() }), []);
  return (
    <FlashList
      {...props}
      ref={list}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={FOLLOW_THE_DATA}
      keyboardShouldPersistTaps="handled"
    />
  );
}
