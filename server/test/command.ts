import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { clientOf, signInAt, WAIT } from './client';
import { freshStorage } from './harness';

const BUILT_COMMAND = fileURLToPath(new URL('../../dist/server/racetrack.mjs', import.meta.url));

type Env = Record<string, string>;

/** Nothing is inherited, so that a developer's DATABASE_URL or SMTP_URL is never used. */
function launch(args: string[], env: Env) {
  const child = spawn(process.execPath, [BUILT_COMMAND, ...args], { env, cwd: tmpdir() });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', (text) => (output.stdout += text));
  child.stderr.on('data', (text) => (output.stderr += text));
  const ended = once(child, 'close').then(([status]) => ({ status: status as number | null, ...output }));
  return { child, output, ended };
}

/** Settings for an empty data folder and database, which last until the test ends. */
export async function emptyStorage() {
  const { env, remove } = await freshStorage();
  onTestFinished(remove);
  return env;
}

/** Runs the `racetrack` command to its end. */
export const racetrack = (env: Env, ...args: string[]) => launch(args, env).ended;

/** The server in a process of its own, for tests that kill it, signal it or cap its memory. */
export async function spawnServer(env: Env) {
  const { child, output, ended } = launch([], { CODES_PER_ADDRESS: '1000', ...env });
  const address = () => /listening on (\S+)\)/.exec(output.stdout)?.[1];
  await vi.waitUntil(() => address() ?? child.exitCode !== null, { ...WAIT, timeout: 50_000 });
  const url = address();
  if (!url) throw new Error(`The server did not start: ${(await ended).stderr}`);
  return {
    url,
    pid: child.pid as number,
    nobody: clientOf(url),
    signIn: (email: string) => signInAt(url, email, () => output.stdout),
    /** Resolves once the process has ended. */
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return ended;
    },
  };
}
