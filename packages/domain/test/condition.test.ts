import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  CONDITION_RANK,
  CONDITIONS,
  conditionSpans,
  correctForClock,
  correctionBar,
  SEVERITIES,
} from '../src';
import { refusalOf, testCircuit } from './test-circuit';

describe('condition entries', () => {
  test('a new asset is good, and each change appends an entry with its cause', () => {
    const { inspector, assetId, asset, entries } = testCircuit();
    inspector('asset.update', { assetId, condition: 'poor', conditionNote: 'Belt slack' });
    expect(asset().condition).toBe('poor');
    expect(entries()).toMatchObject([
      { from: null, to: 'good', cause: 'created' },
      { from: 'good', to: 'poor', cause: 'manual', note: 'Belt slack', by: inspector.id, superseded: false },
    ]);
  });

  test('saving unchanged values leaves no entry of either kind', () => {
    const { admin, assetId, asset, audit } = testCircuit();
    const [before, audited] = [asset(), audit.length];
    admin('asset.update', { assetId, code: ' TW-1 ', notes: '', condition: 'good', mediaIds: [] });
    expect(asset()).toBe(before);
    expect(audit).toHaveLength(audited);
  });

  test('a check carries no condition and only moves "last checked"', () => {
    const { inspector, assetId, asset } = testCircuit();
    const { conditionSince } = asset();
    const entry = inspector('condition.check', { assetId });
    expect(entry).toMatchObject({ from: null, to: null, cause: 'check' });
    expect(asset()).toMatchObject({ condition: 'good', conditionSince, lastCheckedAt: entry.observedAt });
  });
});

describe('writes that arrive late', () => {
  test('an improvement yields to a later observation, and says when that was', () => {
    const { admin, inspector, assetId, asset } = testCircuit();
    const failure = admin('condition.set', { assetId, condition: 'failed' });
    const late = inspector('condition.set', { assetId, condition: 'good' }, { minutesAgo: 120 });
    expect(late).toMatchObject({ superseded: true, laterObservedAt: failure.observedAt });
    expect(asset().condition).toBe('failed');
  });

  test('a worsening always applies, also one observed before the asset was recorded', () => {
    const { inspector, assetId, asset } = testCircuit();
    inspector('condition.set', { assetId, condition: 'monitor' });
    inspector('condition.set', { assetId, condition: 'failed' }, { minutesAgo: 600 });
    expect(asset().condition).toBe('failed');
  });

  test('a check supersedes nothing', () => {
    const { inspector, assetId, asset } = testCircuit();
    inspector('condition.set', { assetId, condition: 'poor' }, { minutesAgo: 300 });
    inspector('condition.check', { assetId });
    inspector('condition.set', { assetId, condition: 'good' }, { minutesAgo: 100 });
    expect(asset().condition).toBe('good');
  });

  test('a finding on an asset that is failed already still outranks an older improvement', () => {
    const { inspector, assetId, asset, report } = testCircuit();
    inspector('condition.set', { assetId, condition: 'failed' }, { minutesAgo: 300 });
    report('critical');
    expect(inspector('condition.set', { assetId, condition: 'good' }, { minutesAgo: 100 }).superseded).toBe(
      true,
    );
    expect(asset().condition).toBe('failed');
  });

  test('an improvement made in sight of the standing entry applies, whatever the network did to its time', () => {
    const { inspector, assetId, asset } = testCircuit();
    const seen = inspector('condition.set', { assetId, condition: 'failed' });
    inspector('condition.set', { assetId, condition: 'good', seenEntryId: seen.id }, { minutesAgo: 2 });
    expect(asset().condition).toBe('good');
  });

  test("a device's own late worsening does not let its late improvement past a colleague's failure", () => {
    const { admin, inspector, assetId, asset } = testCircuit();
    admin('condition.set', { assetId, condition: 'failed' });
    const own = inspector('condition.set', { assetId, condition: 'failed' }, { minutesAgo: 180 });
    const repaired = { assetId, condition: 'good', seenEntryId: own.id };
    expect(inspector('condition.set', repaired, { minutesAgo: 120 }).superseded).toBe(true);
    expect(asset().condition).toBe('failed');
  });

  test("a device's clock is trusted only for how long ago it was", () => {
    const now = '2027-03-01T12:00:00.000Z';
    expect(correctForClock(now, '2001-01-01T08:00:00.000Z', '2001-01-01T10:00:00.000Z')).toBe(
      '2027-03-01T10:00:00.000Z',
    );
    expect(correctForClock(now, '2030-01-01T00:00:00.000Z')).toBe(now);
    expect(correctForClock(now)).toBe(now);
  });
});

