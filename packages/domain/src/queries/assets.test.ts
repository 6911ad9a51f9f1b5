import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  ASSET_SORTS,
  CONDITIONS,
  countAssets,
  listAssets,
  registerOf,
  selectAssets,
  startOfLastDays,
  type AssetQuery,
} from '../index';
import { at, codesOf, testRegister } from '../../test/test-register';

function smallRegister() {
  const register = testRegister();
  const { add, run, unplace, clock, t2 } = register;
  const tw2 = add('TW-2', { ...at(900, -10) });
  const tw10 = add('TW-10', { ...at(200, 10), notes: '50% worn, beside AR-1' });
  const ar1 = add('AR-1', { type: 'barrier_armco', sectorId: t2.id, ...at(500, 1010) });
  unplace(add('DR-1', { type: 'drain', sectorId: t2.id }));
  run('asset.archive', { assetId: add('OLD-1').id });
  run('condition.set', { assetId: ar1.id, condition: 'failed' });
  clock.now = '2026-03-20T00:00:00.000Z';
  run('condition.set', { assetId: tw2.id, condition: 'poor' });
  const repair = run('action.create', { title: 'Rebuild', assetId: tw2.id });
  const list = (query: AssetQuery) => codesOf(selectAssets(register.records, query));
  return { ...register, list, repair, tw10 };
}

describe('filters', () => {
  const { list, t2 } = smallRegister();

  it.each<[string, AssetQuery, string[]]>([
    ['nothing', { types: [] }, ['AR-1', 'DR-1', 'TW-2', 'TW-10']],
    ['any of several types', { types: ['drain', 'barrier_armco'] }, ['AR-1', 'DR-1']],
    ['sector and condition together', { sectorIds: [t2.id], conditions: ['poor', 'failed'] }, ['AR-1']],
    ['archived', { archived: true }, ['OLD-1']],
    ['not placed', { unplaced: true }, ['DR-1']],
    ['needs attention', { needsAttention: true }, ['AR-1']],
    ['an open action', { hasOpenAction: true }, ['TW-2']],
    ['not checked, or never', { uncheckedSince: '2026-03-10T00:00:00.000Z' }, ['AR-1', 'DR-1', 'TW-10']],
  ])('by %s', (_, query, codes) => expect(list(query)).toEqual(codes));

  it('needs attention again once its action is declined', () => {
    const { list, run, repair } = smallRegister();
    run('action.move', { actionId: repair.id, expected: 'open', to: 'declined', reason: 'Not our asset' });
    expect(list({ needsAttention: true })).toEqual(['AR-1', 'TW-2']);
    expect(list({ hasOpenAction: true })).toEqual([]);
  });

  it("counts days by the circuit's calendar", () => {
    expect(startOfLastDays(1, '2026-03-20', 'Pacific/Auckland')).toBe('2026-03-19T11:00:00.000Z');
    expect(startOfLastDays(7, '2026-04-08', 'Pacific/Auckland')).toBe('2026-04-01T11:00:00.000Z');
  });
});

describe('search', () => {
  const { add, records } = testRegister();
  for (const code of ['ATW-07', 'TW-007', 'TW-07', 'TW-70', 'TW-8']) add(code);
  add('AR-1', { notes: 'Behind tw-07, 50% worn' });
  const find = (q: string) => codesOf(selectAssets(records, { q }));

  it.each(['tw 7', ' Tw_7 '])('finds TW-07 by "%s"', (q) => {
    expect(find(q)).toEqual(['TW-007', 'TW-07', 'ATW-07', 'TW-70']);
  });

  it('takes a number with leading zeros as whole', () => {
    expect(find('tw007')).toEqual(['TW-007', 'TW-07', 'ATW-07']);
  });

  it('puts that very code first and notes last', () => {
    expect(find('tw-07')).toEqual(['TW-07', 'TW-007', 'ATW-07', 'AR-1']);
  });

  it('takes % and . literally, and spaces as no search', () => {
    expect(find('%')).toEqual(['AR-1']);
    expect(find('.')).toEqual([]);
    expect(find('  ')).toHaveLength(6);
  });
});

