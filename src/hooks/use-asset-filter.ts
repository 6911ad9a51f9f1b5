import { useIsFocused, useNavigation, useRoute } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { deviceStorage } from '@/services/device/storage';
import { storageKeys } from '@/services/storage-keys';
import { filterFromParams, filterToParams, type AssetFilter, type FilterParams } from '@/utils/asset-filter';
import { useCircuit } from './use-circuit';

/** Setting a route's parameters redraws its navigators, so it waits for a pause in the typing and tapping. */
const ROUTE_DELAY_MS = 300;
const NO_PARAMS = '{}';

const toText = (filter: AssetFilter): string => JSON.stringify(filterToParams(filter));
const fromText = (text: string): AssetFilter => filterFromParams(JSON.parse(text));

export type ChangeFilter = (change: Partial<AssetFilter>) => void;

/**
 * The filter in the route or, where that names none, the one last used for this circuit. Null until that is read.
 * A search and a past day are not remembered: opening the circuit on last year's conditions would mislead.
 */
export function useAssetFilter(): [AssetFilter | null, ChangeFilter] {
  const { circuit, actor } = useCircuit();
  const storageKey = storageKeys(actor.userId).assetFilters + circuit.id;
  const navigation = useNavigation<{ setParams(params: FilterParams): void }>();
  // useLocalSearchParams would decode a second time, and turn a search for "%41" into one for "A".
  const linked = toText(filterFromParams(useRoute().params));
  const [filter, setFilter] = useState(linked === NO_PARAMS ? null : fromText(linked));
  const ownLink = useRef(linked);

  const isKnown = filter !== null;
  useEffect(() => {
    if (isKnown) return;
    void deviceStorage
      .read(storageKey)
      .then((text) => fromText(text ?? NO_PARAMS))
      .catch(() => fromText(NO_PARAMS))
      .then((remembered) => setFilter((chosen) => chosen ?? remembered));
  }, [isKnown, storageKey]);

  const lasting = filter && toText({ ...filter, q: '', asOf: null });
  useEffect(() => {
    // A full device costs only the memory of a filter, which is not worth a message.
    if (lasting) deviceStorage.write(storageKey, lasting).catch(() => undefined);
  }, [lasting, storageKey]);

  useEffect(() => {
    if (linked !== ownLink.current && linked !== NO_PARAMS) setFilter(fromText(linked));
    ownLink.current = linked;
  }, [linked]);

  // A covered route is left alone: a browser's Back would restore its old parameters, which would look like a link.
  const isShowing = useIsFocused();
  useEffect(() => {
    if (!filter || !isShowing) return;
    const wanted = toText(filterFromParams(filterToParams(filter)));
    if (wanted === linked) return;
    const timer = setTimeout(() => {
      ownLink.current = wanted;
      navigation.setParams(filterToParams(filter));
    }, ROUTE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [filter, isShowing, linked, navigation]);

  return [filter, useCallback((change) => setFilter((old) => old && { ...old, ...change }), [])];
}
