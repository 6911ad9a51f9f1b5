import { LIMITS, selectAssets } from '@racetrack/domain';
import { expect, it, vi } from 'vitest';
import { testRegister } from '../../../../packages/domain/test/test-register';
import { changeAssets, undoChange } from './bulk-edit';

function setUp(count) {
  const register = testRegister();
  const assets = Array.from({ length: count }, (_, n) => register.add(`TW-${n + 1}`));
  const submit = vi.fn(async (name, input) => register.run(name, input));
  const now = (field) => selectAssets(register.records, {}).map((asset) => asset[field]);
  return { ...register, assets, submit, now };
}

const POOR = { kind: 'condition', condition: 'poor' };

it('keeps what an earlier batch changed undoable when a later one fails', async () => {
  const { assets, submit, records, run, now } = setUp(LIMITS.idsPerWrite + 2);
  submit
    .mockImplementationOnce(async (name, input) => run(name, input))
    .mockRejectedValueOnce(new Error('Full'));
  const outcome = await changeAssets(submit, assets, POOR);
  expect(outcome.changed).toHaveLength(LIMITS.idsPerWrite);
  expect(outcome.reasons).toEqual([expect.stringMatching(/^TW-2001: /), expect.stringMatching(/^TW-2002: /)]);
  expect(await undoChange(submit, records, POOR, outcome)).toEqual([]);
  expect(new Set(now('condition'))).toEqual(new Set(['good']));
});

it('throws where nothing could be stored', async () => {
  const { assets, submit } = setUp(1);
  submit.mockRejectedValueOnce(new Error('Full'));
  await expect(changeAssets(submit, assets, POOR)).rejects.toThrow('Full');
});

it('undoes neither a later failure nor a correction already made', async () => {
  const { assets, submit, records, run, now } = setUp(3);
  const outcome = await changeAssets(submit, assets, POOR);
  run('condition.set', { assetId: assets[0].id, condition: 'failed' });
  run('condition.correct', { entryIds: [outcome.entryIds[1]] });
  expect(await undoChange(submit, records, POOR, outcome)).toEqual([
    'TW-2: This entry has been corrected already.',
  ]);
  expect(now('condition')).toEqual(['failed', 'good', 'good']);
});

it('moves back only what has not been moved again', async () => {
  const { assets, submit, records, run, now, t1, t2 } = setUp(2);
  const move = { kind: 'move', sectorId: t2.id };
  const outcome = await changeAssets(submit, assets, move);
  const pit = run('sector.create', { name: 'Pit lane', startM: 0, endM: 300 });
  run('asset.update', { assetId: assets[0].id, sectorId: pit.id });
  expect(await undoChange(submit, records, move, outcome)).toEqual(['TW-1 has been moved again since.']);
  expect(now('sectorId')).toEqual([pit.id, t1.id]);
});
