import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactNode } from 'react';
import { View, type LayoutChangeEvent, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Glyph } from '@/components/ui';
import { useSectors } from '@/hooks/use-sectors';
import type { MapLayers, MapPin } from './map-types';
import { MapFrame, type MapBehaviour } from './MapFrame';
import { useGround, type GroundOptions } from './use-ground';
import type { MapSize } from './viewport';

interface CircuitMapProps<Pin extends MapPin> extends MapLayers<Pin>, MapBehaviour<Pin>, GroundOptions {
  /** Must give the map a height, or a flex. */
  style?: StyleProp<ViewStyle>;
  /** Offered while the circuit has no outline, pin or centre. */
  whenUnknown?: ReactNode;
}

/** The open circuit's outline and sectors, with any layers over them. */
export function CircuitMap<Pin extends MapPin = MapPin>(props: CircuitMapProps<Pin>) {
  const { style, outline, around, whenUnknown, ...frame } = props;
  const sectors = useSectors();
  const laid = useGround({ outline, around: around ?? frame.selected }, frame);
  const [size, setSize] = useState<MapSize | null>(null);

  function measure({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A browser measures a screen that another covers as empty, and the map must be as it was on return.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height))
      setSize({ width, height });
  }

  return (
    <View testID="map-frame" className="overflow-hidden bg-surface" style={style} onLayout={measure}>
      {laid && size && (
        <MapFrame
          key={JSON.stringify([laid.ground.origin, laid.ground.turned])}
          {...frame}
          {...laid}
          sectors={sectors}
          size={size}
        />
      )}
      {!laid && (
        <View className="flex-1 items-center justify-center gap-1 p-3">
          <Glyph icon={MapIcon} tone="muted" size={28} />
          <AppText variant="caption" tone="soft" className="text-center">
            The map appears with the outline or the first pin.
          </AppText>
          {whenUnknown}
        </View>
      )}
    </View>
  );
}
