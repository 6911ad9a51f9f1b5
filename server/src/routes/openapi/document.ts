import { idField, SEQ_HEADER, WRITE_KEY_HEADER, writeTimesInput } from '@racetrack/domain';
import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { VERSION } from '../../lib/version';
import type { Route } from '../route';
import { answerOf, refusal } from './answers';

const AUDIENCES: Record<Route['audience'], string> = {
  anyone: 'Needs no sign-in.',
  account: 'For anyone who is signed in.',
  member: "For the circuit's members. A record may allow fewer of them.",
  inspector: 'For Admins and Inspectors.',
  admin: 'For Admins.',
};

const FILE = { schema: { type: 'string', contentMediaType: 'application/octet-stream' } } as const;
const writeKeyHeader = z.object({
  [WRITE_KEY_HEADER]: z.string().optional().describe('A repeat gets the first answer and changes nothing'),
});
const seqHeader = z.object({ [SEQ_HEADER]: z.int().describe("The circuit's `seq` with this write in it") });

const parametersOf = (path: string): string[] =>
  Array.from(path.matchAll(/:(\w+)/g), ([, name]) => String(name));

function requestBodyOf({
  method,
  path,
  input,
  file,
  command,
}: Route): ZodOpenApiOperationObject['requestBody'] {
  if (file || (method === 'PUT' && !input))
    return {
      required: true,
      description: 'The file itself, with any content type',
      content: { '*/*': FILE },
    };
  if (!input) return undefined;
  const fields = Object.entries(input.shape).filter(([field]) => !parametersOf(path).includes(field));
  if (method === 'DELETE' && fields.length === 0) return undefined;
  const schema = z.object({ ...Object.fromEntries(fields), ...(command && writeTimesInput.shape) });
  return { required: !schema.safeParse({}).success, content: { 'application/json': { schema } } };
}

function operationOf(route: Route): ZodOpenApiOperationObject {
  const { method, path, summary, audience, query, command, status = 200 } = route;
  const answer = answerOf(route);
  const pathFields = parametersOf(path).map((name) => [name, name.endsWith('Id') ? idField : z.string()]);
  const [, root, , noun] = path.split('/');
  const takesKey = method !== 'GET' && root !== 'auth';
  return {
    operationId: command ?? `${method.toLowerCase()}${path.replaceAll(/\W+/g, '_')}`,
    tags: [noun && root === 'circuits' ? noun : String(root)],
    summary,
    description: AUDIENCES[audience],
    security: audience === 'anyone' ? [] : [{ session: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(pathFields)),
      ...(query && { query }),
      ...(takesKey && { header: writeKeyHeader }),
    },
    requestBody: requestBodyOf(route),
    responses: {
      [status]: {
        description: 'Done',
        ...(command && { headers: seqHeader }),
        content:
          typeof answer === 'string'
            ? { [answer]: { schema: { type: 'string' } } }
            : { 'application/json': { schema: answer } },
      },
      default: { description: 'A refusal', content: { 'application/json': { schema: refusal } } },
    },
  };
}

export function describeApi(routes: readonly Route[], publicUrl: string): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes)
    Object.assign((paths[route.path.replaceAll(/:(\w+)/g, '{$1}')] ??= {}), {
      [route.method.toLowerCase()]: operationOf(route),
    });
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Racetrack',
      version: VERSION,
      description:
        'Live events come by WebSocket from `/circuits/{circuitId}/live`, which docs/api.md describes.',
    },
    servers: [{ url: publicUrl }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
