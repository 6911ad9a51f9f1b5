import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** Makes a hook that says whether its caller is the last one mounted. The `root` lies under all the others. */
export function createLayerStack(): (root?: boolean) => boolean {
  const useOpenLayers = create<{ ids: string[] }>(() => ({ ids: [] }));
  return function useIsUppermost(root) {
    const id = useId();
    useEffect(() => {
      if (root) return;
      useOpenLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
      return () => useOpenLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    }, [id, root]);
    return useOpenLayers(({ ids }) => (root ? ids.length === 0 : ids.at(-1) === id));
  };
}
