import { isOpenAction } from '../permissions';
import type { Records } from '../records/store';
import type { Circuit, RouteLeg, RoutePoint, Walk } from '../records/types';
import { compareText } from '../text';
import type { CheckResult, Role } from '../vocabulary';

/** Records as the API shows them, where that is more than what is stored. */

export interface CircuitView extends Circuit {
  role: Role;
  openActions: number;
  openIncidents: number;
}

export function circuitView(records: Records, circuit: Circuit, role: Role): CircuitView {
  return {
    ...circuit,
    role,
    openActions: records.all('action').filter(isOpenAction).length,
    openIncidents: records.all('incident').filter(({ status }) => status === 'open').length,
  };
}

export interface WalkView extends Walk {
  route: RoutePoint[];
  checklist: { walkId: string; sectorId: string; itemCode: string; result: CheckResult }[];
}

export function routeOfLegs(legs: readonly RouteLeg[]): RoutePoint[] {
  return legs.flatMap(({ points }) => points).sort((a, b) => compareText(a.t, b.t));
}

export function walkView(records: Records, walk: Walk): WalkView {
  const checklist = records
    .related('checksOfWalk', walk.id)
    .flatMap(({ walkId, sectorId, results }) =>
      Object.entries(results).map(([itemCode, result]) => ({ walkId, sectorId, itemCode, result })),
    );
  return { ...walk, route: routeOfLegs(records.related('legsOfWalk', walk.id)), checklist };
}
