import type { Asset } from '../records/types';
import { foldText, looseKey } from '../text';
import { inRanks } from './asset-order';
import { cachedBy, cachedByLatest } from './cache';

const searchKeys = cachedBy(({ code, notes }: Asset) => ({
  code: foldText(code),
  loose: looseKey(code),
  notes: notes && foldText(notes),
}));

/** Lower is better: that very code, that code loosely, codes that hold the text, then notes that do. */
export function searchRanker(q: string): (asset: Asset) => number | null {
  const [text, loose] = [foldText(q), looseKey(q)];
  // A number typed with its leading zeros is whole: TW-001 is not the start of TW-016.
  const isWholeNumber = /(^|\D)0\d+$/.test(text);
  const holdsLoosely = (key: string): boolean => {
    const at = loose ? key.indexOf(loose) : -1;
    return at >= 0 && !(isWholeNumber && /\d/.test(key.charAt(at + loose.length)));
  };
  return (asset) => {
    const keys = searchKeys(asset);
    if (keys.code === text) return 0;
    if (loose && keys.loose === loose) return 1;
    if (keys.code.includes(text) || holdsLoosely(keys.loose)) return 2;
    return keys.notes.includes(text) ? 3 : null;
  };
}

/** Does the first search's extra work now, so that its first keystroke is as quick as the rest. */
export function prepareSearch(assets: readonly Asset[]): void {
  for (const asset of assets) searchKeys(asset);
}

/** The matches, best first. */
export const searchAssets = cachedByLatest((assets: readonly Asset[], q: string): readonly Asset[] =>
  foldText(q) ? inRanks(assets, searchRanker(q)) : assets,
);