describe('corrections', () => {
  test('a further entry names the mistake, and the asset is as it was before', () => {
    const { inspector, assetId, asset, entries } = testCircuit();
    const poor = inspector('condition.set', { assetId, condition: 'poor' });
    const mistake = inspector('condition.set', { assetId, condition: 'good' });
    inspector('condition.correct', { entryIds: [mistake.id], note: 'Wrong asset' });
    expect(entries().slice(-2)).toMatchObject([mistake, { from: 'good', to: 'poor', corrects: mistake.id }]);
    expect(asset()).toMatchObject({
      condition: 'poor',
      conditionSince: poor.observedAt,
      lastCheckedAt: poor.observedAt,
    });
    expect(conditionSpans(entries(), '2028').map(({ condition }) => condition)).toEqual(['good', 'poor']);
    expect(refusalOf(() => inspector('condition.correct', { entryIds: [mistake.id] })).code).toBe(
      'cannot_correct',
    );
  });

  test('undoing an older mistake leaves a later finding in force', () => {
    const { inspector, assetId, asset, report } = testCircuit();
    const mistake = inspector('condition.set', { assetId, condition: 'monitor' });
    report('critical');
    expect(inspector('condition.correct', { entryIds: [mistake.id] }).items).toMatchObject([{ to: null }]);
    expect(asset().condition).toBe('failed');
  });

  test('damage that a mistake held back counts once the mistake is undone', () => {
    const { admin, inspector, assetId, asset } = testCircuit();
    const mistake = admin('condition.set', { assetId, condition: 'failed' });
    const late = inspector('condition.set', { assetId, condition: 'poor' }, { minutesAgo: 60 });
    expect(late.superseded).toBe(true);
    admin('condition.correct', { entryIds: [mistake.id] });
    expect(asset()).toMatchObject({ condition: 'poor', conditionSince: late.observedAt });
  });

  test('an improvement that a mistake held back stays unapplied', () => {
    const { admin, inspector, assetId, asset } = testCircuit();
    admin('condition.set', { assetId, condition: 'poor' }, { minutesAgo: 300 });
    const mistake = admin('condition.set', { assetId, condition: 'failed' });
    inspector('condition.set', { assetId, condition: 'good' }, { minutesAgo: 60 });
    admin('condition.correct', { entryIds: [mistake.id] });
    expect(asset().condition).toBe('poor');
  });

  test('a high finding does not keep a mistaken failure alive', () => {
    const { admin, assetId, asset, report } = testCircuit();
    const mistake = admin('condition.set', { assetId, condition: 'failed' });
    report('high');
    admin('condition.correct', { entryIds: [mistake.id] });
    expect(asset().condition).toBe('poor');
  });

  test('an undo queued offline takes back what applied, though other entries were superseded or never made', () => {
    const { admin, assetId, addAsset, records } = testCircuit();
    const assetIds = [assetId, addAsset('TW-2').id];
    admin('condition.set', { assetId, condition: 'failed' });
    admin('condition.set', { assetId: assetIds[1], condition: 'poor' }, { minutesAgo: 300 });
    admin('asset.bulk', { assetIds, change: { kind: 'condition', condition: 'good' } }, { minutesAgo: 60 });
    const made = records.all('conditionEntry').slice(-2);
    const { refused } = admin('condition.correct', { entryIds: [...made.map(({ id }) => id), randomUUID()] });
    expect(refused.map(({ code }) => code)).toEqual(['cannot_correct', 'not_found']);
    expect(assetIds.map((id) => records.get('asset', id).condition)).toEqual(['failed', 'poor']);
  });

  test('a bulk change is undone by correcting its entries', () => {
    const { admin, assetId, addAsset, records } = testCircuit();
    const assetIds = [assetId, addAsset('TW-2').id];
    admin('condition.set', { assetId, condition: 'failed' });
    const { entryIds } = admin('asset.bulk', {
      assetIds,
      change: { kind: 'condition', condition: 'monitor' },
    });
    admin('condition.correct', { entryIds });
    expect(assetIds.map((id) => records.get('asset', id).condition)).toEqual(['failed', 'good']);
  });
});

