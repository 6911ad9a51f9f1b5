import { afterAll, beforeAll, expect, test } from 'vitest';
import { ALL_ROUTES } from '../src/routes/all-routes';
import { answerOf, refusal } from '../src/routes/openapi/answers';
import { staffedCircuit, type StaffedCircuit } from './circuit';
import { startTestServer, type TestServer } from './harness';
import { nameOf, ROUTE_CASES, sendSample } from './route-cases';

let server: TestServer;
let ring: StaffedCircuit;
let description: any;

beforeAll(async () => {
  server = await startTestServer();
  ring = await staffedCircuit(server);
  description = await server.nobody.get('/openapi.json');
});
afterAll(() => server.close());

const routeNamed = (name: string) => ALL_ROUTES.find((route) => nameOf(route) === name)!;

function expectDescribed(name: string, reply: Awaited<ReturnType<TestServer['nobody']['send']>>) {
  const route = routeNamed(name);
  expect(reply.status, `${name}: ${reply.text}`).toBe(route.status ?? 200);
  const answer = answerOf(route)!;
  // Parsing drops a field that is not described, so the comparison finds those too.
  if (typeof answer !== 'string') expect(answer.parse(reply.body), name).toEqual(reply.body);
  else if (answer !== '*/*') expect(reply.headers.get('content-type'), name).toContain(answer);
}

test('every route is described, with its parameters, its answer and its need of a token', () => {
  const operationIds = new Set();
  for (const route of ALL_ROUTES) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    const {
      operationId,
      parameters = [],
      responses,
      security,
    } = description.paths[path][route.method.toLowerCase()];
    operationIds.add(operationId);
    expect(answerOf(route), `Describe the answer of ${nameOf(route)} in routes/openapi.`).toBeDefined();
    expect(Object.keys(responses)).toEqual([String(route.status ?? 200), 'default']);
    expect(security.length > 0).toBe(route.audience !== 'anyone');
    const inPath = parameters.filter((one: any) => one.in === 'path').map(({ name }: any) => `{${name}}`);
    expect(inPath).toEqual(path.match(/{\w+}/g) ?? []);
  }
  expect(operationIds.size).toBe(ALL_ROUTES.length);
});

test('every reference leads to a schema', () => {
  const references = Array.from(JSON.stringify(description).matchAll(/"\$ref":"(.*?)"/g), ([, to]) => to);
  const schemas = Object.keys(description.components.schemas).map((name) => `#/components/schemas/${name}`);
  expect(new Set(references)).toEqual(new Set(schemas));
});

test("a body has its command's rules, less what the path says", () => {
  const { requestBody } = description.paths['/actions/{actionId}/transition'].post;
  const { required, properties } = requestBody.content['application/json'].schema;
  expect(required).toEqual(['expected', 'to']);
  expect(properties).toMatchObject({ reason: { maxLength: 10_000 }, observedAt: { format: 'date-time' } });
  expect(properties).not.toHaveProperty('actionId');
});

test('real answers match their descriptions, on every route of a circuit', async () => {
  // Reads come last, when the lists have something in them.
  const names = Object.keys(ROUTE_CASES).sort(
    (a, b) => Number(a.startsWith('GET')) - Number(b.startsWith('GET')),
  );
  for (const name of names)
    expectDescribed(
      name,
      await sendSample(ring.admin, routeNamed(name), ring.id, await ROUTE_CASES[name]!.prepare(ring)),
    );
});

test('so do those outside a circuit, a long history, and a refusal', async () => {
  const made = await ring.admin.send('POST', '/circuits/sample', {});
  expectDescribed('POST /circuits/sample', made);
  for (const path of ['/health', '/account', '/circuits', '/auth/passkeys'])
    expectDescribed(`GET ${path}`, await ring.admin.send('GET', path));
  for (const list of ['changes', 'audit'])
    expectDescribed(
      `GET C/${list}`,
      await ring.admin.send('GET', `/circuits/${made.body.id}/${list}?limit=10000`),
    );
  const { body } = await ring.admin.send('POST', `${ring.path}/assets`, {});
  expect(refusal.parse(body).error).toHaveProperty('fields.code');
});
