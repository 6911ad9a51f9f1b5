import { describe, expect, test } from 'vitest';
import { assetTimeline, editSentences, movesFor, repairSettlesAsset, unresolvedFindings } from '../src';
import { refusalOf, SPOT, testCircuit } from './test-circuit';

function assigned(severity = 'critical') {
  const circuit = testCircuit();
  const finding = circuit.report(severity, { mediaIds: [circuit.photo(circuit.inspector)] });
  const actionId = circuit.records.related('actionsOfFinding', finding.id)[0].id;
  circuit.admin('action.update', { actionId, assigneeId: circuit.assignee.id });
  return { ...circuit, finding, actionId };
}

function inProgress() {
  const circuit = assigned();
  for (const to of ['accepted', 'in_progress']) circuit.move(circuit.assignee, circuit.actionId, to);
  return circuit;
}

describe('findings', () => {
  test.each([
    ['critical', 'failed', 'urgent', '2027-03-02'],
    ['high', 'poor', 'normal', '2027-03-09'],
  ])(
    "a %s finding sets %s and creates an %s action, due by the circuit's calendar",
    (severity, condition, priority, dueOn) => {
      const { report, records, asset, entries } = testCircuit({
        timeZone: 'Pacific/Auckland',
        start: '2027-03-01T20:00:00.000Z',
      });
      const finding = report(severity);
      const actions = records.all('action');
      expect(actions).toMatchObject([
        {
          title: 'TW-1: Belt torn',
          origin: 'walk',
          findingId: finding.id,
          assetId: asset().id,
          assigneeId: null,
          status: 'open',
          evidenceRequired: true,
          priority,
          dueOn,
        },
      ]);
      expect(entries().at(-1)).toMatchObject({
        from: 'good',
        to: condition,
        cause: 'finding',
        findingId: finding.id,
        actionId: actions[0].id,
      });
    },
  );

  test('one critical finding is audited as the finding, the action and good to failed', () => {
    const { report, audit } = testCircuit();
    audit.length = 0;
    report('critical');
    expect(audit).toMatchObject([
      { entity: 'finding', change: 'created' },
      { entity: 'action', change: 'created' },
      { entity: 'asset', old: { condition: 'good' }, new: { condition: 'failed' } },
      { entity: 'conditionEntry', new: { cause: 'finding' } },
    ]);
  });

  test.each(['low', 'medium'])('a %s finding changes nothing', (severity) => {
    const { report, records, asset } = testCircuit();
    const before = asset();
    report(severity);
    expect(asset()).toBe(before);
    expect(records.all('action')).toEqual([]);
  });

  test('raising the severity applies the rule once, and lowering it undoes nothing', () => {
    const { report, inspector, assetId, records, asset } = testCircuit();
    const findingId = report('low').id;
    for (const severity of ['high', 'critical', 'low']) inspector('finding.update', { findingId, severity });
    expect(asset().condition).toBe('failed');
    expect(records.all('action')).toMatchObject([{ priority: 'urgent', dueOn: '2027-03-01' }]);
    inspector('condition.set', { assetId, condition: 'good' });
    inspector('finding.update', { findingId, severity: 'critical' });
    expect(asset().condition).toBe('good');
    expect(records.count('action')).toBe(1);
  });

  test('an action made by hand needs evidence once its finding is raised to a serious one', () => {
    const { report, inspector, records } = testCircuit();
    const findingId = report('medium').id;
    inspector('action.create', { title: 'Look at the belt', findingId });
    inspector('finding.update', { findingId, severity: 'critical' });
    expect(records.all('action')).toMatchObject([{ priority: 'urgent', evidenceRequired: true }]);
  });

  test('naming the asset afterwards applies the rule to it', () => {
    const { report, inspector, assetId, records, asset } = testCircuit();
    inspector('finding.update', { findingId: report('high', { assetId: null }).id, assetId });
    expect(asset().condition).toBe('poor');
    expect(records.all('action')).toMatchObject([{ assetId }]);
  });

  test("an incident's finding gives its action that origin", () => {
    const { report, viewer, sector, records } = testCircuit();
    const incident = viewer('incident.log', {
      occurredAt: '2027-03-01T08:00:00Z',
      sectorId: sector.id,
      type: 'fire',
      ...SPOT,
    });
    report('high', { incidentId: incident.id });
    expect(records.all('action')).toMatchObject([{ origin: 'incident', originId: incident.id }]);
  });

  test('a finding for an archived asset is kept, with its effects', () => {
    const { report, admin, assetId, asset } = testCircuit();
    admin('asset.archive', { assetId });
    expect(report('critical').assetId).toBe(assetId);
    expect(asset().condition).toBe('failed');
  });

  test('only its author or an Admin edits a finding', () => {
    const { report, admin, person, join } = testCircuit();
    const other = person('second');
    join(other, 'inspector');
    const findingId = report('low').id;
    expect(refusalOf(() => other('finding.update', { findingId, note: 'Mine' })).status).toBe(403);
    expect(admin('finding.update', { findingId, note: 'Seen' }).note).toBe('Seen');
  });
});

