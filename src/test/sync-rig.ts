import {
  derivedId,
  type CommandName,
  type Entity,
  type InputOf,
  type Records,
  type Role,
} from '@racetrack/domain';
import { afterEach, beforeEach, vi } from 'vitest';
import { StandIn } from '@/services/backend/stand-in';
import type { SignedIn } from '@/services/backend/types';
import { countUnsent } from '@/services/outbox/summary';
import { TestDevice } from './test-device';

export const CIRCUIT_ID = derivedId('test circuit');
export const SPOT = { lat: 52, lng: -1 };

export function withFakeClock() {
  beforeEach(() => void vi.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') }));
  afterEach(() => void vi.useRealTimers());
}

/** Lets this much time pass on the fake clock. */
export const pass = (ms = 100) => vi.advanceTimersByTimeAsync(ms);

/** Starts the app on a device, with the circuit open. */
export function openOn(device: TestDevice, who: SignedIn, circuitId = CIRCUIT_ID) {
  const tab = device.start(who);
  const { engine } = tab;
  const data = engine.circuit(circuitId);
  return Object.assign(tab, {
    device,
    data,
    leave: engine.follow(data),
    records: () => data.current(),
    phase: () => data.state.getState().availability.phase,
    counts: () => countUnsent(engine.outbox.writes, []),
    save: <Name extends CommandName>(name: Name, input: InputOf<Name>) =>
      engine.submit(circuitId, name, input),
  });
}

export type OpenApp = ReturnType<typeof openOn>;

/** A stand-in with one circuit: an Admin, the sector T1 and the asset TW-1. */
export function testCircuit() {
  const server = new StandIn();
  const admin = server.signIn('admin@example.test');
  const run = <Name extends CommandName>(name: Name, input: InputOf<Name>) =>
    server.run(admin.user, CIRCUIT_ID, name, input);
  run('circuit.create', { id: CIRCUIT_ID, name: 'Test Ring', country: 'GB', lengthM: 4000 });
  const sector = run('sector.create', { name: 'T1', startM: 0, endM: 1500 });
  const assetNamed = (code: string) => ({ type: 'tyre_wall' as const, code, sectorId: sector.id, ...SPOT });
  const newDevice = () => new TestDevice((token) => server.connect(token));
  return {
    server,
    admin,
    sector,
    asset: run('asset.create', assetNamed('TW-1')),
    assetNamed,
    /** Runs a command on the server, as the Admin on some other device. */
    run,
    held: () => server.circuit(CIRCUIT_ID).records,
    newDevice,
    addMember(role: Role) {
      const email = `${role}@example.test`;
      const { id: memberId } = run('member.invite', { email, role });
      return { ...server.signIn(email), memberId };
    },
    async open(who = admin, device = newDevice()) {
      const app = openOn(device, who);
      await pass();
      return app;
    },
  };
}

export const criticalFinding = (note: string, more = {}) => ({
  severity: 'critical' as const,
  note,
  ...SPOT,
  ...more,
});

export const sorted = (records: Records, entity: Entity) =>
  [...records.all(entity)].sort((a, b) => (a.id < b.id ? -1 : 1));
