import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = join(dirname(fileURLToPath(import.meta.url)), '..', '..');

/** @param {...string} path From the project's root. */
export function readJson(...path) {
  return JSON.parse(readFileSync(join(ROOT, ...path), 'utf8'));
}

/**
 * Runs a program in the project's root with its output shown, and throws if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(program, args, options) {
  const { status, signal, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (status !== 0)
    throw new Error(
      `\`${[program, ...args].join(' ')}\` failed: ${error?.message ?? signal ?? `exit ${status}`}`,
    );
}

/**
 * Runs an installed package's command with this Node, which needs neither a shell nor PATH.
 * @param {string} packageName
 * @param {string[]} args
 * @param {Record<string, string>} [env]
 */
export function runTool(packageName, args, env) {
  const { bin } = readJson('node_modules', packageName, 'package.json');
  const script = typeof bin === 'string' ? bin : Object.values(bin)[0];
  run(process.execPath, [join('node_modules', packageName, script), ...args], {
    env: { ...process.env, ...env },
  });
}

/**
 * Does one named piece of work, and shows when it starts and how long it took.
 * @param {string} title
 * @param {() => unknown} work
 */
export async function step(title, work) {
  const startedAt = performance.now();
  console.error(`▶ ${title}`);
  await work();
  console.error(`✓ ${title} (${((performance.now() - startedAt) / 1000).toFixed(1)} s)`);
}

/**
 * Runs a script. A failed tool has already said why, so a stack trace would only bury that.
 * @param {() => unknown} script
 */
export async function main(script) {
  try {
    await script();
  } catch (error) {
    console.error(`✗ ${error instanceof Error ? error.message : error}`);
    process.exitCode = 1;
  }
}

/**
 * The named choices, or the usual ones where none is named.
 * @template Choice
 * @param {Record<string, Choice>} choices
 * @param {string[]} names
 * @param {string[]} [usual]
 * @returns {[name: string, choice: Choice][]}
 */
export function chosen(choices, names, usual = Object.keys(choices)) {
  return (names.length > 0 ? names : usual).map((name) => {
    const choice = choices[name];
    if (!choice) throw new Error(`There is no "${name}". Choose from: ${Object.keys(choices).join(', ')}.`);
    return [name, choice];
  });
}
