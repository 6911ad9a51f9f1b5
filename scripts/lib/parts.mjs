import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readJson, ROOT, runTool, step } from './run.mjs';
import { completeServiceWorker } from './service-worker.mjs';

/**
 * @typedef {object} Part
 * @property {string} title
 * @property {string} folder Where it goes, from the project's root.
 * @property {string[]} sources Files and folders. One that does not exist is passed over.
 * @property {(folder: string) => unknown} build
 */

const SHARED_SOURCES = ['packages/domain/src', 'package-lock.json', 'scripts/lib/parts.mjs'];
const TEST_FILE = /\.test\.tsx?$|^src[\\/]test[\\/]/;

/** @type {Part} */
export const SERVER = {
  title: 'Build the server',
  folder: 'dist/server',
  sources: ['server/src', ...SHARED_SOURCES],
  async build(outdir) {
    const esbuild = await import('esbuild');
    await esbuild.build({
      absWorkingDir: ROOT,
      entryPoints: { racetrack: 'server/src/cli.ts' },
      outdir,
      outExtension: { '.js': '.mjs' },
      bundle: true,
      // What the source imports lazily stays out of memory until it is used.
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20.19',
      // zod and Kysely are devDependencies and so go into the bundle, where what is unused takes no memory.
      external: Object.keys(readJson('package.json').dependencies),
      logLevel: 'warning',
    });
  },
};

/** @type {Part} */
export const WEB = {
  title: 'Build the web app (a minute or two)',
  folder: 'dist/web',
  sources: [
    ...['app', 'src', 'assets', 'public', 'plugins', 'tsconfig.json'],
    'scripts/lib/service-worker.mjs',
    ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'tailwind.config.ts'],
    ...SHARED_SOURCES,
  ],
  build(folder) {
    exportApp(folder, ['--platform', 'web']);
    completeServiceWorker(join(ROOT, folder));
  },
};

/**
 * @param {string} folder
 * @param {string[]} options
 */
export function exportApp(folder, options) {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', NODE_ENV: 'production' };
  runTool('expo', ['export', '--output-dir', folder, ...options], env);
}

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesAt(path) {
  const found = statSync(join(ROOT, path), { throwIfNoEntry: false });
  if (!found?.isDirectory()) return found ? [path] : [];
  return readdirSync(join(ROOT, path)).flatMap((name) => filesAt(join(path, name)));
}

/** @param {string[]} sources */
function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesAt).sort())
    if (!TEST_FILE.test(file))
      hash
        .update(`${file}\0`)
        .update(readFileSync(join(ROOT, file)))
        .update('\0');
  return hash.digest('hex');
}

/**
 * Builds a part if the content of its sources has changed. A failed build leaves the last good one in place.
 * @param {Part} part
 */
export async function ensureBuilt({ title, folder, sources, build }) {
  const target = join(ROOT, folder);
  const stamp = `${target}.sha256`;
  const wanted = fingerprint(sources);
  if (existsSync(target) && existsSync(stamp) && readFileSync(stamp, 'utf8') === wanted) return;
  await step(title, async () => {
    rmSync(`${target}.next`, { recursive: true, force: true });
    await build(`${folder}.next`);
    for (const path of [stamp, target]) rmSync(path, { recursive: true, force: true });
    renameSync(`${target}.next`, target);
    writeFileSync(stamp, wanted);
  });
}
