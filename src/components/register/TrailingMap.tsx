import type { Asset } from '@racetrack/domain';
import { startTransition, useEffect, useState } from 'react';
import { AssetMap } from '@/components/map/AssetMap';

const FILL = { flex: 1 };

/**
 * Follows the list by a frame, because placing pins takes longer with every asset.
 * `useDeferredValue` would start on the pins at once, and hold up the list's paint.
 */
export function TrailingMap({ assets }: { assets: readonly Asset[] }) {
  const [shown, setShown] = useState(assets);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setShown(assets)));
    return () => cancelAnimationFrame(frame);
  }, [assets]);
  return <AssetMap assets={shown} style={FILL} />;
}