describe('order and place', () => {
  const { list, records } = smallRegister();

  it.each<[AssetQuery, string[]]>([
    [{ sort: 'lap' }, ['TW-10', 'TW-2', 'DR-1', 'AR-1']],
    [{ sort: 'worst' }, ['AR-1', 'TW-2', 'TW-10', 'DR-1']],
    [{ sort: 'nearest', near: at(1000, 700) }, ['AR-1', 'TW-2', 'TW-10', 'DR-1']],
    [{ sort: 'nearest', near: at(0, 0) }, ['TW-10', 'TW-2', 'AR-1', 'DR-1']],
    [{ sort: 'nearest', near: null }, ['TW-10', 'TW-2', 'DR-1', 'AR-1']],
  ])('sorts by %j', (query, codes) => expect(list(query)).toEqual(codes));

  it('words each place', () => {
    const { places } = registerOf(records);
    expect(selectAssets(records, {}).map((asset) => places.describe(asset, { short: true }))).toEqual([
      'T2 · right · 2,500 m',
      'T2 · not placed',
      'T1 · right · 900 m',
      'T1 · left · 200 m',
    ]);
  });

  it('follows a moved asset, a new lap length and a renamed sector', () => {
    const { list, run, records, tw10, t1 } = smallRegister();
    expect(list({ sort: 'lap' })[0]).toBe('TW-10');
    const moved = run('asset.update', { assetId: tw10.id, ...at(950, 10) });
    expect(list({ sort: 'lap' })[0]).toBe('TW-2');
    run('circuit.update', { lengthM: 8000 });
    run('sector.update', { sectorId: t1.id, name: 'Hairpin' });
    expect(registerOf(records).places.describe(moved)).toBe("Hairpin · driver's left · 1,900 m");
  });

  it('keeps the same register through a write that does not concern it', () => {
    const { run, records } = smallRegister();
    const before = registerOf(records);
    run('walk.start', {});
    expect(registerOf(records)).toBe(before);
  });
});

describe('for any register and query', () => {
  const TYPES = ['tyre_wall', 'fence', 'kerb'] as const;
  const SINCE = '2026-02-01T00:00:00.000Z';
  const flag = fc.oneof(fc.constant(false), fc.boolean());
  const anAsset = fc.record({
    type: fc.constantFrom(...TYPES),
    sector: fc.nat(1),
    condition: fc.option(fc.constantFrom(...CONDITIONS)),
    fate: fc.constantFrom('none', 'none', 'action', 'archived', 'unplaced'),
  });
  const aQuery = fc.record({
    types: fc.subarray([...TYPES]),
    conditions: fc.subarray([...CONDITIONS]),
    sectors: fc.subarray([0, 1]),
    q: fc.constantFrom('', '', 'a 1'),
    sort: fc.constantFrom(...ASSET_SORTS),
    archived: flag,
    unplaced: flag,
    needsAttention: flag,
    hasOpenAction: flag,
    uncheckedSince: fc.constantFrom(undefined, SINCE),
  });

  it('a count is the length of the list that its choice gives', () => {
    const property = fc.property(
      fc.array(anAsset, { minLength: 20, maxLength: 30 }),
      fc.array(aQuery, { minLength: 8 }),
      (assets, queries) => {
        const { add, run, unplace, records, t1, t2 } = testRegister();
        const sectorIds = [t1.id, t2.id];
        assets.forEach(({ type, sector, condition, fate }, n) => {
          const asset = add(`A-${n}`, { type, sectorId: sectorIds[sector] });
          if (condition) run('condition.set', { assetId: asset.id, condition });
          if (fate === 'action') run('action.create', { title: 'Mend', assetId: asset.id });
          if (fate === 'archived') run('asset.archive', { assetId: asset.id });
          if (fate === 'unplaced') unplace(asset);
        });
        const register = registerOf(records);
        for (const { sectors, ...rest } of queries) {
          const query = { ...rest, sectorIds: sectors.map((n) => sectorIds[n]!) };
          const counts = countAssets(register, query, [SINCE]);
          const listed = (choice: AssetQuery) => listAssets(register, { ...query, ...choice }).length;
          for (const type of TYPES) expect(counts.types.get(type) ?? 0).toBe(listed({ types: [type] }));
          for (const id of sectorIds) expect(counts.sectorIds.get(id) ?? 0).toBe(listed({ sectorIds: [id] }));
          for (const one of CONDITIONS)
            expect(counts.conditions.get(one) ?? 0).toBe(listed({ conditions: [one] }));
          for (const name of ['archived', 'unplaced', 'needsAttention', 'hasOpenAction'] as const)
            expect(counts[name]).toBe(listed({ [name]: true }));
          expect(counts.uncheckedSince.get(SINCE) ?? 0).toBe(listed({ uncheckedSince: SINCE }));
        }
      },
    );
    fc.assert(property, { seed: 3, numRuns: 25 });
  });
});
