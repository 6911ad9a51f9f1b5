import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { emptyStorage, racetrack, spawnServer } from './command';

const read = (path: string) => readFileSync(new URL(path, import.meta.url), 'utf8');

test('--version and --help answer whatever the settings', async () => {
  const { version } = JSON.parse(read('../../package.json'));
  expect(await racetrack({ PORT: 'x' }, '--version')).toEqual({
    status: 0,
    stdout: `${version}\n`,
    stderr: '',
  });
  const help = await racetrack({ PORT: 'x' }, 'restore', '--help');
  expect(help.status).toBe(0);
  expect(help.stdout).toContain('racetrack restore FILE');
});

test.each([
  [['bakup'], 'There is no command "bakup".'],
  [['--port', '80'], 'does not take --port.'],
  [['backup', '--overwrite'], 'backup does not take --overwrite.'],
  [['backup', 'a', 'b'], 'Unexpected b.'],
  [['serve', 'now'], 'Unexpected now.'],
  [['restore'], 'Name the backup file to restore.'],
  [['restore', 'a.tar', '--overwrite=no'], 'restore does not take --overwrite=no.'],
])('%j is refused, and nothing is started', async (args, complaint) => {
  const dataDir = join((await emptyStorage()).DATA_DIR!, 'new');
  const { status, stderr } = await racetrack({ DATA_DIR: dataDir, PORT: '0' }, ...args);
  expect(status).toBe(2);
  expect(stderr).toContain(`${complaint} See racetrack --help.`);
  expect(existsSync(dataDir)).toBe(false);
});

test('every bad setting is named, with no stack trace and no password', async () => {
  const { status, stderr } = await racetrack({
    PORT: 'eighty',
    DATABASE_URL: 'mysql://root:hunter2@localhost/x',
  });
  expect(status).toBe(1);
  expect(stderr.trim().split('\n')).toEqual([
    expect.stringMatching(/^PORT must /),
    expect.stringMatching(/^DATABASE_URL must /),
  ]);
  expect(stderr).not.toContain('hunter2');
});

test('a port in use is explained', async () => {
  const squatter = createServer().listen(0, '127.0.0.1');
  await once(squatter, 'listening');
  onTestFinished(() => void squatter.close());
  const PORT = String((squatter.address() as AddressInfo).port);
  const { status, stderr } = await racetrack({ ...(await emptyStorage()), PORT });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot listen .*another program uses it.*\n$/);
});

test.each(['SIGTERM', 'SIGINT'] as const)('it serves by default, and %s ends it cleanly', async (signal) => {
  const server = await spawnServer(await emptyStorage());
  expect(await server.nobody.get('/health')).toEqual({ status: 'ok' });
  expect(await server.kill(signal)).toMatchObject({ status: 0, stderr: '' });
});

test('docs/deploy.md describes every setting', () => {
  const settings = new Set(read('../src/lib/settings.ts').match(/(?<=\benv\.)[A-Z_]+/g));
  expect(settings).toContain('DATA_DIR');
  const page = read('../../docs/deploy.md');
  expect([...settings].filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
