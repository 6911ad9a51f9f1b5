import {
  commandNamed,
  planeAt,
  RecordStore,
  runCommand,
  toLngLat,
  type AnswerOf,
  type Asset,
  type CommandName,
  type InputOf,
  type LatLng,
} from '../src';

const circuitId = '00000000-0000-4000-8000-000000000001';
const account = { id: '00000000-0000-4000-8000-000000000002', email: 'admin@example.test', name: null };
const plane = planeAt({ lat: -36.9, lng: 174.9 });

/** Metres east and north of the start line. */
export const at = (x: number, y: number): LatLng => plane.toPosition({ x, y });

/** For tests: a square lap of 4,000 m in Auckland that starts eastwards, with a sector for each half. */
export function testRegister() {
  const records = new RecordStore();
  const clock = { now: '2026-03-01T00:00:00.000Z' };
  let writes = 0;

  function run<Name extends CommandName>(
    name: Name,
    input: InputOf<Name>,
    observedAt = clock.now,
  ): AnswerOf<Name> {
    const context = { circuitId, account, key: `write ${writes++}`, now: clock.now, observedAt };
    const { answer, changes } = runCommand(commandNamed(name), records, context, input);
    records.apply(changes);
    return answer;
  }

  run('circuit.create', { name: 'Test Ring', country: 'NZ', lengthM: 4000, timeZone: 'Pacific/Auckland' });
  run('circuit.update', {
    outline: [at(0, 0), at(1000, 0), at(1000, 1000), at(0, 1000), at(0, 0)].map(toLngLat),
  });
  const t1 = run('sector.create', { name: 'T1', startM: 0, endM: 2000 });
  const t2 = run('sector.create', { name: 'T2', startM: 2000, endM: 4000 });

  const add = (code: string, fields: Partial<InputOf<'asset.create'>> = {}): Asset =>
    run('asset.create', { code, type: 'tyre_wall', sectorId: t1.id, ...at(100, -10), ...fields });

  /** Only an import can leave an asset without a position. */
  function unplace({ id }: Asset): void {
    records.set('asset', id, { ...records.get('asset', id)!, lat: null, lng: null });
  }

  return { records, clock, run, add, unplace, t1, t2 };
}

export const codesOf = (assets: readonly Asset[]): string[] => assets.map(({ code }) => code);
