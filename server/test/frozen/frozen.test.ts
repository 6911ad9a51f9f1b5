// Each pair of files here is a synthetic backup as one release wrote it, and what the API then answered. They never
// change. After adding a migration, add a pair with `FREEZE=1 npm test -- server frozen`.
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { migrationsFor } from '../../src/db/migrations';
import { TABLES } from '../../src/db/tables';
import { unpackArchive } from '../../src/lib/backup/archive';
import { STORED_RECORDS } from '../../src/routes/openapi/record-schemas';
import { emptyStorage, racetrack } from '../command';
import { startTestServer } from '../harness';
import { storeEveryRecord } from './every-record';

const FOLDER = fileURLToPath(new URL('.', import.meta.url));
const LATEST = join(FOLDER, Object.keys(migrationsFor(false)).at(-1)!);

async function freeze() {
  const server = await startTestServer();
  onTestFinished(server.close);
  const { admin, reads, ...rest } = await storeEveryRecord(server);
  const { db } = server.services;
  for (const table of TABLES) expect(await db.selectFrom(table).selectAll().execute(), table).not.toEqual([]);
  const stored = await db.selectFrom('records').select('entity').distinct().execute();
  expect(stored.map(({ entity }) => entity).sort()).toEqual(
    [...Object.keys(STORED_RECORDS), 'gripReadings'].sort(),
  );

  const answers: Record<string, unknown> = {};
  for (const path of reads) answers[path] = await admin.get(path);
  const archive = join(server.env.DATA_DIR!, 'backup.tar');
  expect((await racetrack(server.env, 'backup', archive)).status).toBe(0);
  writeFileSync(`${LATEST}.tar.gz`, gzipSync(readFileSync(archive)));
  writeFileSync(`${LATEST}.json.gz`, gzipSync(JSON.stringify({ at: new Date(), answers, ...rest })));
}

test("today's schema has a frozen sample", async () => {
  if (process.env.FREEZE && !existsSync(`${LATEST}.tar.gz`)) await freeze();
  expect(existsSync(`${LATEST}.tar.gz`), 'Run FREEZE=1 npm test -- server frozen').toBe(true);
});

describe.each(readdirSync(FOLDER).filter((name) => name.endsWith('.tar.gz')))('%s', (name) => {
  const unzipped = (file: string) => gunzipSync(readFileSync(join(FOLDER, file)));
  const { at, answers, path, keyedWrite } = JSON.parse(String(unzipped(name.replace('.tar', '.json'))));

  async function archivePath() {
    const archive = join((await emptyStorage()).DATA_DIR!, 'frozen.tar');
    writeFileSync(archive, unzipped(name));
    return archive;
  }

  async function expectAsItWas(env: Record<string, string>) {
    // A report's link lasts 30 days.
    vi.useFakeTimers({ now: new Date(at), toFake: ['Date'], shouldAdvanceTime: true });
    onTestFinished(() => void vi.useRealTimers());
    const server = await startTestServer(env);
    onTestFinished(server.close);
    const [admin, inspector] = [
      await server.signIn('admin@example.test'),
      await server.signIn('inspector@example.test'),
    ];

    await inspector.post(keyedWrite.path, keyedWrite.body, { 'Idempotency-Key': keyedWrite.key });
    // Later releases may add fields, and a restore changes the epoch.
    for (const [read, answer] of Object.entries<any>(answers)) {
      const expected = answer.epoch ? { ...answer, epoch: expect.any(String) } : answer;
      expect({ [read]: await admin.get(read) }).toMatchObject({ [read]: expected });
    }
    const [asset] = await admin.list(`${path}/assets?condition=failed`);
    const repair = await inspector.post(`${path}/assets/${asset.id}/conditions`, { condition: 'good' });
    expect(repair).toMatchObject({ from: 'failed', to: 'good', superseded: false });
  }

  test('opens as a data folder', async () => {
    const { DATA_DIR = '' } = await emptyStorage();
    await unpackArchive(await archivePath(), DATA_DIR);
    await expectAsItWas({ DATA_DIR, PORT: '0' });
  });

  test('restores as a backup', async () => {
    const env = await emptyStorage();
    expect(await racetrack(env, 'restore', await archivePath())).toMatchObject({ status: 0, stderr: '' });
    await expectAsItWas(env);
  });
});
