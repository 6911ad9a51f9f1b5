import {
  checkAudience,
  correctForClock,
  idField,
  noSuchCircuit,
  parseInput,
  Refusal,
  SEQ_HEADER,
  writeTimesInput,
  type Account,
  type Actor,
  type Command,
  type CommandName,
  type Records,
  type WriteMethod,
} from '@racetrack/domain';
import type { Request, Response } from 'express';
import * as z from 'zod';
import { actorIn, admitAccount, openCircuit } from '../lib/auth/admission';
import type { Caller } from '../lib/auth/sessions';
import type { CircuitCopy } from '../lib/circuits/circuit-copy';
import type { Operation } from '../lib/circuits/operation';
import type { Written } from '../lib/circuits/write-batch';
import { timestamp } from '../lib/clock';
import { sha256 } from '../lib/digest';
import type { Services } from '../lib/services';
import { readBytes, readJson, type JsonObject } from '../middleware/body';
import { writeKeyOf } from '../middleware/write-key';

/** What the API's description and the access test know of a route. */
interface Declaration<Query extends z.ZodObject, Input extends z.ZodObject> {
  method: 'GET' | WriteMethod;
  path: string;
  summary: string;
  /** Of a success. 200 unless stated. */
  status?: number;
  query?: Query;
  /** The JSON body. A command's also holds its path parameters. */
  input?: Input;
  /** The body is a file of at most so many bytes. With neither this nor `input`, it is left unread. */
  file?: number;
  /** The command that it runs, which then checks the input and the audience itself, after any repeated key. */
  command?: CommandName;
}

export interface Route extends Declaration<z.ZodObject, z.ZodObject> {
  audience: 'anyone' | Command['audience'];
  /** Resolves to the answer, which is sent as JSON, or to undefined where the route has answered by itself. */
  serve(req: Request, res: Response, services: Services): Promise<unknown>;
}

export interface Call<Query = unknown, Input = unknown> {
  req: Request;
  res: Response;
  services: Services;
  /** The path parameter of that name, as an id. */
  id(name: `${string}Id`): string;
  query: Query;
  input: Input;
  /** The JSON body as it was sent. */
  body: JsonObject;
  bytes: Buffer;
}

export type AccountCall<Query = unknown, Input = unknown> = Call<Query, Input> & Caller;

export interface WriteOptions {
  /** Stands for a body that the route read by itself, when a repeated key is checked. */
  contentHash?: string;
  announceOnce?: boolean;
}

export interface MemberCall<Query = unknown, Input = unknown> extends AccountCall<Query, Input> {
  circuitId: string;
  copy: CircuitCopy;
  /** Committed state. It moves on at each `await`. */
  records: Records;
  actor: Actor;
}

type Handled<Query extends z.ZodObject, Input extends z.ZodObject, Given> = Declaration<Query, Input> & {
  handle(call: Given): unknown;
};

const NO_BYTES = Buffer.alloc(0);

export function bearerToken(req: Request): string | undefined {
  return /^Bearer +(\S+)$/i.exec(req.headers.authorization ?? '')?.[1];
}

function pathId(req: Request, name: string): string {
  const { data } = idField.safeParse(req.params[name]);
  if (!data) throw new Refusal('not_found', 'There is nothing with that id.');
  return data;
}

async function readCall<Query extends z.ZodObject, Input extends z.ZodObject>(
  { query, input, file, command }: Declaration<Query, Input>,
  req: Request,
  res: Response,
  services: Services,
): Promise<Call<z.output<Query>, z.output<Input>>> {
  const parsedQuery = query && parseInput(query, req.query);
  const body = input ? await readJson(req) : {};
  return {
    req,
    res,
    services,
    id: (name) => pathId(req, name),
    query: parsedQuery as z.output<Query>,
    input: (input && !command ? parseInput(input, body) : undefined) as z.output<Input>,
    body,
    bytes: file ? await readBytes(req, file) : NO_BYTES,
  };
}

/** Needs no sign-in. */
export function openRoute<Query extends z.ZodObject, Input extends z.ZodObject>(
  route: Handled<Query, Input, Call<z.output<Query>, z.output<Input>>>,
): Route {
  return {
    ...route,
    audience: 'anyone',
    serve: async (...exchange) => route.handle(await readCall(route, ...exchange)),
  };
}

/** For anyone who is signed in. */
export function accountRoute<Query extends z.ZodObject, Input extends z.ZodObject>(
  route: Handled<Query, Input, AccountCall<z.output<Query>, z.output<Input>>>,
): Route {
  return {
    ...route,
    audience: 'account',
    async serve(req, res, services) {
      const caller = await admitAccount(services, bearerToken(req));
      return route.handle({ ...(await readCall(route, req, res, services)), ...caller });
    },
  };
}

const circuitInBody = z.object({ circuitId: idField });

/**
 * For members of one circuit, whose role is checked before the body is read. The circuit is the path's `:circuitId`,
 * else that of the record in the path, else the body's `circuitId`.
 */
export function memberRoute<Query extends z.ZodObject, Input extends z.ZodObject>(
  route: Handled<Query, Input, MemberCall<z.output<Query>, z.output<Input>>> & {
    audience: 'member' | 'inspector' | 'admin';
    tokenOf?: (req: Request) => string | undefined;
  },
): Route {
  const firstParameter = /:(\w+)/.exec(route.path)?.[1];
  return {
    ...route,
    async serve(req, res, services) {
      const named = idField.safeParse(req.params.circuitId ?? '').data;
      const caller = await admitAccount(services, (route.tokenOf ?? bearerToken)(req), named);
      const early = firstParameter ? undefined : await readCall(route, req, res, services);
      let circuitId = named;
      if (early) circuitId = parseInput(circuitInBody, early.body).circuitId;
      else if (firstParameter && firstParameter !== 'circuitId')
        circuitId = await services.storage.circuitOf(pathId(req, firstParameter));
      if (!circuitId) throw noSuchCircuit();

      const head = named ? caller.head : await services.storage.head(circuitId);
      const copy = await openCircuit(services, caller.account, circuitId, head);
      const actor = actorIn(copy, caller.account);
      if (!route.command) checkAudience(route.audience, actor);
      const call = early ?? (await readCall(route, req, res, services));
      return route.handle({ ...call, ...caller, circuitId, copy, records: copy.records, actor });
    },
  };
}

/** Takes an operation through the write path on behalf of a request. */
export async function write<Answer>(
  { req, res, services, body, bytes, account, circuitId }: Call & { account: Account; circuitId: string },
  operation: Operation<Answer>,
  { contentHash, announceOnce }: WriteOptions = {},
): Promise<Written<Answer>> {
  // A file leaves no room for the times in the body, so they may also come in the query.
  const times = parseInput(writeTimesInput, { ...req.query, ...body });
  const written = await services.writePath.write({
    circuitId,
    account,
    operation,
    writeKey: writeKeyOf(req, contentHash ?? (bytes.length > 0 ? sha256(bytes) : body)),
    observedAt: times.observedAt && correctForClock(timestamp(), times.observedAt, times.sentAt),
    announceOnce,
  });
  res.setHeader(SEQ_HEADER, written.seq);
  return written;
}
