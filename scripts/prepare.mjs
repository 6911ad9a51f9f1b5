// npm runs this at `npm pack` and when it installs from a git URL, which need the build. It also runs it at the end
// of an install in a checkout, which does not: `npm start` and `npm test` build what they use.
import { cpSync, existsSync, mkdirSync, realpathSync, rmSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { ensureInstalled } from './lib/install.mjs';
import { ensureBuilt, SERVER, WEB } from './lib/parts.mjs';
import { main, readJson, ROOT } from './lib/run.mjs';

/**
 * To prepare a git URL, npm runs `npm install` in a clone, and passes `--global` on to it. That replaces the folder
 * being installed, libraries and all, with a link to the clone, which npm then deletes. Gives that folder, if so.
 */
function folderLostToLink() {
  const { npm_config_global: isGlobal, npm_config_global_prefix: prefix = '' } = process.env;
  const folder = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules', 'racetrack');
  const isClone = /git-clone\w+$/.test(ROOT);
  return isGlobal && isClone && existsSync(folder) && realpathSync(folder) === ROOT ? folder : undefined;
}

/** @param {string} folder */
function copyServerLibraries(folder) {
  rmSync(join(folder, 'node_modules'), { recursive: true, force: true });
  for (const [path, { dev, link }] of Object.entries(readJson('package-lock.json').packages))
    if (path.startsWith('node_modules/') && !dev && !link && existsSync(join(ROOT, path)))
      cpSync(join(ROOT, path), join(folder, path), { recursive: true, verbatimSymlinks: true });
}

const { npm_command: command = '', INIT_CWD: typedIn = '' } = process.env;
const installsCheckout = ['install', 'ci'].includes(command) && typedIn.startsWith(ROOT);

if (!installsCheckout) {
  await main(async () => {
    const lostFolder = folderLostToLink();
    if (lostFolder) {
      unlinkSync(lostFolder);
      mkdirSync(lostFolder);
    }
    await ensureInstalled();
    for (const part of [SERVER, WEB]) await ensureBuilt(part);
    if (lostFolder) copyServerLibraries(lostFolder);
  });
}
