import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import type { LongListProps } from './LongList';

/** In dp. No row is lower, so this tells how many more than fill the window. */
const LEAST_ROW_HEIGHT = 80;
const ROWS_PER_STEP = 30;

/**
 * Draws a window's worth of rows, and more as the end comes near. FlashList does not suit a browser: on a covered
 * screen its rows measure zero, so it draws every one, and it recycles rows out of the keyboard's order.
 */
export function LongList<Item>({ ref, data, renderItem, ...props }: LongListProps<Item>) {
  const { height } = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const [furtherRows, setFurtherRows] = useState(0);
  const rows = Math.ceil(height / LEAST_ROW_HEIGHT) + furtherRows;
  useImperativeHandle(ref, () => ({
    scrollToTop() {
      scroller.current?.scrollTo({ y: 0, animated: false });
      setFurtherRows(0);
    },
  }));

  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={props.contentContainerStyle}
      scrollEventThrottle={32}
      onScroll={(event) => {
        const { contentOffset, contentSize, layoutMeasurement } = event.nativeEvent;
        const isNearEnd = contentSize.height - contentOffset.y < layoutMeasurement.height + height;
        if (isNearEnd && contentOffset.y > 0 && rows < data.length)
          setFurtherRows(furtherRows + ROWS_PER_STEP);
        props.onScroll?.(event);
      }}
    >
      {props.ListHeaderComponent}
      {data.length === 0 && props.ListEmptyComponent}
      {/* Keyed by position, a row is rewritten for a new filter, which costs far less than building another. */}
      {data.slice(0, rows).map((item, position) => (
        <Fragment key={position}>{renderItem({ item })}</Fragment>
      ))}
    </ScrollView>
  );
}
