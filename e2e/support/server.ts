import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect } from '@playwright/test';

export const BUILT_SERVER = join(__dirname, '../../dist/server/racetrack.mjs');

export interface TestServer {
  url: string;
  pid: number;
  /** Runs `ask`, and returns the sign-in code that the server prints for that address because of it. */
  codeAfter(email: string, ask: () => Promise<unknown>): Promise<string>;
  stop(): Promise<void>;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await new Promise((closed) => probe.close(closed));
  return port;
}

/** `stop` removes the data folder, also one that `settings` names. */
export async function startBuiltServer(settings: Record<string, string> = {}): Promise<TestServer> {
  const port = await freePort();
  const dataDir = settings.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'racetrack-e2e-')));
  const url = `http://localhost:${port}`;
  // Nothing is inherited, so that a developer's DATABASE_URL or SMTP_URL is never used.
  const env = {
    PORT: String(port),
    DATA_DIR: dataDir,
    CODES_PER_ADDRESS: '100',
    CODES_PER_NETWORK: '100000',
    ...settings,
  };
  const child = spawn(process.execPath, [BUILT_SERVER], {
    cwd: dataDir,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  let output = '';
  child.stdout.on('data', (text) => (output += text));

  async function stop(): Promise<void> {
    child.kill();
    await exited;
    await rm(dataDir, { recursive: true, force: true });
  }

  async function codeAfter(email: string, ask: () => Promise<unknown>): Promise<string> {
    const from = output.length;
    const printed = () => output.slice(from).split(`Sign-in code for ${email}: `)[1]?.slice(0, 6) ?? '';
    await ask();
    await expect.poll(printed, { intervals: [20] }).toMatch(/^\d{6}$/);
    return printed();
  }

  try {
    await expect(async () => expect((await fetch(`${url}/health`)).status).toBe(200)).toPass({
      intervals: [100],
      timeout: 60_000,
    });
  } catch (cause) {
    await stop();
    throw new Error(`The server did not start. Run these tests with \`npm test -- browser\`.\n${output}`, {
      cause,
    });
  }
  return { url, pid: child.pid as number, codeAfter, stop };
}
