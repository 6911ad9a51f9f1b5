// node scripts/build.mjs [server] [web] [phones]
import { ensureInstalled } from './lib/install.mjs';
import { ensureBuilt, exportApp, SERVER, WEB } from './lib/parts.mjs';
import { chosen, main, step } from './lib/run.mjs';

const TARGETS = {
  server: () => ensureBuilt(SERVER),
  web: () => ensureBuilt(WEB),
  // Shows that the phones' imports resolve. The Hermes compiler does not run on every processor.
  phones: () =>
    step('Export the iOS and Android bundles', () =>
      exportApp('dist/phones', ['--platform', 'ios', '--platform', 'android', '--no-bytecode']),
    ),
};

await main(async () => {
  const targets = chosen(TARGETS, process.argv.slice(2), ['server', 'web']);
  await ensureInstalled();
  for (const [, build] of targets) await build();
});
