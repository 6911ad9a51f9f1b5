import type { LucideIcon } from 'lucide-react-native';
import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import MoveRight from 'lucide-react-native/icons/move-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText, Glyph, Tappable } from '@/components/ui';
import { SIZES } from '@/theme/tokens';
import type { Camera } from './use-camera';
import { describeLength, roundLength, zoomBy, type Viewport } from './viewport';

const LONGEST_SCALE_BAR_PX = 80;
const SMALL_PRINT = { fontSize: 11, lineHeight: 14 };

interface MapButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  active?: boolean;
}

/** A full-size target around a small disc, so that it hides little of the map. */
export function MapButton({ icon, label, onPress, active }: MapButtonProps) {
  return (
    <Tappable aria-label={label} onPress={onPress} className="w-target items-center justify-center">
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border border-edge ${active ? 'bg-accent' : 'bg-card'}`}
      >
        <Glyph icon={icon} tone={active ? 'onAccent' : 'ink'} size={18} />
      </View>
    </Tappable>
  );
}

interface MapControlsProps {
  camera: Camera;
  home: Viewport;
  /** Down the right edge, and not along the bottom one. */
  upright: boolean;
  /** North is to the right. */
  turned: boolean;
  /** Further buttons. */
  children?: ReactNode;
}

export function MapControls({ camera, home, upright, turned, children }: MapControlsProps) {
  const { view, goal, flyTo } = camera;
  const zoom = (factor: number) => () => flyTo(zoomBy(goal ?? view, factor));
  const barM = roundLength(LONGEST_SCALE_BAR_PX / view.pxPerM);
  const isHome =
    Math.abs(Math.log(view.pxPerM / home.pxPerM)) < 0.1 &&
    Math.hypot(view.x - home.x, view.y - home.y) * view.pxPerM < SIZES.target / 2;
  return (
    <>
      <View
        aria-hidden
        testID="map-scale"
        className="pointer-events-none absolute bottom-1 left-3 rounded-md bg-surface p-1"
      >
        <AppText variant="caption" tone="soft" allowFontScaling={false} style={SMALL_PRINT}>
          {describeLength(barM)}
        </AppText>
        <View className="h-1 border-x border-b border-muted" style={{ width: barM * view.pxPerM }} />
      </View>
      {turned && (
        <View
          accessible
          role="img"
          aria-label="North is to the right"
          className="pointer-events-none absolute left-3 top-1 flex-row items-center gap-0.5 rounded-md bg-surface p-1"
        >
          <AppText variant="tag" tone="soft" allowFontScaling={false} style={SMALL_PRINT}>
            N
          </AppText>
          <Glyph icon={MoveRight} size={14} />
        </View>
      )}
      <View className={`absolute bottom-0 right-1 ${upright ? '' : 'flex-row'}`}>
        {!isHome && (
          <MapButton icon={Maximize} label="Show the whole circuit" onPress={() => flyTo({ ...home })} />
        )}
        {children}
        <MapButton icon={Plus} label="Zoom in" onPress={zoom(2)} />
        <MapButton icon={Minus} label="Zoom out" onPress={zoom(0.5)} />
      </View>
    </>
  );
}
