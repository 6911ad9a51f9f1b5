import { readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { sql } from 'kysely';
import { pack } from 'tar-stream';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase, openUnchanged } from '../src/db/database';
import { TABLES } from '../src/db/tables';
import { readSettings } from '../src/lib/settings';
import { attach, bytesNamed } from './attachments';
import { staffedCircuit } from './circuit';
import { clientOf } from './client';
import { emptyStorage, racetrack } from './command';
import { POSTGRES_URL, startTestServer } from './harness';

type Env = Record<string, string>;

const FILE = bytesNamed('invoice', 300_000);
const onSqlite = ({ DATABASE_URL, ...env }: Env) => env;

async function serve(env: Env) {
  const server = await startTestServer(env);
  onTestFinished(server.close);
  return server;
}

/** A running server with a circuit, an asset and its file, and a place for a backup. */
async function usedServer(storage = (env: Env) => env) {
  const env = storage(await emptyStorage());
  const server = await serve(env);
  const circuit = await staffedCircuit(server);
  const media = await attach(circuit.admin, circuit.id, FILE);
  await circuit.addAsset({ notes: 'Südkehre\t"quoted" \\ 🏁', mediaIds: [media.id] });
  const folder = (await emptyStorage()).DATA_DIR!;
  return { ...circuit, env, server, media, folder, archive: join(folder, 'backup.tar') };
}

async function succeed(env: Env, ...args: string[]) {
  const { status, stdout, stderr } = await racetrack(env, ...args);
  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
  return stdout;
}

async function refusalOf(env: Env, ...args: string[]) {
  const { status, stderr } = await racetrack(env, ...args);
  expect(status).toBe(1);
  expect(stderr).not.toContain('    at ');
  return stderr;
}

/** Every row but the epoch, in an order that is the same on both databases. */
async function rowsIn(env: Env) {
  const db = await openUnchanged(readSettings(env));
  const tables: Record<string, string[]> = {};
  for (const table of TABLES) {
    const rows: object[] = await db.selectFrom(table).selectAll().execute();
    tables[table] = rows.map((row) => JSON.stringify({ ...row, epoch: undefined })).sort();
  }
  await db.destroy();
  return tables;
}

const asItIs = (env: Env) => env;
const CROSSINGS = [
  { name: 'the same kind of database', from: asItIs, to: asItIs, needsPostgres: false },
  { name: 'PostgreSQL from SQLite', from: onSqlite, to: asItIs, needsPostgres: true },
  { name: 'SQLite from PostgreSQL', from: asItIs, to: onSqlite, needsPostgres: true },
];

test.for(CROSSINGS)('a backup restores every row, file and report into $name', async (crossing, { skip }) => {
  skip(crossing.needsPostgres && !POSTGRES_URL, 'Needs TEST_DATABASE_URL');
  const { env, admin, path, media, archive } = await usedServer(crossing.from);
  await admin.post('/circuits/sample', {});
  const report = await admin.post(`${path}/exports`, { from: '2020-01-01', to: '2020-12-31' });
  const reportPath = new URL(report.url).pathname;
  expect(await succeed(env, 'backup', archive)).toContain('2 circuits');
  expect(statSync(archive).mode & 0o777).toBe(0o600);

  const target = crossing.to(await emptyStorage());
  await succeed(target, 'restore', archive);
  expect(await rowsIn(target)).toEqual(await rowsIn(env));
  const restored = clientOf((await serve(target)).url, admin.token);
  expect((await restored.send('GET', `/media/${media.id}/content`)).bytes.equals(FILE)).toBe(true);
  expect(await restored.get(reportPath)).toBe(await admin.get(reportPath));
  const [before, after] = await Promise.all([admin, restored].map((one) => one.get(`${path}/changes`)));
  expect(after.items).toEqual(before.items);
  expect(after.epoch).not.toBe(before.epoch);
});

test('a backup taken amid writes, uploads and deletions is of one moment', async () => {
  const { env, admin, id, path, addAsset, archive } = await usedServer();
  let isBackingUp = true;
  const doomed: string[] = [];
  for (let file = 0; file < 40; file++) doomed.push((await attach(admin, id, FILE)).id);
  async function keepBusy() {
    for (let round = 0; isBackingUp && round < 2_000; round++) {
      await addAsset();
      doomed.push((await attach(admin, id, FILE)).id);
      await admin.delete(`/media/${doomed.shift()}`);
    }
  }
  await Promise.all([keepBusy(), succeed(env, 'backup', archive).finally(() => (isBackingUp = false))]);

  const target = await emptyStorage();
  await succeed(target, 'restore', archive);
  const server = await serve(target);
  const restored = clientOf(server.url, admin.token);
  const { items, cursor } = await restored.get(`${path}/changes?limit=10000`);
  const audit = await restored.list(`${path}/audit`);
  expect((await server.services.storage.head(id))?.seq).toBe(cursor);
  expect(audit[0].seq).toBe(cursor);
  const assetsIn = (list: any[]) => list.filter(({ entity }) => entity === 'asset').length;
  expect(assetsIn(items)).toBe(assetsIn(audit));
  const uploaded = items.filter(({ change }: any) => change?.uploadState === 'uploaded');
  expect(uploaded.length).toBeGreaterThan(40);
  for (const media of uploaded)
    expect((await restored.send('GET', `/media/${media.id}/content`)).bytes.equals(FILE)).toBe(true);
});

