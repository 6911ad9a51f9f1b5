import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MapRoom, Share } from './use-map-room';

/** All in dp. */
const HANDLE_HEIGHT = 20;
const DRAG_SLOP = 10;
/** A drag this long reaches the next stop, however far off that is. */
const DECIDED_DRAG = 32;
const MAP_SHARE = 0.42;
const SHARES: Share[] = ['list', 'both', 'map'];

interface MapAndListProps {
  room: MapRoom;
  map: ReactNode;
  /** Fixed above the list. Dragging them moves the panel. */
  controls: ReactNode;
  list: ReactNode;
  /** Fixed under the list, where it takes no room from the map. */
  foot: ReactNode;
}

export function MapAndList({ room, map, controls, list, foot }: MapAndListProps) {
  const { sideBySide, share, height } = room;
  const [controlsHeight, setControlsHeight] = useState(0);
  const [dragged, setDragged] = useState(0);
  const stops: Record<Share, number> = {
    list: 0,
    both: Math.round(height * MAP_SHARE),
    map: height - controlsHeight,
  };
  const shown = Math.max(0, Math.min(stops.map, stops[share] + dragged));

  function settle(distance: number): void {
    const miss = (stop: Share): number => Math.abs(stops[stop] - stops[share] - distance);
    const ahead = SHARES.filter((stop) => (stops[stop] - stops[share]) * distance > 0);
    const [nearest] = ahead.sort((a, b) => miss(a) - miss(b));
    if (nearest && Math.abs(distance) >= DECIDED_DRAG) room.choose(nearest);
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .enabled(!sideBySide && !room.cramped)
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onUpdate(({ translationY }) => setDragged(translationY))
    .onEnd(({ translationY }) => settle(translationY))
    .onFinalize(() => setDragged(0));

  return (
    <View className={`flex-1 ${sideBySide ? 'flex-row' : ''}`} onLayout={room.onLayout}>
      {(sideBySide || shown > 0) && (
        <View className="overflow-hidden" style={sideBySide ? { flex: 1 } : { height: shown }}>
          {/* The map keeps its size during a drag, so that it is drawn again only once. */}
          <View style={sideBySide ? { flex: 1 } : { height: stops[share] || stops.both }}>{map}</View>
        </View>
      )}
      <View
        className={`overflow-hidden border-line bg-surface ${sideBySide ? 'w-1/2 max-w-md border-l border-t' : 'flex-1 rounded-t-sheet border-t'}`}
      >
        <GestureDetector gesture={drag} userSelect="auto">
          <View
            collapsable={false}
            onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
          >
            <View className="items-center justify-center" style={{ height: sideBySide ? 12 : HANDLE_HEIGHT }}>
              {!sideBySide && !room.cramped && <View className="h-1 w-10 rounded-full bg-edge" />}
            </View>
            {controls}
          </View>
        </GestureDetector>
        <View className="flex-1">{list}</View>
        {foot}
      </View>
    </View>
  );
}
