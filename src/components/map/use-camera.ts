import { useCallback, useEffect, useState } from 'react';
import type { MapFocus } from './map-types';
import { traceStretch, type Ground } from './scene/ground';
import { fitPoints, fromScreen, isOnScreen, toScreen, type MapSize, type Viewport } from './viewport';

/** Enough to see a corner and tell its assets apart. */
const CLOSE_UP_SPAN_M = 120;
const SETTLE_MS = 100;
/** The plan is drawn this share of its size past each edge, so that a pan does not uncover a blank. */
export const OVERSCAN = 0.3;
const MOST_STRETCH = 1.4;

export interface Camera {
  /** Where the map is now, frame by frame. */
  view: Viewport;
  /** What the scene was last drawn for. It trails `view` during a gesture. */
  drawn: Viewport;
  /** Where a button or a focus has sent the map. The renderer takes it there. */
  goal: Viewport | null;
  flyTo(goal: Viewport): void;
  /** The renderer reports a frame of its flight. */
  report(view: Viewport): void;
  /** The user moves the map, which ends any flight. */
  steer(move: (view: Viewport) => Viewport): void;
}

function viewOf(focus: MapFocus, ground: Ground, size: MapSize, from: Viewport): Viewport {
  if ('range' in focus) {
    return ground.track ? fitPoints(traceStretch(ground, focus.range), size, CLOSE_UP_SPAN_M) : from;
  }
  const close = fitPoints([ground.plane.toPoint(focus.position)], size, focus.spanM ?? CLOSE_UP_SPAN_M);
  return focus.spanM ? close : { ...close, pxPerM: Math.max(close.pxPerM, from.pxPerM) };
}

function hasDrifted(drawn: Viewport, view: Viewport, size: MapSize): boolean {
  const marginPx = OVERSCAN * Math.min(size.width, size.height);
  const corners = [
    { x: 0, y: 0 },
    { x: size.width, y: size.height },
  ].map((corner) => toScreen(fromScreen(corner, view, size), drawn, size));
  return view.pxPerM / drawn.pxPerM > MOST_STRETCH || corners.some((at) => !isOnScreen(at, size, marginPx));
}

/** Until something moves it, the camera stays on `home`, and follows it as the window or the outline changes. */
export function useCamera(ground: Ground, size: MapSize, home: Viewport, focus?: MapFocus | null): Camera {
  const [moved, setMoved] = useState(() => (focus ? viewOf(focus, ground, size, home) : null));
  const [goal, setGoal] = useState<Viewport | null>(null);
  const view = moved ?? home;

  const [lastFocus, setLastFocus] = useState(focus);
  if (focus !== lastFocus) {
    setLastFocus(focus);
    if (focus) setGoal(viewOf(focus, ground, size, view));
  }

  const [drawn, setDrawn] = useState(view);
  if (drawn !== view && (!moved || hasDrifted(drawn, view, size))) setDrawn(view);
  useEffect(() => {
    const timer = setTimeout(() => setDrawn(view), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [view]);

  const steer = useCallback<Camera['steer']>(
    (move) => {
      setGoal(null);
      setMoved((current) => move(current ?? home));
    },
    [home],
  );
  return { view, drawn, goal, flyTo: setGoal, report: setMoved, steer };
}
