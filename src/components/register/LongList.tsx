import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { FlatListProps } from 'react-native';

/** A list that keeps its place would hide an asset that has just failed above its first row. */
const FOLLOW_THE_DATA = { disabled: true };

export interface LongListHandle {
  scrollToOffset(to: { offset: number; animated: boolean }): void;
}

type SharedProps = 'ListHeaderComponent' | 'ListEmptyComponent' | 'onScroll' | 'contentContainerStyle';

export interface LongListProps<Item> extends Pick<FlatListProps<Item>, SharedProps> {
  ref: Ref<LongListHandle>;
  data: readonly Item[];
  renderItem: (row: { item: Item }) => ReactElement;
}

export function LongList<Item extends { id: string }>({ ref, ...props }: LongListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => ({ scrollToOffset: (to) => list.current?.scrollToOffset(to) }), []);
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
