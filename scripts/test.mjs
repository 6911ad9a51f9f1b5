// npm test                      every stage
// npm test -- lint types        these stages
// npm test -- server backup     one stage, with further arguments for its tool
import { ensureChromium } from './lib/chromium.mjs';
import { ensureInstalled } from './lib/install.mjs';
import { ensureBuilt, SERVER, WEB } from './lib/parts.mjs';
import { chosen, main, runTool, step } from './lib/run.mjs';

/** @type {Record<string, (args: string[]) => unknown>} */
const STAGES = {
  format: (args) =>
    runTool('prettier', ['--check', '--cache', '--cache-location', '.cache/prettier', ...orAll(args)]),
  lint: (args) =>
    runTool('eslint', [
      '--max-warnings',
      '0',
      '--cache',
      '--cache-location',
      '.cache/eslint',
      ...orAll(args),
    ]),
  unused: (args) => {
    runTool('knip', ['--no-progress', ...args]);
  },
  types: (args) => {
    for (const project of args.length > 0 ? args : ['server', '.'])
      runTool('typescript', ['--noEmit', '-p', project]);
  },
  unit: (args) => runTool('vitest', ['run', '--project', 'unit', ...args]),
  server: (args) => runTool('vitest', ['run', '--project', 'server', ...args]),
  app: (args) => runTool('jest', args),
  browser: async (args) => {
    await ensureChromium();
    await ensureBuilt(SERVER);
    await ensureBuilt(WEB);
    runTool('@playwright/test', ['test', ...args]);
  },
};

/** @param {string[]} paths */
function orAll(paths) {
  return paths.length > 0 ? paths : ['.'];
}

await main(async () => {
  const words = process.argv.slice(2);
  const allAreStages = words.every((word) => word in STAGES);
  const stages = chosen(STAGES, allAreStages ? words : words.slice(0, 1));
  await ensureInstalled();

  // A failure does not stop the later stages, so that one run shows all there is to mend.
  const failed = [];
  for (const [name, stage] of stages) {
    try {
      await step(name, () => stage(allAreStages ? [] : words.slice(1)));
    } catch (error) {
      console.error(`✗ ${name}: ${error instanceof Error ? error.message : error}`);
      failed.push(name);
    }
  }
  if (failed.length > 0)
    throw new Error(`Failed: ${failed.join(', ')}. Repeat with \`npm test -- ${failed.join(' ')}\`.`);
});
