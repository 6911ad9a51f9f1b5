import {
  dayInZone,
  metresBetween,
  positionOf,
  type Asset,
  type AssetRegister,
  type LatLng,
} from '@racetrack/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useCircuit } from '@/hooks/use-circuit';
import { showAge, showDay, showMetres } from '@/utils/format';
import { AssetRow } from './AssetRow';
import { LongList, type LongListHandle } from './LongList';

interface AssetListProps {
  assets: readonly Asset[];
  register: AssetRegister;
  /** The list starts again from its top when this changes. */
  question: unknown;
  onPress: (asset: Asset) => void;
  onLongPress?: (asset: Asset) => void;
  role?: 'button' | 'checkbox' | 'radio';
  chosenIds?: ReadonlySet<string>;
  /** Rows say how far they are from here. */
  near?: LatLng | null;
  /** The register is a past one, where "3 days ago" would mislead. */
  past?: boolean;
  header?: ReactElement | null;
  empty: ReactElement;
  /** In dp, at each side. */
  inset?: number;
  onScrolled?: (offset: number) => void;
}

export function AssetList(props: AssetListProps) {
  const { assets, register, question, near, past, role = 'button', chosenIds, onScrolled } = props;
  const { timeZone } = useCircuit().circuit;
  const list = useRef<LongListHandle>(null);
  useEffect(() => list.current?.scrollToTop(), [question]);

  function lastCheckOf({ lastCheckedAt: at }: Asset): string {
    if (!at) return past ? 'not yet checked' : 'never checked';
    return `checked ${past ? showDay(dayInZone(at, timeZone)) : showAge(at, timeZone)}`;
  }

  function awayOf(asset: Asset): string | undefined {
    const position = positionOf(asset);
    return near && position ? `${showMetres(metresBetween(near, position))} away` : undefined;
  }

  return (
    <LongList
      ref={list}
      data={assets}
      renderItem={({ item }) => (
        <AssetRow
          asset={item}
          place={register.places.describe(item, { short: true })}
          openActions={register.openActions.get(item.id) ?? 0}
          lastCheck={lastCheckOf(item)}
          away={awayOf(item)}
          role={role}
          chosen={chosenIds?.has(item.id) ?? false}
          onPress={props.onPress}
          onLongPress={props.onLongPress}
        />
      )}
      ListHeaderComponent={props.header}
      ListEmptyComponent={props.empty}
      onScroll={({ nativeEvent }) => onScrolled?.(nativeEvent.contentOffset.y)}
      contentContainerStyle={{ paddingHorizontal: props.inset }}
    />
  );
}
