import { routeOfLegs, type RoutePoint, type Walk } from '@racetrack/domain';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { Fix } from '@/services/device/fix';
import { RouteRecorder } from '@/services/route-recorder';
import { storageKeys } from '@/services/storage-keys';
import { useCircuit } from './use-circuit';
import { useEngine } from './use-engine';
import { useMyPosition } from './use-location';
import { useRelated } from './use-records';

/** A draft that is opened later than this may be opened at home, so recording waits for a tap. */
const CARRIES_ON_WITHIN_MS = 15 * 60_000;
const AWAKE_TAG = 'walk';

/** For failures that the recorder shows in its state, and for a browser with no wake lock. */
const ignore = (): void => undefined;

export interface WalkRoute {
  points: RoutePoint[];
  /** Only the person who walks records the route. */
  mayRecord: boolean;
  recording: boolean;
  fix: Fix | null;
  problem: string | null;
  resume(): void;
  /** Resolves once the walk holds every point. */
  pause(): Promise<void>;
}

/** A walk's route, which grows while its inspector has the draft open. */
export function useWalkRoute(walk: Walk, editable: boolean): WalkRoute {
  const { circuit, actor } = useCircuit();
  const engine = useEngine();
  const legs = useRelated('legsOfWalk', walk.id);
  const recorded = useMemo(() => routeOfLegs(legs), [legs]);
  const mayRecord = editable && walk.inspectorId === actor.userId;

  const [recorder] = useState(
    () =>
      new RouteRecorder({
        storage: engine.storage,
        key: storageKeys(actor.userId).routes + walk.id,
        recordedUntil: () => recorded.at(-1)?.t,
        addLeg: (points) => engine.submit(circuit.id, 'walk.extendRoute', { walkId: walk.id, points }),
      }),
  );
  const [wanted, setWanted] = useState(
    () => Date.now() - Date.parse(recorded.at(-1)?.t ?? walk.startedAt) < CARRIES_ON_WITHIN_MS,
  );
  const recording = mayRecord && wanted;
  const { fix, problem } = useMyPosition(recording);
  const gathered = useStore(recorder.state);

  useEffect(() => {
    if (mayRecord) recorder.recover().catch(ignore);
  }, [recorder, mayRecord]);

  useEffect(() => {
    if (fix && recording) recorder.add(fix, Date.now()).catch(ignore);
  }, [recorder, fix, recording]);

  useEffect(() => {
    if (!recording) return;
    // Location updates stop when the screen locks.
    activateKeepAwakeAsync(AWAKE_TAG).catch(ignore);
    return () => {
      deactivateKeepAwake(AWAKE_TAG).catch(ignore);
      recorder.flush().catch(ignore);
    };
  }, [recorder, recording]);

  return {
    points: useMemo(() => [...recorded, ...gathered.points], [recorded, gathered.points]),
    mayRecord,
    recording,
    fix,
    problem: gathered.failed ? 'This device could not store the route. Free some space.' : problem,
    resume: () => setWanted(true),
    pause() {
      setWanted(false);
      return recorder.flush();
    },
  };
}
