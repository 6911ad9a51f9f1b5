import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { announcementOf, bytesNamed } from './attachments';
import { PLACE, staffedCircuit } from './circuit';
import { clientOf } from './client';
import { emptyStorage, spawnServer } from './command';

/** `HARD_KILLS=100 npm test -- server hard-kills` is the long run. */
const KILLS = Number(process.env.HARD_KILLS ?? 4);
const FILE_BYTES = 400_000;
const MOST_ROUNDS_PER_WORKER = 500;

type Client = ReturnType<typeof clientOf>;

interface Sent {
  method: string;
  path: string;
  body: object;
  key: string;
  /** Set once the server has acknowledged it. */
  answer?: any;
}

async function send(client: Client, write: Sent) {
  const reply = await client.send(write.method, write.path, write.body, { 'Idempotency-Key': write.key });
  expect(reply.status, reply.text).toBeLessThan(300);
  return reply.body;
}

async function everyItem(client: Client, path: string) {
  const items: any[] = [];
  for (let after = ''; after !== null;) {
    const page = await client.get(`${path}?limit=10000${after && `&after=${after}`}`);
    items.push(...page.items);
    after = page.next;
  }
  return items;
}

test(
  `${KILLS} hard kills during writes and uploads lose nothing`,
  { timeout: 60_000 + KILLS * 20_000 },
  async () => {
    const env: Record<string, string> = { ...(await emptyStorage()), REQUESTS_PER_MINUTE: '1000000' };
    let server = await spawnServer(env);
    onTestFinished(async () => void (await server.kill()));
    const { id: circuitId, path, admin, assetFields } = await staffedCircuit(server);
    let client: Client = admin;
    let sent: Sent[] = [];
    const totals = { acknowledged: 0, cutOff: 0, uploadsCutOff: 0, assets: 0, findings: 0 };
    let onAcknowledged = () => {};

    async function write(method: string, path: string, body: object) {
      const one: Sent = { method, path, body, key: randomUUID() };
      sent.push(one);
      one.answer = await send(client, one);
      onAcknowledged();
      return one.answer;
    }
    // A critical finding also makes an action and a condition entry, so a torn write would show.
    async function inspect() {
      const asset = await write('POST', `${path}/assets`, assetFields());
      await write('POST', `${path}/findings`, {
        ...PLACE,
        assetId: asset.id,
        severity: 'critical',
        note: 'Torn',
      });
    }
    async function upload() {
      const id = randomUUID();
      const bytes = bytesNamed(id, FILE_BYTES);
      const { uploadUrl } = await write('POST', '/media', { id, ...announcementOf(circuitId, bytes) });
      await write('PUT', new URL(uploadUrl).pathname, bytes);
    }
    async function untilCutOff(work: () => Promise<void>) {
      try {
        for (let round = 0; round < MOST_ROUNDS_PER_WORKER; round++) await work();
      } catch (error) {
        // This is how `fetch` reports a lost connection.
        if (!(error instanceof TypeError)) throw error;
      }
    }

    async function expectStored({ method, path: sentTo, body, answer }: Sent) {
      const entries = await client.list(`${path}/audit?entityId=${answer.id}`);
      if (method === 'PUT') {
        expect(entries[0]).toMatchObject({ new: { uploadState: 'uploaded' } });
        expect((await client.send('GET', sentTo)).bytes.equals(body as Buffer)).toBe(true);
      } else {
        expect(entries.filter(({ change }) => change === 'created')).toHaveLength(1);
        expect(await client.get(`${sentTo}/${answer.id}`)).toMatchObject({ id: answer.id });
      }
    }
    async function expectWholeOrAbsent({ path: url, body }: Sent) {
      const file = join(env.DATA_DIR!, 'media', circuitId, url.split('/')[2]!);
      if (existsSync(file)) expect(readFileSync(file).equals(body as Buffer)).toBe(true);
      const { status, bytes } = await client.send('GET', url);
      expect(status === 404 || bytes.equals(body as Buffer)).toBe(true);
    }

    for (let kill = 0; kill < KILLS; kill++) {
      sent = [];
      let awaited = 5 + ((kill * 37) % 40);
      const busyEnough = new Promise<void>(
        (resolve) => (onAcknowledged = () => void (--awaited === 0 && resolve())),
      );
      const workers = Promise.all([inspect, inspect, inspect, inspect, upload, upload].map(untilCutOff));
      await Promise.race([busyEnough, workers]);
      await sleep((kill * 7) % 13);
      await server.kill('SIGKILL');
      await workers;

      server = await spawnServer(env);
      client = clientOf(server.url, admin.token);
      const cutOff = sent.filter(({ answer }) => !answer);
      const uploadsCutOff = cutOff.filter(({ method }) => method === 'PUT');
      for (const one of sent) if (one.answer) await expectStored(one);
      for (const one of uploadsCutOff) await expectWholeOrAbsent(one);
      // A device sends these again, and each must then have happened exactly once.
      for (const one of cutOff) await expectStored({ ...one, answer: await send(client, one) });

      totals.acknowledged += sent.length - cutOff.length;
      totals.cutOff += cutOff.length;
      totals.uploadsCutOff += uploadsCutOff.length;
      totals.assets += sent.filter((one) => one.path.endsWith('/assets')).length;
      totals.findings += sent.filter((one) => one.path.endsWith('/findings')).length;
    }

    const assets = await everyItem(client, `${path}/assets`);
    const created = (await everyItem(client, `${path}/audit`)).filter(({ change }) => change === 'created');
    const countCreated = (kind: string) => created.filter(({ entity }) => entity === kind).length;
    expect([assets.length, countCreated('asset')]).toEqual([totals.assets, totals.assets]);
    expect([
      (await everyItem(client, `${path}/findings`)).length,
      (await everyItem(client, `${path}/actions`)).length,
      assets.filter(({ condition }) => condition === 'failed').length,
      countCreated('finding'),
      countCreated('action'),
    ]).toEqual(Array(5).fill(totals.findings));
    expect(totals.cutOff).toBeGreaterThanOrEqual(KILLS);
    if (process.env.HARD_KILLS) console.log(totals);
  },
);
