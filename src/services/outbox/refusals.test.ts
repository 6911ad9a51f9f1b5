import { randomUUID } from 'node:crypto';
import { Refusal } from '@racetrack/domain';
import { describe, expect, test } from 'vitest';
import { CIRCUIT_ID, pass, criticalFinding, testCircuit, withFakeClock, type OpenApp } from '@/test/sync-rig';
import { mergeInto, namesakeOf } from '../same-asset';
import { titleOf, typedTextsOf } from './describe';

withFakeClock();

const photo = { circuitId: CIRCUIT_ID, kind: 'photo' as const, mime: 'image/jpeg', sizeBytes: 1000 };
const refusedOf = (app: OpenApp) => app.engine.outbox.writes.filter(({ state }) => state.kind === 'refused');
const MINUTES = 60_000;

describe('refusals', () => {
  async function clash() {
    const circuit = testCircuit();
    const app = await circuit.open();
    app.device.online = false;
    const picture = await app.save('media.create', { ...photo, id: randomUUID() });
    const mine = await app.save('asset.create', { ...circuit.assetNamed('TW-2'), mediaIds: [picture.id] });
    await app.save('condition.set', {
      assetId: mine.id,
      condition: 'monitor',
      seenEntryId: mine.conditionEntryId,
    });
    await app.save('finding.report', criticalFinding('On mine', { assetId: mine.id }));
    await app.save('action.update', { actionId: app.records().all('action')[0]!.id, title: 'Rebuild it' });
    await app.save('finding.report', criticalFinding('Elsewhere'));
    circuit.run('asset.create', circuit.assetNamed('tw-2'));
    app.device.online = true;
    await pass(MINUTES);
    return { ...circuit, app, mine, picture };
  }

  test('the device refuses at once what it can tell is wrong', async () => {
    const { open, assetNamed } = testCircuit();
    const app = await open();
    const refusal = await app.save('asset.create', assetNamed('tw-1')).catch((error) => error);
    expect(refusal).toBeInstanceOf(Refusal);
    expect([Object.keys(refusal.fields), app.engine.outbox.writes]).toEqual([['code'], []]);
  });

  test('a taken code is set aside with its dependants, which follow it once it is renamed', async () => {
    const { app, held, mine, picture } = await clash();
    expect(app.counts()).toEqual({ waiting: 0, refused: 4 });
    expect(held().all('finding')).toMatchObject([{ note: 'Elsewhere' }]);

    const [refused] = refusedOf(app);
    await expect(app.engine.fix(refused!, { code: ' ' })).rejects.toMatchObject({
      fields: { code: expect.any(String) },
    });
    await app.engine.fix(refused!, { code: 'TW-3' });
    await pass();
    expect(held().get('asset', mine.id)).toMatchObject({
      code: 'TW-3',
      condition: 'failed',
      mediaIds: [picture.id],
    });
    expect(held().related('actionsOfAsset', mine.id)).toMatchObject([{ title: 'Rebuild it' }]);
    expect(app.engine.outbox.writes).toEqual([]);
  });

  test('where it is the same asset, its photo, condition and finding go to the one that was first', async () => {
    const { app, held, picture } = await clash();
    const [refused] = refusedOf(app);
    const theirs = namesakeOf(app.engine, refused!)!;
    await mergeInto(app.engine, refused!, theirs);
    await pass();
    expect(held().get('asset', theirs.id)).toMatchObject({
      code: 'tw-2',
      condition: 'failed',
      mediaIds: [picture.id],
    });
    expect(
      held()
        .related('entriesOfAsset', theirs.id)
        .map(({ to }) => to),
    ).toEqual(['good', 'monitor', 'failed']);
    expect(held().related('actionsOfAsset', theirs.id)).toMatchObject([{ title: 'Rebuild it' }]);
    expect([held().count('asset'), app.engine.outbox.writes]).toEqual([2, []]);
  });

  test('discarding an asset drops the changes to it, and keeps the finding on it', async () => {
    const { app, held } = await clash();
    const discarded: string[] = [];
    app.engine.outbox.onDiscarded(({ name }) => discarded.push(name));
    await app.engine.outbox.discard(refusedOf(app)[0]!.key);
    await pass();
    expect(discarded).toEqual(['asset.create', 'condition.set']);
    expect(held().all('finding')).toMatchObject([{ note: 'Elsewhere' }, { note: 'On mine', assetId: null }]);
    expect(app.engine.outbox.writes).toEqual([]);
  });

  test('a removed member loses the circuit, and keeps three findings to read with the reason', async () => {
    const { open, addMember, run } = testCircuit();
    const inspector = addMember('inspector');
    const first = await open(inspector);
    first.device.online = false;
    for (const note of ['One', 'Two', 'Three']) await first.save('finding.report', criticalFinding(note));
    run('member.remove', { memberId: inspector.memberId });
    first.device.online = true;
    await pass(MINUTES);
    expect([first.phase(), first.records().count('asset')]).toEqual(['no-access', 0]);
    expect([...first.device.entries.keys()].filter((key) => !key.startsWith('outbox/'))).toEqual([]);

    first.kill();
    const app = await open(inspector, first.device);
    expect(app.counts()).toEqual({ waiting: 0, refused: 3 });
    expect(refusedOf(app).map(({ input }) => typedTextsOf(input)[0]?.text)).toEqual(['One', 'Two', 'Three']);
    expect(refusedOf(app)[0]).toMatchObject({
      circuitName: 'Test Ring',
      state: { refusal: { message: expect.stringContaining('not a member') } },
    });
  });

  test('a move that a colleague made first is refused in words, and the action shows its true state', async () => {
    const { open, run } = testCircuit();
    const { id: actionId } = run('action.create', { title: 'Sweep gravel' });
    const app = await open();
    app.device.online = false;
    await app.save('action.move', { actionId, expected: 'open', to: 'accepted' });
    run('action.move', { actionId, expected: 'open', to: 'declined', reason: 'Not our asset' });
    Object.assign(app.device, { online: true, socketsWork: false });
    await app.engine.outbox.send();
    await pass(10);
    const [refused] = refusedOf(app);
    expect(titleOf(refused!)).toBe('Mark “Sweep gravel” as accepted');
    expect(refused?.state).toMatchObject({
      refusal: { message: expect.stringContaining('made it declined') },
    });
    expect(app.records().get('action', actionId)?.status).toBe('declined');
  });

  test('a finding for a walk that was published meanwhile is kept outside it, with its effects', async () => {
    const { open, run, asset } = testCircuit();
    const { id: walkId } = run('walk.start', {});
    const app = await open();
    app.device.online = false;
    const { id } = await app.save('finding.report', criticalFinding('Late', { walkId, assetId: asset.id }));
    run('walk.publish', { walkId });
    app.device.online = true;
    await pass(MINUTES);
    expect(app.records().get('finding', id)?.walkId).toBeNull();
    expect([app.records().get('asset', asset.id)?.condition, app.records().count('action')]).toEqual([
      'failed',
      1,
    ]);
  });

  test('a walk is not published without a finding of its own that was set aside', async () => {
    const { open, run, held, assetNamed } = testCircuit();
    const app = await open();
    app.device.online = false;
    const { id: walkId } = await app.save('walk.start', {});
    const { id: assetId } = await app.save('asset.create', assetNamed('TW-2'));
    await app.save('finding.report', criticalFinding('In the walk', { walkId, assetId }));
    await app.save('walk.publish', { walkId });
    run('asset.create', assetNamed('TW-2'));
    app.device.online = true;
    await pass(MINUTES);
    expect(held().get('walk', walkId)?.status).toBe('draft');
    await app.engine.fix(refusedOf(app)[0]!, { code: 'TW-9' });
    await pass();
    expect([held().get('walk', walkId)?.status, held().all('finding')[0]?.walkId]).toEqual([
      'published',
      walkId,
    ]);
  });

  test('Complete waits for its evidence, with later moves of that action, while other writes go on', async () => {
    const { open, run, held } = testCircuit();
    const { id: actionId } = run('action.create', { title: 'Refit belt', evidenceRequired: true });
    const app = await open();
    const { id: mediaId } = await app.save('media.create', photo);
    await app.save('action.update', { actionId, evidenceMediaIds: [mediaId] });
    const states = ['open', 'accepted', 'in_progress', 'completed', 'verified'] as const;
    for (const [i, to] of states.slice(1).entries())
      await app.save('action.move', { actionId, expected: states[i]!, to });
    await app.save('finding.report', criticalFinding('Meanwhile'));
    await pass(10 * MINUTES);
    expect([held().get('action', actionId)?.status, held().count('finding')]).toEqual(['in_progress', 1]);
    expect(app.counts()).toEqual({ waiting: 2, refused: 0 });

    run('media.finishUpload', { mediaId, mime: 'image/jpeg' });
    app.engine.outbox.releaseHeld();
    await pass(10);
    expect(held().get('action', actionId)?.status).toBe('verified');
  });
});
