import { randomUUID } from 'node:crypto';
import { auditOf, commands, RecordStore, Refusal, ROLES, runCommand } from '../src';

export const SPOT = { lat: 52.07, lng: -1.01 };
const MINUTE_MS = 60_000;

/** A circuit with a member in each role, a sector and one good tyre wall. Its clock moves a minute with each write. */
export function testCircuit({ timeZone = 'Europe/London', start = '2027-03-01T09:00:00.000Z' } = {}) {
  const records = new RecordStore();
  const circuitId = randomUUID();
  const audit = [];
  let clock = Date.parse(start);

  const person = (name) => {
    const account = { id: randomUUID(), email: `${name}@example.test`, name };
    const run = (command, input = {}, { minutesAgo = 0, ...more } = {}) => {
      clock += MINUTE_MS;
      const [now, observedAt] = [clock, clock - minutesAgo * MINUTE_MS].map((ms) =>
        new Date(ms).toISOString(),
      );
      const context = { circuitId, account, key: randomUUID(), now, observedAt, ...more };
      const { answer, changes } = runCommand(commands[command], records, context, input);
      records.apply(changes);
      audit.push(...changes.map(auditOf).filter(Boolean));
      return answer;
    };
    return Object.assign(run, { id: account.id, email: account.email });
  };

  const people = Object.fromEntries(ROLES.map((role) => [role, person(role)]));
  const { admin } = people;
  const join = (member, role) => {
    admin('member.invite', { email: member.email, role });
    return member('member.join');
  };
  admin('circuit.create', { name: 'Test Ring', country: 'gb', lengthM: 4000, timeZone });
  for (const role of ROLES.slice(1)) join(people[role], role);
  const sector = admin('sector.create', { name: 'T1', startM: 0, endM: 500 });
  const addAsset = (code, more) =>
    admin('asset.create', { type: 'tyre_wall', code, sectorId: sector.id, ...SPOT, ...more });
  const assetId = addAsset('TW-1').id;

  return {
    ...people,
    records,
    audit,
    circuitId,
    sector,
    assetId,
    addAsset,
    person,
    join,
    asset: () => records.get('asset', assetId),
    entries: () => [...records.related('entriesOfAsset', assetId)].sort((a, b) => a.revision - b.revision),
    report: (severity, more, options) =>
      people.inspector('finding.report', { assetId, severity, note: 'Belt torn', ...SPOT, ...more }, options),
    photo(by, { uploaded = true } = {}) {
      const { id } = by('media.create', { circuitId, kind: 'photo', mime: 'image/jpeg', sizeBytes: 100 });
      if (uploaded) by('media.finishUpload', { mediaId: id, mime: 'image/jpeg' });
      return id;
    },
    move(by, actionId, to, more) {
      return by('action.move', { actionId, expected: records.get('action', actionId).status, to, ...more });
    },
  };
}

export function refusalOf(attempt) {
  try {
    attempt();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
  throw new Error('It was not refused.');
}
