import { useEffect, useEffectEvent, useRef } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { FLIGHT_MS, type RendererProps } from '../renderer';
import { FINGER_REACH_PX } from '../scene/markers';
import type { Camera } from '../use-camera';
import { fromScreen, panBy, toScreen, viewBetween, zoomBy, type ScreenPoint } from '../viewport';

/** A glove wobbles, so a touch that moves less than this is still a tap. */
const TAP_SLOP_PX = 8;
const SLOWEST_TAP_MS = 1500;
const GRAB_REACH_PX = FINGER_REACH_PX + 6;

/** Glides the camera to its goal. */
export function useFlight({ goal, view, report }: Camera): void {
  const currentView = useEffectEvent(() => view);
  useEffect(() => {
    if (!goal) return;
    const from = currentView();
    const startedAt = performance.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, (performance.now() - startedAt) / FLIGHT_MS);
      report(share < 1 ? viewBetween(from, goal, 1 - (1 - share) ** 3) : goal);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [goal, report]);
}

/** Tap, pan and pinch. A pan that begins on the chosen pin drags the pin. */
export function usePlanGestures({ camera, size, handle, onTap }: RendererProps): ComposedGesture {
  // From the finger to the pin's centre, kept so that the pin does not jump when it is picked up.
  const grip = useRef<ScreenPoint | null>(null);

  const tap = Gesture.Tap()
    .withTestId('map-tap')
    .runOnJS(true)
    .maxDistance(TAP_SLOP_PX)
    .maxDuration(SLOWEST_TAP_MS)
    .onEnd((touch, recognised) => {
      if (recognised) onTap(fromScreen(touch, camera.view, size));
    });

  /* eslint-disable react-hooks/refs -- The builder only stores its callbacks, which run on a touch. */
  const pan = Gesture.Pan()
    .withTestId('map-pan')
    .runOnJS(true)
    .minDistance(TAP_SLOP_PX)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const pin = handle && toScreen(handle.point, camera.view, size);
      const isOnPin = pin && Math.hypot(pin.x - x, pin.y - y) <= GRAB_REACH_PX;
      grip.current = isOnPin ? { x: pin.x - x, y: pin.y - y } : null;
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) grip.current = null;
      if (!grip.current) return camera.steer((view) => panBy(view, changeX, changeY));
      const pixel = {
        x: Math.max(0, Math.min(size.width, x + grip.current.x)),
        y: Math.max(0, Math.min(size.height, y + grip.current.y)),
      };
      handle?.onMove(fromScreen(pixel, camera.view, size));
    });
  /* eslint-enable react-hooks/refs */

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onChange(({ scaleChange, focalX: x, focalY: y }) =>
      camera.steer((view) => zoomBy(view, scaleChange, fromScreen({ x, y }, view, size))),
    );

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