test('a restore overwrites only when asked, and then saves what it replaces', async () => {
  const { env, server, admin, id, addAsset, archive } = await usedServer();
  await succeed(env, 'backup', archive);
  const backedUp = await rowsIn(env);
  await addAsset();
  const later = await attach(admin, id, FILE);
  await server.stop();
  const latest = await rowsIn(env);

  expect(await refusalOf(env, 'restore', archive)).toMatch(/already holds data.*--overwrite/);
  expect(await rowsIn(env)).toEqual(latest);

  const saved = /data that was there to (.*)/.exec(
    await succeed(env, 'restore', archive, '--overwrite'),
  )![1]!;
  expect(await rowsIn(env)).toEqual(backedUp);
  expect(readdirSync(join(env.DATA_DIR!, 'media', id))).not.toContain(later.id);
  const db = await openUnchanged(readSettings(env));
  await expect(db.deleteFrom('audit').execute()).rejects.toThrow('append-only');
  await db.destroy();

  const target = await emptyStorage();
  await succeed(target, 'restore', saved);
  expect(await rowsIn(target)).toEqual(latest);
  expect(readFileSync(join(target.DATA_DIR!, 'media', id, later.id)).equals(FILE)).toBe(true);
});

test('a damaged archive is refused before anything changes, even with --overwrite', async () => {
  const { env, archive } = await usedServer();
  await succeed(env, 'backup', archive);
  expect(await succeed({}, 'restore', '--check', archive)).toMatch(/^Checked .*: 1 circuit, 1 file\./);
  const whole = readFileSync(archive);
  const flipped = Buffer.from(whole);
  flipped[5_000]! ^= 1;
  const tarOf = (name: string) => {
    const tar = pack();
    tar.entry({ name }, 'text');
    tar.finalize();
    return buffer(tar as AsyncIterable<Buffer>);
  };
  const [rows, files] = [await rowsIn(env), readdirSync(env.DATA_DIR!)];

  for (const [bytes, reason] of [
    [flipped, 'differ from its checksums'],
    [whole.subarray(0, 100_000), 'Unexpected end of data'],
    [whole.subarray(0, whole.lastIndexOf('SHA256SUMS')), 'ends before its list of checksums'],
    [Buffer.alloc(0), 'ends before its list of checksums'],
    [FILE, 'Invalid tar header'],
    [await tarOf('notes.txt'), 'ends before its list of checksums'],
    [await tarOf('../outside.txt'), 'it holds "../outside.txt"'],
  ] as const) {
    writeFileSync(archive, bytes);
    const complaint = await refusalOf(env, 'restore', archive, '--overwrite');
    expect(complaint).toContain('is not a whole Racetrack backup');
    expect(complaint).toContain(reason);
  }
  expect([await rowsIn(env), readdirSync(env.DATA_DIR!)]).toEqual([rows, files]);
});

describe('a backup', () => {
  test('names itself in a folder, and never replaces a file', async () => {
    const { env, folder } = await usedServer();
    await succeed(env, 'backup', folder);
    const [name, ...others] = readdirSync(folder);
    expect([name, others]).toEqual([expect.stringMatching(/^racetrack-\d{4}-\d\d-\d\dT\d{6}Z\.tar$/), []]);
    expect(await refusalOf(env, 'backup', join(folder, name!))).toContain('already exists');
    expect(await refusalOf(env, 'backup', join(folder, 'nightly/'))).toContain('There is no folder');
  });

  test('of a place with no data is refused', async () => {
    const env = onSqlite(await emptyStorage());
    expect(await refusalOf(env, 'backup', join(env.DATA_DIR!, 'backup.tar'))).toContain(
      'There is no data in',
    );
    expect(readdirSync(env.DATA_DIR!)).toEqual([]);
  });

  test('fails loudly over a lost file, and still saves the rest', async () => {
    const { env, media, archive } = await usedServer();
    rmSync(join(env.DATA_DIR!, 'media', media.storagePath));
    expect(await refusalOf(env, 'backup', archive)).toContain(media.storagePath);
    const target = await emptyStorage();
    expect(await refusalOf(target, 'restore', archive)).toContain('lacks 1 file');
    expect(await rowsIn(target)).toEqual(await rowsIn(env));
  });

  test("leaves an earlier release's schema alone, and the restore migrates it", async () => {
    const [env, target] = [await emptyStorage(), await emptyStorage()];
    const db = await openDatabase(readSettings(env), '001-first-schema');
    const user = { id: 'u', email: 'admin@example.test', name: null, created_at: '2027-01-01T00:00:00.000Z' };
    await db.insertInto('users').values(user).execute();
    const archive = join(env.DATA_DIR!, 'backup.tar');
    await succeed(env, 'backup', archive);
    expect((await sql`select name from kysely_migration`.execute(db)).rows).toHaveLength(1);

    await sql`insert into kysely_migration values ('999-later', '2199-01-01')`.execute(db);
    await db.destroy();
    expect(await refusalOf(env, 'backup', `${archive}2`)).toContain('a later release');
    expect(await refusalOf(env, 'serve')).toContain('a later release');

    await succeed(target, 'restore', archive);
    expect((await rowsIn(target)).users).toEqual([JSON.stringify(user)]);
  });

  test('is restored from a list of tables that misses none', async () => {
    const { services } = await serve(await emptyStorage());
    const tables = await services.db.introspection.getTables();
    expect(tables.map(({ name }) => name).sort()).toEqual(TABLES.toSorted());
  });
});
