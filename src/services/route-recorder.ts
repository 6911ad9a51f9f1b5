import { metresBetween, roundPosition, type RoutePoint, type Timestamp } from '@racetrack/domain';
import { createStore } from 'zustand/vanilla';
import { createTurns } from '@/utils/in-turn';
import { isTrusted, type Fix } from './device/fix';
import type { DeviceStorage } from './device/storage-types';
import { readJson, writeJson } from './device/stored-json';

const LEAST_STEP_M = 5;
/** A walker who stands still gets a point this often, so that a pause is not drawn as a gap. */
const STANDING_STEP_MS = 20_000;
/** Each leg is a write with an audit entry, so points are gathered for this long first. */
const LEG_MS = 60_000;

interface RouteHost {
  storage: DeviceStorage;
  key: string;
  /** When the last point that the walk already holds was taken. */
  recordedUntil(): Timestamp | undefined;
  addLeg(points: RoutePoint[]): Promise<unknown>;
}

/** Keeps each point on the device as it comes, and hands them to the walk a leg at a time. */
export class RouteRecorder {
  /** The points that the walk does not hold yet, and whether the last attempt to keep them failed. */
  readonly state = createStore<{ points: RoutePoint[]; failed: boolean }>(() => ({
    points: [],
    failed: false,
  }));
  private last?: RoutePoint;
  private readonly turns = createTurns();

  constructor(private readonly host: RouteHost) {}

  /** Hands over what was gathered before the app last died. */
  recover(): Promise<void> {
    return this.inTurn(async () => {
      const left = (await readJson<RoutePoint[]>(this.host.storage, this.host.key)) ?? [];
      const until = this.host.recordedUntil() ?? '';
      this.state.setState({ points: left.filter(({ t }) => t > until) });
      await this.handOver();
    });
  }

  async add(fix: Fix, now: number): Promise<void> {
    const { last } = this;
    const isNew =
      !last || metresBetween(last, fix) >= LEAST_STEP_M || fix.at - Date.parse(last.t) >= STANDING_STEP_MS;
    if (!isNew || !isTrusted(fix, now)) return;
    const point = { ...roundPosition(fix), t: new Date(fix.at).toISOString() };
    this.last = point;
    return this.inTurn(async () => {
      const points = [...this.state.getState().points, point];
      this.state.setState({ points });
      await writeJson(this.host.storage, this.host.key, points);
      if (fix.at - Date.parse(points[0]!.t) >= LEG_MS) await this.handOver();
    });
  }

  flush(): Promise<void> {
    return this.inTurn(() => this.handOver());
  }

  private async handOver(): Promise<void> {
    const { points } = this.state.getState();
    if (points.length > 0) await this.host.addLeg(points);
    this.state.setState({ points: [] });
    await this.host.storage.remove([this.host.key]);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.turns(work);
    done.then(
      () => this.state.setState({ failed: false }),
      () => this.state.setState({ failed: true }),
    );
    return done;
  }
}
