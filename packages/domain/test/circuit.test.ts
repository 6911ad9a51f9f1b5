import { describe, expect, test } from 'vitest';
import {
  dayInZone,
  instantInZone,
  maySee,
  personName,
  rangeInZone,
  sectorsInOrder,
  walkProgress,
  walkView,
} from '../src';
import { refusalOf, SPOT, testCircuit } from './test-circuit';

const memberOf = (records, { id }) => records.related('membersByUser', id)[0];

describe('members', () => {
  test('the last active Admin stays, even where another is invited', () => {
    const { admin, records } = testCircuit();
    admin('member.invite', { email: 'Deputy@Example.test ', role: 'admin' });
    const memberId = memberOf(records, admin).id;
    expect(refusalOf(() => admin('member.remove', { memberId })).code).toBe('last_admin');
    expect(refusalOf(() => admin('member.changeRole', { memberId, role: 'viewer' })).code).toBe('last_admin');
    expect(
      refusalOf(() => admin('member.invite', { email: 'deputy@example.test', role: 'viewer' })).code,
    ).toBe('already_member');
  });

  test('removal ends access, unassigns open actions and keeps the name', () => {
    const { admin, assignee, records } = testCircuit();
    const { id } = admin('action.create', { title: 'Sweep', assigneeId: assignee.id });
    admin('member.remove', { memberId: memberOf(records, assignee).id });
    expect(records.get('action', id).assigneeId).toBeNull();
    expect(personName(records, assignee.id)).toBe('assignee');
    expect(refusalOf(() => assignee('action.update', { actionId: id })).status).toBe(404);
    expect(refusalOf(() => assignee('member.join')).status).toBe(404);
  });
});

describe('sectors and codes', () => {
  test('a sector may wrap the start line, but not pass the lap or repeat a name', () => {
    const { admin } = testCircuit();
    expect(admin('sector.create', { name: 'Südkehre', startM: 3900, endM: 100 }).order).toBe(1);
    expect(
      refusalOf(() => admin('sector.create', { name: 'T2', startM: 0, endM: 4001 })).fields,
    ).toHaveProperty('endM');
    expect(
      refusalOf(() => admin('sector.create', { name: 'su\u0308dkehre ', startM: 0, endM: 9 })).code,
    ).toBe('name_taken');
  });

  test('only an empty sector is archived, and restoring its asset brings it back', () => {
    const { admin, sector, assetId, records } = testCircuit();
    expect(refusalOf(() => admin('sector.archive', { sectorId: sector.id })).code).toBe('sector_in_use');
    admin('asset.archive', { assetId });
    admin('sector.archive', { sectorId: sector.id });
    expect(sectorsInOrder(records)).toEqual([]);
    admin('asset.restore', { assetId });
    expect(sectorsInOrder(records)).toEqual([sector]);
  });

  test('a code is unique whatever its case or outer spaces, archived assets included', () => {
    const { admin, addAsset, assetId } = testCircuit();
    admin('asset.archive', { assetId });
    expect(refusalOf(() => addAsset(' tw-1 '))).toMatchObject({
      code: 'code_taken',
      fields: { code: 'An archived asset already has the code TW-1.' },
    });
  });

  test('a bulk change gives the reason for each asset that it leaves alone', () => {
    const { admin, addAsset, assetId, report } = testCircuit();
    const free = addAsset('TW-2').id;
    report('high');
    expect(admin('asset.bulk', { assetIds: [assetId, free], change: { kind: 'archive' } })).toMatchObject({
      changedIds: [free],
      refused: [{ assetId, code: 'open_actions' }],
    });
  });
});

