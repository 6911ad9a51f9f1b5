import { activeMember, noSuchCircuit, type Account, type Actor } from '@racetrack/domain';
import type { RateLimiterRes } from 'rate-limiter-flexible';
import type { Head } from '../../db/record-storage';
import type { CircuitCopy } from '../circuits/circuit-copy';
import type { Services } from '../services';
import { TooMany } from '../too-many';
import type { Caller } from './sessions';

/** Who holds this token. The request counts against their limit. */
export async function admitAccount(services: Services, token?: string, circuitId?: string): Promise<Caller> {
  const caller = await services.sessions.identify(token, circuitId);
  await services.requestLimit.consume(caller.account.id).catch(({ msBeforeNext }: RateLimiterRes) => {
    throw new TooMany('Too many requests. Try again in a minute.', msBeforeNext);
  });
  return caller;
}

/** The circuit as of `head` or later. A stranger cannot make the server load one. */
export async function openCircuit(
  { circuits, storage }: Services,
  account: Account,
  circuitId: string,
  head: Head | undefined,
): Promise<CircuitCopy> {
  if (!head) throw noSuchCircuit();
  if (!circuits.has(circuitId)) {
    const memberships = await storage.lookUp('member', account.email);
    if (!memberships.some((member) => member.circuitId === circuitId)) throw noSuchCircuit();
  }
  return circuits.open(circuitId, head);
}

export function actorIn({ records }: CircuitCopy, { id: userId }: Account): Actor {
  const member = activeMember(records, userId);
  if (!member) throw noSuchCircuit();
  return { userId, role: member.role };
}