describe('actions', () => {
  test('each role is offered only its own moves', () => {
    const { records, actionId, admin, inspector, assignee, viewer, move } = assigned();
    const offered = Object.entries({ admin, inspector, assignee, viewer }).map(([role, { id }]) =>
      movesFor({ role, userId: id }, records.get('action', actionId)),
    );
    expect(offered).toEqual([['accepted', 'declined'], [], ['accepted', 'declined'], []]);
    expect(refusalOf(() => move(inspector, actionId, 'accepted')).status).toBe(403);
    expect(refusalOf(() => move(admin, actionId, 'completed')).code).toBe('move_not_possible');
  });

  test('a move from a state that has passed says who moved it', () => {
    const { admin, assignee, actionId, move } = assigned();
    move(admin, actionId, 'accepted');
    expect(
      refusalOf(() => assignee('action.move', { actionId, expected: 'open', to: 'accepted' })),
    ).toMatchObject({
      code: 'state_moved',
      message: 'This action is no longer open: admin made it accepted.',
    });
  });

  test('a reason for declining is trimmed before it is counted', () => {
    const { assignee, actionId, move } = assigned();
    expect(
      refusalOf(() => move(assignee, actionId, 'declined', { reason: '  no   ' })).fields,
    ).toHaveProperty('reason');
    expect(move(assignee, actionId, 'declined', { reason: ' Not our asset ' }).declineReason).toBe(
      'Not our asset',
    );
  });

  test("completing needs uploaded evidence, and the finding's photo is none", () => {
    const { assignee, actionId, move, photo, finding } = inProgress();
    expect(refusalOf(() => move(assignee, actionId, 'completed')).code).toBe('evidence_required');
    expect(
      refusalOf(() => assignee('action.update', { actionId, evidenceMediaIds: finding.mediaIds })).status,
    ).toBe(409);
    const mediaId = photo(assignee, { uploaded: false });
    assignee('action.update', { actionId, evidenceMediaIds: [mediaId] });
    expect(refusalOf(() => move(assignee, actionId, 'completed')).code).toBe('uploads_pending');
    assignee('media.finishUpload', { mediaId, mime: 'image/jpeg' });
    expect(move(assignee, actionId, 'completed').status).toBe('completed');
    expect(refusalOf(() => assignee('media.delete', { mediaId })).code).toBe('locked');
  });

  test('only an Admin reassigns, or lifts the need for evidence', () => {
    const { inspector, assignee, viewer, admin, actionId } = assigned();
    for (const change of [{ evidenceRequired: false }, { assigneeId: null }]) {
      for (const by of [inspector, assignee])
        expect(refusalOf(() => by('action.update', { actionId, ...change })).status).toBe(403);
    }
    expect(
      refusalOf(() => admin('action.update', { actionId, assigneeId: viewer.id })).fields,
    ).toHaveProperty('assigneeId');
  });

  test('archiving names the open actions that block it, and a declined one does not', () => {
    const { admin, assetId, actionId, move } = assigned();
    expect(refusalOf(() => admin('asset.archive', { assetId })).message).toBe(
      'TW-1 has 1 open action: “TW-1: Belt torn”.',
    );
    move(admin, actionId, 'declined', { reason: 'Being removed' });
    expect(admin('asset.archive', { assetId }).archivedAt).not.toBeNull();
  });
});

describe('"good" is suggested on verifying', () => {
  function completed(meanwhile = (_circuit) => {}) {
    const circuit = inProgress();
    const { assignee, actionId, photo, move, records } = circuit;
    meanwhile(circuit);
    assignee('action.update', { actionId, evidenceMediaIds: [photo(assignee)] });
    move(assignee, actionId, 'completed');
    return { ...circuit, settles: () => repairSettlesAsset(records, records.get('action', actionId)) };
  }

  test('where the repair is all that was wrong', () => {
    expect(completed(({ report }) => report('low')).settles()).toBe(true);
  });

  test('not while another action is open', () => {
    const { settles } = completed(({ admin, assetId }) =>
      admin('action.create', { title: 'Paint', assetId }),
    );
    expect(settles()).toBe(false);
  });

  test('not past a critical finding whose action was declined', () => {
    const { settles } = completed(({ admin, report, records, move }) => {
      const [action] = records.related('actionsOfFinding', report('critical').id);
      move(admin, action.id, 'declined', { reason: 'Not our asset' });
    });
    expect(settles()).toBe(false);
  });

  test('not where the asset was found failed after the repair', () => {
    const { settles, inspector, assetId } = completed();
    inspector('condition.set', { assetId, condition: 'failed' });
    expect(settles()).toBe(false);
  });
});

test('the timeline tells the story from damage to verified repair', () => {
  const { admin, assignee, actionId, assetId, move, photo, records, asset, finding } = inProgress();
  assignee('action.update', { actionId, evidenceMediaIds: [photo(assignee)] });
  move(assignee, actionId, 'completed');
  expect(refusalOf(() => move(assignee, actionId, 'verified')).status).toBe(403);
  move(admin, actionId, 'in_progress');
  move(assignee, actionId, 'completed');
  expect(unresolvedFindings(records, assetId)).toEqual([finding]);
  move(admin, actionId, 'verified', { condition: 'good' });
  admin('asset.update', { assetId, code: 'TW-01', notes: 'New belt', lat: SPOT.lat + 0.0001 });

  const [edit, ...rest] = assetTimeline(records, asset());
  expect(editSentences(records, edit, String)).toEqual([
    'Code changed from TW-1 to TW-01',
    'Moved 11 m on the map',
    'Notes set to “New belt”',
  ]);
  expect(rest.map(({ entry, step }) => entry?.cause ?? step.status)).toEqual([
    'repair',
    'completed',
    'in_progress',
    'completed',
    'in_progress',
    'accepted',
    'finding',
    'created',
  ]);
  expect(rest.at(-2)).toMatchObject({ finding, actions: [{ id: actionId }] });
  expect(unresolvedFindings(records, assetId)).toEqual([]);
});
