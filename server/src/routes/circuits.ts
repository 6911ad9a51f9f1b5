import { randomUUID } from 'node:crypto';
import {
  activeMember,
  circuitView,
  commands,
  derivedId,
  foldText,
  idField,
  Refusal,
  requireRecord,
  WRITE_KEY_HEADER,
  type CircuitView,
} from '@racetrack/domain';
import * as z from 'zod';
import { joinCircuits } from '../lib/auth/accounts';
import { countAttempt } from '../lib/auth/attempts';
import { runs, type Operation } from '../lib/circuits/operation';
import { makesSample } from '../lib/circuits/sample';
import { pageOf, pageQuery, sortedBy } from '../lib/paging';
import { declareCommand } from './commands';
import { accountRoute, memberRoute, write, type AccountCall, type Route } from './route';

/** Each one stores thousands of records. */
const SAMPLES_IN_TEN_MINUTES = 20;

async function createCircuit(call: AccountCall, operation: Operation): Promise<unknown> {
  const { account, body, req, services } = call;
  const isAllowed = (entry: string) =>
    entry.startsWith('@') ? account.email.endsWith(entry) : account.email === entry;
  if (services.settings.circuitCreators?.some(isAllowed) === false)
    throw new Refusal(
      'not_allowed',
      'Only certain people can create a circuit on this server. Ask an Admin to invite you.',
    );
  // The id follows from the key, so that a repeat meets the circuit that its first sending made.
  const key = req.get(WRITE_KEY_HEADER) ?? randomUUID();
  const circuitId = idField.safeParse(body.id).data ?? derivedId(`${account.id} ${key} circuit`);
  return (await write({ ...call, circuitId }, operation)).answer;
}

async function viewsOf({ services, account }: AccountCall): Promise<CircuitView[]> {
  const views: CircuitView[] = [];
  for (const { circuitId } of await joinCircuits(services, account)) {
    const head = await services.storage.head(circuitId);
    const records = head && (await services.circuits.open(circuitId, head)).records;
    const member = records && activeMember(records, account.id);
    if (member) views.push(circuitView(records, requireRecord(records, 'circuit', circuitId), member.role));
  }
  return views;
}

const byName = ({ name, id }: CircuitView) => [foldText(name), id];

export const circuitRoutes: Route[] = [
  accountRoute({
    method: 'GET',
    path: '/circuits',
    summary: 'List your circuits by name, taking up any invitations',
    query: pageQuery,
    handle: async (call) => pageOf(sortedBy(await viewsOf(call), byName), byName, call.query),
  }),
  accountRoute({
    ...declareCommand('circuit.create'),
    handle: (call) => createCircuit(call, runs('circuit.create', commands['circuit.create'], call.body)),
  }),
  accountRoute({
    method: 'POST',
    path: '/circuits/sample',
    summary: 'Create a synthetic circuit with assets and history, with yourself as its Admin',
    status: 201,
    input: z.object({ id: idField.optional() }),
    async handle(call) {
      await countAttempt(call.services.db, `sample ${call.account.id}`, SAMPLES_IN_TEN_MINUTES);
      return createCircuit(call, makesSample());
    },
  }),
  memberRoute({
    method: 'GET',
    path: '/circuits/:circuitId',
    summary: 'Read a circuit, with your role and its open actions and incidents',
    audience: 'member',
    handle: ({ records, circuitId, actor }) =>
      circuitView(records, requireRecord(records, 'circuit', circuitId), actor.role),
  }),
];
