import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  CONDITIONS,
  listAssets,
  Refusal,
  registerOf,
  shiftDay,
  type AssetQuery,
  type AssetRegister,
} from '../index';
import { at, codesOf, testRegister } from '../../test/test-register';

function dated() {
  const register = testRegister();
  const on = (day: string, query: AssetQuery = {}) => listAssets(registerOf(register.records, day), query);
  return { ...register, on };
}

it("ends a day at the circuit's midnight", () => {
  const { add, run, clock, on } = dated();
  const { id: assetId } = add('TW-1');
  clock.now = '2026-03-05T10:59:59.999Z';
  run('condition.set', { assetId, condition: 'poor' });
  clock.now = '2026-03-05T11:00:00.000Z';
  run('condition.set', { assetId, condition: 'failed' });
  const days = ['2026-02-28', '2026-03-04', '2026-03-05', '2026-03-06'];
  expect(days.map((day) => on(day)[0]?.condition)).toEqual([undefined, 'good', 'poor', 'failed']);
});

it('knows nothing of damage that was seen on the day and recorded after it', () => {
  const { add, run, clock, on } = dated();
  const { id: assetId } = add('TW-1');
  clock.now = '2026-03-08T00:00:00.000Z';
  run('condition.set', { assetId, condition: 'failed' }, '2026-03-05T00:00:00.000Z');
  expect(on('2026-03-06')).toMatchObject([{ condition: 'good', lastCheckedAt: null }]);
  expect(on('2026-03-08')).toMatchObject([{ condition: 'failed' }]);
});

it('shows a mistake on the days that it stood', () => {
  const { add, run, clock, on } = dated();
  const mistake = run('condition.set', { assetId: add('TW-1').id, condition: 'failed' });
  clock.now = '2026-03-08T00:00:00.000Z';
  run('condition.correct', { entryIds: [mistake.id] });
  expect([on('2026-03-07'), on('2026-03-08')].map(([asset]) => asset?.condition)).toEqual(['failed', 'good']);
});

it('lists an asset that was renamed and archived since, as it was', () => {
  const { add, run, clock, on } = dated();
  const { id: assetId } = add('TW-1');
  clock.now = '2026-03-08T00:00:00.000Z';
  run('asset.update', { assetId, code: 'TW-9' });
  run('asset.archive', { assetId });
  expect(codesOf(on('2026-03-07'))).toEqual(['TW-1']);
  expect(codesOf(on('2026-03-08'))).toEqual([]);
  expect(codesOf(on('2026-03-08', { archived: true }))).toEqual(['TW-9']);
});

it('says of any past day what the register said at its end', () => {
  const KINDS = [
    'add',
    'set',
    'set',
    'check',
    'finding',
    'correct',
    'decline',
    'edit',
    'archive',
    'restore',
  ] as const;
  const aWrite = fc.record({
    kind: fc.constantFrom(...KINDS),
    pick: fc.nat(50),
    condition: fc.constantFrom(...CONDITIONS),
    hoursLate: fc.constantFrom(0, 0, 5, 60),
  });
  const told = (register: AssetRegister) => ({
    assets: register.assets.map((asset) => ({ ...asset, revision: null, updatedAt: null })),
    openActions: register.openActions,
  });

  const property = fc.property(
    fc.array(fc.array(aWrite, { maxLength: 8 }), { minLength: 5, maxLength: 8 }),
    (days) => {
      const { add, run, clock, records, t1, t2 } = testRegister();
      add('TW-0');
      const evenings = days.map((writes, n) => {
        const day = shiftDay('2026-03-02', n);
        writes.forEach(({ kind, pick, condition, hoursLate }, step) => {
          clock.now = `${day}T0${step}:00:00.000Z`;
          const seenAt = new Date(Date.parse(clock.now) - hoursLate * 3_600_000).toISOString();
          const any = (entity: 'asset' | 'action' | 'conditionEntry') =>
            records.all(entity)[pick % records.count(entity)]?.id ?? t1.id;
          const assetId = any('asset');
          const severity = condition === 'failed' ? 'critical' : 'high';
          const write = {
            add: () => add(`TW-${n}-${step}`),
            set: () => run('condition.set', { assetId, condition }, seenAt),
            check: () => run('condition.check', { assetId }, seenAt),
            finding: () => run('finding.report', { assetId, severity, ...at(0, 0) }, seenAt),
            correct: () => run('condition.correct', { entryIds: [any('conditionEntry')] }),
            decline: () =>
              run(
                'action.move',
                { actionId: any('action'), expected: 'open', to: 'declined', reason: 'Not ours' },
                seenAt,
              ),
            edit: () => run('asset.update', { assetId, sectorId: pick % 2 ? t1.id : t2.id, ...at(pick, 10) }),
            archive: () => run('asset.archive', { assetId }),
            restore: () => run('asset.restore', { assetId }),
          }[kind];
          try {
            write();
          } catch (error) {
            if (!(error instanceof Refusal)) throw error;
          }
        });
        return { day, said: told(registerOf(records)) };
      });
      for (const { day, said } of evenings) expect(told(registerOf(records, day))).toEqual(said);
    },
  );
  fc.assert(property, { seed: 3, numRuns: 150 });
});
