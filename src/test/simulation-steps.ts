import fc from 'fast-check';
import type { Dice } from '../../packages/domain/src/sample/dice';
import { SPOT, type OpenApp, type testCircuit } from './sync-rig';

const SAVES = ['incident', 'finding', 'condition', 'asset', 'move', 'walk'] as const;
const TROUBLES = ['signal', 'socket', 'flaky line', 'flaky storage', 'restart', '401', 'second tab'] as const;
const ELSEWHERE = ['500', 'role', 'restore'] as const;
export const PHONES = 3;

export const schedules = fc.record({
  seed: fc.integer({ min: 1, max: 2 ** 30 }),
  steps: fc.array(
    fc.record({
      phone: fc.nat(PHONES - 1),
      event: fc.oneof(
        { weight: 12, arbitrary: fc.constantFrom(...SAVES) },
        { weight: 7, arbitrary: fc.constantFrom(...TROUBLES) },
        { weight: 1, arbitrary: fc.constantFrom(...ELSEWHERE, 'mend' as const) },
      ),
      thenMs: fc.constantFrom(0, 3, 20, 150, 2_500),
    }),
    { minLength: 10, maxLength: 40, size: 'max' },
  ),
});

export type Schedule = typeof schedules extends fc.Arbitrary<infer Value> ? Value : never;
export type Event = Schedule['steps'][number]['event'];

/** Makes one write of that kind, with `mark` in its text. Nothing, where there is no record for it to act on. */
export function saveOne(
  kind: (typeof SAVES)[number],
  app: OpenApp,
  mark: string,
  dice: Dice,
  circuit: ReturnType<typeof testCircuit>,
): Promise<unknown> | undefined {
  const records = app.records();
  const assetId = dice.pick(records.all('asset')).id;
  const [action, walk] = [dice.pick(records.all('action')), dice.pick(records.all('walk'))];
  switch (kind) {
    case 'incident': {
      const details = {
        type: 'debris',
        sectorId: circuit.sector.id,
        occurredAt: new Date().toISOString(),
      } as const;
      return app.save('incident.log', { ...details, ...SPOT, description: mark });
    }
    case 'finding':
      return app.save('finding.report', {
        severity: 'high',
        assetId,
        walkId: walk?.id,
        ...SPOT,
        note: mark,
      });
    case 'condition':
      return app.save('condition.set', { assetId, condition: dice.pick(['good', 'poor']), note: mark });
    case 'asset':
      return app.save('asset.create', { ...circuit.assetNamed(dice.pick(['A', 'B', 'C'])), notes: mark });
    case 'move': {
      const to = action?.status === 'open' ? 'accepted' : 'in_progress';
      return (
        action && app.save('action.move', { actionId: action.id, expected: action.status, to, reason: mark })
      );
    }
    case 'walk':
      if (walk?.status !== 'draft') return app.save('walk.start', {});
      return app.save(dice.pick(['walk.publish', 'walk.delete']), { walkId: walk.id });
  }
}
