import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { ROOT } from './run.mjs';

const WORKER = 'service-worker.js';

/** @param {string} folder */
function filesUnder(folder) {
  return readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => statSync(join(folder, path)).isFile())
    .map((path) => path.replaceAll(sep, '/'))
    .sort();
}

/** The first path segment of each screen. Any other address, such as a report's link, is left to the server. */
function screenRoots() {
  const routes = filesUnder(join(ROOT, 'app')).map((path) => path.replace(/\(.*?\)\/|(index)?\.tsx$/g, ''));
  return [...new Set(routes.map((route) => route.split('/')[0]))].filter((root) => !/^[_+]/.test(root ?? ''));
}

/**
 * Tells the exported service worker what to keep. Its text then differs with each build, which makes browsers update.
 * @param {string} folder
 */
export function completeServiceWorker(folder) {
  const files = filesUnder(folder).filter((path) => path !== WORKER && path !== 'metadata.json');
  const hash = createHash('sha256');
  for (const path of files) hash.update(path).update(readFileSync(join(folder, path)));
  const build = {
    id: hash.digest('hex').slice(0, 16),
    // As a browser spells them: the names of route chunks hold brackets.
    files: files.map((path) => new URL(path, 'http://localhost/').pathname),
    screens: screenRoots(),
  };
  const worker = join(folder, WORKER);
  writeFileSync(worker, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(worker, 'utf8')}`);
}
