import { mayManage, positionOf, type Asset } from '@racetrack/domain';
import { useIsFocused, useRouter } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { memo, useCallback, useEffect, useMemo, useState } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { AppButton, showToast } from '@/components/ui';
import { useCircuit } from '@/hooks/use-circuit';
import { useMyPosition } from '@/hooks/use-location';
import { usePlaces } from '@/hooks/use-places';
import { CircuitMap } from './CircuitMap';
import { LapStrip } from './LapStrip';
import type { MapFocus, MapTap } from './map-types';
import { MapButton } from './MapControls';
import { PinChooser } from './PinChooser';
import { PinPreview } from './PinPreview';

interface AssetMapProps {
  assets: readonly Asset[];
  style?: StyleProp<ViewStyle>;
}

/** Some assets on the map and along the lap strip. A pin opens a preview, and stacked pins a chooser. */
export const AssetMap = memo(function AssetMap({ assets, style }: AssetMapProps) {
  const router = useRouter();
  const { circuit, actor, paths } = useCircuit();
  const places = usePlaces();
  const [focus, setFocus] = useState<MapFocus | null>(null);
  const [stack, setStack] = useState<MapTap<Asset> | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [showingMe, setShowingMe] = useState<'no' | 'searching' | 'found'>('no');
  const { fix, problem } = useMyPosition(useIsFocused() && showingMe !== 'no');

  // Looked up afresh, so that the preview follows a colleague's change, and closes when a filter drops it.
  const selected = useMemo(
    () => (selectedId ? assets.find(({ id }) => id === selectedId) : undefined),
    [assets, selectedId],
  );
  const zoomToRange = useCallback((range: { startM: number; endM: number }) => setFocus({ range }), []);

  if (showingMe === 'searching' && (fix || problem)) {
    setShowingMe(fix ? 'found' : 'no');
    if (fix) setFocus({ position: fix });
  }
  useEffect(() => void (problem && showToast(problem, { failed: true })), [problem]);

  function onTap(tap: MapTap<Asset>): void {
    setStack(tap.pins.length > 1 ? tap : null);
    setSelectedId(tap.pins.length === 1 ? tap.pins[0]!.id : null);
  }

  function open(asset: Asset): void {
    setStack(null);
    setSelectedId(asset.id);
    router.push(paths.asset(asset.id));
  }

  return (
    <View className="bg-surface" style={style}>
      <CircuitMap
        label="Map of assets"
        style={{ flex: 1 }}
        pins={assets}
        me={fix}
        selected={selected && positionOf(selected)}
        focus={focus}
        onTap={onTap}
        buttons={
          <MapButton
            icon={LocateFixed}
            label={showingMe === 'no' ? 'Show my position' : 'Hide my position'}
            active={showingMe !== 'no'}
            onPress={() => setShowingMe(showingMe === 'no' ? 'searching' : 'no')}
          />
        }
        whenUnknown={
          mayManage(actor) && (
            <AppButton kind="text" label="Load the outline" onPress={() => router.push(paths.outline)} />
          )
        }
      />
      {circuit.outline && (
        <LapStrip assets={assets} places={places} lengthM={circuit.lengthM} onPick={zoomToRange} />
      )}
      {selected && (
        <PinPreview
          asset={selected}
          places={places}
          onOpen={() => open(selected)}
          onClose={() => setSelectedId(null)}
        />
      )}
      {stack && (
        <PinChooser
          assets={stack.pins}
          places={places}
          onPick={open}
          onZoom={() => {
            setFocus({ position: positionOf(stack.pins[0]!) ?? stack.position });
            setStack(null);
          }}
          onClose={() => setStack(null)}
        />
      )}
    </View>
  );
});
