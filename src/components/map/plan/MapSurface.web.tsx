import Crosshair from 'lucide-react-native/icons/crosshair';
import { useEffect, useEffectEvent, useRef, useState, type KeyboardEvent } from 'react';
import { View } from 'react-native';
import { AppText, Glyph } from '@/components/ui';
import { fromScreen, panBy, zoomBy, type Viewport } from '../viewport';
import type { MapSurfaceProps } from './MapSurface';

const KEY_STEP_PX = 24;
const KEY_MOVES: Record<string, (view: Viewport) => Viewport> = {
  ArrowLeft: (view) => panBy(view, KEY_STEP_PX, 0),
  ArrowRight: (view) => panBy(view, -KEY_STEP_PX, 0),
  ArrowUp: (view) => panBy(view, 0, KEY_STEP_PX),
  ArrowDown: (view) => panBy(view, 0, -KEY_STEP_PX),
  '+': (view) => zoomBy(view, 1.5),
  '=': (view) => zoomBy(view, 1.5),
  '-': (view) => zoomBy(view, 1 / 1.5),
};
const WHEEL_PX_TO_DOUBLE = 300;
/** A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps. */
const PINCH_PX_TO_DOUBLE = 80;

/** Adds the wheel and the keyboard, with which Enter taps whatever is under a crosshair. */
export function MapSurface({ camera, size, description, onTap, children }: MapSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);
  const [byKeyboard, setByKeyboard] = useState(false);

  const onWheel = useEffectEvent((event: WheelEvent, box: DOMRect) => {
    event.preventDefault();
    const pointer = { x: event.clientX - box.left, y: event.clientY - box.top };
    const factor = 2 ** (-event.deltaY / (event.ctrlKey ? PINCH_PX_TO_DOUBLE : WHEEL_PX_TO_DOUBLE));
    camera.steer((view) => zoomBy(view, factor, fromScreen(pointer, view, size)));
  });
  useEffect(() => {
    const element = surface.current!;
    const listener = (event: WheelEvent): void => onWheel(event, element.getBoundingClientRect());
    // React's own wheel listener is passive, and could not stop the page from scrolling too.
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);

  function onKeyDown(event: KeyboardEvent): void {
    const move = KEY_MOVES[event.key];
    if (event.ctrlKey || event.metaKey || event.altKey || (!move && event.key !== 'Enter')) return;
    event.preventDefault();
    setByKeyboard(true);
    if (move) camera.steer(move);
    else onTap(camera.view);
  }

  return (
    <div
      ref={surface}
      role="application"
      aria-label={description}
      data-testid="map"
      tabIndex={0}
      onKeyDown={onKeyDown}
      onFocus={(event) => setByKeyboard(event.target.matches(':focus-visible'))}
      onBlur={() => setByKeyboard(false)}
      style={{ display: 'flex', flex: 1, cursor: 'crosshair' }}
    >
      {children}
      {byKeyboard && (
        <View className="pointer-events-none absolute inset-0 items-center justify-center border-2 border-link">
          <Glyph icon={Crosshair} tone="ink" size={28} />
          <AppText variant="caption" tone="soft" className="absolute bottom-8 bg-surface px-2">
            Arrows move, + and − zoom, Enter picks
          </AppText>
        </View>
      )}
    </div>
  );
}
