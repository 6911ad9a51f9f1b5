import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readSettings, SetupError } from '../src/lib/settings';
import { startTestServer } from './harness';

test('nothing need be set, and an empty variable counts as unset', () => {
  expect(readSettings({ DATABASE_URL: '', PORT: ' ' })).toMatchObject({
    host: '127.0.0.1',
    port: 4000,
    dataDir: join(process.cwd(), 'data'),
    databaseUrl: undefined,
    requestsPerMinute: 6000,
    codesPerAddress: 5,
    codesPerNetwork: 100,
    trustProxy: 0,
  });
});

test.each([
  ['PORT', '70000'],
  ['PORT', '80x'],
  ['PUBLIC_URL', 'track.example.test'],
  ['PUBLIC_URL', 'https://example.test/track'],
  ['DATABASE_URL', 'mysql://track:secret@localhost/track'],
  ['SMTP_URL', 'track:secret@localhost'],
  ['MAIL_FROM', 'Racetrack'],
  ['REQUESTS_PER_MINUTE', '-5'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '99'],
  ['TRUST_PROXY', '10.0.0.0/99'],
  ['CIRCUIT_CREATORS', 'circuit.test'],
  ['LOG_LEVEL', 'loud'],
])('%s=%s is named, with what it must be and without its value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^${name} must `));
  expect(read).not.toThrow(value);
});

test('every bad setting is told at once, and mail needs a sender', () => {
  expect(() => readSettings({ PORT: 'x', LOG_LEVEL: 'x' })).toThrow(/^PORT .*\nLOG_LEVEL /);
  expect(() => readSettings({ SMTP_URL: 'smtp://localhost' })).toThrow(
    'MAIL_FROM must be set along with SMTP_URL.',
  );
});

test('a taken port, an unusable folder and a database from a later version stop the start with a reason', async () => {
  const server = await startTestServer();
  const failure = (env = {}) =>
    startTestServer({ ...server.env, ...env }).catch((error) => error instanceof SetupError && error.message);
  expect(await failure({ PORT: new URL(server.url).port })).toMatch(/another program uses it/);

  const file = join(server.env.DATA_DIR!, 'file');
  writeFileSync(file, '');
  expect(await failure({ DATA_DIR: file })).toMatch(/^Cannot open the data in DATA_DIR/);

  const later = { name: '999-later', timestamp: '2099-01-01T00:00:00.000Z' };
  await server.services.db
    .insertInto('kysely_migration' as any)
    .values(later)
    .execute();
  expect(await failure()).toMatch(/a later release/);
  await server.close();
});