describe('walks', () => {
  function walked() {
    const circuit = testCircuit();
    const walkId = circuit.inspector('walk.start').id;
    circuit.inspector('walk.extendRoute', { walkId, points: [{ ...SPOT, t: '2027-03-01T09:30:00Z' }] });
    circuit.inspector('walk.answerChecklist', {
      walkId,
      sectorId: circuit.sector.id,
      results: { kerbs: 'pass', drains: 'fail' },
    });
    const seenByViewer = () =>
      ['walk', 'routeLeg', 'sectorCheck'].map((entity) =>
        maySee(circuit.records, 'viewer', entity, circuit.records.all(entity)[0]),
      );
    return { ...circuit, walkId, seenByViewer };
  }

  test('a published walk keeps the sectors that it had, checked or not', () => {
    const { inspector, admin, walkId, records } = walked();
    const skipped = admin('sector.create', { name: 'Skipped', startM: 10, endM: 20 });
    inspector('walk.publish', { walkId });
    const asPublished = () =>
      walkProgress(records, records.get('walk', walkId)).map(({ sector, unanswered }) => [
        sector.name,
        unanswered.length,
      ]);
    const before = asPublished();
    admin('sector.archive', { sectorId: skipped.id });
    admin('sector.create', { name: 'Later', startM: 20, endM: 30 });
    expect(before).toContainEqual(['Skipped', 18]);
    expect(asPublished()).toEqual(before);
  });

  test('publishing waits for uploads, then shows the walk to all and locks it', () => {
    const { inspector, admin, walkId, report, photo, seenByViewer, records } = walked();
    const mediaId = photo(inspector, { uploaded: false });
    const findingId = report('low', { walkId, mediaIds: [mediaId] }).id;
    expect(seenByViewer()).toEqual([false, false, false]);
    expect(refusalOf(() => inspector('walk.publish', { walkId })).code).toBe('uploads_pending');
    inspector('media.finishUpload', { mediaId, mime: 'image/jpeg' });
    const published = inspector('walk.publish', { walkId });
    expect(published).toEqual(walkView(records, records.get('walk', walkId)));
    expect([published.route.length, published.checklist.length]).toEqual([1, 2]);
    expect(seenByViewer()).toEqual([true, true, true]);
    for (const [name, input] of [
      ['walk.delete', { walkId }],
      ['finding.update', { findingId, note: 'Later' }],
      ['media.delete', { mediaId }],
    ]) {
      expect(refusalOf(() => admin(name, input)).code).toBe('locked');
    }
  });

  test.each(['walk.publish', 'walk.delete'])(
    'a finding that arrives after %s is kept outside the walk, with its effects',
    (ending) => {
      const { inspector, walkId, report, asset } = walked();
      inspector(ending, { walkId });
      expect(report('critical', { walkId }).walkId).toBeNull();
      expect(asset().condition).toBe('failed');
    },
  );

  test('deleting a draft removes its route and checklist, and keeps its findings and their actions', () => {
    const { inspector, walkId, report, records } = walked();
    const findingId = report('high', { walkId }).id;
    inspector('walk.delete', { walkId });
    expect(['walk', 'routeLeg', 'sectorCheck'].map((entity) => records.count(entity))).toEqual([0, 0, 0]);
    expect(records.all('action')).toMatchObject([{ findingId, origin: 'walk', originId: null }]);
  });
});

test('a Viewer logs an incident with unassigned actions, and only an Admin closes it', () => {
  const { viewer, admin, assignee, sector } = testCircuit();
  const incidentId = viewer('incident.log', {
    occurredAt: '2027-03-01T08:00:00+01:00',
    sectorId: sector.id,
    type: 'debris',
    ...SPOT,
  }).id;
  const action = { title: 'Sweep', origin: 'incident', originId: incidentId };
  expect(viewer('action.create', action).origin).toBe('incident');
  expect(refusalOf(() => viewer('action.create', { ...action, assigneeId: assignee.id })).status).toBe(403);
  expect(refusalOf(() => viewer('incident.update', { incidentId, status: 'closed' })).status).toBe(403);
  expect(admin('incident.update', { incidentId, status: 'closed' }).occurredAt).toBe(
    '2027-03-01T07:00:00.000Z',
  );
  expect(refusalOf(() => viewer('incident.update', { incidentId, cars: 3 })).code).toBe('locked');
});

test('media named by two devices is all kept, and one deleted meanwhile stays deleted', () => {
  const { admin, photo, assetId, asset } = testCircuit();
  const [first, second, gone] = [photo(admin), photo(admin), photo(admin)];
  admin('asset.update', { assetId, mediaIds: [first, gone] });
  admin('media.delete', { mediaId: gone });
  admin('asset.update', { assetId, mediaIds: [gone, second] });
  expect(asset().mediaIds).toEqual([first, second]);
});

describe("days in a circuit's zone", () => {
  test('a range takes in 23:30 on its last day, also across a change of clocks', () => {
    expect(rangeInZone('2027-03-28', '2027-03-28', 'Europe/London')).toEqual({
      start: '2027-03-28T00:00:00.000Z',
      end: '2027-03-28T23:00:00.000Z',
    });
    expect(dayInZone(instantInZone('2027-03-01', '23:30', 'Pacific/Honolulu'), 'Pacific/Honolulu')).toBe(
      '2027-03-01',
    );
    expect(instantInZone('2027-03-01', '00:00', 'Asia/Kathmandu')).toBe('2027-02-28T18:15:00.000Z');
  });

  test('a day whose midnight the clocks skip starts at its first instant', () => {
    expect(instantInZone('2027-09-05', '00:00', 'America/Santiago')).toBe('2027-09-05T04:00:00.000Z');
  });
});
