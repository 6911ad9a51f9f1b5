import type { Ref } from 'react';
import { FlatList } from 'react-native';
import type { LongListProps } from './LongList';

/** Keyed by position, a row is rewritten for a new filter, which costs far less than building another. */
const positionOf = (_: unknown, index: number): string => String(index);

/**
 * FlashList does not suit a browser. On a covered screen its rows measure zero, so it draws every one of them,
 * and it recycles rows out of the order that the keyboard and a screen reader follow.
 */
export function LongList<Item>({ ref, ...props }: LongListProps<Item>) {
  return (
    <FlatList
      {...props}
      ref={ref as Ref<FlatList<Item>>}
      keyExtractor={positionOf}
      initialNumToRender={8}
      maxToRenderPerBatch={16}
      windowSize={3}
      scrollEventThrottle={32}
    />
  );
}
