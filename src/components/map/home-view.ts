import type { PlanePoint } from '@racetrack/domain';
import { SIZES } from '@/theme/tokens';
import { fitPoints, panBy, type MapSize, type Viewport } from './viewport';

/** How much ground shows around a lone pin, or around the circuit's centre. */
const LEAST_SPAN_M = 300;
/** A row of buttons needs less than a target's height, since their discs are smaller. */
const BUTTON_ROW_PX = 40;

/** A rectangle of the plane, by its middle and half its sides in metres. */
export interface Area extends PlanePoint {
  halfWidthM: number;
  halfHeightM: number;
}

export interface Home {
  view: Viewport;
  /** The part of that view that no button covers. */
  clear: Area;
  /** The buttons run down the right edge, and not along the bottom one. */
  upright: boolean;
}

function fitBeside(extent: readonly PlanePoint[], size: MapSize, rightPx: number, belowPx: number): Home {
  const room = { width: size.width - rightPx, height: size.height - belowPx };
  const fitted = fitPoints(extent, room, LEAST_SPAN_M);
  const { x, y, pxPerM } = fitted;
  return {
    view: panBy(fitted, -rightPx / 2, -belowPx / 2),
    clear: { x, y, halfWidthM: room.width / 2 / pxPerM, halfHeightM: room.height / 2 / pxPerM },
    upright: rightPx > 0,
  };
}

/** The whole circuit, as large as it can be with no button over any of it, where one could hide a failed asset. */
export function findHome(extent: readonly PlanePoint[], size: MapSize, hasButtons: boolean): Home {
  if (!hasButtons || extent.length === 1) return fitBeside(extent, size, 0, 0);
  const above = fitBeside(extent, size, 0, BUTTON_ROW_PX);
  if (size.height < 4 * SIZES.target) return above;
  const beside = fitBeside(extent, size, SIZES.target, 0);
  return beside.view.pxPerM > above.view.pxPerM ? beside : above;
}
