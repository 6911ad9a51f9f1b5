import type { Asset } from '@racetrack/domain';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Null while taps open assets. It outlasts a change of filter, so several searches can add to it. */
  ids: ReadonlySet<string> | null;
  toggle: (asset: Asset) => void;
  replace: (ids: ReadonlySet<string> | null) => void;
}

export function useSelection(allowed: boolean): Selection {
  const [ids, replace] = useState<ReadonlySet<string> | null>(null);
  if (ids && !allowed) replace(null);

  const toggle = useCallback(({ id }: Asset) => {
    replace((old) => {
      const next = new Set(old);
      if (!next.delete(id)) next.add(id);
      return next;
    });
  }, []);

  const isSelecting = ids !== null;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        replace(null);
        return true;
      });
      return () => backButton.remove();
    }, [isSelecting]),
  );

  return { ids, toggle, replace };
}