/** The rule again, in its plainest form: an improvement counts only if it came after all that counted before it. */
function observationsInForce(entries) {
  const inForce = [];
  let rank = 0;
  for (const entry of entries.filter(({ to, revision, corrects }) => to && revision > 1 && !corrects)) {
    const isLate = entry.superseded || inForce.some(({ observedAt }) => observedAt > entry.observedAt);
    if (CONDITION_RANK[entry.to] < rank && isLate) continue;
    inForce.push(entry);
    rank = Math.max(entry.cause === 'finding' ? rank : 0, CONDITION_RANK[entry.found ?? entry.to]);
  }
  return inForce;
}

test('for any order of arrival, the condition agrees with the entries, and no finding or check improves it', () => {
  const minutesAgo = fc.integer({ min: 0, max: 90 });
  const write = fc.oneof(
    fc.record({ kind: fc.constant('set'), condition: fc.constantFrom(...CONDITIONS), minutesAgo }),
    fc.record({ kind: fc.constant('finding'), severity: fc.constantFrom(...SEVERITIES), minutesAgo }),
    fc.record({ kind: fc.constant('check'), minutesAgo }),
    fc.record({ kind: fc.constant('correct'), pick: fc.nat() }),
  );
  const property = fc.property(fc.array(write, { maxLength: 25, size: 'max' }), (writes) => {
    const { inspector, assetId, asset, entries, report } = testCircuit();
    for (const { kind, condition, severity, pick, minutesAgo } of writes) {
      const before = CONDITION_RANK[asset().condition];
      const correctable = entries().filter((entry) => !correctionBar(entry, entries()));
      const corrected = new Set(entries().map(({ corrects }) => corrects));
      const standing = observationsInForce(entries().filter(({ id }) => !corrected.has(id)));
      if (kind === 'set') {
        const entry = inspector('condition.set', { assetId, condition }, { minutesAgo });
        const laterStands = standing.some(({ observedAt }) => observedAt > entry.observedAt);
        expect(entry.superseded).toBe(CONDITION_RANK[condition] < before && laterStands);
      }
      if (kind === 'finding') report(severity, {}, { minutesAgo });
      if (kind === 'check') inspector('condition.check', { assetId }, { minutesAgo });
      if (kind === 'correct' && correctable.length > 0)
        inspector('condition.correct', { entryIds: [correctable[pick % correctable.length].id] });

      const after = CONDITION_RANK[asset().condition];
      if (kind === 'check') expect(after).toBe(before);
      if (kind === 'finding') expect(after).toBe(Math.max(before, { high: 2, critical: 3 }[severity] ?? 0));
      const applied = entries().filter(({ to, superseded }) => to && !superseded);
      expect(applied.at(-1).to).toBe(asset().condition);
      expect(applied.slice(1).map(({ from }) => from)).toEqual(applied.slice(0, -1).map(({ to }) => to));
      expect(conditionSpans(entries(), '2028').at(-1).condition).toBe(asset().condition);
    }
  });
  fc.assert(property, { seed: 20270301, numRuns: 300 });
});
