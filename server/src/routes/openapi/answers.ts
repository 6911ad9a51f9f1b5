import {
  REFUSAL_STATUS,
  type AnswerOf,
  type AuditEntry,
  type CommandName,
  type Entity,
  type Passkey,
  type RefusalBody,
  type RefusalCode,
} from '@racetrack/domain';
import * as z from 'zod';
import type { Route } from '../route';
import { FILE_ANSWERS } from './file-answers';
import { CIRCUIT, count, describe, moment, pageOf, rejectedLines, text, uuid, type Answer } from './parts';
import * as schemas from './record-schemas';

const listOf = <Item>(item: z.ZodType<Item>) => z.object({ items: z.array(item) });
const nothing = z.object({});
const refusalCode = z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]).meta({ id: 'RefusalCode' });
const fieldValues = z.record(text, z.unknown()).nullable();

export const refusal = z
  .object({
    error: describe<RefusalBody>('RefusalBody', {
      code: refusalCode,
      message: text,
      fields: z.record(text, text).optional(),
      rejected: rejectedLines.optional(),
    }),
  })
  .meta({ id: 'Refusal' });

const auditEntry = describe<AuditEntry>('AuditEntry', {
  id: uuid,
  circuitId: uuid,
  seq: count,
  entity: z.enum(Object.keys(schemas.STORED_RECORDS) as Entity[]),
  entityId: uuid,
  change: z.enum(['created', 'updated', 'deleted']),
  old: fieldValues,
  new: fieldValues,
  cause: text,
  by: uuid,
  at: moment,
  observedAt: moment,
});

const session = z.object({ token: text, user: schemas.account });
const passkey = describe<Passkey>('Passkey', {
  id: uuid,
  name: text,
  createdAt: moment,
  lastUsedAt: moment.nullable(),
});

const recordEvent = z.union(
  Object.entries(schemas.STORED_RECORDS).map(([entity, record]) =>
    z.object({ entity: z.literal(entity), id: uuid, change: record.nullable(), seq: count }),
  ),
);

const COMMAND_ANSWERS: { [Name in CommandName]: z.ZodType<AnswerOf<Name>> } = {
  'circuit.create': schemas.circuit,
  'circuit.update': schemas.circuit,
  'member.invite': schemas.member,
  'member.changeRole': schemas.member,
  'member.remove': schemas.member,
  'member.join': schemas.member,
  'sector.create': schemas.sector,
  'sector.update': schemas.sector,
  'sector.reorder': listOf(schemas.sector),
  'sector.archive': schemas.sector,
  'asset.create': schemas.asset,
  'asset.update': schemas.asset,
  'asset.archive': schemas.asset,
  'asset.restore': schemas.asset,
  'asset.bulk': z.object({
    changedIds: z.array(uuid),
    entryIds: z.array(uuid),
    refused: z.array(z.object({ assetId: uuid, code: refusalCode, message: text })),
  }),
  'condition.set': schemas.conditionEntry,
  'condition.check': schemas.conditionEntry,
  'condition.correct': z.object({
    items: z.array(schemas.conditionEntry),
    refused: z.array(z.object({ entryId: uuid, code: refusalCode, message: text })),
  }),
  'finding.report': schemas.finding,
  'finding.update': schemas.finding,
  'action.create': schemas.action,
  'action.update': schemas.action,
  'action.move': schemas.action,
  'walk.start': schemas.walk,
  'walk.update': schemas.walk,
  'walk.extendRoute': z.object({ added: count }),
  'walk.answerChecklist': schemas.sectorCheck,
  'walk.publish': schemas.walk,
  'walk.delete': schemas.storedWalk,
  'incident.log': schemas.incident,
  'incident.update': schemas.incident,
  'media.create': z.object({ ...schemas.mediaFields, uploadUrl: text }),
  'media.finishUpload': schemas.media,
  'media.delete': schemas.media,
};

const COLLECTIONS = ['member', 'sector', 'asset', 'finding', 'action', 'walk', 'incident'] as const;

const OTHER_ANSWERS: Record<string, Answer> = {
  'GET /health': z.object({ status: z.literal('ok') }),
  'GET /openapi.json': z.looseObject({ openapi: text }),
  'POST /auth/code': nothing,
  'POST /auth/verify': session,
  'POST /auth/passkey/options': z.looseObject({ challenge: text }),
  'POST /auth/passkey/verify': z.union([session, passkey]),
  'GET /auth/passkeys': pageOf(passkey),
  'DELETE /auth/passkeys/:passkeyId': passkey,
  'GET /.well-known/apple-app-site-association': z.object({
    webcredentials: z.object({ apps: z.array(text) }),
  }),
  'GET /.well-known/assetlinks.json': z.array(z.looseObject({ relation: z.array(text) })),
  'GET /media/:mediaId': schemas.media,
  'PUT /media/:mediaId/content': schemas.media,
  'GET /media/:mediaId/content': '*/*',
  'POST /auth/sign-out': nothing,
  'GET /account': schemas.account,
  'PATCH /account': schemas.account,
  'GET /circuits': pageOf(schemas.circuit),
  'POST /circuits/sample': schemas.circuit,
  [`GET ${CIRCUIT}`]: schemas.circuit,
  ...Object.fromEntries(
    COLLECTIONS.flatMap((entity) => [
      [`GET ${CIRCUIT}/${entity}s`, pageOf(schemas[entity])],
      [`GET ${CIRCUIT}/${entity}s/:${entity}Id`, schemas[entity]],
    ]),
  ),
  [`GET ${CIRCUIT}/assets/:assetId/conditions`]: pageOf(schemas.conditionEntry),
  ...FILE_ANSWERS,
  [`GET ${CIRCUIT}/audit`]: pageOf(auditEntry),
  [`GET ${CIRCUIT}/changes`]: z.object({
    items: z.array(recordEvent),
    cursor: count.describe('Pass it as `after`'),
    more: z.boolean(),
    epoch: text.describe('New after a restore. A cursor from another epoch, or another role, is void'),
    role: schemas.role,
  }),
};

/** A test fails for any route that has none. */
export function answerOf({ method, path, command }: Route): Answer | undefined {
  return command ? COMMAND_ANSWERS[command] : OTHER_ANSWERS[`${method} ${path}`];
}
